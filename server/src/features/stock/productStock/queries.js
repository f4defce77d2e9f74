import { sql } from '../../../db/query.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** Selects the stock of `product.id` at a branch, with the gravest reason why some of it cannot be sold. */
export const selectStock = branch => {
  const today = todayAt(branch);
  return sql`
    SELECT *, CASE WHEN on_hand > sellable OR on_hand_loose > sellable_loose THEN (
      SELECT CASE
        WHEN bool_or(recalled) THEN 'recalled'
        WHEN bool_or(expiry < ${today}) THEN 'expired'
        WHEN bool_or(quarantined_qty + quarantined_loose_qty > 0) THEN 'quarantined'
        ELSE 'reserved' END
      FROM batch_states(${today}) WHERE branch_id = ${branch.id} AND product_id = product.id AND has_units
    ) END AS unsellable_reason
    FROM stock_of(${branch.id}, product.id, ${today})`;
};

/** Selects the ids of the products that a branch can sell. */
export const selectSellableIds = branch => sql`
  SELECT product_id FROM stock_levels level
  WHERE branch_id = ${branch.id} AND (SELECT sellable + sellable_loose FROM stock_of(level.branch_id, level.product_id, ${todayAt(branch)})) > 0`;
