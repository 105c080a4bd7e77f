import { createGeolocation } from './doubles/geolocation';
import {
  BACKGROUND_LOCATION,
  FOREGROUND_LOCATION,
  settle,
  startPhone,
} from './doubles/phone';

const start = (os, granted) => {
  const phone = startPhone(os, { granted });
  const { gps, library } = createGeolocation(phone);
  jest.doMock('@react-native-community/geolocation', () => library);
  const location = require('../../src/device/location');

  const listen = async options => {
    const heard = { fixes: [], errors: [] };
    heard.stop = location.watchLocation({
      onFix: fix => heard.fixes.push(fix),
      onError: code => heard.errors.push(code),
      ...options,
    });
    await settle();
    return heard;
  };
  /** How many fixes a listener hears from a short move. */
  const hearsMove = heard => {
    const before = heard.fixes.length;
    gps.moveNorth(20);
    return heard.fixes.length - before;
  };
  return { phone, gps, location, listen, hearsMove };
};

describe.each(['ios', 'android'])('location on %s', os => {
  const inUse = FOREGROUND_LOCATION[os];
  const always = BACKGROUND_LOCATION[os];

  test('gives a fix for where the phone is now', async () => {
    const { listen } = start(os, inUse);
    const { fixes } = await listen();
    expect(fixes).toContainEqual({
      lat: 51.5,
      lng: -0.12,
      accuracy: 8,
      t: expect.any(Number),
    });
    expect(fixes.every(fix => fix.lat === 51.5)).toBe(true);
  });

  test('shares one watch, which ends with its last subscriber', async () => {
    const { phone, gps, listen, hearsMove } = start(os, inUse);
    const [first, second] = [await listen(), await listen()];
    expect(gps.watchCount()).toBe(1);

    first.stop();
    first.stop();
    await settle();
    expect([hearsMove(first), hearsMove(second)]).toEqual([0, 1]);

    second.stop();
    expect(gps.isRunning).toBe(false);
    expect(phone.appListeners.size).toBe(0);
  });

  test('never starts for a subscriber that leaves at once', async () => {
    const { gps, location } = start(os, inUse);
    location.watchLocation()();
    await settle();
    expect(gps.isRunning).toBe(false);
  });

  test('gives a new subscriber a fresh fix while standing still', async () => {
    const { listen } = start(os, inUse);
    await listen();
    const later = Date.now() + 600_000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
    const { fixes } = await listen();
    clock.mockRestore();
    expect(fixes[0].t).toBe(later);
  });

  test('a status fix leaves a journey recording in the background', async () => {
    const { phone, listen, hearsMove } = start(os, always);
    await listen();
    const journey = await listen({ background: true });
    (await listen()).stop();
    await phone.moveTo('background');
    expect(hearsMove(journey)).toBe(1);
    expect(phone.prompts).toEqual([]);
  });

  test('tracks nothing in the background once the journey ends', async () => {
    const { phone, gps, listen } = start(os, always);
    await listen();
    const journey = await listen({ background: true });
    await phone.moveTo('background');
    journey.stop();
    await settle();
    expect(gps.isRunning).toBe(false);
  });

  test('records on screen only without background permission', async () => {
    const { phone, listen, hearsMove } = start(os, inUse);
    const journey = await listen({ background: true });
    await phone.moveTo('background');
    expect(hearsMove(journey)).toBe(0);
    await phone.moveTo('active');
    expect(hearsMove(journey)).toBe(1);
    expect(phone.prompts).toEqual([]);
  });

  test('reports denied without a prompt, and starts once allowed', async () => {
    const { phone, listen, hearsMove } = start(os, []);
    const heard = await listen();
    expect(heard.errors).toEqual(['denied']);
    expect(phone.prompts).toEqual([]);

    await require('../../src/device/permissions').requestPermission('location');
    await settle();
    expect(hearsMove(heard)).toBe(1);
  });

  test('reports unavailable while location is switched off', async () => {
    const { phone, listen, hearsMove } = start(os, inUse);
    phone.locationEnabled = false;
    const heard = await listen();
    expect(heard.errors).toEqual(['unavailable']);

    phone.locationEnabled = true;
    await (os === 'ios' ? phone.moveTo('active') : phone.closeQuickSettings());
    expect(hearsMove(heard)).toBe(1);
  });

  test('names errors, and keeps watching after them', async () => {
    const { gps, listen, hearsMove } = start(os, inUse);
    const heard = await listen();
    [1, 2, 3].forEach(gps.fail);
    expect(heard.errors).toEqual(['denied', 'unavailable', 'timeout']);
    expect(hearsMove(heard)).toBe(1);
  });

  test('keeps only the latest fixes', async () => {
    const { gps, location, listen } = start(os, inUse);
    const { fixes } = await listen();
    for (let i = 0; i < 100; i++) gps.moveNorth(20);
    expect(location.recentFixes()).toEqual(fixes.slice(-40));
  });
});

describe('quirks of iOS', () => {
  test('a watch that the system paused starts again on resume', async () => {
    const { phone, gps, listen, hearsMove } = start(
      'ios',
      BACKGROUND_LOCATION.ios,
    );
    const journey = await listen({ background: true });
    await phone.moveTo('background');
    gps.isPaused = true;
    await phone.moveTo('active');
    expect(hearsMove(journey)).toBe(1);
  });

  test('a fix with a negative accuracy is dropped', async () => {
    const { gps, listen } = start('ios', FOREGROUND_LOCATION.ios);
    gps.accuracy = -1;
    expect((await listen()).fixes).toEqual([]);
  });
});

describe('quirks of Android', () => {
  test('the approximate permission alone still gives fixes', async () => {
    const { listen, hearsMove } = start('android', ['ACCESS_COARSE_LOCATION']);
    const heard = await listen();
    expect(heard.errors).toEqual([]);
    expect(hearsMove(heard)).toBe(1);
  });

  test('a rough fix comes indoors, where GPS is silent', async () => {
    const { gps, listen } = start('android', FOREGROUND_LOCATION.android);
    gps.indoors = true;
    expect((await listen()).fixes).toMatchObject([{ accuracy: 60 }]);
  });

  test("fixes follow the phone's clock, even when it is wrong", async () => {
    const { gps, listen } = start('android', FOREGROUND_LOCATION.android);
    gps.satelliteLeadMs = -300_000;
    const askedAt = Date.now();
    const { fixes } = await listen();
    expect(Math.min(...fixes.map(fix => fix.t))).toBeGreaterThanOrEqual(
      askedAt,
    );
  });
});
