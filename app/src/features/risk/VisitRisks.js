import { useTranslation } from 'react-i18next';
import { Banner, Column } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { HazardSummary } from './HazardSummary';

/** The stops and hazards of one entry in a site's history. */
export const VisitRisks = ({ visit: { stops, hazards } }) => {
  const { t } = useTranslation('risk');

  if (stops.length + hazards.length === 0) return null;
  return (
    <Column gap="md">
      {stops.map(({ at, reason }) => (
        <Banner
          key={at}
          tone="serious"
          icon="hand-back-right"
          title={t('stopped.earlier', { when: formatDateTime(at) })}
          message={reason}
        />
      ))}
      {hazards.map(hazard => (
        <HazardSummary key={`${hazard.key}/${hazard.name}`} hazard={hazard} />
      ))}
    </Column>
  );
};
