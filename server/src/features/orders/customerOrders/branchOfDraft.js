import { Refusal } from '@ambervial/domain/errors';
import { queryRow, sql } from '../../../db/query.js';
import { listedBranches } from '../../pharmacy/directory/listedBranches.js';

export const branchOfDraft = async ({ branchId }) => {
  const branch = await queryRow(sql`${listedBranches} AND b.id = ${branchId}`);
  if (!branch) {
    throw new Refusal('orders.refusal.noOrders');
  }
  return branch;
};
