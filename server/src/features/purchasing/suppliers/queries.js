import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** Each product's latest line from a supplier: its `listCost`, and its `lastCost` after discounts and free goods. */
export const pageOfLastDeliveries = (supplier, branchIds, page) =>
  queryPage(
    sql`
    SELECT p.id, p.name, p.strength, p.form, p.pack_size, latest.*
    FROM products p CROSS JOIN LATERAL (
      SELECT d.id AS delivery_id, d.invoice_date AS delivered_on, l.cost_price AS list_cost,
        round(l.value / (l.qty + l.free_qty), 4) AS last_cost
      FROM stock_batches b JOIN delivery_lines l ON l.batch_id = b.id JOIN deliveries d ON d.id = l.delivery_id
      WHERE b.supplier_id = ${supplier.id} AND b.product_id = p.id AND b.branch_id = ANY(${branchIds})
        AND d.supplier_id = ${supplier.id} AND d.status <> 'cancelled' AND l.qty + l.free_qty > 0
      ORDER BY l.qty > 0 DESC, d.at DESC LIMIT 1
    ) latest
    WHERE p.tenant_id = ${supplier.tenantId}
      AND p.id IN (SELECT product_id FROM stock_batches WHERE supplier_id = ${supplier.id})`,
    { by: ['name', 'id'] },
    page,
  );
