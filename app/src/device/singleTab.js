/** A phone runs one copy of the app, so the store is always ours. */
export const singleTab = { claim: async () => true };
