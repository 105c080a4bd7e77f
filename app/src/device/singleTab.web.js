const LOCK = 'fieldjob-store';

// Long enough for the page before a reload to let go.
const WAIT_MS = 1000;

let held = false;

export const singleTab = {
  /** Resolves with whether this tab now has the store to itself. */
  claim: ({ takeOver, onLost }) =>
    new Promise(resolve => {
      if (held) return resolve(true);
      const options = takeOver
        ? { steal: true }
        : { signal: AbortSignal.timeout(WAIT_MS) };
      const holdForever = () => {
        held = true;
        resolve(true);
        return new Promise(() => {});
      };
      navigator.locks.request(LOCK, options, holdForever).catch(() => {
        if (held) onLost();
        held = false;
        resolve(false);
      });
    }),
};
