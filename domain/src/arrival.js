// Getting to the site: how near, how late, and whether an arrival needs explaining.
import { toMs } from './dates.js';
import { ARRIVAL_OFFER_METERS, isFarFromSite, metersFromSite } from './geo.js';

// As the crow flies, about 25 mph: roads wind, and towns are slow.
const METERS_PER_MS = 0.011;

// A fix that is vaguer than the ring cannot say that it is inside it.
export const isNearSite = (ticket, fix) =>
  metersFromSite(ticket, fix) <= ARRIVAL_OFFER_METERS &&
  fix.accuracy <= ARRIVAL_OFFER_METERS;

/**
 * `missed`, `atRisk` or undefined, for a ticket whose site is yet to be reached.
 * The engineer's own ETA, until it passes, is trusted over a guess from `position`.
 */
export const windowWarning = (ticket, { now, etaAt, position }) => {
  if (ticket.status !== 'assigned' && ticket.status !== 'travelling')
    return undefined;
  const closesAt = toMs(ticket.scheduledEnd);
  if (now > closesAt) return 'missed';
  if (isNearSite(ticket, position)) return undefined;
  const arrivesAt =
    toMs(etaAt) > now
      ? toMs(etaAt)
      : now + metersFromSite(ticket, position) / METERS_PER_MS;
  return arrivesAt > closesAt ? 'atRisk' : undefined;
};

// The arrival among a visit's `events` that was far from the site, until one of its `notes` says why.
export const unexplainedArrival = (ticket, events, notes) =>
  events.find(
    event =>
      event.to === 'on_site' &&
      isFarFromSite(ticket, event) &&
      !notes.some(note => note.eventId === event.id),
  );
