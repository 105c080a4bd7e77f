import { inGroups } from './shelf';
import { drop, put } from './tables';

const PREFIX = 'points:';
const POINTS_PER_CHUNK = 250;

export const isPointsTable = name => name.startsWith(PREFIX);

const tableOf = journeyId => `${PREFIX}${encodeURIComponent(journeyId)}`;

/**
 * Journeys' points stay on disk, in numbered chunks, and never enter the
 * tables in memory. `append` and `replace` give changes for a commit.
 */
export const openPoints = shelf => {
  const keyOf = (journeyId, index) => `${tableOf(journeyId)}/${index}`;

  // Counting starts from the last answer, so a long journey costs no more.
  const counts = new Map();
  const countChunks = journeyId => {
    let count = counts.get(journeyId) ?? 0;
    while (count > 0 && !shelf.has(keyOf(journeyId, count - 1))) count -= 1;
    while (shelf.has(keyOf(journeyId, count))) count += 1;
    counts.set(journeyId, count);
    return count;
  };

  const indexesOf = journeyId => [...Array(countChunks(journeyId)).keys()];

  const chunksFrom = (journeyId, first, points) =>
    inGroups(points, POINTS_PER_CHUNK).map((chunk, index) =>
      put(tableOf(journeyId), first + index, chunk),
    );

  const readChunks = async (journeyId, indexes) => {
    const chunks = await shelf.read(indexes.map(i => keyOf(journeyId, i)));
    return [...chunks.values()].flat();
  };

  const append = async (journeyId, points) => {
    const last = countChunks(journeyId) - 1;
    if (last < 0) return chunksFrom(journeyId, 0, points);
    const tail = await readChunks(journeyId, [last]);
    // An empty chunk was a tombstone, which reading has now swept away.
    return tail.length > 0
      ? chunksFrom(journeyId, last, [...tail, ...points])
      : append(journeyId, points);
  };

  return {
    append,
    read: journeyId => readChunks(journeyId, indexesOf(journeyId)),
    replace: (journeyId, points) => [
      ...indexesOf(journeyId).map(index => drop(tableOf(journeyId), index)),
      ...chunksFrom(journeyId, 0, points),
    ],
  };
};

/** Takes a journey's points out of its record, as changes for a commit. */
export const separatePoints = (collection, whole, store) => {
  if (collection !== 'journeys') return { record: whole, changes: [] };
  const { points, ...record } = whole;
  const changes = points?.length ? store.replace(record.id, points) : [];
  return { record, changes };
};
