import { sql } from 'kysely';
import { Changes } from './changes.js';
import { EVERYONE } from './collections.js';

// Keeps a notice within the 8,000 bytes of a PostgreSQL NOTIFY.
const MAX_NAMED_VIEWERS = 9;

/**
 * Moving the clock comes first: it locks the company's row, so stamps rise in
 * commit order and no change can land behind a phone's cursor.
 */
function moveClock(db, companyId) {
  const now = Date.now();
  return db
    .updateTable('companies')
    .set({
      clock: sql`case when clock < ${now} then ${now} else clock + 1 end`,
    })
    .where('id', '=', companyId)
    .returning(['clock', 'sequence'])
    .executeTakeFirstOrThrow();
}

/** Runs `work(changes)` inside a transaction that is already open. */
export async function applyChanges(db, companyId, work) {
  const company = await moveClock(db, companyId);
  const changes = new Changes(db, companyId, company);
  const result = await work(changes);
  await changes.flush();
  if (changes.sequence !== company.sequence) {
    await db
      .updateTable('companies')
      .set({ sequence: changes.sequence })
      .where('id', '=', companyId)
      .execute();
  }
  return { result, affected: changes.affected };
}

/** Commits `work(changes)`, then tells every server process whom it affected. */
export async function write(store, companyId, work) {
  const { result, affected } = await store.db
    .transaction()
    .execute(db => applyChanges(db, companyId, work));
  if (affected.has(EVERYONE) || affected.size > MAX_NAMED_VIEWERS) {
    await store.announce({ companyId });
  } else if (affected.size) {
    await store.announce({ companyId, viewers: [...affected] });
  }
  return result;
}

/** Gives what `work(changes)` would, and keeps none of it. */
export async function rehearse(store, companyId, work) {
  const db = await store.db.startTransaction().execute();
  try {
    return await work(
      new Changes(db, companyId, await moveClock(db, companyId)),
    );
  } finally {
    await db.rollback().execute();
  }
}
