// A `visits` record is the server's own note of a visit that has ended.
import { siteIdOf } from '../store/collections.js';

export const visitId = (ticketId, visit) => `${ticketId}#${visit}`;

/** `ending` is completed, cancelled, reissued or reassigned. */
export function endVisit(changes, ticket, ending, finishedAt = changes.now) {
  changes.save('visits', {
    id: visitId(ticket.id, ticket.visit),
    ticketId: ticket.id,
    visit: ticket.visit,
    engineerId: ticket.assignedEngineerId,
    siteId: siteIdOf(ticket),
    reference: ticket.reference,
    description: ticket.description,
    ending,
    finishedAt,
  });
}

/** Evidence that comes after its visit ended must still reach the site's history. */
export function revisit(changes, { ticketId, visit }) {
  const ended = changes.get('visits', visitId(ticketId, visit));
  if (ended) changes.save('visits', ended);
}

export function closeTicket({ siteHistory, ...ticket }, status, closedAt) {
  return { ...ticket, status, closedAt };
}

/** The numbers of a ticket's visits that were this engineer's, in order. */
export function visitsBy(changes, ticket, engineerId) {
  const numbers = Array.from({ length: ticket.visit }, (_, index) => index + 1);
  return numbers.filter(visit =>
    visit === ticket.visit
      ? ticket.assignedEngineerId === engineerId
      : changes.get('visits', visitId(ticket.id, visit))?.engineerId ===
        engineerId,
  );
}
