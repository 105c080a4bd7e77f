import { eventFlags } from '#domain/flags';
import { metersFromSite } from '#domain/geo';
import { checkStep, nextStatus } from '#domain/ticketStatus';
import { problem } from '#domain/problems';
import { assertValid } from '../../errors.js';
import { closeTicket, endVisit, revisit } from '../../tickets/visits.js';
import { assertRepeat } from '../sender.js';

const CONFLICT = {
  outcome: 'conflict',
  code: 'ticket_changed',
  message: 'Ticket changed by office',
};

/** Whether the step may be taken. It is refused if the office is not to blame. */
function passesGates(changes, ticket, to) {
  const context = {
    templateOf: id => changes.get('templates', id),
    submissions: changes
      .all('submissions')
      .filter(form => form.ticketId === ticket.id)
      .sort((a, b) => a.sequence - b.sequence),
  };
  const problems = checkStep(ticket, to, context);
  if (!problems.length) return true;
  const passedEarlierGates = ticket.officeChanges.some(
    ({ visit, earlierTemplateIds: requiredTemplateIds }) =>
      visit === ticket.visit &&
      requiredTemplateIds &&
      !checkStep({ ...ticket, requiredTemplateIds }, to, context).length,
  );
  if (!passedEarlierGates) assertValid(problems);
  return false;
}

function advance(changes, ticket, { to, at }) {
  if (to !== 'completed')
    return changes.save('tickets', { ...ticket, status: to });
  // A phone's clock may run ahead, but a visit cannot end in the future.
  endVisit(changes, ticket, 'completed', at < changes.now ? at : changes.now);
  return changes.save('tickets', closeTicket(ticket, to, changes.now));
}

export function statusEvents(sender, event, stored) {
  if (stored) {
    assertRepeat(stored, event);
    return stored.applied ? undefined : CONFLICT;
  }
  const { changes, engineer } = sender;
  const { from, to } = event;
  const { ticket, visits } = sender.ticket(event.ticketId);
  if (to !== nextStatus({ status: from })) {
    assertValid([problem('illegal_step', 'to', { from, to })]);
  }

  const visit = event.visit ?? visits.at(-1);
  const applied =
    ticket.assignedEngineerId === engineer.id &&
    ticket.visit === visit &&
    ticket.status === from &&
    passesGates(changes, ticket, to);
  const saved = sender.save(
    'statusEvents',
    {
      ...event,
      visit,
      applied,
      distanceFromSiteMeters: metersFromSite(ticket, event),
    },
    [...eventFlags(event, ticket), !applied && 'conflict'],
  );
  if (!applied) {
    revisit(changes, saved);
    return CONFLICT;
  }
  advance(changes, ticket, event);
}
