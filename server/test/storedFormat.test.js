// The fixture is a data folder as the first release left it. Never remake it:
// a release that changes the format must still open this one.
import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { startServer } from '../src/startServer.js';
import { openStore } from '../src/store/openStore.js';
import {
  aWrite,
  engineerClient,
  officeClient,
  signIn,
} from './support/clients.js';
import { anEngineer, anExpense, aSignOff, aStep } from './support/records.js';
import { idsOf, outcomesOf } from './support/scene.js';
import { makeFolder, removeFolder } from './support/server.js';

const FIXTURE = new URL('fixtures/schema-001', import.meta.url);

const COUNTS = {
  engineers: 1,
  vehicles: 1,
  tickets: 1,
  statusEvents: 3,
  submissions: 1,
  ticketNotes: 1,
  expenses: 1,
  journeys: 1,
  timeEntries: 1,
  leave: 1,
  messages: 1,
  media: 1,
};

async function serveFixture(t) {
  const dataDir = await makeFolder();
  await cp(FIXTURE, dataDir, { recursive: true });
  new Database(join(dataDir, 'fieldjob.sqlite'))
    .exec(await readFile(join(dataDir, 'dump.sql'), 'utf8'))
    .close();
  const server = await startServer({ store: await openStore({ dataDir }) });
  t.after(() => server.close().then(() => removeFolder(dataDir)));
  return server;
}

test("the first release's data opens whole, and work carries on", async t => {
  const { url } = await serveFixture(t);
  const office = officeClient(url, 'office-key');
  const ann = engineerClient(url, 'anns-token');
  const ticketId = 'ticket-1';

  for (const [collection, count] of Object.entries(COUNTS)) {
    assert.equal((await office.list(collection)).length, count, collection);
  }
  const photo = await office.request('GET', '/office/media/photo/file');
  assert.equal(String(photo.body), 'a photo');
  assert.deepEqual(idsOf((await ann.pull()).tickets), [ticketId]);
  const { id } = await signIn(url, anEngineer({ email: 'ann@example.com' }));
  assert.equal(id, 'ann');

  const results = await ann.push([
    aWrite('expenses', anExpense(), 'sent-before'),
    aWrite('submissions', aSignOff({ ticketId })),
    aWrite('statusEvents', aStep(ticketId, 'completed')),
  ]);
  assert.deepEqual(outcomesOf(results), ['applied', 'applied', 'applied']);
  assert.deepEqual(idsOf(await office.list('expenses')), ['expense']);
});
