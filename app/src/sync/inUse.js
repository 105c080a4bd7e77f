import { TICKET_NOTICE } from './notices';
import { allDrafts, localTable, valuesOf } from './tables';

/** The ids of the records and tickets that a draft, a write or an open notice names. */
export const idsInUse = tables =>
  new Set(
    [
      ...allDrafts(tables),
      ...valuesOf(tables, 'outbox').map(write => write.record),
      ...valuesOf(tables, localTable(TICKET_NOTICE)).filter(n => !n.dismissed),
    ].flatMap(work => [work.id, work.ticketId]),
  );
