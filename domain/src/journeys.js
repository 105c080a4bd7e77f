import { toMs } from './dates.js';
import { LIMITS } from './limits.js';
import { groupThousands } from './text.js';
import { found, problem } from './problems.js';
import { pathMeters } from './route.js';

export const JOURNEY_TYPES = ['work', 'private'];

export const isRecording = journey => journey.state === 'recording';

export const canLinkTicket = journey => journey.type === 'work';

// Making a journey private takes its ticket away.
export const changeJourney = (journey, changes) => {
  const { ticketId, ...rest } = { ...journey, ...changes };
  return ticketId && canLinkTicket(rest) ? { ...rest, ticketId } : rest;
};

export const journeyDurationMs = (journey, now) =>
  Math.max(0, toMs(journey.endedAt ?? now) - toMs(journey.startedAt));

export const metersByType = journeys => {
  const totals = { work: 0, private: 0 };
  for (const { type, distanceMeters } of journeys)
    totals[type] += distanceMeters;
  return totals;
};

export const checkJourney = journey =>
  found(
    journey.ticketId &&
      !canLinkTicket(journey) &&
      problem('private_journey_linked', 'ticketId'),
    journey.endedAt &&
      toMs(journey.endedAt) < toMs(journey.startedAt) &&
      problem('journey_ends_before_start', 'endedAt'),
    journey.points?.length > LIMITS.journeyPoints &&
      problem('journey_too_long', 'points', {
        max: groupThousands(LIMITS.journeyPoints),
      }),
  );

// `journeys` are the engineer's own: at least the one that is recording, and this one's earlier copy if there is one.
export const checkRecording = (journey, { journeys }) =>
  isRecording(journey)
    ? found(
        journeys.some(
          other => other.id === journey.id && !isRecording(other),
        ) && problem('journey_ended', 'state'),
        journeys.some(other => other.id !== journey.id && isRecording(other)) &&
          problem('already_recording', 'state'),
      )
    : [];

// What the office may have: a private journey's distance alone, and a work journey measured from its own points.
export const journeyForOffice = journey => {
  const points = journey.type === 'work' ? (journey.points ?? []) : [];
  const distanceMeters =
    points.length > 1 ? pathMeters(points) : (journey.distanceMeters ?? 0);
  return { ...journey, points, distanceMeters };
};
