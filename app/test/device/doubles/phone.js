/**
 * Loads fresh modules as they would be on one platform, over the state that
 * react-native-permissions and device-info read from the system.
 */
export const startPhone = (os, { version = 35, granted = [] } = {}) => {
  jest.resetModules();
  const { AppState, Platform } = require('react-native');
  // The adapters' own tests try both platforms in one run.
  if (Platform.OS !== os) {
    Platform.OS = os;
    Platform.select = each => each[os] ?? each.native ?? each.default;
  }
  Object.defineProperty(Platform, 'Version', {
    configurable: true,
    value: version,
  });

  const appListeners = new Set();
  const emit = (type, value) =>
    [...appListeners]
      .filter(entry => entry.type === type)
      .forEach(entry => entry.listener(value));
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (os === 'ios' && type === 'focus') {
      console.error('`appStateFocusChange` is not a supported event type');
    }
    const entry = { type, listener };
    appListeners.add(entry);
    return { remove: () => appListeners.delete(entry) };
  };

  const phone = {
    os,
    granted: new Set(granted),
    /** What the engineer answers to each prompt; anything else is granted. */
    answers: {},
    prompts: [],
    locationEnabled: true,
    accuracy: 'full',
    appListeners,
    isInBackground: () => AppState.currentState === 'background',
    moveTo: async state => {
      AppState.currentState = state;
      emit('change', state);
      await settle();
    },
    closeQuickSettings: async () => {
      emit('focus');
      await settle();
    },
  };

  const shortName = permission => permission.split('.').at(-1);
  const blocked = new Set();
  const check = async permission => {
    const name = shortName(permission);
    if (phone.granted.has(name)) return 'granted';
    // Only iOS can say that a permission is blocked without asking for it.
    return os === 'ios' && blocked.has(name) ? 'blocked' : 'denied';
  };
  const request = async permission => {
    const name = shortName(permission);
    if (phone.granted.has(name)) return 'granted';
    phone.prompts.push(name);
    // The prompt pauses Android's activity, which React Native calls background.
    await phone.moveTo(os === 'android' ? 'background' : 'inactive');
    await phone.moveTo('active');
    const answer = phone.answers[name] ?? 'granted';
    if (answer === 'granted') phone.granted.add(name);
    if (answer === 'blocked') blocked.add(name);
    return answer;
  };
  const each = method => async permissions =>
    Object.fromEntries(
      await Promise.all(permissions.map(async p => [p, await method(p)])),
    );

  Object.assign(require('react-native-permissions').default, {
    check,
    request,
    checkMultiple: each(check),
    requestMultiple: each(request),
    checkLocationAccuracy: async () => phone.accuracy,
  });
  require('react-native-device-info').isLocationEnabled = async () =>
    phone.locationEnabled;
  return phone;
};

export const settle = () => new Promise(resolve => setImmediate(resolve));

export const FOREGROUND_LOCATION = {
  ios: ['LOCATION_WHEN_IN_USE'],
  android: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
};

export const BACKGROUND_LOCATION = {
  ios: [...FOREGROUND_LOCATION.ios, 'LOCATION_ALWAYS'],
  android: [...FOREGROUND_LOCATION.android, 'ACCESS_BACKGROUND_LOCATION'],
};
