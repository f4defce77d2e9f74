import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { sql, unseen } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { joinStock } from '../../stock/ledger/sellable.js';
import { mayRunShort } from '../../stock/ledger/shortlists.js';
import { joinRecentUse } from '../../stock/levels/dailyUse.js';
import { lastSupplierId } from '../../stock/levels/lastDelivery.js';

// Drafts count as on order, so that nothing is suggested twice.
const onOrderAt = branch => sql`(
  SELECT coalesce(sum(qty - received), 0)::int FROM purchase_order_lines
  WHERE product_id = p.id AND purchase_order_id = ANY(ARRAY(
    SELECT id FROM purchase_orders WHERE branch_id = ${branch.id} AND status = ANY(${unseen(OPEN_STATUSES, 'text[]')}::text[]))))`;

const downToLevel = branch => sql`
  SELECT product_id FROM stock_levels WHERE branch_id = ${branch.id} AND is_low AND reorder_level > 0`;

// Walks the index of names, and works out the true use only of what would be short at its ceiling.
// A ceiling does not hold for what is out of stock.
const selectDemand = (branch, daysOfCover) => sql`
  SELECT p.*, sold, in_stock_days,
    (SELECT name FROM suppliers WHERE id = ${lastSupplierId}) AS supplier_name
  FROM (
    SELECT named.id, named.name, need.* FROM products named, LATERAL (
      SELECT p.strength, p.form, p.pack_size, p.order_multiple, stock.sellable, ${onOrderAt(branch)} AS on_order,
        (SELECT count(*)::int FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id) AS waiting,
        level.use_ceiling, level.reorder_level
      FROM products p JOIN stock_levels level ON level.branch_id = ${branch.id} AND level.product_id = p.id
      ${joinStock(branch)} WHERE p.id = named.id AND NOT p.archived
      OFFSET 0 -- keeps the planner from running each subquery twice
    ) need
    WHERE named.tenant_id = ${branch.tenantId}
      AND (named.id IN (${mayRunShort(branch, daysOfCover)} UNION ALL ${downToLevel(branch)})) IS TRUE
      AND (waiting > 0 OR reorder_level > 0 AND reorder_level >= sellable + on_order
        OR use_ceiling * ${daysOfCover} > sellable + on_order OR use_ceiling > 0 AND sellable = 0)
  ) p ${joinRecentUse(branch)}`;

/** A page, by name, of the products that are low or may not last for `daysOfCover`, with what a suggestion is worked out from. */
export const readDemand = (branch, daysOfCover, page) =>
  queryPage(
    selectDemand(
      { ...branch, id: unseen(branch.id), tenantId: unseen(branch.tenantId) },
      unseen(daysOfCover, 'float8'),
    ),
    { by: ['name', 'id'], hidden: ['use_ceiling'], isPrepared: true },
    page,
  );
