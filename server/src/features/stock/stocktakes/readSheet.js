import { lotsOnSheet } from '@ambervial/domain/stock/countLots';
import { StockBatch } from '../../../db/models/index.js';
import { findProducts } from '../../catalogue/search/findProducts.js';
import { followCounts } from './followCounts.js';
import { findChanges, findLines } from './lines.js';
import {
  selectCountedProducts,
  selectStockedProducts,
  selectUncountedProducts,
} from './queries.js';
import { findStocktake } from './readStocktakes.js';

const productsOf = lots => ({ ids: [...new Set(lots.map(lot => lot.productId))] });

const FILTERS = {
  all: (stocktake, staff) => ({ among: selectStockedProducts(staff) }),
  uncounted: stocktake =>
    stocktake.status === 'open' ? { among: selectUncountedProducts(stocktake) } : { ids: [] },
  counted: stocktake => ({ among: selectCountedProducts(stocktake) }),
};

// These depend on what has happened since every count, and the others on none of it.
const REVIEW_FILTERS = {
  questions: ({ followed }) => productsOf(followed.filter(lot => lot.questions.length > 0)),
  differences: async stocktake => productsOf(await findChanges(stocktake)),
};

const findBatchesToCount = ({ branchId, status }, productIds) =>
  status === 'open'
    ? StockBatch.findAll({
        attributes: ['productId', 'batchNo', 'expiry', 'looseQty'],
        where: { branchId, productId: productIds, hasUnits: true },
        order: ['batchNo'],
        raw: true,
      })
    : [];

/** A page of products, each with its `lots`. */
export const readSheet = async (staff, id, { show, ...search }) => {
  const stocktake = await findStocktake(staff, id);
  const reviewed = show in REVIEW_FILTERS && (await followCounts(staff, stocktake));
  const { among, ids } = reviewed
    ? await REVIEW_FILTERS[show](reviewed)
    : FILTERS[show](stocktake, staff);
  const page = await findProducts({ tenantId: staff.tenantId, among }, { ...search, ids });

  const productIds = page.items.map(product => product.id);
  const lines = await findLines(stocktake, productIds);
  const batches = await findBatchesToCount(stocktake, productIds);
  const { followed } = reviewed || (await followCounts(staff, stocktake, productIds));

  const items = page.items.map(product => {
    const own = rows => rows.filter(row => row.productId === product.id);
    const countsLoose = product.sellLoose || own(batches).some(batch => batch.looseQty > 0);
    return { ...product, countsLoose, lots: lotsOnSheet(own(lines), own(batches), own(followed)) };
  });
  return { ...page, items };
};
