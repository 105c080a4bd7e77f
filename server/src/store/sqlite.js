import { EventEmitter } from 'node:events';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { groupCommits } from './groupCommits.js';
import { migrate } from './migrations.js';
import { keepingStatements } from './sqliteStatements.js';

const BUSY_TIMEOUT_MS = 10_000;
const OUTSIDE_WRITE_POLL_MS = 250;
const CHECKPOINT_MS = 200;
// Only a burst reaches this. One large push would fill the default of 1,000.
const CHECKPOINT_PAGES = 10_000;
const CACHE_KB = 32_000;

const connect = file => new Database(file, { timeout: BUSY_TIMEOUT_MS });

const kyselyOn = database =>
  new Kysely({ dialect: new SqliteDialect({ database }) });

/** Reads what is committed, through a spare connection while a write is under way. */
function openReader(main, file) {
  const spare = keepingStatements(connect(file));
  return kyselyOn({
    prepare: text => (main.inTransaction ? spare : main).prepare(text),
    close: () => spare.close(),
  });
}

/**
 * Copies the log into the database a little at a time, between requests. Left
 * to fill, it would stop everything for a tenth of a second.
 */
const checkpointOften = database =>
  setInterval(() => {
    try {
      if (!database.inTransaction) database.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // The log still holds everything, and a write will report a failing disk.
    }
  }, CHECKPOINT_MS).unref();

// Kysely migrates SQLite outside a transaction, which a crash or a second
// process would leave half done.
const migrateAtomically = db =>
  db.connection().execute(async connection => {
    await sql`begin immediate`.execute(connection);
    await migrate(connection);
    await sql`commit`.execute(connection);
  });

export async function openSqlite(file) {
  const database = connect(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  database.pragma(`cache_size = -${CACHE_KB}`);
  database.pragma('temp_store = MEMORY');
  const main = keepingStatements(database);
  const db = kyselyOn(main);
  await migrateAtomically(db);
  const reader = database.memory ? db : openReader(main, file);
  const checkpoints = checkpointOften(database);

  const notices = new EventEmitter();
  const readVersion = () => database.pragma('data_version', { simple: true });

  /** Another process, such as the command line, shows only as a new version. */
  async function listen(onNotice) {
    let version = readVersion();
    const poll = setInterval(() => {
      const latest = readVersion();
      if (latest !== version) onNotice({});
      version = latest;
    }, OUTSIDE_WRITE_POLL_MS).unref();
    notices.on('notice', onNotice);
    return async () => {
      clearInterval(poll);
      notices.off('notice', onNotice);
    };
  }

  return {
    db,
    reader,
    transact: groupCommits(db, () => file),
    listen,
    announce: async notice => notices.emit('notice', notice),
    async close() {
      clearInterval(checkpoints);
      await reader.destroy();
      await db.destroy();
    },
  };
}
