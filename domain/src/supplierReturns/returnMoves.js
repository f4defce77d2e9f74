import { Conflict, Refusal } from '../errors.js';
import { planAdjustment, removalOf } from '../stock/adjustments.js';
import { quarantinedOf, unquarantinedOf } from '../stock/batchParts.js';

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

/** The moves that take a line's `move` away again. A box that it opened is whole, unless units have left it since. */
export const movesBack = (batch, line, move) => {
  if (line.looseQty > 0 && line.packSize !== batch.packSize) {
    throw new Conflict('suppliers.productChanged');
  }
  const change = {
    qty: move.delta,
    looseQty: move.looseDelta,
    quarantinedQty: move.quarantineDelta,
    quarantinedLooseQty: move.quarantineLooseDelta,
  };
  return [
    { ...removalOf(batch, unquarantinedOf(change)), value: line.value },
    { ...removalOf(batch, quarantinedOf(change), true), value: '0' },
  ];
};
