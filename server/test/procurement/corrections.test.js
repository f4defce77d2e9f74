import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DeliveryCharge, StockMove } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { expectDelivery } from '../support/deliveries.js';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const balanceOf = async (officer, id) => (await officer.get(`/suppliers/${id}`)).balance;

test('100 booked where 10 came leaves 10 in stock and 90 to come, and nothing missing', async () => {
  const { officer, product, supplierId, book, correct, readOrder, batches } = await expectDelivery({
    ordered: { qty: 100 },
  });
  const delivery = await book([{ qty: 100 }]);
  const id = randomUUID();
  await correct(delivery, [{ qty: 10 }], { id });
  const { body } = await correct(delivery, [{ qty: 10 }], { id });
  const order = await readOrder();

  assert.deepEqual(await batches(), ['10 of D1 at 1']);
  assert.deepEqual([order.status, order.lines[0].received], ['partially_received', 10]);
  assert.deepEqual(
    body.corrections.map(
      ({
        reason,
        changes: {
          lines: [line],
        },
      }) => [reason, line.before.qty, line.after.qty],
    ),
    [['Mistyped', 100, 10]],
  );
  const moves = await StockMove.findAll({ where: { productId: product.id }, order: ['id'] });
  assert.deepEqual(
    moves.map(move => `${move.reason} ${move.delta}`),
    ['receive 100', 'correction -90'],
  );
  const charges = await DeliveryCharge.findAll({ where: { supplierId }, order: ['at'] });
  assert.deepEqual(
    charges.map(charge => Number(charge.net)),
    [100, -90],
  );
  assert.equal(await balanceOf(officer, supplierId), '10.00');
});

test('100 booked, of which 30 were sold, cannot be corrected to 10', async () => {
  const { pharmacy, product, book, correct, batches } = await expectDelivery();
  const delivery = await book([{ qty: 100, costPrice: '1' }]);
  await sell(pharmacy.cashier, [units(product, 30)]);

  const { message } = await assertRefused(correct(delivery, [{ qty: 10 }]), 422);
  assert.match(message, /30/);
  assert.deepEqual(await batches(), ['70 of D1 at 1']);
});

test('who bought lot V8 is told of the recall of V3, once the delivery is corrected to that', async () => {
  const { pharmacy, product, book, correct } = await expectDelivery();
  const delivery = await book([{ qty: 5, costPrice: '1', batchNo: 'V8' }]);
  const buyer = await createPerson();
  const order = await readyOrder(buyer, pharmacy, [units(product)]);
  await sell(pharmacy.cashier, undefined, { orderId: order.id });

  await correct(delivery, [{ qty: 5, batchNo: 'V3' }]);
  await recall(pharmacy.pharmacist, { productId: product.id, batchNo: 'V3' });

  const { items } = await buyer.get('/notices?open=true');
  assert.deepEqual(
    items.map(notice => notice.kind),
    ['recall'],
  );
});

test('a receipt is a delivery with its id, and correcting it leaves another of the same lot alone', async () => {
  const { officer, bodyOf, book, correct, readOrder, batches } = await expectDelivery({
    ordered: { qty: 10 },
  });
  const { id, lines, purchaseOrderId } = bodyOf([{ qty: 4 }]);
  await officer.post(`/purchase-orders/${purchaseOrderId}/receipts`, { id, lines });
  await book([{ qty: 6 }]);
  await correct({ id }, [{ qty: 4, freeQty: 1, costPrice: '2.5', batchNo: 'D7' }]);

  assert.deepEqual(await batches(), ['5 of D7 at 2', '6 of D1 at 1']);
  assert.equal((await readOrder()).total, '16.00');
});

test('a wrong product is taken out with its cost and supplier, and the right one put in', async () => {
  const { pharmacy, officer, product, book, correct, batches } = await expectDelivery();
  const zinc = await createProduct(pharmacy, { name: 'Zinc' });
  const delivery = await book([{ qty: 5, costPrice: '1' }]);
  const { body } = await correct(delivery, [{ ...units(zinc, 5), batchNo: 'Z1', costPrice: '2' }]);

  assert.deepEqual([body.total, await batches()], ['10.00', ['5 of Z1 at 2']]);
  const { lastCost, lastSupplierId } = await officer.get(`/stock-levels/${product.id}`);
  assert.deepEqual([lastCost, lastSupplierId], [null, null]);
});

test('a delivery booked in error leaves no stock or debt, and frees its order and invoice number', async () => {
  const { officer, supplierId, book, correct, readOrder, batches } = await expectDelivery({
    ordered: { qty: 5 },
  });
  const invoice = { invoiceNo: '77', discount: '1' };
  const { body } = await correct(await book([{ qty: 5 }], invoice), []);

  assert.deepEqual(
    [body.status, (await readOrder()).status, await batches()],
    ['cancelled', 'submitted', []],
  );
  assert.equal(await balanceOf(officer, supplierId), '0.00');
  assert.equal((await book([{ qty: 5 }], invoice)).total, '4.00');
});

test('the debt and the goods follow a corrected supplier, and an outdated correction is refused', async () => {
  const { pharmacy, officer, product, supplierId, book, correct } = await expectDelivery();
  const right = await createSupplier(pharmacy, 'Southgate');
  const delivery = await book([{ qty: 5, costPrice: '2', taxRate: '10' }], { invoiceNo: '1' });
  const { version } = delivery;
  await correct(delivery, [{ qty: 5 }], { version, supplierId: right.id, invoiceNo: '2' });

  await assertRefused(correct(delivery, [{ qty: 1 }], { version }), 409, 'deliveries.changed');
  assert.equal((await officer.get(`/stock-levels/${product.id}`)).lastSupplierId, right.id);
  assert.deepEqual(
    [await balanceOf(officer, supplierId), await balanceOf(officer, right.id)],
    ['0.00', '11.00'],
  );
});
