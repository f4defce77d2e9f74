import { COST_PLACES } from '../money.js';
import { isNothing, quantityOf, unitsOf } from '../stock/quantity.js';
import { partOf } from './partOf.js';

const returnsOf = ({ items, allocations }, line) => {
  const isItsProduct = ({ productId }) => productId === line.productId;
  const { packSize } = items.find(isItsProduct);
  const toPlace = quantityOf(line);

  return allocations.filter(isItsProduct).flatMap(allocation => {
    const returned = { qty: allocation.returnedQty, looseQty: allocation.returnedLooseQty };
    const back = {
      qty: Math.min(toPlace.qty, allocation.qty - returned.qty),
      looseQty: Math.min(toPlace.looseQty, allocation.looseQty - returned.looseQty),
    };
    toPlace.qty -= back.qty;
    toPlace.looseQty -= back.looseQty;

    const [before, size, whole] = [returned, back, allocation].map(part => unitsOf(part, packSize));
    const value = partOf(allocation.value, { before, size, whole }, COST_PLACES);
    return isNothing(back) ? [] : { productId: line.productId, allocation, ...back, value };
  });
};

/** Shares a refund's lines over the sale's allocations. Each part takes back the `value` that it left with. */
export const planReturns = (sale, lines) => lines.flatMap(line => returnsOf(sale, line));
