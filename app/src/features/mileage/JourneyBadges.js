import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../controls';
import { SyncBadge } from '../shared/SyncBadge';

const TONES = { recording: 'success', saved: 'warning', submitted: 'info' };

export const JourneyBadges = ({ journey: { id, state } }) => {
  const { t } = useTranslation('mileage');

  return (
    <Row wrap gap="xs">
      <Badge tone={TONES[state]} label={t(`state.${state}`)} />
      <SyncBadge collection="journeys" id={id} />
    </Row>
  );
};
