import { metersBetween } from '@fieldjob/domain/geo';
import { layOut } from '../../src/device/map/layout';
import { buildScene } from '../../src/device/map/scene';

const BOX = { width: 296, height: 240 };
const site = { lat: 53.48, lng: -2.24 };

const draw = places => layOut(buildScene(places), BOX);

test.each([
  ['across the street', { lat: 53.4801, lng: -2.2402 }],
  ['across town', { lat: 53.5, lng: -2.31 }],
  ['in Aberdeen', { lat: 57.15, lng: -2.09 }],
])('an engineer %s is drawn in view, north up and to scale', (_, position) => {
  const { markers, scale } = draw({ site, position });
  const [pin, dot] = markers;

  for (const { x, y } of markers) {
    expect(Math.min(x, y, BOX.width - x, BOX.height - y)).toBeGreaterThan(40);
  }
  expect(dot.y).toBeLessThan(pin.y);
  const pixels = Math.hypot(dot.x - pin.x, dot.y - pin.y);
  const measured = (pixels / scale.pixels) * scale.meters;
  expect(measured / metersBetween(site, position)).toBeCloseTo(1, 1);
});

test('a long route is thinned, and keeps both of its ends', () => {
  const route = Array.from({ length: 100_000 }, (_, i) => ({
    lat: 53 + i / 1e6,
    lng: -2,
  }));
  const { path, markers } = buildScene({ route });
  expect(path.length).toBeLessThanOrEqual(501);
  expect(markers).toEqual([
    { kind: 'start', point: route[0] },
    { kind: 'end', point: route.at(-1) },
  ]);
});

test('a round trip has its labels on opposite sides', () => {
  const route = [site, { lat: 53.5, lng: -2.3 }, site];
  const [start, end] = draw({ route }).markers;
  expect(start.label.y).toBeGreaterThan(start.y);
  expect(end.label.y).toBeLessThan(end.y);
});

test('a label keeps off the route', () => {
  const route = Array.from({ length: 50 }, (_, i) => ({
    ...site,
    lat: site.lat + i / 1000,
  }));
  const [, end] = draw({ route }).markers;
  expect(end.label.y).toBeLessThan(end.y);
});

test('a site at 0,0 is not drawn', () => {
  expect(buildScene({ site: { lat: 0, lng: 0 } })).toBeNull();
});
