import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasCheckDigit, toGtin } from '../../src/barcodes/gtin.js';
import { knownLotIn } from '../../src/barcodes/knownLotIn.js';
import { readBarcode } from '../../src/barcodes/readBarcode.js';
import { checkProperty } from '../support/checkProperty.js';

const GTIN = '09506000111117';
const read = code => readBarcode(code, '2027-01-07');

test('a UPC reads as the same product with or without a leading zero, and in its short form', () => {
  assert.equal(toGtin(read('042100007770').barcode), toGtin(read('0042100007770').barcode));
  assert.deepEqual(
    ['04252614', '01234531', '01234543', '01234565'].map(code => read(code).barcode),
    ['042100005264', '012300000451', '012340000053', '012345000065'],
  );
  assert.deepEqual(read('96385074'), { barcode: '96385074' });
});

test('a GS1 code gives its lot and expiry, however the scanner frames it', () => {
  const code = `01${GTIN}10K17\x1d17280630`;
  for (const scanned of [
    code,
    `]d2${code}`,
    `\x1d${code}\r\n`,
    code.replace('\x1d', '~'),
    `]C101${GTIN}1728063010K17`,
    `01${GTIN}21SN1017\x1d1127010110K17\x1d17280630`,
    `(01) ${GTIN} (17) 280630 (10) K17`,
  ]) {
    assert.deepEqual(read(scanned), { barcode: GTIN, batchNo: 'K17', expiry: '2028-06-30' });
  }
});

test('day 00 is the month’s last, and the year is the nearest one', () => {
  assert.deepEqual(
    ['280200', '270200', '770101', '780101'].map(date => read(`01${GTIN}17${date}`).expiry),
    ['2028-02-29', '2027-02-28', '2077-01-01', '1978-01-01'],
  );
});

test('a misread is not a barcode', () => {
  for (const code of [
    '',
    'zinc',
    '042100007771',
    '0109506000111118',
    `01${GTIN}17280230`,
    `01${GTIN}17281300`,
    `01${GTIN}172806`,
    `01${GTIN}172806301`,
  ]) {
    assert.equal(read(code), undefined, code);
  }
});

test('the reader never throws, and what it gives has a right check digit', () => {
  const piece = fc.oneof(
    fc.constantFrom(`01${GTIN}`, '17', '10', '\x1d', ']d2', '(01)', '00'),
    fc.stringMatching(/^\d{1,14}$/),
    fc.string({ unit: 'binary' }),
  );
  checkProperty(fc.constantFrom('', `01${GTIN}`), fc.array(piece), (start, pieces) => {
    const result = read(start + pieces.join(''));
    assert.ok(result === undefined || hasCheckDigit(result.barcode));
  });
});

test('without separators a known lot is found, in any order of lot, expiry and serial number', () => {
  const value = fc.stringMatching(/^[A-Z0-9]{3,14}$/);
  checkProperty(
    value,
    value,
    fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    (lot, serial, order) => {
      const elements = [`10${lot}`, '17280630', `21${serial}`];
      const code = `]d201${GTIN}${order.map(place => elements[place]).join('')}`;
      assert.equal(
        knownLotIn(code, ['other', lot.slice(0, -1), lot.toLowerCase()]),
        lot.toLowerCase(),
      );
    },
  );
});

test('a known lot is not read into a longer one, nor into a code that has its separators', () => {
  assert.equal(knownLotIn(`01${GTIN}1728063010K175`, ['K17']), undefined);
  assert.equal(knownLotIn(`01${GTIN}10K2199~17280630`, ['K']), undefined);
});

test('a lot longer than GS1 allows is left out, since it has run into what follows', () => {
  assert.deepEqual(read(`01${GTIN}1728063010AB1234521SN12345678901234`), {
    barcode: GTIN,
    expiry: '2028-06-30',
  });
});

test('without separators a lot is never read with its serial number or expiry attached', () => {
  const value = fc.stringMatching(/^[A-Z0-9]{1,9}$/);
  checkProperty(value, value, fc.shuffledSubarray([0, 1, 2]), (lot, serial, order) => {
    const elements = [`10${lot}`, '17280630', `21${serial}`];
    const code = `01${GTIN}${order.map(place => elements[place]).join('')}`;
    assert.ok([lot, undefined].includes(read(code)?.batchNo), code);
  });
});

test('a lot that holds 21 is read whole where the code has its separators', () => {
  assert.equal(read(`01${GTIN}21SN993~10K2105`).batchNo, 'K2105');
});

test('an overlong lot is kept where a separator or a bracket says that it ends there', () => {
  const lot = 'L'.repeat(21);
  for (const code of [`01${GTIN}10${lot}~17280630`, `(01)${GTIN}(10)${lot}`]) {
    assert.equal(read(code).batchNo, lot);
  }
});
