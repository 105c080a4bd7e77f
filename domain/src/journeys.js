import { toMs } from './dates.js';
import { LIMITS } from './limits.js';
import { found, problem } from './problems.js';
import { pathMeters } from './route.js';

export const JOURNEY_TYPES = ['work', 'private'];

export const canLinkTicket = journey => journey.type === 'work';

export const checkJourney = journey =>
  found(
    journey.ticketId &&
      !canLinkTicket(journey) &&
      problem('private_journey_linked', 'ticketId'),
    journey.endedAt &&
      toMs(journey.endedAt) < toMs(journey.startedAt) &&
      problem('journey_ends_before_start', 'endedAt'),
    journey.points?.length > LIMITS.journeyPoints &&
      problem('journey_too_long', 'points', { max: LIMITS.journeyPoints }),
  );

// What the office may have: a private journey's distance alone, and a work journey measured from its own points.
export const journeyForOffice = journey => {
  const points = journey.type === 'work' ? (journey.points ?? []) : [];
  const distanceMeters =
    points.length > 1 ? pathMeters(points) : (journey.distanceMeters ?? 0);
  return { ...journey, points, distanceMeters };
};
