// What the office did to a ticket, and whether the engineer has seen it.
import { isOpen, visitOf } from './ticketStatus.js';

// A ticket's details as an engineer thinks of them, the most pressing first.
const DETAILS = {
  window: ['scheduledStart', 'scheduledEnd'],
  address: ['siteAddress'],
  pin: ['siteLat', 'siteLng'],
  priority: ['priority'],
  customer: ['customerName'],
  contact: ['contactName', 'contactPhone'],
  access: ['accessNotes'],
  description: ['description'],
  forms: ['requiredTemplateIds'],
  reference: ['reference'],
};

export const detailsOf = ticket =>
  Object.fromEntries(
    Object.values(DETAILS)
      .flat()
      .map(field => [field, ticket[field]]),
  );

export const changedDetails = (before, after) =>
  Object.keys(DETAILS).filter(name =>
    DETAILS[name].some(
      field => String(before[field] ?? '') !== String(after[field] ?? ''),
    ),
  );

/**
 * `new`, `changed`, `cancelled`, `reissued` or `reassigned`, from the server's copies of a ticket
 * (undefined while it is not this engineer's). The engineer's own steps, and history, are no news.
 */
export const newsOf = (before, after) => {
  if (!after) return before && isOpen(before) ? 'reassigned' : undefined;
  if (!isOpen(after)) {
    const isCalledOff =
      after.status === 'cancelled' && before && isOpen(before);
    return isCalledOff ? 'cancelled' : undefined;
  }
  if (!before) return 'new';
  if (visitOf(before) !== visitOf(after)) return 'reissued';
  return changedDetails(before, after).length > 0 ? 'changed' : undefined;
};

const isSeen = note => note.kind === 'seen';

export const isNew = (ticket, visitNotes) =>
  ticket.status === 'assigned' && !visitNotes.some(isSeen);

// The office is told once on each visit, and again after each change of its own. An unsent note has no sequence.
export const needsSeenNote = (ticket, visitNotes) => {
  const changedAt = ticket.officeChanges?.at(-1)?.sequence ?? 0;
  return (
    isOpen(ticket) &&
    !visitNotes.some(
      note => isSeen(note) && (note.sequence ?? Infinity) > changedAt,
    )
  );
};
