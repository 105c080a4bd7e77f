import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aWrite, requester } from './support/clients.js';
import { onEachServer, SQLITE } from './support/databases.js';
import { odd, ODD_TEXT, spoilt } from './support/odd.js';
import {
  aJourney,
  aLeaveRequest,
  anAssessment,
  anEngineer,
  anExpense,
  aNote,
  aSignOff,
  aStep,
  aTicket,
  aTimeEntry,
  aVehicle,
  QUICK_RISK,
} from './support/records.js';
import { setScene } from './support/scene.js';

const RUNS = Number(process.env.FIELDJOB_FUZZ_RUNS ?? 250);

const onTicket = { ticketId: 't', visit: 1 };
const hazard = {
  key: 'hazards',
  name: 'Height',
  likelihood: 5,
  severity: 5,
  controls: ['Rope'],
  residualLikelihood: 5,
  residualSeverity: 4,
};

const WRITES = [
  ['statusEvents', () => aStep('t', 'travelling', { visit: 1, accuracy: 5 })],
  ['submissions', () => aSignOff({ ...onTicket, mediaIds: ['p'] })],
  [
    'submissions',
    () =>
      anAssessment({
        ...onTicket,
        values: { safe: true, hazards: ['Height'], photos: ['p'] },
        hazards: [hazard],
      }),
  ],
  [
    'submissions',
    () =>
      aSignOff({
        templateId: 'vehicle-check',
        vehicleId: 'van',
        values: { odometer: 1, tyres: 'fail' },
      }),
  ],
  ['ticketNotes', () => aNote({ ...onTicket, mediaIds: ['p'] })],
  ['expenses', () => anExpense({ ticketId: 't', receiptMediaId: 'p' })],
  ['journeys', aJourney],
  ['timeEntries', () => aTimeEntry({ clockOut: '2099-01-01T00:00:00Z' })],
  ['leave', () => aLeaveRequest({ status: 'cancelled' })],
  ['messages', () => aNote({ threadId: 'ticket:t' })],
  ['messageReads', () => ({ messageId: 'm' })],
];

const RECORDS = [
  ['engineers', () => anEngineer({ vehicleIds: ['van'] })],
  [
    'tickets',
    () =>
      aTicket({
        id: 't',
        assignedEngineerId: 'ann',
        status: 'assigned',
        requiredTemplateIds: ['sign-off'],
      }),
  ],
  [
    'templates',
    () => ({ ...QUICK_RISK, riskBands: [{ band: 'low', min: 1, max: 25 }] }),
  ],
  ['vehicles', () => aVehicle({ id: 'van' })],
  ['documents', () => ({ id: 'd', title: 'Handbook', mime: 'text/plain' })],
  ['articles', () => ({ id: 'a', title: 'Tips', bodyMarkdown: '' })],
  ['messages', () => ({ id: 'm', threadId: 'ticket:t', body: 'Hello' })],
];

function assertHandled({ status, body }) {
  assert.ok(status < 500, JSON.stringify(body));
  if (status >= 400 && status !== 409)
    assert.ok(body.error.code && body.error.message);
}

onEachServer('odd input never gets a 500', (server, database) => {
  // The handlers are the same on both, and it is PostgreSQL that is fussy about values.
  const numRuns = database === SQLITE ? Math.ceil(RUNS / 5) : RUNS;
  const options = { seed: 2027, numRuns };

  async function fullScene() {
    const scene = await setScene(server, { id: 't' });
    for (const [collection, make] of RECORDS)
      await scene.office.put(collection, [make()]);
    await scene.office.patch('engineers', 'ann', { vehicleIds: ['van'] });
    return scene;
  }

  test('in a push, where it never holds back another write', async () => {
    const { office, ann } = await fullScene();
    const write = fc.oneof(
      ...WRITES.map(([collection, make]) =>
        spoilt(make).map(record => aWrite(collection, record)),
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(write, { minLength: 4 }), async writes => {
        const results = await ann.push([
          ...writes,
          aWrite('expenses', anExpense()),
        ]);
        assert.equal(results.at(-1).outcome, 'applied');
      }),
      options,
    );
    await office.patch('tickets', 't', { assignedEngineerId: 'bob' });
    assertHandled(await ann.request('GET', '/sync'));
    assertHandled(await office.request('GET', '/office/media?ticketId=t'));
  });

  test('in what the office puts and patches', async () => {
    const { office } = await fullScene();
    const call = fc.oneof(
      ...RECORDS.flatMap(([collection, make]) => [
        spoilt(make).map(record => ['PUT', `/office/${collection}`, [record]]),
        spoilt(make).map(record => [
          'PATCH',
          `/office/${collection}/${make().id}`,
          record,
        ]),
      ]),
    );
    await fc.assert(
      fc.asyncProperty(call, async args =>
        assertHandled(await office.request(...args)),
      ),
      options,
    );
  });

  test('in the path, query or body of any route', async () => {
    const { officeKey, ann } = await fullScene();
    const { paths } = (await ann.request('GET', '/openapi.json')).body;
    const routes = Object.entries(paths)
      .filter(
        ([path]) => path !== '/auth/logout' && !path.endsWith('/sessions'),
      )
      .flatMap(([path, methods]) =>
        Object.keys(methods).map(method => [method.toUpperCase(), path]),
      );
    const text = fc
      .constantFrom(...ODD_TEXT)
      .map(each => encodeURIComponent(each.toWellFormed()));
    const body = fc.oneof(
      odd,
      spoilt(() => ({
        email: 'a@b',
        password: 'p',
        token: 't',
        sentAt: '',
        writes: [aWrite('leave', {})],
      })),
    );
    const query = fc.constantFrom(
      'none',
      'since',
      'ticketId',
      'engineerId',
      'flagged',
      'dryRun',
    );
    const collection = fc.oneof(
      text,
      fc.constantFrom('tickets', 'media', 'leave'),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.record({
          route: fc.constantFrom(...routes),
          collection,
          id: text,
          query,
          value: text,
          body,
        }),
        async ({ route: [method, path], ...parts }) => {
          const url = `${path.replace(/{(\w+)}/g, (_, name) => parts[name])}?${parts.query}=${parts.value}`;
          const request = requester(
            server.url,
            path.startsWith('/office') ? officeKey : ann.token,
          );
          assertHandled(
            await request(
              method,
              url,
              method === 'GET' ? undefined : parts.body,
            ),
          );
        },
      ),
      options,
    );
  });

  test('in JSON that is broken or nested without end', async () => {
    const { office, ann } = await fullScene();
    const deep = '['.repeat(200_000) + ']'.repeat(200_000);
    const { status, body } = await ann.request(
      'POST',
      '/sync/push',
      '{"writes": [',
    );
    assert.deepEqual(
      [status, body.error.message],
      [422, 'The body is not valid JSON'],
    );
    const form = JSON.stringify({
      writes: [aWrite('submissions', aSignOff())],
    });
    for (const key of ['width', 'customerName', 'id']) {
      assertHandled(
        await ann.request(
          'POST',
          '/sync/push',
          form.replace(`"${key}":`, `"${key}":${deep},"x":`),
        ),
      );
    }
    assertHandled(
      await office.request(
        'PATCH',
        '/office/tickets/t',
        `{"officeChanges":${deep}}`,
      ),
    );
  });
});
