import { SECOND_MS } from '@fieldjob/domain/dates';
import { STEPS, visitOf } from '@fieldjob/domain/ticketStatus';

import { positionFields, saveWithFix } from '../fixes/saveWithFix';
import { selectStepProblems } from '../forms/selectors';
import { discardPlan, resumePlan, stopPlan } from '../journeys/plans';
import { selectActiveJourney, selectJourneyDraft } from '../journeys/selectors';
import { selectRecord } from '../records';
import { save } from '../save';
import {
  KNOWS_ABOUT_LOCATION,
  LAST_DRIVE,
  RECORDS_DRIVES,
  rememberPlan,
  selectRemembered,
} from './memory';
import { drivePlan, focusPlan, tapOf, together, visitWrite } from './plans';
import {
  selectIsDrivingTo,
  selectIsUndoOpen,
  selectLastStep,
  selectUndoableStep,
} from './selectors';
import { restEnded, stepTaken, stepUndone, undoClosed } from './slice';

const UNDO_MS = 10 * SECOND_MS;
const REST_MS = 600;

// An app killed during the wait never learns why no fix came.
const eventFields = (fix, failure = 'timeout') => ({
  ...positionFields(fix),
  noFixReason: fix ? undefined : failure,
});

/** The buttons rest just after they change, so a double tap cannot take the next step. */
const restAfter =
  action =>
  (dispatch, getState, { clock }) => {
    dispatch(action);
    clock.after(REST_MS, () => dispatch(restEnded()));
  };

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

const journeysAround = (before, after) => ({
  idBefore: selectActiveJourney(before)?.id,
  idAfter: selectActiveJourney(after)?.id,
  lastDriveId: selectRemembered(before, LAST_DRIVE),
});

const undoJourneysPlan = (state, { ticketId, journeys }) => {
  const { idBefore, idAfter, lastDriveId } = journeys;
  const active = selectActiveJourney(state);
  // Accepting the offer that followed the tap counts as part of it.
  const isTheTaps = active?.ticketId === ticketId && active.id !== idBefore;
  if (active && !isTheTaps) return null;
  const stopped = idBefore !== idAfter && selectJourneyDraft(state, idBefore);
  return together(
    active && discardPlan(active.id),
    stopped && resumePlan(stopped),
    rememberPlan(LAST_DRIVE, lastDriveId),
  );
};

/**
 * Moves a ticket, as the engineer saw it, on to `to`: the next status, or
 * `on_site` for "Already here". Nothing happens if it has moved meanwhile, so a
 * double tap makes one event. Resolves with `{saved, problems}`.
 */
export const takeStep = (seen, to) => (dispatch, getState, deps) => {
  const tap = tapOf(deps);
  const stepId = tap.newId();
  let before;

  const decide = state => {
    const ticket = selectRecord(state, 'tickets', seen.id);
    if (!isUnchanged(seen, ticket)) return null;
    before = state;
    const pausesOthers = ticket.status === 'assigned';
    return together(
      { release: selectLastStep(state)?.clientIds ?? [] },
      focusPlan(state, ticket, { to, pausesOthers }, tap),
      stepsPlan(state, ticket, to, tap),
    );
  };

  const onSaved = clientIds => {
    dispatch(
      restAfter(
        stepTaken({
          id: stepId,
          ticketId: seen.id,
          reference: seen.reference,
          to,
          clientIds,
          journeys: journeysAround(before, getState()),
        }),
      ),
    );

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

/** Takes back all that the last step's tap did, if it is not too late. */
export const undoStep = () => dispatch => {
  const decide = state => {
    const step = selectUndoableStep(state);
    return (
      step &&
      together({ withdraw: step.clientIds }, undoJourneysPlan(state, step))
    );
  };
  return dispatch(save(decide, () => dispatch(restAfter(stepUndone()))));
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
          rememberPlan(RECORDS_DRIVES, isWanted),
          isWanted
            ? canStart && drivePlan(ticket, tap)
            : journey?.ticketId === ticket.id && stopPlan(journey, tap.now),
        );
      }),
    );
  };

export const noteLocationExplained = () =>
  save(rememberPlan(KNOWS_ABOUT_LOCATION, true));
