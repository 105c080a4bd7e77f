import { HISTORY, IN_VOLUMES, pastTable, putAway, takeOut } from './past';
import { inGroups } from './shelf';
import { cursorOf, put, rowsOf, valuesOf } from './tables';

const VOLUME_SIZE = 100;
// Few enough to parse between two frames.
const VOLUMES_PER_READ = 3;

/** Reads the past, and moves records to and from it, in steps that let taps through. */
export const createArchive = context => {
  const { replica, newId, report, volumeSize = VOLUME_SIZE } = context;
  let opening = null;

  const historiesOf = async tickets => {
    const histories = new Map();
    for (const { id } of tickets) {
      const history = (await replica.read(HISTORY, [id])).get(id);
      if (history) histories.set(id, history);
    }
    return histories;
  };

  /** Makes current the records that `idsOf(collection)` names, and all that belongs to the tickets among them. */
  const bringBack = async idsOf => {
    const ticketIds = new Set(idsOf('tickets'));
    // Tickets come last, so that a current one is always whole.
    for (const collection of [...IN_VOLUMES].reverse()) {
      const ids = new Set(idsOf(collection));
      if (ids.size + ticketIds.size === 0) continue;
      const volumes = rowsOf(replica.tables(), pastTable(collection));
      for (const [volumeId, volume] of volumes) {
        const records = volume.filter(
          ({ id, ticketId }) => ids.has(id) || ticketIds.has(ticketId),
        );
        if (records.length === 0) continue;
        const histories = await historiesOf(
          collection === 'tickets' ? records : [],
        );
        await replica.commit(tables =>
          takeOut(tables, { collection, volumeId, records, histories }),
        );
      }
    }
  };

  const load = async () => {
    const changes = [];
    // A move that was cut short leaves records in both places.
    const doubled = [];
    const stored = replica.storedIds();
    for (const collection of IN_VOLUMES) {
      const table = pastTable(collection);
      for (const ids of inGroups(stored.get(table) ?? [], VOLUMES_PER_READ)) {
        for (const [volumeId, records] of await replica.read(table, ids)) {
          changes.push(put(table, volumeId, records));
          doubled.push(
            ...records.filter(({ id }) => replica.row(collection, id)),
          );
        }
      }
    }
    replica.show(changes);
    await bringBack(() => doubled.map(({ id }) => id)).finally(() =>
      report({ hasPast: true }),
    );
  };

  // Part of it may be on the disk, so the next `open` merges as after a kill.
  const reopenAfter = error => {
    opening = null;
    throw error;
  };

  const commit = decide => replica.commit(decide).catch(reopenAfter);

  const filingOf = (tables, serverTime, most) =>
    putAway(tables, { serverTime, newId, volumeSize, most });

  return {
    bringBack,
    /** The changes that put finished work away. Save them with this `commit`. */
    filingOf,
    commit,

    /** Every record in a collection's volumes. */
    records: name => valuesOf(replica.tables(), pastTable(name)).flat(),

    /** Resolves once the volumes are in memory. Nothing is moved before then. */
    open() {
      opening ??= load().catch(reopenAfter);
      return opening;
    },

    async putAwayFinished() {
      let changes;
      do {
        await commit(tables => {
          const { serverTime } = cursorOf(tables);
          return (changes = filingOf(tables, serverTime, 1));
        });
      } while (changes.length > 0);
    },
  };
};
