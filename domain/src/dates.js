import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const twoDigits = number => String(number).padStart(2, '0');

// The day on this device's own calendar, as YYYY-MM-DD.
export const localDate = instant => {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
};

// A calendar date has no zone, so arithmetic on it is done where days are all 24 hours long.
export const calendarDay = date => moment.utc(date, 'YYYY-MM-DD', true);

export const isCalendarDate = value =>
  typeof value === 'string' && calendarDay(value).isValid();

export const spokenDate = date => calendarDay(date).format('D MMM YYYY');

export const toMs = instant => new Date(instant).getTime();
