import { STARTER_SIGN_OFF } from '#domain/forms/starterTemplates';
import { isOpen } from '#domain/ticketStatus';
import { normaliseEmail } from '../auth/signIn.js';
import { reject } from '../errors.js';
import { handOverTickets } from '../tickets/handOver.js';
import { changeTicket } from '../tickets/officeChanges.js';
import { refreshSiteHistory } from '../tickets/siteHistory.js';
import { closeTicket } from '../tickets/visits.js';
import { findAccounts } from './engineers.js';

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

export const tickets = {
  load,
  resolve,
  keep,
  build: ({ changes, patch }, sent, stored) =>
    stored ? changeTicket(changes, stored, sent, patch) : create(changes, sent),
  async finish({ changes }) {
    await handOverTickets(changes);
    await refreshSiteHistory(changes);
  },
};
