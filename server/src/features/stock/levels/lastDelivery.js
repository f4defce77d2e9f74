import { sql } from '../../../db/query.js';

const ofLatestBatch = (column, condition) => sql`(
  SELECT ${column} FROM stock_batches latest
  WHERE latest.product_id = p.id AND ${column} ${condition} ORDER BY latest.received_at DESC LIMIT 1)`;

/** Who last delivered product `p`, to any branch. */
export const lastSupplierId = ofLatestBatch(sql`latest.supplier_id`, sql`IS NOT NULL`);

/** What was last paid for product `p`, at any branch. Free goods do not count. */
export const lastCost = ofLatestBatch(sql`latest.cost_price`, sql`> 0`);
