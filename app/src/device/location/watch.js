import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const NETWORK_FIX = {
  enableHighAccuracy: false,
  maximumAge: 0,
  timeout: 15000,
};

const watchOnIos = ({ background, onPosition, onError }) => {
  // The library turns on background updates only while it asks for "always".
  // That is granted already, so no prompt shows.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !background,
    authorizationLevel: background ? 'always' : 'whenInUse',
  });
  // Never add getCurrentPosition here: on iOS it ends a running watch.
  const id = Geolocation.watchPosition(onPosition, onError, {
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
  return () => Geolocation.clearWatch(id);
};

const watchOnAndroid = ({ precise, onPosition, onError }) => {
  let isWatching = true;
  // Android stamps a GPS fix with the satellites' time, but taps have the phone's.
  const report = ({ coords }) => {
    if (isWatching) onPosition({ coords, timestamp: Date.now() });
  };

  // Not Play services: its watch starts late, so a quick stop leaves it running.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  const id = Geolocation.watchPosition(report, onError, {
    // High accuracy fails outright with only the approximate permission.
    enableHighAccuracy: precise,
    distanceFilter: 0,
  });
  // That watch is GPS alone, which is silent indoors. It reports any errors.
  Geolocation.getCurrentPosition(report, () => {}, NETWORK_FIX);

  return () => {
    isWatching = false;
    Geolocation.clearWatch(id);
  };
};

export const startWatch =
  Platform.OS === 'android' ? watchOnAndroid : watchOnIos;
