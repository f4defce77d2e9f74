import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const zinc = { name: 'Zinc', price: '1.8', rxRequired: false };

const namesFor = async (client, params) =>
  (await client.get(`/products?${new URLSearchParams(params)}`)).items.map(({ name }) => name);

describe('search', () => {
  let pharmacy;
  let customer;

  before(async () => {
    [pharmacy, customer] = await Promise.all([createPharmacy(), createPerson()]);
    for (const [name, strength, details] of [
      ['Paracetamol', '500 mg', { sku: 'P-17', barcode: '042100007770' }],
      ['Doliprane', '1000mg', { genericName: 'Paracétamol' }],
      ['Aloe 100% gel', null],
      ['Ramipril low', '2,5 mg'],
      ['Ramipril', '5 mg'],
      ['Vitamin D3', null],
      ['Amoxicillin', null, { form: 'Syrup' }],
      ['Lamisil', null],
      ['Lamisol', null],
      ['Crème pour l’œil', null],
    ]) {
      await createProduct(pharmacy, { name, strength, ...details });
    }
    await createProduct(await createPharmacy(), { name: 'Paracetamol elsewhere' });
  });

  for (const [by, q, names] of [
    ['name before generic name', 'paracetamol', ['Paracetamol', 'Doliprane']],
    ['a first letter', 'd', ['Doliprane']],
    ['the starts of words in any order', 'syr AMOX', ['Amoxicillin']],
    ['words without their accents', "creme l'oeil", ['Crème pour l’œil']],
    ['a strength typed without its space', 'para 500mg', ['Paracetamol']],
    ['a strength that is not the end of a decimal', 'ramipril 5', ['Ramipril']],
    ['a strength with either decimal mark', 'ramipril 2.5', ['Ramipril low']],
    ['a letter with a number', 'd3', ['Vitamin D3']],
    ['sku in any case', 'p-17', ['Paracetamol']],
    ['barcode in another length', '0042100007770', ['Paracetamol']],
    ['the 2D code on a pack', '01000421000077701728063010K17', ['Paracetamol']],
    ['a wrong first letter', 'toliprane', ['Doliprane']],
    ['a missing letter', 'dliprane', ['Doliprane']],
    ['an extra letter', 'dolipprane', ['Doliprane']],
    ['swapped letters', 'dloiprane 1000', ['Doliprane']],
    ['a typo in an unfinished word', 'amoxyc', ['Amoxicillin']],
    ['two typos in a long word', 'amoxycilin', ['Amoxicillin']],
    ['words that run together', 'amoxicillinsyrup', ['Amoxicillin']],
    [
      'a long search with a slip in a short word',
      'doliprane paracetamol 1000 mz tablets',
      ['Doliprane'],
    ],
    ['nothing for a strength that is not there', 'doliprane 1100', []],
    ['a known name alone, never its look-alike', 'lamisil', ['Lamisil']],
    ['100% taken literally', '100%', ['Aloe 100% gel']],
    ['nothing for wildcards', '%_', []],
    ['nothing for operators', "x' | !y:* & \\", []],
  ]) {
    test(`staff and customers find by ${by}`, async () => {
      for (const client of [pharmacy.cashier, customer]) {
        assert.deepEqual(await namesFor(client, { q, branchId: pharmacy.branch.id }), names);
      }
    });
  }

  test('the pages of a search keep its order', async () => {
    const { nextCursor: cursor } = await pharmacy.cashier.get('/products?q=paracetmol&limit=1');
    assert.deepEqual(await namesFor(pharmacy.cashier, { q: 'paracetmol', cursor }), ['Doliprane']);
  });

  test('scans 042100007770 and 0042100007770 give the same product', async () => {
    for (const barcode of ['042100007770', '0042100007770']) {
      assert.deepEqual(await namesFor(pharmacy.cashier, { barcode }), ['Paracetamol']);
    }
  });
});

test('a misspelt name that was put right is found by both spellings', async () => {
  const { admin } = await createPharmacy();
  const { id } = await admin.post('/products', { ...zinc, name: 'Ibuprofin' });
  await admin.patch(`/products/${id}`, { name: 'Ibuprofen' });

  for (const q of ['ibuprofin', 'ibuprofen']) {
    assert.deepEqual(await namesFor(admin, { q }), ['Ibuprofen']);
  }
});

