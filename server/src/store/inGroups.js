import { setImmediate } from 'node:timers/promises';

// Bounds how long one item can wait for the others of its group.
const MAX_ITEMS = 50;

/**
 * Gives `add(key, item)`. A key's groups take turns, and each holds the items that
 * came while it waited, as far as `fits(items)` allows. So an item alone waits for
 * nothing. `run(items, key)` gives a result, or a promise of one, for each item.
 */
export function inGroups(run, fits = () => true) {
  const latest = new Map();

  async function runInTurn(key, group, previous) {
    await Promise.allSettled([previous?.results, setImmediate()]);
    group.hasStarted = true;
    try {
      return await run(group.items, key);
    } finally {
      if (latest.get(key) === group) latest.delete(key);
    }
  }

  const hasRoom = ({ hasStarted, items }, item) =>
    !hasStarted && items.length < MAX_ITEMS && fits([...items, item]);

  return async (key, item) => {
    const previous = latest.get(key);
    if (!previous || !hasRoom(previous, item)) {
      const group = { items: [] };
      group.results = runInTurn(key, group, previous);
      latest.set(key, group);
    }
    const { items, results } = latest.get(key);
    const index = items.push(item) - 1;
    return (await results)[index];
  };
}
