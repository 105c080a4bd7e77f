import { changeText } from '../../src/features/tickets/detail/changeText';
import { pendingText } from '../../src/features/shared/pendingText';

test('a small change in a long text is shown with a few words either side', () => {
  const around = word =>
    `${'before '.repeat(300)}${word}${' after'.repeat(300)}`;
  const excerpt = word =>
    `… ${'before '.repeat(6)}${word}${' after'.repeat(6)} …`;
  expect(
    changeText(
      'description',
      { description: around('left') },
      { description: around('right') },
    ),
  ).toEqual([excerpt('left'), excerpt('right')]);
});

test('a short text is shown whole, and a missing one as nothing', () => {
  expect(changeText('access', {}, { accessNotes: 'Gate code 4471' })).toEqual([
    '',
    'Gate code 4471',
  ]);
});

test.each([
  [{ submissions: 1 }, 2, '1 form and 2 media'],
  [
    { statusEvents: 2, expenses: 1 },
    1,
    '2 status updates, 1 expense and 1 media',
  ],
  [{ leave: 1 }, 0, '1 leave request'],
])('pending %j with %i files reads "%s"', (records, media, text) => {
  expect(pendingText({ records, media })).toBe(text);
});
