import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { queryRow, sql } from '../../src/db/query.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import { ACTIONS } from './tradingActions.js';

withServer();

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
      ) AS wrong_levels,
      ARRAY(
        SELECT id FROM batch_states(current_date) b
        WHERE (SELECT sum(qty) FROM held_lots WHERE batch_id = b.id) > CASE WHEN recalled THEN 0 ELSE qty - quarantined_qty END
      ) AS overheld_batches,
      ARRAY(
        SELECT order_id FROM reservations r FULL JOIN (
          SELECT order_id, product_id, sum(h.qty) AS qty FROM held_lots h JOIN stock_batches b ON b.id = batch_id GROUP BY 1, 2
        ) held USING (order_id, product_id) WHERE coalesce(r.qty, 0) <> coalesce(held.qty, 0)
      ) AS uncovered_orders`);

test('through random trading, every batch equals the sum of its moves, no unit is lost and every order leaves with the lots in its bag', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const shops = [pharmacy, await secondBranch(pharmacy)];
  const products = [await createProduct(pharmacy), await createProduct(pharmacy, { name: 'Zinc' })];
  const supplier = await pharmacy.admin.post('/suppliers', { name: 'Northline' });
  const customer = await createPerson();
  const steps = fc.sample(
    fc.record({
      action: fc.constantFrom('receipt', 'pickup', ...Object.keys(ACTIONS)),
      at: fc.nat(1),
      item: fc.nat(1),
      qty: fc.integer({ min: 1, max: 9 }),
      dice: fc.nat(999),
    }),
    { seed: 20270107, numRuns: 140, unbiased: true },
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
      {
        name,
        units: expected,
        wrongBatches: [],
        wrongLevels: [],
        overheldBatches: [],
        uncoveredOrders: [],
      },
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
    if (waiting.length > 6) {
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
      'lift',
    ]),
  );
  assert.ok(await queryRow(sql`SELECT id FROM audit_logs WHERE action = 'order.repacked'`));
});
