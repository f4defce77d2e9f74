import { queryRows, sql } from '../../../db/query.js';

/** A branch's registers, the open ones first. `difference` is what the last count found and no entry has explained since. */
export const readRegisters = ({ id: branchId, tenantId }) =>
  queryRows(sql`
    SELECT p.id, p.name, p.strength, p.form, p.pack_size, p.controlled,
      coalesce(latest.balance, 0)::float8 AS balance, counted.at AS checked_at,
      coalesce(sign(counted.difference) * greatest(abs(counted.difference) - explained.units, 0), 0)::float8 AS difference
    FROM products p
    LEFT JOIN LATERAL (
      SELECT balance FROM register_entries WHERE branch_id = ${branchId} AND product_id = p.id ORDER BY number DESC LIMIT 1
    ) latest ON true
    LEFT JOIN LATERAL (
      SELECT number, at, counted_units - balance AS difference FROM register_entries
      WHERE branch_id = ${branchId} AND product_id = p.id AND counted_units IS NOT NULL ORDER BY number DESC LIMIT 1
    ) counted ON true
    LEFT JOIN LATERAL (
      SELECT coalesce(sum(abs(units)), 0) AS units FROM register_entries
      WHERE counted.difference <> 0 AND branch_id = ${branchId} AND product_id = p.id AND number > counted.number
        AND kind IN ('correction', 'damaged', 'expired', 'missing', 'found') AND sign(units) = sign(counted.difference)
    ) explained ON true
    WHERE p.id IN (SELECT product_id FROM registered_products(${tenantId}))
      AND (p.controlled AND NOT p.archived OR latest.balance IS NOT NULL)
    ORDER BY NOT p.controlled, p.sort_name, p.id`);
