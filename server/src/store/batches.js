import { setImmediate } from 'node:timers/promises';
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

/**
 * As `prepared`, for `build(db, list, ...values)` with an `in` list of any length.
 * Repeats pad each batch to a power of two, so that a few statements serve for all.
 */
export function preparedForList(build) {
  const queryFor = remembered(length =>
    prepared((db, ...slots) =>
      build(db, slots.slice(0, length), ...slots.slice(length)),
    ),
  );
  return (db, items, ...values) =>
    inTurns(items, batch => {
      const length = 2 ** Math.ceil(Math.log2(batch.length));
      const padding = Array(length - batch.length).fill(batch[0]);
      return queryFor(length)(db, ...batch, ...padding, ...values);
    });
}

function upsert(db, table, rows) {
  const key = TABLE_KEYS[table];
  const replace = Object.keys(rows[0])
    .filter(column => !key.includes(column))
    .map(column => [column, eb => eb.ref(`excluded.${column}`)]);
  return db
    .insertInto(table)
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(key).doUpdateSet(Object.fromEntries(replace)),
    );
}

const upsertOf = remembered((table, ...columns) =>
  prepared((db, ...slots) =>
    upsert(db, table, [
      Object.fromEntries(
        columns.map((column, index) => [column, slots[index]]),
      ),
    ]),
  ),
);

/** SQLite has no round trips to save, and is quickest with one statement used over. */
async function upsertSingly(db, table, rows) {
  const columns = Object.keys(rows[0]);
  const run = upsertOf(table, ...columns);
  for (const row of rows) await run(db, ...columns.map(column => row[column]));
}

/** Inserts rows that have the same columns, replacing those with the same primary key. */
export const upsertRows = (db, table, rows) =>
  inTurns(rows, batch =>
    isSqlite(db)
      ? upsertSingly(db, table, batch)
      : upsert(db, table, batch).execute(),
  );
