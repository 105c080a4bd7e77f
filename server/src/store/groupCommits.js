import { sql } from 'kysely';
import { inGroups } from './inGroups.js';

/** Gives `{value}`, or `{error}` with the work undone. Throws if all is undone, as on a full disk. */
async function inSavepoint(transaction, work) {
  await sql`savepoint one`.execute(transaction);
  const outcome = await work(transaction).then(
    value => ({ value }),
    error => ({ error }),
  );
  if (outcome.error) {
    await sql`rollback to one`
      .execute(transaction)
      .catch(() => Promise.reject(outcome.error));
  }
  await sql`release one`.execute(transaction);
  return outcome;
}

/**
 * Gives `transact(companyId, work)`. Writes that would wait for the same lock,
 * `lockOf(companyId)`, share a connection and a flush to disk instead. Each stands
 * or falls alone, and none is answered, or seen, before that flush.
 */
export function groupCommits(db, lockOf) {
  const commit = inGroups(works =>
    db.transaction().execute(async transaction => {
      if (works.length === 1) return [{ value: await works[0](transaction) }];
      const outcomes = [];
      for (const work of works)
        outcomes.push(await inSavepoint(transaction, work));
      return outcomes;
    }),
  );

  return async (companyId, work) => {
    const { value, error } = await commit(lockOf(companyId), work);
    if (error) throw error;
    return value;
  };
}
