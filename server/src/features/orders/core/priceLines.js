import { found, Refusal } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { Product } from '../../../db/models/index.js';

/** Gives `{productId, qty}` lines today's name, price, tax and need for a prescription. */
export const priceLines = async ({ tenantId, currency }, wanted) => {
  const products = await Product.findAll({
    where: { tenantId, id: wanted.map(line => line.productId) },
    raw: true,
  });

  return wanted.map(({ id, productId, qty }, position) => {
    const product = found(products.find(candidate => candidate.id === productId));
    const name = productLabel(product);
    if (product.archived) {
      throw new Refusal('orders.refusal.notSold', { name }, { details: { productId } });
    }
    return {
      id,
      position,
      productId,
      name,
      qty,
      unitPrice: toMoney(product.price, currency),
      taxRate: product.taxRate,
      reviewStatus: product.rxRequired ? 'pending' : 'not_needed',
    };
  });
};
