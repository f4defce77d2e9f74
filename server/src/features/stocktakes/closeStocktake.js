import { checkVersion } from '@ambervial/domain/checkVersion';
import { planCounts } from '@ambervial/domain/stock/planCounts';
import { inTransaction } from '../../db/connection.js';
import { queryRows, sql } from '../../db/query.js';
import { branchOf } from '../../http/identify.js';
import { audit } from '../audit/audit.js';
import { publishStock } from '../inventory/publishStock.js';
import { reworkOrders } from '../orders/reworkOrders.js';
import { addStock, moveStock } from '../stock/ledger.js';
import { lockStock } from '../stock/lockStock.js';
import { lockOpenStocktake } from './openStocktake.js';
import { summarizeStocktake } from './readStocktakes.js';

const close = async (staff, stocktake, status) => {
  await stocktake.update({ status, closedBy: staff.id, closedAt: new Date() });
  const summary = await summarizeStocktake(staff, stocktake.id);
  await audit(staff, status === 'posted' ? 'stocktake.posted' : 'stocktake.cancelled', stocktake, {
    number: stocktake.number,
    varianceAmount: summary.varianceValue,
  });
  await publishStock(stocktake.branchId, 'stocktake');
  return summary;
};

export const cancelStocktake = (staff, id) =>
  inTransaction(async () => close(staff, await lockOpenStocktake(staff, id), 'cancelled'));

const readDifferences = id =>
  queryRows(
    sql`SELECT * FROM stocktake_lines WHERE stocktake_id = ${id} AND counted_qty <> expected_qty`,
  );

const bookDifferences = async (staff, branch, id) => {
  const stock = await lockStock(
    branch,
    (await readDifferences(id)).map(line => line.productId),
  );
  // Read again: an adjustment may have settled a difference while we waited for its batch.
  const counts = (await readDifferences(id)).filter(line => stock.has(line.productId));
  const { gains, losses } = planCounts(counts, productId => stock.get(productId).batches);

  await moveStock(staff, losses, { reason: 'adjust', refId: id });
  await addStock(staff, branch, gains, { reason: 'adjust', refId: id });
  return [...stock.keys()];
};

/** Books every difference as an adjustment. Lots that nobody counted stay as they are. */
export const postStocktake = async (staff, id, version) => {
  const { posted, productIds } = await inTransaction(async () => {
    const stocktake = await lockOpenStocktake(staff, id);
    checkVersion(stocktake, version, 'stock.countsChanged');
    return {
      productIds: await bookDifferences(staff, branchOf(staff, stocktake.branchId), id),
      posted: await close(staff, stocktake, 'posted'),
    };
  });
  await reworkOrders(branchOf(staff, posted.branchId), productIds);
  return posted;
};
