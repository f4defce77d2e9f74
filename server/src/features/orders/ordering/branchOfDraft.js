import { Refusal } from '@ambervial/domain/errors';
import { findListedBranches } from '../../pharmacy/directory/listedBranches.js';

export const branchOfDraft = async ({ branchId }) => {
  const [branch] = await findListedBranches({ id: branchId });
  if (!branch) {
    throw new Refusal('orders.refusal.noOrders');
  }
  return branch;
};
