// Parts of a `save` plan, shared by the steps and the notes.
import { visitOf } from '@fieldjob/domain/ticketStatus';
import { startPlan, stopPlan } from '../journeys/plans';
import { selectActiveJourney } from '../journeys/selectors';
import { RECORDS_DRIVES, selectRemembered } from './memory';
import { selectOthersInHand } from './selectors';

/** Joins plans into one, leaving out any that are falsy. */
export const together = (...plans) => {
  const whole = {};
  for (const [part, items] of plans.filter(Boolean).flatMap(Object.entries)) {
    whole[part] = [...(whole[part] ?? []), ...items];
  }
  return whole;
};

export const visitWrite = (collection, ticket, fields) => ({
  collection,
  record: { ...fields, ticketId: ticket.id, visit: visitOf(ticket) },
});

export const noteWrite = (ticket, fields) =>
  visitWrite('ticketNotes', ticket, { ...fields, ticketStatus: ticket.status });

export const drivePlan = (ticket, { now, newId }) =>
  startPlan({ id: newId(), type: 'work', ticketId: ticket.id }, now);

/**
 * What goes with moving a ticket to `to`, or with resuming it there. One job is
 * in hand at a time, and a journey lasts only as long as the drive to its job.
 */
export const focusPlan = (state, ticket, { to, pausesOthers }, tap) => {
  const paused = pausesOthers ? selectOthersInHand(state, ticket) : [];
  const left = to === 'on_site' ? [...paused, ticket] : paused;
  const journey = selectActiveJourney(state);
  const stops = left.some(({ id }) => id === journey?.ticketId);
  const starts =
    to === 'travelling' &&
    (stops || !journey) &&
    selectRemembered(state, RECORDS_DRIVES);
  const pause = other =>
    noteWrite(other, { id: tap.newId(), kind: 'paused', at: tap.at });

  return together(
    { writes: paused.map(pause) },
    stops && stopPlan(journey, tap.now),
    starts && drivePlan(ticket, tap),
  );
};

/** The moment of a tap, and a source of ids, for the plans above. */
export const tapOf = ({ clock, newId }) => {
  const now = clock.now();
  return { now, at: new Date(now).toISOString(), newId };
};
