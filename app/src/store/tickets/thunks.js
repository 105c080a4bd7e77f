import {
  changedDetails,
  detailsOf,
  needsSeenNote,
} from '@fieldjob/domain/ticketChanges';
import { putLocal } from '../drafts';
import { save } from '../save';
import { noteWrite, tapOf } from '../status/plans';
import { selectVisitNotes } from '../ticketNotes/selectors';
import { notificationIdOf } from './notifications';
import { FORMER_DETAILS, selectTicket } from './selectors';

/** Tells the office that a ticket was opened, if it does not know yet. */
export const markSeen = ticketId => (dispatch, getState, deps) => {
  const { at, newId } = tapOf(deps);
  deps.notifications.cancelNotification(notificationIdOf(ticketId));

  return dispatch(
    save(state => {
      const ticket = selectTicket(state, ticketId);
      if (!ticket || ticket.removed) return null;
      return needsSeenNote(ticket, selectVisitNotes(state, ticket))
        ? { writes: [noteWrite(ticket, { id: newId(), kind: 'seen', at })] }
        : null;
    }),
  );
};

/** Clears the changes up to the ticket as it was `shown`. Any that came later stay. */
export const markChangesRead = shown => (dispatch, getState) => {
  const ticket = selectTicket(getState(), shown.id);
  const hasMore = ticket && changedDetails(shown, ticket).length > 0;
  return dispatch(
    putLocal(FORMER_DETAILS, shown.id, hasMore ? detailsOf(shown) : undefined),
  );
};
