import { found, Refusal } from '@ambervial/domain/errors';
import { refuseControlled } from '@ambervial/domain/register/refuseControlled';
import { termsOf } from '@ambervial/domain/sales/termsOf';

/** Gives today's terms to a Map from product id to quantity, from the products that `lockStock` read. */
export const cartLines = (wanted, stock, currency) =>
  [...wanted].map(([productId, quantity]) => {
    const product = found(stock.get(productId).product);
    const terms = termsOf(product, currency);
    if (product.archived) {
      throw new Refusal('sales.archived', { name: terms.name });
    }
    refuseControlled(product);
    if (quantity.looseQty > 0 && !product.sellLoose) {
      throw new Refusal('sales.notSoldLoose', { name: terms.name }, { details: { productId } });
    }
    return { ...terms, ...quantity, rxRequired: product.rxRequired };
  });
