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
    <Card tone={TONES[status]}>
      <Row wrap spread gap="xs">
        <Text variant="label" color="accent">
          {t('days', { count: days })}
        </Text>
        <Badge label={t(`status.${status}`)} tone={TONES[status]} />
      </Row>
      <Text role="heading" aria-level={2} variant="title">
        {leaveDates(request)}
      </Text>
      {reason ? <Text>{reason}</Text> : null}
      {decidedAt ? (
        <Text variant="secondary" color="muted">
          {t('decided', { day: formatDay(decidedAt) })}
        </Text>
      ) : (
        <SyncBadge collection="leave" id={id} />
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
