import { queryRows, sql } from '../../../db/query.js';

export const findPartiesWithEntries = ({ tenantId }, parties) =>
  queryRows(sql`
    SELECT DISTINCT wanted AS party FROM unnest(${parties}::text[]) wanted, branches b, LATERAL (
      SELECT FROM balance_entries WHERE party = wanted AND party <> 'supplier' AND branch_id = b.id LIMIT 1
    ) entry
    WHERE b.tenant_id = ${tenantId} ORDER BY party`);
