import { Branch } from '../../../db/models/index.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { publishStock } from '../../stock/ledger/publishStock.js';

export const allBranchesOf = ({ tenantId }) =>
  Branch.findAll({ where: { tenantId }, order: ['id'] });

/** Locks a product at each of the branches, whose tablets refresh at the commit. */
export const lockEverywhere = async (branches, productId) => {
  for (const branch of branches) {
    await lockStock(branch, [productId]);
    await publishStock(branch.id, 'recall');
  }
};
