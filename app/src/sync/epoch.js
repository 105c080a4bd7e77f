import { isUnsent, putWrite, released } from './outbox';
import { cursorOf, put, putCursor, valuesOf } from './tables';

/** True when the server has been restored from a backup since the last pull. */
export const isNewEpoch = (tables, { epoch }) =>
  (cursorOf(tables).epoch ?? epoch) !== epoch;

/** Queues again all that the restored server may have lost, then starts over. */
export const beginEpoch = (tables, { epoch }) => [
  ...valuesOf(tables, 'outbox')
    .filter(write => !isUnsent(write))
    .map(({ acknowledgedAt, settled, conflict, ...write }) =>
      putWrite(released(write)),
    ),
  ...valuesOf(tables, 'media')
    .filter(item => item.uploadState === 'done')
    .map(item => put('media', item.id, { ...item, uploadState: 'pending' })),
  putCursor({ ...cursorOf(tables), epoch, since: undefined, stale: true }),
];
