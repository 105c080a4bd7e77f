import { startPhone } from './doubles/phone';

const start = os => {
  startPhone(os);
  const { openURL } = require('react-native').Linking;
  openURL.mockResolvedValue(true);
  return { openURL, ...require('../../src/device/links') };
};

test.each([
  ['ios', 'maps://?daddr=51.477800,-0.000000&dirflg=d'],
  ['android', 'geo:51.477800,-0.000000?q=51.477800,-0.000000'],
])('directions on %s go by plain coordinates', async (os, url) => {
  const { openURL, openDirections } = start(os);
  expect(await openDirections({ lat: 51.4778, lng: -1e-7 })).toBe(true);
  expect(openURL).toHaveBeenCalledWith(url);
});

test('a phone with no maps app says so', async () => {
  const { openURL, openDirections } = start('android');
  openURL.mockRejectedValue(new Error('No Activity found'));
  expect(await openDirections({ lat: 51.5, lng: -0.1 })).toBe(false);
});

test.each([
  ['020 7946 0018', 'tel:02079460018'],
  ['(0161) 496-0000', 'tel:01614960000'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['020 7946 0018 ext. 214', 'tel:02079460018,214'],
  ['020 7946 0018x214', 'tel:02079460018,214'],
  ['Alex 07700 900123', 'tel:07700900123'],
  ['07700 900123 / 020 7946 0018', 'tel:07700900123'],
])('%s is dialled as %s', async (phone, url) => {
  const { openURL, callNumber } = start('ios');
  await callNumber(phone);
  expect(openURL).toHaveBeenCalledWith(url);
});

test('text with no number is not dialled', async () => {
  const { openURL, callNumber } = start('ios');
  expect(await callNumber('ask at reception')).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('only web links open', async () => {
  const { openURL, openLink } = start('android');
  for (const url of ['intent://scan', 'file:///data', 'tel:999', '/docs']) {
    expect(await openLink(url)).toBe(false);
  }
  expect(await openLink('HTTPS://example.com/a')).toBe(true);
  expect(openURL.mock.calls).toEqual([['HTTPS://example.com/a']]);
});
