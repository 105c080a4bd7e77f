import { windowWarning } from '@fieldjob/domain/arrival';
import { localDate } from '@fieldjob/domain/dates';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../controls';
import { formatDay, formatTime } from '../../../locales/format';

export const WindowWarning = ({ ticket, position, eta, now }) => {
  const { t } = useTranslation('status');
  const warning = windowWarning(ticket, { now, position, etaAt: eta?.etaAt });

  if (!warning) return null;
  const { scheduledEnd } = ticket;
  const isToday = localDate(scheduledEnd) === localDate(now);
  const ends = t(`window.${warning}Ends`, {
    when: t(isToday ? 'window.atTime' : 'window.onDay', {
      time: formatTime(scheduledEnd),
      day: formatDay(scheduledEnd, now),
    }),
  });
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t(`window.${warning}`)}
      message={eta?.runningLate ? ends : `${ends} ${t('window.advice')}`}
    />
  );
};
