import { sql } from 'kysely';
import { isSqlite } from './prepared.js';

export const PAGE_ROWS = 1000;
export const PAGE_BYTES = 4 * 2 ** 20;

export const bodyBytes = sql`octet_length(records.body)`.as('bytes');

/**
 * The stamp at which a page ends, given the first `{stamp, bytes}` rows after
 * the cursor in order. A page takes every row of its last stamp.
 */
export function pageEnd(rows, clock) {
  let bytes = 0;
  const last = rows.find((row, index) => {
    bytes += row.bytes ?? 0;
    return index + 1 >= PAGE_ROWS || bytes >= PAGE_BYTES;
  });
  return last?.stamp ?? clock;
}

export const cursorOf = since => (since ? Date.parse(since) : 0);

export const toInstant = milliseconds => new Date(milliseconds).toISOString();

/**
 * The rows' stored JSON in order of change, with commas between. The database
 * joins it, and SQLite gives it as bytes, which is far quicker than row by row.
 */
export function joinedBodies(db) {
  const text = sql`string_agg(records.body, ',' order by records."updatedAt", records.position)`;
  return (isSqlite(db) ? sql`cast(${text} as blob)` : text).as('bodies');
}

const toBytes = part => (typeof part === 'string' ? Buffer.from(part) : part);

/** The bytes of JSON for `fields` plus `lists` of joined bodies, which are never parsed. */
export function joinJson(fields, lists) {
  const parts = [];
  let text = JSON.stringify(fields).slice(0, -1);
  for (const [name, bodies] of Object.entries(lists)) {
    text += `,"${name}":[`;
    if (bodies) parts.push(text, bodies);
    text = bodies ? ']' : `${text}]`;
  }
  return Buffer.concat([...parts, `${text}}`].map(toBytes));
}
