import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, setUp } from './support/index.js';
import { layoutFaults } from './support/audit/index.js';
import { dragOver, takePhoto } from './support/media.js';
import { tapNotification } from './support/notifications.js';
import { cardOf, manage, openTicket } from './support/tickets.js';

const ofKind = kind => note => note.kind === kind;

test('a ticket shows its site and contact, and hands off to maps, the dialler and its thread', async t => {
  const { office, addTicket, openPhone, officeSees } = await setUp(t);
  const ticket = await addTicket({
    contactName: 'Pat Lee',
    contactPhone: '0113 496 0123',
    accessNotes: 'Gate code 4471',
  });
  await office.put('messages', [
    { id: 'm', ticketId: ticket.id, body: 'Ask for Pat' },
  ]);
  const phone = await openPhone({
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  await openTicket(phone, ticket);
  await officeSees('ticketNotes', ofKind('seen'));
  for (const words of [
    ticket.description,
    'Pat Lee',
    'Gate code 4471',
    'Sign-off',
    'Timeline',
  ]) {
    await phone.see(words);
  }

  await phone.tap('Copy address');
  await phone.tap('Manage');
  await phone.role('dialog').getByText('Address copied').waitFor();
  await phone.tap('Close');
  assert.equal(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
    ticket.siteAddress,
  );

  const handOffs = await phone.page.evaluateHandle(() => {
    const urls = [];
    window.open = url => urls.push(url);
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.sameDocument) return;
      urls.push(event.destination.url);
      event.preventDefault();
    });
    return urls;
  });
  await phone.tap('Navigate');
  await phone.tap('Call');
  const [directions, call] = await handOffs.jsonValue();
  assert.match(directions, /to=53\.799700,-1\.549200$/);
  assert.equal(call, 'tel:01134960123');

  await phone.tap('Message, 1');
  await phone.see('Ask for Pat');
});

test('a job is accepted, declined, taken back, paused and noted, with no change of status', async t => {
  const { office, addTicket, openPhone, officeSees } = await setUp(t);
  const ticket = await addTicket();
  const phone = await openPhone();
  await openTicket(phone, ticket);

  await manage(phone, 'Accept');
  await manage(phone, 'Decline');
  await phone.tap('Decline job');
  await phone.see('Give a reason');
  await phone.role('radio', 'Unwell').tap();
  await phone.tap('Decline job');
  await phone.see('You declined this job');
  await officeSees('ticketNotes', note => note.body === 'Unwell', {
    flagged: true,
  });
  assert.equal((await office.get('tickets', ticket.id)).status, 'assigned');
  await phone.tap('Resume');
  await phone.tap('Start travel');
  await manage(phone, 'Pause');
  await phone.see('On hold: paused');
  await phone.tap('Resume');

  await manage(phone, 'Add a work note');
  await phone.field('Note').fill('Thermostat is loose 🔧');
  await takePhoto(phone);
  await phone.reload();
  await openTicket(phone, ticket);
  await manage(phone, 'You have a draft');
  await phone.tap('Add note');

  const note = await officeSees('ticketNotes', ofKind('note'));
  assert.equal(note.body, 'Thermostat is loose 🔧');
  await officeSees('media', ({ id }) => id === note.mediaIds[0]);
  const notes = await office.list('ticketNotes');
  assert.equal(
    notes
      .sort((a, b) => a.sequence - b.sequence)
      .map(({ kind }) => kind)
      .join(' '),
    'seen accepted declined resumed paused resumed note',
  );
});

test('"Can\'t finish" holds a job offline, flags it, and is in the next engineer\'s site history', async t => {
  const { company, office, addTicket, openPhone, officeSees } = await setUp(t);
  const ticket = await addTicket();
  const phone = await openPhone();
  await openTicket(phone, ticket);
  await phone.goOffline();
  await manage(phone, "Can't finish: parts needed");
  await phone.field('Which parts?').fill('Fan motor, 230 V');
  await takePhoto(phone);
  await phone.tap('Put on hold');
  await phone.see('On hold: parts needed');
  await phone.tap('Back');
  await cardOf(phone, ticket).getByText('On hold').waitFor();

  await phone.goOnline();
  const hold = await officeSees('ticketNotes', ofKind('parts_needed'), {
    flagged: true,
  });
  assert.deepEqual([hold.lat, hold.mediaIds.length], [ticket.siteLat, 1]);

  const colleague = await company.hire();
  await office.patch('tickets', ticket.id, {
    assignedEngineerId: colleague.id,
  });
  await phone.see('is no longer assigned to you');
  await phone.see('No tickets assigned');

  const other = await openPhone({ as: colleague });
  await cardOf(other, ticket).waitFor();
  await other.goOffline();
  await other.reload();
  await openTicket(other, ticket);
  await other.see('Fan motor, 230 V');
  await other.see(`Sam Okafor · ${ticket.reference}`);
});

