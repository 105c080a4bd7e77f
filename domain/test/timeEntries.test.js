import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toMs } from '../src/dates.js';
import {
  checkCorrectedTimes,
  checkTimeEntry,
  isLeftOpen,
  startsInFuture,
  timesheetWeek,
  touchesDay,
} from '../src/timeEntries.js';
import { codesOf } from './support.js';

process.env.TZ = 'Europe/London';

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

test('a confirmed long shift is asked about again 16 hours later', () => {
  const confirmedAt = '2027-01-07T01:00:00Z';
  assert.equal(isLeftOpen(open, '2027-01-07T17:00:00Z', confirmedAt), false);
  assert.equal(isLeftOpen(open, '2027-01-07T17:01:00Z', confirmedAt), true);
});

test('an entry starts in the future only when the clock was really out', () => {
  assert.equal(startsInFuture(open, '2027-01-06T07:59:00Z'), false);
  assert.equal(startsInFuture(open, '2027-01-04T08:00:00Z'), true);
  assert.equal(startsInFuture(open, '2027-01-08T08:00:00Z'), false);
});

test('corrected times must be given, and cannot be in the future', () => {
  const times = { clockIn: undefined, clockOut: closed.clockOut };
  assert.deepEqual(codesOf(checkCorrectedTimes(times, open.clockIn)), [
    'required',
    'time_in_future',
  ]);
  assert.deepEqual(
    checkCorrectedTimes({ clockIn: open.clockIn }, open.clockIn),
    [],
  );
});

const shift = (from, to) => ({
  clockIn: new Date(from).toISOString(),
  clockOut: to && new Date(to).toISOString(),
});
const hoursOf = week =>
  [...week.days, week].map(({ totalMs }) => totalMs / HOUR_MS);

test("today's entries include last night's shift and one still open", () => {
  const entries = [
    shift('2027-01-05T22:00', '2027-01-06T06:00'),
    shift('2027-01-04T08:00'),
    shift('2027-01-05T08:00', '2027-01-05T16:00'),
  ];
  assert.deepEqual(
    entries.map(entry => touchesDay(entry, '2027-01-06T12:00')),
    [true, true, false],
  );
});

test('a week runs from Monday in local time, and counts the open entry so far', () => {
  const entries = [
    shift('2027-07-04T22:00', '2027-07-05T00:00'),
    shift('2027-07-05T00:30', '2027-07-05T04:30'),
    shift('2027-07-06T08:00'),
  ];
  const now = toMs('2027-07-06T09:30');
  assert.deepEqual(
    hoursOf(timesheetWeek(entries, now)),
    [4, 1.5, 0, 0, 0, 0, 0, 5.5],
  );
  assert.deepEqual(
    hoursOf(timesheetWeek(entries, now, 1)),
    [0, 0, 0, 0, 0, 0, 2, 2],
  );
});

test('scenario: Clock change', () => {
  const entries = [
    shift('2026-10-24T22:00', '2026-10-25T06:00'),
    shift('2027-03-27T22:00', '2027-03-28T06:00'),
  ];
  const weekOf = day => hoursOf(timesheetWeek(entries, toMs(day)));
  assert.deepEqual(weekOf('2026-10-25T23:30'), [0, 0, 0, 0, 0, 9, 0, 9]);
  assert.deepEqual(weekOf('2027-03-28T23:30'), [0, 0, 0, 0, 0, 7, 0, 7]);
});
