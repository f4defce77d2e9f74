import { batchCorrectionOf, changesBatch } from '@ambervial/domain/procurement/batchCorrectionOf';
import { StockBatch } from '../../../db/models/index.js';
import { correctBatches } from '../../stock/ledger/correctBatches.js';
import { readSameGoods } from '../../stock/ledger/queries.js';
import { enterCorrectedSupplier } from '../../stock/registerEntries/enterMoves.js';
import { stockLines } from './saveDelivery.js';

const setSupplier = (lines, supplierId) =>
  StockBatch.update({ supplierId }, { where: { originId: lines.map(line => line.batchId) } });

/** Brings the locked products' stock into line with a correction's `plan`, and gives the lines with their batches. */
export const correctStock = async (staff, delivery, plan, { order, reason }) => {
  const corrections = [];
  const forNewBatches = plan.lines.filter(line => !line.batchId);
  for (const pair of plan.pairs.filter(changesBatch)) {
    const [batch] = await readSameGoods(pair.before.batchId);
    const { splitsOff, ...correction } = batchCorrectionOf(pair, batch);
    corrections.push(correction);
    if (splitsOff) {
      forNewBatches.push(pair.after);
    }
  }

  // New batches come first, so that an order which loses its packs can have these.
  const { supplierId } = plan;
  const stocked =
    forNewBatches.length > 0
      ? await stockLines(staff, { ...delivery, supplierId }, forNewBatches, order)
      : [];
  const cause = { refId: delivery.id, note: reason, supplierId };
  await correctBatches(staff, corrections, cause);

  const neverCame = corrections.filter(({ qty }) => qty === 0);
  await setSupplier(neverCame, null);
  const kept = plan.lines.filter(line => !forNewBatches.includes(line));
  if (supplierId !== delivery.supplierId) {
    await setSupplier(kept, supplierId);
    await enterCorrectedSupplier(
      staff,
      kept.map(line => line.batchId),
      cause,
    );
  }
  return [...kept, ...stocked];
};
