import { prepared, queryRow, queryRows, sql, unseen } from '../../../db/query.js';

// Beyond a supply's own days. It covers the longest that `isStillTaken` allows, and early repeats that add up.
const DAYS_LOOKED_BACK = 180;
const MOST_OF_A_BRAND = 50;

const PRODUCT = sql`
  json_build_object(
    'id', p.id, 'name', p.name, 'genericName', p.generic_name, 'strength', p.strength, 'form', p.form,
    'tracking', p.tracking, 'rxRequired', p.rx_required,
    'correction', (
      SELECT json_build_object('chosen', chosen, 'shown', shown, 'firstWords', first_words, 'isPartial', is_partial)
      FROM substance_corrections WHERE product_id = p.id))`;

/** All that the checks read of the pharmacy's own records, in one round trip. The order's own lines are left out. */
export const queryCheckFacts = ({ tenantId, patientId, orderId, productIds, today }) =>
  queryRow(
    prepared(sql`
    WITH supplies AS MATERIALIZED (
      SELECT s.*, s.units % i.units > 0 AND (
          SELECT sum(e.units + e.forgone_units) FROM order_supplies() e
          WHERE e.prescription_item_id = i.id AND e.at < s.at) % i.units > 0 AS is_rest
      FROM supplies_of(${patientId}::uuid) s LEFT JOIN prescription_items i ON i.id = s.prescription_item_id
      WHERE (s.order_id = ${unseen(orderId)}) IS NOT TRUE
        AND ${today}::date - s.at::date < ${DAYS_LOOKED_BACK}::int + coalesce(2 * i.days_supply * s.units / i.units, 0)
    ), items AS MATERIALIZED (
      SELECT i.id, json_build_object(
        'id', i.id, 'productId', i.product_id, 'units', i.units, 'daysSupply', i.days_supply, 'owedUnits', state.owed_units,
        'repeatsLeft', CASE state.status WHEN 'active' THEN state.repeats_left ELSE 0 END) AS item
      FROM prescription_items i JOIN prescription_item_states(${today}::date) state USING (id)
      WHERE i.id = ANY(ARRAY(SELECT prescription_item_id FROM supplies))
    )
    SELECT (SELECT id FROM drug_references) AS reference_id,
      to_json(ARRAY(
        SELECT json_build_object(
          'orderId', s.order_id, 'saleId', s.sale_id, 'productId', s.product_id, 'units', s.units, 'at', s.at,
          'isRest', s.is_rest, 'item', i.item, 'branchName', (SELECT name FROM branches WHERE id = s.branch_id))
        FROM supplies s LEFT JOIN items i ON i.id = s.prescription_item_id ORDER BY s.at)) AS supplies,
      to_json(ARRAY(
        SELECT ${PRODUCT}
        FROM (SELECT product_id FROM supplies UNION SELECT unnest(${unseen(productIds, 'uuid[]')})) wanted,
          LATERAL (SELECT * FROM products WHERE id = wanted.product_id LIMIT 1) p
        WHERE p.tenant_id = ${unseen(tenantId)} ORDER BY p.sort_name)) AS products,
      to_json(ARRAY(
        SELECT json_build_object('a', a, 'b', b, 'severity', severity, 'note', note, 'createdAt', created_at)
        FROM own_pairs WHERE tenant_id = ${unseen(tenantId)})) AS own_pairs,
      to_json(ARRAY(
        SELECT DISTINCT ON (key) json_build_object('key', key, 'reason', reason, 'orderId', order_id)
        FROM alert_overrides WHERE patient_id = ${unseen(patientId)}
        ORDER BY key, (order_id = ${unseen(orderId)}) IS TRUE DESC, at DESC)) AS last_overrides`),
  );

/** The products, archived ones too, whose name starts with one of the words. */
export const queryBrands = async ({ tenantId }, words) => {
  const rows = await queryRows(
    prepared(sql`
    SELECT ${PRODUCT} AS product FROM unnest(${unseen(words, 'text[]')}) word, LATERAL (
      SELECT * FROM products
      WHERE tenant_id = ${unseen(tenantId)} AND sort_name >= word AND sort_name < word || '!'
      ORDER BY sort_name LIMIT ${MOST_OF_A_BRAND}) p`),
  );
  return rows.map(row => row.product);
};
