import { lotKey } from '@ambervial/domain/stock/planCounts';
import { sql } from '../../../db/query.js';
import { productPage } from '../../catalogue/products/productPage.js';
import { followCounts } from './followCounts.js';
import { currentLines } from './queries.js';
import { findStocktake } from './readStocktakes.js';

const counts = ({ id }) =>
  sql`stocktake_lines l WHERE l.stocktake_id = ${id} AND l.product_id = p.id`;

const uncounted = stocktake => sql`
  stock_batches b WHERE b.branch_id = ${stocktake.branchId} AND b.product_id = p.id AND b.qty > 0
    AND ${stocktake.status === 'open'} AND NOT EXISTS (
      SELECT FROM ${counts(stocktake)} AND upper(l.batch_no) = upper(b.batch_no) AND l.expiry = b.expiry)`;

const FILTERS = {
  uncounted: stocktake => ({ where: sql`EXISTS (SELECT FROM ${uncounted(stocktake)})` }),
  counted: stocktake => ({ where: sql`EXISTS (SELECT FROM ${counts(stocktake)})` }),
};

// These depend on what has happened since every count, and the others on none of it.
const REVIEW_FILTERS = {
  questions: ({ followed }) => {
    const asked = followed.filter(lot => lot.questions.length > 0);
    return { among: sql`SELECT unnest(${asked.map(lot => lot.productId)}::uuid[])` };
  },
  differences: stocktake => ({
    among: sql`SELECT product_id FROM ${currentLines(stocktake)} WHERE change_qty <> 0`,
  }),
};

const withFollowedLots = (product, { followed }) => {
  const own = followed.filter(lot => lot.productId === product.id);
  const lots = product.lots.map(stored => {
    const current = own.find(lot => lotKey(lot) === lotKey(stored)) ?? stored;
    const { expectedQty, changeQty, shelfQty, questions = [] } = current;
    return { ...stored, expectedQty, changeQty, shelfQty, questions };
  });
  return { ...product, lots };
};

/** Products with their `lots`. One not yet counted shows no quantity, so that the books cannot sway the count. */
export const readSheet = async (staff, id, { show, ...search }) => {
  const stocktake = await findStocktake(staff, id);
  const reviewed = show in REVIEW_FILTERS && (await followCounts(staff, stocktake));
  const filter = reviewed ? REVIEW_FILTERS[show](reviewed) : FILTERS[show]?.(stocktake);
  const columns = sql`(
    SELECT coalesce(json_agg(lot ORDER BY expiry, "batchNo"), '[]') FROM (
      SELECT batch_no AS "batchNo", expiry, expected_qty AS "expectedQty", counted_qty AS "countedQty", change_qty AS "changeQty"
      FROM ${counts(stocktake)}
      UNION ALL SELECT min(batch_no), expiry, NULL, NULL, 0 FROM ${uncounted(stocktake)} GROUP BY upper(batch_no), expiry
    ) lot) AS lots`;
  const page = await productPage({ tenantId: staff.tenantId, columns, ...filter }, search);
  const productIds = page.items.map(product => product.id);
  const current = reviewed || (await followCounts(staff, stocktake, productIds));
  return { ...page, items: page.items.map(product => withFollowedLots(product, current)) };
};
