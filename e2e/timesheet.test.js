import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUp, SITE } from './support/index.js';

const startingAt = time => ({
  prepare: phone => phone.page.clock.setSystemTime(time),
});

test('acceptance check 9: with an open clock-in only Clock out is shown, offline too', async t => {
  const { openPhone, officeSees } = await setUp(t);
  const phone = await openPhone();
  await phone.tap('Clock in');
  await phone.button('Clock out').waitFor();
  assert.equal(await phone.button('Clock in').count(), 0);
  const { clockInLat } = await officeSees('timeEntries');
  assert.equal(clockInLat, SITE.lat);

  await phone.goOffline();
  await phone.reload();
  await phone.tap('Timesheet');
  await phone.field('Note').fill('On call');
  assert.equal(await phone.button('Clock in').count(), 0);
  await phone.tap('Clock out');
  await phone.button('Clock in').waitFor();
  await phone.goOnline();
  const closed = await officeSees('timeEntries', entry => entry.clockOut);
  assert.deepEqual([closed.note, closed.clockInLat], ['On call', SITE.lat]);
});

test('an entry left open overnight is corrected, across the night the clocks go back', async t => {
  const { openPhone, officeSees } = await setUp(t);
  const phone = await openPhone(startingAt('2026-10-24T21:59:00+01:00'));
  await phone.tap('Clock in');
  await officeSees('timeEntries');
  await phone.page.clock.setSystemTime('2026-10-25T18:00:00Z');
  await phone.tap('Timesheet');
  await phone.see('Are you still working?');

  await phone.tap('Clock out');
  await phone.field('Clocked in, time').fill('22:00');
  await phone.field('Clocked out, time').fill('23:00');
  await phone.tap('Save');
  await phone.see('This time cannot be in the future');
  await phone.field('Clocked out, time').fill('06:00');
  await phone.tap('Save');

  const { clockIn, clockOut } = await officeSees(
    'timeEntries',
    entry => entry.clockOut,
  );
  assert.deepEqual(
    [clockIn, clockOut],
    ['2026-10-24T21:00:00.000Z', '2026-10-25T06:00:00.000Z'],
  );
  assert.match(
    await phone.role('group', 'This week').innerText(),
    /^This week\s+9 h\n/,
  );
});
