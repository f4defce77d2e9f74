import { toCost, toMoney } from '../money.js';
import { productLabel } from '../products/productLabel.js';

/** What a line of a cart, an order or a sale keeps of its product, so that later changes leave its price alone. */
export const termsOf = (product, currency) => ({
  productId: product.id,
  name: productLabel(product),
  packSize: product.packSize,
  unitPrice: toMoney(product.price, currency),
  loosePrice: product.loosePrice ? toCost(product.loosePrice, currency) : null,
  taxRate: product.taxRate,
});
