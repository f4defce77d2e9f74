import { queryRows, sql } from '../../../db/query.js';

/** Sales less refunds, and then purchases less credit notes, at each rate. */
export const sumByTaxRate = ({ branchIds, from, to }) =>
  queryRows(sql`
    SELECT side, trim_scale(tax_rate) AS tax_rate, sum(net) AS net, sum(tax) AS tax, sum(net + tax) AS total
    FROM (
      SELECT 'sales' AS side, branch_id, date, tax_rate, total - tax AS net, tax FROM daily_rate_sales
      UNION ALL SELECT 'purchases', branch_id, business_date, tax_rate, net, tax FROM delivery_charges
      UNION ALL SELECT 'purchases', branch_id, business_date, tax_rate, -net, -tax FROM return_credits
    ) taxed
    WHERE branch_id = ANY(${branchIds}) AND date BETWEEN ${from} AND ${to}
    GROUP BY 1, 2 HAVING sum(net) <> 0 OR sum(tax) <> 0 ORDER BY 1 DESC, 2 DESC`);
