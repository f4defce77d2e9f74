import { prepared, queryRows, sql } from '../../../db/query.js';

/**
 * What was handed over on the prescriptions of a person's records, oldest first. It is read through the links and
 * the supplies as they stand, so a refund or an unlink leaves nothing to withdraw.
 */
export const dispensedTo = (profileId, since) =>
  queryRows(
    prepared(sql`
    WITH collected AS MATERIALIZED (
      SELECT s.*, sum(s.units + s.forgone_units) OVER (PARTITION BY s.prescription_item_id ORDER BY s.at, s.order_id)
        - s.units - s.forgone_units AS units_before
      FROM patients, LATERAL (SELECT * FROM order_supplies() WHERE patient_id = patients.id OFFSET 0) s
      WHERE patients.profile_id = ${profileId} AND s.sale_id IS NOT NULL)
    SELECT s.order_line_id AS id, s.order_id, s.product_id, s.units::int, s.at,
      s.units_before % i.units = 0 AS starts_supply, l.product_id AS ordered_product_id,
      p.name, p.generic_name, p.strength, p.form, p.pack_size,
      i.prescription_id, i.product_id AS prescribed_product_id, i.regimen, i.is_course, i.days_supply, i.directions,
      (SELECT name FROM products WHERE id = i.product_id) AS prescribed_name,
      (SELECT public_name FROM tenants WHERE id = p.tenant_id) AS pharmacy_name,
      ARRAY(SELECT product_id FROM prescription_items WHERE prescription_id = i.prescription_id AND NOT cancelled)
        AS product_ids_on_paper,
      EXISTS (
        SELECT FROM supplies
        WHERE order_id = s.order_id AND ordered_product_id = l.product_id AND profile_id = ${profileId}) AS answered
    FROM collected s JOIN order_lines l ON l.id = s.order_line_id
      JOIN prescription_items i ON i.id = s.prescription_item_id JOIN products p ON p.id = s.product_id
    WHERE s.at > ${since} AND NOT i.cancelled ORDER BY s.at, l.position`),
  );
