import { Branch } from '../../../db/models/index.js';
import { lockProducts } from './queries.js';
import { readStock } from './readStock.js';

/**
 * Locks products at a branch until commit, always in one order so that two carts cannot deadlock.
 * Gives what `readStock` does, with each `product` unless it is another pharmacy's.
 */
export const lockStock = async (branch, productIds, options) => {
  const products = await lockProducts(branch.id, productIds);
  // A statement of its own: only one that starts after the wait sees what the last lock holder did.
  const stock = await readStock(branch, productIds, options);
  for (const product of products) {
    stock.get(product.id).product = product;
  }
  return stock;
};

/** Locks products at all of the pharmacy's branches, and gives the branches. */
export const lockEverywhere = async (staff, productIds) => {
  const branches = await Branch.ofTenant(staff).findAll({ order: ['id'] });
  for (const branch of branches) {
    await lockProducts(branch.id, productIds);
  }
  return branches;
};
