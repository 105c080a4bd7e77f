import { isUnsent, writesOf } from './outbox';
import { localTable, put, rowsOf } from './tables';

export const TICKET_NOTICE = 'ticketNotice';

/**
 * Raises "Ticket changed by office". The notice remembers which unsent writes
 * it speaks for, so that their conflicts cannot raise it again once dismissed.
 */
export const putTicketNotice = (tables, ticketId) =>
  put(localTable(TICKET_NOTICE), ticketId, {
    ticketId,
    reference: rowsOf(tables, 'tickets').get(ticketId)?.reference,
    covers: writesOf(tables)
      .filter(write => isUnsent(write) && write.record.ticketId === ticketId)
      .map(write => write.clientId),
  });

export const noticeConflict = (tables, { clientId, record: { ticketId } }) => {
  const notice = rowsOf(tables, localTable(TICKET_NOTICE)).get(ticketId);
  return notice?.covers.includes(clientId)
    ? []
    : [putTicketNotice(tables, ticketId)];
};
