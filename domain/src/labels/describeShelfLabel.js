import { packLabel } from '../products/packLabel.js';
import { productLabel } from '../products/productLabel.js';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const describeShelfLabel = (product, { pricesIncludeTax }, t, format) => ({
  name: productLabel(product),
  detail: joined(packLabel(product), product.shelf),
  price: format.money(product.price),
  priceNote: joined(
    product.sellLoose &&
      product.loosePrice &&
      t('printing.shelf.loose', { price: format.unitCost(product.loosePrice) }),
    !pricesIncludeTax && Number(product.taxRate) > 0 && t('printing.shelf.plusTax'),
  ),
  barcode: product.barcode,
});
