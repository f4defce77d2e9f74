import { branchOf } from '@ambervial/domain/branchReach';
import { NotAllowed } from '@ambervial/domain/errors';

// An admin of one branch reaches that branch's rows only, and not those that hold for all branches.

export const withinReach = ({ tenantId, branchId }) => ({
  tenantId,
  ...(branchId && { branchId }),
});

/** The branch that a role is given for, where null means all. Left out, it is the admin's own reach. */
export const grantableBranchId = (staff, branchId = staff.branchId) => {
  if (!branchId && staff.branchId) {
    throw new NotAllowed();
  }
  return branchId && branchOf(staff, branchId).id;
};
