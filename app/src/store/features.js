import { recordJourneys } from './journeys/recorder';

/** The features' own slices, for state that is not saved. */
export const reducers = {};

/** What runs while an engineer is signed in: each is `(store, deps) => stop`. */
export const services = [recordJourneys];
