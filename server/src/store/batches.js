import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { isSqlite, prepared, remembered } from './prepared.js';
import { TABLE_KEYS } from './tables.js';

// Keeps a statement under both databases' limits on parameters.
const BATCH_SIZE = 512;

/** Joins the lists that `work` gives for each batch. Other requests get turns in between. */
export async function inTurns(items, work) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start) await setImmediate();
    results.push(await work(items.slice(start, start + BATCH_SIZE)));
  }
  return results.flat();
}

/** Repeats pad an `in` list to a power of two, so that a few statements serve for all. */
export function padded(items) {
  const length = 2 ** Math.ceil(Math.log2(items.length));
  return [...items, ...Array(length - items.length).fill(items[0])];
}

/** As `prepared`, for `build(db, list, ...values)` with an `in` list of any length. */
export function preparedForList(build) {
  const queryFor = remembered(length =>
    prepared((db, ...slots) =>
      build(db, slots.slice(0, length), ...slots.slice(length)),
    ),
  );
  return (db, items, ...values) =>
    inTurns(items, batch => {
      const list = padded(batch);
      return queryFor(list.length, values.length)(db, ...list, ...values);
    });
}

function upsert(db, table, columns, source) {
  const key = TABLE_KEYS[table];
  const replace = columns
    .filter(column => !key.includes(column))
    .map(column => [column, eb => eb.ref(`excluded.${column}`)]);
  return db
    .insertInto(table)
    .columns(columns)
    .expression(source)
    .onConflict(conflict =>
      conflict.columns(key).doUpdateSet(Object.fromEntries(replace)),
    );
}

const upsertOfValues = remembered((table, ...columns) =>
  prepared((db, ...values) =>
    upsert(db, table, columns, sql`values (${sql.join(values)})`),
  ),
);

const upsertOfJson = remembered((table, ...columns) =>
  prepared((db, json) => {
    const rows = sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
    const source = db.selectFrom(rows.as('rows')).select(columns);
    return upsert(db, table, columns, source);
  }),
);

/** SQLite has no round trips to save, and is quickest with one statement used over. */
async function upsertSingly(db, table, rows) {
  const columns = Object.keys(rows[0]);
  const run = upsertOfValues(table, ...columns);
  for (const row of rows) await run(db, ...columns.map(column => row[column]));
}

/** As one value, any number of rows share a statement and its plan. */
const upsertTogether = (db, table, rows) =>
  upsertOfJson(table, ...Object.keys(rows[0]))(db, JSON.stringify(rows));

/** Inserts rows that have the same columns, replacing those with the same primary key. */
export const upsertRows = (db, table, rows) =>
  inTurns(rows, batch =>
    (isSqlite(db) ? upsertSingly : upsertTogether)(db, table, batch),
  );
