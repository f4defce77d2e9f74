import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createPerson, createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const namesAt = async (client, path, params) =>
  (await client.get(`${path}?${new URLSearchParams(params)}`)).items.map(({ name }) => name);

const pharmacyWith = async names => {
  const pharmacy = await createPharmacy();
  for (const name of names) {
    await createProduct(pharmacy, { name, strength: null, form: null });
  }
  return pharmacy;
};

for (const [names, searches] of [
  [
    ['Vitamin B-12', 'Vitamin B12', 'Vitamin B 12'],
    ['b12', 'b-12', 'vit b 12'],
  ],
  [
    ['No-Spa', 'NoSpa', 'No Spa'],
    ['nospa', 'no-spa', 'no spa', 'no–sp', 'nospaa'],
  ],
  [
    ['O.R.S.', 'ORS', 'O. R. S.'],
    ['ors', 'o.r.s.', 'o.r.s', 'or'],
  ],
  [
    ['Vitamin D3', 'Vitamin D-3'],
    ['d-3', 'd3', 'vitamin d.3'],
  ],
  [
    ['Co-Q10', 'CoQ10', 'CoQ-10'],
    ['coq10', 'co-q10'],
  ],
  [
    ['St John’s Wort', 'St. Johns Wort'],
    ['johns', "st john's"],
  ],
]) {
  test(`the till, the shop and the stockroom find ${names.join(', ')} however it is typed`, async () => {
    const { branch, cashier, inventory } = await pharmacyWith([...names, 'Zinc']);
    const customer = await createPerson();

    for (const q of searches) {
      for (const [client, path] of [
        [cashier, '/products'],
        [customer, '/products'],
        [inventory, '/stock-levels'],
      ]) {
        const found = await namesAt(client, path, { q, branchId: branch.id });
        assert.deepEqual([q, ...found.sort()], [q, ...names.toSorted()]);
      }
    }
  });
}

describe('among names that are alike', () => {
  let cashier;

  before(async () => {
    ({ cashier } = await pharmacyWith([
      ...['Amlong-H 2.5', 'Amlong-H 25', 'Ramace H-2.5', 'Ramace H 25', 'Ramace 2-5'],
      ...['Amoxicillin', 'Amoxicillin Clavulanate', 'Doliprane 300'],
      ...['O.R.S.', 'Orsiro', 'Oral rinse solution', 'No-Spa'],
      ...['Vitamin A', 'Vitamin C', 'Vitamin D3'],
    ]));
  });

  for (const [behaviour, q, names] of [
    ['2.5 never finds 25', '2.5', ['Amlong-H 2.5', 'Ramace H-2.5']],
    ['25 never finds 2.5 or 2-5', '25', ['Amlong-H 25', 'Ramace H 25']],
    ['a decimal stays whole behind a letter', 'ramace h2.5', ['Ramace H-2.5']],
    ['a decimal stays whole behind a hyphen', 'ramace h-2,5', ['Ramace H-2.5']],
    ['a number behind a letter gains no decimal mark', 'h25', ['Ramace H 25']],
    ['a letter before a hyphen is not the start of any word', 'd-3', ['Vitamin D3']],
    ['a name with dots comes before a longer one', 'ors', ['O.R.S.', 'Orsiro']],
    ['a hyphen may stand for a space', 'amoxicillin-clavulanate', ['Amoxicillin Clavulanate']],
    ['a last letter does not run into the word before it', 'vit-a', ['Vitamin A']],
    ['a dot may end a shortened word', 'vit.c', ['Vitamin C']],
    ['a name is found while it is being typed', 'no-s', ['No-Spa']],
    ['each part of a name is a word', 'spa', ['No-Spa']],
  ]) {
    test(behaviour, async () =>
      assert.deepEqual(await namesAt(cashier, '/products', { q }), names),
    );
  }
});

test('a supplier is found without the marks and accents of its name', async () => {
  const pharmacy = await createPharmacy();
  await createSupplier(pharmacy, 'O.C.P. Répartition');
  await createSupplier(pharmacy, 'Northline');

  for (const [q, name] of [
    ['ocp repart', 'O.C.P. Répartition'],
    ['north-line', 'Northline'],
  ]) {
    assert.deepEqual(await namesAt(pharmacy.procurement, '/suppliers', { q }), [name]);
  }
});
