import { toMs } from './dates.js';
import { HOLD_KINDS } from './ticketNotes.js';

const TOTALS_OF_STATUS = {
  travelling: ['travelMs'],
  on_site: ['onSiteMs'],
  in_progress: ['onSiteMs', 'workMs'],
};

const changesTheClock = ({ to, kind }) =>
  to || kind === 'resumed' || HOLD_KINDS.includes(kind);

/**
 * Time spent travelling, on site and working up to `until`, less holds.
 * `records` are one visit's events and notes, in the order tapped.
 */
export const visitTotals = (records, until) => {
  const totals = { travelMs: 0, onSiteMs: 0, workMs: 0 };
  const marks = records.filter(changesTheClock);
  let status;

  marks.forEach((mark, index) => {
    status = mark.to ?? status;
    if (HOLD_KINDS.includes(mark.kind)) return;
    // A clock that was put back makes a stretch look negative.
    const ms = Math.max(0, toMs(marks[index + 1]?.at ?? until) - toMs(mark.at));
    for (const total of TOTALS_OF_STATUS[status] ?? []) totals[total] += ms;
  });
  return totals;
};
