import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { productSchema } from '../schemas/products.js';
import { problemOf } from '../sheets/problemOf.js';
import { matchProducts } from './matchProducts.js';
import { planEntry } from './planEntry.js';
import { productIndex } from './productIndex.js';
import { codeKeysOf } from './productKeys.js';
import { idsFromWithdrawn } from './withdrawnProducts.js';

const detailsOf = product =>
  Object.fromEntries(Object.keys(productSchema.shape).map(field => [field, product[field]]));

/** What people are shown of an entry, before and after it is saved, and what its Undo needs. */
const rowOf = ({ lines: [line], details }, { known, product, changes, arriving, notes }) => ({
  line,
  name: productLabel(product),
  productId: product.id,
  outcome: (!known && 'created') || (changes.length > 0 ? 'updated' : 'unchanged'),
  price: product.price,
  rxRequired: product.rxRequired,
  details: known ? details : { ...details, ...detailsOf(product) },
  changes,
  lots: arriving.map(({ batchNo, expiry, qty, looseQty, costPrice }) => ({
    batchNo,
    expiry,
    qty,
    ...(looseQty > 0 && { looseQty }),
    costPrice,
  })),
  notes,
});

const effectOf = ({ outcome, changes, lots }) => JSON.stringify([outcome, changes, lots]);

const refuseUnreviewed = (row, reviewed) => {
  const seen = reviewed.find(({ line }) => line === row.line);
  const doesNothing = row.outcome === 'unchanged' && row.lots.length === 0;
  if (!seen || !(doesNothing || effectOf(seen) === effectOf(row))) {
    throw new Refusal('imports.changedSinceReview');
  }
};

/**
 * Works out what entries do to the `products` that they may stand for, each with its `recalls` and its `batches` at the branch.
 * Given the rows that were `reviewed`, an entry does what was shown or nothing.
 * `obstacles` holds, by product id, the refusal of a change that its stock does not allow.
 * A new product takes the place of a like one among the `withdrawn`.
 */
export const planImport = (
  entries,
  { products, withdrawn = [], columns, reviewed, obstacles, ...settings },
) => {
  const readable = entries.filter(entry => entry.details);
  const index = productIndex(
    products.map(product => ({ ...product })),
    columns,
  );
  const claimantOf = new Map(
    readable.flatMap(entry => codeKeysOf(entry.details).map(key => [key, entry])),
  );
  const catalogue = { ...index, claimantOf, ...matchProducts(readable, index) };
  const idFor = idsFromWithdrawn(withdrawn);
  const plan = {
    rows: [],
    refused: [],
    created: [],
    updated: [],
    lots: [],
    keptLots: 0,
    newCosts: [],
    reorderLevels: [],
  };

  const take = entry => {
    const planned = planEntry(entry, catalogue, settings);
    const { known, product, arriving, newCosts } = planned;
    if (!known) {
      product.id = idFor(product);
    }
    const row = rowOf(entry, planned);
    if (obstacles?.has(product.id)) {
      throw obstacles.get(product.id);
    }
    if (reviewed) {
      refuseUnreviewed(row, reviewed);
    }

    plan.rows.push(row);
    if (row.outcome === 'created') {
      plan.created.push(product);
    } else if (row.outcome === 'updated') {
      plan.updated.push({ before: { ...known }, after: Object.assign(known, product) });
    }
    plan.lots.push(...arriving.map(lot => ({ ...lot, productId: product.id })));
    plan.keptLots += planned.keptLots;
    plan.newCosts.push(...newCosts);
    if (entry.details.reorderLevel !== undefined) {
      plan.reorderLevels.push({ productId: product.id, reorderLevel: entry.details.reorderLevel });
    }
  };
  const problemIn = entry => {
    try {
      return entry.problem ?? take(entry);
    } catch (error) {
      return problemOf(error);
    }
  };

  // Known products go first, since one whose code is corrected frees that code for a new one.
  const isKnown = entry => catalogue.productOf.has(entry);
  for (const entry of [...entries].sort((one, other) => isKnown(other) - isKnown(one))) {
    const { lines, name, isSkipped } = entry;
    const problem = !isSkipped && problemIn(entry);
    if (isSkipped) {
      plan.rows.push({
        line: lines[0],
        name,
        outcome: 'skipped',
        changes: [],
        lots: [],
        notes: [],
      });
    } else if (problem) {
      plan.refused.push(...lines.map(line => ({ line, name, problem })));
    }
  }
  return plan;
};
