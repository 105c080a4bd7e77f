import { Linking, Platform } from 'react-native';

const DIRECTIONS = {
  ios: to => `maps://?daddr=${to}&dirflg=d`,
  // A geo: address lets the engineer choose their own maps app.
  android: to => `geo:${to}?q=${to}`,
  web: to => `https://www.openstreetmap.org/directions?to=${to}`,
};

/** Resolves to whether any app took the address. */
const open = url =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const openDirections = ({ lat, lng }) =>
  open(DIRECTIONS[Platform.OS](`${lat.toFixed(6)},${lng.toFixed(6)}`));

export const callNumber = async phone => {
  // "+44 (0)20..." is dialled without its 0, and an extension after a pause.
  const dialled = phone
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/\b(?:extension|extn?|x)\.?(?=\s*\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return /\d/.test(dialled) && open(`tel:${dialled}`);
};

/** Only web addresses: a link in a document must not start other apps. */
export const openLink = async url => /^https?:\/\//i.test(url) && open(url);
