import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../controls';
import { selectSyncState } from '../../store/outbox';

/** Says that the office does not have a record yet. Once it has, there is nothing. */
export const SyncBadge = ({ collection, id }) => {
  const { t } = useTranslation();
  const syncState = useSelector(state =>
    selectSyncState(state, collection, id),
  );

  if (syncState === 'synced') return null;
  return syncState === 'refused' ? (
    <Badge
      soft
      tone="danger"
      icon="alert-circle"
      label={t('syncState.refused')}
    />
  ) : (
    <Badge
      soft
      tone="neutral"
      icon="clock-outline"
      label={t('syncState.waiting')}
    />
  );
};
