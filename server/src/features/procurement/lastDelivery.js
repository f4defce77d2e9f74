import { raw, sql } from '../../db/query.js';

/** The cost_price or supplier_id of the latest batch of product `p` that has one, at any branch. */
export const lastDelivered = column => sql`(
  SELECT latest.${raw(column)} FROM stock_batches latest
  WHERE latest.product_id = p.id AND latest.${raw(column)} IS NOT NULL ORDER BY latest.received_at DESC LIMIT 1)`;
