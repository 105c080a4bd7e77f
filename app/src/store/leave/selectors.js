import { createSelector } from '@reduxjs/toolkit';
import { selectDraft } from '../drafts';
import { selectRecords } from '../records';

/** One request is written at a time. */
export const LEAVE_DRAFT = { kind: 'leave', id: 'request' };

export const selectLeaveDraft = state =>
  selectDraft(state, LEAVE_DRAFT.kind, LEAVE_DRAFT.id);

/** Earliest first. */
export const selectLeaveRequests = createSelector(
  [state => selectRecords(state, 'leave')],
  requests =>
    [...requests].sort((a, b) => a.startDate.localeCompare(b.startDate)),
);
