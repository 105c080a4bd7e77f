import { selectLocal } from '../drafts';

const KIND = 'statusMemory';

/** Whether Start travel records a journey. Undefined until the engineer says. */
export const RECORDS_DRIVES = 'recordsDrives';
export const KNOWS_ABOUT_LOCATION = 'knowsAboutLocation';
/** The id of the latest journey that was a drive to a ticket's site. */
export const LAST_DRIVE = 'lastDrive';

export const selectRemembered = (state, name) => selectLocal(state, KIND, name);

export const rememberPlan = (name, value) => ({
  locals: [{ kind: KIND, id: name, value }],
});
