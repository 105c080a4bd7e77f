import { checkLeaveCancellation } from '@fieldjob/domain/leave';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../controls';
import { formatDay } from '../../locales/format';
import { SyncBadge } from '../shared/SyncBadge';
import { leaveDates } from './leaveDates';

const TONES = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  cancelled: 'neutral',
};

export const LeaveCard = ({ request, onCancel }) => {
  const { t } = useTranslation('leave');
  const { id, days, status, reason, decidedAt } = request;
  const canCancel = checkLeaveCancellation(request).length === 0;

  return (
    <Card title={leaveDates(request)} tone={TONES[status]}>
      <Row wrap>
        <Badge label={t(`status.${status}`)} tone={TONES[status]} />
        <Text variant="strong">{t('days', { count: days })}</Text>
        {!decidedAt && <SyncBadge collection="leave" id={id} />}
      </Row>
      {reason ? <Text>{reason}</Text> : null}
      {decidedAt && (
        <Text variant="secondary" color="muted">
          {t('decided', { day: formatDay(decidedAt) })}
        </Text>
      )}
      {canCancel && (
        <Button
          variant="outlined"
          title={t('cancelling.action')}
          onPress={() => onCancel(request)}
        />
      )}
    </Card>
  );
};
