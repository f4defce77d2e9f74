import { AuditLog } from '../../../db/models/index.js';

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
