import { Conflict, found, Refusal } from '../errors.js';
import { withSubstitute } from '../orders/suppliedLines.js';
import { productLabel } from '../products/productLabel.js';
import { termsOf } from '../sales/termsOf.js';
import { splitUnits } from '../stock/quantity.js';
import { refuseMismatch } from './generics.js';
import { supplyFromShelf } from './supplyFromShelf.js';

const checkProduct = (product, prescribed) => {
  refuseMismatch(prescribed, product);
  if (product.archived) {
    throw new Refusal('orders.refusal.notSold', { name: productLabel(product) });
  }
};

const checkSeen = ({ item, seen }, unitsNow) => {
  const isAsSeen = (name, value) => (seen?.[name] ?? value) === value;
  if (!isAsSeen('unitsLeft', item.unitsLeft) || !isAsSeen('version', item.version)) {
    throw new Conflict('prescriptions.refusal.itemChanged', { name: item.name });
  }
  if (!isAsSeen('unitsNow', unitsNow)) {
    throw new Conflict('prescriptions.refusal.stockChanged', { name: item.name, unitsNow });
  }
};

/** The order line for a draw on an item: as many of its units as `stock`, a Map of shelves by product id, has. */
export const dispensedLine = (draw, stock, currency) => {
  const { item, units, productId } = draw;
  const shelf = stock.get(productId);
  const product = found(shelf.product);
  const { product: prescribed } = stock.get(item.productId);
  checkProduct(product, prescribed);
  const { unitsNow, ...quantity } = supplyFromShelf(shelf, units);
  checkSeen(draw, unitsNow);

  const given = { ...termsOf(product, currency), ...quantity };
  const line = { prescriptionItemId: item.id, unitsNow };
  if (productId === item.productId) {
    return { ...line, ...given, reviewStatus: 'approved' };
  }
  const asWritten = {
    ...termsOf(prescribed, currency),
    ...splitUnits(unitsNow, prescribed.packSize),
  };
  return withSubstitute({ ...line, ...asWritten, reviewStatus: 'substitute_offered' }, given);
};
