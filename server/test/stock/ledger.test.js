import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTransaction } from '../../src/db/connection.js';
import { Order } from '../../src/db/models/index.js';
import { queryRow, sql } from '../../src/db/query.js';
import { queryPage } from '../../src/db/queryPage.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { moveStock, takeStock } from '../../src/features/stock/ledger/ledger.js';
import { releaseStock, reserveLines } from '../../src/features/stock/ledger/reservations.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a reservation holds stock for its own order only', async () => {
  const pharmacy = await createPharmacy();
  const { branch, tenant } = pharmacy;
  const { id: productId } = await createStockedProduct(pharmacy, { qty: 5 });
  const { id: orderId } = await Order.create({
    tenantId: tenant.id,
    branchId: branch.id,
    fulfilment: 'pickup',
    total: '0.00',
  });
  const take = (qty, cause) =>
    inTransaction(() =>
      takeStock(null, branch, [{ productId, qty }], { reason: 'sale', ...cause }),
    );
  const levels = () =>
    queryRow(
      sql`SELECT on_hand, reserved, sellable FROM stock_of(${branch.id}, ${productId}, ${todayAt(branch)})`,
    );

  await inTransaction(() => reserveLines(branch, orderId, [{ productId, qty: 4 }]));
  assert.deepEqual(await levels(), { onHand: 5, reserved: 4, sellable: 1 });
  await assert.rejects(take(2), { code: 'stock.short' });

  await take(4, { orderId });
  await releaseStock(orderId);
  assert.deepEqual(await levels(), { onHand: 1, reserved: 0, sellable: 1 });
});

test('units join a batch only at the same lot, expiry and cost', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  for (const details of [
    { qty: 1 },
    { qty: 2 },
    { qty: 4, costPrice: '1.5' },
    { qty: 5, batchNo: 'A2' },
  ]) {
    await createBatch(pharmacy, product, details);
  }
  const readPage = cursor =>
    queryPage(
      sql`SELECT id, qty FROM stock_batches WHERE product_id = ${product.id}`,
      { by: ['qty', 'id'] },
      { limit: 2, cursor },
    );

  const first = await readPage();
  const second = await readPage(first.nextCursor);
  assert.deepEqual(
    [...first.items, ...second.items].map(batch => batch.qty),
    [3, 4, 5],
  );
  assert.equal(second.nextCursor, null);
});

test('another tenant’s product cannot be stocked', async () => {
  await assert.rejects(
    createBatch(await createPharmacy(), await createProduct(await createPharmacy())),
    { status: 404 },
  );
});

test('the database refuses a negative quantity', async () => {
  const pharmacy = await createPharmacy();
  const batch = await createBatch(pharmacy, await createProduct(pharmacy), { qty: 1 });
  await assert.rejects(
    moveStock(null, [{ batchId: batch.id, delta: -2 }], { reason: 'adjust' }),
    /check constraint/,
  );
});
