import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { columnReader } from '../../src/imports/columnReader.js';
import { findProductTable } from '../../src/imports/productColumns.js';
import { readEntries } from '../../src/imports/readEntries.js';
import { problemOf } from '../../src/sheets/problemOf.js';
import { checkProperty } from '../support/checkProperty.js';

const AMBIGUOUS = 'imports.ambiguousNumber';
const ROUNDED = 'products.roundedCode';

const readColumn = (field, cells, currency = 'USD') =>
  cells.map(cell => {
    try {
      return columnReader(field, cells, currency)(cell);
    } catch (error) {
      return problemOf(error).code;
    }
  });

for (const [behaviour, field, cells, expected, currency] of [
  [
    'signs and thousands marks are dropped',
    'price',
    ['$1,234.50', '1\u202f234,5 €', "CHF 1'234.5", 'Rs. 1,23,456.5', '.5'],
    ['1234.5', '1234.5', '1234.5', '123456.5', '0.5'],
  ],
  [
    'a number format is no part of a barcode, and does not split it',
    'otherBarcodes',
    ['5,012,345,678,900', '5.012.345.678.900', '5012345678900.0', '50123452, 96385074'],
    ['5012345678900', '5012345678900', '5012345678900', '50123452, 96385074'],
  ],
  [
    'a bare no does not say how stock is kept',
    'tracking',
    ['Batch', 'Quantité', 'SERVICE', 'No'],
    ['lot', 'count', 'none', 'imports.unknownTracking'],
  ],
  ['1.234 alone is ambiguous', 'price', ['1.234', '12'], [AMBIGUOUS, '12']],
  ['a decimal comma in the column settles 1.234', 'price', ['1.234', '12,75'], ['1234', '12.75']],
  [
    'a decimal point in the column settles 1.234',
    'costPrice',
    ['1.234', '0.047'],
    ['1.234', '0.047'],
  ],
  [
    'a column with both marks settles nothing',
    'price',
    ['1.234', '1.5', '2,5'],
    [AMBIGUOUS, '1.5', '2.5'],
  ],
  ['shillings have no decimals', 'price', ['2,000', 'USh 1,500/='], ['2000', '1500'], 'UGX'],
  ['dinars have three', 'price', ['1.250', '3.000'], ['1.25', '3'], 'KWD'],
  [
    'words are no price',
    'price',
    ['about 12', '1,2,3', '€', 'e5', '12k'],
    Array(5).fill('validation.number'),
  ],
  [
    'a workbook’s number is exact and never ambiguous',
    'price',
    [0.1 + 0.2, 1.234],
    ['0.3', '1.234'],
  ],
  ['a count beside plain ones has no decimals', 'qty', ['1,200', '30'], ['1200', '30']],
  [
    'counts that all show three places are ambiguous',
    'qty',
    ['12.000', '1.500'],
    [AMBIGUOUS, AMBIGUOUS],
  ],
  [
    'a tax rate is a percent',
    'taxRate',
    ['5,5 %', 0.055, '20', '0,2'],
    ['5.5', '5.5', '20', 'imports.ambiguousRate'],
  ],
  [
    'codes keep their zeros',
    'barcode',
    ['00123', '="00123"', 3400949497294],
    ['00123', '00123', '3400949497294'],
  ],
  [
    'a code that a spreadsheet rounded is refused',
    'barcode',
    ['3.40094E+12', '3,40094E+12', 3400950000000],
    [ROUNDED, ROUNDED, ROUNDED],
  ],
  [
    'a lot that became a date or an error is refused',
    'batchNo',
    [{ isDate: true, shown: '27-Mar' }, '#REF!'],
    ['imports.becameDate', 'imports.formulaError'],
  ],
  [
    '03/04/2028 alone is ambiguous',
    'expiry',
    ['03/04/2028', '05/05/2028'],
    ['stock.expiryAmbiguous', '2028-05-05'],
  ],
  [
    'a day that comes first settles the column',
    'expiry',
    ['03/04/2028', '30.06.28'],
    ['2028-04-03', '2028-06-30'],
  ],
  [
    'a month that comes first settles the column',
    'expiry',
    ['3/4/2028', '6/30/2028 12:00 AM'],
    ['2028-03-04', '2028-06-30'],
  ],
  [
    'a month means its last day',
    'expiry',
    ['02/2028', '02/28', '2028-02', 'Feb-28', 'févr.-28'],
    Array(5).fill('2028-02-29'),
  ],
  [
    'a date is read as programs write it',
    'expiry',
    ['20280630', '46934', { isDate: true, shown: '2028-06-30' }, '2028-06-30T00:00:00'],
    Array(4).fill('2028-06-30'),
  ],
  [
    'what is no date is refused',
    'expiry',
    ['31/02/2028', 'soon', '2028', 'June'],
    Array(4).fill('stock.expiryUnreadable'),
  ],
  [
    'a date without its year is ambiguous',
    'expiry',
    ['28-Jun', '27-janv.'],
    Array(2).fill('imports.noYear'),
  ],
  [
    'yes and no are read in both languages, and nothing else is',
    'rxRequired',
    ['YES', 'Oui', true, 'FAUX', 'OTC', 0, 'maybe'],
    [true, true, true, false, false, false, 'imports.yesOrNo'],
  ],
]) {
  test(behaviour, () => assert.deepEqual(readColumn(field, cells, currency), expected));
}

