import { unitsOf } from '../stock/quantity.js';
import { supplyOf } from './suppliedLines.js';

/** An order's line as prescriptions and the safety checks count it: the product given, in units. */
export const drawOf = line => {
  const supply = supplyOf(line);
  return {
    orderLineId: line.id,
    productId: supply.productId,
    prescriptionItemId: line.prescriptionItemId ?? undefined,
    units: unitsOf(supply, supply.packSize),
  };
};
