import { queryRows, sql } from '../../../db/query.js';

/** It asks for the next entry in the index's order, or PostgreSQL may read every entry for each branch that has none. */
export const findPartiesWithEntries = ({ tenantId }, parties) =>
  queryRows(sql`
    SELECT DISTINCT wanted AS party FROM unnest(${parties}::text[]) wanted, branches b, LATERAL (
      SELECT party, branch_id FROM balance_entries WHERE party <> 'supplier' AND (party, branch_id) >= (wanted, b.id)
      ORDER BY party, branch_id LIMIT 1
    ) entry
    WHERE b.tenant_id = ${tenantId} AND entry.party = wanted AND entry.branch_id = b.id ORDER BY 1`);
