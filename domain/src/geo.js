import { getDistance } from 'geolib';
import { SECOND_MS } from './dates.js';

export const GOOD_ACCURACY_METERS = 50;
export const FIX_WAIT_MS = 15 * SECOND_MS;
export const FIX_MAX_AGE_MS = 30 * SECOND_MS;
export const ARRIVAL_OFFER_METERS = 150;
const FAR_FROM_SITE_METERS = 300;
export const METERS_PER_MILE = 1609.344;

// geolib rounds to whole metres unless told otherwise, which adds up over a route.
export const metersBetween = (from, to) =>
  getDistance(
    { lat: from.lat, lng: from.lng },
    { lat: to.lat, lng: to.lng },
    0.01,
  );

export const toMiles = meters => (meters / METERS_PER_MILE).toFixed(1);

// 0,0 is what a receiver or a spreadsheet gives when it does not know.
export const isPosition = place =>
  Number.isFinite(place?.lat) &&
  Number.isFinite(place.lng) &&
  (place.lat !== 0 || place.lng !== 0);

export const siteOf = ticket => ({ lat: ticket.siteLat, lng: ticket.siteLng });

// Whole metres, or undefined when either place is unknown.
export const metersFromSite = (ticket, place) =>
  isPosition(place) && isPosition(siteOf(ticket))
    ? Math.round(metersBetween(place, siteOf(ticket)))
    : undefined;

export const isFarFromSite = (ticket, place) =>
  metersFromSite(ticket, place) > FAR_FROM_SITE_METERS + (place?.accuracy ?? 0);

export const isGoodFix = fix => fix.accuracy <= GOOD_ACCURACY_METERS;

const leastBy = (fixes, cost) =>
  fixes.reduce((best, fix) => (cost(fix) < cost(best) ? fix : best), fixes[0]);

// The fix to record for a tap: the good one nearest the tap in time, else the most accurate, else undefined.
export const fixForTap = (fixes, tappedAt) => {
  const usable = fixes.filter(
    fix =>
      isPosition(fix) &&
      fix.accuracy >= 0 &&
      fix.t >= tappedAt - FIX_MAX_AGE_MS &&
      fix.t <= tappedAt + FIX_WAIT_MS,
  );
  return (
    leastBy(usable.filter(isGoodFix), fix => Math.abs(fix.t - tappedAt)) ??
    leastBy(usable, fix => fix.accuracy)
  );
};
