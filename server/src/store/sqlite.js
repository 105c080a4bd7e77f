import { EventEmitter } from 'node:events';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { migrate } from './migrations.js';

const BUSY_TIMEOUT_MS = 10_000;
const OUTSIDE_WRITE_POLL_MS = 250;
// One large push fills the default of 1,000, and would pay for a checkpoint too.
const CHECKPOINT_PAGES = 10_000;

// Kysely migrates SQLite outside a transaction, which a crash or a second
// process would leave half done.
const migrateAtomically = db =>
  db.connection().execute(async connection => {
    await sql`begin immediate`.execute(connection);
    await migrate(connection);
    await sql`commit`.execute(connection);
  });

export async function openSqlite(file) {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  await migrateAtomically(db);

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
    listen,
    announce: async notice => notices.emit('notice', notice),
    close: () => db.destroy(),
  };
}
