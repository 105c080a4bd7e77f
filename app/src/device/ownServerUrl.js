/** A phone belongs to no server until the engineer names one at sign-in. */
export const ownServerUrl = null;
