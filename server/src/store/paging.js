import { sql } from 'kysely';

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

/** The bytes of JSON for `fields` plus `lists` of stored JSON, which is never parsed. */
export function joinJson(fields, lists) {
  const parts = [JSON.stringify(fields).slice(0, -1)];
  for (const [name, bodies] of Object.entries(lists)) {
    parts.push(`,"${name}":[`);
    bodies.forEach((body, index) => parts.push(index ? ',' : '', body));
    parts.push(']');
  }
  parts.push('}');
  return Buffer.from(parts.join(''));
}
