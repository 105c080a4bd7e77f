import { finaliseSubmission } from '@fieldjob/domain/forms/checkSubmission';
import {
  hazardNamed,
  withHazard,
  withoutHazard,
} from '@fieldjob/domain/forms/hazards';
import { fixForTap } from '@fieldjob/domain/geo';
import { found, problem } from '@fieldjob/domain/problems';
import { isBlank } from '@fieldjob/domain/text';
import { visitOf } from '@fieldjob/domain/ticketStatus';
import { discardDraft, putDraft, selectDraft } from '../drafts';
import { stopPlan } from '../journeys/plans';
import { selectActiveJourney } from '../journeys/selectors';
import { selectRecord, selectTemplate } from '../records';
import { save } from '../save';
import { selectIsDrivingTo } from '../status/selectors';
import { selectFilling, selectFormDraft } from './filling';
import {
  FORM_DRAFT,
  selectFormLock,
  selectOpenDraft,
  selectTemplateOf,
} from './selectors';

const isClosed = (state, form) =>
  selectFormLock(state, form) || selectRecord(state, 'submissions', form.id);

/**
 * Gives the draft to carry on with, or a blank form on the newest version of
 * the template. Nothing is saved until something is entered.
 */
export const openForm =
  ({ draftId, templateId, ticketId, vehicleId }) =>
  (dispatch, getState, { newId }) => {
    const state = getState();
    if (draftId) return selectDraft(state, FORM_DRAFT, draftId);
    const ticket = selectRecord(state, 'tickets', ticketId);
    const visit = ticket && visitOf(ticket);
    const target = { templateId, ticketId, vehicleId, visit };
    return (
      selectOpenDraft(state, target) ?? {
        ...target,
        id: newId(),
        templateVersion: selectTemplate(state, templateId)?.version,
        values: {},
        hazards: [],
        ruledOut: [],
      }
    );
  };

const editForm = (form, change) => (dispatch, getState) => {
  const state = getState();
  if (isClosed(state, form)) return null;
  const draft = selectFormDraft(state, form);
  const changed = change(draft, selectTemplateOf(state, form));
  return dispatch(putDraft(FORM_DRAFT, form.id, changed));
};

export const answerField = (form, key, value) =>
  editForm(form, draft => ({
    ...draft,
    values: { ...draft.values, [key]: value },
  }));

export const putHazard = (form, hazard) =>
  editForm(form, (draft, template) => withHazard(template, draft, hazard));

/** Gives the field's hazard of that name, having added it if it is new. */
export const nameHazard = (form, field, name) => (dispatch, getState) => {
  const draft = selectFormDraft(getState(), form);
  const hazard = hazardNamed(field, draft, name);
  if (!draft.hazards.includes(hazard)) dispatch(putHazard(form, hazard));
  return hazard;
};

export const removeHazard = (form, hazard) =>
  editForm(form, draft => withoutHazard(draft, hazard));

export const ruleOutHazard = (form, { name }) =>
  editForm(form, draft => ({ ...draft, ruledOut: [...draft.ruledOut, name] }));

export const deleteFormDraft = form => discardDraft(FORM_DRAFT, form.id);

// An engineer who stops a job on the way there may well drive home.
const endDrivePlan = (state, ticketId, now) => {
  const journey = selectActiveJourney(state);
  const isDrive =
    selectIsDrivingTo(state, ticketId) && journey?.ticketId === ticketId;
  return isDrive && stopPlan(journey, now);
};

const send =
  (form, { stopReason, problemsOf }) =>
  (dispatch, getState, { clock, location }) => {
    const now = clock.now();
    const { t, ...position } = fixForTap(location.recentFixes(), now) ?? {};
    return dispatch(
      save(state => {
        if (isClosed(state, form)) return null;
        const { ruledOut, ...draft } = selectFormDraft(state, form);
        const record = finaliseSubmission(selectTemplateOf(state, form), {
          ...draft,
          ...position,
          stopReason,
          state: 'submitted',
          submittedAt: new Date(now).toISOString(),
        });
        const isStop = record.outcome === 'stop';
        return {
          ...(isStop && endDrivePlan(state, form.ticketId, now)),
          problems: problemsOf(state),
          writes: [
            {
              collection: 'submissions',
              record,
              draft: { kind: FORM_DRAFT, id: form.id },
              urgent: isStop,
            },
          ],
        };
      }),
    );
  };

/** Resolves with `{saved, problems}`. It never waits for a position. */
export const submitForm = form =>
  send(form, { problemsOf: state => selectFilling(state, form).problems });

/** Submits an assessment as a stop, with whatever has been answered so far. */
export const stopJob = (form, stopReason) =>
  send(form, {
    stopReason,
    problemsOf: () =>
      found(isBlank(stopReason) && problem('reason_required', 'stopReason')),
  });
