import { windowWarning } from '@fieldjob/domain/arrival';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../controls';
import { formatDateTime } from '../../locales/format';

export const WindowWarning = ({ ticket, position, eta, now }) => {
  const { t } = useTranslation('status');
  const warning = windowWarning(ticket, { now, position, etaAt: eta?.etaAt });

  if (!warning) return null;
  const ends = t(`window.${warning}Ends`, {
    when: formatDateTime(ticket.scheduledEnd, now),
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
