import { SqliteAdapter } from 'kysely';

export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter;

/** Calls `make` once for each set of names or numbers. */
export function remembered(make) {
  const made = new Map();
  return (...names) => {
    const key = names.join();
    if (!made.has(key)) made.set(key, make(...names));
    return made.get(key);
  };
}

/** A name for the SQL of each prepared query, under which a connection can keep its plan. */
export const statementNames = new Map();

function compile(query) {
  const compiled = query.compile();
  if (!statementNames.has(compiled.sql))
    statementNames.set(compiled.sql, `fieldjob_${statementNames.size}`);
  return compiled;
}

class Slot {
  constructor(index) {
    this.index = index;
  }
}

/**
 * For common queries, where writing and planning the SQL cost more than running it.
 * `build(db, ...values)` is called once for each dialect, with stand-ins for the values.
 */
export function prepared(build) {
  const queries = {};
  return async (db, ...values) => {
    const query = (queries[isSqlite(db) ? 'sqlite' : 'postgres'] ??= compile(
      build(db, ...values.map((_, index) => new Slot(index))),
    ));
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? values[each.index] : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
