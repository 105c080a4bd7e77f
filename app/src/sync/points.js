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
  const chunkKeys = journeyId => {
    const table = tableOf(journeyId);
    const keys = [];
    while (shelf.has(`${table}/${keys.length}`)) {
      keys.push(`${table}/${keys.length}`);
    }
    return keys;
  };

  const chunksFrom = (journeyId, first, points) =>
    inGroups(points, POINTS_PER_CHUNK).map((chunk, index) =>
      put(tableOf(journeyId), first + index, chunk),
    );

  const readChunks = async keys =>
    [...(await shelf.read(keys)).values()].flat();

  return {
    read: journeyId => readChunks(chunkKeys(journeyId)),

    async append(journeyId, points) {
      const keys = chunkKeys(journeyId);
      const tail = await readChunks(keys.slice(-1));
      if (keys.length > 0 && tail.length === 0) {
        // That chunk was a tombstone, which reading has now swept away.
        return this.append(journeyId, points);
      }
      const last = Math.max(keys.length - 1, 0);
      return chunksFrom(journeyId, last, [...tail, ...points]);
    },

    replace: (journeyId, points) => [
      ...chunkKeys(journeyId).map((_, index) =>
        drop(tableOf(journeyId), index),
      ),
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
