import { squash } from '#domain/text';

// The field that an office knows a record by, which is also the id of a record that gives none.
const NATURAL_KEYS = {
  tickets: { field: 'reference', normalise: reference => reference },
  engineers: { field: 'email', normalise: email => email.trim().toLowerCase() },
  vehicles: { field: 'registration', normalise: squash },
};

export const naturalField = collection => NATURAL_KEYS[collection]?.field;

export function naturalKey(collection, record) {
  const { field, normalise } = NATURAL_KEYS[collection] ?? {};
  return typeof record[field] === 'string'
    ? normalise(record[field])
    : undefined;
}

/** The server sees a long file a part at a time, so repeats across the whole of it are found here. */
export function findRepeats(collection, entries) {
  const uniqueKeys = {
    id: record => record.id,
    ...(collection === 'engineers' && {
      email: record => naturalKey(collection, record),
    }),
  };
  return Object.entries(uniqueKeys).flatMap(([field, keyOf]) => {
    const firsts = new Map();
    return entries.flatMap(entry => {
      const key = keyOf(entry.record);
      if (key === undefined) return [];
      if (!firsts.has(key)) {
        firsts.set(key, entry);
        return [];
      }
      return {
        entry,
        field,
        message: `"${key}" is also on ${firsts.get(key).place}.`,
      };
    });
  });
}

async function idsByNaturalKey(office, collection) {
  const keys = await office.collect(collection, {
    keep: record => naturalKey(collection, record),
  });
  return new Map([...keys].map(([id, key]) => [key, id]));
}

/** A row without an id is the engineer or vehicle already known by that e-mail or registration, or a new one. */
export async function giveIds(office, collection, records) {
  const field = naturalField(collection);
  const nameless = records.filter(
    record => record.id === undefined && naturalKey(collection, record),
  );
  if (nameless.length === 0) return;
  const ids =
    collection === 'tickets'
      ? new Map()
      : await idsByNaturalKey(office, collection);
  for (const record of nameless) {
    const key = naturalKey(collection, record);
    if (!ids.has(key)) ids.set(key, record[field]);
    record.id = ids.get(key);
  }
}

/** Lets engineers name their vehicles by registration. Gives the names that match no vehicle. */
export async function linkVehicles(office, engineers) {
  const ids = await idsByNaturalKey(office, 'vehicles');
  const known = new Set(ids.values());
  const drivers = engineers.filter(({ vehicleIds }) =>
    Array.isArray(vehicleIds),
  );
  for (const driver of drivers) {
    driver.vehicleIds = driver.vehicleIds.map(name =>
      known.has(name)
        ? name
        : (ids.get(naturalKey('vehicles', { registration: name })) ?? name),
    );
  }
  return drivers
    .flatMap(driver => driver.vehicleIds)
    .filter(id => !known.has(id));
}
