import { PrescriptionItem } from '../../../db/models/index.js';

/** Has a branch owe the next supply of items that it has none of. */
export const promiseSupplies = async (branch, itemIds) => {
  if (itemIds.length > 0) {
    await PrescriptionItem.update(
      { owingBranchId: branch.id, promisedAt: new Date() },
      { where: { id: itemIds } },
    );
  }
};
