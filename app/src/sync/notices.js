import { isUnsent, writesOf } from './outbox';
import { localTable, put, rowsOf } from './tables';

// "Ticket changed by office". A conflict and a pull can both bring word of one
// change, so a notice remembers the change, and the unsent writes that it covers.
export const TICKET_NOTICE = 'ticketNotice';

const noticeOf = (tables, ticketId) =>
  rowsOf(tables, localTable(TICKET_NOTICE)).get(ticketId);

const changeOf = ({ updatedAt, removed }) =>
  removed ? `removed after ${updatedAt}` : updatedAt;

/** The changes that raise a notice for the ticket as the office now has it. */
export const noticeChange = (tables, ticket) => {
  const change = changeOf(ticket);
  if (noticeOf(tables, ticket.id)?.change === change) return [];
  const { id: ticketId, reference } = ticket;
  const covers = writesOf(tables)
    .filter(write => isUnsent(write) && write.record.ticketId === ticketId)
    .map(write => write.clientId);
  const notice = { ticketId, reference, change, covers };
  return [put(localTable(TICKET_NOTICE), ticketId, notice)];
};

/** The server leaves `ticket` out when it is no longer this engineer's. */
export const noticeConflict = (tables, { clientId, record }, ticket) => {
  const { ticketId: id } = record;
  if (noticeOf(tables, id)?.covers.includes(clientId)) return [];
  const known = rowsOf(tables, 'tickets').get(id);
  return noticeChange(tables, ticket ?? { ...known, id, removed: true });
};
