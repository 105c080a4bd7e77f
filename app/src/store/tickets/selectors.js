import { nextJob, workOfDay } from '@fieldjob/domain/schedule';
import { changedDetails, isNew } from '@fieldjob/domain/ticketChanges';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocal } from '../drafts';
import { selectStandingStops } from '../forms/selectors';
import { selectTicketSyncState } from '../outbox';
import { selectRecord, selectRecords } from '../records';
import { selectHold, selectVisitNotes } from '../ticketNotes/selectors';

/** A changed ticket's details as they were, kept until the engineer has looked. */
export const FORMER_DETAILS = 'formerDetails';

export const selectTickets = state => selectRecords(state, 'tickets');

export const selectTicket = (state, id) => selectRecord(state, 'tickets', id);

export const selectWorkOfDay = createSelector(
  [selectTickets, (state, day) => day],
  workOfDay,
);

export const selectNextJob = (state, day) =>
  nextJob(selectWorkOfDay(state, day), ticket => selectHold(state, ticket));

export const selectFormerDetails = (state, ticketId) =>
  selectLocal(state, FORMER_DETAILS, ticketId);

const selectNews = (state, ticket) => {
  if (isNew(ticket, selectVisitNotes(state, ticket))) return 'new';
  const former = selectFormerDetails(state, ticket.id);
  return former && changedDetails(former, ticket).length > 0
    ? 'changed'
    : undefined;
};

/** What marks a ticket beside its status. Compare the answers shallowly. */
export const selectTicketMarks = (state, ticket) => ({
  sync: selectTicketSyncState(state, ticket.id),
  ...(isOpen(ticket) &&
    !ticket.removed && {
      news: selectNews(state, ticket),
      hold: selectHold(state, ticket)?.kind,
      isStopped: selectStandingStops(state, ticket).length > 0,
    }),
});
