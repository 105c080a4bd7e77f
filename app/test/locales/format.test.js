import { problem } from '@fieldjob/domain/problems';
import * as format from '../../src/locales/format';
import { problemsByField, problemText } from '../../src/locales/problemText';

const at = (day, hours, minutes = 0) =>
  new Date(2027, 2, day, hours, minutes).toISOString();
const now = at(27, 23, 59);
const MINUTE = 60_000;

test.each([
  ['formatTime', [at(5, 9, 5)], '09:05'],
  ['formatDate', ['2027-06-01'], '1 Jun 2027'],
  ['formatDay', [at(5, 9), now], 'Fri 5 Mar'],
  ['formatDay', ['2026-12-31', now], 'Thu 31 Dec 2026'],
  ['formatLongDay', [at(5, 9)], 'Friday 5 March'],
  ['formatMonth', ['2027-01-01'], 'January 2027'],
  ['formatRelativeDay', [at(26, 0), now], 'Yesterday'],
  ['formatRelativeDay', [at(28, 0), now], 'Tomorrow'],
  ['formatRelativeDay', [at(29, 0), now], 'Mon 29 Mar'],
  ['formatDateTime', [at(27, 0), now], 'Today, 00:00'],
  ['formatTimeRange', [at(27, 9), at(27, 11), now], '09:00–11:00'],
  ['formatTimeRange', [at(27, 22), at(28, 6), now], '22:00 – Tomorrow, 06:00'],
  ['formatDuration', [-MINUTE], '0 min'],
  ['formatDuration', [120 * MINUTE], '2 h'],
  ['formatDuration', [2250 * MINUTE], '37 h 30 min'],
  ['formatStopwatch', [65 * MINUTE + 9000], '1:05:09'],
  ['formatNumber', [1234567.8912, 4], '1,234,567.8912'],
  ['formatNumber', [-999], '-999'],
])('%s of %j is %s', (name, args, expected) => {
  expect(format[name](...args)).toBe(expected);
});

test("a user's words in a problem stay as they were typed", () => {
  const name = 'Gas & <oil> {{max}} $t(required)';
  expect(problemText(problem('form_required', 'form', { name }))).toBe(
    `Complete ${name} first`,
  );
});

test("a refusal shows the server's own words, with no gap for a name", () => {
  const { code, message } = problem('form_required', 'form', { name: 'Flue' });
  expect(problemText({ code, message })).toBe('Complete Flue first');
});

test('each field gets its first problem', () => {
  const problems = [
    problem('required', 'amount'),
    problem('not_money', 'amount'),
    problem('date_in_future', 'date'),
  ];
  expect(problemsByField(problems)).toEqual({
    amount: 'This is required',
    date: 'The date cannot be in the future',
  });
});
