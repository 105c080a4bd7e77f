import { EventEmitter } from 'node:events';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { migrate } from './migrations.js';

const BUSY_TIMEOUT_MS = 10_000;
const OUTSIDE_WRITE_POLL_MS = 250;
// One large push fills the default of 1,000, and would pay for a checkpoint too.
const CHECKPOINT_PAGES = 10_000;
const CACHE_KB = 32_000;
const KEPT_STATEMENTS = 300;
const KEPT_SQL_LENGTH = 4000;

/** Rows come as arrays, since JavaScript makes objects of them faster than the addon. */
function compile(database, text) {
  const statement = database.prepare(text);
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  function toRow(values) {
    const row = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return { reader: true, all: values => statement.all(values).map(toRow) };
}

/** What Kysely needs of a connection, with short statements kept prepared. */
function keepingStatements(database) {
  const statements = new Map();
  return {
    prepare(text) {
      if (text.length > KEPT_SQL_LENGTH) return compile(database, text);
      if (statements.size > KEPT_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, compile(database, text));
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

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
    listen,
    announce: async notice => notices.emit('notice', notice),
    close: () => reader.destroy().then(() => db.destroy()),
  };
}
