import { sql } from 'kysely';
import { justRestored } from '../errors.js';
import { Changes } from './changes.js';
import { EVERYONE } from './collections.js';
import { prepared } from './prepared.js';

/**
 * Moving the clock comes first: it locks the company's row, so stamps rise in
 * commit order and no change can land behind a phone's cursor.
 */
const moveClock = prepared((db, companyId, now) =>
  db
    .updateTable('companies')
    .set({
      clock: sql`case when clock < ${now} then ${now} else clock + 1 end`,
    })
    .where('id', '=', companyId)
    .returning([
      'clock',
      'sequence',
      eb => eb.selectFrom('server').select('epoch').as('epoch'),
    ]),
);

const saveCounters = prepared((db, companyId, clock, sequence) =>
  db
    .updateTable('companies')
    .set({ clock, sequence })
    .where('id', '=', companyId),
);

/** Runs `work(changes)` inside a transaction that is already open. */
export async function applyChanges(db, companyId, work) {
  const [company] = await moveClock(db, companyId, Date.now());
  if (!company) throw justRestored();
  const changes = new Changes(db, companyId, company);
  const { clock, sequence } = changes;
  const result = await work(changes);
  await changes.flush();
  if (changes.clock !== clock || changes.sequence !== sequence)
    await saveCounters(db, companyId, changes.clock, changes.sequence);
  return { result, affected: changes.affected };
}

/** Commits `work(changes)`, then tells every server process whom it affected. */
export async function write(store, companyId, work) {
  const { result, affected } = await store.transact(companyId, db =>
    applyChanges(db, companyId, work),
  );
  if (affected.has(EVERYONE)) {
    await store.announce({ companyId });
  } else if (affected.size) {
    await store.announce({ companyId, viewers: [...affected] });
  }
  return result;
}

/** Gives what `work(changes)` would, if it only reads and saves in memory. It takes no lock. */
export const rehearse = (store, companyId, work) =>
  work(new Changes(store.reader, companyId, { clock: 0, sequence: 0 }));
