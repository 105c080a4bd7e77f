import { useTranslation } from 'react-i18next';
import { Banner, Column, Text } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { HazardSummary } from './HazardSummary';

export const EarlierStop = ({ stop }) => {
  const { t } = useTranslation('risk');

  return (
    <Banner
      tone="serious"
      icon="hand-back-right"
      title={t('stopped.earlier')}
      message={stop.reason}
    >
      <Text variant="secondary" color="muted">
        {formatDateTime(stop.at)}
      </Text>
    </Banner>
  );
};

/** The stops and hazards of one entry in a site's history. */
export const VisitRisks = ({ visit: { stops, hazards } }) =>
  stops.length + hazards.length > 0 && (
    <Column gap="md">
      {stops.map(stop => (
        <EarlierStop key={stop.at} stop={stop} />
      ))}
      {hazards.map(hazard => (
        <HazardSummary key={`${hazard.key}/${hazard.name}`} hazard={hazard} />
      ))}
    </Column>
  );
