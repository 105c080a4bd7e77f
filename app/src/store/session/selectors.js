import { selectRows } from '../tables';

/** starting, failed (saved data could not be read), otherTab, signedOut or signedIn. */
export const selectSessionStatus = state => state.session.status;

/** Why the server ended the session: expired, company_inactive, or null. */
export const selectSignOutReason = state => state.session.reason;

export const selectServerUrl = state => state.session.serverUrl;

// The pull's copy is newer than the one from sign-in.
const profile = name => state =>
  selectRows(state, 'meta').get(name) ?? state.session[name];

export const selectEngineer = profile('engineer');
export const selectCompany = profile('company');
export const selectEngineerId = state => state.session.engineer?.id;
