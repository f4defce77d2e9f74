import { found, Refusal } from './errors.js';

/** The branch that a staff call acts on. Its id may be left out by someone who reaches only one. */
export const branchOf = (staff, branchId) => {
  if (!branchId && staff.branches.length > 1) {
    throw new Refusal('validation.branchRequired', {}, { field: 'branchId' });
  }
  return found(staff.branches.find(branch => !branchId || branch.id === branchId));
};

/** The branches to scope a query by: the one asked for, or all that the membership reaches. */
export const branchesOf = (staff, branchId) =>
  branchId ? [branchOf(staff, branchId)] : staff.branches;

export const branchIdsOf = (staff, branchId) =>
  branchesOf(staff, branchId).map(branch => branch.id);
