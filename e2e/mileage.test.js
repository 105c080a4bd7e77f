import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#domain/dates';
import { METERS_PER_DEGREE } from '../domain/test/support.js';
import { setUp, SITE } from './support/index.js';

async function startJourney(phone, type) {
  await phone.tap('Start journey');
  await phone.role('radio', type).tap();
  await phone.tap('Start recording');
  await phone.button('Stop journey').waitFor();
  await phone.seeNo('Waiting for a good GPS signal');
}

/** Ten minutes on, the phone is that far north of where it began. */
async function driveTo(phone, meters) {
  const now = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.setSystemTime(now + 10 * MINUTE_MS);
  await phone.moveTo({ ...SITE, lat: SITE.lat + meters / METERS_PER_DEGREE });
}

test('acceptance check 8: 8,047 m shows 5.0 miles and takes a ticket; a private journey offers none', async t => {
  const { addTicket, openPhone, officeSees } = await setUp(t);
  const ticket = await addTicket();
  const phone = await openPhone();
  await phone.tap('Mileage');
  await phone.see('No journeys yet');

  await startJourney(phone, 'Work');
  await phone.see('Records only while the app is open');
  await driveTo(phone, 8047);
  await phone.see('5.0 miles');
  await phone.tap('Stop journey');
  await phone.field('Purpose').fill('Collecting a pump');
  await phone.tap('Ticket, No ticket');
  await phone.page.getByRole('dialog').getByText(ticket.reference).tap();
  await phone.see(`Work journey, ${ticket.reference}`);
  await phone.see('5.0 miles');
  await phone.tap('Submit');
  const { distanceMeters, ticketId, purpose } = await officeSees('journeys');
  assert.deepEqual(
    [distanceMeters, ticketId, purpose],
    [8047, ticket.id, 'Collecting a pump'],
  );

  await startJourney(phone, 'Private');
  await phone.tap('Stop journey');
  await phone.field('Purpose').waitFor();
  assert.equal(await phone.button(/^Ticket,/).count(), 0);
  await phone.tap('Delete journey');
  await phone.tap('Delete');
  await phone.see('Work 5.0 · Private 0.0 miles');
  await phone.seeNo('Private journey');
});

test('a private journey made offline survives a restart, and goes without its route', async t => {
  const { office, openPhone, officeSees } = await setUp(t);
  const phone = await openPhone();
  await phone.goOffline();
  await phone.tap('Mileage');
  await startJourney(phone, 'Private');
  await driveTo(phone, 1609);
  await phone.see('1.0 miles');

  await phone.reload();
  await phone.tap('Recording: private, 1.0 miles');
  await driveTo(phone, 3219);
  await phone.see('2.0 miles');
  await phone.tap('Stop journey');
  await phone.field('Purpose').waitFor();
  await phone.tap('Back');
  await phone.button('Submit it').waitFor();
  await phone.tap('Back');
  await phone.tap('1 journey to submit');
  await phone.tap('Submit it');
  await phone.tap('Submit');
  await phone.see('Submitted');

  await phone.goOnline();
  const { id } = await officeSees('journeys');
  const { distanceMeters, points } = await office.get('journeys', id);
  assert.deepEqual([distanceMeters, points], [3219, []]);
});
