import { isPosition } from '@fieldjob/domain/geo';

const METERS_PER_DEGREE = 111_195;
const MAX_ROUTE_POINTS = 500;
// How much ground shows around a lone point.
const MIN_SPAN_METERS = 160;

const thin = route => {
  const step = Math.ceil(route.length / MAX_ROUTE_POINTS);
  return route.filter((_, i) => i % step === 0 || i === route.length - 1);
};

/** What a map shows, and the patch of ground that holds it. Null if nothing. */
export const buildScene = ({ site, position, route = [] }) => {
  const path = thin(route);
  const markers = [
    { kind: 'site', point: site },
    { kind: 'position', point: position },
    { kind: 'start', point: path[0] },
    // A route that is still being driven ends at the engineer.
    { kind: 'end', point: !position && path.length > 1 && path.at(-1) },
  ].filter(({ point }) => isPosition(point));
  if (markers.length === 0) return null;

  const points = [...path, ...markers.map(({ point }) => point)];
  const extent = key => {
    const values = points.map(point => point[key]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, degrees: max - min };
  };
  const [lat, lng] = [extent('lat'), extent('lng')];
  const metersPer = {
    lat: METERS_PER_DEGREE,
    lng: METERS_PER_DEGREE * Math.cos((lat.middle * Math.PI) / 180),
  };
  return {
    path,
    markers,
    metersPer,
    centre: { lat: lat.middle, lng: lng.middle },
    metersHigh: Math.max(lat.degrees * metersPer.lat, MIN_SPAN_METERS),
    metersWide: Math.max(lng.degrees * metersPer.lng, MIN_SPAN_METERS),
  };
};
