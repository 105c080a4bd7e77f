import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSession } from '../src/auth/sessions.js';
import { renewEpoch } from '../src/store/tables.js';
import { acceptPushes } from '../src/sync/push.js';
import { aWrite } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { anExpense, aTimeEntry } from './support/records.js';
import { idsOf, outcomesOf, setScene, stepsTo } from './support/scene.js';

onEachServer('pushes that arrive together', server => {
  /** Starts each `[phone, writes]` in the same tick, which HTTP cannot promise. */
  async function pushTogether(...sent) {
    const push = acceptPushes(server.store);
    const sessions = await Promise.all(
      sent.map(([{ token }]) => findSession(server.store.db, token)),
    );
    return Promise.allSettled(
      sent.map(([, writes], index) => push(sessions[index], { writes })),
    );
  }

  test('share a transaction, and are judged and stamped as if in turn', async t => {
    const { office, ann, bob, ticketId } = await setScene(server);
    const [travel, arrive] = stepsTo(ticketId, 'on_site');
    const clockIn = () => ({
      ...aWrite('timeEntries', aTimeEntry({ clockOut: undefined })),
      clientId: 'in',
    });
    const transact = t.mock.method(server.store, 'transact');
    const ends = await pushTogether(
      [ann, [travel, clockIn()]],
      [bob, [arrive, clockIn()]],
      [ann, [travel, arrive]],
    );

    assert.equal(transact.mock.callCount(), 1);
    assert.deepEqual(
      ends.map(({ value }) => outcomesOf(value.results)),
      [
        ['applied', 'applied'],
        ['refused', 'applied'],
        ['applied', 'applied'],
      ],
    );
    assert.equal((await office.list('timeEntries')).length, 2);
    const { statusEvents, tickets, nextSince } = await ann.pull();
    assert.deepEqual(
      statusEvents.map(({ to }) => to),
      ['travelling', 'on_site'],
    );
    assert.ok(statusEvents[0].updatedAt < statusEvents[1].updatedAt);
    assert.deepEqual(
      [tickets[0].status, tickets[0].updatedAt],
      ['on_site', nextSince],
    );
  });

  test('each get their own first answer when they are repeated', async () => {
    const { ann, bob, ticketId } = await setScene(server);
    const writes = stepsTo(ticketId, 'travelling');
    const first = [await ann.push(writes), await bob.push(writes)];
    const emptied = [{ ...writes[0], record: {} }];
    const ends = await pushTogether([ann, emptied], [bob, emptied]);
    assert.deepEqual(
      ends.map(({ value }) => value.results[0].code),
      first.map(([{ code }]) => code),
    );
    assert.deepEqual(first.flatMap(outcomesOf), ['applied', 'refused']);
  });

  test('are not judged if a restore came while they waited', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const [, arrive] = stepsTo(ticketId, 'on_site');
    const session = await findSession(server.store.db, ann.token);
    await renewEpoch(server.store.db);
    await assert.rejects(
      acceptPushes(server.store)(session, { writes: [arrive] }),
      { statusCode: 503 },
    );
    assert.deepEqual(await office.list('statusEvents'), []);
  });

  test('are stored, though one of them makes their transaction fail', async () => {
    const { office, ann, bob } = await setScene(server);
    const expenseOf = id => aWrite('expenses', anExpense({ id }));
    const unstorable = { ...expenseOf('b'), clientId: null };
    const ends = await pushTogether(
      [ann, [expenseOf('a')]],
      [bob, [unstorable]],
      [ann, [expenseOf('c')]],
    );
    assert.deepEqual(
      ends.map(end => end.status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    assert.deepEqual(idsOf(await office.list('expenses')).sort(), ['a', 'c']);
  });
});
