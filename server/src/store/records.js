import { preparedForList } from './batches.js';
import { remembered } from './prepared.js';

export const recordsOf = (db, companyId, collection) =>
  db
    .selectFrom('records')
    .where('companyId', '=', companyId)
    .where('collection', '=', collection);

const readBy = remembered(column =>
  preparedForList((db, values, companyId, collection) =>
    recordsOf(db, companyId, collection)
      .select('body')
      .where(column, 'in', values),
  ),
);

/** The records whose `column` (id, ticketId, engineerId or siteId) is listed. */
export async function findRecords(db, companyId, collection, column, values) {
  const wanted = [...new Set(values)].filter(Boolean);
  const rows = await readBy(column)(db, wanted, companyId, collection);
  return rows.map(row => JSON.parse(row.body));
}

export async function findRecord(db, companyId, collection, id) {
  const [record] = await findRecords(db, companyId, collection, 'id', [id]);
  return record;
}

const isNested = value => typeof value === 'object' && value !== null;

const storedKeys = value =>
  Object.keys(value).filter(key => value[key] !== undefined);

/** Whether two values would be stored alike, whatever the order of their keys. */
export function isSame(one, other) {
  if (!isNested(one) || !isNested(other))
    return (one ?? null) === (other ?? null);
  const keys = storedKeys(one);
  return (
    Array.isArray(one) === Array.isArray(other) &&
    keys.length === storedKeys(other).length &&
    keys.every(key => other[key] !== undefined && isSame(one[key], other[key]))
  );
}
