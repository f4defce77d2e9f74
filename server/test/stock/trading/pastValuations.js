import assert from 'node:assert/strict';
import { addDays } from '@ambervial/domain/time';
import { sequelize } from '../../../src/db/connection.js';
import { todayAt } from '../../../src/features/pharmacy/branches/todayAt.js';

const makeStockADayOlder = () =>
  sequelize.query(`
    UPDATE stock_moves SET at = at - interval '24 hours';
    UPDATE stock_batches SET received_at = received_at - interval '24 hours';
    UPDATE daily_stock_changes SET day_start = day_start - interval '24 hours';
    UPDATE transfers SET sent_at = sent_at - interval '24 hours', closed_at = closed_at - interval '24 hours'`);

/** Gives a function that ends the day, and checks that each day so far is still valued as it was at its end. */
export const watchValuations = ({ admin, branch }) => {
  const latestFirst = [];
  const read = async daysAgo => {
    const { items, totals } = await admin.get(
      `/reports/stock-valuation?to=${addDays(todayAt(branch), -daysAgo)}`,
    );
    return {
      totals,
      items: items.map(({ id, qty, looseQty, value }) => ({ id, qty, looseQty, value })),
    };
  };

  return async () => {
    latestFirst.unshift(await read(0));
    await makeStockADayOlder();
    assert.deepEqual(
      await Promise.all(latestFirst.map((_, index) => read(index + 1))),
      latestFirst,
    );
  };
};
