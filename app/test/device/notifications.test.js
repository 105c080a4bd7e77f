import { installNotifee } from './doubles/notifee';
import { BACKGROUND_LOCATION, settle, startPhone } from './doubles/phone';

const [DISMISSED, PRESS] = [0, 1];
const MESSAGE = {
  id: 'thread-1',
  title: 'Office',
  body: 'Gate code is 1234',
  data: { threadId: 'general:e1', ticketId: null, urgent: true },
};

describe.each(['ios', 'android'])('notifications on %s', os => {
  const start = async () => {
    startPhone(os);
    const tray = installNotifee();
    const notifications = require('../../src/device/notifications');
    notifications.registerBackgroundHandlers();
    await notifications.showNotification(MESSAGE);
    const send = (where, type) =>
      tray.handlers[where]({
        type,
        detail: { notification: tray.shown.get(MESSAGE.id) },
      });
    return { tray, send, opened: jest.fn(), ...notifications };
  };

  test.each(['foreground', 'background'])(
    'a tap in the %s gives back the data, and a swipe does not',
    async where => {
      const { send, opened, onNotificationOpen } = await start();
      onNotificationOpen(opened);
      await send(where, DISMISSED);
      expect(opened).not.toHaveBeenCalled();
      await send(where, PRESS);
      expect(opened.mock.calls).toEqual([[MESSAGE.data]]);
    },
  );

  test.each([true, false])(
    'a tap that starts the app opens once (with an event too: %s)',
    async withEvent => {
      const { tray, send, opened, onNotificationOpen } = await start();
      tray.initial = { notification: tray.shown.get(MESSAGE.id) };
      if (withEvent) await send('background', PRESS);
      const stop = onNotificationOpen(opened);
      await settle();
      stop();
      onNotificationOpen(opened);
      await settle();
      expect(opened.mock.calls).toEqual([[MESSAGE.data]]);
    },
  );

  test('a later notification with the same id opens again', async () => {
    const { send, opened, onNotificationOpen, showNotification } =
      await start();
    onNotificationOpen(opened);
    await send('foreground', PRESS);
    await showNotification(MESSAGE);
    await send('foreground', PRESS);
    expect(opened).toHaveBeenCalledTimes(2);
  });

  test('text stays text', async () => {
    const { tray, showNotification } = await start();
    await showNotification({ ...MESSAGE, body: 'Flow <b>5\n& rising' });
    expect(tray.shown.get(MESSAGE.id).body).toBe(
      os === 'ios'
        ? 'Flow <b>5\n& rising'
        : 'Flow &#60;b&#62;5<br>&#38; rising',
    );
  });

  test('can be taken back, one or all', async () => {
    const { tray, ...notifications } = await start();
    await notifications.showNotification({ ...MESSAGE, id: 'thread-2' });
    await notifications.cancelNotification(MESSAGE.id);
    expect([...tray.shown.keys()]).toEqual(['thread-2']);
    await notifications.cancelAllNotifications();
    expect(tray.shown.size).toBe(0);
  });
});

describe('the foreground service', () => {
  const [LOCATION, MESSAGING] = [8, 512];
  const signedIn = { title: 'Signed in', body: 'Listening for the office' };
  const driving = { title: 'Recording', body: 'Measuring your journey' };

  const start = (os = 'android', granted = BACKGROUND_LOCATION[os]) => {
    const phone = startPhone(os, { granted });
    const tray = installNotifee();
    const types = () => tray.service?.android.foregroundServiceTypes ?? [];
    const service = require('../../src/device/foregroundService');
    return { phone, tray, types, ...service };
  };

  test('is one service, which runs while any reason is held', async () => {
    const { phone, tray, types, holdService, releaseService } = start();
    await holdService('messages', signedIn);
    const { id } = tray.service;
    await holdService('location', driving);
    expect(tray.service).toMatchObject({ id, ...driving });
    expect(types()).toEqual([LOCATION, MESSAGING]);

    await phone.moveTo('background');
    await releaseService('location');
    expect(tray.service).toMatchObject({ id, ...signedIn });
    expect(types()).toEqual([MESSAGING]);

    await releaseService('messages');
    expect(tray.service).toBeNull();
  });

  test('waits for the app to be on screen before it starts', async () => {
    const { phone, types, holdService } = start();
    await phone.moveTo('background');
    await holdService('messages', signedIn);
    expect(types()).toEqual([]);
    await phone.moveTo('active');
    expect(types()).toEqual([MESSAGING]);
  });

  test('waits for the permission before it claims location', async () => {
    const { types, holdService } = start('android', []);
    await holdService('location', driving);
    expect(types()).toEqual([]);
    const { requestPermission } = require('../../src/device/permissions');
    await requestPermission('backgroundLocation');
    await settle();
    expect(types()).toEqual([LOCATION]);
  });

  test('is left stopped by a release right after a hold', async () => {
    const { tray, holdService, releaseService } = start();
    await Promise.all([
      holdService('messages', signedIn),
      releaseService('messages'),
    ]);
    expect(tray.service).toBeNull();
  });

  test('does not exist on iOS', async () => {
    const { tray, holdService } = start('ios');
    await holdService('messages', signedIn);
    expect(tray).toMatchObject({ service: null, shown: new Map() });
  });
});
