import { Refusal } from '../errors.js';
import { removalOf } from '../stock/adjustments.js';
import { atMost, splitUnits, unitsOf } from '../stock/quantity.js';

export const unitsIn = batch => unitsOf(batch, batch.packSize);

const removalOfUnits = (batch, units, fromQuarantine) => {
  const { packSize } = batch;
  return removalOf(batch, atMost(splitUnits(units, packSize), batch, packSize), fromQuarantine);
};

const additionOfUnits = (batch, units) => {
  const { qty, looseQty } = splitUnits(units, batch.packSize);
  return { batchId: batch.id, delta: qty, looseDelta: looseQty };
};

/** What was set aside in quarantine is destroyed first. */
export const planDestruction = (batch, units) => {
  if (units > unitsIn(batch)) {
    throw new Refusal('stock.tooMany', { most: unitsIn(batch) }, { field: 'units' });
  }
  return removalOfUnits(batch, units, true);
};

/** Units that were meant for destruction do not go back on sale by themselves. */
export const planUndestroyed = (batch, units) => {
  const move = additionOfUnits(batch, units);
  return { ...move, quarantineDelta: move.delta, quarantineLooseDelta: move.looseDelta };
};

/** Books a count's signed `difference` on the first of the batches. What that one lacks comes off the next. */
export const planDifference = (batches, difference) => {
  if (batches.length === 0) {
    throw new Refusal('register.refusal.neverStocked');
  }
  if (difference > 0) {
    return [additionOfUnits(batches[0], difference)];
  }
  let missing = -difference;
  return batches.flatMap(batch => {
    const units = Math.min(missing, unitsIn(batch));
    missing -= units;
    return units > 0 ? removalOfUnits(batch, units) : [];
  });
};
