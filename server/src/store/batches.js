import { TABLE_KEYS } from './tables.js';

// Keeps a statement under both databases' limits on parameters.
const BATCH_SIZE = 1000;

/** Runs a query for each batch of items, and joins the rows that they give. */
export async function inBatches(items, queryFor) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(
      await queryFor(items.slice(start, start + BATCH_SIZE)).execute(),
    );
  }
  return results.flat();
}

/** Inserts rows, replacing those that have the same primary key. */
export function upsertRows(db, table, rows) {
  const key = TABLE_KEYS[table];
  const replace = Object.keys(rows[0] ?? {})
    .filter(column => !key.includes(column))
    .map(column => [column, eb => eb.ref(`excluded.${column}`)]);
  return inBatches(rows, batch =>
    db
      .insertInto(table)
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(key).doUpdateSet(Object.fromEntries(replace)),
      ),
  );
}
