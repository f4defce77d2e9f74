import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { createRandom } from '../../../dev/seed/random.js';
import { queryRows, sql } from '../../src/db/query.js';
import { rowsAsTable } from '../../src/db/rowsAsTable.js';
import { createBranch, createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const DAYS = 200;
const TYPES = { branchId: 'uuid', date: 'date', productId: 'uuid', total: 'numeric' };

const dayNumbered = day => addDays('2026-01-01', day);

test('in any period, the top products are those that adding up every day gives', async () => {
  const pharmacy = await createPharmacy();
  const branches = [pharmacy.branch, await createBranch(pharmacy.tenant, { name: 'Hillside' })];
  const { between, next, pick } = createRandom(4);

  // Some sell a little every day, and others as much in a few large sales. Some days are mostly refunds.
  const takings = [];
  for (let number = 0; number < 60; number++) {
    const { id: productId, name } = await createProduct(pharmacy, { name: `Item ${number}` });
    const [rarity, size] = [pick([1, 1, 10, 100]), between(1, 40) ** 2];
    for (let day = 0; day < DAYS; day++) {
      for (const { id: branchId } of branches.filter(() => next() < 1 / rarity)) {
        const total = between(-size * rarity, 5 * size * rarity);
        takings.push({ branchId, date: dayNumbered(day), productId, name, total });
      }
    }
  }
  await queryRows(sql`
    WITH days AS (
      INSERT INTO daily_product_sales
      SELECT branch_id, date, product_id, 1, total, 0, 0 FROM ${rowsAsTable('given', takings, TYPES)} RETURNING *)
    INSERT INTO monthly_product_sales
    SELECT branch_id, date_trunc('month', date::timestamp), product_id, sum(qty), sum(total), 0, 0 FROM days GROUP BY 1, 2, 3`);

  for (let round = 0; round < 40; round++) {
    const [from, to] = [between(0, 70), between(110, DAYS + 10)].map(dayNumbered);
    const branchId = pick([undefined, branches[1].id]);
    const totals = {};
    for (const { name, total, date, ...taken } of takings) {
      if (date >= from && date <= to && (!branchId || taken.branchId === branchId)) {
        totals[name] = (totals[name] ?? 0) + total;
      }
    }
    const { topProducts } = await pharmacy.admin.get(
      `/analytics?${new URLSearchParams({ from, to, ...(branchId && { branchId }) })}`,
    );
    assert.deepEqual(
      topProducts.map(({ name, revenue }) => [name, Number(revenue)]),
      Object.entries(totals)
        .filter(([, total]) => total > 0)
        .sort((one, other) => other[1] - one[1])
        .slice(0, 8),
    );
  }
});
