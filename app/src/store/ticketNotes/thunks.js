import { checkTicketNote } from '@fieldjob/domain/ticketNotes';
import { visitOf } from '@fieldjob/domain/ticketStatus';
import { saveWithFix } from '../fixes/saveWithFix';
import { selectRecord } from '../records';
import { save } from '../save';

export const noteWrite = (ticket, fields) => ({
  collection: 'ticketNotes',
  record: {
    ...fields,
    ticketId: ticket.id,
    visit: visitOf(ticket),
    ticketStatus: ticket.status,
  },
});

/**
 * Resolves with `{saved, problems}`. With `withPosition` the note is saved at
 * once, and sent when it has a fix. `draft` is the `{kind, id}` that it came from.
 */
export const addTicketNote =
  ({ id, ticketId, body, withPosition, draft, ...fields }) =>
  (dispatch, getState, { clock, newId }) => {
    const note = {
      ...fields,
      id: id ?? newId(),
      body: body?.trim() || undefined,
      at: new Date(clock.now()).toISOString(),
    };
    const decide = state => {
      const ticket = selectRecord(state, 'tickets', ticketId);
      return (
        ticket && {
          problems: checkTicketNote(note),
          writes: [{ ...noteWrite(ticket, note), draft }],
        }
      );
    };
    return dispatch(withPosition ? saveWithFix(decide) : save(decide));
  };
