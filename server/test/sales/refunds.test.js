import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StockBatch } from '../../src/db/models/index.js';
import { queryRows, raw, sql } from '../../src/db/query.js';
import personalData from '../../src/features/sales/receipts/personalData.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import {
  approvalBy,
  auditTrailOf,
  openCounter,
  refund,
  refundOf,
  saleOf,
  sell,
  units,
} from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const attemptRefund = (client, sale, lines, extra) =>
  client.attempt.post(`/sales/${sale.id}/refunds`, refundOf(lines, extra));

test('of lines of 30 and 70 with 10 off, the first pays back 27', async () => {
  const pharmacy = await openCounter({ price: '30.00' });
  const { pharmacist, lines } = pharmacy;
  const other = await createStockedProduct(pharmacy, { price: '70.00' });
  const sale = await sell(pharmacist, [...lines, units(other)], { discount: '10' });
  assert.equal((await refund(pharmacist, sale, lines)).total, '27.00');
});

test('of 6 sold and 4 returned, 3 more and −1 are refused, and 2 are accepted', async () => {
  const pharmacy = await openCounter();
  const { admin, product } = pharmacy;
  const sale = await sell(admin, [units(product, 6)]);
  await refund(admin, sale, [units(product, 4)]);

  await assertRefused(
    attemptRefund(admin, sale, [units(product, 3)]),
    422,
    'sales.tooManyReturned',
  );
  await assertRefused(
    attemptRefund(admin, sale, [units(product, 2), units(product)]),
    422,
    'sales.tooManyReturned',
  );
  await assertRefused(attemptRefund(admin, sale, [units(product, -1)]), 422);
  await assertRefused(
    attemptRefund(admin, sale, [units(await createStockedProduct(pharmacy))]),
    422,
    'sales.notOnReceipt',
  );
  assert.equal((await refund(admin, sale, [units(product, 2)])).total, '4.80');
});

test('a unit is refunded once, whether the refund is repeated or races another', async () => {
  const { admin, lines } = await openCounter();
  const sale = await sell(admin, lines);
  const replies = await Promise.all([1, 2, 3].map(() => attemptRefund(admin, sale, lines)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 422, 422]);

  const { body: made } = replies.find(reply => reply.status === 201);
  assert.deepEqual(await refund(admin, sale, lines, { id: made.id }), made);
  assert.deepEqual((await admin.get(`/sales/${sale.id}`)).refunds, [made]);
});

test('returned units are quarantined, also in a batch that has since expired', async () => {
  const { admin, product, lines } = await openCounter({ qty: 2 });
  const sale = await sell(admin, [units(product, 2)]);
  const batch = await StockBatch.findByPk(sale.allocations[0].batchId);
  const returnOne = async () => {
    await refund(admin, sale, lines);
    await assertRefused(admin.attempt.post('/sales', saleOf(lines)), 422, 'stock.short');
  };

  await returnOne();
  await batch.update({ expiry: '2020-01-31' });
  await returnOne();
  await batch.reload();
  assert.deepEqual([batch.qty, batch.quarantinedQty], [2, 2]);
});

test('a cashier’s refund needs an approver’s PIN, and is audited in their name', async () => {
  const { cashier, pharmacist, lines } = await openCounter();
  const sale = await sell(cashier, lines);
  await assertRefused(attemptRefund(cashier, sale, lines), 422, 'sales.needsApproval.refund');
  await refund(cashier, sale, lines, { approval: approvalBy(pharmacist) });
  assert.deepEqual(await auditTrailOf(sale), [['sale.refunded', pharmacist.membershipId]]);
});

test('the running totals are net of refunds, at each batch’s own cost', async () => {
  const pharmacy = await openCounter({ price: '11.00', taxRate: '10', qty: 1 });
  const { admin, branch, product, lines } = pharmacy;
  await createBatch(pharmacy, product, { expiresInDays: 400, costPrice: '2.5' });
  const sale = await sell(admin, [units(product, 3)], { discountPercent: 10 });
  await sell(admin, lines, { payments: [{ method: 'card', amount: '11' }] });
  await refund(admin, sale, lines);

  const read = async (columns, table) =>
    (
      await queryRows(
        sql`SELECT ${raw(columns)} FROM ${raw(table)} WHERE branch_id = ${branch.id} ORDER BY 1`,
      )
    ).map(Object.values);
  assert.deepEqual(
    await read('sale_count, discount, refunded, total, tax, cost::float', 'daily_sales'),
    [[2, '3.30', '9.90', '30.80', '2.80', 7.5]],
  );
  for (const table of ['daily_product_sales', 'monthly_product_sales']) {
    assert.deepEqual(await read('qty, total, tax, cost::float', table), [
      [3, '30.80', '2.80', 7.5],
    ]);
  }
  assert.deepEqual(await read('method, taken, refunded', 'daily_payments'), [
    ['card', '11.00', '0'],
    ['cash', '29.70', '9.90'],
  ]);
});

test('a customer’s purchases are in their download, and erasing them clears the typed text', async () => {
  const pharmacy = await openCounter();
  const { admin, lines } = pharmacy;
  const customer = await createPerson();
  const order = await readyOrder(customer, pharmacy, lines);
  const sale = await sell(admin, undefined, {
    orderId: order.id,
    payments: [{ method: 'insurance', amount: '2.40', paymentRef: 'Lindgren 77' }],
  });
  await refund(admin, sale, lines, { reason: 'Ms Lindgren had some' });
  const [{ erase }] = personalData;

  assert.match(
    JSON.stringify((await customer.get('/me/data')).purchases),
    /Paracetamol.*Lindgren 77/,
  );
  await erase(customer.profile.id);
  assert.doesNotMatch(JSON.stringify(await admin.get(`/sales/${sale.id}`)), /Lindgren/);
});
