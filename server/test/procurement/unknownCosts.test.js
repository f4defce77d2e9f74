import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { createPharmacy } from '../support/people.js';
import { deliveryOf, draftPurchaseOrder, submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const orderTwentyAt = async unitCost => {
  const pharmacy = await createPharmacy();
  const { procurement: officer } = pharmacy;
  const product = await createProduct(pharmacy);
  const order = await submitPurchaseOrder(pharmacy, [{ ...units(product, 20), unitCost }]);
  const path = `/purchase-orders/${order.id}`;
  return {
    order,
    pdf: async () => pdfText(await officer.get(`${path}?format=pdf`)),
    receive: lot =>
      officer.attempt.post(`${path}/receipts`, deliveryOf([{ ...units(product, 4), ...lot }])),
    costs: async () =>
      (await officer.get(`/stock-batches?productId=${product.id}`)).items
        .map(batch => `${batch.qty} at ${Number(batch.costPrice)}`)
        .sort(),
  };
};

test('a blank cost stays unknown, on the order and on its PDF', async () => {
  const { order, pdf } = await orderTwentyAt('');

  assert.equal(order.lines[0].unitCost, null);
  assert.doesNotMatch(await pdf(), /0\.00/);
});

test('stock is not booked until its cost is given, and the rest of the line takes the first one paid', async () => {
  const { receive, costs } = await orderTwentyAt('');
  await receive({ costPrice: '0' });

  const { fields } = await assertRefused(receive(), 422, 'procurement.costNeeded');
  assert.deepEqual(Object.keys(fields), ['lines.0.costPrice']);
  assert.equal((await receive({ costPrice: '1.5' })).body.orderedTotal, '30.00');
  await receive({ costPrice: '2' });
  await receive();
  assert.deepEqual(await costs(), ['4 at 0', '4 at 1.5', '4 at 1.5', '4 at 2']);
});

test('goods that were ordered as free are booked as free', async () => {
  const { receive, costs } = await orderTwentyAt('0');
  await receive();

  assert.deepEqual(await costs(), ['4 at 0']);
});

test('free goods do not become the cost of the next order', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  await createBatch(pharmacy, product, { costPrice: '2.5', at: daysAgo(9) });
  await createBatch(pharmacy, product, { costPrice: '0' });

  assert.equal((await draftPurchaseOrder(pharmacy, [units(product, 2)])).total, '5.00');
  assert.equal((await pharmacy.inventory.get(`/stock-levels/${product.id}`)).lastCost, '2.50');
});
