import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '@ambervial/domain/roles';
import { sequelize } from '../../src/db/connection.js';
import { openBooks } from '../support/finance.js';
import { createSharer } from '../support/followUps.js';
import { addPressure } from '../support/health.js';
import { placeOrder, readyOrder } from '../support/orders.js';
import { createPatient } from '../support/patients.js';
import { createPerson, createPharmacy, createStaff } from '../support/people.js';
import { dispense, drawOf, handOver, openDispensary } from '../support/prescriptions.js';
import { setReorderLevel, submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { openCounter, refund, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { recall, secondBranch } from '../support/stock.js';
import { openAccount } from '../support/suppliers.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const taskOf = async (client, kind) =>
  (await client.get('/overview')).tasks.find(task => task.kind === kind);
const countsOf = async (client, query = '') =>
  Object.fromEntries(
    (await client.get(`/overview${query}`)).tasks.map(({ kind, count }) => [kind, count]),
  );

test('an empty pharmacy has no tasks, figures only for bookkeepers, and first steps until it has stock', async () => {
  const pharmacy = await createPharmacy();
  for (const role of ROLES) {
    const { tasks, figures, checklist } = await pharmacy[role].get('/overview');
    assert.deepEqual(tasks, []);
    assert.equal(figures?.sold, ['finance', 'admin'].includes(role) ? '0.00' : undefined);
    assert.equal(checklist?.products, role === 'admin' ? false : undefined);
  }

  await createStockedProduct(pharmacy);
  assert.equal((await pharmacy.admin.get('/overview')).checklist, undefined);
});

test('orders and reviews have the rail’s counts, for the roles that handle them', async () => {
  const shop = await openCounter();
  const customer = await createPerson();
  const medicine = await createStockedProduct(shop, { name: 'Losartan', rxRequired: true });
  await placeOrder(customer, shop, shop.lines);
  await readyOrder(customer, shop, shop.lines);
  const toReview = await placeOrder(customer, shop, [units(medicine)]);

  const { review, queue } = await shop.pharmacist.get('/orders/counts');
  assert.deepEqual(await countsOf(shop.pharmacist), { reviews: review, orders: queue });
  assert.deepEqual(await countsOf(shop.cashier), { orders: 2 });
  assert.deepEqual(await countsOf(shop.inventory), {});
  assert.equal((await taskOf(shop.admin, 'reviews')).parts[0].since, toReview.submittedAt);
  assert.equal((await taskOf(shop.admin, 'orders')).parts[0].toPack, 1);
});

test('a recall brings bags to repack, and calls until each patient is reached', async () => {
  const shop = await openCounter();
  const { pharmacist, cashier, product, lines } = shop;
  await createBatch(shop, product, { batchNo: 'B2', expiresInDays: 500 });
  const patient = await createPatient(shop);
  await sell(cashier, lines, { patientId: patient.id });
  await sell(cashier, lines, { patientId: patient.id });
  await readyOrder(await createPerson(), shop, lines);
  const { id } = await recall(pharmacist, { productId: product.id, batchNo: 'A1' });

  assert.deepEqual(await countsOf(cashier), { repacks: 1, orders: 1 });
  assert.deepEqual((await taskOf(pharmacist, 'recallCalls')).parts, [
    { recallId: id, productName: product.name, batchNo: 'A1', count: 1 },
  ]);

  await pharmacist.patch(`/recalls/${id}/patients/${patient.id}`, { reached: true });
  assert.equal(await taskOf(pharmacist, 'recallCalls'), undefined);
});

test('an owing is a task once stock covers it', async () => {
  const shop = await openDispensary({ units: 56 }, { qty: 1 });
  const { pharmacist, patient, item, product } = shop;
  await handOver(pharmacist, await dispense(pharmacist, patient, [drawOf(item, 28)]));
  assert.equal(await taskOf(pharmacist, 'owings'), undefined);

  await createBatch(shop, product);
  assert.equal((await taskOf(pharmacist, 'owings')).count, 1);
});

test('only pharmacists hear of follow-up, and a reading changes nothing for anyone else', async () => {
  const pharmacy = await createPharmacy();
  await secondBranch(pharmacy);
  const everywhere = await createStaff({ tenant: pharmacy.tenant }, 'pharmacist');
  const others = ROLES.filter(role => role !== 'pharmacist');
  const seenByOthers = () => Promise.all(others.map(role => pharmacy[role].get('/overview')));
  const before = await seenByOthers();
  await addPressure(await createSharer(pharmacy), 190, 125, 0);

  assert.deepEqual(await countsOf(pharmacy.pharmacist), { followUps: 1 });
  assert.deepEqual(await taskOf(everywhere, 'followUps'), {
    kind: 'followUps',
    count: 1,
    parts: [{ branchId: pharmacy.branch.id, count: 1 }],
  });
  assert.deepEqual(await seenByOthers(), before);
});

test('stock tasks stay with their branch, and only bookkeepers get an amount', async () => {
  const shop = await openCounter();
  const hillside = await secondBranch(shop);
  await setReorderLevel(shop, shop.product, 1000);
  await createBatch(shop, shop.product, { batchNo: 'OLD', expiresInDays: 30, qty: 5 });
  await createProduct(shop, { name: 'Zinc', archived: true });
  await submitPurchaseOrder(shop, shop.lines);
  await shop.inventory.post('/transfers', {
    toBranchId: hillside.branch.id,
    lines: [units(shop.product)],
  });

  const here = { lowStock: 1, deliveries: 1, expiring: 1 };
  assert.deepEqual(await countsOf(shop.inventory), here);
  assert.deepEqual(await countsOf(shop.admin, `?branchId=${shop.branch.id}`), here);
  assert.deepEqual(await countsOf(hillside.inventory), { transfers: 1, lowStock: 1 });
  assert.deepEqual(await countsOf(shop.admin), { ...here, transfers: 1, lowStock: 2 });
  assert.equal((await taskOf(shop.admin, 'expiring')).amount, '4.00');
  assert.equal((await taskOf(shop.pharmacist, 'expiring')).amount, undefined);
});

test('invoices are a task from a week before they are due until they are paid', async () => {
  const { finance, buy, pay, day } = await openAccount();
  await buy({ invoiceNo: 'A', invoiceDate: day(-20), dueDate: day(-1) });
  await buy({ invoiceNo: 'B', dueDate: day(7) });
  await buy({ invoiceNo: 'C', dueDate: day(8) });

  const { count, amount } = await taskOf(finance, 'invoices');
  assert.deepEqual([count, amount], [2, '200.00']);
  const { figures } = await finance.get('/overview');
  assert.deepEqual(figures.payable, { amount: '300.00', overdue: '100.00' });

  await pay('200');
  assert.deepEqual(await countsOf(finance), {});
});

test('yesterday is open until it is closed, and short until the next close', async () => {
  const { finance, day } = await openBooks({ takenYesterday: 20 });
  assert.equal((await taskOf(finance, 'unclosedDays')).parts[0].date, day(-1));

  await finance.post('/day-closes', { date: day(-1), countedCash: '15' });
  assert.deepEqual(await countsOf(finance), { shortDays: 1 });
  assert.equal((await taskOf(finance, 'shortDays')).amount, '5.00');

  await finance.post('/day-closes', { countedCash: '0' });
  assert.deepEqual(await countsOf(finance), {});
});

test('figures agree with the takings, and last week counts only up to this hour', async () => {
  const shop = await openBooks();
  const { admin, product, day } = shop;
  await sellAt(shop, daysAgo(7.1), product, 4);
  await sellAt(shop, daysAgo(6.9), product, 9);
  await refund(admin, await sell(admin, [units(product, 6)]), [units(product)]);

  const { figures } = await admin.get('/overview');
  const { totals } = await admin.get(`/takings?from=${day(0).slice(0, -2)}01`);
  assert.deepEqual([figures.sold, figures.soldWeekAgo], ['5.00', '4.00']);
  assert.deepEqual(figures.month, { revenue: totals.revenue, margin: totals.margin });
  assert.deepEqual(figures.days.at(-8), { date: day(-7), sold: '13.00' });
  assert.deepEqual(
    figures.branches.map(({ saleCount, sold }) => [saleCount, sold]),
    [[1, '5.00']],
  );
});

test('more branches take no more statements', async t => {
  const shop = await openCounter();
  const query = t.mock.method(sequelize, 'query');
  const statementsAbout = async ({ id }) => {
    const before = query.mock.callCount();
    await shop.admin.get('/overview');
    return query.mock.calls
      .slice(before)
      .filter(({ arguments: [text, options] }) => `${text} ${options?.bind}`.includes(id));
  };
  const alone = await statementsAbout(shop.branch);
  const { branch } = await secondBranch(shop);
  const ofSecond = await statementsAbout(branch);

  assert.ok(alone.length > 10);
  assert.equal(ofSecond.length, alone.length);
  for (const {
    arguments: [text, options],
  } of ofSecond) {
    assert.ok(`${text} ${options?.bind}`.includes(shop.branch.id), text);
  }
});
