import Big from 'big.js';
import { COST_PLACES } from '../money.js';
import { amount } from '../schemas/fields.js';
import { returnLineSchema } from '../schemas/suppliers.js';
import { unitsOf } from '../stock/quantity.js';
import { creditFor } from './creditFor.js';

const valued = ({ batch, ...typed }) => {
  const units = unitsOf(returnLineSchema.safeParse(typed).data ?? {}, batch.packSize);
  const value = Big(batch.value)
    .times(units)
    .div(unitsOf(batch, batch.packSize))
    .round(COST_PLACES);
  return { value, taxRate: batch.taxRate };
};

/** The credit for a return as it is being typed, whose lines each hold their `batch`. */
export const expectedCredit = ({ lines, credit }, currency) =>
  amount.safeParse(credit).data ?? creditFor({ lines: lines.map(valued) }, currency).total;
