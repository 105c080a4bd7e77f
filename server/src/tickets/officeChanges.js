// What follows when the office edits, cancels, reissues or reassigns a ticket.
import { OFFICE_SCHEMAS } from '#domain/schemas/office';
import { isOpen } from '#domain/ticketStatus';
import { reject } from '../errors.js';
import { siteIdOf } from '../store/collections.js';
import { isSame } from '../store/records.js';
import { closeTicket, endVisit, visitId } from './visits.js';

const KEPT_OFFICE_CHANGES = 20;

const DETAILS = Object.keys(OFFICE_SCHEMAS.tickets.properties).filter(
  field =>
    !['id', 'status', 'assignedEngineerId', 'engineerEmail'].includes(field),
);

function withOfficeChange(changes, ticket, what) {
  const entry = {
    at: changes.now,
    sequence: changes.nextSequence(),
    visit: ticket.visit,
  };
  const officeChanges = [...ticket.officeChanges, { ...entry, ...what }];
  return {
    ...ticket,
    officeChanges: officeChanges.slice(-KEPT_OFFICE_CHANGES),
  };
}

function withDetails(changes, stored, sent) {
  const fields = DETAILS.filter(field => !isSame(stored[field], sent[field]));
  if (!fields.length) return stored;
  const ticket = { ...stored };
  for (const field of fields) ticket[field] = sent[field];
  if (siteIdOf(ticket) !== siteIdOf(stored)) ticket.siteHistory = undefined;
  // Lets a push tell a gate that the office moved from one that was skipped.
  const earlierTemplateIds = fields.includes('requiredTemplateIds')
    ? stored.requiredTemplateIds
    : undefined;
  return withOfficeChange(changes, ticket, {
    kind: 'changed',
    fields,
    earlierTemplateIds,
  });
}

function onNewVisit(changes, ticket, stored, assignedEngineerId) {
  const kind =
    assignedEngineerId === stored.assignedEngineerId
      ? 'reissued'
      : 'reassigned';
  if (!changes.get('visits', visitId(stored.id, stored.visit))) {
    endVisit(
      changes,
      stored,
      isOpen(stored) ? kind : stored.status,
      stored.closedAt,
    );
  }
  const { closedAt, ...reopened } = ticket;
  const visit = ticket.visit + 1;
  return withOfficeChange(
    changes,
    { ...reopened, assignedEngineerId, status: 'assigned', visit },
    { kind },
  );
}

function cancelled(changes, ticket) {
  endVisit(changes, ticket, 'cancelled');
  return withOfficeChange(
    changes,
    closeTicket(ticket, 'cancelled', changes.now),
    { kind: 'cancelled' },
  );
}

export function changeTicket(changes, stored, sent, patch) {
  const isReissue = patch?.status === 'assigned';
  const isCancellation = sent.status === 'cancelled' && isOpen(stored);
  if (sent.status !== stored.status && !isReissue && !isCancellation) {
    reject(
      'status',
      `status: the office cannot take a ticket from ${stored.status} to ${sent.status}`,
    );
  }
  let ticket = withDetails(changes, stored, sent);
  if (isReissue || sent.assignedEngineerId !== stored.assignedEngineerId) {
    ticket = onNewVisit(changes, ticket, stored, sent.assignedEngineerId);
  }
  return isCancellation ? cancelled(changes, ticket) : ticket;
}
