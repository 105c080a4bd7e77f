import { METERS_PER_MILE } from '@fieldjob/domain/geo';

// Room at the edges for the pin, the labels, the scale and the compass.
const MARGIN = { side: 56, top: 68, bottom: 74 };
const MAX_SCALE_BAR = 120;
const ROUND_DISTANCES = [
  ...[10, 20, 50, 100, 200, 500],
  ...[1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000].map(
    miles => miles * METERS_PER_MILE,
  ),
];

export const LABEL = { width: 120, height: 22 };
// Where a label's middle may go, from its marker's point, in order of choice.
const PIN_LABEL_OFFSETS = [-52, 20];
const DOT_LABEL_OFFSETS = [25, -25];

const collide = (a, b) =>
  Math.abs(a.x - b.x) < LABEL.width / 2 && Math.abs(a.y - b.y) < LABEL.height;

/** Gives each marker's label the free place that hides least of the path, or none. */
const placeLabels = (markers, path) => {
  const hidden = place => path.filter(point => collide(place, point)).length;
  const taken = markers.map(({ kind, x, y }) => ({
    x,
    y: kind === 'site' ? y - 20 : y,
  }));
  return markers.map(marker => {
    const label = (
      marker.kind === 'site' ? PIN_LABEL_OFFSETS : DOT_LABEL_OFFSETS
    )
      .map(offset => ({ x: marker.x, y: marker.y + offset }))
      .sort((a, b) => hidden(a) - hidden(b))
      .find(place => !taken.some(other => collide(place, other)));
    if (label) taken.push(label);
    return { ...marker, label };
  });
};

/** Fits a scene into a box, north up, with the same scale both ways. */
export const layOut = (scene, { width, height }) => {
  const innerWidth = Math.max(width - 2 * MARGIN.side, width / 3);
  const innerHeight = Math.max(height - MARGIN.top - MARGIN.bottom, height / 3);
  const pixelsPerMeter = Math.min(
    innerWidth / scene.metersWide,
    innerHeight / scene.metersHigh,
  );
  const offset = (point, key) =>
    (point[key] - scene.centre[key]) * scene.metersPer[key] * pixelsPerMeter;
  const project = point => ({
    x: width / 2 + offset(point, 'lng'),
    y: (height + MARGIN.top - MARGIN.bottom) / 2 - offset(point, 'lat'),
  });
  const meters =
    ROUND_DISTANCES.findLast(d => d * pixelsPerMeter <= MAX_SCALE_BAR) ??
    ROUND_DISTANCES[0];
  const path = scene.path.map(project);

  return {
    path,
    markers: placeLabels(
      scene.markers.map(({ kind, point }) => ({
        kind,
        ...project(point),
        accuracy: (point.accuracy ?? 0) * pixelsPerMeter,
      })),
      path,
    ),
    scale: { meters, pixels: meters * pixelsPerMeter },
  };
};
