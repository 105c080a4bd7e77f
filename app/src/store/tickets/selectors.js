import { nextJob, sortTickets, workOfDay } from '@fieldjob/domain/schedule';
import { changedDetails, isNew } from '@fieldjob/domain/ticketChanges';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { createSelector } from '@reduxjs/toolkit';
import { allDrafts } from '../../sync/tables';
import { selectLocal } from '../drafts';
import { selectStandingStops } from '../forms/selectors';
import { selectJourneyDraft } from '../journeys/selectors';
import { listOf, NONE, stable } from '../memo';
import { selectTicketNotices } from '../notices';
import { selectTicketSyncState } from '../outbox';
import { selectPastRecords } from '../past';
import { selectCurrentRecords, selectRecord, selectRecords } from '../records';
import { selectRows } from '../tables';
import { selectHold, selectVisitNotes } from '../ticketNotes/selectors';

/** A changed ticket's details as they were, kept until the engineer has looked. */
export const FORMER_DETAILS = 'formerDetails';

const selectRemoved = createSelector(
  [state => selectRows(state, 'tickets')],
  rows => listOf(rows).filter(ticket => ticket.removed),
);

const selectRemovedWithWork = state => {
  const removed = selectRemoved(state);
  if (removed.length === 0) return NONE;
  // The drive there is saved as a draft, but is found under Mileage.
  const drafted = new Set(
    allDrafts(state.tables)
      .filter(draft => !selectJourneyDraft(state, draft.id))
      .map(draft => draft.ticketId),
  );
  const hasWork = ({ id }) =>
    drafted.has(id) || selectTicketSyncState(state, id) !== 'synced';
  return stable('removedWithWork', removed.filter(hasWork));
};

/** The engineer's tickets, and any taken from them that still hold a draft or unsent work. */
export const selectListedTickets = createSelector(
  [state => selectRecords(state, 'tickets'), selectRemovedWithWork],
  (tickets, removed) => [...tickets, ...removed],
);

/** How many tickets an expense or a journey is offered. */
export const LINKABLE = 40;

const selectLatestPast = createSelector(
  [state => selectPastRecords(state, 'tickets')],
  tickets => sortTickets(tickets, 'time').slice(-LINKABLE),
);

/** The tickets among which are the nearest in time. */
export const selectLinkableTickets = createSelector(
  [selectLatestPast, state => selectCurrentRecords(state, 'tickets')],
  (past, current) => [...past, ...current],
);

export const selectTicket = (state, id) => selectRecord(state, 'tickets', id);

export const selectWorkOfDay = createSelector(
  [state => selectCurrentRecords(state, 'tickets'), (state, day) => day],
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

/** How many things stand at the top of a ticket for the engineer to read. */
export const selectAlertCount = (state, ticket) =>
  [
    ...selectTicketNotices(state).filter(each => each.ticketId === ticket.id),
    ...selectStandingStops(state, ticket),
    selectHold(state, ticket),
    selectFormerDetails(state, ticket.id),
  ].filter(Boolean).length;
