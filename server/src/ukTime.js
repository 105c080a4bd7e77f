// An office reads and writes UK time, wherever its computer or the server happens to be.
import moment from 'moment';
import { HOUR_MS, toMs } from '#domain/dates';

const UK_OFFSET = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  timeZoneName: 'longOffset',
});

const offsetsByHour = new Map();

// Asking for an offset is slow, and the clocks change only on the hour.
function offsetMs(ms) {
  const hour = Math.floor(ms / HOUR_MS);
  if (!offsetsByHour.has(hour)) {
    const [, hours = 0] = /GMT\+(\d\d)/.exec(UK_OFFSET.format(ms)) ?? [];
    offsetsByHour.set(hour, hours * HOUR_MS);
  }
  return offsetsByHour.get(hour);
}

/** The instants at which UK clocks show a time: none as they go forward, two as they go back. */
export const instantsShowing = clockMs =>
  [clockMs - HOUR_MS, clockMs].filter(ms => ms + offsetMs(ms) === clockMs);

/** "2027-07-06 09:00:00", with its offset in the hour that happens twice. */
export function ukClock(instant) {
  const ms = toMs(instant);
  const clockMs = ms + offsetMs(ms);
  const text = new Date(clockMs).toISOString().slice(0, 19).replace('T', ' ');
  if (instantsShowing(clockMs).length < 2) return text;
  return text + (clockMs === ms ? '+00:00' : '+01:00');
}

export const ukDay = instant => ukClock(instant).slice(0, 10);

export function spokenTime(instant) {
  const ms = toMs(instant);
  return moment.utc(ms + offsetMs(ms)).format('D MMM YYYY, HH:mm');
}
