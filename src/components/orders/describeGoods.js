import { describeQuantity } from '@ambervial/domain/stock/quantity';

/** "2 × Ibuprofen", or "Ibuprofen (1 box + 12)". */
export const describeGoods = ({ name, ...quantity }, t) => {
  const qty = describeQuantity(quantity, t);
  return quantity.looseQty > 0 ? `${name} (${qty})` : `${qty} × ${name}`;
};
