import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MINUTE_MS } from '#domain/dates';
import { aWrite } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import {
  anAssessment,
  aSignOff,
  aStep,
  fromNow,
  QUICK_RISK,
  SITE,
} from './support/records.js';
import { idsOf, outcomesOf, setScene, stepsTo } from './support/scene.js';

const NEEDS_ASSESSMENT = { requiredTemplateIds: [QUICK_RISK.id] };

onEachServer('status events', server => {
  async function onSite(ticketFields) {
    const scene = await setScene(server, ticketFields);
    const { ann, ticketId } = scene;
    await ann.push(stepsTo(ticketId, 'on_site'));
    return {
      ...scene,
      step: (to, fields) =>
        ann.send('statusEvents', aStep(ticketId, to, fields)),
      assess: fields =>
        ann.send('submissions', anAssessment({ ticketId, ...fields })),
    };
  }

  test('a whole job in one push reaches the office in order, stamped by the server', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const writes = stepsTo(ticketId, 'completed');
    Object.assign(writes[0].record, {
      engineerId: 'bob',
      applied: false,
      distanceFromSiteMeters: 9,
    });
    assert.deepEqual(
      outcomesOf(await ann.push(writes)),
      Array(5).fill('applied'),
    );

    const events = await office.list('statusEvents', { ticketId });
    assert.deepEqual(
      events.map(event => event.to),
      ['travelling', 'on_site', 'in_progress', 'completed'],
    );
    assert.deepEqual(
      events.map(event => event.sequence),
      [1, 2, 3, 5],
    );
    const {
      engineerId,
      engineerName,
      clientId,
      visit,
      applied,
      lat,
      distanceFromSiteMeters,
      flags,
    } = events[0];
    assert.deepEqual(
      [
        engineerId,
        engineerName,
        clientId,
        visit,
        applied,
        lat,
        distanceFromSiteMeters,
        flags,
      ],
      ['ann', 'Ann Ashe', writes[0].clientId, 1, true, SITE.lat, 0, []],
    );
    assert.equal((await office.get('tickets', ticketId)).status, 'completed');
  });

  test('a step that skips or goes back is refused and not kept', async () => {
    const { office, step } = await onSite();
    for (const to of ['completed', 'travelling', 'cancelled']) {
      assert.equal((await step(to, { from: 'on_site' })).code, 'illegal_step');
    }
    assert.equal((await office.list('statusEvents')).length, 2);
  });

  test('work cannot start before the required assessment, nor complete before sign-off', async () => {
    const { ann, ticketId, step, assess } = await onSite(NEEDS_ASSESSMENT);
    assert.equal(
      (await step('in_progress')).message,
      'Complete risk assessment first',
    );
    await assess();
    assert.equal((await step('in_progress')).outcome, 'applied');
    assert.equal((await step('completed')).code, 'sign_off_required');
    await ann.send('submissions', aSignOff({ ticketId }));
    assert.equal((await step('completed')).outcome, 'applied');
  });

  test('a stop blocks Start work, even from a client that claims go, until a later go', async () => {
    const { office, step, assess } = await onSite();
    await assess({ values: { safe: false }, outcome: 'go' });
    assert.equal((await step('in_progress')).code, 'job_stopped');
    const [stop] = await office.list('submissions', { flagged: true });
    assert.deepEqual([stop.outcome, stop.flags], ['stop', ['stop']]);

    await assess({ submittedAt: '2020-01-01T00:00:00Z' });
    assert.equal((await step('in_progress')).outcome, 'applied');
  });

  test('forms from an earlier visit do not open the gates', async () => {
    const { office, ann, ticketId, step, assess } =
      await onSite(NEEDS_ASSESSMENT);
    await assess();
    await office.patch('tickets', ticketId, { status: 'assigned' });
    await ann.push(stepsTo(ticketId, 'on_site'));
    assert.equal((await step('in_progress')).code, 'risk_assessment_required');
    assert.equal((await assess({ visit: 3 })).outcome, 'refused');
  });

  test('a step on a cancelled ticket is a 409 with the ticket, and is kept for the office', async () => {
    const { office, ann, ticketId } = await setScene(server);
    await office.patch('tickets', ticketId, { status: 'cancelled' });
    const writes = stepsTo(ticketId, 'travelling');
    for (const attempt of ['first', 'repeated']) {
      const { status, body } = await ann.request('POST', '/sync/push', {
        writes,
      });
      const [{ outcome, message, ticket }] = body.results;
      assert.deepEqual(
        [status, outcome, message, ticket.status],
        [409, 'conflict', 'Ticket changed by office', 'cancelled'],
        attempt,
      );
    }
    const kept = await office.list('statusEvents', { flagged: true });
    assert.deepEqual(
      kept.map(event => [event.applied, event.flags]),
      [[false, ['conflict']]],
    );
  });

  test('a step from another status or an earlier visit is a conflict', async () => {
    const { office, ticketId, step } = await onSite();
    assert.equal((await step('travelling')).outcome, 'conflict');
    await office.patch('tickets', ticketId, { status: 'assigned' });
    assert.equal((await step('travelling', { visit: 1 })).outcome, 'conflict');
    assert.equal((await step('travelling', { visit: 2 })).outcome, 'applied');
  });

  test('a gate that the office added meanwhile is a conflict, not a refusal', async () => {
    const { office, ticketId, step } = await onSite();
    await office.patch('tickets', ticketId, NEEDS_ASSESSMENT);
    const { outcome, ticket } = await step('in_progress');
    assert.deepEqual([outcome, ticket.status], ['conflict', 'on_site']);
  });

  test('scenario: Work on a moved job lost', async () => {
    const { office, ann, ticketId } = await onSite(NEEDS_ASSESSMENT);
    await office.patch('tickets', ticketId, { assignedEngineerId: 'bob' });
    const form = anAssessment({
      ticketId,
      values: { safe: true, photos: ['p1'] },
    });
    await ann.upload({ id: 'p1', ownerId: form.id });
    const [saved, moved] = await ann.push([
      aWrite('submissions', form),
      aWrite('statusEvents', aStep(ticketId, 'in_progress')),
    ]);
    assert.equal(saved.outcome, 'applied');
    assert.deepEqual(
      [moved.message, moved.ticket],
      ['Ticket changed by office', undefined],
    );
    const { flags, visit } = await office.get('submissions', form.id);
    assert.deepEqual([flags, visit], [['late'], 1]);
    assert.deepEqual(idsOf(await office.list('media', { ticketId })), ['p1']);
  });

  test('steps after a refused form are deferred, and go through once it is mended', async () => {
    const { office, ann, ticketId, assess } = await onSite(NEEDS_ASSESSMENT);
    const start = aWrite('statusEvents', aStep(ticketId, 'in_progress'));
    const writes = [
      aWrite('submissions', anAssessment({ ticketId, values: {} })),
      start,
      aWrite('submissions', aSignOff({ ticketId })),
    ];
    assert.deepEqual(outcomesOf(await ann.push(writes)), [
      'refused',
      'deferred',
      'applied',
    ]);
    assert.deepEqual(outcomesOf(await ann.push(writes)), [
      'refused',
      'deferred',
      'applied',
    ]);
    assert.equal((await office.list('statusEvents')).length, 2);
    await assess();
    assert.deepEqual(outcomesOf(await ann.push([start])), ['applied']);
  });

  test('arriving far from the site is measured and flagged, never blocked', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const far = { lat: SITE.lat + 0.01, accuracy: 20 };
    await ann.send('statusEvents', aStep(ticketId, 'travelling', far));
    await ann.send('statusEvents', aStep(ticketId, 'on_site', far));
    const flagged = await office.list('statusEvents', { flagged: true });
    assert.deepEqual(
      flagged.map(event => [
        event.to,
        event.applied,
        event.flags,
        event.distanceFromSiteMeters,
      ]),
      [['on_site', true, ['far_from_site'], 1113]],
    );
  });

  test('an event with no fix says why', async () => {
    const { office, step } = await onSite();
    await step('in_progress', {
      id: 'e',
      lat: null,
      lng: null,
      noFixReason: 'denied',
    });
    const { lat, distanceFromSiteMeters, noFixReason } = await office.get(
      'statusEvents',
      'e',
    );
    assert.deepEqual(
      [lat, distanceFromSiteMeters, noFixReason],
      [undefined, undefined, 'denied'],
    );
  });

  test('a clock more than two minutes out is reported and flagged', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const [travel, arrive] = stepsTo(ticketId, 'on_site');
    await ann.push([travel], fromNow(MINUTE_MS));
    const { body } = await ann.request('POST', '/sync/push', {
      sentAt: fromNow(-10 * MINUTE_MS),
      writes: [arrive],
    });
    assert.equal(Math.round(body.clockSkewMs / MINUTE_MS), -10);
    const flagged = await office.list('statusEvents', { flagged: true });
    assert.deepEqual(
      flagged.map(event => [event.flags, event.clockSkewMs]),
      [[['wrong_clock'], body.clockSkewMs]],
    );
  });

  test('a push that is slow to arrive is not taken for a wrong clock', async t => {
    const { ann, ticketId } = await setScene(server);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const push = httpRequest(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': 'application/json',
      },
    });
    const body = { sentAt: fromNow(0), writes: stepsTo(ticketId, 'on_site') };
    push.flushHeaders();
    const [arriving] = await once(server.app.server, 'request');
    await once(arriving, 'resume');
    t.mock.timers.tick(5 * MINUTE_MS);
    const [response] = await once(push.end(JSON.stringify(body)), 'response');
    assert.equal((await json(response)).clockSkewMs, 0);
  });
});
