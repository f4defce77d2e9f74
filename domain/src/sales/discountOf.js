import { sumOf } from '../money.js';
import { grossOf } from './priceSale.js';

/** A cart's discount. An amount lapses once it exceeds the subtotal, or the products in `discountFor` have all gone. */
export const discountOf = ({ lines, discount, discountPercent, discountFor }, currency) => {
  const stillFits =
    discount &&
    lines.some(line => discountFor?.includes(line.productId) ?? true) &&
    sumOf(lines.map(line => grossOf(line, currency))).gte(discount);
  return stillFits ? { discount } : { discountPercent };
};
