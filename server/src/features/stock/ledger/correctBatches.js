import { found } from '@ambervial/domain/errors';
import { COST_PLACES, sumOf } from '@ambervial/domain/money';
import { hasLots } from '@ambervial/domain/products/kinds';
import { lotOf } from '@ambervial/domain/stock/lotOf';
import { planCost } from '@ambervial/domain/stock/planCost';
import Big from 'big.js';
import { StockBatch } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { forgetCounts } from '../stocktakes/forgetCounts.js';
import { bookCost } from './bookCost.js';
import { correctQuantity } from './correctQuantity.js';
import { announceChanges } from './ledger.js';
import { lockEverywhere } from './lockStock.js';
import { readSameGoods } from './queries.js';
import { recordMoves } from './recordMoves.js';

const bookedValueOf = batches => sumOf(batches.map(batch => batch.bookedValue));

const correctCost = async (staff, { originId }, { value, costPrice }, cause) => {
  const batches = await readSameGoods(originId);
  const [{ bookedQty, bookedPacks, costPrice: before }] = batches;
  const exact = value && bookedQty > 0 ? Big(value).div(bookedQty) : Big(costPrice ?? before);
  // A batch that only a stocktake found has no booking to add up to.
  const worth =
    value ?? (bookedPacks > 0 ? exact.times(bookedPacks).round(COST_PLACES) : undefined);
  const total = worth && Big(worth).minus(bookedValueOf(batches));
  if (exact.round(COST_PLACES).eq(before) && (!total || total.eq(0))) {
    return;
  }
  await bookCost(staff, planCost(batches, exact, total), cause);
  await StockBatch.update(
    { costPrice: exact.toFixed(COST_PLACES), costCorrected: true },
    { where: { originId } },
  );
};

const correctLot = async (staff, { originId, product }, { batchNo, expiry }, cause) => {
  const batches = await readSameGoods(originId);
  const before = { batchNo: batches[0].batchNo, expiry: batches[0].expiry };
  const after = lotOf(product, {
    batchNo: batchNo ?? before.batchNo,
    expiry: expiry ?? before.expiry,
  });
  if (after.batchNo === before.batchNo && after.expiry === before.expiry) {
    return;
  }
  await StockBatch.update(after, { where: { originId } });
  const moves = batches.map(batch => ({ batchId: batch.id }));
  await recordMoves(staff, moves, { ...cause, reason: 'correction', kind: 'lot' });
  await forgetCounts(
    product.id,
    batches.map(batch => batch.branchId),
  );
  await announce('lotCorrected', { staff, productId: product.id, before, after });
};

/**
 * Puts right what batches were booked as, at every branch that their goods have reached, with moves dated now.
 * A correction is `{batchId, batchNo, expiry, qty}` and either the `value` of all that `qty` or a pack's `costPrice`.
 * What it leaves out stays as it is.
 */
export const correctBatches = async (staff, corrections, cause) => {
  const batches = await StockBatch.ofTenant(staff).findAll({
    where: { id: corrections.map(({ batchId }) => batchId) },
    include: ['product'],
  });
  await lockEverywhere(
    staff,
    batches.map(batch => batch.productId),
  );

  for (const correction of corrections) {
    const batch = found(batches.find(({ id }) => id === correction.batchId));
    await correctQuantity(staff, batch, correction, cause);
    await correctCost(staff, batch, correction, cause);
    if (hasLots(batch.product) && (correction.batchNo || correction.expiry)) {
      await correctLot(staff, batch, correction, cause);
    }
  }
  const originId = batches.map(batch => batch.originId);
  await announceChanges(await StockBatch.findAll({ where: { originId }, order: ['branchId'] }));
};
