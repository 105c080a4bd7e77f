import { DAY_MS, localDate } from '@fieldjob/domain/dates';
import { isOpenEntry } from '@fieldjob/domain/timeEntries';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft, selectLocal } from '../drafts';
import { selectCurrentRecords, selectRecords } from '../records';

export const NOTE = 'timeEntryNote';
export const CONFIRMATION = 'longShiftConfirmed';

const selectEntriesSince = createSelector(
  [state => selectRecords(state, 'timeEntries'), (state, day) => day],
  (entries, day) =>
    entries.filter(entry => isOpenEntry(entry) || entry.clockOut >= day),
);

/** At least the entries that ran into the last so many days. Years of others are passed over as text, unparsed. */
export const selectRecentEntries = (state, now, days) =>
  selectEntriesSince(state, localDate(now - (days + 1) * DAY_MS));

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
