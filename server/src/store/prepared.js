import { SqliteAdapter } from 'kysely';

// One object for a database and all its transactions.
const adapterOf = db => db.getExecutor().adapter;

export const isSqlite = db => adapterOf(db) instanceof SqliteAdapter;

class Slot {
  constructor(index) {
    this.index = index;
  }
}

/**
 * For queries that run on nearly every request, where writing the SQL costs more
 * than running it. `build(db, ...values)` is called once, with stand-in values.
 */
export function prepared(build) {
  const queries = new WeakMap();
  return async (db, ...values) => {
    if (!queries.has(adapterOf(db))) {
      const slots = values.map((_, index) => new Slot(index));
      queries.set(adapterOf(db), build(db, ...slots).compile());
    }
    const query = queries.get(adapterOf(db));
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? values[each.index] : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
