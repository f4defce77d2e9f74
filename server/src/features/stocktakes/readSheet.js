import { sql } from '../../db/query.js';
import { productPage } from '../products/productPage.js';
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
  differences: ({ id }) => ({
    among: sql`SELECT product_id FROM stocktake_lines WHERE stocktake_id = ${id} AND counted_qty <> expected_qty`,
  }),
};

/** Products with their `lots`. One not yet counted shows no quantity, so that the books cannot sway the count. */
export const readSheet = async (staff, id, { show, ...search }) => {
  const stocktake = await findStocktake(staff, id);
  const columns = sql`(
    SELECT coalesce(json_agg(lot ORDER BY expiry, "batchNo"), '[]') FROM (
      SELECT batch_no AS "batchNo", expiry, expected_qty AS "expectedQty", counted_qty AS "countedQty" FROM ${counts(stocktake)}
      UNION ALL SELECT min(batch_no), expiry, NULL, NULL FROM ${uncounted(stocktake)} GROUP BY upper(batch_no), expiry
    ) lot) AS lots`;
  return productPage({ tenantId: staff.tenantId, columns, ...FILTERS[show]?.(stocktake) }, search);
};
