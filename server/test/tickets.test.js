import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWrite } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { anAssessment, aNote, aTicket } from './support/records.js';
import { setScene, stepsTo } from './support/scene.js';

const BAKERY = {
  customerName: 'Aire Valley Bakery',
  siteAddress: '1 Mill Lane, Leeds LS1 4AP',
};

const HEIGHT = {
  key: 'hazards',
  name: 'Height',
  likelihood: 4,
  severity: 5,
  controls: ['Use a platform'],
  residualLikelihood: 1,
  residualSeverity: 4,
};

onEachServer("the office's changes to a ticket", server => {
  test('each edit, reassignment, cancellation and reissue is listed, with its visit', async () => {
    const { office, ann, ticketId } = await setScene(server, {
      accessNotes: 'Side gate',
    });
    const patch = fields => office.patch('tickets', ticketId, fields);
    await ann.push(stepsTo(ticketId, 'on_site'));
    const edited = await patch({
      priority: 'urgent',
      accessNotes: null,
      assignedEngineerId: 'ann',
    });
    assert.deepEqual(
      [edited.status, edited.accessNotes],
      ['on_site', undefined],
    );
    assert.equal(
      (await patch({ assignedEngineerId: 'bob' })).status,
      'assigned',
    );
    assert.deepEqual(
      await patch({ status: 'cancelled' }),
      await patch({ status: 'cancelled' }),
    );
    const { status, visit, closedAt, officeChanges } = await patch({
      status: 'assigned',
    });
    assert.deepEqual([status, visit, closedAt], ['assigned', 3, undefined]);
    assert.deepEqual(
      officeChanges.map(({ at, ...change }) => change),
      [
        {
          sequence: 3,
          visit: 1,
          kind: 'changed',
          fields: ['priority', 'accessNotes'],
        },
        { sequence: 4, visit: 2, kind: 'reassigned' },
        { sequence: 5, visit: 2, kind: 'cancelled' },
        { sequence: 6, visit: 3, kind: 'reissued' },
      ],
    );
  });

  test('only the latest twenty changes are kept', async () => {
    const { office, ticketId } = await setScene(server);
    for (let edit = 1; edit <= 21; edit++)
      await office.patch('tickets', ticketId, { description: `Edit ${edit}` });
    const { officeChanges } = await office.get('tickets', ticketId);
    assert.deepEqual(
      [officeChanges.length, officeChanges[0].sequence],
      [20, 2],
    );
  });

  test("the office cannot take an engineer's step, nor cancel a completed ticket", async () => {
    const { office, ann, ticketId } = await setScene(server);
    const setStatus = async status =>
      (await office.request('PATCH', `/office/tickets/${ticketId}`, { status }))
        .status;
    assert.equal(await setStatus('completed'), 422);
    await ann.push(stepsTo(ticketId, 'completed'));
    assert.equal(await setStatus('cancelled'), 422);
  });

  test('reassigning a completed ticket starts a new visit, and keeps the finished one', async () => {
    const { office, ann, ticketId } = await setScene(server);
    await ann.push(stepsTo(ticketId, 'completed'));
    const { status, visit, siteHistory } = await office.patch(
      'tickets',
      ticketId,
      { assignedEngineerId: 'bob' },
    );
    assert.deepEqual(
      [status, visit, siteHistory[0].ending],
      ['assigned', 2, 'completed'],
    );
  });

  test("a hazard's controls may come as one text, and are kept as a list", async () => {
    const { office, ann, ticketId } = await setScene(server);
    const form = anAssessment({
      ticketId,
      values: { safe: true, hazards: ['Height'] },
      hazards: [{ ...HEIGHT, controls: 'Use a platform' }],
    });
    await ann.send('submissions', form);
    assert.deepEqual((await office.get('submissions', form.id)).hazards, [
      HEIGHT,
    ]);
  });

  test('a PUT moves or cancels a ticket that has not started', async () => {
    const { office, bob, ticket } = await setScene(server);
    await office.put('tickets', [{ ...ticket, assignedEngineerId: 'bob' }]);
    await office.put('tickets', [
      { ...ticket, assignedEngineerId: 'bob', status: 'cancelled' },
    ]);
    await office.put('tickets', [ticket]);
    const [{ status, visit }] = (await bob.pull()).tickets;
    assert.deepEqual([status, visit], ['cancelled', 2]);
  });

  async function withNextJob() {
    const scene = await setScene(server, BAKERY);
    const sameSite = {
      customerName: 'AIRE VALLEY BAKERY',
      siteAddress: '1 mill lane leeds ls14ap',
    };
    await scene.office.put('tickets', [
      aTicket({ id: 'next', assignedEngineerId: 'bob', ...sameSite }),
    ]);
    const history = async () =>
      (await scene.office.get('tickets', 'next')).siteHistory;
    return { ...scene, history };
  }

  test("site history brings a colleague's notes, hazards and stops to an open ticket", async () => {
    const { office, ann, bob, ticket, ticketId } = await withNextJob();
    const { nextSince } = await bob.pull();
    const note = aNote({ ticketId, lat: 53.8, lng: -1.5 });
    const stop = anAssessment({
      ticketId,
      stopReason: 'Smell of gas',
      submittedAt: note.at,
    });
    const steps = stepsTo(ticketId, 'completed');
    await ann.push([
      aWrite(
        'ticketNotes',
        aNote({ ticketId, kind: 'eta', body: 'Stuck on the M62' }),
      ),
      aWrite('ticketNotes', note),
      aWrite('submissions', stop),
      aWrite(
        'submissions',
        anAssessment({
          ticketId,
          values: { safe: true, hazards: ['Height'] },
          hazards: [HEIGHT],
        }),
      ),
      ...steps,
    ]);
    assert.deepEqual((await bob.pull(nextSince)).tickets[0].siteHistory, [
      {
        ticketId,
        reference: ticket.reference,
        visit: 1,
        finishedAt: steps.at(-1).record.at,
        ending: 'completed',
        engineerName: 'Ann Ashe',
        description: ticket.description,
        notes: [{ kind: 'note', body: note.body, at: note.at }],
        hazards: [HEIGHT],
        stops: [{ at: note.at, reason: 'Smell of gas' }],
      },
    ]);
    assert.equal(
      (await office.get('tickets', ticketId)).siteHistory,
      undefined,
    );
  });

  test('a visit that told nobody anything is left out, until its evidence comes late', async () => {
    const { office, ann, ticketId, history } = await withNextJob();
    await office.patch('tickets', ticketId, { status: 'cancelled' });
    await office.patch('tickets', ticketId, { status: 'assigned' });
    assert.deepEqual(await history(), []);
    await ann.send('ticketNotes', aNote({ ticketId, visit: 1 }));
    assert.deepEqual(
      (await history()).map(visit => [visit.ending, visit.notes.length]),
      [['cancelled', 1]],
    );
  });

  test('site history is the last five visits, newest first, and follows the address', async () => {
    const { office, ann, ticketId, history } = await withNextJob();
    for (let visit = 1; visit <= 6; visit++) {
      await ann.push(stepsTo(ticketId, 'on_site'));
      await office.patch('tickets', ticketId, { status: 'assigned' });
    }
    assert.deepEqual(
      (await history()).map(({ visit }) => visit),
      [6, 5, 4, 3, 2],
    );
    await office.put('tickets', [
      aTicket({ id: 'new', assignedEngineerId: 'bob', ...BAKERY }),
    ]);
    assert.deepEqual(
      (await office.get('tickets', 'new')).siteHistory,
      await history(),
    );
    await office.patch('tickets', 'next', { siteAddress: '2 Mill Lane' });
    assert.deepEqual(await history(), []);
  });
});
