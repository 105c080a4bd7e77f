import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrations.js';

const CHANNEL = 'fieldjob';
const RECONNECT_MS = 500;
const CONNECT_TIMEOUT_MS = 10_000;

// A lost connection also fails the query that was using it, which reports it.
const ignore = () => {};

// Stamps and counts are far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Holds a LISTEN connection open, for as long as it takes to get it back. */
async function listen(config, onNotice) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client(config)
      .on('error', ignore)
      .on('notification', ({ payload }) => onNotice(JSON.parse(payload)))
      .once('end', () => {
        if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
      });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onNotice({}); // Anything may have changed while nobody was listening.
    } catch {
      await client.end();
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(connectionString) {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool(config)
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  return {
    db,
    reader: db,
    transact: work => db.transaction().execute(work),
    listen: onNotice => listen(config, onNotice),
    // The write is already safe. If the database has gone since, listeners
    // look for changes themselves when they reconnect.
    announce: notice =>
      sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`
        .execute(db)
        .catch(ignore),
    close: () => db.destroy(),
  };
}
