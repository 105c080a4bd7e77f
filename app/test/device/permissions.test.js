import { FOREGROUND_LOCATION, startPhone } from './doubles/phone';

const start = (os, options) => ({
  phone: startPhone(os, options),
  ...require('../../src/device/permissions'),
});

describe.each(['ios', 'android'])('permissions on %s', os => {
  test('go from not asked to granted', async () => {
    const { checkPermission, requestPermission } = start(os);
    expect(await checkPermission('camera')).toBe('notAsked');
    expect(await requestPermission('camera')).toBe('granted');
  });

  test('stay blocked until Settings allows them', async () => {
    const { phone, checkPermission, requestPermission } = start(os);
    phone.answers.CAMERA = 'blocked';
    await requestPermission('camera');
    expect(await checkPermission('camera')).toBe('blocked');
    phone.granted.add('CAMERA');
    expect(await checkPermission('camera')).toBe('granted');
  });

  test('tell an approximate location from a precise one', async () => {
    const { phone, requestPermission } = start(os);
    phone.accuracy = 'reduced';
    phone.answers.ACCESS_FINE_LOCATION = 'denied';
    expect(await requestPermission('location')).toBe('approximate');
  });

  test('say when location is switched off', async () => {
    const granted = FOREGROUND_LOCATION[os];
    const { phone, checkPermission } = start(os, { granted });
    phone.locationEnabled = false;
    expect(await checkPermission('location')).toBe('off');
  });

  test('ask for location in use before the background', async () => {
    const { phone, requestPermission } = start(os);
    expect(await requestPermission('backgroundLocation')).toBe('granted');
    expect(phone.prompts.slice(0, -1)).toEqual(FOREGROUND_LOCATION[os]);
  });

  test('leave the background unasked when location is refused', async () => {
    const { phone, requestPermission } = start(os);
    FOREGROUND_LOCATION[os].forEach(name => (phone.answers[name] = 'blocked'));
    expect(await requestPermission('backgroundLocation')).toBe('blocked');
    expect(phone.prompts).toEqual(FOREGROUND_LOCATION[os]);
  });
});

test('Android 9 needs no separate background permission', async () => {
  const granted = FOREGROUND_LOCATION.android;
  const { checkPermission } = start('android', { version: 28, granted });
  expect(await checkPermission('backgroundLocation')).toBe('granted');
});

test("Android opens the phone's location switch when that is off", async () => {
  const { phone, openSettings } = start('android');
  phone.locationEnabled = false;
  await openSettings('location');
  expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
