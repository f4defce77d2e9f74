import { Refusal } from '../errors.js';
import { returnableOf } from '../sales/priceRefund.js';
import { quantityOf, unitsOf } from '../stock/quantity.js';

const CORRECTABLE = {
  supplied: ['units', 'address', 'prescriber', 'collectedBy', 'idChecked'],
  destroyed: ['units'],
  received: ['party', 'address'],
  sent_back: ['party', 'address'],
};

/** What a correction may put right in an entry. Any entry can be given a note. */
export const correctableIn = ({ kind }) => CORRECTABLE[kind] ?? [];

/** The correctable fields of an entry after its `corrections`, oldest first. `units` are those that left. */
export const asCorrected = (entry, corrections) => {
  const versions = [entry, ...corrections];
  const valueOf = field =>
    field === 'units'
      ? versions.reduce((left, { units }) => Math.max(left - units, 0), 0)
      : (versions.findLast(version => version[field] !== null) ?? entry)[field];
  return Object.fromEntries(correctableIn(entry).map(field => [field, valueOf(field)]));
};

export const refuseMoreThan = (entered, units) => {
  if (units > entered) {
    throw new Refusal('register.refusal.moreThanEntered', { entered }, { field: 'units' });
  }
};

/** The refund's line for `units` of a sale that never left. A sealed box comes back whole. */
export const neverSupplied = (sale, productId, units) => {
  const isOfProduct = line => line.productId === productId;
  const { packSize } = sale.items.find(isOfProduct);
  const sold = quantityOf(returnableOf(sale).find(isOfProduct) ?? {});
  if (units > unitsOf(sold, packSize)) {
    throw new Refusal('register.refusal.alreadyRefunded', {}, { field: 'units' });
  }
  const qty = Math.min(Math.floor(units / packSize), sold.qty);
  const looseQty = units - qty * packSize;
  if (looseQty > sold.looseQty) {
    throw new Refusal('register.refusal.soldAsBoxes', { packSize }, { field: 'units' });
  }
  return { productId, qty, looseQty };
};
