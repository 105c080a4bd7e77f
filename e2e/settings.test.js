import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUp } from './support/index.js';

test('Settings shows what is unsent, warns before signing out, and keeps the work for its owner', async t => {
  const { office, engineer, openPhone, officeSees } = await setUp(t);
  const phone = await openPhone({ permissions: ['geolocation'] });
  await phone.see('No tickets assigned');
  await phone.goOffline();
  await phone.tap('Clock in');
  await phone.tap('Settings');
  for (const words of [
    engineer.displayName,
    'Pennine Engineering',
    'You are offline',
    '1 time entry',
    'Allowed',
    'Notifications',
  ]) {
    await phone.see(words);
  }
  await phone.tap('Sync now');
  await phone.see('Could not sync just now');

  await phone.role('radio', 'Dark').tap();
  await phone.tap('Sign out');
  await phone.see('1 item has not reached the office');
  await phone.tap('Sign out');
  await phone.field('Work e-mail').waitFor();
  await phone.goOnline();
  assert.deepEqual(await office.list('timeEntries'), []);

  await phone.signIn(engineer);
  await officeSees('timeEntries');
});

test('a refused write is listed with its reason, until it is discarded', async t => {
  const { engineer, openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.see('No tickets assigned');
  await phone.goOffline();
  await phone.tap('Clock in');

  const secondPhone = await openPhone({ as: engineer });
  await secondPhone.tap('Clock in');
  await secondPhone.button('Clock out').waitFor();
  await secondPhone.see('Everything is sent');
  await phone.goOnline();

  await phone.tap('1 item was not accepted. See why');
  await phone.see('Time entry not accepted');
  await phone.see('You are already clocked in');
  await phone.tap('Discard');
  await phone.see('Discard this for good?');
  await phone.tap('Discard');
  await phone.seeNo('Time entry not accepted');
});
