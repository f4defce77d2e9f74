import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { announce } from '../../../facts.js';
import { takeStep } from '../core/takeStep.js';

/** Closes a locked order as supplied, and gives the lines for its sale. */
export const completeOrder = async (staff, order, step) => {
  const lines = suppliedLines(order);
  await takeStep(order, step, { staff });
  await announce('orderCompleted', { order, lines });
  return lines;
};
