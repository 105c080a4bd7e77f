const RETRY_DELAYS_MS = [5000, 30_000, 120_000, 600_000];

/**
 * Runs `job` on request, never twice at once, and retries it after a failure.
 * A request during a run makes it run once more. `run()` never rejects: it
 * resolves with whether the job succeeded.
 */
export const createWorker = ({ job, clock, onError }) => {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let cancelRetry = () => {};

  const attempt = async () => {
    cancelRetry();
    try {
      await job();
      failures = 0;
    } catch (error) {
      if (isStopped) return;
      const delay = RETRY_DELAYS_MS[failures] ?? RETRY_DELAYS_MS.at(-1);
      failures += 1;
      cancelRetry = clock.after(delay, run);
      onError?.(error);
    }
  };

  const drain = async () => {
    do {
      isWanted = false;
      await attempt();
    } while (isWanted && !isStopped);
    running = null;
    return failures === 0;
  };

  const run = () => {
    if (isStopped) return Promise.resolve(false);
    isWanted = true;
    running ??= Promise.resolve().then(drain);
    return running;
  };

  return {
    run,
    idle: () => running,
    /** Starts the delays again from the shortest. */
    forgive() {
      failures = 0;
    },
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
};
