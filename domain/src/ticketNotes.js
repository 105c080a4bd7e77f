import { LIMITS } from './limits.js';
import { found, problem } from './problems.js';
import { isBlank } from './text.js';
import { isOpen, onCurrentVisit } from './ticketStatus.js';

export const NOTE_KINDS = [
  'seen',
  'accepted',
  'declined',
  'eta',
  'note',
  'correction',
  'paused',
  'resumed',
  'no_access',
  'parts_needed',
];

export const HOLD_KINDS = ['paused', 'declined', 'no_access', 'parts_needed'];

const KINDS_NEEDING_REASON = [
  'declined',
  'correction',
  'no_access',
  'parts_needed',
];

export const checkTicketNote = ({ kind, body, etaAt, runningLate, mediaIds }) =>
  found(
    !NOTE_KINDS.includes(kind) && problem('not_an_option', 'kind'),
    KINDS_NEEDING_REASON.includes(kind) &&
      isBlank(body) &&
      problem('reason_required', 'body'),
    kind === 'note' &&
      isBlank(body) &&
      !mediaIds?.length &&
      problem('note_empty', 'body'),
    kind === 'eta' &&
      !etaAt &&
      !runningLate &&
      isBlank(body) &&
      problem('eta_required', 'etaAt'),
    mediaIds?.length > LIMITS.photosPerField &&
      problem('too_many_items', 'mediaIds', { max: LIMITS.photosPerField }),
  );

// The note that has the ticket on hold, if any. `resumed`, the next step or a new visit ends it. `notes` are in push order.
export const holdOf = (ticket, notes) => {
  const last = onCurrentVisit(ticket, notes)
    .filter(note => note.kind === 'resumed' || HOLD_KINDS.includes(note.kind))
    .pop();
  const isHeld =
    last &&
    last.kind !== 'resumed' &&
    last.ticketStatus === ticket.status &&
    isOpen(ticket);
  return isHeld ? last : undefined;
};

// The notes that an engineer can add to manage a ticket. `visitNotes` are this visit's, in push order.
export const notesOnOffer = (ticket, visitNotes) => {
  if (!isOpen(ticket) || ticket.removed) return ['note'];
  const hold = holdOf(ticket, visitNotes);
  const isWaiting = ticket.status === 'assigned';
  const canDecline = isWaiting || ticket.status === 'travelling';
  const answer = visitNotes
    .filter(note => note.kind === 'accepted' || note.kind === 'declined')
    .pop();
  return found(
    isWaiting && !hold && answer?.kind !== 'accepted' && 'accepted',
    'note',
    !isWaiting && !hold && 'paused',
    hold?.kind !== 'no_access' && 'no_access',
    hold?.kind !== 'parts_needed' && 'parts_needed',
    canDecline && hold?.kind !== 'declined' && 'declined',
  );
};
