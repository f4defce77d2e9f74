import { queryRows, sql } from '../../../db/query.js';

/** The prescribed medicines that a patient was handed in a span of time, oldest first. */
export const queryHandedOver = (patientId, { start, end }) =>
  queryRows(sql`
    SELECT s.product_id, s.name, s.at FROM supplies_of(${patientId}::uuid) s
    WHERE s.sale_id IS NOT NULL AND s.at >= ${start} AND s.at < ${end}
      AND (s.prescription_item_id IS NOT NULL OR (SELECT rx_required FROM products WHERE id = s.product_id))
    ORDER BY s.at, s.name`);
