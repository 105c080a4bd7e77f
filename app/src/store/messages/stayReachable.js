import { i18n } from '../../locales/i18n';
import { putLocal, selectLocal } from '../drafts';

const ASKED = ['asked', 'notifications'];

/** While signed in: asks once to notify, and on Android keeps the socket open. */
export const stayReachable = (
  { dispatch, getState },
  { foregroundService, notifications, permissions },
) => {
  const askOnce = async () => {
    if (selectLocal(getState(), ...ASKED)) return;
    if ((await permissions.checkPermission('notifications')) !== 'notAsked')
      return;
    await dispatch(putLocal(...ASKED, true));
    await permissions.requestPermission('notifications');
  };

  askOnce();
  foregroundService.holdService('messages', {
    title: i18n.t('messages:service.title'),
    body: i18n.t('messages:service.body'),
  });

  return async () => {
    await foregroundService.releaseService('messages');
    await notifications.cancelAllNotifications();
  };
};
