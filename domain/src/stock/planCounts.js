import Big from 'big.js';
import { COST_PLACES, sumOf } from '../money.js';
import { comparableLot } from './isSameLot.js';
import { isNothing, splitUnits, sumQuantities, unitsOf } from './quantity.js';
import { valueAtCost } from './valueAtCost.js';

/** What tells one lot of a product from another on the shelf. Goods without a lot sort last. */
export const lotKey = ({ batchNo, expiry }) =>
  `${expiry ?? 'none'} ${comparableLot(batchNo) ?? ''}`;

export const changeToLot = lot => ({ qty: lot.changeQty, looseQty: lot.changeLooseQty });

/** Units outside quarantine go first, and what comes out of a quarantined pack stays in quarantine. */
const moveIn = (batch, delta, looseDelta) => {
  const quarantineDelta = Math.min(batch.qty + delta - batch.quarantinedQty, 0);
  const unpacked = Math.min(Math.abs(quarantineDelta) * batch.packSize, Math.max(looseDelta, 0));
  const quarantineLooseDelta = Math.min(
    batch.looseQty + looseDelta - batch.quarantinedLooseQty,
    unpacked,
  );
  return { batch, batchId: batch.id, delta, looseDelta, quarantineDelta, quarantineLooseDelta };
};

/** Loose units that are over come out of the packs that are short, so a pack that was only opened loses nothing. */
const planLot = (lot, batches) => {
  let { qty, looseQty } = changeToLot(lot);
  const losses = batches.flatMap(batch => {
    const packs = Math.min(Math.max(-qty, 0), batch.qty);
    const loose = Math.max(Math.min(looseQty, packs * batch.packSize), -batch.looseQty);
    qty += packs;
    looseQty -= loose;
    return packs || loose ? moveIn(batch, -packs, loose) : [];
  });
  const over = { qty: Math.max(qty, 0), looseQty: Math.max(looseQty, 0) };
  const home = batches.find(batch => Big(batch.costPrice).eq(lot.costPrice)) ?? batches.at(-1);
  const gain = { ...lot, ...over, batchId: home?.id, costPrice: (home ?? lot).costPrice };
  return { losses, gains: isNothing(over) ? [] : [gain] };
};

/** Turns each lot's change into `gains` to book in and `losses` to move out of `batchesOf(productId)`. */
export const planCounts = (lots, batchesOf) => {
  const plans = lots.map(lot =>
    planLot(
      lot,
      batchesOf(lot.productId).filter(batch => lotKey(batch) === lotKey(lot)),
    ),
  );
  return { gains: plans.flatMap(plan => plan.gains), losses: plans.flatMap(plan => plan.losses) };
};

const shareOfValue = ({ batch, delta, looseDelta }) =>
  Big(batch.value)
    .times(unitsOf({ qty: delta, looseQty: looseDelta }, batch.packSize))
    .div(unitsOf(batch, batch.packSize))
    .round(COST_PLACES);

/** What the ledger books for a plan: a loss takes its share of its batch's value, and a gain comes in at cost. */
export const valueOfPlan = ({ gains, losses }) =>
  sumOf([...gains.map(valueAtCost), ...losses.map(shareOfValue)]).toFixed(COST_PLACES);

/** Sums up the lots that a stocktake changes. `differences` is the number of their products. */
export const totalChanges = lots => {
  const totalOf = sign =>
    sumQuantities(
      lots.map(lot =>
        splitUnits(Math.max(sign * unitsOf(changeToLot(lot), lot.packSize), 0), lot.packSize),
      ),
    );
  const [over, short] = [1, -1].map(totalOf);
  return {
    differences: new Set(lots.map(lot => lot.productId)).size,
    overQty: over.qty,
    overLooseQty: over.looseQty,
    shortQty: short.qty,
    shortLooseQty: short.looseQty,
  };
};
