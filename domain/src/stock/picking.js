import { leftAfter, quantityOf, sumQuantities, unitsOf } from './quantity.js';

export const sumQty = rows => rows.reduce((sum, row) => sum + row.qty, 0);

/** Gathers a quantity in several turns. `free` is a Map from batch id to the quantity that nobody has, and goes down. */
export const startPicking = (free, quantity) => {
  const picked = new Map();
  const missing = quantityOf(quantity);

  const sealedPacks = ({ id }) => free.get(id).qty;
  const openUnits = ({ id }) => free.get(id).looseQty;
  // A pack that is still wanted whole stays sealed.
  const unitsToOpen = batch => {
    const spare = sumQty([...free.values()]) - missing.qty;
    return unitsOf({ qty: Math.min(sealedPacks(batch), spare) }, batch.packSize);
  };
  const sources = [
    ['qty', sealedPacks],
    ['looseQty', openUnits],
    ['looseQty', unitsToOpen],
  ];

  /** Takes up to `most` more, from the batches in their order. It opens a pack only when the open ones are empty. */
  const take = (batches, most = missing) => {
    const wanted = quantityOf(most);
    for (const [part, availableIn] of sources) {
      for (const batch of batches) {
        const count = Math.min(wanted[part], missing[part], availableIn(batch));
        if (count > 0) {
          const pick = { [part]: count };
          picked.set(batch.id, sumQuantities([picked.get(batch.id) ?? {}, pick]));
          free.set(batch.id, leftAfter(free.get(batch.id), pick, batch.packSize));
          wanted[part] -= count;
          missing[part] -= count;
        }
      }
    }
  };
  return { picked, take };
};
