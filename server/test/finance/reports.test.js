import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@ambervial/domain/money';
import { addDays, DAY_MS, startOfDate } from '@ambervial/domain/time';
import Papa from 'papaparse';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { openShop } from '../orders/openShop.js';
import { placeOrder, readyOrder } from '../support/orders.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const NAIROBI = { branch: { timeZone: 'Africa/Nairobi' } };

const sumColumn = (rows, name) => sumOf(rows.map(row => row[name])).toFixed(2);
const csvRows = bytes => Papa.parse(String(bytes), { header: true, skipEmptyLines: true }).data;

test('Finance, Reports, the CSV and Analytics agree for a period with discounts, refunds and sales near midnight', async () => {
  const pharmacy = await createPharmacy(NAIROBI);
  const { admin, pharmacist, branch, tenant } = pharmacy;
  const second = {
    tenant,
    branch: await createBranch(tenant, { name: 'Second', ...NAIROBI.branch }),
  };
  const taxed = await createStockedProduct(pharmacy, { price: '11.60', taxRate: '16' });
  const plain = await createProduct(pharmacy, { name: 'Zinc', price: '8.70' });
  await createBatch(second, plain, { costPrice: '0.3333' });
  const from = addDays(todayAt(branch), -70);
  const midnight = startOfDate(from, branch.timeZone);

  await sellAt(pharmacy, new Date(midnight - 1), taxed, 5);
  await sellAt(pharmacy, midnight, taxed, 1);
  await sellAt(pharmacy, daysAgo(35), taxed, 1);
  await sell(await createStaff(second, 'cashier'), [units(plain)], { discountPercent: '5' });
  await refund(pharmacist, await sell(pharmacist, [units(taxed, 3)], { discountPercent: '10' }), [
    units(taxed),
  ]);

  const finance = await admin.get(`/takings?from=${from}`);
  const report = await admin.get(`/reports/sales?from=${from}`);
  const csv = csvRows(await admin.get(`/reports/sales?from=${from}&format=csv`));
  const { current, previous, topProducts } = await admin.get(`/analytics?from=${from}`);

  // Without tax: 10 + 10 + 8.27 + 27 − 9.
  const revenues = [
    finance.totals.revenue,
    sumColumn(report.items, 'revenue'),
    sumColumn(csv, 'Revenue'),
    current.revenue,
    sumColumn(current.days, 'revenue'),
    sumColumn(topProducts, 'revenue'),
  ];
  assert.deepEqual(revenues, Array(6).fill('46.27'));
  assert.deepEqual(report.totals, finance.totals);
  assert.deepEqual([finance.totals.tax, sumColumn(csv, 'Tax')], ['6.08', '6.08']);
  assert.deepEqual(
    [finance.totals.margin, sumOf(csv.map(row => row.Margin)).toFixed()],
    ['41.9367', '41.9367'],
  );
  assert.equal(
    sumOf(finance.methods.flatMap(({ taken, refunded }) => [taken, `-${refunded}`])).toFixed(2),
    finance.totals.total,
  );
  assert.equal(previous.revenue, '50.00');
});

test('1,000 tablets bought for 4.70 are valued at 4.70, at any date until some are sold', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  await createBatch(pharmacy, product, {
    qty: 1000,
    costPrice: '0.0047',
    at: daysAgo(5),
  });
  await sell(pharmacy.cashier, [units(product, 100)]);
  const valuesAt = async days => {
    const { items, totals } = await pharmacy.finance.get(
      `/reports/stock-valuation?to=${addDays(todayAt(pharmacy.branch), days)}`,
    );
    return [totals.value, ...items.map(item => item.value)];
  };

  assert.deepEqual(await Promise.all([-6, -5, 0].map(valuesAt)), [
    ['0.00'],
    ['4.70', '4.70'],
    ['4.23', '4.23'],
  ]);
});

