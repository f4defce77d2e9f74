import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { supplyMedicines } from '../refills/supplyMedicines.js';
import { takeStep } from './takeStep.js';

/** Closes a locked order as supplied, and gives the lines for its sale. */
export const completeOrder = async (staff, order, step) => {
  const lines = suppliedLines(order);
  await takeStep(order, step, { staff });
  await supplyMedicines(order, lines);
  return lines;
};
