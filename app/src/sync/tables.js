/**
 * What the phone holds is a set of tables, `{[name]: Map<id, value>}`. Neither
 * level is ever changed in place. A change is `{table, id, value}`.
 */
const NO_ROWS = new Map();

export const put = (table, id, value) => ({ table, id, value });
export const drop = (table, id) => ({ table, id, value: undefined });

export const rowsOf = (tables, table) => tables[table] ?? NO_ROWS;
export const valuesOf = (tables, table) => [...rowsOf(tables, table).values()];

export const draftTable = kind => `draft:${kind}`;
export const localTable = kind => `local:${kind}`;

export const dropDraft = ({ kind, id }) => drop(draftTable(kind), id);

export const allDrafts = tables =>
  Object.keys(tables)
    .filter(table => table.startsWith(draftTable('')))
    .flatMap(table => valuesOf(tables, table));

/** Only the tables that change are copied. */
export const applyChanges = (tables, changes) => {
  const copies = {};
  for (const { table, id, value } of changes) {
    copies[table] ??= new Map(tables[table]);
    if (value === undefined) copies[table].delete(id);
    else copies[table].set(id, value);
  }
  return { ...tables, ...copies };
};

/** `{since, epoch, serverTime, syncedAt, stale, hasGaps}`: how far the pull has got. */
export const cursorOf = tables => rowsOf(tables, 'meta').get('cursor') ?? {};
export const putCursor = cursor => put('meta', 'cursor', cursor);
