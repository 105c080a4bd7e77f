import { isOpen, onCurrentVisit } from '@fieldjob/domain/ticketStatus';
import { visitTotals } from '@fieldjob/domain/visitTotals';
import { createSelector } from '@reduxjs/toolkit';
import { selectRefusedWrites } from '../outbox';
import { selectTicketRecords } from '../records';
import { selectRows } from '../tables';

const recordsOf = collection => (state, ticket) =>
  selectTicketRecords(state, collection, ticket.id);

const entriesOf = (collection, records = []) =>
  records.map(record => ({
    key: record.id ?? `office-${record.sequence}`,
    collection,
    record,
  }));

/**
 * A ticket's steps, notes and office changes, as `{key, collection, record}`.
 * They are in the server's order and then the outbox's, never by the clock.
 */
export const selectTimeline = createSelector(
  [
    (state, ticket) => ticket,
    recordsOf('statusEvents'),
    recordsOf('ticketNotes'),
    state => selectRows(state, 'outbox'),
    selectRefusedWrites,
  ],
  (ticket, events, notes, outbox, refused) => {
    const queued = new Map(
      [...outbox.values()].map(({ record, order }) => [record.id, order]),
    );
    const withRefused = (collection, records) =>
      entriesOf(collection, [
        ...records,
        ...refused
          .filter(write => write.collection === collection)
          .map(write => ({ ...write.record, applied: false }))
          .filter(record => record.ticketId === ticket.id),
      ]);
    const sequenceOf = ({ record }) =>
      record.sequence ?? Number.MAX_SAFE_INTEGER;

    return [
      ...withRefused('statusEvents', events),
      ...withRefused('ticketNotes', notes),
      ...entriesOf('officeChanges', ticket.officeChanges),
    ].sort(
      (a, b) =>
        sequenceOf(a) - sequenceOf(b) || queued.get(a.key) - queued.get(b.key),
    );
  },
);

/** `{travelMs, onSiteMs, workMs}` for this visit. They stop growing when it ends. */
export const selectVisitTotals = createSelector(
  [(state, ticket) => ticket, selectTimeline, (state, ticket, now) => now],
  (ticket, timeline, now) => {
    const records = onCurrentVisit(
      ticket,
      timeline.map(entry => entry.record),
    ).filter(record => record.applied !== false);
    const isRunning = isOpen(ticket) && !ticket.removed;
    return visitTotals(
      records,
      isRunning ? now : (ticket.closedAt ?? records.at(-1)?.at),
    );
  },
);
