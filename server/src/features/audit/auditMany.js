import { queryRows, sql } from '../../db/query.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';

/** `audit` for many `{action, id, details}` that belong to no branch, in one statement. */
export const auditMany = (staff, records) =>
  queryRows(sql`
    INSERT INTO audit_logs (tenant_id, actor_id, action, entity, entity_id, details)
    SELECT ${staff.tenantId}, ${staff.id}, action, split_part(action, '.', 1), id, details
    FROM ${rowsAsTable('given', records, { action: 'text', id: 'uuid', details: 'jsonb' })}`);
