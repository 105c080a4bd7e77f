import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setUp } from './support/index.js';
import { openTicket } from './support/tickets.js';

const TRACE = 'town-drive-1hz.json';

const read = async name =>
  JSON.parse(
    await readFile(join(process.env.FIELDJOB_CHECK_DATA, 'gps', name)),
  );

// Runs in the page. Each `replay` hands fixes to the watch, with the clock set to each one's time.
function fitReplayer(first) {
  let [latest, watcher] = [first];
  const report = () => {
    const { lat: latitude, lng: longitude, accuracy, t } = latest;
    watcher?.({ coords: { latitude, longitude, accuracy }, timestamp: t });
  };
  Date.now = () => latest.t;
  navigator.geolocation.watchPosition = onPosition => {
    watcher = onPosition;
    report();
  };
  window.replay = fixes => {
    for (latest of fixes) report();
  };
}

test('a real drive goes from Start travel to the arrival offer to Arrive', async t => {
  const { addTicket, openPhone, officeSees } = await setUp(t);
  const { meters, within } = (await read('expected.json'))[TRACE];
  const trace = await read(TRACE);
  const shift = Date.now() - trace.at(-1).t;
  const fixes = trace.map(fix => ({ ...fix, t: fix.t + shift }));
  const { lat, lng } = fixes.at(-1);
  const ticket = await addTicket({ siteLat: lat, siteLng: lng });
  const phone = await openPhone({
    prepare: ({ context }) => context.addInitScript(fitReplayer, fixes[0]),
  });
  const drive = part => phone.page.evaluate(each => window.replay(each), part);
  const halfway = Math.floor(fixes.length / 2);

  await openTicket(phone, ticket);
  await phone.tap('Start travel');
  await phone.tap('Record');
  await phone.see('miles so far');
  await drive(fixes.slice(1, halfway));
  await phone.seeNo('Ready to arrive?');
  await drive(fixes.slice(halfway));
  await phone.see('Ready to arrive?');
  await phone.tap('Arrive on site');
  await phone.tap('Back');
  await phone.tap('1 journey to submit');
  await phone.tap('Submit it');
  await phone.tap('Submit');
  // Leaving the app ends the wait for Undo.
  await phone.setOnScreen(false);

  const { distanceMeters } = await officeSees('journeys');
  assert.ok(Math.abs(distanceMeters - meters) <= within, `${distanceMeters} m`);
});
