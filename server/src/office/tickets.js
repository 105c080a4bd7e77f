import { STARTER_SIGN_OFF } from '#domain/forms/starterTemplates';
import { OFFICE_SCHEMAS } from '#domain/schemas/office';
import { isOpen } from '#domain/ticketStatus';
import { normaliseEmail } from '../auth/signIn.js';
import { reject } from '../errors.js';
import { siteIdOf } from '../store/collections.js';
import { isSame } from '../store/records.js';
import { handOverTickets } from '../tickets/handOver.js';
import { refreshSiteHistory } from '../tickets/siteHistory.js';
import { closeTicket, endVisit, visitId } from '../tickets/visits.js';
import { findAccounts } from './engineers.js';

const KEPT_OFFICE_CHANGES = 20;

const DETAILS = Object.keys(OFFICE_SCHEMAS.tickets.properties).filter(
  field =>
    !['id', 'status', 'assignedEngineerId', 'engineerEmail'].includes(field),
);

async function load({ changes }, sent) {
  const emails = sent.map(ticket => ticket.engineerEmail).filter(Boolean);
  const accounts = await findAccounts(changes.db, emails.map(normaliseEmail));
  const own = accounts.filter(
    account => account.companyId === changes.companyId,
  );
  await changes.load(
    'engineers',
    'id',
    sent.map(ticket => ticket.assignedEngineerId),
  );
  await changes.load(
    'templates',
    'id',
    sent.flatMap(ticket => ticket.requiredTemplateIds),
  );
  const closed = changes.all('tickets').filter(ticket => !isOpen(ticket));
  await changes.load(
    'visits',
    'ticketId',
    closed.map(ticket => ticket.id),
  );
  return {
    engineerIdByEmail: new Map(own.map(row => [row.email, row.engineerId])),
  };
}

function engineerIdFor(
  { changes, engineerIdByEmail },
  { assignedEngineerId, engineerEmail },
) {
  if (engineerEmail) {
    return (
      engineerIdByEmail.get(normaliseEmail(engineerEmail)) ??
      reject(
        'engineerEmail',
        `engineerEmail: no engineer has the e-mail "${engineerEmail}"`,
      )
    );
  }
  if (!assignedEngineerId) {
    reject(
      'assignedEngineerId',
      'assignedEngineerId or engineerEmail is required',
    );
  }
  if (!changes.get('engineers', assignedEngineerId)) {
    reject(
      'assignedEngineerId',
      `assignedEngineerId: there is no engineer "${assignedEngineerId}"`,
    );
  }
  return assignedEngineerId;
}

/** Without a sign-off a ticket could never complete. */
function templateIdsFor({ changes }, { requiredTemplateIds }) {
  const kinds = requiredTemplateIds.map(
    id =>
      changes.get('templates', id)?.kind ??
      reject(
        'requiredTemplateIds',
        `requiredTemplateIds: there is no template "${id}"`,
      ),
  );
  const signOff = kinds.includes('sign_off') ? [] : [STARTER_SIGN_OFF.id];
  return [...new Set([...requiredTemplateIds, ...signOff])];
}

function resolve(context, sent) {
  if (sent.scheduledEnd < sent.scheduledStart) {
    reject('scheduledEnd', 'scheduledEnd cannot be before scheduledStart');
  }
  const { engineerEmail, ...ticket } = sent;
  return {
    ...ticket,
    status: sent.status ?? 'assigned',
    assignedEngineerId: engineerIdFor(context, sent),
    requiredTemplateIds: templateIdsFor(context, sent),
  };
}

function keep({ status }, stored) {
  if (stored.status !== 'assigned') {
    return {
      status: stored.status,
      assignedEngineerId: stored.assignedEngineerId,
    };
  }
  return status === 'cancelled' ? {} : { status: stored.status };
}

function create({ now }, ticket) {
  const created = { ...ticket, visit: 1, officeChanges: [] };
  // A ticket that arrives already closed is history, and closed when it was due.
  const closedAt = ticket.scheduledEnd < now ? ticket.scheduledEnd : now;
  return isOpen(ticket)
    ? created
    : closeTicket(created, ticket.status, closedAt);
}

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

function change(changes, stored, sent, patch) {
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

export const tickets = {
  load,
  resolve,
  keep,
  build: ({ changes, patch }, sent, stored) =>
    stored ? change(changes, stored, sent, patch) : create(changes, sent),
  async finish({ changes }) {
    await handOverTickets(changes);
    await refreshSiteHistory(changes);
  },
};
