import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { renewOfficeKey, setCompanyStatus } from '../src/companies.js';
import { anUpload, requester, signIn } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { readDescription } from './support/openApi.js';
import { anExpense, aTicket } from './support/records.js';
import { setScene, stepsTo } from './support/scene.js';
import { createCompany } from './support/server.js';

// Everything of Ann's carries this, and no outsider's reply may.
const MARK = 'ANNS-OWN';

const open = (path, body) => ({ path, body });
const engineers = (path, statuses, body) => ({
  path,
  body,
  holder: 'engineer',
  statuses,
});
const offices = (path, statuses, body) => ({
  path,
  body,
  holder: 'office',
  statuses,
});

// Each route, called on Ann's things. Engineers' statuses are for [Ann, a
// colleague, another company's engineer]; the office's for [hers, another].
const ROUTES = {
  'GET /health': open('/health'),
  'GET /openapi.json': open('/openapi.json'),
  'POST /auth/login': open('/auth/login', ({ ann }) => ({
    email: ann.email,
    password: ann.password,
  })),
  'POST /auth/logout': engineers('/auth/logout', [200, 200, 200]),
  'GET /sync': engineers('/sync', [200, 200, 200]),
  'POST /sync/push': engineers('/sync/push', [409, 200, 200], () => ({
    writes: stepsTo('t', 'on_site').slice(1),
  })),
  'POST /media': engineers('/media', [200, 404, 200], () =>
    anUpload({ ownerType: 'expense', ownerId: 'e' }),
  ),
  'GET /media/{id}/file': engineers('/media/p/file', [200, 404, 404]),
  'GET /documents/{id}/file': engineers('/documents/d/file', [200, 200, 404]),
  'GET /push': engineers('/push', [422, 422, 422]),
  'POST /push/register': engineers('/push/register', [200, 200, 200], () => ({
    token: 'phone',
  })),
  'GET /office/company': offices('/office/company', [200, 200]),
  'GET /office/{collection}': offices('/office/tickets', [200, 200]),
  'PUT /office/{collection}': offices('/office/tickets', [200, 422], () => [
    aTicket({ assignedEngineerId: 'ann' }),
  ]),
  'GET /office/{collection}/{id}': offices('/office/tickets/t', [200, 404]),
  'PATCH /office/{collection}/{id}': offices(
    '/office/tickets/t',
    [200, 404],
    () => ({ status: 'cancelled' }),
  ),
  'DELETE /office/{collection}/{id}': offices(
    '/office/documents/d',
    [200, 404],
  ),
  'DELETE /office/engineers/{id}/sessions': offices(
    '/office/engineers/ann/sessions',
    [200, 404],
  ),
  'PUT /office/documents/{id}/file': offices(
    '/office/documents/d/file',
    [200, 404],
    () => 'new bytes',
  ),
  'GET /office/documents/{id}/file': offices(
    '/office/documents/d/file',
    [200, 404],
  ),
  'GET /office/media/{id}/file': offices('/office/media/p/file', [200, 404]),
  'GET /office/tickets/{id}/report.pdf': offices(
    '/office/tickets/t/report.pdf',
    [200, 404],
  ),
};

async function annsThings(server) {
  const scene = await setScene(server, { id: 't', description: MARK });
  await scene.ann.send('expenses', anExpense({ id: 'e', merchant: MARK }));
  await scene.ann.upload({ id: 'p', bytes: MARK });
  await scene.office.put('documents', [{ id: 'd', title: 'Handbook' }]);
  await scene.office.request(
    'PUT',
    '/office/documents/d/file',
    'for all staff',
  );
  return scene;
}

async function makeOutsiders(server) {
  const other = await createCompany(server);
  const suspended = await createCompany(server);
  const lockedOut = await suspended.hire();
  await setCompanyStatus(server.store, suspended.id, 'suspended');
  return { other, suspended, lockedOut };
}

/** Each caller of a route, as `[who, their secret, the status due]`; the owner last. */
async function callersOf(server, scene, { holder, statuses }) {
  if (!holder) return [['nobody', undefined, 200]];
  const { office, hire, ann, bob, other, suspended, lockedOut } = scene;
  const [stranger, disabled] = [await other.hire(), await hire()];
  const revoked = await signIn(server.url, ann);
  await revoked.request('POST', '/auth/logout');
  await office.patch('engineers', disabled.id, { disabled: true });
  const { officeKey } = await renewOfficeKey(server.store, scene.id);
  const isOffice = holder === 'office';
  return [
    ['nobody', undefined, 401],
    ['a disabled engineer', disabled.token, 401],
    ['a revoked token', revoked.token, 401],
    ['a replaced key', scene.officeKey, 401],
    ["a suspended company's engineer", lockedOut.token, isOffice ? 401 : 403],
    ["a suspended company's office", suspended.officeKey, isOffice ? 403 : 401],
    ['another engineer', bob.token, isOffice ? 401 : statuses[1]],
    [
      "another company's engineer",
      stranger.token,
      isOffice ? 401 : statuses[2],
    ],
    ["another company's office", other.officeKey, isOffice ? statuses[1] : 401],
    ['the wrong kind of secret', isOffice ? ann.token : officeKey, 401],
    ['the owner', isOffice ? officeKey : ann.token, statuses[0]],
  ];
}

onEachServer('access', server => {
  let described;
  let outsiders;
  before(async () => {
    described = await readDescription(server.url);
    outsiders = await makeOutsiders(server);
  });

  test('every route has a row', () => {
    const routes = Object.entries(described.paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { security }]) => [
        `${method.toUpperCase()} ${path}`,
        Boolean(security),
      ]),
    );
    const rows = Object.entries(ROUTES).map(([route, row]) => [
      route,
      Boolean(row.holder),
    ]);
    assert.deepEqual(routes.sort(), rows.sort());
  });

  for (const [route, row] of Object.entries(ROUTES)) {
    test(route, async () => {
      const scene = await annsThings(server);
      const [method] = route.split(' ');
      for (const [who, secret, expected] of await callersOf(
        server,
        { ...scene, ...outsiders },
        row,
      )) {
        const reply = await requester(server.url, secret)(
          method,
          row.path,
          row.body?.(scene),
        );
        const { status, body } = reply;
        assert.equal(status, expected, who);
        described.assertDescribed(route, reply);
        const text = Buffer.isBuffer(body)
          ? String(body)
          : JSON.stringify(body);
        assert.ok(
          who === 'the owner' || !text.includes(MARK),
          `${who} saw Ann's data`,
        );
      }
    });
  }
});
