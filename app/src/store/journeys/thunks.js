import { changeJourney, checkJourney } from '@fieldjob/domain/journeys';
import { routeMeters, routeOf, routePoints } from '@fieldjob/domain/route';
import { discardDraft, putDraft } from '../drafts';
import { readPoints } from '../points';
import { save, saving } from '../save';
import { startPlan, stopPlan } from './plans';
import {
  isSaved,
  JOURNEY,
  selectActiveJourney,
  selectJourneyDraft,
} from './selectors';

/** Does nothing while another journey is recording. */
export const startJourney =
  ({ type, ticketId }) =>
  (dispatch, getState, { clock, newId }) =>
    dispatch(
      save(
        state =>
          !selectActiveJourney(state) && {
            problems: checkJourney({ type, ticketId }),
            ...startPlan({ id: newId(), type, ticketId }, clock.now()),
          },
      ),
    );

export const stopJourney =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(
      save(state => {
        const journey = selectActiveJourney(state);
        return journey && stopPlan(journey, clock.now());
      }),
    );

export const editJourney = (id, changes) =>
  putDraft(JOURNEY, id, journey =>
    isSaved(journey) ? changeJourney(journey, changes) : journey,
  );

export const deleteJourney = id => discardDraft(JOURNEY, id);

/** Resolves with a journey's points, less the wrong fixes and the drift. */
export const loadRoute = id => async dispatch => {
  const route = routeOf(await dispatch(readPoints(id)));
  return { points: routePoints(route), distanceMeters: routeMeters(route) };
};

/** The samples give way to the route's points. Resolves with whether it was saved. */
export const submitJourney = id => async dispatch => {
  const route = await dispatch(saving(() => dispatch(loadRoute(id))));
  if (!route) return false;
  const { saved } = await dispatch(
    save(state => {
      const journey = selectJourneyDraft(state, id);
      if (!isSaved(journey)) return null;
      const record = { ...journey, ...route, state: 'submitted' };
      const draft = { kind: JOURNEY, id };
      return { writes: [{ collection: 'journeys', record, draft }] };
    }),
  );
  return saved;
};
