import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkDigitOf } from '../../src/barcodes/gtin.js';
import { findScan, isOnlyACode } from '../../src/sales/typedCodes.js';
import { checkProperty } from '../support/checkProperty.js';

const EAN = '9506000111117';

const gtin = length =>
  fc
    .stringMatching(new RegExp(`^[1-9]\\d{${length - 2}}$`))
    .map(start => start + checkDigitOf(start));
const code = fc.oneof(
  gtin(12),
  gtin(13),
  gtin(14).map(number => `01${number}1730063010K17`),
);
const quantity = fc.integer({ min: 1, max: 999 }).map(String);

test('a name with a long number in it is not taken for a code', () => {
  for (const name of ['Vitamin D3 50000', '50000 IU', 'D3-50000', 'Penicillin 10000000']) {
    assert.equal(isOnlyACode(name), false, name);
  }
  for (const text of [EAN, '00123', '9 506000 111117', ']d201', `(01)0${EAN} (10)K17`]) {
    assert.equal(isOnlyACode(text), true, text);
  }
});

test('a scan is told from the quantity that it follows or replaces', () => {
  checkProperty(quantity, code, fc.boolean(), (typed, scanned, wasSelected) => {
    const text = wasSelected ? scanned : typed + scanned;
    const found = findScan(text, { atFocus: '1', before: typed, keys: scanned.length });
    assert.deepEqual(found, { typed, code: scanned });
  });
});

test('a scan is found at the caret, after a search, and when it is a shop’s own code', () => {
  for (const [text, typed, scanned] of [
    [`1${EAN}2`, '12', EAN],
    [`parac${EAN}`, 'parac', EAN],
    ['396385074', '3', '96385074'],
    ['300123', '3', '00123'],
    ['2.40AB-204', '2.40', 'AB-204'],
  ]) {
    const found = findScan(text, { atFocus: '', before: typed, keys: scanned.length });
    assert.deepEqual(found, { typed, code: scanned });
  }
});

test('a standard code is found though a busy tablet blurred the pauses', () => {
  const found = (text, before, keys) => findScan(text, { atFocus: '1', before, keys });

  assert.deepEqual(found(`3${EAN}`, '1', 14), { typed: '3', code: EAN });
  assert.deepEqual(found(`3${EAN}`, '39506', 9), { typed: '3', code: EAN });
  assert.deepEqual(found(EAN, '9506', 9), { typed: '1', code: EAN });
  assert.deepEqual(found(EAN, '9', 12), { typed: '1', code: EAN });
  assert.deepEqual(found('96385074', '9', 7), { typed: '1', code: '96385074' });
});

test('what a person types or pastes is no scan, even with a right check digit', () => {
  for (const [text, before, keys] of [
    ['17000000', '1700000', 1],
    ['17000000', '2.40', 1],
    ['1250', '2.40', 4],
    ['112.50', '2.40', 6],
    ['Vitamin D3 50000', '', 16],
  ]) {
    assert.equal(findScan(text, { atFocus: '', before, keys }), undefined, text);
  }
});
