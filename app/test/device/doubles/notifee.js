/** notifee's own JavaScript checks, in front of a tray that a test can tap. */
export const installNotifee = () => {
  const validate = jest.requireActual(
    '@notifee/react-native/dist/validators/validateNotification',
  ).default;
  const tray = { shown: new Map(), handlers: {}, initial: null, service: null };

  jest.doMock('@notifee/react-native', () => ({
    __esModule: true,
    ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
    ...jest.requireActual(
      '@notifee/react-native/dist/types/NotificationAndroid',
    ),
    default: {
      displayNotification: async given => {
        const notification = validate(given);
        if (given.android?.asForegroundService) tray.service = notification;
        else tray.shown.set(notification.id, notification);
      },
      cancelNotification: async id => tray.shown.delete(id),
      cancelAllNotifications: async () => tray.shown.clear(),
      stopForegroundService: async () => (tray.service = null),
      getInitialNotification: async () => tray.initial,
      onForegroundEvent: handler => (tray.handlers.foreground = handler),
      onBackgroundEvent: handler => (tray.handlers.background = handler),
      registerForegroundService: task => (tray.handlers.service = task),
    },
  }));
  return tray;
};
