import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { appState } from './appState';
import { androidContent } from './notifications/androidContent';
import { checkPermission, onPermissionChange } from './permissions';

// The first reason that is held gives the notification its words.
const SERVICE_TYPES = {
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  messages:
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
};

const held = new Map();
let running = [];
let queue = Promise.resolve();
let stopFollowingPermissions = null;

// Android ends the whole app for a location service without the permission, and
// for any service that starts in the background. Those wait for the next resume.
const allowedReasons = async () => {
  const mayLocate = (await checkPermission('backgroundLocation')) === 'granted';
  return Object.keys(SERVICE_TYPES).filter(
    reason =>
      held.has(reason) &&
      (reason !== 'location' || mayLocate) &&
      (appState.isActive() || running.includes(reason)),
  );
};

const applyReasons = async () => {
  const reasons = await allowedReasons();
  if (reasons.length > 0) {
    await notifee.displayNotification({
      id: 'foreground-service',
      ...androidContent(held.get(reasons[0]), {
        channelId: 'background',
        asForegroundService: true,
        foregroundServiceTypes: reasons.map(reason => SERVICE_TYPES[reason]),
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      }),
    });
  } else if (running.length > 0) {
    await notifee.stopForegroundService();
  }
  running = reasons;
};

const updateService = () => {
  queue = queue.then(applyReasons, applyReasons);
  return queue;
};

/** Keeps the app running on Android, under a notification with these words. */
export const holdService = async (reason, { title, body }) => {
  if (Platform.OS !== 'android') return;
  if (held.size === 0) {
    stopFollowingPermissions = onPermissionChange(updateService);
  }
  held.set(reason, { title, body });
  await updateService();
};

export const releaseService = async reason => {
  if (!held.delete(reason)) return;
  if (held.size === 0) stopFollowingPermissions();
  await updateService();
};
