import { onAccountIn } from '../balances/debtsOf.js';
import { paymentsOf } from './cart.js';

export const patientIdOf = ({ patient, order }) => patient?.id ?? order?.patientId;

/** What the server said about a cart passing a credit limit, while its patient and its part on account are the same. */
export const overLimitOf = cart =>
  cart.overLimit &&
  cart.overLimit.patientId === patientIdOf(cart) &&
  onAccountIn(paymentsOf(cart)).eq(cart.overLimit.amount)
    ? cart.overLimit
    : undefined;
