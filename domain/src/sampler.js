// Thins a stream of GPS fixes to the samples that a journey keeps.
import { SECOND_MS } from './dates.js';
import { FIX_MAX_AGE_MS, metersBetween } from './geo.js';
import { isAccurate, MIN_STEP_METERS } from './route.js';

const SAMPLE_MS = 10 * SECOND_MS;
const SAMPLE_METERS = 50;
const CORNER_METERS = 2;

const isDue = (sample, fix) =>
  fix.t - sample.t >= SAMPLE_MS || metersBetween(sample, fix) >= SAMPLE_METERS;

// A straight line between two samples cuts the corner that lay between them.
const cornerBetween = (from, passed, to) => {
  const direct = metersBetween(from, to);
  if (direct < MIN_STEP_METERS) return [];
  let corner = [];
  let longest = direct + CORNER_METERS;
  for (const fix of passed) {
    const via = metersBetween(from, fix) + metersBetween(fix, to);
    if (via > longest) [corner, longest] = [[fix], via];
  }
  return corner;
};

/** `take` and `finish` give the samples to add after `lastSample`, if any. */
export const createSampler = lastSample => {
  let sample = lastSample;
  let passed = [];
  let shift = 0;

  // Speeds come from the fixes' times, which must run on if the clock is put back.
  const onward = fix => {
    const latest = passed.at(-1) ?? sample;
    if (latest && fix.t + shift < latest.t - FIX_MAX_AGE_MS) {
      shift = latest.t + SAMPLE_MS - fix.t;
    }
    return { ...fix, t: fix.t + shift };
  };

  const sampleAt = fix => {
    const corner = sample ? cornerBetween(sample, passed, fix) : [];
    [sample, passed] = [fix, []];
    return [...corner, fix];
  };

  return {
    take(reported, now) {
      const isStale = now - reported.t > FIX_MAX_AGE_MS;
      if (isStale || !isAccurate(reported)) return [];
      const fix = onward(reported);
      if (!sample || isDue(sample, fix)) return sampleAt(fix);
      passed.push(fix);
      return [];
    },

    finish: () => (passed.length > 0 ? sampleAt(passed.pop()) : []),
  };
};
