import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { planImport } from '../../src/imports/planImport.js';
import { findProductTable } from '../../src/imports/productColumns.js';
import { readEntries } from '../../src/imports/readEntries.js';
import { checkProperty } from '../support/checkProperty.js';

const HEADER = ['sku', 'barcode', 'name', 'price', 'rx', 'qty', 'lot', 'expiry', 'cost'];
const SHELF = [
  ['Tramadol', '9', 'yes', '20', 'T1', '01/2098', '1'],
  ['Tramadol', '9', 'yes', '6', 'T2', '02/2098', '1'],
  ['Lozenges', '9', 'no', '5', 'L1', '03/2098', '1'],
  ['Zinc', '2', 'no', '10', 'Z1', '04/2098', '1'],
  ['Zinc', '7', 'no', '3', 'Z2', '05/2098', '1'],
];

/** The catalogue after an import of these rows. */
const imported = (products, rows) => {
  const table = findProductTable([HEADER, ...rows]);
  const { created, updated, lots } = planImport(
    readEntries(table, { defaults: {}, currency: 'USD' }),
    {
      products,
      columns: table.columns,
      defaults: {},
      role: 'admin',
      newId: randomUUID,
    },
  );
  return [...products, ...created].map(product => ({
    ...(updated.find(({ after }) => after.id === product.id)?.after ?? product),
    batches: [...product.batches, ...lots.filter(lot => lot.productId === product.id)],
  }));
};

const codes = fc.tuple(
  fc.constantFrom('', '', '100', '101', '102'),
  fc.constantFrom('', '', '11', '22'),
);
const file = fc
  .tuple(
    fc.shuffledSubarray(SHELF, { minLength: 1 }),
    fc.array(codes, { minLength: SHELF.length, maxLength: SHELF.length }),
  )
  .map(([rows, given]) => rows.map((row, place) => [...given[place], ...row]));

test('however codes are given, dropped and mixed up between loads, no lot is doubled or changes medicine', () => {
  checkProperty(fc.array(file, { maxLength: 4 }), files => {
    const stock = files
      .reduce(imported, [])
      .flatMap(({ name, batches }) => batches.map(({ batchNo }) => ({ name, batchNo })));

    assert.equal(new Set(stock.map(lot => lot.batchNo)).size, stock.length);
    assert.deepEqual(
      stock.filter(({ name, batchNo }) => name[0] !== batchNo[0]),
      [],
    );
  });
});

test('a code on one of a product’s rows is enough', () => {
  const products = imported(
    [],
    [
      ['', '', ...SHELF[0]],
      ['', '11', ...SHELF[1]],
    ],
  );

  assert.deepEqual(
    products.map(({ barcode, batches }) => [barcode, batches.length]),
    [['11', 2]],
  );
});
