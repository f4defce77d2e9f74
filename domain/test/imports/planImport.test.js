import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from '../../src/imports/planImport.js';

const OTHER = 'imports.otherMedicine';

const basics = { price: '2.00', rxRequired: false };

const products = [
  { id: 'zinc', name: 'Zinc', strength: '10 mg', sku: '007', barcode: '042100007770' },
  { id: 'small iron', name: 'Iron', sku: 'I1' },
  { id: 'large iron', name: 'Iron', sku: 'I2' },
  { id: 'iodine', name: 'Iodine', archived: true },
  { id: 'boron', name: 'Boron', packSize: 30 },
  {
    id: 'steroid',
    name: 'Prednisone',
    strength: '5 mg',
    form: 'Tablets',
    sku: 'P',
    wasStocked: true,
  },
  { id: 'cream', name: 'Clotrimazole', strength: '0.01', sku: 'C' },
].map(product => ({ ...basics, packSize: 1, batches: [], ...product }));

const outcomesOf = (...rows) => {
  const plan = planImport(
    rows.map((row, place) => ({
      lines: [place + 2],
      details: { ...basics, price: '3.00', ...row },
      lots: [],
      notes: [],
    })),
    { products, columns: { strength: 'Strength' }, defaults: {}, newId: () => 'new' },
  );
  return [...plan.rows, ...plan.refused]
    .sort((one, other) => one.line - other.line)
    .map(row => row.productId ?? row.problem.code);
};

for (const [behaviour, row, outcome] of [
  ['a sku finds its product whatever the case', { sku: 'i1', name: 'IRON' }, 'small iron'],
  ['a sku does not turn its product into another', { sku: 'I1', name: 'Codeine' }, OTHER],
  [
    'a barcode does not turn its product into another',
    { barcode: '42100007770', name: 'Codeine' },
    OTHER,
  ],
  ['a look-alike name is another medicine', { sku: 'P', name: 'Prednisolone' }, OTHER],
  ['another strength under a sku is another medicine', { sku: 'P', strength: '0.5 mg' }, OTHER],
  ['another unit under a sku is another medicine', { sku: 'P', strength: '5 mcg' }, OTHER],
  [
    'another strength in the name is another medicine',
    { sku: 'P', name: 'Prednisone 50mg' },
    OTHER,
  ],
  ['another form under a sku is another medicine', { sku: 'P', form: 'Syrup' }, OTHER],
  [
    'a product that has had stock gains no substance',
    { sku: 'P', name: 'Prednisone + Codeine' },
    OTHER,
  ],
  [
    'a product that never had stock can get a fuller name',
    { sku: 'I1', name: 'Iron fumarate' },
    'small iron',
  ],
  ['a slip in a long name can be corrected', { sku: 'P', name: 'Prednison' }, 'steroid'],
  ['a name can gain its strength and form', { sku: 'P', name: 'PREDNISONE 5MG TABS' }, 'steroid'],
  ['a strength can regain its percent sign', { sku: 'C', strength: '1%' }, 'cream'],
  [
    'a new sku at another price makes a new product under a known name',
    { sku: 'Z9', name: 'Zinc', strength: '10 mg' },
    'new',
  ],
  [
    'a row that differs from a product in its sku alone is refused',
    { sku: 'Z9', name: 'Zinc', strength: '10 mg', price: '2.00' },
    'imports.mayBeKnown',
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
  ['a first sku goes to the product of that name', { sku: 'B', name: 'Boron' }, 'boron'],
  [
    'a sku for another pack size makes a new product',
    { sku: 'B', name: 'Boron', packSize: 90 },
    'new',
  ],
  ['a row without a sku is found by its barcode', { barcode: '0042100007770' }, 'zinc'],
  [
    'a new barcode at another price makes a new product under a known name',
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
  test(behaviour, () => assert.deepEqual(outcomesOf(row), [outcome]));
}

test('of two rows that could be a known product, the one at its price is, and else neither', () => {
  const [one, other] = ['B1', 'B2'].map(sku => ({ sku, name: 'Boron' }));

  assert.deepEqual(outcomesOf(one, { ...other, price: '2.00' }), ['new', 'boron']);
  assert.deepEqual(outcomesOf(one, other), Array(2).fill('imports.mayBeKnown'));
});

test('a product that two rows find by different codes is changed by the first', () => {
  assert.deepEqual(outcomesOf({ sku: '007' }, { barcode: '042100007770' }), [
    'zinc',
    'imports.repeatsLine',
  ]);
});
