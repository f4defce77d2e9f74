import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import fc from 'fast-check';
import { queryRow, sql } from '../../src/db/query.js';
import { todayAt } from '../../src/features/stock/sellable.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { refundOf, saleOf, units } from '../support/sales.js';
import { batchesOf, countOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

/** Gives the reply, or undefined where a rule refused the call. Any other answer fails the test. */
const tryTo = async (client, path, body) => {
  const reply = await client.attempt.post(path, body);
  assert.ok([200, 201, 409, 422].includes(reply.status), `${path} answered ${reply.status}`);
  assert.notEqual(reply.body.code, 'errors.invalid', reply.body.message);
  return reply.status < 300 ? reply.body : undefined;
};

const someBatch = async ({ shop, product, dice }) => {
  const batches = await batchesOf(shop.inventory, product);
  const batch = batches[dice % batches.length];
  const sameLot = batches.filter(other => other.batchNo === batch.batchNo);
  return batch && { ...batch, lotQty: sameLot.reduce((sum, { qty }) => sum + qty, 0) };
};

// Each action gives the units that it should add to the pharmacy's stock, or nothing if it was refused.
// What it passes to `later` runs as a step of its own, with other steps in between.
const ACTIONS = {
  receipt: async ({ shop: { inventory, branch }, supplier, product, qty, dice }) => {
    const line = units(product, qty * 3);
    const { id } = await inventory.post('/purchase-orders', {
      supplierId: supplier.id,
      branchId: branch.id,
      lines: [{ ...line, unitCost: `1.${dice % 2}` }],
    });
    await inventory.post(`/purchase-orders/${id}/submit`);
    await inventory.post(`/purchase-orders/${id}/receipts`, {
      lines: [
        { ...line, batchNo: `L${dice % 3}`, expiry: addDays(todayAt(branch), 100 + (dice % 3)) },
      ],
    });
    return line.qty;
  },

  sale: async ({ shop: { pharmacist }, product, qty, dice, later }) => {
    const sale = await tryTo(pharmacist, '/sales', saleOf([units(product, qty)]));
    const back = 1 + (dice % 4);
    if (sale) {
      later(
        'refund',
        async () =>
          (await tryTo(
            pharmacist,
            `/sales/${sale.id}/refunds`,
            refundOf([units(product, back)]),
          )) && back,
      );
    }
    return sale && -qty;
  },

  pickup: async ({ shop, customer, product, qty, later }) => {
    const { id } = await readyOrder(customer, shop, [units(product, qty)]);
    later('handover', async () => {
      const sale = await tryTo(shop.pharmacist, '/sales', saleOf(undefined, { orderId: id }));
      await tryTo(customer, `/orders/${id}/cancel`);
      return sale && -qty;
    });
    return 0;
  },

  delivery: async ({ shop, customer, product, qty, later }) => {
    const { id } = await readyOrder(customer, shop, [units(product, qty)], deliveryNear(shop));
    const dispatched = await tryTo(shop.pharmacist, `/orders/${id}/dispatch`);
    await tryTo(customer, `/orders/${id}/cancel`);
    later(
      'failed delivery',
      async () =>
        (await tryTo(shop.pharmacist, `/orders/${id}/fail-delivery`, { reason: 'Nobody home' })) &&
        dispatched &&
        qty,
    );
    return dispatched && -qty;
  },

  transfer: async ({ shop, otherShop, product, qty, dice, later }) => {
    const transfer = await tryTo(shop.inventory, '/transfers', {
      toBranchId: otherShop.branch.id,
      lines: [units(product, qty)],
    });
    const [side, step] = dice % 3 ? [otherShop, 'receive'] : [shop, 'cancel'];
    if (transfer) {
      later(
        `transfer ${step}`,
        async () => (await side.inventory.post(`/transfers/${transfer.id}/${step}`)) && qty,
      );
    }
    return transfer && -qty;
  },

  count: async step => {
    const { inventory } = step.shop;
    const batch = await someBatch(step);
    if (!batch) {
      return undefined;
    }
    const { id } = await inventory.post('/stocktakes');
    await inventory.post(`/stocktakes/${id}/counts`, countOf(batch, step.qty));
    await inventory.post(`/stocktakes/${id}/post`);
    return step.qty - batch.lotQty;
  },

  damage: async step => {
    const { shop, qty, dice } = step;
    const batch = await someBatch(step);
    return (
      batch &&
      (await tryTo(shop.inventory, `/stock-batches/${batch.id}/adjustments`, {
        kind: 'damaged',
        qty,
        fromQuarantine: dice % 2 === 0,
      })) &&
      -qty
    );
  },
};

const readBooks = () =>
  queryRow(sql`
    SELECT (SELECT coalesce(sum(qty), 0)::int FROM stock_batches) AS units,
      ARRAY(
        SELECT id FROM stock_batches b WHERE qty < 0 OR ARRAY[qty, quarantined_qty] IS DISTINCT FROM (
          SELECT ARRAY[sum(delta), sum(quarantine_delta)]::int[] FROM stock_moves WHERE batch_id = b.id)
      ) AS wrong_batches,
      ARRAY(
        SELECT product_id FROM stock_batches LEFT JOIN stock_levels USING (branch_id, product_id)
        GROUP BY branch_id, product_id, open_qty HAVING open_qty IS DISTINCT FROM sum(qty - quarantined_qty)
      ) AS wrong_levels`);

test('through random trading, every batch equals the sum of its moves, none is negative and no unit is lost', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const shops = [pharmacy, await secondBranch(pharmacy)];
  const products = [await createProduct(pharmacy), await createProduct(pharmacy, { name: 'Zinc' })];
  const supplier = await pharmacy.admin.post('/suppliers', { name: 'Northline' });
  const customer = await createPerson();
  const steps = fc.sample(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      at: fc.nat(1),
      item: fc.nat(1),
      qty: fc.integer({ min: 1, max: 9 }),
      dice: fc.nat(999),
    }),
    { seed: 20270107, numRuns: 80, unbiased: true },
  );

  const waiting = [];
  const succeeded = new Set();
  let expected = 0;
  const run = async (name, action) => {
    const change = await action();
    if (change !== undefined) {
      succeeded.add(name);
      expected += change;
    }
    assert.deepEqual(
      { name, ...(await readBooks()) },
      { name, units: expected, wrongBatches: [], wrongLevels: [] },
    );
  };

  for (const { action, at, item, ...step } of steps) {
    const later = (...followUp) => waiting.push(followUp);
    await run(action, () =>
      ACTIONS[action]({
        ...step,
        shop: shops[at],
        otherShop: shops[1 - at],
        product: products[item],
        supplier,
        customer,
        later,
      }),
    );
    if (waiting.length > 3) {
      await run(...waiting.splice(step.dice % waiting.length, 1)[0]);
    }
  }
  assert.deepEqual(
    succeeded,
    new Set([
      ...Object.keys(ACTIONS),
      'refund',
      'handover',
      'failed delivery',
      'transfer receive',
      'transfer cancel',
    ]),
  );
});
