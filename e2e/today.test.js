import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#domain/dates';
import { eventually, setUp } from './support/index.js';
import { dragOver } from './support/media.js';
import { cardOf, listedReferences, openTicket } from './support/tickets.js';

const UTC = { timezoneId: 'UTC' };
const midnight = Math.floor(Date.now() / DAY_MS) * DAY_MS;
const slot = hour => ({
  scheduledStart: new Date(midnight + hour * HOUR_MS).toISOString(),
  scheduledEnd: new Date(midnight + (hour + 1) * HOUR_MS).toISOString(),
});
const atNoon = {
  ...UTC,
  prepare: ({ context }) =>
    context.clock.install({ time: midnight + 12 * HOUR_MS }),
};

const listIs = (phone, ...tickets) =>
  eventually(async () =>
    assert.deepEqual(
      await listedReferences(phone),
      tickets.map(ticket => ticket.reference),
    ),
  );

test('acceptance check 2: a new company shows "No tickets assigned" and "Clock in"', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.see('No tickets assigned');
  assert.equal(await phone.button('Clock in').count(), 1);
  await phone.tap('Tickets');
  await phone.role('tab', 'All 0').waitFor();
  await phone.see('No tickets assigned');
});

test('Today leads with the job in hand, keeps what is left open and rolls over at midnight', async t => {
  const { addTicket, openPhone } = await setUp(t);
  const late = await addTicket(slot(16));
  const early = await addTicket(slot(13));
  const done = await addTicket({ ...slot(8), status: 'completed' });
  const overdue = await addTicket(slot(-10));
  const tomorrow = await addTicket(slot(33));
  const phone = await openPhone(atNoon);
  await listIs(phone, early, done, late, overdue);
  await phone.see('1 of 3 done');
  assert.match(await cardOf(phone, overdue).innerText(), /Yesterday.*Overdue/s);

  await phone.goOffline();
  await openTicket(phone, late);
  await phone.tap('Start travel');
  await phone.tap('Back');
  await phone
    .role('group', 'Current job')
    .getByText('Arrive on site')
    .waitFor();
  await listIs(phone, late, done, early, overdue);
  assert.match(await cardOf(phone, late).innerText(), /Waiting to sync/);
  await phone.see('Offline. 1 status update waiting to sync');

  await phone.context.clock.fastForward(12 * HOUR_MS);
  await listIs(phone, late, tomorrow, overdue, early);
  await phone.text('waiting to sync').first().tap();
  await phone.button('Sync now').waitFor();
});

test('on a busy day, Menu reaches an area in two taps with no scrolling', async t => {
  const { office, nextTicket, openPhone } = await setUp(t);
  await office.put(
    'tickets',
    Array.from({ length: 8 }, () => nextTicket()),
  );
  const phone = await openPhone({ viewport: { width: 320, height: 568 } });
  const isInView = async target => {
    const { y, height } = await target.boundingBox();
    assert.ok(y >= 0 && y + height <= 568);
  };
  await phone.see('Next job');
  await isInView(phone.button('Menu'));
  await phone.tap('Menu');
  const lastTile = phone.page.getByRole('dialog').getByText('Knowledge base');
  await eventually(() => isInView(lastTile));
  await lastTile.tap();
  await phone.role('heading', 'Knowledge base').waitFor();
  assert.equal(await phone.page.getByRole('dialog').count(), 0);
});

test('Tickets filters, searches and sorts', async t => {
  const { addTicket, openPhone } = await setUp(t);
  const palace = await addTicket({
    ...slot(13),
    customerName: 'Buckingham Stores',
    siteAddress: '1 The Mall, London SW1A 1AA',
    siteLat: 51.501,
    siteLng: -0.142,
  });
  const urgent = await addTicket({
    ...slot(14),
    priority: 'urgent',
    siteLat: 53.9,
  });
  const near = await addTicket({ ...slot(15), priority: 'low' });
  const done = await addTicket({
    ...slot(-30),
    customerName: 'Calder Dental',
    status: 'completed',
  });
  const phone = await openPhone(UTC);
  const search = query => phone.role('searchbox', 'Search tickets').fill(query);
  const sortBy = async name => {
    await phone.tap('Sort');
    await phone.role('radio', name).tap();
  };

  await phone.tap('Find a ticket');
  await phone.role('tab', 'Assigned 3').waitFor();
  await listIs(phone, palace, urgent, near);
  await sortBy('Priority');
  await listIs(phone, urgent, palace, near);
  await sortBy('Distance from here');
  await listIs(phone, near, urgent, palace);
  await phone.role('tab', 'In progress 0').tap();
  await phone.see('Nothing in progress');

  await search('calder');
  await phone.tap('Show all (1)');
  await listIs(phone, done);
  await search('sw1a1aa');
  await listIs(phone, palace);
  await search('caldre');
  await phone.see('No exact match');
  await listIs(phone, done);
  await phone.role('tab', 'Assigned 0').tap();
  await phone.see('No matches under Assigned');
  const shown = await phone.page.locator('body').ariaSnapshot();
  assert.doesNotMatch(shown, /These are the closest/);
  await search('xylophone');
  await phone.see('No tickets match');
});

test('a long list reaches its end, and going back keeps the filter and the place', async t => {
  const { office, nextTicket, openPhone } = await setUp(t);
  const tickets = Array.from({ length: 100 }, (_, index) =>
    nextTicket({ ...slot(-5 * (index + 1)), status: 'completed' }),
  );
  await office.put('tickets', tickets);
  const phone = await openPhone(UTC);
  const last = cardOf(phone, tickets.at(-1));

  await phone.tap('Tickets');
  await phone.role('tab', 'Completed 100').tap();
  await phone.page.mouse.move(200, 500);
  await eventually(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    assert.equal(await last.count(), 1);
  });
  await last.tap({ trial: true });
  const place = await last.boundingBox();
  await last.tap();
  await phone.tap('Back');
  await last.waitFor();
  assert.deepEqual(await last.boundingBox(), place);
  assert.equal(
    await phone.role('tab', 'Completed 100').getAttribute('aria-selected'),
    'true',
  );

  await phone.role('tab', 'Assigned 0').tap();
  await listIs(phone);
  await phone.role('tab', 'Completed 100').tap();
  assert.deepEqual(await last.boundingBox(), place);
});

test('a filter shows what changed, and what was typed, while another was chosen', async t => {
  const { office, addTicket, openPhone } = await setUp(t);
  const first = await addTicket(slot(13));
  const second = await addTicket(slot(14));
  const phone = await openPhone(UTC);
  await phone.tap('Tickets');
  await listIs(phone, first, second);

  await phone.role('tab', 'All 2').tap();
  await office.patch('tickets', first.id, slot(15));
  await listIs(phone, second, first);
  await phone.role('tab', 'Assigned 2').tap();
  await listIs(phone, second, first);

  await phone.role('searchbox', 'Search tickets').fill(first.reference);
  await phone.role('tab', 'All 1').tap();
  await listIs(phone, first);
});

test('pulling the list down fetches tickets when push cannot be reached', async t => {
  const { addTicket, openPhone } = await setUp(t);
  const first = await addTicket(slot(13));
  const phone = await openPhone({
    ...UTC,
    prepare: ({ context }) => context.routeWebSocket(/push/, () => {}),
  });
  await phone.tap('Tickets');
  await listIs(phone, first);
  const second = await addTicket(slot(14));
  await dragOver(phone, cardOf(phone, first), [
    [0.5, 0.1],
    [0.5, 0.6],
    [0.5, 1.5],
  ]);
  await listIs(phone, first, second);
});
