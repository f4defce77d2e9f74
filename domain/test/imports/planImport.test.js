import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from '../../src/imports/planImport.js';

const basics = { price: '2.00', rxRequired: false };

const products = [
  { id: 'zinc', name: 'Zinc', strength: '10 mg', sku: '007', barcode: '042100007770' },
  { id: 'small iron', name: 'Iron', sku: 'I1' },
  { id: 'large iron', name: 'Iron', sku: 'I2' },
  { id: 'iodine', name: 'Iodine', archived: true },
].map(product => ({ ...basics, ...product }));

const planFor = (...rows) =>
  planImport(
    rows.map(details => ({ lines: [2], details, lots: [] })),
    { products, batches: [], columns: { strength: 'Strength' }, defaults: {}, newId: () => 'new' },
  );

for (const [behaviour, row, outcome] of [
  ['a sku finds its product whatever the name and case', { sku: 'i1', name: 'Zinc' }, 'small iron'],
  [
    'a new sku makes a new product even under a known name',
    { sku: 'Z9', name: 'Zinc', strength: '10 mg' },
    'new',
  ],
  [
    'a new sku cannot take another product’s barcode',
    { sku: 'Z9', name: 'Zinc', barcode: '042100007770' },
    'products.codeTaken',
  ],
  [
    'a sku that lost its zeros finds the product of that name',
    { sku: '7', name: 'Zinc', strength: '10 mg' },
    'zinc',
  ],
  ['a row without a sku is found by its barcode', { barcode: '0042100007770' }, 'zinc'],
  [
    'a new barcode makes a new product even under a known name',
    { barcode: '1', name: 'Zinc', strength: '10 mg' },
    'new',
  ],
  ['a row with neither is found by name and strength', { name: 'ZINC', strength: '10mg' }, 'zinc'],
  ['another strength is another product', { name: 'Zinc', strength: '20 mg' }, 'new'],
  ['a name that two products share is refused', { name: 'Iron' }, 'imports.severalProducts'],
  [
    'an archived product is neither changed nor added again',
    { name: 'Iodine' },
    'imports.archivedProduct',
  ],
  [
    'an empty prescription cell makes nothing over-the-counter',
    { name: 'Codeine', rxRequired: undefined },
    'imports.neededForProduct',
  ],
]) {
  test(behaviour, () => {
    const { created, updated, refused } = planFor({ ...basics, price: '3.00', ...row });
    assert.equal(created[0]?.id ?? updated[0]?.after.id ?? refused[0].problem.code, outcome);
  });
}

test('a row finds the product that an earlier row of the file made', () => {
  const { created, unchanged } = planFor(
    { ...basics, name: 'Boron', sku: 'B', barcode: '5' },
    { barcode: '005' },
  );
  assert.deepEqual([created.map(product => product.barcode), unchanged], [['5'], 1]);
});
