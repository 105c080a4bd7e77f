import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';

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
 * Gives `transact(work)`. SQLite's flush to disk stops the whole process, so writes
 * that arrive together share one. Each stands or falls alone, and none is
 * answered, or seen, before that flush.
 */
export function groupCommits(db) {
  let gathering;

  async function commit(works) {
    await setImmediate();
    gathering = undefined;
    return db.transaction().execute(async transaction => {
      if (works.length === 1) return [{ value: await works[0](transaction) }];
      const outcomes = [];
      for (const work of works)
        outcomes.push(await inSavepoint(transaction, work));
      return outcomes;
    });
  }

  return async work => {
    if (!gathering) {
      const works = [];
      gathering = { works, outcomes: commit(works) };
    }
    const { works, outcomes } = gathering;
    const index = works.push(work) - 1;
    const { value, error } = (await outcomes)[index];
    if (error) throw error;
    return value;
  };
}
