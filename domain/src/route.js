// Which samples become a journey's points, and how far the points go.
import { HOUR_MS, toMs } from './dates.js';
import { GOOD_ACCURACY_METERS, isPosition, metersBetween } from './geo.js';

const MAX_METERS_PER_MS = 200000 / HOUR_MS;
export const MIN_STEP_METERS = 15;
// How long a run of wrong fixes can be skipped. It bounds the work per fix.
const LOOK_BACK = 64;

export const isAccurate = fix => {
  const accuracy = fix.accuracy ?? 0;
  return isPosition(fix) && accuracy >= 0 && accuracy <= GOOD_ACCURACY_METERS;
};

const isDrivable = (from, to, meters = metersBetween(from, to)) =>
  meters <= MAX_METERS_PER_MS * (toMs(to.t) - toMs(from.t));

// A chain is a run of fixes with no impossible step. `kept` lists, newest first, those far enough apart not to be drift.
const extendChain = (chain, fix) => {
  if (!chain) return { fix, length: 1, meters: 0, kept: { fix } };
  const step = metersBetween(chain.kept.fix, fix);
  const hasMoved = step >= Math.max(MIN_STEP_METERS, fix.accuracy ?? 0);
  return {
    fix,
    length: chain.length + 1,
    meters: hasMoved ? chain.meters + step : chain.meters,
    kept: hasMoved ? { fix, earlier: chain.kept } : chain.kept,
  };
};

const longestReaching = (chains, fix) =>
  chains.reduceRight(
    (best, chain) =>
      chain.length > (best?.length ?? 0) && isDrivable(chain.fix, fix)
        ? chain
        : best,
    undefined,
  );

const EMPTY_ROUTE = { recent: [], longest: undefined };

// The route is the longest chain, so a wrong fix is outvoted even when it comes first.
export const extendRoute = (route, fix) => {
  if (!isAccurate(fix)) return route;
  const { recent, longest } = route;
  const chain = extendChain(
    longestReaching(longest ? [...recent, longest] : [], fix),
    fix,
  );
  return {
    recent: [...recent.slice(1 - LOOK_BACK), chain],
    longest: chain.length >= (longest?.length ?? 0) ? chain : longest,
  };
};

export const routeOf = fixes => fixes.reduce(extendRoute, EMPTY_ROUTE);

export const routeMeters = route => Math.round(route.longest?.meters ?? 0);

export const routePoints = route => {
  const points = [];
  for (let link = route.longest?.kept; link; link = link.earlier) {
    const { lat, lng, t } = link.fix;
    points.push({ lat, lng, t });
  }
  return points.reverse();
};

// The length of points that are already chosen, less rough ones and impossible jumps.
export const pathMeters = points => {
  const accurate = points.filter(isAccurate);
  let total = 0;
  for (let index = 1; index < accurate.length; index++) {
    const [from, to] = [accurate[index - 1], accurate[index]];
    const meters = metersBetween(from, to);
    if (isDrivable(from, to, meters)) total += meters;
  }
  return Math.round(total);
};
