import { Refusal } from '../errors.js';
import { hasLots, isService } from '../products/kinds.js';

/**
 * What an entry shows about a product that was never stocked, where no column says it.
 * A prescription medicine is never taken to have no expiry.
 */
export const impliedKind = ({ details, lots }, { rxRequired, packSize, tracking }) => {
  const neverExpires = lots.length > 0 && lots.every(lot => !lot.expiry);
  const showsLoose = details.loosePrice > 0 || lots.some(lot => lot.looseQty);
  return {
    ...(neverExpires && tracking === 'lot' && !rxRequired && { tracking: 'count' }),
    ...(showsLoose && packSize > 1 && { sellLoose: true }),
  };
};

/** An entry's lots as the product's stock is kept. */
export const lotsAsKept = (lots, product) => {
  if (isService(product)) {
    return [];
  }
  if (product.packSize === 1 && lots.some(lot => lot.looseQty)) {
    throw new Refusal('imports.looseNeedsPack', {}, { field: 'packSize' });
  }
  if (!hasLots(product)) {
    return lots.map(lot => ({ ...lot, batchNo: null, expiry: null, hasMadeUpLot: true }));
  }
  if (lots.some(lot => !lot.expiry)) {
    throw new Refusal('imports.keptByLot', {}, { field: 'expiry' });
  }
  return lots;
};

/** `before` is the known product, or the defaults for a new one. */
export const kindNotes = (entry, product, arriving, before) =>
  [
    !entry.details.tracking && product.tracking !== (before.tracking ?? 'lot') && 'neverExpires',
    product.tracking === 'count' && entry.lots.some(lot => !lot.hasMadeUpLot) && 'lotLeftOut',
    product.controlled && !before.controlled && 'controlled',
    isService(product) && entry.lots.length > 0 && 'serviceStock',
    !product.sellLoose && arriving.some(lot => lot.looseQty) && 'notSoldLoose',
  ]
    .filter(Boolean)
    .map(note => ({ code: `imports.note.${note}` }));
