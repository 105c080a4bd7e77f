import { HOUR_MS, toMs } from './dates.js';
import { found, problem } from './problems.js';

const LONG_SHIFT_MS = 16 * HOUR_MS;

export const isOpenEntry = entry => !entry.clockOut;

export const entryDurationMs = (entry, now) =>
  Math.max(0, toMs(entry.clockOut ?? now) - toMs(entry.clockIn));

export const isLeftOpen = (entry, now) =>
  isOpenEntry(entry) && entryDurationMs(entry, now) > LONG_SHIFT_MS;

// `entries` are the engineer's own: at least the open one, and this entry's earlier copy if there is one.
export const checkTimeEntry = (entry, { entries }) => {
  if (!isOpenEntry(entry)) {
    return found(
      toMs(entry.clockOut) < toMs(entry.clockIn) &&
        problem('clock_out_before_clock_in', 'clockOut'),
    );
  }
  return found(
    entries.some(other => other.id === entry.id && !isOpenEntry(other)) &&
      problem('entry_closed', 'clockOut'),
    entries.some(other => other.id !== entry.id && isOpenEntry(other)) &&
      problem('already_clocked_in', 'clockIn'),
  );
};
