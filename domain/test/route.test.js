import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toMiles } from '../src/geo.js';
import { checkJourney, journeyForOffice } from '../src/journeys.js';
import { pathMeters, routeMeters, routeOf, routePoints } from '../src/route.js';
import { createSampler } from '../src/sampler.js';
import { codesOf, fixAt } from './support.js';

const drive = (count, from = 0) =>
  Array.from({ length: count }, (_, n) =>
    fixAt((from + n) * 100, (from + n) * 10),
  );

const sampled = fixes => {
  const sampler = createSampler();
  return fixes.flatMap(fix => sampler.take(fix, fix.t));
};

test('a sample is taken every 10 s or 50 m, and only when accurate', () => {
  const fixes = [
    fixAt(0, 0),
    fixAt(5, 9),
    fixAt(6, 10),
    fixAt(57, 12),
    fixAt(999, 99, 51),
  ];
  assert.deepEqual(sampled(fixes), [fixes[0], fixes[2], fixes[3]]);
});

test('the corner between two samples is kept', () => {
  const corner = fixAt(40, 4);
  const fixes = [
    fixAt(0, 0),
    fixAt(20, 2),
    corner,
    { ...corner, lng: -1.4995, t: 8000 },
  ];
  assert.deepEqual(sampled(fixes), [fixes[0], corner, fixes[3]]);
});

test('wrong fixes at the start or midway are skipped and the trip is joined across them', () => {
  const wrong = seconds => [0, 1, 2].map(n => fixAt(90000, seconds + n));
  const route = routeOf([
    ...wrong(-5),
    ...drive(10),
    ...wrong(92),
    ...drive(11, 10),
  ]);
  assert.equal(routeMeters(route), 2000);
  assert.equal(pathMeters(routePoints(route)), 2000);
});

test('drift on the spot is no distance', () => {
  const parked = Array.from({ length: 500 }, (_, n) =>
    fixAt((n % 2) * 25, n * 10, 30),
  );
  assert.equal(routeMeters(routeOf(parked)), 0);
});

test('the length of a path leaves out rough points and impossible jumps', () => {
  assert.equal(
    pathMeters([
      fixAt(0, 0),
      fixAt(500, 5, 80),
      fixAt(100, 10),
      fixAt(5100, 20),
      fixAt(5200, 30),
    ]),
    200,
  );
  assert.equal(toMiles(8047), '5.0');
});

test('the office gets a work journey measured from its points, and no private route', () => {
  const journey = { points: drive(3), distanceMeters: 9999 };
  assert.equal(
    journeyForOffice({ ...journey, type: 'work' }).distanceMeters,
    200,
  );
  assert.deepEqual(journeyForOffice({ ...journey, type: 'private' }), {
    type: 'private',
    points: [],
    distanceMeters: 9999,
  });
  assert.deepEqual(codesOf(checkJourney({ type: 'private', ticketId: 't' })), [
    'private_journey_linked',
  ]);
});
