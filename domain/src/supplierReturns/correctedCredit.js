import Big from 'big.js';
import { COST_PLACES } from '../money.js';
import { packsOf } from '../procurement/priceDelivery.js';
import { valueAtCost } from '../stock/valueAtCost.js';
import { creditFor } from './creditFor.js';

const packCostOf = line => Big(line.value).div(packsOf(line));

const correctedLine = (line, pairs) => {
  const { before, after } = pairs.find(pair => pair.before?.batchId === line.batch.originId) ?? {};
  if (!after) {
    return line;
  }
  const costPrice = packCostOf(after);
  const value = costPrice.eq(packCostOf(before))
    ? line.value
    : valueAtCost({ ...line, costPrice }).toFixed(COST_PLACES);
  return { ...line, value, taxRate: after.taxRate };
};

/**
 * A return's credit note at the costs and tax that a delivery's corrected `pairs` of lines give it.
 * An agreed credit stays, unless the goods now cost less than that.
 */
export const correctedCredit = ({ lines: sent, agreedCredit }, pairs, currency) => {
  const lines = sent.map(line => correctedLine(line, pairs));
  const inFull = creditFor({ lines }, currency);
  return agreedCredit && Big(agreedCredit).lt(inFull.total)
    ? creditFor({ lines, credit: agreedCredit }, currency)
    : inFull;
};
