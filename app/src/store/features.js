import { announceSync } from './announceSync';
import { recordJourneys } from './journeys/recorder';
import { announceMessages } from './messages/announce';
import { openThreadReducer } from './messages/slice';
import { stayReachable } from './messages/stayReachable';
import { prepareLists } from './prepareLists';
import { followDrive } from './status/followDrive';
import { statusReducer } from './status/slice';
import { followOffice } from './tickets/followOffice';

/** The features' own slices, for state that is not saved. */
export const reducers = {
  status: statusReducer,
  openThread: openThreadReducer,
};

/** What runs while an engineer is signed in: each is `(store, deps) => stop`. */
export const services = [
  recordJourneys,
  followDrive,
  followOffice,
  announceMessages,
  announceSync,
  stayReachable,
  prepareLists,
];
