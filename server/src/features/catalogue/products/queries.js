import { sql } from '../../../db/query.js';
import { isRecalled, todayAt } from '../../stock/ledger/sellable.js';

/** The columns of `joinStock`, and the gravest reason why some of that stock cannot be sold, if any. */
export const stockColumns = branch => sql`
  stock.*,
  CASE WHEN stock.on_hand > stock.sellable THEN (
    SELECT CASE
      WHEN bool_or(${isRecalled}) THEN 'recalled'
      WHEN bool_or(b.expiry < ${todayAt(branch)}) THEN 'expired'
      WHEN bool_or(b.quarantined_qty > 0) THEN 'quarantined'
      ELSE 'reserved' END
    FROM stock_batches b WHERE b.branch_id = ${branch.id} AND b.product_id = p.id AND b.has_units
  ) END AS unsellable_reason`;
