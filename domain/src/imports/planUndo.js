import { changesTo } from './planProduct.js';
import { codeKeysOf } from './productKeys.js';
import { undoChanges } from './undoChanges.js';

/** What a product that the import added becomes. Its codes are set free for the right file. */
export const WITHDRAWN = {
  archived: true,
  withdrawn: true,
  sku: null,
  barcode: null,
  otherBarcodes: [],
};

// The reorder level is a branch's, and outlasts a withdrawal.
const wasEdited = (product, { reorderLevel, ...added }) =>
  Boolean(product.photoId) || changesTo(product, added).length > 0;

const whyProductStays = ({ details }, product) => {
  if (product.wasUsed) {
    return 'imports.kept.productInUse';
  }
  if (product.laterImports.length > 0) {
    return 'imports.kept.listedLater';
  }
  // A second import would overwrite the edit, and so let anyone lift a prescription or a control.
  return wasEdited(product, details) && 'imports.kept.productEdited';
};

// A later import that gave the same value shows no change, yet it means that value to stay.
const setsField =
  field =>
  ({ details, isSameBranch }) =>
    (!details || field in details) && (isSameBranch || field !== 'reorderLevel');

/**
 * Works out what an Undo does to the products of an import's `rows`, once their stock is dealt with.
 * `products` also holds those that have a code which is to be put back, and `obstacles` is as for `planImport`.
 * `updated` is in an order in which no code is ever held twice.
 */
export const planUndo = (rows, { products, role, obstacles }) => {
  const current = new Map(products.map(product => [product.id, product]));
  const firstHolders = new Map(
    products.flatMap(product => codeKeysOf(product).map(key => [key, product.id])),
  );
  const waiting = new Map(rows.map(row => [row.productId, row]));
  const plan = { withdrawn: [], updated: [], reorderLevels: [], kept: new Map() };

  // The holder may have the code only from this import, so its own turn comes first.
  const holderOf = key => {
    undoProduct(firstHolders.get(key));
    const holder = current.get(firstHolders.get(key));
    return holder && codeKeysOf(holder).includes(key) && holder;
  };

  const undoRow = (row, before) => {
    const { id } = before;
    const { after, kept } = undoChanges(before, row.changes, {
      role,
      holderOf,
      obstacle: obstacles?.get(id),
      isSetLater: field => before.laterImports.some(setsField(field)),
    });
    if (after.reorderLevel !== before.reorderLevel) {
      plan.reorderLevels.push({ productId: id, reorderLevel: after.reorderLevel });
    }

    if (row.outcome !== 'created') {
      if (after !== before) {
        plan.updated.push({ before, after });
      }
      return { after, kept };
    }
    const code = whyProductStays(row, before);
    if (code) {
      return { after, kept: [{ code }, ...kept] };
    }
    plan.withdrawn.push(id);
    return { after: { ...after, ...WITHDRAWN }, kept: [] };
  };

  const undoProduct = id => {
    const row = waiting.get(id);
    if (waiting.delete(id)) {
      const { after, kept } = undoRow(row, current.get(id));
      current.set(id, after);
      plan.kept.set(id, kept);
    }
  };

  rows.forEach(row => undoProduct(row.productId));
  return plan;
};
