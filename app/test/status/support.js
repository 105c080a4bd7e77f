import { nextStatus } from '@fieldjob/domain/ticketStatus';
import { selectRecord } from '../../src/store/records';
import { takeStep } from '../../src/store/status/thunks';
import { addTicketNote } from '../../src/store/ticketNotes/thunks';
import { act } from '../support/work';

/** Where `reach(phone, 0)` of the driving helpers is. */
export const AT_ORIGIN = { siteLat: 53, siteLng: -1.5 };

export const shown = (phone, { id }) =>
  phone.select(selectRecord, 'tickets', id);

/** Taps the ticket's main button, or with `to` another step's. */
export const tap = (phone, ticket, to) => {
  const seen = shown(phone, ticket);
  return act(phone, takeStep(seen, to ?? nextStatus(seen)));
};

export const addNote = (phone, ticket, kind, fields) =>
  act(
    phone,
    addTicketNote({ ticketId: ticket.id, kind, body: 'Why', ...fields }),
  );
