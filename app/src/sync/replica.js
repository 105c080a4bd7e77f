import { HISTORY, IN_VOLUMES, pastTable } from './past';
import { isPointsTable, openPoints } from './points';
import { openShelf } from './shelf';
import { applyChanges, put, rowsOf } from './tables';

const READ_LATER = [...IN_VOLUMES.map(pastTable), HISTORY];

const keyOf = ({ table, id }) => `${table}/${id}`;

const idsByTable = shelf => {
  const ids = new Map();
  for (const key of shelf.keys()) {
    const slash = key.indexOf('/');
    const table = key.slice(0, slash);
    if (isPointsTable(table)) continue;
    if (!ids.has(table)) ids.set(table, []);
    ids.get(table).push(key.slice(slash + 1));
  }
  return ids;
};

const readRows = async (shelf, table, ids) => {
  const rows = await shelf.read(ids.map(id => keyOf({ table, id })));
  return new Map(
    [...rows].map(([key, value]) => [key.slice(table.length + 1), value]),
  );
};

const readCurrentTables = async shelf =>
  Object.fromEntries(
    await Promise.all(
      [...idsByTable(shelf)]
        .filter(([table]) => !READ_LATER.includes(table))
        .map(async ([table, ids]) => [
          table,
          await readRows(shelf, table, ids),
        ]),
    ),
  );

/**
 * One engineer's tables, in memory and on disk. Everything that touches the
 * disk takes its turn, and `onChange(tables)` follows each change.
 */
export const openReplica = async (database, onChange) => {
  const shelf = await openShelf(database);
  const points = openPoints(shelf);
  let tables = await readCurrentTables(shelf);
  let queue = Promise.resolve();
  let isClosed = false;
  const staged = new Map();
  const recalled = new Set();

  const inTurn = task => {
    const turn = queue.then(() => {
      if (isClosed) throw new Error('The session has ended.');
      return task();
    });
    queue = turn.catch(() => {});
    return turn;
  };

  const isKeptInMemory = ({ table, id }) =>
    table === HISTORY ? recalled.has(id) : !isPointsTable(table);

  const show = changes => {
    const shown = changes.filter(isKeptInMemory);
    if (isClosed || shown.length === 0) return;
    tables = applyChanges(tables, shown);
    onChange(tables);
  };

  /**
   * Saves the changes that `decide(tables, points)` gives as one batch, then
   * shows them. It sees every earlier commit.
   */
  const commit = (decide, onShown) =>
    inTurn(async () => {
      const taken = [...staged.values()];
      const changes = await decide(tables, points);
      const batch = [...taken, ...changes];
      await shelf.write(batch.map(change => [keyOf(change), change.value]));

      for (const change of taken) {
        if (staged.get(keyOf(change)) === change) staged.delete(keyOf(change));
      }
      // What was typed meanwhile is newer, unless its draft has just gone.
      const removals = changes.filter(({ value }) => value === undefined);
      removals.forEach(change => staged.delete(keyOf(change)));
      show(changes.filter(change => !staged.has(keyOf(change))));
      if (changes.length > 0) onShown?.();
    });

  const flush = () => commit(() => []);

  return {
    commit,
    flush,
    show,
    tables: () => tables,
    row: (table, id) => rowsOf(tables, table).get(id),
    readPoints: journeyId => inTurn(() => points.read(journeyId)),
    read: (table, ids) => inTurn(() => readRows(shelf, table, ids)),
    /** The ids on disk, as a Map by table. */
    storedIds: () => idsByTable(shelf),

    /** From now on, keeps this ticket's history in memory whenever it has one. */
    recall: ticketId =>
      inTurn(async () => {
        const isAtHand = ['tickets', HISTORY].some(table =>
          rowsOf(tables, table).has(ticketId),
        );
        recalled.add(ticketId);
        if (isAtHand) return;
        const rows = await readRows(shelf, HISTORY, [ticketId]);
        show([put(HISTORY, ticketId, rows.get(ticketId) ?? {})]);
      }),

    /** Shows a change at once and saves it next; a burst makes few writes. */
    stage(change) {
      staged.set(keyOf(change), change);
      show([change]);
      return flush();
    },

    /** Nothing is saved or shown after this. Resolves once the disk is idle. */
    close() {
      isClosed = true;
      return queue;
    },
  };
};
