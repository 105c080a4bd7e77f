import { visitOf } from '@fieldjob/domain/ticketStatus';
import { isChangeable, keyOf } from './collections';
import { draftTable, drop, dropDraft, put, rowsOf, valuesOf } from './tables';

/**
 * A write is `{clientId, order, collection, record, state, urgent?, draft?}`.
 * Its state is held, pending, refused (with a `problem`) or sent (with
 * `acknowledgedAt`, and `settled` once a later pull has been saved).
 */
export const putWrite = write => put('outbox', write.clientId, write);
export const dropWrite = write => drop('outbox', write.clientId);

export const inOrder = outbox =>
  [...outbox.values()].sort((a, b) => a.order - b.order);

export const writesOf = tables => inOrder(rowsOf(tables, 'outbox'));

export const isUnsent = write => write.state !== 'sent';
export const isHeld = write => write.state === 'held';
export const isRefused = write => write.state === 'refused';
/** A refused stop still stands on the phone, so that work cannot go on. */
export const isStanding = write => !isRefused(write) || Boolean(write.urgent);
export const released = write => ({ ...write, state: 'pending' });

export const isSameRecord = (a, b) =>
  a.collection === b.collection &&
  keyOf(a.collection, a.record) === keyOf(b.collection, b.record);

const isEvent = write => write.collection === 'statusEvents';
const isGate = write => isEvent(write) || write.collection === 'submissions';

const isSameVisit = ({ record: a }, { record: b }) =>
  a.ticketId === b.ticketId && visitOf(a) === visitOf(b);

const isSameStep = (a, b) =>
  isEvent(a) && isEvent(b) && isSameVisit(a, b) && a.record.to === b.record.to;

/** A go that is sent again would land after a later stop, and lift it. */
export const canResend = (writes, { record, order }) =>
  record.outcome !== 'go' ||
  !writes.some(
    other =>
      other.urgent && other.order > order && isSameVisit(other, { record }),
  );

const isRepeat = (tables, write) => {
  if (rowsOf(tables, 'outbox').has(write.clientId)) return true;
  if (isChangeable(write.collection)) return false;
  const earlier = valuesOf(tables, 'outbox').find(other =>
    isSameRecord(other, write),
  );
  return earlier
    ? !isRefused(earlier)
    : rowsOf(tables, write.collection).has(write.record.id);
};

/** Whether the draft under this key is the one that a refusal brought back. */
export const isReopenedAs = ({ draft }, { kind, id } = {}) =>
  Boolean(draft?.isReopened) && draft.kind === kind && draft.id === id;

const isMendedBy = (refused, write) =>
  isSameRecord(refused, write) ||
  isSameStep(refused, write) ||
  isReopenedAs(refused, write.draft);

const waitsFor = (refused, write) =>
  isEvent(write) &&
  isGate(refused) &&
  isSameVisit(refused, write) &&
  write.order > refused.order;

const withDraft = (tables, { draft, ...write }) => {
  if (!draft) return write;
  const { kind, id } = draft;
  const value = rowsOf(tables, draftTable(kind)).get(id);
  return { ...write, draft: { kind, id, value } };
};

/**
 * The changes that add a write and take away its draft. It replaces a refused
 * write that it mends, and the steps that waited for that one follow it.
 */
export const enqueue = (tables, { held, ...write }) => {
  if (isRepeat(tables, write)) return [];

  const queued = writesOf(tables);
  const unsent = queued.filter(isUnsent);
  const nextOrder = (queued.at(-1)?.order ?? 0) + 1;
  const mended = unsent.find(
    other => isRefused(other) && isMendedBy(other, write),
  );
  const followers = unsent.filter(other => mended && waitsFor(mended, other));
  const hurried = unsent.filter(
    other =>
      write.urgent &&
      isHeld(other) &&
      other.record.ticketId === write.record.ticketId,
  );
  const added = {
    ...withDraft(tables, write),
    state: held ? 'held' : 'pending',
  };

  return [
    ...(write.draft ? [dropDraft(write.draft)] : []),
    ...(mended ? [dropWrite(mended)] : []),
    ...hurried.map(released).map(putWrite),
    ...[added, ...followers].map((each, index) =>
      putWrite({ ...each, order: nextOrder + index }),
    ),
  ];
};

// The server judges each of these by the engineer's earlier ones.
const IN_SEQUENCE = ['timeEntries', 'leave'];

// Writes for one ticket, thread or record keep their order.
const chainsOf = ({ collection, record }) => [
  IN_SEQUENCE.includes(collection)
    ? collection
    : `${collection}/${record.threadId ?? keyOf(collection, record)}`,
  ...(record.ticketId ? [`ticket/${record.ticketId}`] : []),
];

/**
 * The writes that may go now, in order. If any are urgent, they go alone.
 * The clientIds in `setAside` wait as if they were held.
 */
export const sendable = (tables, setAside = new Set()) => {
  const refused = [];
  const heldChains = new Set();
  const ready = [];

  for (const write of writesOf(tables).filter(isUnsent)) {
    const chains = chainsOf(write);
    const isWaiting = isHeld(write) || setAside.has(write.clientId);
    if (isRefused(write)) {
      refused.push(write);
    } else if (isWaiting || chains.some(chain => heldChains.has(chain))) {
      chains.forEach(chain => heldChains.add(chain));
    } else if (!refused.some(other => waitsFor(other, write))) {
      ready.push(write);
    }
  }

  const urgent = ready.findIndex(write => write.urgent);
  if (urgent < 0) return ready;
  const chains = chainsOf(ready[urgent]);
  return ready
    .slice(0, urgent + 1)
    .filter(write => chainsOf(write).some(chain => chains.includes(chain)));
};
