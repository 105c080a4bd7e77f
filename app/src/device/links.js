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

// The first number in the text, and its extension if it has one.
const PHONE_NUMBER = /(\+?\d[\d ().-]*)(?:(?:extension|extn?|x)[. ]*(\d+))?/i;

export const callNumber = async text => {
  const [, number, extension] = PHONE_NUMBER.exec(text) ?? [];
  if (!number) return false;
  // "+44 (0)20..." is dialled without its 0, and an extension after a pause.
  const digits = number.replace('(0)', '').replace(/[^\d+]/g, '');
  return open(extension ? `tel:${digits},${extension}` : `tel:${digits}`);
};

/** Only web addresses: a link in a document must not start other apps. */
export const openLink = async url => /^https?:\/\//i.test(url) && open(url);
