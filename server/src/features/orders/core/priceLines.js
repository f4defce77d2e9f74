import { found } from '@ambervial/domain/errors';
import { checkOrderable } from '@ambervial/domain/orders/checkOrderable';
import { termsOf } from '@ambervial/domain/sales/termsOf';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { Product } from '../../../db/models/index.js';

/** Gives `{productId, qty, looseQty}` lines today's name, pack size, prices, tax and need for a prescription. */
export const priceLines = async ({ tenantId, currency }, wanted) => {
  const products = await Product.findAll({
    where: { tenantId, id: wanted.map(line => line.productId) },
    raw: true,
  });

  return wanted.map((line, position) => {
    const product = found(products.find(({ id }) => id === line.productId));
    checkOrderable(product, line);
    return {
      id: line.id,
      position,
      ...termsOf(product, currency),
      ...quantityOf(line),
      prescriptionItemId: line.prescriptionItemId ?? null,
      reviewStatus: product.rxRequired || line.prescriptionItemId ? 'pending' : 'not_needed',
    };
  });
};
