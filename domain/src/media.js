import { LIMITS, MEGABYTE } from './limits.js';
import { found, problem } from './problems.js';

// A clip trimmed to a minute often runs a few frames over, so seconds are rounded.
export const checkVideo = ({ seconds, bytes }) =>
  found(
    Math.round(seconds) > LIMITS.videoSeconds &&
      problem('video_too_long', 'seconds', {
        seconds: Math.round(seconds),
        max: LIMITS.videoSeconds,
      }),
    bytes > LIMITS.videoBytes &&
      problem('video_too_large', 'bytes', {
        megabytes: Math.ceil(bytes / MEGABYTE),
        max: LIMITS.videoBytes / MEGABYTE,
      }),
  );
