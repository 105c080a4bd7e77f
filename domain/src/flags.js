// Why a record needs the office's attention.
import { MINUTE_MS } from './dates.js';
import { hasFailedItem } from './forms/vehicleCheck.js';
import { isFarFromSite } from './geo.js';
import { found } from './problems.js';

export const FLAGS = [
  'stop',
  'failed_check',
  'declined',
  'no_access',
  'parts_needed',
  'far_from_site',
  'conflict',
  'late',
  'wrong_clock',
];

export const isClockWrong = clockSkewMs =>
  Math.abs(clockSkewMs) > 2 * MINUTE_MS;

// Whether the office has cancelled, reissued or reassigned the visit that evidence is for.
export const isVisitWithdrawn = (ticket, visit) =>
  visit !== ticket.visit || ticket.status === 'cancelled';

export const noteFlags = note => found(FLAGS.includes(note.kind) && note.kind);

export const eventFlags = (event, ticket) =>
  found(
    event.to === 'on_site' && isFarFromSite(ticket, event) && 'far_from_site',
  );

export const submissionFlags = (submission, template) =>
  found(
    submission.outcome === 'stop' && 'stop',
    hasFailedItem(template, submission.values) && 'failed_check',
  );
