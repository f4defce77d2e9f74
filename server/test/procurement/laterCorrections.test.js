import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StockMove } from '../../src/db/models/index.js';
import { watchPastDays } from '../stock/trading/pastDays.js';
import { assertRefused } from '../support/client.js';
import { createSupplier } from '../support/procurement.js';
import { loose, refund, sell, units } from '../support/sales.js';
import { recall, secondBranch } from '../support/stock.js';
import { openAccount } from '../support/suppliers.js';
import { withServer } from '../support/withServer.js';

withServer();

/** Books a delivery of boxes of 20, by default 10 at 10.00, and gives the means to correct its line. */
const deliver = async line => {
  const account = await openAccount({ sellLoose: true });
  const { admin, inventory, product } = account;
  const delivery = await account.buy({ invoiceNo: 'A', dueDate: account.day(30), line });
  const [{ productId, batchId, batchNo, expiry, qty }] = delivery.lines;
  const correctAs = client => (right, invoice) =>
    client.post(`/deliveries/${delivery.id}/corrections`, {
      lines: [{ productId, qty, ...right }],
      reason: 'Mistyped',
      ...invoice,
    });

  return {
    ...account,
    batchId,
    correct: correctAs(admin),
    tryToCorrect: correctAs(admin.attempt),
    count: async countedQty => {
      const { id } = await inventory.post('/stocktakes');
      await inventory.post(`/stocktakes/${id}/counts`, {
        productId,
        lots: [{ batchNo, expiry, countedQty }],
      });
      await inventory.post(`/stocktakes/${id}/post`);
    },
    held: async () => {
      const { totals } = await admin.get('/reports/stock-valuation');
      return `${totals.qty} worth ${totals.value}`;
    },
    costOfSales: async () => Number((await admin.get('/takings')).totals.cost),
    valueAdjusted: () =>
      StockMove.sum('value', { where: { productId: product.id, reason: 'adjust' } }),
  };
};

test('a credit note follows its delivery’s corrected cost and tax, and sales bear none of it', async () => {
  const shop = await deliver({ costPrice: '5.50' });
  await shop.buy({ invoiceNo: 'Sooner' });
  const { id } = await shop.sendBack([{ batchId: shop.batchId, qty: 2 }]);
  await shop.correct({ costPrice: '55', taxRate: '10' });

  assert.equal((await shop.admin.get(`/supplier-returns/${id}`)).total, '121.00');
  assert.deepEqual(await shop.toPay(), ['Sooner 100.00', 'A 484.00']);
  assert.equal(await shop.costOfSales(), 0);

  await shop.admin.post(`/supplier-returns/${id}/cancel`, { reason: 'Never left' });
  assert.deepEqual(
    [await shop.owed(), await shop.held(), await shop.costOfSales()],
    ['705.00', '20 worth 650.00', 0],
  );
});

test('an agreed credit outlasts a correction, but is never more than the goods cost', async () => {
  const { sendBack, batchId, correct, owed } = await deliver();
  await sendBack([{ batchId, qty: 2 }], { credit: '15' });

  await correct({ costPrice: '20' });
  assert.equal(await owed(), '185.00');
  await correct({ costPrice: '1' });
  assert.equal(await owed(), '8.00');
});

test('goods sent back from another branch follow the correction too', async () => {
  const shop = await deliver({ costPrice: '100' });
  const other = await secondBranch(shop);
  const { id } = await shop.inventory.post('/transfers', {
    toBranchId: other.branch.id,
    lines: [units(shop.product, 4)],
  });
  await other.inventory.post(`/transfers/${id}/receive`);
  const [arrived] = (await other.inventory.get('/stock-batches')).items;
  await shop.sendBack([{ batchId: arrived.id, qty: 1, looseQty: 10 }], {}, other.inventory);
  await shop.correct({ costPrice: '10' });

  assert.deepEqual(
    [await shop.owed(), await shop.held(), await shop.costOfSales()],
    ['85.00', '8 worth 85.00', 0],
  );
});

