import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';

/** Keeps a controlled product out of a cart, where a sign-off would be all that it had. */
export const refuseControlled = product => {
  if (product.controlled) {
    throw new Refusal('register.refusal.needsPrescription', { name: productLabel(product) });
  }
};
