import { selectDraft, selectDrafts } from '../drafts';

/** A journey is a draft while it is recording or saved, and a record once submitted. */
export const JOURNEY = 'journey';

export const isRecording = journey => journey.state === 'recording';

/** The journey that is recording, with its live `distanceMeters`. */
export const selectActiveJourney = state =>
  selectDrafts(state, JOURNEY).find(isRecording);

export const selectJourneyDraft = (state, id) =>
  selectDraft(state, JOURNEY, id);
