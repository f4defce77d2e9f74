import { Conflict } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { isNothing } from './quantity.js';

/**
 * Why a product's pack size or tracking cannot change from `before` to `after` yet, if anything.
 * Its `holdings` are quantities, each with a `branchName` and a `place`: 'shelf', 'order' or 'transfer'.
 * One whose place is 'prescription' marks an order whose boxes were worked out from prescribed units.
 */
export const obstacleTo = ({ before, after }, holdings) => {
  const refusalOf = (field, code, holding) =>
    holding && before[field] !== after[field]
      ? new Conflict(
          code,
          { name: productLabel(before), branch: holding.branchName, context: holding.place },
          { field },
        )
      : undefined;

  return (
    refusalOf(
      'tracking',
      'stock.stillHeld',
      holdings.find(held => !isNothing(held)),
    ) ??
    refusalOf(
      'packSize',
      'stock.boxOpen',
      holdings.find(held => held.looseQty > 0),
    ) ??
    refusalOf(
      'packSize',
      'stock.countedOut',
      holdings.find(held => held.place === 'prescription'),
    )
  );
};
