import { formatDay } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const dayText = (date, isHalf) =>
  isHalf ? i18n.t('leave:half', { day: formatDay(date) }) : formatDay(date);

/** Fri 8 Jan (half day) – Mon 11 Jan */
export const leaveDates = ({ startDate, endDate, startHalf, endHalf }) =>
  startDate === endDate
    ? dayText(startDate, startHalf || endHalf)
    : i18n.t('leave:range', {
        from: dayText(startDate, startHalf),
        to: dayText(endDate, endHalf),
      });
