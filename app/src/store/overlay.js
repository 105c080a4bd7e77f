import { visitOf } from '@fieldjob/domain/ticketStatus';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { isChangeable } from '../sync/collections';
import { inOrder, isStanding } from '../sync/outbox';
import { stable } from './memo';

// Each of these gives the same object again for the same inputs.
const asRecord = weakMapMemoize((record, stored, engineerId, conflict) => ({
  engineerId,
  ...stored,
  ...record,
  ...(conflict && { applied: false }),
}));
const withStatus = weakMapMemoize((ticket, status) => ({ ...ticket, status }));
const withReader = weakMapMemoize((message, engineerId) => ({
  ...message,
  readBy: [...(message.readBy ?? []), engineerId],
}));

const liveWrites = weakMapMemoize(outbox =>
  inOrder(outbox).filter(write => isStanding(write) && !write.settled),
);

const afterEvent = (ticket, { record, conflict }) => {
  if (conflict) {
    return conflict.ticket?.updatedAt > ticket?.updatedAt
      ? conflict.ticket
      : undefined;
  }
  const applies =
    ticket?.status === record.from && visitOf(record) === visitOf(ticket);
  return applies ? withStatus(ticket, record.to) : undefined;
};

// The record of `collection` as a write leaves it, if the write changes one.
const afterWrite = (write, { collection, rows, current, engineerId }) => {
  const { record } = write;
  if (write.collection === collection) {
    const stored = rows.get(record.id);
    return stored && !isChangeable(collection)
      ? undefined
      : asRecord(record, stored, engineerId, write.conflict);
  }
  if (write.collection === 'statusEvents' && collection === 'tickets') {
    return afterEvent(current(record.ticketId), write);
  }
  if (write.collection === 'messageReads' && collection === 'messages') {
    const message = current(record.messageId);
    return message && !message.readBy?.includes(engineerId)
      ? withReader(message, engineerId)
      : undefined;
  }
  return undefined;
};

/** The records of a collection that the engineer's own writes add or change. */
export const overlayOf = weakMapMemoize(
  (outbox, rows, collection, engineerId) => {
    const changed = new Map();
    const current = id => changed.get(id) ?? rows.get(id);
    const context = { collection, rows, current, engineerId };
    for (const write of liveWrites(outbox)) {
      const record = afterWrite(write, context);
      if (record) changed.set(record.id, record);
    }
    return stable('overlay', [...changed.values()]);
  },
);
