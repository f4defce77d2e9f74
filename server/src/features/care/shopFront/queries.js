import { queryRows, sql } from '../../../db/query.js';

/** The products that a pharmacy sold to a person or their linked record and did not take back, the latest first. */
export const readBoughtIds = async (person, tenantId, limit) => {
  const rows = await queryRows(sql`
    SELECT line.product_id FROM sales sale JOIN sale_lines line ON line.sale_id = sale.id
    WHERE sale.branch_id IN (SELECT id FROM branches WHERE tenant_id = ${tenantId})
      AND (sale.customer_id = ${person.id}
        OR sale.patient_id = (SELECT id FROM patients WHERE profile_id = ${person.id} AND tenant_id = ${tenantId}))
      AND line.qty::bigint * line.pack_size + line.loose_qty > (
        SELECT coalesce(sum(back.qty::bigint * line.pack_size + back.loose_qty), 0)
        FROM refunds refund JOIN refund_lines back ON back.refund_id = refund.id
        WHERE refund.sale_id = sale.id AND back.product_id = line.product_id)
    GROUP BY line.product_id
    ORDER BY max(sale.at) DESC, line.product_id
    LIMIT ${limit}`);
  return rows.map(row => row.productId);
};
