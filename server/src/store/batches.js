import { setImmediate } from 'node:timers/promises';
import { isSqlite } from './prepared.js';
import { TABLE_KEYS } from './tables.js';

// Keeps a statement under both databases' limits on parameters.
const BATCH_SIZE = 500;

/** Joins the lists that `work` gives for each batch. Other requests get turns in between. */
export async function inTurns(items, work) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start) await setImmediate();
    results.push(await work(items.slice(start, start + BATCH_SIZE)));
  }
  return results.flat();
}

/** Runs a query for each batch of items, and joins the rows that they give. */
export const inBatches = (items, queryFor) =>
  inTurns(items, batch => queryFor(batch).execute());

/** SQLite has no round trips to save, and is quickest with one statement used over. */
async function insertSingly(db, rows, queryFor) {
  const columns = Object.keys(rows[0]);
  const query = queryFor(rows[0]).compile();
  for (const row of rows) {
    const parameters = columns.map(column => row[column]);
    await db.executeQuery({ ...query, parameters });
  }
}

/** Inserts rows that have the same columns, replacing those with the same primary key. */
export function upsertRows(db, table, rows) {
  const key = TABLE_KEYS[table];
  const replace = Object.keys(rows[0] ?? {})
    .filter(column => !key.includes(column))
    .map(column => [column, eb => eb.ref(`excluded.${column}`)]);
  const queryFor = values =>
    db
      .insertInto(table)
      .values(values)
      .onConflict(conflict =>
        conflict.columns(key).doUpdateSet(Object.fromEntries(replace)),
      );
  return isSqlite(db)
    ? inTurns(rows, batch => insertSingly(db, batch, queryFor))
    : inBatches(rows, queryFor);
}
