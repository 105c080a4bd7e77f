// A `when` is an ISO instant, milliseconds, a Date or a YYYY-MM-DD day, and is
// shown in the phone's own time. Rows call these, so they avoid moment and Intl.
import { DAY_MS } from '@fieldjob/domain/dates';
import { groupThousands } from '@fieldjob/domain/text';
import { i18n } from './i18n';

const calendar = i18n.t('calendar', { returnObjects: true });
const nearDays = {
  [-1]: calendar.yesterday,
  0: calendar.today,
  1: calendar.tomorrow,
};

// A bare day would be read as UTC; with a time it is read as local.
const toDate = when => new Date(when.length === 10 ? `${when}T12:00:00` : when);
const twoDigits = number => String(number).padStart(2, '0');
const short = name => name.slice(0, 3);
const weekdayOf = date => calendar.weekdays[date.getDay()];
const monthOf = date => calendar.months[date.getMonth()];
const dayNumber = date =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

/** 09:05 */
export const formatTime = when => {
  const date = toDate(when);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
};

/** 6 Jan 2027 */
export const formatDate = when => {
  const date = toDate(when);
  return `${date.getDate()} ${short(monthOf(date))} ${date.getFullYear()}`;
};

/** Wed 6 Jan, with the year when it is not this one */
export const formatDay = (when, now = Date.now()) => {
  const date = toDate(when);
  const day = `${short(weekdayOf(date))} ${date.getDate()} ${short(monthOf(date))}`;
  const year = date.getFullYear();
  return year === toDate(now).getFullYear() ? day : `${day} ${year}`;
};

/** Wednesday */
export const formatWeekday = when => weekdayOf(toDate(when));

/** Wednesday 6 January */
export const formatLongDay = when => {
  const date = toDate(when);
  return `${weekdayOf(date)} ${date.getDate()} ${monthOf(date)}`;
};

/** January 2027 */
export const formatMonth = when => {
  const date = toDate(when);
  return `${monthOf(date)} ${date.getFullYear()}`;
};

/** Today, Tomorrow, Yesterday, or Wed 6 Jan */
export const formatRelativeDay = (when, now = Date.now()) =>
  nearDays[dayNumber(toDate(when)) - dayNumber(toDate(now))] ??
  formatDay(when, now);

/** Today, 09:05 */
export const formatDateTime = (when, now) =>
  `${formatRelativeDay(when, now)}, ${formatTime(when)}`;

/** 09:00–11:00, or 22:00 – Thu 7 Jan, 06:00 */
export const formatTimeRange = (start, end, now) =>
  dayNumber(toDate(start)) === dayNumber(toDate(end))
    ? `${formatTime(start)}–${formatTime(end)}`
    : `${formatTime(start)} – ${formatDateTime(end, now)}`;

/** Today, 09:00–11:00 */
export const formatWindow = ({ scheduledStart, scheduledEnd }, now) =>
  `${formatRelativeDay(scheduledStart, now)}, ${formatTimeRange(scheduledStart, scheduledEnd, now)}`;

/** An address whose postcode will not break over two lines. */
export const formatAddress = address =>
  address.replace(/\b([A-Z]{1,2}\d[A-Z\d]?) (\d[A-Z]{2})\b/, '$1\u00a0$2');

const splitDuration = milliseconds => {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  return {
    hours: Math.floor(seconds / 3600),
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
};

/** 45 min, 2 h, or 37 h 30 min */
export const formatDuration = milliseconds => {
  const parts = splitDuration(milliseconds);
  if (parts.hours === 0) return i18n.t('duration.minutes', parts);
  return i18n.t(
    parts.minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes',
    parts,
  );
};

/** 1:05:09 */
export const formatStopwatch = milliseconds => {
  const { hours, minutes, seconds } = splitDuration(milliseconds);
  return `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
};

/** 42,000 */
export const formatNumber = (number, decimals = 0) =>
  number.toFixed(decimals).replace(/\d+/, groupThousands);
