import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sequelize } from '../../src/db/connection.js';
import { queryRow, queryRows, sql } from '../../src/db/query.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { attemptSale, northOf, openCounter, saleOf, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { withServer } from '../support/withServer.js';

withServer();

const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

test('8.70 less 5% is 8.27 on the line and the total, whatever prices the tablet sends', async () => {
  const { cashier, product } = await openCounter({ price: '8.70' });
  const sale = await sell(cashier, [{ ...units(product), unitPrice: '0.01' }], {
    discountPercent: 5,
    total: '0.01',
  });
  assert.deepEqual([sale.items[0].total, sale.total, sale.discount], ['8.27', '8.27', '0.43']);
});

test('prices include tax, and 100% off completes with everything at zero', async () => {
  const { pharmacist, lines } = await openCounter({ price: '17.00', taxRate: '16' });
  assert.equal((await sell(pharmacist, lines)).tax, '2.34');
  const free = await sell(pharmacist, lines, { discountPercent: 100, payments: [] });
  assert.deepEqual(
    [free.total, free.tax, free.items[0].total, free.change],
    ['0.00', '0.00', '0.00', '0.00'],
  );
});

test('64 paid with 40 by card and 30 in cash gives 6 change, and keeps 24 in cash', async () => {
  const { cashier, lines } = await openCounter({ price: '64.00' });
  const card = { method: 'card', amount: '40.00', paymentRef: 'A7' };
  const sale = await sell(cashier, lines, { payments: [card, { method: 'cash', amount: 30 }] });
  assert.equal(sale.change, '6.00');
  assert.deepEqual((await cashier.get(`/sales/${sale.id}`)).payments, [
    card,
    { method: 'cash', amount: '24.00', paymentRef: null },
  ]);
});

test('a refused sale takes no stock and no receipt number', async () => {
  const { cashier, product, lines } = await openCounter({ qty: 1 });
  for (const [code, extra] of Object.entries({
    'sales.underpaid': { payments: [{ method: 'cash', amount: '2.39' }] },
    'sales.overpaid': { payments: [{ method: 'card', amount: '2.41' }] },
    'validation.currencyPlaces': { payments: [{ method: 'cash', amount: '2.405' }] },
    'sales.discountTooLarge': { discount: '2.41' },
    'sales.oneDiscount': { discount: '0.10', discountPercent: '1' },
    'stock.short': { lines: [units(product), units(product)] },
  })) {
    await assertRefused(attemptSale(cashier, lines, extra), 422, code);
  }
  await assertRefused(
    attemptSale(cashier, lines, { expectedTotal: '2.00' }),
    409,
    'sales.priceChanged',
  );
  assert.equal((await sell(cashier, lines)).receiptNo, 1);
});

test('a sale skips the expired batch and takes the one that expires today first', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const batches = await times(3, index =>
    createBatch(pharmacy, product, { qty: [9, 2, 5][index], expiresInDays: [-1, 0, 365][index] }),
  );
  await sell(pharmacy.cashier, [units(product, 3)]);
  assert.deepEqual(await times(3, async index => (await batches[index].reload()).qty), [9, 0, 4]);
});

test('of ten sales at once from a stock of three, three succeed, with receipts 1 to 3', async () => {
  const { cashier, lines } = await openCounter({ qty: 3 });
  const replies = await times(10, () => attemptSale(cashier, lines));
  assert.deepEqual(replies.map(({ body }) => body.receiptNo ?? body.code).sort(), [
    1,
    2,
    3,
    ...Array(7).fill('stock.short'),
  ]);
});

test('carts in opposite orders never deadlock', async () => {
  const pharmacy = await createPharmacy();
  const lines = await times(2, async () =>
    units(await createStockedProduct(pharmacy, { qty: 200 })),
  );
  const sales = await times(200, index =>
    sell(pharmacy.cashier, index % 2 ? lines : lines.toReversed()),
  );
  assert.equal(Math.max(...sales.map(sale => sale.receiptNo)), 200);
});

test('a sale of 30 lines takes no more statements than a sale of one', async context => {
  const pharmacy = await createPharmacy();
  const lines = await times(30, async () => units(await createStockedProduct(pharmacy)));
  const query = context.mock.method(sequelize, 'query');
  // The least of a few, since a background job may query meanwhile.
  const statementsFor = async cart => {
    const counts = [];
    while (counts.length < 3) {
      query.mock.resetCalls();
      await sell(pharmacy.cashier, cart);
      counts.push(query.mock.callCount());
    }
    return Math.min(...counts);
  };
  assert.deepEqual([await statementsFor(lines.slice(0, 1)), await statementsFor(lines)], [10, 10]);
});

