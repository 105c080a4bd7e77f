// How each collection's records are keyed, found and shared.
import { toMs } from '#domain/dates';
import { isRecording } from '#domain/journeys';
import { siteKey } from '#domain/sites';
import { isOpen } from '#domain/ticketStatus';
import { sha256 } from '../auth/secrets.js';

/** The viewer of what the whole company sees. No engineer's id is empty. */
export const EVERYONE = '';

export const versionId = (templateId, version) => `${templateId}@${version}`;

export const siteIdOf = ticket => sha256(siteKey(ticket));

export const keyOf = (collection, record) =>
  collection === 'templateVersions'
    ? versionId(record.id, record.version)
    : record.id;

// When a record stopped being of use on a phone. A ticket's timeline, forms and
// thread go by their ticket instead.
const CLOSED_AT = {
  tickets: ticket => ticket.closedAt,
  submissions: form => form.receivedAt,
  expenses: expense => expense.decidedAt,
  timeEntries: entry => entry.clockOut,
  journeys: journey =>
    !isRecording(journey) && (journey.endedAt ?? journey.startedAt),
  leave: leave =>
    leave.status !== 'pending' &&
    Math.max(toMs(leave.endDate), toMs(leave.decidedAt ?? leave.receivedAt)),
};

export function columnsOf(collection, record) {
  const closedAt = CLOSED_AT[collection]?.(record);
  const isTicket = collection === 'tickets';
  const hasOwnClosing = !(collection === 'submissions' && record.ticketId);
  return {
    engineerId: record.engineerId ?? record.assignedEngineerId ?? null,
    ticketId: record.ticketId ?? null,
    siteId: isTicket && isOpen(record) ? siteIdOf(record) : null,
    flagged: record.flags?.length && !record.handled ? 1 : null,
    closedAt: closedAt && hasOwnClosing ? toMs(closedAt) : null,
  };
}

const everyone = () => [EVERYONE];
const author = record => [record.engineerId];
const authorAndHolder = (record, ticket) => [
  record.engineerId,
  ticket.assignedEngineerId,
];

// Vehicles follow each engineer's `vehicleIds`. The rest are the server's own.
const VIEWERS = {
  engineers: engineer => [engineer.id],
  tickets: ticket => [ticket.assignedEngineerId],
  templateVersions: everyone,
  documents: everyone,
  articles: everyone,
  messages: (message, ticket) => [
    ticket?.assignedEngineerId ?? message.engineerId,
  ],
  statusEvents: (event, ticket) =>
    event.applied ? authorAndHolder(event, ticket) : author(event),
  ticketNotes: authorAndHolder,
  submissions: author,
  expenses: author,
  journeys: author,
  timeEntries: author,
  leave: author,
};

/** Who sees a record, given the ticket that it belongs to, if any. */
export const viewersOf = (collection, record, ticket) =>
  VIEWERS[collection]?.(record, ticket) ?? [];