test('a valuation’s total equals its rows on every date, for stock that arrives at once and around each midnight', async () => {
  const pharmacy = await createPharmacy(NAIROBI);
  const firstDate = addDays(todayAt(pharmacy.branch), -5);
  const start = startOfDate(firstDate, pharmacy.branch.timeZone);
  await Promise.all(
    Array.from({ length: 24 }, async (_, nth) =>
      createBatch(pharmacy, await createProduct(pharmacy), {
        qty: 2,
        costPrice: '0.25',
        at: new Date(+start + (nth * DAY_MS) / 8),
      }),
    ),
  );

  for (const [days, value] of [
    [-1, '0.00'],
    [0, '4.00'],
    [1, '8.00'],
    [2, '12.00'],
  ]) {
    const { items, totals } = await pharmacy.finance.get(
      `/reports/stock-valuation?to=${addDays(firstDate, days)}`,
    );
    assert.deepEqual([totals.value, sumColumn(items, 'value')], [value, value]);
  }
});

test('expiring batches export with their value at risk, a formula as text, and in French as French Excel reads it', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, { name: '=1+1', strength: null });
  for (const expiresInDays of [-1, 30, 400]) {
    await createBatch(pharmacy, product, { qty: 3, costPrice: '1.25', expiresInDays });
  }
  const inFrench = pharmacy.inventory.with({ headers: { 'Accept-Language': 'fr' } });
  const file = String(await inFrench.get('/reports/expiring-batches?format=csv'));

  assert.deepEqual((await inFrench.get('/reports/expiring-batches')).totals, {
    batchCount: 2,
    qty: 6,
    looseQty: 0,
    value: '7.50',
  });
  assert.match(file, /^\uFEFFPéremption;Produit;/);
  assert.deepEqual(
    csvRows(file).map(row => [row.Produit, row['Valeur d’achat']]),
    Array(2).fill(["'=1+1", '3,75']),
  );
});

test('expired stock is a stock-out, and a shortfall lowers the fill rate whether accepted or not', async () => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  const [expired, scarce] = [
    await createProduct(pharmacy),
    await createStockedProduct(pharmacy, { name: 'Zinc', qty: 6 }),
  ];
  await createBatch(pharmacy, expired, { qty: 40, looseQty: 3, expiresInDays: -1 });
  const { items: unsellable } = await pharmacy.finance.get('/analytics/stock-outs');
  assert.deepEqual(
    unsellable.map(({ id, onHand, onHandLoose }) => [id, onHand, onHandLoose]),
    [[expired.id, 40, 3]],
  );

  const abandoned = await readyOrder(customer, pharmacy, [units(expired, 2)]);
  await customer.post(`/orders/${abandoned.id}/cancel`);
  const { id, version } = await readyOrder(customer, pharmacy, [units(scarce, 10)]);
  await customer.post(`/orders/${id}/accept`, { version });
  await sell(pharmacy.cashier, undefined, { orderId: id });

  const { fillRate, stockOuts } = await pharmacy.finance.get('/analytics');
  assert.deepEqual(
    [fillRate, stockOuts[0].count],
    [{ requested: 12, requestedLoose: 0, supplied: 6, suppliedLoose: 0, share: 0.5 }, 2],
  );
  assert.deepEqual(
    (await pharmacy.finance.get('/analytics/order-fills')).items.map(line => line.short),
    [4, 2],
  );
});

test('a rejected line counts neither for nor against the fill rate', async () => {
  const shop = await openShop();
  const { id, lines } = await placeOrder(shop.customer, shop, [
    units(shop.rx, 5),
    units(shop.plain, 2),
  ]);
  await shop.pharmacist.post(`/order-lines/${lines[0].id}/review`, {
    reviewStatus: 'rejected',
    reviewNote: 'Expired',
  });
  await sell(shop.cashier, undefined, { orderId: id });

  assert.deepEqual((await shop.finance.get('/analytics')).fillRate, {
    requestedLoose: 0,
    suppliedLoose: 0,
    requested: 2,
    supplied: 2,
    share: 1,
  });
});
