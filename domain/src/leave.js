import { calendarDay, isCalendarDate, spokenDate } from './dates.js';
import { found, problem } from './problems.js';

const isWorkingDay = day => day.isoWeekday() <= 5;

export const leaveDays = ({ startDate, endDate, startHalf, endHalf }) => {
  const [start, end] = [calendarDay(startDate), calendarDay(endDate)];
  const span = end.diff(start, 'days') + 1;
  if (!(span > 0)) return 0;

  let days = Math.floor(span / 7) * 5;
  for (let offset = 0; offset < span % 7; offset++) {
    if (isWorkingDay(start.clone().add(offset, 'days'))) days += 1;
  }
  const halves = [
    startHalf && isWorkingDay(start),
    endHalf && isWorkingDay(end),
  ].filter(Boolean).length;
  return days - Math.min(halves, span) / 2;
};

const holdsItsDates = request =>
  ['pending', 'approved'].includes(request.status);

// `requests` are the engineer's own.
export const checkLeave = (request, { requests }) => {
  const badDates = ['startDate', 'endDate'].filter(
    field => !isCalendarDate(request[field]),
  );
  if (badDates.length > 0)
    return badDates.map(field =>
      problem(request[field] ? 'not_date' : 'required', field),
    );
  if (request.endDate < request.startDate)
    return [problem('end_before_start', 'endDate')];
  if (leaveDays(request) === 0) return [problem('no_working_days', 'endDate')];

  const clash = requests.find(
    other =>
      other.id !== request.id &&
      holdsItsDates(other) &&
      other.startDate <= request.endDate &&
      other.endDate >= request.startDate,
  );
  return found(
    clash &&
      problem('leave_overlap', 'startDate', {
        status: clash.status,
        start: spokenDate(clash.startDate),
        end: spokenDate(clash.endDate),
      }),
  );
};

export const checkLeaveCancellation = request =>
  found(request.status !== 'pending' && problem('leave_not_pending', 'status'));

export const checkLeaveStillStands = request =>
  found(request.status === 'cancelled' && problem('leave_cancelled', 'status'));
