import { APPROVER_ROLES } from '@ambervial/domain/sales/approvals';
import { Membership } from '../../../db/models/index.js';
import { audit } from '../audit/audit.js';

export const auditWrongApprovalPin = (staff, branch, { id, staffName: name }) =>
  audit(staff, 'membership.wrongApprovalPin', { id, branchId: branch.id }, { name });

/** A PIN that is guessed at the idle lock also approves, so each pharmacy where it does hears of the try. */
export const auditWrongUnlockPin = async profileId => {
  const roles = await Membership.findAll({
    where: { profileId, active: true, role: APPROVER_ROLES },
    order: ['createdAt'],
  });
  const isFirstInItsPharmacy = role =>
    role === roles.find(({ tenantId }) => tenantId === role.tenantId);

  for (const role of roles.filter(isFirstInItsPharmacy)) {
    await audit(role, 'membership.wrongUnlockPin', role);
  }
};
