import { SECOND_MS } from '@fieldjob/domain/dates';
import { STEPS, visitOf } from '@fieldjob/domain/ticketStatus';
import { putLocal } from '../drafts';
import { positionFields, saveWithFix } from '../fixes/saveWithFix';
import { selectStepProblems } from '../forms/selectors';
import { discardPlan, resumePlan, stopPlan } from '../journeys/plans';
import { selectActiveJourney, selectJourneyDraft } from '../journeys/selectors';
import { selectRecord } from '../records';
import { save } from '../save';
import { drivePlan, focusPlan, tapOf, together, visitWrite } from './plans';
import {
  MEMORY,
  selectIsDrivingTo,
  selectIsUndoOpen,
  selectLastStep,
  selectUndoableStep,
} from './selectors';
import { restBegan, restEnded, stepTaken, undoClosed } from './slice';

export const UNDO_MS = 10 * SECOND_MS;
const REST_MS = 600;

// An app killed during the wait never learns why no fix came.
const eventFields = (fix, failure = 'timeout') => ({
  ...positionFields(fix),
  noFixReason: fix ? undefined : failure,
});

const isUnchanged = (seen, current) =>
  current?.status === seen.status &&
  visitOf(current) === visitOf(seen) &&
  !current.removed;

const stepsPlan = (state, ticket, to, { at, newId }) => {
  const path = STEPS.slice(STEPS.indexOf(ticket.status), STEPS.indexOf(to) + 1);
  const steps = path.slice(1).map((end, i) => ({ from: path[i], to: end }));
  return {
    problems: steps.flatMap(step =>
      selectStepProblems(state, { ...ticket, status: step.from }, step.to),
    ),
    writes: steps.map(step =>
      visitWrite('statusEvents', ticket, { ...step, id: newId(), at }),
    ),
  };
};

/**
 * Moves a ticket, as the engineer saw it, on to `to`: the next status, or
 * `on_site` for "Already here". Nothing happens if it has moved meanwhile, so a
 * double tap makes one event. Resolves with `{saved, problems}`.
 */
export const takeStep = (seen, to) => (dispatch, getState, deps) => {
  const tap = tapOf(deps);
  const stepId = tap.newId();
  let journeyBefore;

  const decide = state => {
    const ticket = selectRecord(state, 'tickets', seen.id);
    if (!isUnchanged(seen, ticket)) return null;
    journeyBefore = selectActiveJourney(state);
    const pausesOthers = ticket.status === 'assigned';
    return together(
      { release: selectLastStep(state)?.clientIds ?? [] },
      focusPlan(state, ticket, { to, pausesOthers }, tap),
      stepsPlan(state, ticket, to, tap),
    );
  };

  const onSaved = clientIds => {
    dispatch(
      stepTaken({
        id: stepId,
        ticketId: seen.id,
        reference: seen.reference,
        to,
        clientIds,
        journeyIdBefore: journeyBefore?.id,
      }),
    );
    deps.clock.after(REST_MS, () => dispatch(restEnded()));
    deps.clock.after(UNDO_MS, () => dispatch(undoClosed(stepId)));
  };

  return dispatch(
    saveWithFix(decide, {
      toFields: eventFields,
      onSaved,
      holdWhile: selectIsUndoOpen,
    }),
  );
};

const undoJourneysPlan = (state, { ticketId, journeyIdBefore }) => {
  const active = selectActiveJourney(state);
  if (active?.id === journeyIdBefore) return null;
  // One that was begun from Mileage since the tap is not the tap's to undo.
  if (active && active.ticketId !== ticketId) return null;
  const stopped = selectJourneyDraft(state, journeyIdBefore);
  return together(
    active && discardPlan(active.id),
    stopped && resumePlan(stopped),
  );
};

/** Takes back all that the last step's tap did, if it is not too late. */
export const undoStep =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(restBegan());
    clock.after(REST_MS, () => dispatch(restEnded()));
    return dispatch(
      save(state => {
        const step = selectUndoableStep(state);
        return (
          step &&
          together({ withdraw: step.clientIds }, undoJourneysPlan(state, step))
        );
      }),
    );
  };

/** Starts or stops recording the drive to a ticket, and does the same in future. */
export const chooseToRecordDrives =
  (ticket, isWanted) => (dispatch, getState, deps) => {
    const tap = tapOf(deps);
    return dispatch(
      save(state => {
        const journey = selectActiveJourney(state);
        const canStart = !journey && selectIsDrivingTo(state, ticket.id);
        return together(
          { locals: [{ kind: MEMORY, id: 'recordsDrives', value: isWanted }] },
          isWanted
            ? canStart && drivePlan(ticket, tap)
            : journey?.ticketId === ticket.id && stopPlan(journey, tap.now),
        );
      }),
    );
  };

export const noteLocationExplained = () =>
  putLocal(MEMORY, 'knowsAboutLocation', true);
