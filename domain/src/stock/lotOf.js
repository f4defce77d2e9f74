import { Refusal } from '../errors.js';
import { hasLots, isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';

/** The `{batchNo, expiry}` under which a line of a product is booked. `path` leads to the line's fields, as 'lines.0.' does. */
export const lotOf = (product, { batchNo, expiry }, path = '') => {
  if (isService(product)) {
    throw new Refusal(
      'stock.notKept',
      { name: productLabel(product) },
      { field: `${path}productId` },
    );
  }
  if (!hasLots(product)) {
    return { batchNo: null, expiry: null };
  }
  if (!batchNo || !expiry) {
    const field = `${path}${batchNo ? 'expiry' : 'batchNo'}`;
    throw new Refusal('stock.lotNeeded', { name: productLabel(product) }, { field });
  }
  return { batchNo, expiry };
};
