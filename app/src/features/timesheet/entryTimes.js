import { localDate } from '@fieldjob/domain/dates';
import { formatDay, formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** 08:00, or Tue 5 Jan, 22:00 for a time that is not on `day`. */
export const timeSeenFrom = (day, when) =>
  localDate(when) === localDate(day)
    ? formatTime(when)
    : `${formatDay(when)}, ${formatTime(when)}`;

export const entryTimes = ({ clockIn, clockOut }) =>
  i18n.t('timesheet:range', {
    from: formatTime(clockIn),
    to: clockOut ? timeSeenFrom(clockIn, clockOut) : i18n.t('timesheet:now'),
  });
