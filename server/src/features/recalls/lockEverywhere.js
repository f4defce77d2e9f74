import { Branch } from '../../db/models/Branch.js';
import { publishStock } from '../inventory/publishStock.js';
import { lockStock } from '../stock/lockStock.js';

export const allBranchesOf = ({ tenantId }) =>
  Branch.findAll({ where: { tenantId }, order: ['id'] });

/** Locks a product at each of the branches, whose tablets refresh at the commit. */
export const lockEverywhere = async (branches, productId) => {
  for (const branch of branches) {
    await lockStock(branch, [productId]);
    await publishStock(branch.id, 'recall');
  }
};
