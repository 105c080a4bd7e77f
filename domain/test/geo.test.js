import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fixForTap, isFarFromSite } from '../src/geo.js';
import { fixAt } from './support.js';

test('a tap takes the good fix nearest in time, else the most accurate', () => {
  const [warm, warmer, rough, rougher] = [
    fixAt(0, 80),
    fixAt(0, 98, 50),
    fixAt(0, 101, 70),
    fixAt(0, 100, 900),
  ];
  assert.equal(fixForTap([warm, warmer, rough], 100000), warmer);
  assert.equal(fixForTap([rougher, rough], 100000), rough);
});

test('a tap never takes a stale, late or 0,0 fix', () => {
  const fixes = [
    fixAt(0, 69),
    fixAt(0, 116),
    { ...fixAt(0, 100), lat: 0, lng: 0 },
    fixAt(0, 100, -1),
  ];
  assert.equal(fixForTap(fixes, 100000), undefined);
});

test("far from site allows for the fix's accuracy, and an unknown place is not far", () => {
  const ticket = { siteLat: 53, siteLng: -1.5 };
  assert.equal(isFarFromSite(ticket, fixAt(340, 0, 50)), false);
  assert.equal(isFarFromSite(ticket, fixAt(360, 0, 50)), true);
  assert.equal(isFarFromSite(ticket, {}), false);
});
