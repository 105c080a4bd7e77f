import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { keyOf } from '../sync/collections';
import {
  canResend,
  dropWrite,
  enqueue,
  inOrder,
  isRefused,
  isUnsent,
  writesOf,
} from '../sync/outbox';
import { draftTable, dropDraft } from '../sync/tables';
import { removeMediaOf } from '../sync/tidy';
import { isAwaited, mediaOf } from '../sync/uploads';
import { stable } from './memo';
import { saving } from './save';
import { selectRows } from './tables';

const selectOutbox = state => selectRows(state, 'outbox');
const selectMediaRows = state => selectRows(state, 'media');

/** Every write that is held, pending or refused, oldest first. */
export const selectUnsentWrites = createSelector([selectOutbox], outbox =>
  stable('unsent', inOrder(outbox).filter(isUnsent)),
);

export const selectRefusedWrites = createSelector(
  [selectUnsentWrites],
  writes => stable('refused', writes.filter(isRefused)),
);

const byRecord = weakMapMemoize(
  writes =>
    new Map(
      writes.map(write => [
        `${write.collection}/${keyOf(write.collection, write.record)}`,
        write,
      ]),
    ),
);

/** A record's latest unsent write. A refused one has `problem: {code, message}`. */
export const selectUnsentWrite = (state, collection, id) =>
  byRecord(selectUnsentWrites(state)).get(`${collection}/${id}`);

/** held, pending, refused or synced. */
export const selectSyncState = (state, collection, id) =>
  selectUnsentWrite(state, collection, id)?.state ?? 'synced';

export const selectIsHeld = (state, clientId) =>
  selectOutbox(state).get(clientId)?.state === 'held';

/** The files of submitted records that have yet to reach the server. */
export const selectUnsentMedia = createSelector(
  [selectOutbox, selectMediaRows],
  (outbox, media) =>
    stable('unsent', mediaOf({ media }, inOrder(outbox)).filter(isAwaited)),
);

// The office is told of these, but they are not work that the engineer did.
const isReceipt = ({ collection, record }) =>
  collection === 'messageReads' ||
  (collection === 'ticketNotes' && record.kind === 'seen');

const selectTicketSyncStates = createSelector(
  [selectOutbox, selectMediaRows],
  (outbox, media) => {
    const states = new Map();
    for (const write of inOrder(outbox).filter(each => !isReceipt(each))) {
      const { ticketId } = write.record;
      const isWaiting =
        isUnsent(write) || mediaOf({ media }, [write]).some(isAwaited);
      if (isWaiting && states.get(ticketId) !== 'refused') {
        states.set(ticketId, isRefused(write) ? 'refused' : 'pending');
      }
    }
    return states;
  },
);

/** refused, pending (a write or a file is still to go) or synced. */
export const selectTicketSyncState = (state, ticketId) =>
  selectTicketSyncStates(state).get(ticketId) ?? 'synced';

/** `{records: {[collection]: count}, media, refused, total}`. */
export const selectPendingCounts = createSelector(
  [selectUnsentWrites, selectUnsentMedia],
  (writes, media) => {
    const work = [...byRecord(writes).values()].filter(w => !isReceipt(w));
    const records = {};
    for (const { collection } of work) {
      records[collection] = (records[collection] ?? 0) + 1;
    }
    return {
      records,
      media: media.length,
      refused: work.filter(isRefused).length,
      total: work.length + media.length,
    };
  },
);

/** Whether a refused write may be sent again as it is. */
export const selectCanRetry = (state, write) =>
  canResend([...selectOutbox(state).values()], write);

// Its `draft` is kept only if the refusal reopened it.
const findRefused = (replica, clientId) => {
  const write = replica.row('outbox', clientId);
  if (!write || !isRefused(write)) return undefined;
  return { ...write, draft: write.draft?.isReopened ? write.draft : undefined };
};

/** Gives up a refused write with its draft, media and points. What waited is then sent. */
export const discardWrite = clientId =>
  saving(async account => {
    const { replica, engine } = account;
    const discarded = [];
    await replica.commit((tables, points) => {
      const write = findRefused(replica, clientId);
      if (!write) return [];
      const { collection, record, draft } = write;
      discarded.push(
        replica.row('outbox', clientId),
        draft && replica.row(draftTable(draft.kind), draft.id),
      );
      return [
        dropWrite(write),
        ...(draft ? [dropDraft(draft)] : []),
        ...(collection === 'journeys' ? points.replace(record.id, []) : []),
      ];
    });
    engine.nudge();
    await removeMediaOf(account, discarded);
    return true;
  });

/** Sends a refused write again as it is, under a clientId not yet judged. */
export const retryWrite = clientId =>
  saving(async ({ replica, engine, newId }) => {
    await replica.commit(tables => {
      const { problem, ...write } = findRefused(replica, clientId) ?? {};
      return problem && canResend(writesOf(tables), write)
        ? enqueue(tables, { ...write, clientId: newId() })
        : [];
    });
    engine.nudge();
    return true;
  });
