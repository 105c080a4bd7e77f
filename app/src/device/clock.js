export const clock = {
  /** The phone's date in milliseconds, which can be wrong and can jump. */
  now: () => Date.now(),

  /** A monotonic timer. Returns a way to cancel it. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
