import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyCatalogueCopy, TILL_FIELDS } from '@ambervial/domain/products/catalogueCopy';
import { inTransaction } from '../../src/db/connection.js';
import { queryRow, sql } from '../../src/db/query.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { openCounter, sell } from '../support/sales.js';
import { eventually } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const BARCODE = '9506000111117';

/** A till whose `catchUp` gives the names that came, and whether its copy then agrees with the server. */
const tillOf = ({ cashier }, limit = 2) => {
  const copy = emptyCatalogueCopy();
  let page = { revision: 0 };
  const catchUp = async () => {
    const names = [];
    do {
      page = await cashier.get(`/till-products?after=${page.revision}&limit=${limit}`);
      copy.apply(page.items);
      names.push(...page.items.map(product => product.name));
    } while (page.checksum === null);
    return { names, agrees: page.checksum === copy.checksum() };
  };
  return { ...copy, catchUp };
};

/** Starts `work` in a transaction, and gives the function that commits it. */
const leaveOpen = work =>
  new Promise(started => {
    const committed = inTransaction(async () => {
      await work();
      await new Promise(commit =>
        started(() => {
          commit();
          return committed;
        }),
      );
    });
  });

const isAnyoneWaiting = () =>
  queryRow(sql`
    SELECT 1 AS waits FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`);

test('a till gets the whole catalogue in pages, and after that only what has changed', async () => {
  const pharmacy = await createPharmacy();
  const till = tillOf(pharmacy);
  assert.deepEqual(await till.catchUp(), { names: [], agrees: true });

  const [, , zinc] = [
    await createProduct(pharmacy, { name: 'Iron' }),
    await createProduct(pharmacy, { name: 'Salt' }),
    await createProduct(pharmacy, { name: 'Zinc' }),
  ];
  await createProduct(await createPharmacy(), { name: 'Elsewhere' });
  assert.deepEqual(await till.catchUp(), { names: ['Iron', 'Salt', 'Zinc'], agrees: true });

  await pharmacy.admin.patch(`/products/${zinc.id}`, { price: '3.10', otherBarcodes: [BARCODE] });
  assert.deepEqual(await till.catchUp(), { names: ['Zinc'], agrees: true });
  assert.equal(till.withBarcode(BARCODE).price, '3.10');
  assert.deepEqual(Object.keys(till.withBarcode(BARCODE)), [...TILL_FIELDS, 'archived']);

  await pharmacy.admin.patch(`/products/${zinc.id}`, { archived: true });
  assert.deepEqual(await till.catchUp(), { names: ['Zinc'], agrees: true });
  assert.equal(till.withBarcode(BARCODE), undefined);
});

test('a repricing reaches the till, and a sale changes nothing in its catalogue', async () => {
  const counter = await openCounter({ barcode: BARCODE, price: '2.00' });
  const till = tillOf(counter);
  await till.catchUp();
  await sell(counter.cashier, counter.lines);
  assert.deepEqual(await till.catchUp(), { names: [], agrees: true });

  const { id } = await counter.admin.post('/repricings', { method: 'raise', percent: 10 });
  await counter.admin.post(`/repricings/${id}/apply`);
  await till.catchUp();
  assert.equal(till.withBarcode(BARCODE).price, '2.20');
});

test('a change that is slow to commit is not passed by, and holds up no sale', async () => {
  const counter = await openCounter();
  const till = tillOf(counter);
  await till.catchUp();

  const commit = await leaveOpen(() => counter.product.update({ name: 'Slow' }));
  const later = createProduct(counter, { name: 'Quick' });
  await eventually(isAnyoneWaiting);
  await sell(counter.cashier, counter.lines);
  assert.deepEqual(await till.catchUp(), { names: [], agrees: true });

  await Promise.all([commit(), later]);
  assert.deepEqual(await till.catchUp(), { names: ['Slow', 'Quick'], agrees: true });
});

test('the checksum shows a till that its copy is of a change that a restore has undone', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const till = tillOf(pharmacy);
  await product.update({ price: '9.00' });
  await till.catchUp();

  // After a restore the same revisions are given out again.
  await queryRow(sql`SELECT setval('product_revisions', last_value - 1) FROM product_revisions`);
  await product.update({ price: '5.00' });
  assert.deepEqual(await till.catchUp(), { names: [], agrees: false });
});
