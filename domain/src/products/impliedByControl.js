import { Refusal } from '../errors.js';
import { isService } from './kinds.js';

const IMPLIED = { rxRequired: true, counterOnly: true };

/** The details that a product must have because it is controlled. */
export const impliedByControl = product => {
  if (product.controlled && isService(product)) {
    throw new Refusal('products.controlledService', {}, { field: 'tracking' });
  }
  return product.controlled ? IMPLIED : {};
};

export const refuseLoosenedControl = (product, changes) => {
  const field = Object.keys(IMPLIED).find(name => changes[name] === false);
  if (field && product.controlled && changes.controlled !== false) {
    throw new Refusal('products.staysControlled', {}, { field });
  }
};
