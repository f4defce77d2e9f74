import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson, createPharmacy } from '../support/people.js';
import {
  createSupplier,
  deliveryOf,
  draftPurchaseOrder,
  setReorderLevel,
  submitPurchaseOrder,
} from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { daysAgo, zoneAtNoon } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const orderTwenty = async () => {
  const pharmacy = await createPharmacy();
  const { procurement: officer } = pharmacy;
  const product = await createProduct(pharmacy);
  const path = `/purchase-orders/${(await submitPurchaseOrder(pharmacy, [{ ...units(product, 20), unitCost: '1.2345' }])).id}`;
  return {
    pharmacy,
    officer,
    product,
    path,
    receive: (...lots) =>
      officer.attempt.post(
        `${path}/receipts`,
        deliveryOf(lots.map(lot => ({ productId: product.id, ...lot }))),
      ),
    batches: async () =>
      (await officer.get(`/stock-batches?productId=${product.id}`)).items
        .map(({ batchNo, qty, costPrice }) => [batchNo, qty, costPrice])
        .sort(),
  };
};

test('a delivery in parts and several lots makes batches at their own cost, and completes the order', async () => {
  const { receive, batches } = await orderTwenty();

  assert.equal((await receive({ qty: 12 })).body.status, 'partially_received');
  assert.equal(
    (await receive({ qty: 5, batchNo: 'D2' }, { qty: 3, batchNo: 'D3', costPrice: '1,5' })).body
      .status,
    'received',
  );
  assert.deepEqual(await batches(), [
    ['D1', 12, '1.2345'],
    ['D2', 5, '1.2345'],
    ['D3', 3, '1.5000'],
  ]);
  await assertRefused(receive({ qty: 1 }), 409);
});

test('of two different receipts of 12 at once against 20, one is refused', async () => {
  const { receive, batches } = await orderTwenty();
  const replies = await Promise.all([receive({ qty: 12 }), receive({ qty: 12 })]);

  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 422]);
  assert.deepEqual(await batches(), [['D1', 12, '1.2345']]);
});

test('a receipt sent twice is booked once, and one with an expired lot not at all', async () => {
  const { officer, path, product, receive, batches } = await orderTwenty();
  const delivery = deliveryOf([units(product, 4)]);
  await Promise.all([
    officer.post(`${path}/receipts`, delivery),
    officer.post(`${path}/receipts`, delivery),
  ]);
  await assertRefused(
    receive({ qty: 1 }, { qty: 1, expiry: '2020-01-31' }),
    422,
    'procurement.alreadyExpired',
  );

  assert.deepEqual(await batches(), [['D1', 4, '1.2345']]);
});

test('a submitted order cannot be edited, and once part has come it closes short instead of cancelling', async () => {
  const { officer, path, receive } = await orderTwenty();
  await assertRefused(officer.attempt.patch(path, { note: 'Urgent' }), 409);
  await assertRefused(officer.attempt.post(`${path}/close`), 409);
  await receive({ qty: 1 });

  await assertRefused(officer.attempt.post(`${path}/cancel`), 409);
  assert.equal((await officer.post(`${path}/close`)).status, 'received');
});

test('a line without a cost takes the last delivery’s, and another tenant’s product is refused', async () => {
  const { pharmacy, product, receive } = await orderTwenty();
  await receive({ qty: 1, costPrice: '2.5' });

  assert.equal((await draftPurchaseOrder(pharmacy, [units(product, 3)])).total, '7.50');
  await assert.rejects(
    draftPurchaseOrder(await createPharmacy(), [units(product)]),
    /answered 404/,
  );
});

test('the PDF names the supplier, each line and the total', async () => {
  const { officer, path } = await orderTwenty();
  const text = await pdfText(await officer.get(`${path}?format=pdf`));
  assert.match(
    text,
    /Purchase order 1.*Northline Wholesale.*Paracetamol 500 mg.*20\s\$1\.2345.*Total\s\$24\.69/s,
  );
});

