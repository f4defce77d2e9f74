import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { lastDays } from '@ambervial/domain/time';
import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** A branch's products by name, each with its stock and what is wanted of it. Drafts count as on order, so that nothing is suggested twice. */
export const pageOfDemand = (branch, page) => {
  const today = todayAt(branch);
  const { from } = lastDays(USE_WINDOW_DAYS, today);

  return queryPage(
    sql`
      SELECT p.id, p.name, p.strength, p.form, p.pack_size, p.order_multiple,
        reorder_level, sellable, on_order, waiting, sold
      FROM products p JOIN stock_levels level ON level.branch_id = ${branch.id} AND level.product_id = p.id,
      stock_of(${branch.id}, p.id, ${today}),
      LATERAL (
        SELECT coalesce(sum(l.qty - l.received), 0)::int AS on_order
        FROM purchase_orders o JOIN purchase_order_lines l ON l.purchase_order_id = o.id
        WHERE o.branch_id = ${branch.id} AND o.status = ANY(${OPEN_STATUSES}) AND l.product_id = p.id
      ) orders,
      LATERAL (
        SELECT count(*)::int AS waiting FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id
      ) alerts,
      LATERAL (
        SELECT coalesce(sum(qty), 0)::int AS sold FROM daily_product_sales
        WHERE branch_id = ${branch.id} AND product_id = p.id AND date >= ${from}
      ) sales
      WHERE p.tenant_id = ${branch.tenantId} AND NOT p.archived`,
    { by: ['name', 'id'] },
    page,
  );
};