test('a delivery keeps its supplier while some of it has gone back to them', async () => {
  const shop = await deliver();
  const right = { supplierId: (await createSupplier(shop, 'Southgate')).id };
  const { id } = await shop.sendBack([{ batchId: shop.batchId, qty: 2 }]);
  await assertRefused(shop.tryToCorrect({}, right), 409, 'deliveries.partlySentBack');

  await shop.admin.post(`/supplier-returns/${id}/cancel`, { reason: 'Wrong supplier' });
  await shop.correct({}, right);
  assert.equal(await shop.owed(), '0.00');
});

for (const [booked, counted, came] of [
  [100, 10, 10],
  [12, 9, 10],
  [10, 100, 100],
]) {
  test(`${booked} booked and ${counted} counted stay ${counted} once the delivery is corrected to ${came}`, async () => {
    const { count, correct, held, valueAdjusted } = await deliver({ qty: booked });
    await count(counted);
    await correct({ qty: came });

    assert.equal(await held(), `${counted} worth ${counted * 10}.00`);
    assert.equal(await valueAdjusted(), (counted - came) * 10);
  });
}

for (const came of [1, 30]) {
  test(`a lot that two deliveries brought stays as counted when one is corrected to ${came}`, async () => {
    const { admin, buy, count, correct, held, valueAdjusted } = await deliver();
    const { id, lines } = await buy();
    const correctSecond = qty =>
      admin.post(`/deliveries/${id}/corrections`, {
        lines: [{ ...lines[0], qty }],
        reason: 'Mistyped',
      });

    // The count's difference goes to either batch, so each delivery has its turn.
    await count(10 + came);
    await correct({ qty: came });
    assert.equal(await valueAdjusted(), 0);
    await count(2 * came);
    await correctSecond(came);
    assert.deepEqual(
      [await held(), await valueAdjusted()],
      [`${2 * came} worth ${20 * came}.00`, 0],
    );
  });
}

test('packs booked as missing are taken back by the correction that matches them, and only once', async () => {
  const { inventory, batchId, correct, held, valueAdjusted } = await deliver();
  await inventory.post(`/stock-batches/${batchId}/adjustments`, { kind: 'missing', qty: 2 });

  await correct({ qty: 8 });
  assert.deepEqual([await held(), await valueAdjusted()], ['8 worth 80.00', 0]);
  await correct({ qty: 6 });
  assert.deepEqual([await held(), await valueAdjusted()], ['6 worth 60.00', 0]);
});

test('tablets sold before a correction come back at its cost, and each past day keeps its valuation', async () => {
  const shop = await deliver({ qty: 100, costPrice: '100' });
  const endDay = watchPastDays(shop);
  const sale = await sell(shop.pharmacist, [loose(shop.product, 10)]);
  await endDay();

  await shop.correct({ qty: 10, costPrice: '10', batchNo: 'V3' });
  await refund(shop.pharmacist, sale, [loose(shop.product, 4)]);
  assert.deepEqual([await shop.held(), await shop.costOfSales()], ['9 worth 97.00', 3]);
  const yesterday = await shop.admin.get(`/reports/stock-valuation?to=${shop.day(-1)}`);
  assert.equal(yesterday.totals.value, '9950.00');
  await endDay();
});

test('a delivery is corrected after its recall, its payment and a new pack size', async () => {
  const { admin, pharmacist, product, pay, correct, held, owed } = await deliver();
  await recall(pharmacist, { productId: product.id, batchNo: 'D1' });
  await pay('100');
  await admin.patch(`/products/${product.id}`, { packSize: 28 });
  await correct({ qty: 12 });

  assert.deepEqual([await held(), await owed()], ['12 worth 120.00', '20.00']);
  assert.equal((await pharmacist.get(`/stock-levels/${product.id}`)).sellable, 0);
  await correct({ qty: 7 });
  assert.deepEqual([await held(), await owed()], ['7 worth 70.00', '-30.00']);
});
