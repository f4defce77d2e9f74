import Big from 'big.js';
import { refuseUnsplittable } from '../products/kinds.js';
import { refuseLiftedPrescription } from '../products/prescriptionSetting.js';
import { kindNotes, lotsAsKept } from './kindOfGoods.js';
import { couldBe } from './matchProducts.js';
import { planLots, unlistedBatches, unsellableNotes } from './planLots.js';
import { planProduct } from './planProduct.js';
import { labelWithCode, refuseMismatch } from './refuseMismatch.js';

/** What one entry does: its `product` as it will be, the `changes` to the `known` one, its lots and its `notes`. */
export const planEntry = (entry, catalogue, { role, today, ...forNewProducts }) => {
  const { details } = entry;
  refuseMismatch(entry, catalogue);

  const known = catalogue.productOf.get(entry);
  const { product, changes } = planProduct(entry, known, catalogue, forNewProducts);
  if (known) {
    refuseLiftedPrescription(role, known, product);
  }
  refuseUnsplittable(product);
  const lots = lotsAsKept(entry.lots, product);

  const twins =
    known && lots.length === 0
      ? []
      : catalogue.relativesOf(details).filter(other => other !== known && couldBe(entry, other));
  const strays = twins.flatMap(twin => unlistedBatches(catalogue.entryOf.get(twin), twin));
  const { arriving, newCosts, notes } = planLots(lots, product.batches, strays);
  const unlisted = !known && twins.find(twin => catalogue.isFree(twin) && !twin.archived);

  return {
    known,
    product,
    arriving,
    keptLots: lots.length - arriving.length,
    newCosts,
    changes: [
      ...changes,
      ...newCosts.map(({ batch, costPrice }) => ({
        field: 'costPrice',
        batchNo: batch.batchNo,
        from: Big(batch.costPrice).toFixed(),
        to: costPrice,
      })),
    ],
    notes: [
      ...entry.notes,
      ...notes,
      ...kindNotes(entry, product, arriving, known ?? forNewProducts.defaults),
      ...unsellableNotes(arriving, product.recalls, today),
      ...(unlisted
        ? [{ code: 'imports.note.namesake', values: { name: labelWithCode(unlisted) } }]
        : []),
    ],
  };
};
