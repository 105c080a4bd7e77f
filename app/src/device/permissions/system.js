import { AppState, Linking, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Permissions, { PERMISSIONS, RESULTS } from 'react-native-permissions';
import { underPrompt } from '../appState';

const { ANDROID, IOS } = PERMISSIONS;
const isAndroid = Platform.OS === 'android';

const simple = permission => ({
  check: () => Permissions.check(permission),
  ask: () => Permissions.request(permission),
});

// Android 12 and later ignore a request for fine location without coarse.
const androidLocation = async method => {
  const fine = ANDROID.ACCESS_FINE_LOCATION;
  const coarse = ANDROID.ACCESS_COARSE_LOCATION;
  const results = await method([fine, coarse]);
  if (results[fine] === RESULTS.GRANTED) return RESULTS.GRANTED;
  return results[coarse] === RESULTS.GRANTED ? 'approximate' : results[coarse];
};

const iosLocation = async method => {
  const result = await method(IOS.LOCATION_WHEN_IN_USE);
  if (result !== RESULTS.GRANTED) return result;
  const accuracy = await Permissions.checkLocationAccuracy();
  return accuracy === 'reduced' ? 'approximate' : result;
};

const location = isAndroid
  ? {
      check: () => androidLocation(Permissions.checkMultiple),
      ask: () =>
        underPrompt(() => androidLocation(Permissions.requestMultiple)),
    }
  : {
      check: () => iosLocation(Permissions.check),
      ask: () => iosLocation(Permissions.request),
    };

const androidBackground =
  Platform.Version >= 29
    ? ANDROID.ACCESS_BACKGROUND_LOCATION
    : ANDROID.ACCESS_FINE_LOCATION;
const always = simple(isAndroid ? androidBackground : IOS.LOCATION_ALWAYS);

const permissions = {
  location,
  backgroundLocation: {
    check: always.check,
    // Asked for first, Android refuses and iOS reports a grant that nobody gave.
    ask: async () => {
      const result = await location.ask();
      const canAsk = result === RESULTS.GRANTED || result === 'approximate';
      return canAsk ? always.ask() : result;
    },
  },
  camera: simple(isAndroid ? ANDROID.CAMERA : IOS.CAMERA),
  microphone: simple(isAndroid ? ANDROID.RECORD_AUDIO : IOS.MICROPHONE),
  notifications: {
    check: async () => (await Permissions.checkNotifications()).status,
    ask: async () =>
      (await Permissions.requestNotifications(['alert', 'sound'])).status,
  },
};

// A check says "denied" for whatever iOS has yet to ask, and for everything that
// Android has not granted. Only the answer to a request tells those apart.
const refusals = new Map();

const isSwitchedOff = async name =>
  name === 'location' && !(await DeviceInfo.isLocationEnabled());

export const check = async name => {
  if (await isSwitchedOff(name)) return 'off';
  const result = await permissions[name].check();
  if (result === RESULTS.DENIED) return refusals.get(name) ?? 'notAsked';
  // Provisional notifications on iOS, which are delivered quietly.
  return result === RESULTS.LIMITED ? RESULTS.GRANTED : result;
};

export const ask = async name => {
  const result = await permissions[name].ask();
  if (result === RESULTS.DENIED || result === RESULTS.BLOCKED) {
    refusals.set(name, result);
  }
  return check(name);
};

export const canOpenSettings = true;

export const openSettings = async name => {
  if (isAndroid && (await isSwitchedOff(name))) {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return Permissions.openSettings(
    name === 'notifications' ? 'notifications' : 'application',
  );
};

export const onSettingsChange = listener => {
  const subscriptions = [
    AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    }),
  ];
  // Closing Android's quick settings gives focus, but no change of state.
  if (isAndroid) {
    subscriptions.push(AppState.addEventListener('focus', () => listener()));
  }
  return () => subscriptions.forEach(subscription => subscription.remove());
};