test('a sale sent again, at once or from elsewhere, is sold once', async () => {
  const pharmacy = await openCounter({}, { locationSecurity: true });
  const { cashier, branch, product } = pharmacy;
  const lines = [units(product), units(await createStockedProduct(pharmacy))];
  const body = saleOf(lines, { position: northOf(branch, 0) });

  const [first, second] = await times(2, () => cashier.post('/sales', body));
  assert.deepEqual(second, first);
  assert.deepEqual(
    await cashier.post('/sales', { ...body, position: northOf(branch, 500) }),
    first,
  );
  await assertRefused(cashier.attempt.post('/sales', { ...body, lines: [units(product, 2)] }), 409);
  assert.equal((await cashier.get('/sales')).items.length, 1);
});

test('the server alone holds a sale to the branch’s area', async () => {
  const { cashier, branch, lines } = await openCounter({}, { locationSecurity: true });
  assert.equal(
    (await sell(cashier, lines, { position: northOf(branch, 149) })).verifiedLocation,
    true,
  );
  for (const metres of [151, 500]) {
    const { message, distanceM } = await assertRefused(
      attemptSale(cashier, lines, { position: northOf(branch, metres) }),
      422,
    );
    assert.deepEqual([message, distanceM], ['Outside branch area', metres]);
  }
  const position = northOf(branch, 0);
  await assertRefused(
    attemptSale(cashier, lines, { verifiedLocation: true }),
    422,
    'sales.noPosition',
  );
  await assertRefused(
    attemptSale(cashier, lines, { position: { ...position, mocked: true } }),
    422,
    'sales.mockedPosition',
  );
  await branch.update({ lat: null, lng: null });
  await assertRefused(attemptSale(cashier, lines, { position }), 422, 'sales.branchNotPlaced');
});

test('a reviewed order is handed over once, as it was agreed and with no second sign-off', async () => {
  const pharmacy = await openCounter({ rxRequired: true, price: '1.00', qty: 28 });
  const { cashier, product } = pharmacy;
  const customer = await createPerson();
  const { id: orderId } = await readyOrder(customer, pharmacy, [units(product, 28)]);
  await product.update({ price: '2.00' });

  await assertRefused(
    attemptSale(cashier, [units(product, 29)], { orderId }),
    422,
    'sales.linesOrOrder',
  );
  const sale = await sell(cashier, undefined, { orderId });
  assert.deepEqual([sale.total, sale.customerId], ['28.00', customer.profile.id]);
  assert.equal((await customer.get(`/orders/${orderId}`)).status, 'completed');
  await assertRefused(attemptSale(cashier, undefined, { orderId }), 409);
});

test('a Nairobi sale at 22:30 UTC on 10 March counts on 11 March', async () => {
  const pharmacy = await openCounter({}, { branch: { timeZone: 'Africa/Nairobi' } });
  const { cashier, branch, product } = pharmacy;
  await sellAt(pharmacy, '2026-03-10T22:30:00Z', product, 1);

  const salesOn = async date => (await cashier.get(`/sales?from=${date}&to=${date}`)).items.length;
  assert.deepEqual([await salesOn('2026-03-10'), await salesOn('2026-03-11')], [0, 1]);
  assert.deepEqual(
    await queryRows(sql`SELECT date FROM daily_sales WHERE branch_id = ${branch.id}`),
    [{ date: '2026-03-11' }],
  );
});

test('a sale after the day’s close counts toward the next close', async () => {
  const { cashier, branch, lines } = await openCounter();
  await queryRow(
    sql`INSERT INTO tills (branch_id, closed_through) VALUES (${branch.id}, ${todayAt(branch)})`,
  );
  const { id } = await sell(cashier, lines);
  assert.deepEqual(
    await queryRow(sql`SELECT till_date - business_date AS days FROM sales WHERE id = ${id}`),
    { days: 1 },
  );
});

test('quotes, backslashes and dollar signs in a sale are stored as they were typed', async () => {
  const pharmacy = await createPharmacy();
  const typed = `A$1 $$ '); \\ "x" :id ?`;
  const product = await createStockedProduct(pharmacy, { name: typed, price: '2.00' });
  const { id } = await sell(pharmacy.cashier, [units(product)], {
    payments: [{ method: 'card', amount: '2.00', paymentRef: typed }],
    scanned: [{ productId: product.id, batchNo: typed }],
    prescriptionRef: typed,
  });

  const { items, payments, prescriptionRef } = await pharmacy.cashier.get(`/sales/${id}`);
  assert.ok(items[0].name.startsWith(typed));
  assert.deepEqual(
    [...items[0].scannedLots, payments[0].paymentRef, prescriptionRef],
    [typed, typed, typed],
  );
});
