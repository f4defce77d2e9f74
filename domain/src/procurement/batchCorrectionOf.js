import Big from 'big.js';
import { COST_PLACES } from '../money.js';
import { packsOf } from './priceDelivery.js';

const changesLot = ({ before, after }) =>
  before.batchNo !== after.batchNo || before.expiry !== after.expiry;

const changesAmounts = ({ before, after }) =>
  packsOf(before) !== packsOf(after) || !Big(before.value).eq(after.value);

export const changesBatch = pair =>
  Boolean(pair.before) && (!pair.after || changesLot(pair) || changesAmounts(pair));

/**
 * What a line's batch should have been booked as. A batch from before deliveries were documents may hold other
 * arrivals too. Those stay as they are, so a line that gets another lot `splitsOff` into a new batch.
 */
export const batchCorrectionOf = (pair, { bookedQty, bookedValue }) => {
  const { before, after } = pair;
  const otherPacks = bookedQty - packsOf(before);
  const otherValue = Big(otherPacks > 0 ? bookedValue : before.value).minus(before.value);
  const holding = (packs, value) => ({
    qty: otherPacks + packs,
    value: otherValue.plus(value).toFixed(COST_PLACES),
  });

  const splitsOff = Boolean(after) && otherPacks > 0 && changesLot(pair);
  if (!after || splitsOff) {
    // What never came must not pass for the cost last paid.
    return { batchId: before.batchId, ...holding(0, 0), costPrice: '0', splitsOff };
  }
  return {
    batchId: before.batchId,
    batchNo: after.batchNo,
    expiry: after.expiry,
    ...(changesAmounts(pair) && holding(packsOf(after), after.value)),
  };
};
