import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../../src/db/query.js';
import { staffAs, withRelease } from './withRelease.js';

/** Tests that a release's stock opens with the quantities and the valuation that it had. */
export const testStockOf = (release, beforeUpgrade) => {
  let stored;
  withRelease(release, async () => {
    await beforeUpgrade?.();
    stored = await queryRows(sql`
      SELECT product_id, sum(qty)::int AS qty, sum(qty * cost_price)::float8 AS value
      FROM stock_batches WHERE qty > 0 GROUP BY ROLLUP (product_id)`);
  });

  test(`the stock of ${release} keeps its quantities and its valuation`, async () => {
    const { items, totals } = await (
      await staffAs('admin')
    ).get('/reports/stock-valuation?to=2100-01-01');
    const figuresOf = rows =>
      rows
        .map(row => [row.productId ?? 'all', row.qty, row.looseQty ?? 0, Number(row.value)])
        .sort();

    assert.ok(items.length > 0);
    assert.deepEqual(figuresOf([...items, totals]), figuresOf(stored));
    assert.deepEqual(
      await queryRows(
        sql`SELECT id FROM stock_batches b WHERE value <> (SELECT sum(value) FROM stock_moves WHERE batch_id = b.id)`,
      ),
      [],
    );
  });
};
