import { listDays } from '../../src/store/tickets/listing';
import { findExact, findNear } from '../../src/store/tickets/search';

const tickets = [
  ['T-1001', 'Buckingham Stores', '1 The Mall, London SW1A 1AA'],
  ['T-1002', "O'Neill's Café ☕", '14 Mill Lane, Leeds LS1 4AB'],
  ['T-2040', 'Calder Dental', '3 Mill Street, Halifax HX1 2QT'],
].map(([reference, customerName, siteAddress]) => ({
  reference,
  customerName,
  siteAddress,
}));

const referencesOf = found => found.map(ticket => ticket.reference);

test.each([
  ['sw1a1aa', ['T-1001']],
  [' ls1  4ab ', ['T-1002']],
  ['t100', ['T-1001', 'T-1002']],
  ['oneills cafe', ['T-1002']],
  ['☕', ['T-1002']],
  ['halifax calder', ['T-2040']],
  ['mill', ['T-1002', 'T-2040']],
  [' ', ['T-1001', 'T-1002', 'T-2040']],
  ['caldre', []],
])('"%s" finds %j', (query, references) => {
  expect(referencesOf(findExact(tickets, query))).toEqual(references);
});

test.each([
  ['caldre', ['T-2040']],
  ['bukingham', ['T-1001']],
  ['sw1a 1ab', ['T-1001']],
  ['T-2O40', ['T-2040']],
  ['xylophone', []],
  ['zil', []],
])('the typo "%s" finds %j', async (query, references) => {
  expect(referencesOf(await findNear(tickets, query))).toEqual(references);
});

test('a search for a typo ends when it is no longer wanted', async () => {
  const search = new AbortController();
  const found = findNear(tickets, 'caldre', search.signal);
  search.abort();
  expect(await found).toEqual([]);
});

test('a list is cut at its limit, and each day still counts all of its tickets', () => {
  const many = [8, 7, 7, 7, 6].map((day, index) => ({
    reference: `T-${index}`,
    scheduledStart: new Date(2027, 0, day, 15 - index).toISOString(),
  }));
  const view = { filter: 'all', sort: 'time', today: '2027-01-06', limit: 3 };
  expect(
    listDays(many, view).map(({ day, total, data }) => [
      day,
      total,
      referencesOf(data),
    ]),
  ).toEqual([
    ['2027-01-06', 1, ['T-4']],
    ['2027-01-07', 3, ['T-3', 'T-2']],
  ]);
});
