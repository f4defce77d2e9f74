import { prepared, queryRows, sql, unseen } from '../../../db/query.js';

const MOST_PRESCRIBERS = 8;

const PRODUCT = sql`to_jsonb(p) - 'search' || jsonb_build_object('genericName', generic_name, 'packSize', pack_size)`;

const itemsWhere = (condition, today) =>
  queryRows(
    prepared(sql`
    SELECT s.*, i.position, i.units, i.repeats, i.days_supply, i.regimen, i.is_course, i.directions, i.cancelled,
      f.prescriber, f.issued_on, f.valid_until, f.version,
      (SELECT ${PRODUCT} FROM products p WHERE id = s.product_id) AS product,
      (SELECT ${PRODUCT} FROM products p WHERE NOT archived AND id = (
        SELECT nullif(product_id, s.product_id) FROM order_supplies() WHERE prescription_item_id = s.id
        ORDER BY ordered_at DESC LIMIT 1)) AS last_substitute
    FROM prescription_item_states(${today}) s
      JOIN prescription_items i ON i.id = s.id JOIN filed_prescriptions f ON f.id = s.prescription_id
    WHERE ${condition} ORDER BY i.cancelled, i.position`),
  );

export const queryItems = (ids, today) =>
  itemsWhere(sql`s.id = ANY(${unseen(ids, 'uuid[]')}::uuid[])`, today);

export const queryItemsOf = (prescriptionIds, today) =>
  itemsWhere(sql`s.prescription_id = ANY(${unseen(prescriptionIds, 'uuid[]')}::uuid[])`, today);

// Dots and hyphens part words, and an apostrophe does not.
const spaced = name => sql`translate(folded(${name}), '.-''', '  ')`;

/** The prescribers with a word that starts with each typed one, the last used first. It hops along the index, from name to name. */
export const searchPrescribers = ({ tenantId }, typed) => {
  const firstAfter = name => sql`
    SELECT prescriber, created_at FROM filed_prescriptions WHERE tenant_id = ${tenantId} AND prescriber > ${name}
    ORDER BY prescriber, created_at DESC LIMIT 1`;
  return queryRows(sql`
    WITH RECURSIVE known AS (
      (${firstAfter('')}) UNION ALL SELECT next.* FROM known, LATERAL (${firstAfter(sql`known.prescriber`)}) next)
    SELECT prescriber AS name FROM (SELECT * FROM known ORDER BY created_at DESC OFFSET 0) latest
    WHERE ' ' || ${spaced(sql`prescriber`)} LIKE ALL(
      ARRAY(SELECT '% ' || word || '%' FROM unnest(name_words(${spaced(typed ?? '')})) word))
    ORDER BY created_at DESC LIMIT ${MOST_PRESCRIBERS}`);
};
