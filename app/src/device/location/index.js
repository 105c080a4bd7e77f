import { appState } from '../appState';
import { checkPermission, isAllowed, onPermissionChange } from '../permissions';
import { startWatch } from './watch';

const KEPT_FIXES = 40;
const ERROR_CODES = { 1: 'denied', 2: 'unavailable', 3: 'timeout' };

const subscribers = new Set();
let fixes = [];
let watch = null;
let latestUpdate = 0;
let needsFreshFix = false;
let stopFollowingApp = null;

const tellAll = (callback, value) =>
  [...subscribers].forEach(subscriber => subscriber[callback]?.(value));

const handlePosition = ({ coords, timestamp }) => {
  // iOS marks an invalid position with a negative accuracy.
  if (coords.accuracy < 0) return;
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracy: coords.accuracy,
  };
  fixes = [...fixes, fix].slice(-KEPT_FIXES);
  tellAll('onFix', fix);
};

const stopWatch = () => {
  watch?.stop();
  watch = null;
};

const wantsBackground = async () =>
  [...subscribers].some(subscriber => subscriber.background) &&
  (await checkPermission('backgroundLocation')) === 'granted';

/** Brings the one watch into line with its subscribers and the permissions. */
const updateWatch = async () => {
  const thisUpdate = ++latestUpdate;
  const [access, background] = await Promise.all([
    checkPermission('location'),
    wantsBackground(),
  ]);
  if (thisUpdate !== latestUpdate || subscribers.size === 0) return;

  if (!isAllowed(access)) {
    stopWatch();
    tellAll('onError', access === 'off' ? 'unavailable' : 'denied');
  } else if (!appState.isActive() && !background) {
    stopWatch();
  } else if (needsFreshFix || watch?.background !== background) {
    stopWatch();
    needsFreshFix = false;
    const stop = startWatch({
      background,
      precise: access === 'granted',
      onPosition: handlePosition,
      onError: ({ code }) => tellAll('onError', ERROR_CODES[code]),
    });
    watch = { background, stop };
  }
};

// A watch goes quiet on a phone that stands still, and iOS may pause it for
// good. Starting it again always brings a fix.
const restartWatch = () => {
  needsFreshFix = true;
  updateWatch();
};

const followApp = () => {
  // Coming back to the app counts as a change of permissions.
  const stops = [appState.watch(updateWatch), onPermissionChange(restartWatch)];
  return () => stops.forEach(stop => stop());
};

/**
 * Follows the phone's position until the returned function is called. It never
 * prompts, and carries on after an error.
 */
export const watchLocation = ({ onFix, onError, background = false } = {}) => {
  const subscriber = { onFix, onError, background };
  if (subscribers.size === 0) stopFollowingApp = followApp();
  subscribers.add(subscriber);
  restartWatch();

  return () => {
    if (!subscribers.delete(subscriber)) return;
    if (subscribers.size > 0) {
      updateWatch();
    } else {
      stopFollowingApp();
      stopWatch();
    }
  };
};

/** The latest fixes, oldest first, however old they are. */
export const recentFixes = () => fixes;
