import { LIMITS } from '@fieldjob/domain/limits';

// A minute at this rate is under 40 MB, which spares the engineer's data.
export const VIDEO_BIT_RATE = 5_000_000;

/** Starts a stopwatch for a recording, which the recorder ends at the cap. */
export const timeRecording = () => {
  const startedAt = Date.now();
  return () => Math.min((Date.now() - startedAt) / 1000, LIMITS.videoSeconds);
};
