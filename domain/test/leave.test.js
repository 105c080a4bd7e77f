import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../src/dates.js';
import { checkLeave, checkLeaveCancellation, leaveDays } from '../src/leave.js';
import { codesOf, SEEDED } from './support.js';

// 4 January 2027 is a Monday.
const january = (start, end, more) => ({
  id: 'new',
  startDate: `2027-01-${start}`,
  endDate: `2027-01-${end}`,
  ...more,
});
const check = (request, ...requests) => checkLeave(request, { requests });

test('Friday to Monday is two days', () => {
  assert.equal(leaveDays(january('08', '11')), 2);
  assert.equal(
    leaveDays(january('08', '11', { startHalf: true, endHalf: true })),
    1,
  );
});

test('scenario: Half day on a day off', () => {
  assert.equal(leaveDays(january('07', '09', { endHalf: true })), 2);
  const saturday = january('09', '09', { startHalf: true });
  assert.equal(leaveDays(saturday), 0);
  assert.deepEqual(codesOf(check(saturday)), ['no_working_days']);
});

test('scenario: One-day half', () => {
  assert.equal(leaveDays(january('05', '05', { startHalf: true })), 0.5);
  assert.equal(
    leaveDays(january('05', '05', { startHalf: true, endHalf: true })),
    0.5,
  );
});

test('scenario: Two halves of a day', () => {
  const morning = january('05', '05', {
    id: 'old',
    startHalf: true,
    status: 'approved',
  });
  assert.equal(
    check(january('05', '05', { endHalf: true }), morning)[0].message,
    'This overlaps your approved leave from 5 Jan 2027 to 5 Jan 2027',
  );
});

test('declined and cancelled leave frees its dates, and a request never clashes with itself', () => {
  const others = ['declined', 'cancelled'].map(status =>
    january('04', '08', { id: status, status }),
  );
  assert.deepEqual(
    check(
      january('05', '06'),
      ...others,
      january('05', '06', { status: 'pending' }),
    ),
    [],
  );
});

test('dates must be real and in order', () => {
  assert.deepEqual(codesOf(check(january('06', '05'))), ['end_before_start']);
  assert.deepEqual(codesOf(check(january('06', '32'))), ['not_date']);
});

test('only pending leave can be cancelled', () => {
  assert.deepEqual(checkLeaveCancellation({ status: 'pending' }), []);
  assert.deepEqual(codesOf(checkLeaveCancellation({ status: 'approved' })), [
    'leave_not_pending',
  ]);
});

test('the count agrees with walking the calendar', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20000, max: 22000 }),
      fc.nat(400),
      (first, length) => {
        const days = Array.from(
          { length: length + 1 },
          (_, n) => new Date((first + n) * DAY_MS),
        );
        const [startDate, endDate] = [days[0], days.at(-1)].map(day =>
          day.toISOString().slice(0, 10),
        );
        assert.equal(
          leaveDays({ startDate, endDate }),
          days.filter(day => day.getUTCDay() % 6).length,
        );
      },
    ),
    SEEDED,
  );
});
