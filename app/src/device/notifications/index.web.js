import { onTap, reportTap } from './taps';
import { checkPermission } from '../permissions';

// Phone browsers show notifications only through a service worker.
const activeRegistration = async () => {
  if ((await checkPermission('notifications')) !== 'granted') return null;
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration ? navigator.serviceWorker.ready : null;
};

const close = async filter => {
  const registration = await activeRegistration();
  const shown = await registration?.getNotifications(filter);
  shown?.forEach(notification => notification.close());
};

/** Call once from the entry file, to hear web/notificationClicks.js. */
export const registerBackgroundHandlers = () => {
  navigator.serviceWorker?.addEventListener('message', ({ data: message }) => {
    if (message?.type === 'notificationOpened') reportTap(message.data);
  });
};

export const showNotification = async ({ id, title, body, data = {} }) => {
  const registration = await activeRegistration();
  await registration?.showNotification(title, {
    body,
    data,
    tag: id,
    renotify: true,
  });
};

export const cancelNotification = id => close({ tag: id });

export const cancelAllNotifications = () => close({});

export const onNotificationOpen = onTap;
