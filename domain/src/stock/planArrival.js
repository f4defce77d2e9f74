import Big from 'big.js';
import { found, Refusal } from '../errors.js';
import { sumOf } from '../money.js';

/** A transfer's lines, each with the `receivedQty` that was reported for it, or else all that was sent. */
export const planArrival = (lines, reported) => {
  const received = new Map(
    reported.map(({ batchId, receivedQty }, index) => {
      const { qty } = found(lines.find(line => line.batchId === batchId));
      if (receivedQty > qty) {
        throw new Refusal('stock.moreThanSent', { qty }, { field: `lines.${index}.receivedQty` });
      }
      return [batchId, receivedQty];
    }),
  );
  return lines.map(line => ({ ...line, receivedQty: received.get(line.batchId) ?? line.qty }));
};

export const missingCostOf = lines =>
  sumOf(
    lines.map(({ costPrice, qty, receivedQty }) =>
      Big(costPrice).times(qty - (receivedQty ?? qty)),
    ),
  );
