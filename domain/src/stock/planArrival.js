import { found, Refusal } from '../errors.js';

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

/** A transfer's lines, each with the `qty` that never arrived. */
export const missingLotsOf = lines =>
  lines.map(line => ({ ...line, qty: line.qty - (line.receivedQty ?? line.qty) }));
