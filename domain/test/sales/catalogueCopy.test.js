import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyCatalogueCopy } from '../../src/products/catalogueCopy.js';
import { withServerMatches } from '../../src/products/withServerMatches.js';

const copyOf = (...products) => {
  const copy = emptyCatalogueCopy();
  copy.apply(products.map(product => ({ id: product.name, ...product })));
  return copy;
};

test('a barcode is found in any of its forms, and stays with the product that took it over', () => {
  const copy = copyOf(
    { name: 'Iron', barcode: '042100005264' },
    { name: 'Zinc', otherBarcodes: ['0042100005264'] },
    { name: 'Iron', barcode: 'OWN-123' },
  );
  assert.deepEqual(
    ['042100005264', '00042100005264', '04252614', 'OWN-123'].map(
      code => copy.withBarcode(code).name,
    ),
    ['Zinc', 'Zinc', 'Zinc', 'Iron'],
  );
});

test('a search takes the starts of words in any order, case and accent, and names come first', () => {
  const copy = copyOf(
    { name: 'Doliprane', genericName: 'Paracétamol', strength: '500mg' },
    { name: 'Paracetamol', strength: '500 mg' },
    { name: 'Paracetamol forte', strength: '1 g' },
    { name: 'Bisoprolol', strength: '2,5 mg' },
  );
  const namesFor = (q, limit = 9) => copy.search({ q, limit }).map(product => product.name);

  assert.deepEqual(namesFor('PARACÉ 500'), ['Paracetamol', 'Doliprane']);
  assert.deepEqual(namesFor('para', 2), ['Paracetamol', 'Paracetamol forte']);
  assert.deepEqual(namesFor('pa'), ['Paracetamol', 'Paracetamol forte']);
  assert.deepEqual(namesFor('2.5mg biso'), ['Bisoprolol']);
  assert.deepEqual([namesFor('cetamol'), namesFor('?')], [[], []]);
});

test('the server’s matches fill in the till’s own where they stand, and further ones follow', () => {
  const own = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const fromServer = ['d', 'c', 'a'].map(id => ({ id, sellable: 1 }));
  assert.deepEqual(withServerMatches(own, fromServer), [
    { id: 'a', sellable: 1 },
    { id: 'b' },
    { id: 'c', sellable: 1 },
    { id: 'd', sellable: 1 },
  ]);
});
