import { withShortfalls } from '@ambervial/domain/orders/offer';
import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { reserveLines } from '../../stock/ledger/reservations.js';
import { saveLines } from './saveLines.js';

/** Reserves what it can of a locked order and records any shortfall. Gives `{lines, fellShort}`. */
export const reserveOrder = async order => {
  const held = await reserveLines(order.branch, order.id, suppliedLines(order));
  const lines = withShortfalls(order.lines, held);
  const fellShort = lines.some((line, index) => line !== order.lines[index]);
  if (fellShort) {
    await saveLines(order, lines);
  }
  return { lines, fellShort };
};
