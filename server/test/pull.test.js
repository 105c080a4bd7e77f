import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#domain/dates';
import { renewEpoch } from '../src/store/tables.js';
import { aWrite } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import {
  anAssessment,
  anExpense,
  aNote,
  aStep,
  aTicket,
  aTimeEntry,
  aVehicle,
  fromNow,
  QUICK_RISK,
} from './support/records.js';
import { idsOf, setScene, stepsTo } from './support/scene.js';

const countOf = page => Object.values(page).filter(Array.isArray).flat().length;

onEachServer('pull', server => {
  test('gives what is theirs and what is shared, and then only what changes', async () => {
    const { id, office, ann, bob, ticketId } = await setScene(server);
    await office.put('articles', [
      { id: 'a', title: 'Bleeding radiators', bodyMarkdown: '# How' },
    ]);
    await bob.send('expenses', anExpense());
    const first = await ann.pull();
    assert.deepEqual([first.company.id, first.engineer.id], [id, 'ann']);
    assert.deepEqual(
      [idsOf(first.tickets), idsOf(first.articles), first.expenses],
      [[ticketId], ['a'], []],
    );
    assert.deepEqual(idsOf(first.templates), [
      'risk-assessment',
      'sign-off',
      'vehicle-check',
      QUICK_RISK.id,
    ]);

    await bob.send('expenses', anExpense());
    assert.equal(countOf(await ann.pull(first.nextSince)), 0);
    await office.patch('tickets', ticketId, { priority: 'urgent' });
    const next = await ann.pull(first.nextSince);
    assert.deepEqual([countOf(next), next.tickets[0].priority], [1, 'urgent']);
  });

  test('stamps rise even when the server clock goes back', async t => {
    const { office, ann, ticketId } = await setScene(server);
    const { nextSince } = await ann.pull();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() - DAY_MS });
    const { updatedAt } = await office.patch('tickets', ticketId, {
      priority: 'low',
      updatedAt: nextSince,
    });
    assert.ok(updatedAt > nextSince);
    assert.deepEqual(idsOf((await ann.pull(nextSince)).tickets), [ticketId]);
  });

  test('pages never end inside one updatedAt, for a phone or for the office', async () => {
    const { office, ann } = await setScene(server);
    for (let batch = 0; batch < 3; batch++) {
      await office.put(
        'tickets',
        Array.from({ length: 600 }, () =>
          aTicket({ assignedEngineerId: 'ann' }),
        ),
      );
    }
    const phone = (await ann.request('GET', '/sync')).body;
    const desk = (await office.request('GET', '/office/tickets')).body;
    assert.deepEqual(
      [phone.tickets.length, phone.more, desk.items.length, desk.more],
      [1201, true, 1201, true],
    );
    assert.equal((await ann.pull(phone.nextSince)).tickets.length, 600);
    assert.equal(
      (await office.list('tickets', { since: desk.nextSince })).length,
      600,
    );
  });

  test('large records make shorter pages', async () => {
    const { office, ann } = await setScene(server);
    for (let id = 0; id < 12; id++) {
      await office.put('articles', [
        { id: `a${id}`, title: 'Manual', bodyMarkdown: 'x'.repeat(480_000) },
      ]);
    }
    const { body, headers } = await ann.request('GET', '/sync');
    assert.deepEqual(
      [body.articles.length, body.more, headers.get('content-encoding')],
      [9, true, 'gzip'],
    );
  });

  test('scenario: Cursor hides old records', async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    await office.put('messages', [
      { id: 'm', ticketId, body: 'Park at the rear' },
    ]);
    await ann.push([
      ...stepsTo(ticketId, 'travelling'),
      aWrite(
        'ticketNotes',
        aNote({ ticketId, lat: 53.8, lng: -1.5, accuracy: 8 }),
      ),
      aWrite('submissions', anAssessment({ ticketId })),
    ]);
    const { nextSince } = await bob.pull();
    await office.patch('tickets', ticketId, { assignedEngineerId: 'bob' });
    await office.patch('engineers', 'bob', { vehicleIds: ['van'] });

    const page = await bob.pull(nextSince);
    assert.deepEqual([page.tickets, page.vehicles, page.messages].map(idsOf), [
      [ticketId],
      ['van'],
      ['m'],
    ]);
    assert.deepEqual(page.submissions, []);
    for (const colleagues of [page.statusEvents[0], page.ticketNotes[0]]) {
      assert.equal(colleagues.engineerName, 'Ann Ashe');
      for (const field of ['lat', 'lng', 'accuracy', 'distanceFromSiteMeters'])
        assert.equal(colleagues[field], undefined, field);
    }
    assert.equal((await ann.pull()).ticketNotes[0].lat, 53.8);
  });

  test('scenario: Reassigned job lingers', async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    await office.put('messages', [
      { id: 'm', ticketId, body: 'Park at the rear' },
    ]);
    const before = await ann.pull();
    await office.patch('tickets', ticketId, { assignedEngineerId: 'bob' });
    await bob.push(stepsTo(ticketId, 'travelling'));
    const away = await ann.pull(before.nextSince);
    assert.deepEqual(
      [away.removed.tickets, away.removed.messages, countOf(away)],
      [[ticketId], ['m'], 0],
    );

    await office.patch('tickets', ticketId, { assignedEngineerId: 'ann' });
    const back = await ann.pull(before.nextSince);
    assert.deepEqual(
      [back.removed.tickets, back.tickets[0].visit, back.statusEvents.length],
      [[], 3, 1],
    );
  });

  test('a late note reaches whoever has the ticket now', async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    await office.patch('tickets', ticketId, { assignedEngineerId: 'bob' });
    await ann.send('ticketNotes', aNote({ id: 'n', ticketId }));
    await ann.send('statusEvents', aStep(ticketId, 'travelling'));
    const { ticketNotes, statusEvents } = await bob.pull();
    assert.deepEqual(
      [idsOf(ticketNotes), ticketNotes[0].flags, statusEvents],
      [['n'], ['late'], []],
    );
  });

  test('vehicles, documents and articles that leave the view are listed as removed', async () => {
    const { office, ann } = await setScene(server);
    await office.patch('engineers', 'ann', { vehicleIds: ['old', 'sold'] });
    await office.put(
      'vehicles',
      ['old', 'sold', 'spare'].map(id => aVehicle({ id })),
    );
    await office.put('documents', [{ id: 'd', title: 'Handbook' }]);
    await office.put('articles', [
      { id: 'a', title: 'Tips', bodyMarkdown: '' },
    ]);
    const before = await ann.pull();
    assert.deepEqual(idsOf(before.vehicles), ['old', 'sold']);

    await office.patch('engineers', 'ann', { vehicleIds: ['sold'] });
    await office.remove('vehicles', 'sold');
    await office.remove('documents', 'd');
    await office.remove('articles', 'a');
    const { removed, nextSince } = await ann.pull(before.nextSince);
    assert.deepEqual(
      [removed.vehicles.sort(), removed.documents, removed.articles],
      [['old', 'sold'], ['d'], ['a']],
    );
    await office.put('documents', [{ id: 'd', title: 'Handbook' }]);
    assert.deepEqual(idsOf((await ann.pull(nextSince)).documents), ['d']);
  });

  test('what was closed more than a year ago is not sent, until it is reissued', async t => {
    const { office, ann, ticketId } = await setScene(server);
    await office.put('tickets', [
      aTicket({ id: 'open', assignedEngineerId: 'ann' }),
    ]);
    await ann.push([
      ...stepsTo(ticketId, 'completed'),
      aWrite('timeEntries', aTimeEntry({ clockOut: fromNow(0) })),
      aWrite('expenses', anExpense({ id: 'undecided', ticketId })),
    ]);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 367 * DAY_MS });
    const { templates, nextSince, ...page } = await ann.pull();
    assert.deepEqual(
      [idsOf(page.tickets), idsOf(page.expenses), countOf(page)],
      [['open'], ['undecided'], 2],
    );

    await office.patch('tickets', ticketId, { status: 'assigned' });
    assert.equal((await ann.pull(nextSince)).statusEvents.length, 4);
  });

  test('a push from before a restore applies nothing and learns the new epoch', async () => {
    const { ann, ticketId } = await setScene(server);
    const { epoch } = await ann.pull();
    await renewEpoch(server.store.db);
    const { body } = await ann.request('POST', '/sync/push', {
      epoch,
      writes: stepsTo(ticketId, 'travelling'),
    });
    const now = await ann.pull();
    assert.notEqual(now.epoch, epoch);
    assert.deepEqual(
      [body.results, body.epoch, now.statusEvents],
      [[], now.epoch, []],
    );
  });
});