test('a price written for any region is read exactly or called ambiguous, never misread', () => {
  const cents = fc.oneof(
    fc.nat(1e9),
    fc.nat(1e6).map(units => units * 100),
  );
  checkProperty(
    fc.array(cents),
    fc.constantFrom('en-US', 'fr-FR', 'de-DE', 'de-CH', 'en-IN'),
    (prices, locale) => {
      readColumn(
        'price',
        prices.map(price => (price / 100).toLocaleString(locale)),
      ).forEach((read, row) => {
        assert.ok(
          read === String(prices[row] / 100) ||
            (read === AMBIGUOUS && prices.every(price => price % 100 === 0)),
        );
      });
    },
  );
});

test('a date that names its month is read in English and French', () => {
  const formats = fc.constantFrom('d MMM yyyy', 'dd-MMM-yy', 'MMMM d, yyyy', 'yyyy/MM/dd');
  checkProperty(fc.nat(5000), formats, fc.constantFrom('en', 'fr'), (days, format, locale) => {
    const date = DateTime.utc(2027).plus({ days });
    assert.deepEqual(readColumn('expiry', [date.toFormat(format, { locale })]), [date.toISODate()]);
  });
});

const sheetOf = (...lines) => lines.map(line => line.split('|'));

test('French headers are found below a title, whatever their case and accents', () => {
  const { columns, rows } = findProductTable(
    sheetOf(
      'Stock',
      'Date|7 janvier',
      '',
      'DÉSIGNATION|Prix d’achat|Prix TTC (€)|Qté|N° de lot|Notes',
      '||',
      'Zinc',
    ),
  );
  assert.deepEqual(columns, {
    name: 'DÉSIGNATION',
    costPrice: 'Prix d’achat',
    price: 'Prix TTC (€)',
    qty: 'Qté',
    batchNo: 'N° de lot',
  });
  assert.deepEqual(rows, [{ line: 6, cells: ['Zinc'] }]);
});

test('of two price columns neither is guessed, and either can be chosen', () => {
  const sheet = sheetOf('Name|Price|price|Code', 'Zinc|1|2|A');
  assert.deepEqual(findProductTable(sheet).columns, { name: 'Name', sku: 'Code' });
  assert.deepEqual(
    findProductTable(sheet, { columns: { price: 'Price (3)', barcode: 'code' } }).columns,
    {
      name: 'Name',
      price: 'price (3)',
      barcode: 'Code',
    },
  );
  assert.throws(() => findProductTable(sheet, { columns: { price: 'Retail' } }), {
    code: 'imports.noSuchColumn',
  });
});

test('a file without rows, or with too many, is refused', () => {
  assert.throws(() => findProductTable(sheetOf('Name|Price')), { code: 'imports.noRows' });
  assert.throws(() => findProductTable([['Name', 'Price'], ...Array(100001).fill(['Zinc', 1])]), {
    code: 'imports.tooManyRows',
  });
});

test('the rows of one product are joined, and those that repeat or contradict it are refused', () => {
  const sheet = sheetOf(
    'sku|price|qty|lot',
    'A|1|5|L1',
    'a||6|L2',
    'A|1|5|l1',
    'A|2||',
    'A|1|0|',
    'B|1|5|',
    'C|1|75|5|L1',
    'Total|9',
  );
  const [product, ...refused] = readEntries(findProductTable(sheet), {
    defaults: { expiry: '2028-06-30', costPrice: '0' },
    currency: 'USD',
  });

  assert.deepEqual(
    [product.lines, product.lots.map(lot => lot.qty)],
    [
      [2, 3],
      [5, 6],
    ],
  );
  assert.deepEqual(
    refused.map(({ lines, problem }) => `${lines} ${problem.code}`),
    [
      '4 imports.repeatsLot',
      '5 imports.differsFromLine',
      '6 imports.repeatsLine',
      '7 imports.neededForStock',
      '8 imports.extraCells',
      '9 imports.totalRow',
    ],
  );
});
