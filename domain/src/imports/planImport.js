import Big from 'big.js';
import { toGtin } from '../barcodes/gtin.js';
import { Refusal } from '../errors.js';
import { PRODUCT_DEFAULTS, productSchema } from '../schemas/products.js';
import { cellText } from './cellText.js';
import { problemOf } from './problemOf.js';
import { productIndex } from './productIndex.js';
import { isSameBatch, mayBeSameBatch } from './productKeys.js';

const asNumber = value => Big(value).toFixed();
const COMPARED_AS = { price: asNumber, taxRate: asNumber, barcode: toGtin };

/** What the file changes. The sku found the product, so its spelling stays. */
const changesTo = (product, { sku, ...details }) =>
  Object.fromEntries(
    Object.entries(details).filter(([field, value]) => {
      const compared = COMPARED_AS[field] ?? cellText;
      return compared(value) !== compared(product[field]);
    }),
  );

const newProduct = (id, details, defaults) => {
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
  return { ...product, id, archived: false };
};

/** The lots that the branch never had. One that may be a known batch under a corrected lot or expiry is refused. */
const newLots = (lots, batches) => {
  const unknown = lots.filter(lot => !batches.some(batch => isSameBatch(lot, batch)));
  const unlisted = batches.filter(batch => !lots.some(lot => isSameBatch(lot, batch)));
  const twin = unlisted.find(batch => unknown.some(lot => mayBeSameBatch(lot, batch)));
  if (twin) {
    throw new Refusal('imports.mayBeInStock', { batchNo: twin.batchNo });
  }
  return unknown;
};

/** Works out what entries do to the `products` that they may stand for, given those products' `batches` at the branch. */
export const planImport = (entries, { products, batches, columns, defaults, newId }) => {
  const index = productIndex(
    products.map(product => ({ ...product })),
    columns,
  );
  const plan = {
    created: [],
    updated: [],
    unchanged: 0,
    lots: [],
    keptLots: 0,
    reorderLevels: new Map(),
    refused: [],
  };

  const take = ({ details: { reorderLevel, ...details }, lots }) => {
    const known = index.find(details);
    const product = known ?? newProduct(newId(), details, defaults);
    const isOwn = batch => batch.productId === product.id;
    const arriving = newLots(lots, [...batches.filter(isOwn), ...plan.lots.filter(isOwn)]);
    const changes = known && changesTo(known, details);

    if (!known) {
      plan.created.push(product);
    } else if (Object.keys(changes).length > 0) {
      plan.updated.push({ before: { ...known }, after: Object.assign(known, changes) });
    } else {
      plan.unchanged += 1;
    }
    index.add(product);
    plan.lots.push(...arriving.map(lot => ({ ...lot, productId: product.id })));
    plan.keptLots += lots.length - arriving.length;
    if (reorderLevel !== undefined) {
      plan.reorderLevels.set(product.id, { productId: product.id, reorderLevel });
    }
  };
  const problemIn = entry => {
    try {
      return entry.problem ?? take(entry);
    } catch (error) {
      return problemOf(error);
    }
  };

  for (const entry of entries) {
    const problem = problemIn(entry);
    if (problem) {
      plan.refused.push(...entry.lines.map(line => ({ line, name: entry.name, problem })));
    }
  }
  return { ...plan, reorderLevels: [...plan.reorderLevels.values()] };
};
