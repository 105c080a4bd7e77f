import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkTimeEntry, isLeftOpen } from '../src/timeEntries.js';
import { codesOf } from './support.js';

const open = { id: 'a', clockIn: '2027-01-06T08:00:00Z' };
const closed = { ...open, clockOut: '2027-01-06T16:00:00Z' };
const check = (entry, ...entries) =>
  codesOf(checkTimeEntry(entry, { entries }));

test('one entry is open at a time, and a closed one never reopens', () => {
  assert.deepEqual(check({ ...open, note: 'On call' }, open), []);
  assert.deepEqual(check({ ...open, id: 'b' }, open), ['already_clocked_in']);
  assert.deepEqual(check({ ...open, id: 'b' }, closed), []);
  assert.deepEqual(check(open, closed), ['entry_closed']);
});

test('clocking out before clocking in is blocked', () => {
  assert.deepEqual(check({ ...open, clockOut: '2027-01-06T07:59:00Z' }, open), [
    'clock_out_before_clock_in',
  ]);
});

test('an entry is left open after 16 hours', () => {
  assert.equal(isLeftOpen(open, '2027-01-07T00:00:00Z'), false);
  assert.equal(isLeftOpen(open, '2027-01-07T00:00:01Z'), true);
  assert.equal(isLeftOpen(closed, '2027-01-09T00:00:00Z'), false);
});
