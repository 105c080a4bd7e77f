/** A clock whose timers fire only when a test moves it on. */
export const createManualClock = (start = Date.now()) => {
  const timers = new Set();
  let elapsed = 0;
  let date = start;

  const nextDue = limit =>
    [...timers].filter(({ at }) => at <= limit).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => date + elapsed,

    after(ms, callback) {
      const timer = { at: elapsed + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Fires the timers due in the next `ms`, awaiting `settle` after each. */
    async advance(ms, settle = () => {}) {
      const limit = elapsed + ms;
      for (let timer; (timer = nextDue(limit));) {
        timers.delete(timer);
        elapsed = timer.at;
        timer.callback();
        await settle();
      }
      elapsed = limit;
    },

    /** Changes the phone's date, which timers do not notice. */
    jump(ms) {
      date += ms;
    },

    dropTimers: () => timers.clear(),
  };
};
