import { createOnce } from '../../db/createOnce.js';
import { queryRows, sql } from '../../db/query.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { branchOf } from '../../http/identify.js';
import { findOwnProduct } from '../products/findOwnProduct.js';
import { lockStock } from '../stock/lockStock.js';
import { lockOpenStocktake, publishStocktake } from './openStocktake.js';
import { findStocktake } from './readStocktakes.js';

/** Saves what is on the shelf beside what the books say at this moment, so that the shop can keep selling. */
export const recordCount = async (staff, stocktakeId, count) => {
  const { id, productId, lots } = count;
  const branch = branchOf(staff, (await findStocktake(staff, stocktakeId)).branchId);
  await findOwnProduct(staff, productId);

  return createOnce({
    id,
    sameAs: [stocktakeId, count],
    find: () => count,
    create: async () => {
      const stocktake = await lockOpenStocktake(staff, stocktakeId);
      await lockStock(branch, [productId]);

      // A lot that the branch never booked takes its cost from elsewhere in the pharmacy, or else the product's latest.
      await queryRows(sql`
        INSERT INTO stocktake_lines (stocktake_id, product_id, batch_no, expiry, counted_qty, expected_qty, cost_price)
        SELECT ${stocktakeId}, ${productId}, lot.*,
          (SELECT coalesce(sum(b.qty), 0) FROM stock_batches b
           WHERE b.branch_id = ${branch.id} AND b.product_id = ${productId} AND b.expiry = lot.expiry AND upper(b.batch_no) = upper(lot.batch_no)),
          coalesce((
            SELECT b.cost_price FROM stock_batches b WHERE b.product_id = ${productId}
            ORDER BY upper(b.batch_no) <> upper(lot.batch_no), b.branch_id <> ${branch.id}, b.received_at DESC LIMIT 1), 0)
        FROM ${rowsAsTable('lot', lots, { batchNo: 'text', expiry: 'date', countedQty: 'int' })}
        ON CONFLICT (stocktake_id, product_id, upper(batch_no), expiry)
        DO UPDATE SET counted_qty = excluded.counted_qty, expected_qty = excluded.expected_qty`);
      await stocktake.increment('version');
      await publishStocktake(stocktake);
      return count;
    },
  });
};

/** A difference that someone books by hand after the count must not be posted a second time. */
export const allowForCorrection = ({ branchId, productId, batchNo, expiry }, delta) =>
  queryRows(sql`
    UPDATE stocktake_lines SET expected_qty = expected_qty + ${delta}
    WHERE stocktake_id = (SELECT id FROM stocktakes WHERE branch_id = ${branchId} AND status = 'open')
      AND product_id = ${productId} AND upper(batch_no) = upper(${batchNo}) AND expiry = ${expiry}`);
