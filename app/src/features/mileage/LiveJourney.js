import { isGoodFix } from '@fieldjob/domain/geo';
import { journeyDurationMs } from '@fieldjob/domain/journeys';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Row, Text } from '../../controls';
import { useNow } from '../../hooks/useNow';
import { formatStopwatch } from '../../locales/format';
import { LocationNotice } from '../location/LocationNotice';
import { useLivePosition } from '../location/useLivePosition';
import { BackgroundNotice } from './BackgroundNotice';
import { milesText } from './journeyText';
import { useJourneyTitle } from './useJourneyTitle';

const Figure = ({ label, value }) => (
  <Column gap="none">
    <Text variant="secondary" color="muted">
      {label}
    </Text>
    <Text variant="hero">{value}</Text>
  </Column>
);

export const LiveJourney = ({ journey }) => {
  const { t } = useTranslation('mileage');
  const title = useJourneyTitle(journey);
  const now = useNow(1000);
  const position = useLivePosition();
  const hasSignal = position && isGoodFix(position);

  return (
    <>
      <Card tone="success">
        <Row wrap spread>
          <Text variant="title">{title}</Text>
          <Badge tone="success" icon="record" label={t('state.recording')} />
        </Row>
        <Row wrap spread>
          <Figure
            label={t('distance')}
            value={milesText(journey.distanceMeters)}
          />
          <Figure
            label={t('duration')}
            value={formatStopwatch(journeyDurationMs(journey, now))}
          />
        </Row>
        {!hasSignal && (
          <Text variant="secondary" color="warning">
            {t('noSignal')}
          </Text>
        )}
      </Card>
      <LocationNotice />
      <BackgroundNotice />
    </>
  );
};
