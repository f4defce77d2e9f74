import { catalogueFor } from '../../catalogue/products/catalogueFor.js';
import { listProducts } from '../../stock/productStock/readProducts.js';
import { readBoughtIds } from './queries.js';

const MOST_BOUGHT = 50;
const BEST_SELLERS = 40;

const findBoughtBefore = async (person, catalogue) => {
  const ids = await readBoughtIds(person, catalogue.tenantId, MOST_BOUGHT);
  const { items } = await listProducts(catalogue, { ids, limit: MOST_BOUGHT });
  return items.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
};

// Prescription medicines are never promoted, however well they sell.
const findPopular = async catalogue => {
  const search = { sort: 'top', rxRequired: false, limit: BEST_SELLERS };
  const { items } = await listProducts(catalogue, search);
  return items.filter(product => product.availability !== 'out');
};

export const readShopFront = async (person, branchId) => {
  const catalogue = await catalogueFor({ person }, branchId);
  const [boughtBefore, popular] = await Promise.all([
    findBoughtBefore(person, catalogue),
    findPopular(catalogue),
  ]);
  return { boughtBefore, popular };
};
