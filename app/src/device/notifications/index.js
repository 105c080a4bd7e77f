import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { androidContent } from './androidContent';
import { onTap, reportTap } from './taps';

const opened = new Set();
let shownCount = 0;

// One tap can arrive as an event and again as the initial notification.
const open = notification => {
  const { showing, json } = notification?.data ?? {};
  if (!showing || opened.has(showing)) return;
  opened.add(showing);
  reportTap(JSON.parse(json));
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) open(detail.notification);
};

/** Call once from the entry file: Android may start the app with no screen. */
export const registerBackgroundHandlers = () => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // The task must stay pending; stopForegroundService ends the service.
  notifee.registerForegroundService(() => new Promise(() => {}));
};

export const showNotification = async ({ id, title, body, data = {} }) => {
  const content =
    Platform.OS === 'android'
      ? androidContent({ title, body }, { channelId: 'updates' })
      : { title, body, ios: { sound: 'default' } };
  await notifee.displayNotification({
    id,
    ...content,
    // notifee refuses booleans and nulls in data, so it travels as JSON.
    data: {
      json: JSON.stringify(data),
      showing: `${Date.now()}-${++shownCount}`,
    },
  });
};

export const cancelNotification = id => notifee.cancelNotification(id);

export const cancelAllNotifications = () => notifee.cancelAllNotifications();

export const onNotificationOpen = listener => {
  notifee.getInitialNotification().then(first => open(first?.notification));
  return onTap(listener);
};
