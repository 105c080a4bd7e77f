import moment from 'moment';
import { HOUR_MS, localDate, toMs } from './dates.js';
import { isClockWrong } from './flags.js';
import { found, problem } from './problems.js';

const LONG_SHIFT_MS = 16 * HOUR_MS;

export const isOpenEntry = entry => !entry.clockOut;

export const entryDurationMs = (entry, now) =>
  Math.max(0, toMs(entry.clockOut ?? now) - toMs(entry.clockIn));

// Confirming a long shift starts the 16 hours again.
export const isLeftOpen = (entry, now, confirmedAt = entry.clockIn) =>
  isOpenEntry(entry) && toMs(now) - toMs(confirmedAt) > LONG_SHIFT_MS;

// The phone's clock was fast at clock-in, and has been put right since.
export const startsInFuture = (entry, now) =>
  toMs(entry.clockIn) > toMs(now) &&
  isClockWrong(toMs(entry.clockIn) - toMs(now));

export const touchesDay = (entry, now) =>
  isOpenEntry(entry) ||
  [entry.clockIn, entry.clockOut].map(localDate).includes(localDate(now));

const totalMs = (entries, now) =>
  entries.reduce((total, entry) => total + entryDurationMs(entry, now), 0);

// Monday to Sunday on this device's calendar. A shift counts whole on the day that it began.
export const timesheetWeek = (entries, now, weeksAgo = 0) => {
  const monday = moment(now).startOf('isoWeek').subtract(weeksAgo, 'weeks');
  const dated = entries.map(entry => [localDate(entry.clockIn), entry]);
  const days = Array.from({ length: 7 }, (_, offset) => {
    const date = localDate(monday.clone().add(offset, 'days'));
    const own = dated.filter(([day]) => day === date).map(([, entry]) => entry);
    return { date, entries: own, totalMs: totalMs(own, now) };
  });
  return {
    days,
    totalMs: totalMs(
      days.flatMap(day => day.entries),
      now,
    ),
  };
};

// `entries` are the engineer's own: at least the open one, and this entry's earlier copy if there is one.
export const checkTimeEntry = (entry, { entries }) => {
  if (!isOpenEntry(entry)) {
    return found(
      toMs(entry.clockOut) < toMs(entry.clockIn) &&
        problem('clock_out_before_clock_in', 'clockOut'),
    );
  }
  return found(
    entries.some(other => other.id === entry.id && !isOpenEntry(other)) &&
      problem('entry_closed', 'clockOut'),
    entries.some(other => other.id !== entry.id && isOpenEntry(other)) &&
      problem('already_clocked_in', 'clockIn'),
  );
};

// Times that were typed in. An entry that stays open has no `clockOut` key.
export const checkCorrectedTimes = (times, now) =>
  Object.entries(times).flatMap(([field, time]) =>
    found(
      !time && problem('required', field),
      toMs(time) > toMs(now) && problem('time_in_future', field),
    ),
  );
