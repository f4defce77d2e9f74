import { branchOf } from '@ambervial/domain/branchReach';
import { NotAllowed } from '@ambervial/domain/errors';
import { raw, sql, when } from '../../../db/query.js';

// An admin of one branch reaches that branch's rows only, and not those that hold for all branches.

export const withinReach = ({ tenantId, branchId }) => ({
  tenantId,
  ...(branchId && { branchId }),
});

export const isWithinReach = ({ tenantId, branchId }, alias) =>
  sql`${raw(alias)}.tenant_id = ${tenantId} ${when(branchId, sql`AND ${raw(alias)}.branch_id = ${branchId}`)}`;

/** The branch that a role is given for, where null means all. Left out, it is the admin's own reach. */
export const grantableBranchId = (staff, branchId = staff.branchId) => {
  if (!branchId && staff.branchId) {
    throw new NotAllowed();
  }
  return branchId && branchOf(staff, branchId).id;
};
