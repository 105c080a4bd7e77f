import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Rows,
  showToast,
} from '../../controls';
import { formatDateTime } from '../../locales/format';
import { selectPendingCounts } from '../../store/outbox';
import {
  selectIsOnline,
  selectLastSyncAt,
  selectSyncError,
  syncNow,
} from '../../store/syncStatus';
import { pendingText } from '../shared/pendingText';

export const SyncCard = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'sync' });
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const error = useSelector(selectSyncError);
  const lastSyncAt = useSelector(selectLastSyncAt);
  const pending = useSelector(selectPendingCounts);
  const [isBusy, setBusy] = useState(false);
  const trouble = isOnline ? error : 'offline';

  const sync = async () => {
    setBusy(true);
    const worked = await dispatch(syncNow());
    setBusy(false);
    showToast(t(worked ? 'worked' : 'failed'), {
      tone: worked ? 'success' : 'warning',
    });
  };

  return (
    <Card title={t('title')}>
      {trouble && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t([`trouble.${trouble}`, 'trouble.server_error'])}
        />
      )}
      <Rows>
        <DetailRow
          label={t('last')}
          value={lastSyncAt ? formatDateTime(lastSyncAt) : t('never')}
        />
        <DetailRow
          label={t('waiting')}
          value={pending.total > 0 ? pendingText(pending) : t('nothing')}
        />
      </Rows>
      <Button icon="sync" title={t('now')} busy={isBusy} onPress={sync} />
    </Card>
  );
};
