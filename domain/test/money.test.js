import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, parsePence } from '../src/money.js';
import { SEEDED } from './support.js';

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
