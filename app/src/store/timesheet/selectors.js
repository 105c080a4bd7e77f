import { isOpenEntry } from '@fieldjob/domain/timeEntries';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft, selectLocal } from '../drafts';
import { selectCurrentRecords, selectRecords } from '../records';

export const NOTE = 'timeEntryNote';
export const CONFIRMATION = 'longShiftConfirmed';

export const selectTimeEntries = state => selectRecords(state, 'timeEntries');

export const selectCurrentEntries = state =>
  selectCurrentRecords(state, 'timeEntries');

export const selectOpenEntry = createSelector([selectCurrentEntries], entries =>
  entries.find(isOpenEntry),
);

/** What has been typed for the open entry, but not yet sent. */
export const selectTypedNote = (state, id) =>
  selectDraft(state, NOTE, id)?.text;

export const selectConfirmedAt = (state, id) =>
  selectLocal(state, CONFIRMATION, id);
