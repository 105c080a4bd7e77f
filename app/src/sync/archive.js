import { HISTORY, IN_VOLUMES, pastTable, putAway, takeOut } from './past';
import { inGroups } from './shelf';
import { cursorOf, drop, put, putCursor, rowsOf, valuesOf } from './tables';

const VOLUME_SIZE = 100;
// Few enough to parse between two frames.
const VOLUMES_PER_READ = 3;

/** Reads the past, and moves records to and from it, in steps that let taps through. */
export const createArchive = context => {
  const { replica, newId, report, volumeSize = VOLUME_SIZE } = context;
  let opening = null;

  const records = name => valuesOf(replica.tables(), pastTable(name)).flat();

  // The server has all of the past, so the puller can fill the gap.
  const giveUp = (table, id) =>
    replica.commit(tables => [
      putCursor({ ...cursorOf(tables), hasGaps: true }),
      drop(table, id),
    ]);

  /** Values as `[id, value]`. One that cannot be read, even by itself, is given up. */
  const read = (table, ids) =>
    replica.read(table, ids).catch(async () => {
      const found = [];
      for (const id of ids) {
        const rows = replica.read(table, [id]).catch(() => giveUp(table, id));
        found.push(...((await rows) ?? []));
      }
      return found;
    });

  const historiesOf = async tickets => {
    const histories = [];
    for (const { id } of tickets)
      histories.push(...(await read(HISTORY, [id])));
    return new Map(histories);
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
        const wanted = volume.filter(
          ({ id, ticketId }) => ids.has(id) || ticketIds.has(ticketId),
        );
        if (wanted.length === 0) continue;
        const histories = await historiesOf(
          collection === 'tickets' ? wanted : [],
        );
        await replica.commit(tables =>
          takeOut(tables, { collection, volumeId, records: wanted, histories }),
        );
      }
    }
  };

  // A move that was cut short, or a volume given up, leaves histories with no ticket.
  const dropStrayHistories = (storedIds = []) => {
    const owned = new Set(records('tickets').map(({ id }) => id));
    const stray = storedIds.filter(id => !owned.has(id));
    return replica.commit(() => stray.map(id => drop(HISTORY, id)));
  };

  const load = async () => {
    const changes = [];
    // A move that was cut short leaves records in both places.
    const doubled = [];
    const stored = replica.storedIds();
    for (const collection of IN_VOLUMES) {
      const table = pastTable(collection);
      for (const ids of inGroups(stored.get(table) ?? [], VOLUMES_PER_READ)) {
        for (const [volumeId, volume] of await read(table, ids)) {
          changes.push(put(table, volumeId, volume));
          doubled.push(
            ...volume.filter(({ id }) => replica.row(collection, id)),
          );
        }
      }
    }
    replica.show(changes);
    await bringBack(() => doubled.map(({ id }) => id)).finally(() =>
      report({ hasPast: true }),
    );
    await dropStrayHistories(stored.get(HISTORY));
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
    records,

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
