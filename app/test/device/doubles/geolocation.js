import { METERS_PER_DEGREE } from '../../../../domain/test/support';

const DEFAULT_DISTANCE_FILTER = 100;

/**
 * Stands in for @react-native-community/geolocation 3.4, with the quirks of its
 * JavaScript, RNCGeolocation.mm and AndroidLocationManager.java. `gps` is the
 * world outside the phone.
 */
export const createGeolocation = phone => {
  const isIos = phone.os === 'ios';
  const watchers = new Map();
  let config = {};
  let options = null;
  let lastSent = null;
  let backgroundUpdates = false;

  const position = (accuracy, timestamp) => ({
    coords: { latitude: gps.lat, longitude: gps.lng, accuracy },
    timestamp,
  });

  const send = () => {
    const suspended = isIos && phone.isInBackground() && !backgroundUpdates;
    if (!gps.isRunning || gps.isPaused || suspended) return;
    if (!isIos && gps.indoors && options.enableHighAccuracy) return;
    const moved = Math.abs(gps.lat - lastSent) * METERS_PER_DEGREE;
    const filter = options.distanceFilter ?? DEFAULT_DISTANCE_FILTER;
    if (lastSent !== null && moved < filter) return;
    lastSent = gps.lat;
    const time = Date.now() + (isIos ? 0 : gps.satelliteLeadMs);
    [...watchers.values()].forEach(w =>
      w.success(position(gps.accuracy, time)),
    );
  };

  const startObserving = requested => {
    if (!config.skipPermissionRequests) {
      const always = config.authorizationLevel === 'always';
      const needs = isIos
        ? (always && 'LOCATION_ALWAYS') || 'LOCATION_WHEN_IN_USE'
        : 'ACCESS_FINE_LOCATION';
      if (!phone.granted.has(needs)) phone.prompts.push(needs);
      // iOS never reads enableBackgroundLocationUpdates, and never undoes this.
      if (always) backgroundUpdates = true;
    }
    const hasFine = phone.granted.has('ACCESS_FINE_LOCATION');
    if (!isIos && requested.enableHighAccuracy && !hasFine) {
      Promise.resolve().then(() => gps.fail(2));
      return;
    }
    options = requested;
    lastSent = null;
    Object.assign(gps, { isRunning: true, isPaused: false });
    Promise.resolve().then(send);
  };

  const gps = {
    lat: 51.5,
    lng: -0.12,
    accuracy: 8,
    indoors: false,
    satelliteLeadMs: 0,
    isRunning: false,
    /** iOS pauses updates after a long stop, and does not resume them. */
    isPaused: false,
    watchCount: () => watchers.size,
    moveNorth: meters => {
      gps.lat += meters / METERS_PER_DEGREE;
      send();
    },
    fail: code => [...watchers.values()].forEach(w => w.error({ code })),
  };

  const library = {
    setRNConfiguration: next => {
      config = next;
    },
    watchPosition: (success, error, requested = {}) => {
      // A second watch's options are ignored, and its id can collide.
      if (watchers.size === 0) startObserving(requested);
      const id = watchers.size + 1000;
      watchers.set(id, { success, error });
      return id;
    },
    clearWatch: id => {
      watchers.delete(id);
      if (watchers.size === 0) gps.isRunning = false;
    },
    getCurrentPosition: (success, _error, { maximumAge } = {}) => {
      if (isIos) gps.isRunning = false;
      // With no maximum age, Android answers with wherever it last was.
      const isCached = !isIos && maximumAge === undefined;
      const answer = position(60, Date.now());
      if (isCached) answer.coords.latitude -= 1;
      Promise.resolve().then(() => success(answer));
    },
  };

  return { gps, library };
};
