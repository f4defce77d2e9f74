import { prepared, queryRows, sql, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

const RECORD_TYPES = {
  actorId: 'uuid',
  action: 'text',
  id: 'uuid',
  branchId: 'uuid',
  details: 'jsonb',
};

/**
 * A statement that writes `{action, id, branchId, details}` records, as the doing of `staff` unless one has an `actorId`.
 * The fragment `moreDetails` adds what only the database knows yet.
 */
export const insertAudit = (staff, records, moreDetails) => sql`
  INSERT INTO audit_logs (tenant_id, branch_id, actor_id, action, entity, entity_id, details)
  SELECT ${staff.tenantId}, branch_id, coalesce(actor_id, ${staff.id}), action, split_part(action, '.', 1), id,
    details ${when(moreDetails, sql`|| ${moreDetails}`)}
  FROM ${rowsAsTable('given', records, RECORD_TYPES)}`;

/**
 * Records what a member of staff did. `action` is 'entity.verb', and `details` fill its sentence in the log.
 * Audit rows outlive accounts, so `details` never name a customer.
 */
export const audit = async (staff, action, { id, branchId }, details = {}) => {
  await queryRows(prepared(insertAudit(staff, [{ action, id, branchId, details }])));
};
