import Big from 'big.js';
import { COST_PLACES } from '../money.js';
import { unitsOf } from './quantity.js';

/** A quantity's value at a pack's cost. Only loose units need the `packSize`. */
export const valueAtCost = ({ qty, looseQty, packSize = 1, costPrice }) =>
  Big(costPrice).times(unitsOf({ qty, looseQty }, packSize)).div(packSize).round(COST_PLACES);
