import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, setUp } from './support/index.js';
import { dragOver } from './support/media.js';
import { tapNotification } from './support/notifications.js';

test('a thread is read and answered, offline too, and an unsent reply survives a reload', async t => {
  const { office, engineer, addTicket, openPhone, officeSees } = await setUp(t);
  const ticket = await addTicket();
  await office.put('messages', [
    { id: 'gate', ticketId: ticket.id, body: 'Gate code is <b>4471</b>' },
  ]);
  const phone = await openPhone();
  await phone.tap('Messages, 1');
  await phone.see('1 unread');

  await phone.goOffline();
  await phone.text('Gate code is <b>4471</b>').tap();
  await phone.field('Reply').fill('  \n');
  await phone.tap('Send');
  await phone.see('Write a message first');
  await phone.field('Reply').fill('x'.repeat(2001));
  await phone.see('2,001 of 2,000 characters');
  await phone.tap('Send');
  await phone.see('A reply can have at most 2,000 characters');
  await phone.field('Reply').fill('Thanks, I am in 👍');
  await phone.seeNo('characters');

  await phone.reload();
  await phone.tap('Messages');
  await phone.text('Gate code').tap();
  assert.equal(await phone.field('Reply').inputValue(), 'Thanks, I am in 👍');
  await phone.tap('Send');
  await phone.see('Waiting to sync');

  await phone.goOnline();
  const reply = await officeSees(
    'messages',
    ({ senderRole }) => senderRole === 'engineer',
  );
  assert.deepEqual(
    [reply.body, reply.ticketId],
    ['Thanks, I am in 👍', ticket.id],
  );
  assert.deepEqual((await office.get('messages', 'gate')).readBy, [
    engineer.id,
  ]);
});

test('acceptance check 12: a message notifies in the background, and opens read', async t => {
  const { office, engineer, openPhone, officeSees } = await setUp(t);
  const phone = await openPhone();
  await phone.see('No tickets assigned');
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await phone.setOnScreen(false);
  await office.put('messages', [
    { id: 'van', engineerId: engineer.id, body: 'Bring the van in on Friday' },
  ]);
  await phone.button('Messages, 1').waitFor();

  await tapNotification(phone);
  await phone.setOnScreen(true);
  await phone.field('Reply').waitFor();
  await phone.see('Bring the van in on Friday');
  await officeSees('messages', ({ readBy }) => readBy.includes(engineer.id));
});

test('with notifications denied and no push, a pull brings messages or says that it could not', async t => {
  const { office, engineer, openPhone } = await setUp(t);
  const phone = await openPhone({
    permissions: [],
    prepare: ({ context }) => context.routeWebSocket(/push/, () => {}),
  });
  await phone.see('No tickets assigned');
  await phone.tap('Inbox');
  const pullFrom = words =>
    dragOver(phone, phone.text(words).first(), [
      [0.5, 0.5],
      [0.5, 3],
      [0.5, 8],
    ]);

  await office.put('messages', [
    { id: 'van', engineerId: engineer.id, body: 'Bring the van in' },
  ]);
  await pullFrom('No messages');
  await phone.see('1 unread');

  await phone.goOffline();
  await pullFrom('Bring the van in');
  await phone.see('The office could not be reached');
});

test('a long thread opens at its end, and follows what is added', async t => {
  const { office, engineer, openPhone } = await setUp(t);
  const fromOffice = number => ({
    id: `note-${number}`,
    engineerId: engineer.id,
    body: `Note ${number}. ${'The van is due its service. '.repeat(number % 6)}`,
  });
  const numbers = Array.from({ length: 60 }, (_, index) => 100 + index);
  await office.put('messages', numbers.map(fromOffice));
  const phone = await openPhone();
  const seeAboveReplyBox = words =>
    eventually(async () => {
      const message = await phone.text(words).last().boundingBox();
      const reply = await phone.field('Reply').boundingBox();
      assert.ok(message.y > 0 && message.y + message.height < reply.y);
    });

  await phone.tap('Messages, 60');
  await phone.tap('Message the office');
  await seeAboveReplyBox('Note 159.');
  await office.put('messages', [fromOffice(160)]);
  await seeAboveReplyBox('Note 160.');

  await phone.page.mouse.move(200, 300);
  await phone.page.mouse.wheel(0, -10_000);
  await phone.see('Note 100.');
  await phone.field('Reply').fill('Booked for Friday');
  await phone.tap('Send');
  await seeAboveReplyBox('Booked for Friday');
});
