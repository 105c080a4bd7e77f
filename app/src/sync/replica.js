import { isPointsTable, openPoints } from './points';
import { openShelf } from './shelf';
import { applyChanges, rowsOf } from './tables';

const keyOf = ({ table, id }) => `${table}/${id}`;

const loadTables = async shelf => {
  const rows = await shelf.read(
    shelf.keys().filter(key => !isPointsTable(key)),
  );
  const tables = {};
  for (const [key, value] of rows) {
    const slash = key.indexOf('/');
    const table = key.slice(0, slash);
    tables[table] ??= new Map();
    tables[table].set(key.slice(slash + 1), value);
  }
  return tables;
};

/**
 * One engineer's tables, in memory and on disk. Everything that touches the
 * disk takes its turn, and `onChange(tables)` follows each change.
 */
export const openReplica = async (database, onChange) => {
  const shelf = await openShelf(database);
  const points = openPoints(shelf);
  let tables = await loadTables(shelf);
  let queue = Promise.resolve();
  let isClosed = false;
  const staged = new Map();

  const inTurn = task => {
    const turn = queue.then(() => {
      if (isClosed) throw new Error('The session has ended.');
      return task();
    });
    queue = turn.catch(() => {});
    return turn;
  };

  const show = changes => {
    const shown = changes.filter(({ table }) => !isPointsTable(table));
    if (isClosed || shown.length === 0) return;
    tables = applyChanges(tables, shown);
    onChange(tables);
  };

  /**
   * Saves the changes that `decide(tables, points)` gives as one batch, then
   * shows them. It sees every earlier commit.
   */
  const commit = decide =>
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
    });

  const flush = () => commit(() => []);

  return {
    commit,
    flush,
    tables: () => tables,
    row: (table, id) => rowsOf(tables, table).get(id),
    readPoints: journeyId => inTurn(() => points.read(journeyId)),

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
