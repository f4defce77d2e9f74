import { branchOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { availabilityOf } from '@ambervial/domain/products/availabilityOf';
import { findListedBranch } from '../../pharmacy/directory/listedBranches.js';

const forCustomer = ({
  onHand,
  reserved,
  sellable,
  unsellableReason,
  nextExpiry,
  sku,
  orderMultiple,
  archived,
  ...product
}) => ({
  ...product,
  availability: availabilityOf(sellable),
});

/** Whose products a caller reads, the branch whose stock goes with them, and `show`, which hides what is not theirs to see. */
export const catalogueFor = async ({ person, staff }, branchId) => {
  if (staff) {
    const hasBranch = branchId || staff.branches.length === 1;
    return {
      tenantId: staff.tenantId,
      branch: hasBranch ? branchOf(staff, branchId) : undefined,
      seesArchived: true,
      show: product => product,
    };
  }
  const chosenId = branchId ?? person.homeBranchId;
  if (!chosenId) {
    throw new Refusal('validation.branchRequired', {}, { field: 'branchId' });
  }
  const branch = await findListedBranch(chosenId);
  return { tenantId: branch.tenantId, branch, seesArchived: false, show: forCustomer };
};
