import { localDate } from '@fieldjob/domain/dates';
import { isRecording, metersByType } from '@fieldjob/domain/journeys';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectDraft, selectDrafts } from '../drafts';
import { groupBy } from '../groupBy';
import { stable } from '../memo';
import { selectRecord, selectRecords, selectTicketRecords } from '../records';

/** A journey is a draft while it is recording or saved, and a record once submitted. */
export const JOURNEY = 'journey';

export const isSaved = journey => journey?.state === 'saved';

// Every instant is written in one form, so they compare as text.
const newestFirst = journeys =>
  journeys.sort(
    ({ startedAt: a }, { startedAt: b }) => Number(a < b) - Number(a > b),
  );

/** The journey that is recording, with its live `distanceMeters`. */
export const selectActiveJourney = state =>
  selectDrafts(state, JOURNEY).find(isRecording);

export const selectJourneyDraft = (state, id) =>
  selectDraft(state, JOURNEY, id);

export const selectJourney = (state, id) =>
  selectJourneyDraft(state, id) ?? selectRecord(state, 'journeys', id);

export const selectSavedJourneys = state =>
  stable('saved', selectDrafts(state, JOURNEY).filter(isSaved));

export const selectTicketJourneys = (state, ticketId) =>
  stable(
    'ticketJourneys',
    newestFirst([
      ...selectDrafts(state, JOURNEY).filter(own => own.ticketId === ticketId),
      ...selectTicketRecords(state, 'journeys', ticketId),
    ]),
  );

const monthOf = weakMapMemoize(journey =>
  localDate(journey.startedAt).slice(0, 'YYYY-MM'.length),
);

/** Finished journeys as `{month, journeys, meters: {work, private}}`, newest first. */
export const selectJourneyMonths = createSelector(
  [selectSavedJourneys, state => selectRecords(state, 'journeys')],
  (saved, submitted) => {
    const months = groupBy(newestFirst([...saved, ...submitted]), monthOf);
    return [...months].map(([month, journeys]) => ({
      month,
      journeys,
      meters: metersByType(journeys),
    }));
  },
);
