import { Conflict, Refusal } from '../errors.js';
import { moveTo, planAdjustment } from '../stock/adjustments.js';
import { quarantinedOf, unquarantinedOf } from '../stock/batchParts.js';
import { leftAfter } from '../stock/quantity.js';

/** The move that takes a return's line from its batch. A refusal names the line by its `position`. */
export const moveOut = (batch, line, position) => {
  try {
    return planAdjustment(batch, { ...line, kind: 'sent_back' });
  } catch (error) {
    throw error instanceof Refusal
      ? new Refusal(error.code, error.values, { field: `lines.${position}.${error.field}` })
      : error;
  }
};

/** The move that undoes a line's `move`. A box that it opened is whole again, unless its units have gone since. */
export const moveBack = (batch, line, move) => {
  if (line.looseQty > 0 && line.packSize !== batch.packSize) {
    throw new Conflict('suppliers.productChanged');
  }
  const change = {
    qty: move.delta,
    looseQty: move.looseDelta,
    quarantinedQty: move.quarantineDelta,
    quarantinedLooseQty: move.quarantineLooseDelta,
  };
  const [outside, inside] = [unquarantinedOf, quarantinedOf].map(partOf =>
    leftAfter(partOf(batch), partOf(change), batch.packSize),
  );
  return { ...moveTo(batch, outside, inside), value: line.value };
};
