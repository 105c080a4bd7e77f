import { naturalField, naturalKey } from '../import/identity.js';

/** The record with this id, or else with this reference, e-mail or registration. */
export async function lookUp(office, collection, name) {
  const byId = await office.find(collection, name);
  if (byId) return byId;

  const field = naturalField(collection);
  const key = naturalKey(collection, { [field]: name });
  const matches = await office.collect(collection, {
    keep: record => naturalKey(collection, record) === key && record,
  });
  if (matches.size === 1) return [...matches.values()][0];
  throw new Error(
    matches.size === 0
      ? `None of the ${collection} has the id or ${field} "${name}".`
      : `Several ${collection} have the ${field} "${name}". Give one of their ids: ${[...matches.keys()].join(', ')}.`,
  );
}
