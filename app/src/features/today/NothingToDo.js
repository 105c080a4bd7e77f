import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, EmptyState, Loading } from '../../controls';
import {
  selectIsOnline,
  selectLastSyncAt,
  selectSyncError,
} from '../../store/syncStatus';

const selectCanSync = state => selectIsOnline(state) && !selectSyncError(state);

/** An empty day, told apart from one that has yet to reach this phone. */
export const NothingToDo = ({ isDone }) => {
  const { t } = useTranslation('today');
  const hasSynced = useSelector(state => Boolean(selectLastSyncAt(state)));
  const canSync = useSelector(selectCanSync);

  return (
    <Card flush>
      {hasSynced && (
        <EmptyState
          icon="clipboard-check-outline"
          tone={isDone ? 'success' : 'info'}
          title={t('empty')}
          message={t(isDone ? 'allDone' : 'emptyHint')}
        />
      )}
      {!hasSynced && canSync && <Loading label={t('fetching')} />}
      {!hasSynced && !canSync && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('notFetched.title')}
          message={t('notFetched.message')}
        />
      )}
    </Card>
  );
};
