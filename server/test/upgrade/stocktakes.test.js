import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { levelOf } from '../support/stock.js';
import { lotNamed } from '../support/stocktakes.js';
import { staffAs, withRelease } from './support/withRelease.js';

const sold = qty => ({ delta: -qty, reason: 'sale' });
const delivered = qty => ({ delta: qty, reason: 'receive' });
const missing = qty => ({ delta: -qty, reason: 'adjust', kind: 'missing' });

// 0.2.0 did not store when a lot was counted, and took what was later booked as missing off `expected`.
const PRODUCTS = [
  {
    name: 'Sold beyond its count',
    left: 9,
    lots: {
      A: { opening: 5, moves: [sold(5)], expected: 5, counted: 4 },
      B: { opening: 10, moves: [], expected: 10, counted: 10 },
    },
  },
  {
    name: 'Sold under the wrong lot',
    left: 12,
    lots: {
      A: { opening: 7, moves: [sold(2), sold(3)], expected: 5, counted: 0 },
      B: { opening: 10, moves: [], expected: 10, counted: 15 },
    },
  },
  {
    name: 'Missing after its count',
    left: 26,
    lots: { A: { opening: 30, moves: [missing(4)], expected: 26, counted: 30 } },
  },
  {
    name: 'Short and then corrected',
    left: 25,
    lots: { A: { opening: 30, moves: [sold(2), missing(3)], expected: 27, counted: 27 } },
  },
  {
    name: 'Booked after its count',
    left: 6,
    lots: { A: { opening: 0, moves: [delivered(6)], expected: 0, counted: 6 } },
  },
  {
    name: 'Counted last',
    left: 2,
    lots: { A: { opening: 0, moves: [delivered(6), sold(6)], expected: 0, counted: 2 } },
  },
].map(product => ({ ...product, id: randomUUID() }));

const storeLot = async (productId, { batchNo, expiry }, { opening, moves, expected, counted }) => {
  const batchId = randomUUID();
  const qty = moves.reduce((sum, move) => sum + move.delta, opening);
  await queryRows(sql`
    WITH batch AS (
      INSERT INTO stock_batches (id, tenant_id, branch_id, product_id, batch_no, expiry, qty, cost_price)
      SELECT ${batchId}, tenant_id, branch_id, ${productId}, ${batchNo}, ${expiry}, ${qty}, 1
      FROM stocktakes JOIN branches ON branches.id = branch_id RETURNING *)
    INSERT INTO stocktake_lines
    SELECT s.id, product_id, batch_no, expiry, ${expected}, ${counted}, 1 FROM stocktakes s, batch`);
  for (const { delta, reason, kind, hours = 1 } of [
    { ...delivered(opening), hours: -1 },
    ...moves,
  ]) {
    await queryRows(sql`
      INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, reason, kind, at)
      SELECT ${batchId}, branch_id, ${productId}, ${delta}, ${reason}, ${kind}, opened_at + make_interval(hours => ${hours})
      FROM stocktakes`);
  }
};

const tables = withRelease('0.2.0', async () => {
  for (const { id, name, lots } of PRODUCTS) {
    await queryRows(sql`
      INSERT INTO products (id, tenant_id, name, price, rx_required)
      SELECT ${id}, tenant_id, ${name}, 1, false FROM stocktakes JOIN branches ON branches.id = branch_id`);
    // Lot B is booked in before anything happens to lot A.
    for (const [batchNo, lot] of Object.entries(lots).reverse()) {
      await storeLot(id, lotNamed(batchNo), lot);
    }
  }
});

test('a stocktake left open allows for what was booked since its counts', async () => {
  const officer = await staffAs('inventory');
  const [{ id }] = (await officer.get('/stocktakes')).items;
  await officer.post(`/stocktakes/${id}/post`);

  assert.deepEqual(tables.changed, []);
  for (const product of PRODUCTS) {
    assert.equal((await levelOf(officer, product)).onHand, product.left, product.name);
  }
});
