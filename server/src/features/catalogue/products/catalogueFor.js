import { branchOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { findListedBranch } from '../../pharmacy/directory/listedBranches.js';

/** Whose products a caller reads, and at which branch. Staff of several branches who name none get no `branch`. */
export const catalogueFor = async ({ person, staff }, branchId) => {
  if (staff) {
    const hasBranch = branchId || staff.branches.length === 1;
    const branch = hasBranch ? branchOf(staff, branchId) : undefined;
    return { tenantId: staff.tenantId, branch, isForStaff: true };
  }
  const chosenId = branchId ?? person.homeBranchId;
  if (!chosenId) {
    throw new Refusal('validation.branchRequired', {}, { field: 'branchId' });
  }
  const branch = await findListedBranch(chosenId);
  return { tenantId: branch.tenantId, branch, isForStaff: false };
};
