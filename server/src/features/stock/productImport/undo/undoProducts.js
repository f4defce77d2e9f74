import { planUndo, WITHDRAWN } from '@ambervial/domain/imports/planUndo';
import { Product, StockLevel } from '../../../../db/models/index.js';
import {
  announceStockKeeping,
  changesStockKeeping,
} from '../../../catalogue/products/catalogueChanges.js';
import { setReorderLevels } from '../../ledger/reorderLevels.js';
import { findStockObstacles } from '../../ledger/stockKeeping.js';
import { findPossibleMatches } from '../queries.js';
import { saveProducts } from '../savePlan.js';
import { findLaterListings, findUsedProducts } from './queries.js';

const CODE_FIELDS = ['sku', 'barcode', 'otherBarcodes'];

const formerCodesOf = ({ changes }) =>
  Object.fromEntries(
    changes
      .filter(({ field }) => CODE_FIELDS.includes(field))
      .map(({ field, from }) => [field, from]),
  );

/** The rows' products as `planUndo` needs them, and any others that have one of their former codes. */
const readProducts = async (run, rows) => {
  const ids = rows.map(row => row.productId);
  const holders = await findPossibleMatches(run, [{ details: rows.map(formerCodesOf) }]);
  const own = await Product.findAll({ where: { id: ids }, raw: true });
  const products = new Map(
    [...holders, ...own].map(product => [product.id, { ...product, laterImports: [] }]),
  );

  const levels = await StockLevel.findAll({
    where: { branchId: run.branchId, productId: ids },
    raw: true,
  });
  for (const { productId, reorderLevel } of levels) {
    products.get(productId).reorderLevel = reorderLevel;
  }
  for (const listing of await findLaterListings(run, ids)) {
    products.get(listing.productId).laterImports.push(listing);
  }
  const added = rows.filter(row => row.outcome === 'created').map(row => row.productId);
  for (const { id } of await findUsedProducts(run, added)) {
    products.get(id).wasUsed = true;
  }
  return [...products.values()];
};

/** Withdraws the products that the `rows` added and puts back what they changed. Gives the plan that it saved. */
export const undoProducts = async (run, rows) => {
  const { staff, branch } = run;
  const settings = { products: await readProducts(run, rows), role: staff.role };
  const { updated } = planUndo(rows, settings);
  const obstacles = await findStockObstacles(staff, updated.filter(changesStockKeeping));
  const plan = planUndo(rows, { ...settings, obstacles });

  // These go first, since they may have the codes that others get back.
  await Product.update(WITHDRAWN, { where: { id: plan.withdrawn } });
  await saveProducts(staff, { ...plan, created: [] });
  await announceStockKeeping(staff, plan.updated);
  if (plan.reorderLevels.length > 0) {
    await setReorderLevels(branch, plan.reorderLevels);
  }
  return plan;
};