test('staff see stock counts and customers only whether there is any', async () => {
  const pharmacy = await createPharmacy();
  const path = `/products?branchId=${pharmacy.branch.id}`;
  await createStockedProduct(pharmacy, { name: 'A', qty: 40 });
  await createStockedProduct(pharmacy, { name: 'B', qty: 2 });
  await createBatch(pharmacy, await createProduct(pharmacy, { name: 'C' }), {
    qty: 9,
    expiresInDays: -1,
  });

  const counted = (await pharmacy.cashier.get(path)).items;
  assert.deepEqual(
    counted.map(item => `${item.sellable} of ${item.onHand}`),
    ['40 of 40', '2 of 2', '0 of 9'],
  );
  const { items } = await (await createPerson()).get(path);
  assert.deepEqual(
    items.map(item => item.availability),
    ['in_stock', 'low', 'out'],
  );
  assert.equal(
    Object.keys(items[0]).sort().join(' '),
    'availability barcode category form genericName id loosePrice name packSize photoId price rxRequired sellLoose strength taxRate tenantId',
  );
  assert.deepEqual(await namesFor(pharmacy.cashier, { inStock: true }), ['A', 'B']);
  assert.deepEqual(await namesFor(pharmacy.cashier, { ids: [items[2].id, items[0].id] }), [
    'A',
    'C',
  ]);
});

test('top sellers come first, and other products fill the page', async () => {
  const pharmacy = await createPharmacy();
  const [, b, c] = await Promise.all(
    ['A', 'B', 'C'].map(name => createStockedProduct(pharmacy, { name })),
  );
  for (const { id } of [c, b, c]) {
    await sell(pharmacy.cashier, [{ productId: id, qty: 1 }]);
  }
  assert.deepEqual(await namesFor(pharmacy.cashier, { sort: 'top' }), ['C', 'B', 'A']);
});

test('a pharmacy that is not approved shows customers nothing', async () => {
  const { branch } = await createPharmacy({ approvedAt: null });
  await assertRefused((await createPerson()).attempt.get(`/products?branchId=${branch.id}`), 404);
});

test('an archived product leaves the lists and its category, until it is restored', async () => {
  const { admin, branch } = await createPharmacy();
  const customer = await createPerson({ homeBranchId: branch.id });
  const { id } = await admin.post('/products', { ...zinc, category: 'Minerals' });
  await admin.post('/products', { ...zinc, name: 'Plasters', category: 'First aid' });
  await admin.patch(`/products/${id}`, { archived: true });

  assert.deepEqual(await namesFor(admin, {}), ['Plasters']);
  assert.deepEqual(await namesFor(admin, { archived: true }), ['Zinc']);
  assert.deepEqual(await namesFor(customer, { archived: true }), ['Plasters']);
  assert.deepEqual((await customer.get('/product-categories')).items, [{ name: 'First aid' }]);
  await assertRefused(customer.attempt.get(`/products/${id}`), 404);

  await admin.patch(`/products/${id}`, { archived: false });
  assert.deepEqual(await namesFor(customer, { category: 'Minerals' }), ['Zinc']);
});

test('a product sent twice is added once, at the currency’s places', async () => {
  const { admin } = await createPharmacy();
  const body = { ...zinc, id: randomUUID() };
  const added = await admin.post('/products', body);

  assert.deepEqual(await admin.post('/products', body), added);
  assert.deepEqual([added.price, added.taxRate, added.packSize], ['1.80', '0', 1]);
  await assertRefused(
    admin.attempt.post('/products', { ...zinc, price: '1.805' }),
    422,
    'validation.currencyPlaces',
  );
  await assertRefused(admin.attempt.post('/products', { ...zinc, rxRequired: undefined }), 422);
});

test('a sku or barcode that is taken is refused with its holder’s name', async () => {
  const { admin } = await createPharmacy();
  await admin.post('/products', { ...zinc, sku: 'z1', barcode: '042100007770' });

  for (const [field, code] of Object.entries({ sku: 'Z1', barcode: '0042100007770' })) {
    const { fields } = await assertRefused(
      admin.attempt.post('/products', { ...zinc, name: 'Iron', [field]: code }),
      409,
    );
    assert.deepEqual(fields, { [field]: `${code} already belongs to Zinc.` });
  }
});

test('changes of price and of the prescription flag are audited', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createProduct(pharmacy, { strength: null, taxRate: '5.5' });
  await pharmacy.inventory.patch(`/products/${id}`, { price: '2.4', category: 'Pain' });
  const changed = await pharmacy.inventory.patch(`/products/${id}`, {
    price: '3',
    rxRequired: true,
  });

  assert.deepEqual([changed.taxRate, changed.packSize], ['5.5', 20]);
  assert.deepEqual(
    await queryRows(
      sql`SELECT action, details FROM audit_logs WHERE entity_id = ${id} ORDER BY action`,
    ),
    [
      {
        action: 'product.repriced',
        details: { name: 'Paracetamol', oldPrice: '2.40', newPrice: '3.00' },
      },
      { action: 'product.rxRequired', details: { name: 'Paracetamol' } },
    ],
  );
});