test('180 sold in 60 in-stock days, with 20 sellable and 30 on order, suggests 40 in tens, once', async () => {
  const pharmacy = await createPharmacy();
  const { procurement: officer } = pharmacy;
  const [product, { id: supplierId }] = [
    await createProduct(pharmacy, { orderMultiple: 10 }),
    await createSupplier(pharmacy),
  ];
  // Three spells of 20 days: one ends by selling out, one by expiry, and the last runs to today.
  await createBatch(pharmacy, product, { qty: 100, at: daysAgo(85) });
  await sellAt(pharmacy, daysAgo(66), product, 100);
  const lapsed = await createBatch(pharmacy, product, {
    qty: 40,
    at: daysAgo(55),
    expiresInDays: -36,
  });
  await sellAt(pharmacy, daysAgo(50), product, 30, lapsed);
  await createBatch(pharmacy, product, { qty: 70, at: daysAgo(19), batchNo: 'C', supplierId });
  await sellAt(pharmacy, daysAgo(3), product, 50);
  await submitPurchaseOrder(pharmacy, [units(product, 30)]);

  const [{ sold, inStockDays, sellable, onOrder, qty }] = (await officer.get('/suggested-orders'))
    .items;
  assert.deepEqual([sold, inStockDays, sellable, onOrder, qty], [180, 60, 20, 30, 40]);

  const { drafts } = await officer.post('/suggested-orders/drafts', {});
  assert.deepEqual(
    drafts.map(draft => draft.supplierId),
    [supplierId],
  );
  assert.equal((await officer.get(`/purchase-orders/${drafts[0].id}`)).lines[0].qty, 40);
  assert.deepEqual((await officer.get('/suggested-orders')).items, []);
});

test('loose sales and loose stock count as parts of a pack, and a service is never suggested', async () => {
  const pharmacy = await createPharmacy({ branch: { timeZone: zoneAtNoon() } });
  await createProduct(pharmacy, { name: 'Pressure check', tracking: 'none' });
  const product = await createProduct(pharmacy, { sellLoose: true });
  await createBatch(pharmacy, product, { qty: 10 });
  await sell(pharmacy.cashier, [{ productId: product.id, looseQty: 10 }]);

  const { items } = await pharmacy.procurement.get('/suggested-orders?daysOfCover=203');
  assert.deepEqual(
    items.map(({ soldLoose, sellable, sellableLoose, qty }) => [
      soldLoose,
      sellable,
      sellableLoose,
      qty,
    ]),
    [[10, 9, 10, 5]],
  );
});

test('people who wait for a product put it among the suggestions', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  await setReorderLevel(pharmacy, product, 0);
  for (const person of [await createPerson(), await createPerson()]) {
    await person.post('/stock-alerts', {
      id: randomUUID(),
      branchId: pharmacy.branch.id,
      productId: product.id,
    });
  }
  const [{ waiting, qty }] = (await pharmacy.procurement.get('/suggested-orders')).items;
  assert.deepEqual([waiting, qty], [2, 2]);
});

test('officers who make drafts at the same moment order each product once', async () => {
  const pharmacy = await createPharmacy();
  const wanted = { branchId: pharmacy.branch.id, productId: (await createProduct(pharmacy)).id };
  const { id: supplierId } = await createSupplier(pharmacy);
  await (await createPerson()).post('/stock-alerts', wanted);

  const replies = await Promise.all(
    [pharmacy.procurement, pharmacy.inventory, pharmacy.admin].map(officer =>
      officer.post('/suggested-orders/drafts', { supplierId }),
    ),
  );
  assert.equal(replies.flatMap(({ drafts }) => drafts).length, 1);
});

test('suggestions that lie far apart in a long catalogue each come once, by name', async () => {
  const [{ tenant, branch, procurement }, person] = [await createPharmacy(), await createPerson()];
  await queryRows(sql`
    WITH added AS (
      INSERT INTO products (tenant_id, name, price, rx_required)
      SELECT ${tenant.id}, 'Item ' || n, 1, false FROM generate_series(1000, 2200) n RETURNING id, name)
    INSERT INTO stock_alerts (profile_id, branch_id, product_id)
    SELECT ${person.profileId}, ${branch.id}, id FROM added WHERE name ~ '1000|1499|1500|2200'`);
  await queryRows(sql`UPDATE stock_levels SET reorder_level = 0 WHERE branch_id = ${branch.id}`);

  const first = await procurement.get('/suggested-orders?limit=2');
  const second = await procurement.get(`/suggested-orders?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.name),
    ['Item 1000', 'Item 1499', 'Item 1500', 'Item 2200'],
  );
  assert.equal(second.nextCursor, null);
});
