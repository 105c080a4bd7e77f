import { lockOf } from '@fieldjob/domain/forms/filling';
import { STARTER_ASSESSMENT } from '@fieldjob/domain/forms/starterAssessment';
import {
  checkStep,
  standingStops,
  visitOf,
} from '@fieldjob/domain/ticketStatus';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft, selectDrafts } from '../drafts';
import { selectUploadState } from '../media';
import { stable } from '../memo';
import { selectSyncState, selectUnsentWrite } from '../outbox';
import {
  selectLatestTemplates,
  selectRecord,
  selectTemplate,
  selectTicketRecords,
} from '../records';

export const FORM_DRAFT = 'form';

const theTicket = (state, ticket) => ticket;

export const selectTicketSubmissions = (state, ticket) =>
  selectTicketRecords(state, 'submissions', ticket.id);

/** The version that a draft or a submission was made on. */
export const selectTemplateOf = (state, form) =>
  selectTemplate(state, form.templateId, form.templateVersion);

/** What stands between a ticket and the status `to`, as this phone sees it. */
export const selectStepProblems = createSelector(
  [
    theTicket,
    (state, ticket, to) => to,
    selectLatestTemplates,
    selectTicketSubmissions,
  ],
  (ticket, to, templates, submissions) =>
    checkStep(ticket, to, { templateOf: id => templates.get(id), submissions }),
);

export const selectStandingStops = createSelector(
  [theTicket, selectTicketSubmissions],
  standingStops,
);

/** The id of the template whose stop blocks the step `to`, if one does. */
export const selectStoppedOn = (state, ticket, to) =>
  selectStepProblems(state, ticket, to).find(
    ({ code }) => code === 'job_stopped',
  )?.params.templateId;

/** The drafts of a ticket, on any visit, or of a vehicle. */
export const selectDraftsFor = (state, { ticketId, vehicleId }) =>
  stable(
    'formDrafts',
    selectDrafts(state, FORM_DRAFT).filter(
      draft => draft.ticketId === ticketId && draft.vehicleId === vehicleId,
    ),
  );

/** The draft that opening this template on this visit or vehicle goes back to. */
export const selectOpenDraft = (state, target) =>
  selectDraftsFor(state, target).find(
    draft =>
      draft.templateId === target.templateId &&
      visitOf(draft) === visitOf(target),
  );

export const selectFormLock = (state, form) =>
  form.ticketId && lockOf(selectRecord(state, 'tickets', form.ticketId), form);

/** Why the server turned a draft away, if it did: `{code, message}`. */
export const selectRefusal = (state, form) =>
  selectUnsentWrite(state, 'submissions', form.id)?.problem;

/** The assessment that "Stop the job" is recorded on. */
export const selectStopTemplate = (state, ticket) =>
  [...(ticket.requiredTemplateIds ?? []), STARTER_ASSESSMENT.id]
    .map(id => selectTemplate(state, id))
    .find(template => template?.kind === 'risk_assessment');

export const selectHasDraft = (state, form) =>
  selectDraft(state, FORM_DRAFT, form.id) !== undefined;

/** How far a submission has got: waiting, uploading, uploadFailed or received. */
export const selectDelivery = (state, { id, mediaIds }) => {
  if (selectSyncState(state, 'submissions', id) !== 'synced') return 'waiting';
  const uploads = mediaIds.map(mediaId => selectUploadState(state, mediaId));
  if (uploads.includes('failed') || uploads.includes('discarded'))
    return 'uploadFailed';
  return uploads.every(upload => upload === 'done') ? 'received' : 'uploading';
};
