import { queryRow, sql } from '../../db/query.js';

/**
 * Records what a member of staff did. `action` is 'entity.verb', and `details` fill its sentence in the log.
 * Audit rows outlive accounts, so `details` never name a customer.
 */
export const audit = async (staff, action, { id, branchId }, details = {}) => {
  await queryRow(sql`
    INSERT INTO audit_logs (tenant_id, branch_id, actor_id, action, entity, entity_id, details)
    VALUES (${staff.tenantId}, ${branchId}, ${staff.id}, ${action}, ${action.split('.')[0]}, ${id}, ${JSON.stringify(details)})`);
};
