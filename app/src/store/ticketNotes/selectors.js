import { holdOf } from '@fieldjob/domain/ticketNotes';
import { onCurrentVisit } from '@fieldjob/domain/ticketStatus';
import { selectTicketRecords } from '../records';

const selectNotes = (state, ticket) =>
  selectTicketRecords(state, 'ticketNotes', ticket.id);

/** The note that has the ticket paused, declined or waiting, if any. */
export const selectHold = (state, ticket) =>
  holdOf(ticket, selectNotes(state, ticket));

export const selectVisitNotes = (state, ticket) =>
  onCurrentVisit(ticket, selectNotes(state, ticket));

/** The latest ETA or "running late" of this visit. */
export const selectEta = (state, ticket) =>
  selectVisitNotes(state, ticket)
    .filter(note => note.kind === 'eta')
    .pop();
