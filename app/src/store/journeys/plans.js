// Parts of a `save` plan, so that a ticket's step and its journey are saved together.
// The recorder follows whichever journey these leave recording.
import { toMs } from '@fieldjob/domain/dates';
import { JOURNEY } from './selectors';

export const keepPlan = journey => ({
  drafts: [{ kind: JOURNEY, id: journey.id, value: journey }],
});

export const startPlan = ({ id, type, ticketId }, now) =>
  keepPlan({
    id,
    type,
    ticketId,
    startedAt: new Date(now).toISOString(),
    distanceMeters: 0,
    state: 'recording',
  });

// The phone's clock may have been put back on the way.
export const stopPlan = (journey, now) =>
  keepPlan({
    ...journey,
    endedAt: new Date(Math.max(now, toMs(journey.startedAt))).toISOString(),
    state: 'saved',
  });

export const resumePlan = ({ endedAt, ...journey }) =>
  keepPlan({ ...journey, state: 'recording' });

export const discardPlan = id => ({
  drafts: [{ kind: JOURNEY, id }],
  routes: [{ journeyId: id, points: [] }],
});
