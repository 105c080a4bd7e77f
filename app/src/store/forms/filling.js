// A form on screen is its draft, or the blank one that `openForm` gave until
// something is entered. These selectors take either as `form`.
import { shownFields } from '@fieldjob/domain/forms/answers';
import { checkField } from '@fieldjob/domain/forms/checkSubmission';
import { sectionsOf } from '@fieldjob/domain/forms/filling';
import { offeredHazards } from '@fieldjob/domain/forms/hazards';
import { stopCauses } from '@fieldjob/domain/forms/risk';
import { checkOdometer } from '@fieldjob/domain/forms/vehicleCheck';
import { onCurrentVisit } from '@fieldjob/domain/ticketStatus';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectDraft } from '../drafts';
import { NONE } from '../memo';
import { selectRecord, selectTicketRecords } from '../records';
import { FORM_DRAFT, selectTemplateOf } from './selectors';
import { selectLastOdometer } from './vehicles';

// Every keystroke makes a new draft, so only the latest answers are worth keeping.
const latestOnly = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** The answers as they stand, also while a form just submitted leaves the screen. */
export const selectFormDraft = (state, form) =>
  selectDraft(state, FORM_DRAFT, form.id) ??
  selectRecord(state, 'submissions', form.id) ??
  form;

const selectOdometerFloor = (state, { vehicleId }) =>
  vehicleId && selectLastOdometer(state, vehicleId);

const progressOf = (fields, unfinished) => {
  const required = fields.filter(field => field.required);
  return {
    done: required.filter(({ key }) => !unfinished.has(key)).length,
    total: required.length,
  };
};

/** All that follows from a draft's answers, worked out once for each change. */
export const selectFilling = createSelector(
  [selectTemplateOf, selectFormDraft, selectOdometerFloor],
  (template, draft, lastOdometer) => {
    const fields = shownFields(template, draft.values);
    const causes = stopCauses(template, draft);
    const gaps = [
      ...(lastOdometer ? checkOdometer(draft.values, { lastOdometer }) : []),
      ...fields.flatMap(field => checkField(template, field, draft)),
    ];
    const unfinished = new Set(gaps.map(problem => problem.field));
    return {
      draft,
      fields,
      causes,
      // A stop may be submitted as it stands.
      problems: causes.length > 0 ? NONE : gaps,
      progress: progressOf(fields, unfinished),
      sections: sectionsOf(fields).map(section => ({
        ...section,
        progress: progressOf(section.fields, unfinished),
      })),
    };
  },
  latestOnly,
);

/** This visit's assessments and then the site's earlier visits, newest first. */
const selectEarlier = createSelector(
  [
    (state, { ticketId }) => selectRecord(state, 'tickets', ticketId),
    (state, { ticketId }) =>
      selectTicketRecords(state, 'submissions', ticketId),
  ],
  (ticket, submissions) =>
    ticket
      ? [
          ...onCurrentVisit(ticket, submissions).reverse(),
          ...(ticket.siteHistory ?? []),
        ]
      : NONE,
);

/** Earlier hazards that the engineer has neither confirmed nor ruled out. */
export const selectHazardOffers = createSelector(
  [selectTemplateOf, selectFormDraft, selectEarlier],
  (template, draft, earlier) =>
    offeredHazards(template, draft, earlier).filter(
      ({ hazard }) => !draft.ruledOut?.includes(hazard.name),
    ),
  latestOnly,
);

/** The site's latest stop on an earlier visit: `{at, reason}`. */
export const selectEarlierStop = (state, { ticketId }) =>
  selectRecord(state, 'tickets', ticketId)
    ?.siteHistory?.find(visit => visit.stops.length > 0)
    ?.stops.at(-1);
