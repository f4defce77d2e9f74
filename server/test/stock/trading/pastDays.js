import assert from 'node:assert/strict';
import { addDays } from '@ambervial/domain/time';
import { sequelize } from '../../../src/db/connection.js';
import { queryRows, sql } from '../../../src/db/query.js';
import { todayAt } from '../../../src/features/pharmacy/branches/todayAt.js';
import { readJournal } from '../../support/books.js';

const makeAllADayOlder = async () => {
  const tables = await queryRows(sql`
    SELECT table_name AS name, array_agg(column_name::text) AS dates
    FROM information_schema.columns JOIN pg_tables ON tablename = table_name AND schemaname = table_schema
    WHERE table_schema = 'public' AND data_type = 'date' AND column_name ~ 'date$|closed_through|removed_on' GROUP BY 1`);
  const shiftBy = days =>
    tables.map(
      ({ name, dates }) =>
        `UPDATE ${name} SET ${dates.map(date => `${date} = ${date} + ${days}`)};`,
    );

  // In two moves, so that no row takes a key that the day before still has.
  await sequelize.query(`
    ${[...shiftBy(-1000), ...shiftBy(999)].join('')}
    UPDATE stock_moves SET at = at - interval '24 hours';
    UPDATE expenses SET at = at - interval '24 hours';
    UPDATE stock_batches SET received_at = received_at - interval '24 hours';
    UPDATE daily_stock_changes SET day_start = day_start - interval '24 hours';
    UPDATE transfers SET sent_at = sent_at - interval '24 hours', closed_at = closed_at - interval '24 hours'`);
};

/** Gives a function that ends the day, and checks that each day so far has the valuation and journal that it ended with. */
export const watchPastDays = ({ admin, branch }) => {
  const latestFirst = [];
  const read = async daysAgo => {
    const date = addDays(todayAt(branch), -daysAgo);
    const { items, totals } = await admin.get(`/reports/stock-valuation?to=${date}`);
    const lines = await readJournal(admin, `from=${date}&to=${date}`);
    return {
      totals,
      items: items.map(({ id, qty, looseQty, value }) => ({ id, qty, looseQty, value })),
      journal: lines
        .map(({ branchId, kind, account, debit, credit }) =>
          [branchId, kind, account, debit, credit].join(),
        )
        .sort(),
    };
  };

  return async () => {
    latestFirst.unshift(await read(0));
    await makeAllADayOlder();
    assert.deepEqual(
      await Promise.all(latestFirst.map((_, index) => read(index + 1))),
      latestFirst,
    );
  };
};
