import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#domain/dates';
import { METERS_PER_DEGREE } from '../domain/test/support.js';
import { fromNow, setUp, SITE } from './support/index.js';
import { openTicket } from './support/tickets.js';

const away = meters => ({
  ...SITE,
  lat: SITE.lat - meters / METERS_PER_DEGREE,
});
const isArrival = event => event.to === 'on_site';

/** A phone with one ticket open, and a clock that the test can move on. */
async function onATicket(t, { ticket: fields, prepare, ...options } = {}) {
  const scene = await setUp(t);
  const ticket = await scene.addTicket(fields);
  const phone = await scene.openPhone({
    ...options,
    async prepare(fresh) {
      await fresh.context.clock.install();
      await prepare?.(fresh);
    },
  });
  await openTicket(phone, ticket);
  await phone.role('list', 'Progress').waitFor();
  const wait = seconds => phone.context.clock.fastForward(seconds * 1000);
  return { ...scene, ticket, phone, wait };
}

/** Gives the page a receiver that offers these positions at once, then nothing. */
const receiverOffering = positions => phone =>
  phone.context.addInitScript(offered => {
    navigator.geolocation.watchPosition = report => {
      offered.forEach(report);
      return 0;
    };
  }, positions);

test('acceptance check 3: Start travel with location allowed makes an event with coordinates', async t => {
  const { phone, wait, ticket, office, officeSees } = await onATicket(t);
  await phone.button('Start travel').dblclick({ delay: 40 });
  await phone.see('Travel started');
  await phone.tap('Undo');
  await phone.tap('Start travel');
  await phone.see('GPS ±10 m');
  await wait(10);

  const { lat, lng } = await officeSees('statusEvents');
  assert.deepEqual({ lat, lng }, SITE);
  assert.equal((await office.list('statusEvents')).length, 1);
  assert.equal((await office.get('tickets', ticket.id)).status, 'travelling');
  await phone.seeNo('Undo');
});

test('acceptance check 4: Start work is blocked until the risk assessment is submitted', async t => {
  const { phone } = await onATicket(t, {
    ticket: { requiredTemplateIds: ['risk-assessment'] },
  });
  await phone.tap('Already here');
  await phone.tap('Start work');
  await phone.see('Complete risk assessment first');
  await phone.role('heading', 'Risk assessment').waitFor();
  await phone.tap('Back');
  await phone.role('listitem', 'Work, to do').waitFor();
});

test('a double tap on a blocked step does not answer the form that it opens', async t => {
  const { phone } = await onATicket(t, {
    ticket: { requiredTemplateIds: ['risk-assessment'] },
  });
  const { clock } = phone.context;
  const yes = phone.role('radio', 'Yes').first();
  await phone.tap('Already here');
  await phone.button('Start work').tap({ trial: true });
  await clock.pauseAt(Date.now() + MINUTE_MS);
  await phone.tap('Start work');
  await yes.tap({ force: true });
  await clock.resume();
  await phone.role('radio', 'No').nth(1).tap();
  await phone.page.getByRole('radio', { checked: true }).first().waitFor();
  assert.equal(await yes.isChecked(), false);
});

test('a drive goes from Start travel, by an ETA and the arrival offer, to Arrive', async t => {
  const { phone, wait, officeSees } = await onATicket(t, {
    ticket: {
      scheduledStart: fromNow(-60 * MINUTE_MS),
      scheduledEnd: fromNow(3 * MINUTE_MS),
    },
    position: away(3300),
  });
  await phone.see('You may miss the window');
  await phone.tap('Start travel');
  await phone.tap('Record');
  await phone.tap('Send ETA');
  await phone.text('In 10 min').tap();
  const eta = await officeSees('ticketNotes', note => note.kind === 'eta');
  assert.equal(eta.runningLate, true);

  const offer = phone.text('Ready to arrive?');
  for (const [meters, shown] of [
    [2400, '1.5 miles'],
    [1600, '1 mile'],
    [800, '800 m'],
    [200, '200 m'],
    [80, '80 m'],
  ]) {
    assert.equal(await offer.count(), 0);
    await wait(60);
    await phone.moveTo(away(meters));
    await phone.role('group', `Straight line: ${shown}`).waitFor();
  }
  await offer.waitFor();
  await phone.see('The window has been missed');
  await phone.tap('Arrive on site');
  await phone.role('group', 'Travel time: 5 min').waitFor();
  await phone.see('2.0 miles');
  await wait(10);

  assert.equal(
    (await officeSees('statusEvents', isArrival)).distanceFromSiteMeters,
    80,
  );
  await phone.see("This phone's clock is 5 min fast");
});

