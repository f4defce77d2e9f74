import { productLabel } from '@ambervial/domain/products/productLabel';
import Big from 'big.js';
import { announce } from '../../../facts.js';
import { publish } from '../../../realtime/publish.js';
import { publishPharmacyChange } from '../../pharmacy/settings/publishPharmacyChange.js';

// What the form and the import both do around a change of products.

const isSamePrice = (one, other) => (one && other ? Big(one).eq(other) : !one && !other);

/** When a product's price was last changed, once this change is saved. */
export const priceChangedAtAfter = (before, after) =>
  isSamePrice(before.price, after.price) && isSamePrice(before.loosePrice, after.loosePrice)
    ? before.priceChangedAt
    : new Date();

/** The `{action, details}` that the audit log keeps of a change to a product. */
export const auditedChanges = (before, after) => {
  const name = productLabel(after);
  return [
    !isSamePrice(before.price, after.price) && {
      action: 'product.repriced',
      details: { name, oldPrice: before.price, newPrice: after.price },
    },
    !isSamePrice(before.loosePrice, after.loosePrice) && {
      action: 'product.repricedLoose',
      details: { name, oldPrice: before.loosePrice, newPrice: after.loosePrice },
    },
    before.rxRequired !== after.rxRequired && {
      action: after.rxRequired ? 'product.rxRequired' : 'product.rxLifted',
      details: { name },
    },
    before.controlled !== after.controlled && {
      action: after.controlled ? 'product.controlled' : 'product.controlLifted',
      details: { name },
    },
    before.archived !== after.archived && {
      action: after.archived ? 'product.archived' : 'product.restored',
      details: { name },
    },
  ].filter(Boolean);
};

export const changesStockKeeping = ({ before, after }) =>
  before.packSize !== after.packSize || before.tracking !== after.tracking;

export const changesRegister = ({ before, after }) =>
  before.controlled !== after.controlled ||
  (after.controlled && before.packSize !== after.packSize);

/** Lets the stock follow, or refuse, those of the saved `{before, after}` that are now counted in another way. */
export const announceStockKeeping = async (staff, saved) => {
  const changes = saved.filter(changesStockKeeping);
  if (changes.length > 0) {
    await announce('stockKeepingChanged', { staff, changes });
  }
  if (saved.some(changesRegister)) {
    await announce('controlChanged', { staff, changes: saved.filter(changesRegister) });
  }
};

/** A pharmacy's first controlled product puts the register into its menu. A new product has no `before`. */
export const publishNewlyControlled = async (tenantId, saved) => {
  if (saved.some(({ before, after }) => after.controlled && !before?.controlled)) {
    await publishPharmacyChange(tenantId);
  }
};

export const publishProducts = tenantId =>
  publish({ type: 'product.updated' }, { tenantId, modules: ['pos', 'inventory'] });
