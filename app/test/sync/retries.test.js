import { DAY_MS } from '@fieldjob/domain/dates';
import { selectPendingCounts, selectSyncState } from '../../src/store/outbox';
import { selectRecords } from '../../src/store/records';
import { selectSyncError } from '../../src/store/syncStatus';
import { answerStatus, timeOut } from '../support/faults';
import { withPhone } from '../support/withPhone';
import { expense, idsOf, recordIdsOf, submit } from '../support/work';

const world = withPhone();

const pushes = () => world.server.requests.filter(r => r.url === '/sync/push');
const pending = () => world.phone.select(selectPendingCounts).total;

test('retries come after 5 s, 30 s, 2 min, then every 10 min, whatever the date', async () => {
  const { phone, server } = world;
  server.fail('/sync/push', timeOut, 5);
  await submit(phone, expense());
  expect(phone.select(selectSyncError)).toBe('unreachable');

  for (const seconds of [5, 30, 120, 600, 600]) {
    const tries = pushes().length;
    phone.clock.jump(seconds % 2 ? DAY_MS : -DAY_MS);
    await phone.advance(seconds * 1000 - 1);
    expect(pushes()).toHaveLength(tries);
    await phone.advance(1);
    expect(pushes()).toHaveLength(tries + 1);
  }
  expect(pending()).toBe(0);
  expect(phone.select(selectSyncError)).toBeNull();
});

test('nothing is tried offline, and all is sent when the connection returns', async () => {
  const { phone } = world;
  await phone.setOnline(false);
  await submit(phone, expense());
  expect(phone.select(selectSyncError)).toBeNull();
  await phone.setOnline(true);
  expect(pending()).toBe(0);
});

test('coming back to the app retries at once', async () => {
  const { phone, server } = world;
  server.fail('/sync/push', timeOut);
  await submit(phone, expense());
  phone.device.appState.setActive(false);
  phone.device.appState.setActive(true);
  await phone.settle();
  expect(pending()).toBe(0);
});

test('a server that fails every push is still asked for its changes', async () => {
  const { phone, server } = world;
  const ticket = await server.addTicket();
  server.fail('/sync/push', answerStatus(500), Infinity);
  await submit(phone, expense());
  expect(idsOf(phone.select(selectRecords, 'tickets'))).toEqual([ticket.id]);
  expect(pending()).toBe(1);
});

test('a 413 halves the batch, and keeps the order', async () => {
  const { phone, server } = world;
  const writes = Array.from({ length: 8 }, () => expense());
  const atMostTwo = (request, send) =>
    request.body.writes.length > 2 ? answerStatus(413)() : send();
  server.fail('/sync/push', atMostTwo, Infinity);
  await submit(phone, ...writes);
  const sizes = pushes().map(({ body }) => body.writes.length);
  expect(sizes).toEqual([8, 4, 2, 2, 2, 2]);
  expect(idsOf(phone.select(selectRecords, 'expenses'))).toEqual(
    recordIdsOf(writes),
  );
});

test('a write too large by itself is refused, and the rest go', async () => {
  const { phone, server } = world;
  const writes = [expense(), expense({ notes: 'huge' }), expense()];
  const unlessHuge = (request, send) =>
    request.payload.includes('huge') ? answerStatus(413)() : send();
  server.fail('/sync/push', unlessHuge, Infinity);
  await submit(phone, ...writes);
  expect(
    recordIdsOf(writes).map(id =>
      phone.select(selectSyncState, 'expenses', id),
    ),
  ).toEqual(['synced', 'refused', 'synced']);
});