// With no permissions given, the browser would prompt, and then refuses.
test('with location denied, the step is saved first and then says why it has no position', async t => {
  const { phone, wait, officeSees } = await onATicket(t, {
    permissions: undefined,
  });
  await phone.tap('Start travel');
  await phone.see('What your location is used for');
  await phone.tap('Continue');
  await phone.see(/Location is (blocked|not allowed)/);
  await phone.see('No position: location not allowed');
  await wait(10);
  const { lat, noFixReason } = await officeSees('statusEvents');
  assert.deepEqual(
    { lat, noFixReason },
    { lat: undefined, noFixReason: 'denied' },
  );
});

test('with no fix, a step outlives the app and can be corrected', async t => {
  const { phone, ticket, officeSees } = await onATicket(t, {
    prepare: receiverOffering([]),
  });
  await phone.tap('Start travel');
  await phone.see('Finding your position…');
  await phone.reload();
  const event = await officeSees('statusEvents');
  assert.equal(event.noFixReason, 'timeout');

  await openTicket(phone, ticket);
  await phone.see('No position: no GPS fix in time');
  await phone.tap('Correct a step');
  await phone.tap('Add correction');
  await phone.see('Give a reason');
  await phone.field('What really happened?').fill('Left at 08:10');
  await phone.tap('Add correction');
  const note = await officeSees(
    'ticketNotes',
    ({ eventId }) => eventId === event.id,
  );
  assert.equal(note.body, 'Left at 08:10');
});

test('a fix from 31 s before the tap is not where the engineer arrived', async t => {
  const coords = { latitude: away(900).lat, longitude: SITE.lng, accuracy: 5 };
  const { phone, wait, officeSees } = await onATicket(t, {
    prepare: receiverOffering([
      { coords, timestamp: Date.now() - 31 * SECOND_MS },
    ]),
  });
  await phone.tap('Already here');
  await phone.see('Finding your position…');
  await wait(15);
  const { lat, noFixReason } = await officeSees('statusEvents', isArrival);
  assert.deepEqual(
    { lat, noFixReason },
    { lat: undefined, noFixReason: 'timeout' },
  );
});

test('arriving far from the site asks for a reason, and is flagged', async t => {
  const { phone, officeSees } = await onATicket(t, { position: away(900) });
  await phone.tap('Already here');
  await phone.see('You arrived 900 m from the site');
  await phone.button('Start work').tap({ trial: true });
  await phone.tap('Give a reason');
  await phone.tap('I had to park some way off');
  await phone.seeNo('You arrived 900 m from the site');

  const arrival = await officeSees('statusEvents', isArrival, {
    flagged: true,
  });
  assert.deepEqual(arrival.flags, ['far_from_site']);
  await officeSees('ticketNotes', note => note.eventId === arrival.id);
});

test('a ticket cancelled while offline stays cancelled, and the office has the steps', async t => {
  const { phone, wait, ticket, office, officeSees } = await onATicket(t);
  await phone.goOffline();
  await phone.tap('Start travel');
  await phone.tap('Arrive on site');
  await phone
    .role('list', 'Timeline')
    .getByText('Waiting to sync')
    .first()
    .waitFor();
  await wait(15);
  await office.patch('tickets', ticket.id, { status: 'cancelled' });
  await phone.goOnline();

  await phone.see('Cancelled by the office');
  assert.equal((await officeSees('statusEvents', isArrival)).applied, false);
  await phone.see('Not applied');
  assert.equal(await phone.text('Ticket changed by office').count(), 1);
  assert.equal(await phone.button('Start work').count(), 0);
});

test('setting off asks before it pauses the job under way, which then offers Resume', async t => {
  const { phone, ticket, addTicket } = await onATicket(t);
  await phone.tap('Already here');
  const next = await addTicket();
  await phone.tap('Back');
  await openTicket(phone, next);
  await phone.tap('Start travel');
  await phone.see(
    `${ticket.reference} (${ticket.customerName}) will be paused`,
  );
  await phone.tap('Pause and go on');
  await phone.button('Arrive on site').waitFor();

  await phone.tap('Back');
  await openTicket(phone, ticket);
  await phone.tap('Resume');
  await phone.tap('Pause and go on');
  await phone.button('Start work').waitFor();
});
