import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import { Product } from '../../src/db/models/index.js';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { deliveryOf, submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';
import { withinBudget } from './support/withinBudget.js';

const LARGEST_AMOUNT = '999999999999.99';
// The most at which the fullest cart can still be paid for.
const PRICE = '49999.99';
const EVERY_DATE = 'from=1900-01-01&to=2199-12-31';

withServer();

const tradeAtTheLimits = async (pharmacy, customer) => {
  const { admin, tenant } = pharmacy;
  const products = await Product.bulkCreate(
    Array.from({ length: LIMITS.cartLines }, (_, index) => ({
      tenantId: tenant.id,
      name: `Zinc ${index}`,
      price: PRICE,
      packSize: LIMITS.quantity,
      rxRequired: false,
    })),
  );
  const lines = products.map(product => units(product, LIMITS.quantity));
  const purchase = await submitPurchaseOrder(
    pharmacy,
    lines.map(line => ({ ...line, unitCost: LARGEST_AMOUNT })),
  );
  await admin.post(`/purchase-orders/${purchase.id}/receipts`, deliveryOf(lines));
  await customer.post('/medicines', {
    name: 'Zinc',
    productId: products[0].id,
    times: Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`),
    stockCount: LIMITS.quantity,
    startDate: '1900-01-01',
    endDate: '2199-12-31',
  });

  const order = await readyOrder(customer, pharmacy, lines);
  const sale = await sell(admin, undefined, {
    orderId: order.id,
    payments: [{ method: 'cash', amount: LARGEST_AMOUNT }],
  });
  await refund(admin, sale, lines.slice(1));
  await admin.post('/expenses', { category: 'supplies', method: 'card', amount: LARGEST_AMOUNT });
  const close = await admin.post('/day-closes', {
    countedCash: LARGEST_AMOUNT,
    note: 'Counted twice',
  });
  return { lines, purchase, sale, close };
};

test('after trade at the largest quantities and amounts, totals are exact and everything reads over the widest dates', async () => {
  const pharmacy = await createPharmacy();
  const { branch } = pharmacy;
  const customer = await createPerson({ homeBranchId: branch.id });
  const { lines, purchase, sale, close } = await tradeAtTheLimits(pharmacy, customer);
  for (const program of ['bp', 'kidney', 'workout']) {
    await customer.post('/enrollments', { program });
  }
  for (const takenAt of ['1900-01-01T00:00:00Z', undefined]) {
    await customer.post('/measurements', { type: 'egfr', value1: 200, takenAt });
  }
  assert.equal(sale.total, '999989800002.00');

  const everything = `${EVERY_DATE}&limit=${LIMITS.pageSize}&productId=${lines[0].productId}&batchNo=D1`;
  const ids = {
    '/sales/:id': sale.id,
    '/purchase-orders/:id': purchase.id,
    '/day-closes/:id': close.id,
    '/orders/:id': sale.orderId,
  };
  const callerFor = ({ personal, roles }) =>
    personal ? customer : pharmacy[roles.at(-1) ?? 'admin'];
  for (const { call, access, query } of await loadFromFeatures('routes.js')) {
    const [method, pattern] = call.split(' ');
    const fits =
      query?.safeParse(Object.fromEntries(new URLSearchParams(everything))).success ?? true;
    if (method === 'GET' && fits && (ids[pattern] || !pattern.includes(':'))) {
      const formats = ['csv', 'pdf'].filter(
        format => query?.shape.format?.safeParse(format).success,
      );
      for (const format of ['', ...formats.map(name => `&format=${name}`)]) {
        const path = `${pattern.replace(':id', ids[pattern])}?${everything}${format}`;
        const { status, body } = await withinBudget(path, () =>
          callerFor(access).attempt.get(path),
        );
        assert.ok(
          status === 200 || /tooLong/i.test(body.code),
          `${path} answered ${status} ${body.code}`,
        );
      }
    }
  }
});

test('stock that would pass the largest number the database holds is refused in words', async () => {
  const pharmacy = await createPharmacy();
  const batch = await createBatch(pharmacy, await createProduct(pharmacy), { qty: 2 ** 31 - 1 });
  const attempt = pharmacy.admin.attempt.post(`/stock-batches/${batch.id}/adjustments`, {
    kind: 'found',
    qty: 1,
  });

  await assertRefused(attempt, 422, 'errors.numberTooLarge');
});

test('a branch takes the farthest time zones, but no name that the database would read another way', async () => {
  const { admin, branch } = await createPharmacy();
  const moveTo = timeZone => admin.attempt.patch(`/branches/${branch.id}`, { timeZone });

  for (const zone of ['Pacific/Kiritimati', 'Etc/GMT+12', 'UTC']) {
    assert.equal((await moveTo(zone)).body.timeZone, zone);
  }
  for (const zone of ['IST', 'CET', 'US/Pacific-New']) {
    await assertRefused(moveTo(zone), 422, 'validation.timeZone');
  }
});
