import { AuditLog } from '../../../db/models/index.js';
import { sql, when } from '../../../db/query.js';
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
 * Records what a member of staff did, as entries `{action, id, branchId, details}`. An entry with an `actorId` is that
 * colleague's doing. `action` is 'entity.verb', and `details` fill its sentence in the log.
 * Audit rows outlive accounts, so `details` never name a customer.
 */
export const auditAll = async (staff, entries) => {
  await AuditLog.bulkCreate(
    entries.map(({ action, id, branchId, details = {}, actorId }) => ({
      tenantId: staff.tenantId,
      branchId,
      actorId: actorId ?? staff.id,
      action,
      entity: action.split('.')[0],
      entityId: id,
      details,
    })),
    { returning: false },
  );
};

export const audit = (staff, action, { id, branchId }, details) =>
  auditAll(staff, [{ action, id, branchId, details }]);