test('what the office does is pushed, notified and shown old beside new', async t => {
  const { office, addTicket, openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.see('No tickets assigned');
  await phone.page.evaluate(() => navigator.serviceWorker.ready);

  const ticket = await addTicket({ accessNotes: 'Front door' });
  await cardOf(phone, ticket).getByText('New').waitFor();
  await tapNotification(phone, `New ticket ${ticket.reference}`);
  await phone.see('Front door');

  // In a pocket, an open ticket is not seen, so its notification must stay.
  await phone.setOnScreen(false);
  await office.patch('tickets', ticket.id, { accessNotes: 'Side door' });
  await phone.see('Side door');
  await tapNotification(phone, 'changed');
  await phone.setOnScreen(true);
  await phone.tap('Got it');
  await phone.tap('Back');

  await office.patch('tickets', ticket.id, { accessNotes: 'Loading bay' });
  await cardOf(phone, ticket).getByText('Changed').tap();
  assert.match(
    await phone.role('group', 'Access notes').innerText(),
    /Was\s+Side door\s+Now\s+Loading bay/,
  );
  await phone.tap('Back');
  await cardOf(phone, ticket).waitFor();
  await phone.seeNo('Changed');

  await office.patch('tickets', ticket.id, { status: 'cancelled' });
  await phone.see('Ticket changed by office');
  await phone.reload();
  await phone.tap('Open ticket');
  await phone.see('Timeline');
  assert.equal(await phone.button('Start travel').count(), 0);
  assert.equal(await phone.button('Add a form').count(), 0);
  await phone.tap('Dismiss');
  await phone.seeNo('Ticket changed by office');
});

test('a card that is touched but not opened leaves its ticket unseen and its changes unread', async t => {
  const { office, addTicket, officeSees, openPhone } = await setUp(t);
  const [changed, fresh, other] = [
    await addTicket(),
    await addTicket(),
    await addTicket(),
  ];
  const phone = await openPhone();
  const isSeen = ticket => note => note.ticketId === ticket.id;
  await phone.tap('Tickets');
  await cardOf(phone, changed).tap();
  await officeSees('ticketNotes', isSeen(changed));
  await phone.tap('Back');
  await office.patch('tickets', changed.id, { accessNotes: 'Side door' });
  await cardOf(phone, changed).getByText('Changed').waitFor();

  for (const ticket of [changed, fresh]) {
    await dragOver(phone, cardOf(phone, ticket), [
      [0.2, 0.5],
      [0.6, 0.5],
    ]);
  }
  await cardOf(phone, other).tap();
  await phone.role('heading', other.reference).waitFor();
  await officeSees('ticketNotes', isSeen(other));
  await phone.tap('Back');

  assert.match(await cardOf(phone, changed).innerText(), /Changed/);
  assert.match(await cardOf(phone, fresh).innerText(), /New/);
});

test('long text, emoji and no phone number fit a 320-wide screen at 200%', async t => {
  const { office, addTicket, openPhone } = await setUp(t);
  const ticket = await addTicket({
    customerName: 'Llanfairpwllgwyngyll Community Leisure Trust 🏊‍♀️',
    siteAddress: 'Plant room B, behind the old boiler house, '
      .repeat(7)
      .slice(0, 300),
    description: `${'The pump 🔧 trips after ten minutes. '.repeat(140).slice(0, 4992)} The end`,
    priority: 'high',
  });
  const phone = await openPhone({
    viewport: { width: 320, height: 568 },
    textScale: 2,
  });
  const fits = async name =>
    assert.deepEqual(await layoutFaults(phone), [], name);

  await cardOf(phone, ticket).waitFor();
  await office.patch('tickets', ticket.id, { priority: 'urgent' });
  await phone.see('Urgent');
  await fits('Today');
  await phone.tap('Tickets');
  await phone.see('1 ticket');
  await fits('Tickets');
  await phone.role('tab', 'In progress 0').tap();
  await phone.tap('Show all (1)');
  await eventually(async () => {
    const { x, width } = await phone.role('tab', 'All 1').boundingBox();
    assert.ok(x + width <= 320, 'The chosen filter is out of sight');
  });
  await openTicket(phone, ticket);
  await phone.see('No phone number');
  assert.equal(await phone.button('Call').count(), 0);
  await phone.tap('Read more');
  await phone.see('The end');
  await fits('Ticket');
  await phone.tap('Manage');
  await phone.see('Add a work note');
  await fits('Manage');

  await phone.text("Can't finish: no access").tap();
  await phone.tap('Put on hold');
  await eventually(async () => {
    const error = await phone.text('Give a reason').boundingBox();
    const footer = await phone.button('Cancel').boundingBox();
    assert.ok(error.y < footer.y, 'The error is out of sight');
  });
});

test('the search hint gives way to a shorter one where it would be cut off', async t => {
  const { openPhone } = await setUp(t);
  const hints = [];
  for (const textScale of [1, 1.125]) {
    const phone = await openPhone({
      viewport: { width: 320, height: 568 },
      textScale,
    });
    await phone.tap('Tickets');
    const box = phone.role('searchbox', 'Search tickets');
    hints.push(await box.getAttribute('placeholder'));
  }
  assert.deepEqual(hints, [
    'Reference, customer or postcode',
    'Search tickets',
  ]);
});
