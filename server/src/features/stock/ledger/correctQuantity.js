import { Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { removalOf } from '@ambervial/domain/stock/adjustments';
import { explainedAdjustments } from '@ambervial/domain/stock/explainedAdjustments';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { Op } from 'sequelize';
import { StockBatch, StockMove } from '../../../db/models/index.js';
import { readSameGoods } from './queries.js';
import { recordMoves } from './recordMoves.js';

const findExplained = async (batch, delta) => {
  const { branchId, productId, receivedAt } = batch;
  const moves = await StockMove.findAll({
    where: { branchId, productId, reason: 'adjust', at: { [Op.gte]: receivedAt } },
  });
  const adjusted = await StockBatch.findAll({
    where: { id: moves.map(move => move.batchId) },
    raw: true,
  });
  const others = adjusted.filter(other => other.id !== batch.id && lotKey(other) === lotKey(batch));
  const withAdjustments = one => ({
    ...one,
    adjustments: moves.filter(move => move.batchId === one.id),
  });
  return explainedAdjustments(delta, withAdjustments(batch), others.map(withAdjustments));
};

const changePacks = async (staff, batchId, delta, cause) => {
  const batch = await StockBatch.findByPk(batchId, { raw: true });
  const move = delta > 0 ? { batchId, delta } : removalOf(batch, { qty: -delta });
  await recordMoves(staff, [move], cause);
};

/** Makes `qty` what a locked batch was booked with, and takes back the adjustments that the slip explains. */
export const correctQuantity = async (staff, { originId, product }, { qty }, cause) => {
  const [batch] = await readSameGoods(originId);
  const delta = (qty ?? batch.bookedQty) - batch.bookedQty;
  if (delta === 0) {
    return;
  }
  const explained = await findExplained(batch, delta);
  const explainedHere = explained.find(({ batchId }) => batchId === batch.id)?.packs ?? 0;
  const gone = batch.bookedQty - batch.qty + explainedHere;
  if (qty < gone) {
    throw new Refusal('stock.alreadyGone', { name: productLabel(product), gone });
  }

  const changes = [
    { batchId: batch.id, packs: delta, reason: 'correction', kind: 'quantity' },
    ...explained.map(adjustment => ({ ...adjustment, packs: -adjustment.packs, reason: 'adjust' })),
  ];
  // What comes in goes first, so that no batch runs short in between.
  changes.sort((one, other) => other.packs - one.packs);
  for (const { batchId, packs, ...why } of changes) {
    await changePacks(staff, batchId, packs, { ...cause, ...why });
  }
};
