import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { POSTGRES_BIN, startPostgres } from './postgres.js';
import { startTestServer } from './server.js';

export const SQLITE = { name: 'SQLite', createUrl: async () => undefined };

// A test file's suites share one cluster, started when the first needs it.
let starting;
const cluster = () => (starting ??= startPostgres());
after(async () => (await starting)?.remove());

/** A suite on PostgreSQL, skipped where that is not installed. */
export function onPostgres(name, define) {
  if (process.env.FIELDJOB_REQUIRE_POSTGRES === '1') {
    assert.ok(POSTGRES_BIN, 'PostgreSQL is required, but initdb was not found');
  }
  const skip = !POSTGRES_BIN && 'PostgreSQL is not installed';
  describe(`${name} (PostgreSQL)`, { skip }, () => {
    const createUrl = async () => (await cluster()).createDatabase();
    define({ name: 'PostgreSQL', createUrl, cluster });
  });
}

/** Defines a suite twice. `database.createUrl()` gives a fresh `--database-url`, if any. */
export function onEachDatabase(name, define) {
  describe(`${name} (SQLite)`, () => define(SQLITE));
  onPostgres(name, define);
}

/** As `onEachDatabase`, with one server that is running by the time tests are. */
export function onEachServer(name, define, options) {
  onEachDatabase(name, database => {
    const server = {};
    before(async () =>
      Object.assign(server, await startTestServer({ database, ...options })),
    );
    after(() => server.close());
    define(server, database);
  });
}
