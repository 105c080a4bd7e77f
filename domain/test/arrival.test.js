import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  isNearSite,
  unexplainedArrival,
  windowWarning,
} from '../src/arrival.js';
import { MINUTE_MS } from '../src/dates.js';
import { METERS_PER_DEGREE } from './support.js';

const ticket = {
  status: 'travelling',
  siteLat: 53.8,
  siteLng: -1.55,
  scheduledEnd: '2027-01-06T11:00:00Z',
};
const away = (meters, accuracy = 10) => ({
  lat: 53.8 + meters / METERS_PER_DEGREE,
  lng: -1.55,
  accuracy,
});
const minutesLeft = minutes =>
  Date.parse(ticket.scheduledEnd) - minutes * MINUTE_MS;

test('the site is near within 150 m, by a fix good enough to tell', () => {
  assert.equal(isNearSite(ticket, away(149)), true);
  assert.equal(isNearSite(ticket, away(152)), false);
  assert.equal(isNearSite(ticket, away(20, 2000)), false);
  assert.equal(isNearSite(ticket, undefined), false);
  assert.equal(isNearSite({ siteLat: 0, siteLng: 0 }, away(0)), false);
});

test('the window is missed once it ends, unless the site has been reached', () => {
  const now = minutesLeft(-1);
  assert.equal(windowWarning(ticket, { now }), 'missed');
  assert.equal(
    windowWarning({ ...ticket, status: 'assigned' }, { now }),
    'missed',
  );
  assert.equal(
    windowWarning({ ...ticket, status: 'on_site' }, { now }),
    undefined,
  );
});

test('the window is at risk when the site is too far for the time left', () => {
  const now = minutesLeft(20);
  assert.equal(
    windowWarning(ticket, { now, position: away(30_000) }),
    'atRisk',
  );
  assert.equal(windowWarning(ticket, { now, position: away(5000) }), undefined);
  assert.equal(windowWarning(ticket, { now }), undefined);
});

test('an engineer at the site in time is not warned, whatever their ETA was', () => {
  const way = { now: minutesLeft(3), etaAt: minutesLeft(-15) };
  assert.equal(
    windowWarning(ticket, { ...way, position: away(100) }),
    undefined,
  );
});

test("the engineer's ETA is trusted over the distance until it passes", () => {
  const way = { now: minutesLeft(20), position: away(30_000) };
  assert.equal(
    windowWarning(ticket, { ...way, etaAt: minutesLeft(5) }),
    undefined,
  );
  assert.equal(
    windowWarning(ticket, { ...way, etaAt: minutesLeft(25) }),
    'atRisk',
  );
  assert.equal(
    windowWarning(ticket, { now: way.now, etaAt: minutesLeft(-5) }),
    'atRisk',
  );
});

test('an arrival beyond 300 m plus its accuracy needs a note that names it', () => {
  const arrival = place => ({ id: 'e', to: 'on_site', ...place });
  const far = arrival(away(400, 50));
  assert.equal(unexplainedArrival(ticket, [far], [{ kind: 'note' }]), far);
  assert.equal(
    unexplainedArrival(ticket, [far], [{ eventId: 'e' }]),
    undefined,
  );
  assert.equal(
    unexplainedArrival(ticket, [arrival(away(400, 120))], []),
    undefined,
  );
  assert.equal(unexplainedArrival(ticket, [arrival()], []), undefined);
});
