import Big from 'big.js';
import { toGtin } from '../barcodes/gtin.js';
import { Refusal } from '../errors.js';
import { refuseLiftedPrescription } from '../products/prescriptionSetting.js';
import { PRODUCT_DEFAULTS, productSchema } from '../schemas/products.js';
import { cellText } from '../sheets/cellText.js';
import { couldBe } from './matchProducts.js';
import { planLots, unlistedBatches, unsellableNotes } from './planLots.js';
import { folded } from './productKeys.js';
import { labelWithCode, refuseMismatch } from './refuseMismatch.js';

const asNumber = value => Big(value).toFixed();
const COMPARED_AS = {
  price: asNumber,
  taxRate: asNumber,
  barcode: toGtin,
  sku: sku => folded(sku).replace(/^0+(?=.)/, ''),
};

const changesTo = (product, details) =>
  Object.entries(details).flatMap(([field, to]) => {
    const compared = COMPARED_AS[field] ?? cellText;
    const from = product[field] ?? null;
    return compared(to) === compared(from) ? [] : [{ field, from, to }];
  });

const newProduct = (details, { defaults, newId }) => {
  const product = Object.fromEntries(
    Object.keys(productSchema.shape).map(name => [
      name,
      details[name] ?? defaults[name] ?? PRODUCT_DEFAULTS[name] ?? null,
    ]),
  );
  const field = ['name', 'price', 'rxRequired'].find(name => product[name] === null);
  if (field) {
    throw new Refusal('imports.neededForProduct', {}, { field });
  }
  return { ...product, id: newId(), archived: false, batches: [], recalls: [] };
};

/** What one entry does: its `product` as it will be, the `changes` to the `known` one, its lots and its `notes`. */
export const planEntry = (entry, catalogue, { role, today, ...forNewProducts }) => {
  const { details, lots } = entry;
  refuseMismatch(entry, catalogue);

  const known = catalogue.productOf.get(entry);
  const changes = known ? changesTo(known, details) : [];
  const product = known
    ? { ...known, ...Object.fromEntries(changes.map(({ field, to }) => [field, to])) }
    : newProduct(details, forNewProducts);
  if (known) {
    refuseLiftedPrescription(role, known, product);
  }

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
    newCosts,
    changes: [
      ...changes,
      ...newCosts.map(({ batch, costPrice }) => ({
        field: 'costPrice',
        batchNo: batch.batchNo,
        from: asNumber(batch.costPrice),
        to: costPrice,
      })),
    ],
    notes: [
      ...entry.notes,
      ...notes,
      ...unsellableNotes(arriving, product.recalls, today),
      ...(unlisted
        ? [{ code: 'imports.note.namesake', values: { name: labelWithCode(unlisted) } }]
        : []),
    ],
  };
};
