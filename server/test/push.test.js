import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWrite, signIn } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import {
  aJourney,
  anAssessment,
  anExpense,
  aNote,
  aSignOff,
  aStep,
  aTimeEntry,
  aVehicle,
  QUICK_RISK,
} from './support/records.js';
import { idsOf, outcomesOf, setScene } from './support/scene.js';

const ALL_PASS = Object.fromEntries(
  ['tyres', 'lights', 'brakes', 'glass', 'fluids', 'cab', 'load'].map(key => [
    key,
    'pass',
  ]),
);

const aCheck = (id, values) => ({
  id,
  templateId: 'vehicle-check',
  vehicleId: 'van',
  values: { ...ALL_PASS, ...values },
});

onEachServer('push', server => {
  test('scenario: Lost reply, stuck queue', async () => {
    const { office, ann } = await setScene(server);
    const writes = [1, 2, 3].map(() => aWrite('expenses', anExpense()));
    await ann.push(writes.slice(0, 1));
    await office.request('DELETE', '/office/engineers/ann/sessions');
    const again = await signIn(server.url, ann);
    assert.deepEqual(
      outcomesOf(await again.push(writes)),
      Array(3).fill('applied'),
    );
    assert.equal((await office.list('expenses')).length, 3);
  });

  test('scenario: Duplicates', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const form = anAssessment({
      ticketId,
      values: { safe: true, photos: ['p1', 'p2'] },
    });
    const write = aWrite('submissions', form);
    const results = await Promise.all([
      ann.push([write, write]),
      ann.push([write]),
      ann.send('submissions', form),
    ]);
    await Promise.all(
      ['p1', 'p2', 'p2', 'p2'].map(id => ann.upload({ id, ownerId: form.id })),
    );
    assert.deepEqual(outcomesOf(results.flat()), Array(4).fill('applied'));
    assert.equal((await office.list('submissions')).length, 1);
    assert.deepEqual(idsOf(await office.list('media')).sort(), ['p1', 'p2']);
  });

  test('scenario: One write blocks all', async () => {
    const { ann } = await setScene(server);
    const results = await ann.push([
      aWrite('expenses', anExpense({ amountPence: 2500 })),
      aWrite('expenses', anExpense({ date: 'yesterday' })),
      aWrite('tickets', {}),
      aWrite('leave', 7),
      aWrite('timeEntries', aTimeEntry()),
    ]);
    assert.deepEqual(outcomesOf(results), [
      ...Array(4).fill('refused'),
      'applied',
    ]);
    assert.equal(results[0].message, 'Receipt required over £10');
    assert.deepEqual(
      results.slice(1, 4).map(result => result.field),
      ['date', 'collection', 'record'],
    );
  });

  test("a repeated clientId gets its first outcome, and is each engineer's own", async () => {
    const { office, ann, bob } = await setScene(server);
    await ann.push([aWrite('expenses', anExpense({ amountPence: 0 }), 'same')]);
    const mended = [aWrite('expenses', anExpense(), 'same')];
    assert.equal((await ann.push(mended))[0].code, 'amount_out_of_range');
    assert.equal((await bob.push(mended))[0].outcome, 'applied');
    assert.deepEqual(
      (await office.list('expenses')).map(expense => expense.engineerId),
      ['bob'],
    );
  });

  test("nothing can name a ticket, record, file, thread or van that was never the engineer's", async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    await office.put('messages', [{ id: 'm', ticketId, body: 'For Ann' }]);
    await ann.send('timeEntries', aTimeEntry({ id: 'shift' }));
    await ann.upload({ id: 'receipt' });
    const results = await bob.push([
      aWrite('statusEvents', aStep(ticketId, 'travelling')),
      aWrite('statusEvents', aStep('no such ticket', 'travelling')),
      aWrite('submissions', aSignOff({ ticketId })),
      aWrite('submissions', aCheck('c', { odometer: 43000 })),
      aWrite(
        'submissions',
        anAssessment({ values: { safe: true, photos: ['receipt'] } }),
      ),
      aWrite('ticketNotes', aNote({ ticketId })),
      aWrite('expenses', anExpense({ ticketId })),
      aWrite('expenses', anExpense({ receiptMediaId: 'receipt' })),
      aWrite('journeys', aJourney({ ticketId })),
      aWrite('timeEntries', aTimeEntry({ id: 'shift' })),
      aWrite('messages', {
        id: 'r1',
        threadId: `ticket:${ticketId}`,
        body: 'Hello',
      }),
      aWrite('messages', { id: 'r2', threadId: 'general:ann', body: 'Hello' }),
      aWrite('messageReads', { messageId: 'm' }),
    ]);
    assert.deepEqual(
      results.map(({ outcome, code }) => `${outcome} ${code}`),
      Array(13).fill('refused not_found'),
    );
  });

  test('scenario: Template version', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const added = {
      key: 'permit',
      label: 'Permit number',
      type: 'text',
      required: true,
    };
    await office.put('templates', [
      { ...QUICK_RISK, fields: [...QUICK_RISK.fields, added] },
    ]);
    const versions = (await ann.pull()).templates.filter(
      ({ id }) => id === QUICK_RISK.id,
    );
    assert.deepEqual(
      versions.map(({ version }) => version),
      [1, 2],
    );

    const [old, current, unknown] = await ann.push(
      [1, 2, 3].map(templateVersion =>
        aWrite('submissions', anAssessment({ ticketId, templateVersion })),
      ),
    );
    assert.deepEqual(
      [old.outcome, current.message, unknown.code],
      ['applied', 'Permit number (permit): This is required', 'not_found'],
    );
  });

  test('a form is stored with what the server works out, and cannot be changed', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const form = anAssessment({
      ticketId,
      values: { safe: true, photos: ['p'], stray: 1 },
      kind: 'general',
    });
    await ann.send('submissions', form);
    assert.equal((await ann.send('submissions', form)).outcome, 'applied');
    const changed = await ann.send('submissions', {
      ...form,
      values: { safe: false },
    });
    assert.equal(changed.code, 'read_only');
    const { kind, outcome, state, visit, mediaIds, values } = await office.get(
      'submissions',
      form.id,
    );
    assert.deepEqual(
      [kind, outcome, state, visit, mediaIds, values],
      [
        'risk_assessment',
        'go',
        'synced',
        1,
        ['p'],
        { safe: true, photos: ['p'] },
      ],
    );
  });

  test('a hold is flagged until the office handles it, and leaves the status alone', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const unexplained = await ann.send(
      'ticketNotes',
      aNote({ ticketId, kind: 'no_access', body: ' ' }),
    );
    assert.equal(unexplained.code, 'reason_required');
    const { nextSince: since } = await ann.pull();
    await ann.send(
      'ticketNotes',
      aNote({ id: 'n', ticketId, kind: 'no_access' }),
    );
    const [note] = await office.list('ticketNotes', { flagged: true });
    const [ticket] = await office.list('tickets', { flagged: true, since });
    assert.deepEqual(
      [note.flags, note.ticketStatus, ticket.status],
      [['no_access'], 'assigned', 'assigned'],
    );

    assert.equal(
      (await office.patch('ticketNotes', 'n', { handled: true })).sequence,
      note.sequence,
    );
    for (const collection of ['ticketNotes', 'tickets'])
      assert.deepEqual(await office.list(collection, { flagged: true }), []);
  });

  test('vehicle checks raise the odometer; a low reading, a fail and a lost van are flagged', async () => {
    const { office, ann } = await setScene(server);
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    await office.patch('engineers', 'ann', { vehicleIds: ['van'] });
    const { nextSince } = await ann.pull();
    const fail = { odometer: 42100, tyres: 'fail' };
    const results = await ann.push([
      aWrite('submissions', aCheck('higher', { odometer: 42100 })),
      aWrite('submissions', aCheck('lower', { odometer: 42050 })),
      aWrite('submissions', aCheck('bare', fail)),
      aWrite(
        'submissions',
        aCheck('failed', {
          ...fail,
          'tyres.note': 'Bald',
          'tyres.photos': ['p'],
        }),
      ),
    ]);
    assert.deepEqual(outcomesOf(results), [
      'applied',
      'applied',
      'refused',
      'applied',
    ]);
    assert.equal((await ann.pull(nextSince)).vehicles[0].lastOdometer, 42100);

    await office.patch('engineers', 'ann', { vehicleIds: [] });
    await ann.send('submissions', aCheck('moved', { odometer: 42200 }));
    const flagged = await office.list('submissions', { flagged: true });
    assert.deepEqual(
      flagged.map(({ id, flags }) => `${id} ${flags}`),
      ['lower late', 'failed failed_check', 'moved late'],
    );
    assert.equal((await office.get('vehicles', 'van')).lastOdometer, 42200);
  });

  test('replies join a thread in order, within the limits, and reads are recorded', async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    const question = { id: 'q', engineerId: 'ann', body: 'Free at two?' };
    await office.put('messages', [question]);
    const results = await ann.push([
      aWrite('messageReads', { messageId: 'q' }),
      aWrite('messages', {
        id: 'a',
        threadId: 'general:ann',
        body: 'Yes',
        senderRole: 'office',
      }),
      aWrite('messages', { id: 'b', ticketId, body: '🔧'.repeat(2000) }),
      aWrite('messages', { id: 'c', ticketId, body: 'x'.repeat(2001) }),
      aWrite('messages', { id: 'd', ticketId, body: ' \n' }),
    ]);
    assert.deepEqual(outcomesOf(results), [
      'applied',
      'applied',
      'applied',
      'refused',
      'refused',
    ]);
    assert.equal((await office.put('messages', [question])).unchanged, 1);
    assert.deepEqual(
      (await ann.pull()).messages.map(each => [
        each.sequence,
        each.threadId,
        each.senderRole,
        each.readBy,
      ]),
      [
        [1, 'general:ann', 'office', ['ann']],
        [2, 'general:ann', 'engineer', ['ann']],
        [3, `ticket:${ticketId}`, 'engineer', ['ann']],
      ],
    );
    assert.deepEqual((await bob.pull()).messages, []);
  });
});
