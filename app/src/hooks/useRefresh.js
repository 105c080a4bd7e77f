import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../controls';
import { syncNow } from '../store/syncStatus';

/** Pull to refresh, which says so when it could not. */
export const useRefresh = () => {
  const { t } = useTranslation('common', { keyPrefix: 'refreshFailed' });
  const dispatch = useDispatch();

  return async () => {
    if (await dispatch(syncNow())) return;
    showToast(t('title'), { message: t('message'), tone: 'warning' });
  };
};
