import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { deliveryOf, draftPurchaseOrder, submitPurchaseOrder } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

const openOrder = async make => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const { id, version } = await make(pharmacy, [units(product, 10)]);
  return { ...pharmacy, product, version, path: `/purchase-orders/${id}` };
};

const assertChanged = attempt => assertRefused(attempt, 409, 'procurement.changed');

test('a draft that has changed is not edited, submitted or cancelled at the version before', async () => {
  const { procurement, inventory, product, path, version } = await openOrder(draftPurchaseOrder);
  const changed = await inventory.patch(path, { version, lines: [units(product, 100)] });

  await assertChanged(procurement.attempt.patch(path, { version, lines: [units(product, 12)] }));
  await assertChanged(procurement.attempt.post(`${path}/submit`, { version }));
  await assertChanged(procurement.attempt.post(`${path}/cancel`, { version }));
  assert.deepEqual(await procurement.get(path), changed);

  const submitted = await procurement.post(`${path}/submit`, { version: changed.version });
  assert.equal(submitted.status, 'submitted');
});

test('of two people who book the same boxes at once, one is refused, and the other may repeat', async () => {
  const { procurement, product, path, version } = await openOrder(submitPurchaseOrder);
  const deliveries = [1, 2].map(() => ({ ...deliveryOf([units(product, 4)]), version }));
  const book = delivery => procurement.attempt.post(`${path}/receipts`, delivery);

  const statuses = (await Promise.all(deliveries.map(book))).map(reply => reply.status);
  assert.deepEqual(statuses.toSorted(), [201, 409]);
  const repeat = await book(deliveries[statuses.indexOf(201)]);
  assert.deepEqual([repeat.status, repeat.body.lines[0].received], [201, 4]);
  await assertChanged(procurement.attempt.post(`${path}/close`, { version }));
});

test('an edit that names nothing leaves the order and its version alone', async () => {
  const { procurement, path } = await openOrder(draftPurchaseOrder);

  assert.deepEqual(await procurement.get(path), await procurement.patch(path, {}));
});

test('new and edited drafts and suppliers are announced', async () => {
  const pharmacy = await createPharmacy();
  const colleague = await listenAs(pharmacy.finance);
  const told = async () => (await colleague.drain()).map(event => event.type);
  const both = ['supplier.updated', 'purchaseOrder.updated'];

  const order = await draftPurchaseOrder(pharmacy, [units(await createProduct(pharmacy))]);
  assert.deepEqual(await told(), both);

  await pharmacy.procurement.patch(`/suppliers/${order.supplierId}`, { terms: '30 days' });
  await pharmacy.procurement.patch(`/purchase-orders/${order.id}`, { note: 'Before noon' });
  assert.deepEqual(await told(), both);
});
