import assert from 'node:assert/strict';
import { queryRow, queryRows, sql } from '../../../src/db/query.js';
import { createPharmacy } from '../../support/people.js';
import { createStockedProduct } from '../../support/products.js';
import { saleOf, units } from '../../support/sales.js';

const TILLS = 4;
const STOCK = 99999;
const UNAVAILABLE = 503;

/** A branch whose tills each send their sale again until it is acknowledged, as the app does. */
export const openBusyShop = async () => {
  const pharmacy = await createPharmacy();
  const { branch, cashier } = pharmacy;
  const lines = await Promise.all(
    ['Aspirin', 'Ibuprofen', 'Zinc'].map(async name =>
      units(await createStockedProduct(pharmacy, { name, qty: STOCK })),
    ),
  );
  const waiting = Array.from({ length: TILLS }, () => saleOf(lines));
  const acknowledged = [];

  const trySale = async (client, till) => {
    const { status, body } = await client.attempt
      .post('/sales', waiting[till])
      .catch(() => ({ status: UNAVAILABLE }));
    if (status === UNAVAILABLE) {
      return false;
    }
    assert.equal(status, 201, JSON.stringify(body));
    acknowledged.push({ id: body.id, receiptNo: body.receiptNo });
    waiting[till] = saleOf(lines);
    return true;
  };

  return {
    acknowledged,

    /** Keeps every till selling while `trouble` runs. Gives the number of tries that failed. */
    sellDuring: async (server, trouble) => {
      let isOver = false;
      let failures = 0;
      await Promise.all([
        trouble().finally(() => (isOver = true)),
        ...waiting.map(async (sale, till) => {
          while (!isOver) {
            if (!(await trySale(server.reach(cashier), till))) {
              failures += 1;
            }
          }
        }),
      ]);
      return failures;
    },

    /** Sends what is still waiting, then holds the database to what the tills were told. */
    checkBooks: async () => {
      for (const till of waiting.keys()) {
        assert.ok(await trySale(cashier, till));
      }
      const sales = await queryRows(
        sql`SELECT id, receipt_no FROM sales WHERE branch_id = ${branch.id} ORDER BY receipt_no`,
      );
      assert.deepEqual(
        sales,
        acknowledged.toSorted((one, other) => one.receiptNo - other.receiptNo),
      );
      assert.deepEqual(
        sales.map(sale => sale.receiptNo),
        sales.map((sale, index) => index + 1),
      );

      const left = STOCK - sales.length;
      assert.deepEqual(
        await queryRows(sql`
          SELECT qty, (SELECT sum(delta)::int FROM stock_moves WHERE batch_id = b.id) AS moved, open_qty
          FROM stock_batches b JOIN stock_levels USING (branch_id, product_id) WHERE branch_id = ${branch.id}`),
        lines.map(() => ({ qty: left, moved: left, openQty: left })),
      );
      assert.deepEqual(
        await queryRow(sql`
          SELECT sum(sale_count)::int AS count, sum(total) AS total,
            (SELECT sum(taken) FROM daily_payments WHERE branch_id = ${branch.id}) AS paid
          FROM daily_sales WHERE branch_id = ${branch.id}`),
        await queryRow(sql`
          SELECT count(*)::int, sum(total) AS total, sum(amount) AS paid
          FROM sales JOIN payments ON sale_id = id WHERE branch_id = ${branch.id}`),
      );
    },
  };
};
