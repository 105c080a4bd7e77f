import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../src/dates.js';
import { visitTotals } from '../src/visitTotals.js';

const step = (minute, to) => ({ to, at: minute * MINUTE_MS });
const note = (minute, kind) => ({ kind, at: minute * MINUTE_MS });

/** Travel, on site and work, in minutes. */
const totals = (records, until) =>
  Object.values(visitTotals(records, until * MINUTE_MS)).map(
    ms => ms / MINUTE_MS,
  );

test('a finished visit totals its travel, time on site and work, less pauses', () => {
  const visit = [
    step(0, 'travelling'),
    note(5, 'eta'),
    note(10, 'paused'),
    note(25, 'resumed'),
    step(40, 'on_site'),
    step(50, 'in_progress'),
    note(60, 'parts_needed'),
    note(70, 'note'),
    note(120, 'resumed'),
    step(150, 'completed'),
  ];
  assert.deepEqual(totals(visit, 999), [25, 50, 40]);
});

test('an open visit counts up to now, unless it is on hold', () => {
  assert.deepEqual(totals([step(0, 'travelling')], 12), [12, 0, 0]);
  assert.deepEqual(
    totals([step(0, 'travelling'), note(5, 'paused')], 12),
    [5, 0, 0],
  );
});

test('the next step ends a hold', () => {
  const visit = [step(0, 'travelling'), note(5, 'paused'), step(20, 'on_site')];
  assert.deepEqual(totals(visit, 30), [5, 10, 0]);
});

test('a clock that was put back never makes a total negative', () => {
  assert.deepEqual(
    totals([step(60, 'travelling'), step(10, 'on_site')], 15),
    [0, 5, 0],
  );
});
