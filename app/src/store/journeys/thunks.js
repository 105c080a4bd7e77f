import { checkJourney } from '@fieldjob/domain/journeys';
import { save } from '../save';
import { startPlan, stopPlan } from './plans';
import { selectActiveJourney } from './selectors';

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
