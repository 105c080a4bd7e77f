import { visitOf } from '@fieldjob/domain/ticketStatus';
import { isChangeable, keyOf } from './collections';
import { draftTable, drop, put, rowsOf, valuesOf } from './tables';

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

const isRepeat = (tables, write) => {
  if (rowsOf(tables, 'outbox').has(write.clientId)) return true;
  if (isChangeable(write.collection)) return false;
  return (
    rowsOf(tables, write.collection).has(write.record.id) ||
    valuesOf(tables, 'outbox').some(
      other => !isRefused(other) && isSameRecord(other, write),
    )
  );
};

/** The changes that add a write, and take away the draft that it came from. */
export const enqueue = (tables, { held, draft, ...write }) => {
  const taken = draft ? [drop(draftTable(draft.kind), draft.id)] : [];
  if (isRepeat(tables, write)) return [];

  const queued = writesOf(tables);
  const mended = queued.find(
    other =>
      isRefused(other) &&
      (isSameRecord(other, write) || isSameStep(other, write)),
  );
  // A mended form or step goes back ahead of the steps that waited for it.
  const order =
    mended && isGate(mended) ? mended.order : (queued.at(-1)?.order ?? 0) + 1;
  const hurried = queued.filter(
    other =>
      write.urgent &&
      isHeld(other) &&
      other.record.ticketId === write.record.ticketId,
  );

  return [
    ...taken,
    ...(mended ? [dropWrite(mended)] : []),
    ...hurried.map(released).map(putWrite),
    putWrite({
      ...write,
      order,
      state: held ? 'held' : 'pending',
      draft: draft && {
        ...draft,
        value: rowsOf(tables, draftTable(draft.kind)).get(draft.id),
      },
    }),
  ];
};

// Writes for one ticket, or to one record, keep their order.
const chainsOf = ({ collection, record }) => [
  `${collection}/${keyOf(collection, record)}`,
  ...(record.ticketId ? [`ticket/${record.ticketId}`] : []),
];

/** The writes that may go now, in order. If any are urgent, they go alone. */
export const sendable = tables => {
  const refusedGates = [];
  const heldChains = new Set();
  const ready = [];

  for (const write of writesOf(tables).filter(isUnsent)) {
    const chains = chainsOf(write);
    if (isRefused(write)) {
      if (isGate(write)) refusedGates.push(write);
    } else if (isHeld(write) || chains.some(chain => heldChains.has(chain))) {
      chains.forEach(chain => heldChains.add(chain));
    } else if (
      !isEvent(write) ||
      !refusedGates.some(gate => isSameVisit(gate, write))
    ) {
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
