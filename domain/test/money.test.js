import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkExpense, expenseFromDraft, totalPence } from '../src/expenses.js';
import { formatMoney, parsePence } from '../src/money.js';
import { codesOf, SEEDED } from './support.js';

test('scenario: Thousands separator', () => {
  for (const text of [
    '1,250.00',
    '£1,250.00',
    '1,250',
    '1 250',
    '1.250,00',
    'GBP 1250',
  ]) {
    assert.equal(parsePence(text), 125000, text);
  }
});

test('scenario: Decimal comma', () => {
  for (const text of ['12,50', '12,5', '12.5', ' £12.50 '])
    assert.equal(parsePence(text), 1250, text);
});

test('text that is no amount, or could be two, gives null', () => {
  for (const text of [
    '',
    '.',
    '£',
    'ten',
    '-5',
    '1.250',
    '0,125',
    '1,2,3',
    '1e3',
    '12.345',
  ]) {
    assert.equal(parsePence(text), null, text);
  }
});

test('every formatted amount reads back to the penny', () => {
  fc.assert(
    fc.property(fc.nat(99999999), pence =>
      assert.equal(parsePence(formatMoney(pence)), pence),
    ),
    SEEDED,
  );
});

const check = changes =>
  checkExpense(
    {
      category: 'parking',
      amountPence: 1000,
      vatPence: 0,
      date: '2027-01-06',
      ...changes,
    },
    { today: '2027-01-06' },
  );

test('a receipt is needed from a penny over £10', () => {
  assert.deepEqual(check({}), []);
  assert.equal(
    check({ amountPence: 1001 })[0].message,
    'Receipt required over £10',
  );
  assert.deepEqual(check({ amountPence: 500000, receiptMediaId: 'r' }), []);
});

test('an expense outside the limits names the field', () => {
  assert.deepEqual(codesOf(check({ amountPence: 0 })), ['amount_out_of_range']);
  assert.deepEqual(
    codesOf(check({ amountPence: 500001, receiptMediaId: 'r' })),
    ['amount_out_of_range'],
  );
  assert.deepEqual(codesOf(check({ amountPence: null })), ['not_money']);
  assert.deepEqual(codesOf(check({ vatPence: 1001 })), ['vat_above_amount']);
  assert.deepEqual(codesOf(check({ date: '2027-01-07' })), ['date_in_future']);
  assert.deepEqual(codesOf(check({ date: '2026-02-30' })), ['not_date']);
  assert.equal(check({ category: 'fines' })[0].field, 'category');
});

test('a draft is read as typed, and VAT may be left blank', () => {
  const draft = { id: 'e', amount: '£1,250.00', vat: ' ', merchant: ' BP ' };
  assert.deepEqual(expenseFromDraft(draft), {
    id: 'e',
    amountPence: 125000,
    vatPence: 0,
    merchant: 'BP',
    notes: undefined,
    state: 'draft',
  });
  assert.deepEqual(
    codesOf(check(expenseFromDraft({ amount: '5', vat: '20%' }))),
    ['not_money'],
  );
});

test('a total leaves out what the office rejected', () => {
  const expenses = ['draft', 'submitted', 'approved', 'rejected'].map(
    (state, index) => ({ state, amountPence: 10 ** index }),
  );
  assert.equal(totalPence(expenses), 111);
});
