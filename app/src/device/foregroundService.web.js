// A page runs for as long as its tab is open, so there is nothing to hold.
export const holdService = async () => {};

export const releaseService = async () => {};
