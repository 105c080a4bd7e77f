import { localDate } from '@fieldjob/domain/dates';
import { formatDateTime, formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** 08:00 – 16:30, naming the day of any time that is not on `day`. */
export const entryTimes = ({ clockIn, clockOut }, day) => {
  const timeOf = when =>
    localDate(when) === localDate(day)
      ? formatTime(when)
      : formatDateTime(when);
  return i18n.t('timesheet:range', {
    from: timeOf(clockIn),
    to: clockOut ? timeOf(clockOut) : i18n.t('timesheet:now'),
  });
};
