import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkExpense, expenseFromDraft, totalPence } from '../src/expenses.js';
import { codesOf } from './support.js';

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
