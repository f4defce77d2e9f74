import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { FEWEST_USE_DAYS, USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { lastDays, startOfDate } from '@ambervial/domain/time';
import { readCursor } from '../../../db/cursors.js';
import { join, queryRows, sql, when } from '../../../db/query.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/**
 * A branch's products that may need ordering, by name, with what is wanted of each. Exact stock and days in stock are
 * slow to work out, so this takes the least that they can be. A batch has held stock since units last came into it.
 * The figures are added up in one pass, since joining them would depend on the planner's guesses.
 */
export const shortlistFor = (branch, daysOfCover, cursor) => {
  const today = todayAt(branch);
  const { from } = lastDays(USE_WINDOW_DAYS, today);
  const after = cursor && join(readCursor(cursor, 2));

  return queryRows(sql`
    WITH batches AS (
      SELECT product_id, max(packs) AS packs, max(since) AS since FROM (
        SELECT id, product_id, usable_qty + usable_loose_qty::float8 / pack_size AS packs, ${from}::date AS since
        FROM batch_states(${today}) WHERE branch_id = ${branch.id} AND has_units
        UNION ALL
        SELECT batch_id, product_id, 0, (at AT TIME ZONE ${branch.timeZone})::date FROM stock_moves
        WHERE branch_id = ${branch.id} AND at >= ${startOfDate(from, branch.timeZone)} AND (delta, loose_delta) > (0, 0)
      ) facts GROUP BY id, product_id
    ), facts (product_id, name, amount) AS (
      SELECT product_id, 'stock', packs FROM batches
      UNION ALL SELECT product_id, 'days', ${today}::date - since + 1 FROM batches WHERE packs > 0
      UNION ALL SELECT product_id, 'stock', -(qty + loose_qty) FROM reservations WHERE branch_id = ${branch.id}
      UNION ALL SELECT id, 'packSize', pack_size FROM products WHERE tenant_id = ${branch.tenantId} AND NOT archived
      UNION ALL SELECT product_id, 'level', reorder_level FROM stock_levels WHERE branch_id = ${branch.id}
      UNION ALL SELECT product_id, 'waiting', 1 FROM stock_alerts WHERE branch_id = ${branch.id}
      UNION ALL SELECT product_id, 'owed', owed_units FROM owings_at(${branch.id}, ${today})
      UNION ALL SELECT product_id, 'ordered', greatest(qty - received, 0)
        FROM purchase_orders o JOIN purchase_order_lines ON purchase_order_id = o.id
        WHERE branch_id = ${branch.id} AND status = ANY(${OPEN_STATUSES})
      UNION ALL SELECT product_id, part.* FROM (
          SELECT product_id, sum(qty) AS packs, sum(loose_qty) AS loose FROM daily_product_sales
          WHERE branch_id = ${branch.id} AND date >= ${from} GROUP BY 1
        ) sales, LATERAL (VALUES ('sold', packs), ('soldLoose', loose)) part (name, amount) WHERE amount <> 0
    ), figures AS (
      SELECT product_id AS id,
        max(amount) FILTER (WHERE name = 'packSize') AS units_in_pack,
        coalesce(sum(amount) FILTER (WHERE name = 'stock'), 0) AS least_stock,
        coalesce(max(amount) FILTER (WHERE name = 'days'), 0) AS least_days,
        coalesce(sum(amount) FILTER (WHERE name = 'level'), 0) AS reorder_level,
        coalesce(sum(amount) FILTER (WHERE name = 'waiting'), 0) AS waiting,
        coalesce(sum(amount) FILTER (WHERE name = 'owed'), 0) AS owed_units,
        coalesce(sum(amount) FILTER (WHERE name = 'ordered'), 0) AS on_order,
        coalesce(sum(amount) FILTER (WHERE name = 'sold'), 0) AS sold,
        coalesce(sum(amount) FILTER (WHERE name = 'soldLoose'), 0) AS sold_loose
      FROM facts GROUP BY 1
    )
    SELECT id, p.name, strength, form, pack_size, order_multiple, reorder_level, waiting, owed_units, on_order,
      greatest(sold, 0) AS sold, greatest(sold_loose, 0) AS sold_loose
    FROM figures JOIN products p USING (id)
    WHERE NOT archived AND tracking <> 'none' ${when(cursor, sql`AND (p.name, id) > (${after})`)}
      AND greatest(least_stock, 0) + on_order < owed_units / units_in_pack + greatest(reorder_level + sign(reorder_level), waiting,
        (greatest(sold, 0) + greatest(sold_loose, 0) / units_in_pack) * ${daysOfCover} / greatest(least_days, ${FEWEST_USE_DAYS}))
    ORDER BY p.name, id`);
};
