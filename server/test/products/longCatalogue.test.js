import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const namesFor = async (client, q) => {
  const names = [];
  let cursor = '';
  do {
    const page = await client.get(`/products?${new URLSearchParams({ q, limit: 150, cursor })}`);
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
};

describe('search in a long catalogue', () => {
  const fillers = Array.from({ length: 600 }, (_, number) => `Item ${1000 + number}`);
  let cashier;

  before(async () => {
    const pharmacy = await createPharmacy();
    ({ cashier } = pharmacy);
    await queryRows(sql`
      INSERT INTO products (tenant_id, name, strength, form, price, rx_required)
      SELECT ${pharmacy.tenant.id}, unnest(${fillers}::text[]), '20 mg', 'Tablets', 1, false`);
    for (const details of [
      { name: 'Tablet cutter', strength: null, form: null },
      { name: 'Weekly box', strength: null, form: null, sku: 'TABLET' },
      { name: 'Aspirin' },
      { name: 'Zinc', form: 'Tablts' },
      { name: 'Metformin' },
      { name: 'Lamisil', strength: '15 gm', form: 'Gel' },
      { name: 'Lamisol' },
      { name: 'Idem', strength: '5 ml', form: 'Drops' },
    ]) {
      await createProduct(pharmacy, details);
    }
    await createProduct(await createPharmacy(), { name: 'Tablets elsewhere' });
  });

  test('a word that most products have gives each once: by code, then by name, then the rest', async () => {
    assert.deepEqual(await namesFor(cashier, 'tablet'), [
      'Weekly box',
      'Tablet cutter',
      'Aspirin',
      ...fillers,
      'Lamisol',
      'Metformin',
    ]);
  });

  for (const [behaviour, q, names] of [
    ['a common word may come first', 'tablets aspirin', ['Aspirin']],
    ['a slip is mended though another product has it', 'aspirin tablts', ['Aspirin']],
    ['a slip in a short word is mended', 'aspirin 500 gm', ['Aspirin']],
    ['what is found as typed is not mended', 'lamisil 15 gm', ['Lamisil']],
    ['a slip is never mended into a name that looks alike', 'lamisil 500 mg', []],
    ['nor into a name that is far commoner', 'idem 20 mg', []],
    ['a release form is never dropped', 'metformin xr 500 mg tablets', []],
    ['a strength is never mended', 'aspirin 50 0mg', []],
  ]) {
    test(behaviour, async () => assert.deepEqual(await namesFor(cashier, q), names));
  }
});

test('words are counted through changes, and one that no product has any more is corrected again', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createProduct(pharmacy, { name: 'Asprin' });
  await createProduct(pharmacy, { name: 'Zinc' });
  await pharmacy.inventory.patch(`/products/${id}`, { name: 'Aspirin' });

  assert.deepEqual(await namesFor(pharmacy.cashier, 'asprin'), ['Aspirin']);
  const words = await queryRows(
    sql`SELECT word, products FROM product_words WHERE tenant_id = ${pharmacy.tenant.id}`,
  );
  assert.deepEqual(Object.fromEntries(words.map(Object.values)), {
    aspirin: 1,
    zinc: 1,
    500: 2,
    mg: 2,
    tablets: 2,
  });
});
