import { Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { readStock } from '../../stock/ledger/readStock.js';

/** What the Dispense screen needs to work out boxes, lots and prices as the pharmacist types. */
export const listShelves = async (branch, productIds) => {
  const products = await Product.ofTenant(branch).findAll({ where: { id: productIds }, raw: true });
  const stock = await readStock(branch, productIds, { onHand: true });
  return wholeList(products.map(product => ({ ...stock.get(product.id), product })));
};
