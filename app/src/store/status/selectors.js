import { unexplainedArrival } from '@fieldjob/domain/arrival';
import { isUnderWay, onCurrentVisit } from '@fieldjob/domain/ticketStatus';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectIsHeld } from '../outbox';
import {
  selectCurrentRecords,
  selectRecord,
  selectTicketRecords,
} from '../records';
import { selectHold, selectVisitNotes } from '../ticketNotes/selectors';

export const selectLastStep = state => state.status.lastStep;
export const selectIsUndoOpen = state => state.status.isUndoOpen;

/** True just after a tap, when another is likely to be the same finger again. */
export const selectIsResting = state => state.status.isResting;

/** The last step, while it is still on the phone and the office has not overtaken it. */
export const selectUndoableStep = state => {
  const step = selectLastStep(state);
  const ticket = selectRecord(state, 'tickets', step?.ticketId);
  const isUndoable =
    selectIsUndoOpen(state) &&
    step.clientIds.every(id => selectIsHeld(state, id)) &&
    ticket?.status === step.to &&
    !ticket.removed;
  return isUndoable ? step : null;
};

const isInHand = (state, ticket) =>
  isUnderWay(ticket) && !ticket.removed && !selectHold(state, ticket);

export const selectIsDrivingTo = (state, ticketId) => {
  const ticket = selectRecord(state, 'tickets', ticketId);
  return ticket?.status === 'travelling' && isInHand(state, ticket);
};

const underWay = weakMapMemoize(tickets => tickets.filter(isUnderWay));

/** The tickets that setting off for this one, or resuming it, would pause. */
export const selectOthersInHand = (state, ticket) =>
  underWay(selectCurrentRecords(state, 'tickets')).filter(
    other => other.id !== ticket.id && isInHand(state, other),
  );

/** The steps of this visit that stand. */
export const selectVisitEvents = (state, ticket) =>
  onCurrentVisit(
    ticket,
    selectTicketRecords(state, 'statusEvents', ticket.id),
  ).filter(event => event.applied !== false);

export const selectUnexplainedArrival = (state, ticket) =>
  ticket.status === 'on_site'
    ? unexplainedArrival(
        ticket,
        selectVisitEvents(state, ticket),
        selectVisitNotes(state, ticket),
      )
    : undefined;
