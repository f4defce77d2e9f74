import { branchOf } from '@ambervial/domain/branchReach';
import { followShelf } from '@ambervial/domain/stock/followShelf';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { dateIn } from '@ambervial/domain/time';
import { Product, StockBatch, StocktakeCount } from '../../../db/models/index.js';
import { withDocuments } from '../batches/moveDocuments.js';
import { markRecalled } from '../ledger/recalledLots.js';
import { findLines } from './lines.js';
import { readMovesSinceCounts } from './queries.js';

/** A Map from the id of each product that has moved since its count to its `{moves, counts, batches, lines, packSize}`. */
const readHistories = async (stocktake, { timeZone }, onlyProductIds) => {
  const where = { stocktakeId: stocktake.id, ...(onlyProductIds && { productId: onlyProductIds }) };
  const moves = await readMovesSinceCounts(
    stocktake,
    await StocktakeCount.min('afterMoveId', { where }),
    onlyProductIds,
  );
  const productIds = [...new Set(moves.map(move => move.productId))];
  if (productIds.length === 0) {
    return new Map();
  }

  const products = await Product.findAll({
    attributes: ['id', 'packSize'],
    where: { id: productIds },
    raw: true,
  });
  const histories = new Map(
    products.map(({ id, packSize }) => [
      id,
      { moves: [], counts: [], batches: [], lines: [], packSize },
    ]),
  );
  const counts = await StocktakeCount.findAll({
    where: { ...where, productId: productIds },
    order: ['id'],
    raw: true,
  });
  const batches = await StockBatch.findAll({
    where: { branchId: stocktake.branchId, productId: productIds },
    order: [['receivedAt', 'DESC']],
    raw: true,
  });
  const parts = {
    moves: (await withDocuments(moves)).map(move => ({
      ...move,
      id: Number(move.id),
      date: dateIn(move.at, timeZone),
    })),
    counts: counts.map(count => ({ ...count, afterMoveId: Number(count.afterMoveId) })),
    batches: await markRecalled(batches),
    lines: await findLines(stocktake, productIds),
  };
  for (const [part, rows] of Object.entries(parts)) {
    rows.forEach(row => histories.get(row.productId)[part].push(row));
  }
  return histories;
};

const describeQuestion = ({ move, moved, choices, allowed, answered }) => ({
  ...move,
  moveId: move.id,
  delta: moved.qty,
  looseDelta: moved.looseQty,
  choices: choices.map(choice => choice.qty),
  looseChoices: choices.map(choice => choice.looseQty),
  allowedQty: allowed.qty,
  allowedLooseQty: allowed.looseQty,
  answered,
});

const followProduct = ([productId, history]) =>
  followShelf(history).map(lot => ({
    ...lot,
    productId,
    packSize: history.packSize,
    // A lot that was booked after its count has a real cost in place of its line's guess.
    costPrice: [...history.batches, ...history.lines].find(row => lotKey(row) === lotKey(lot))
      .costPrice,
    questions: lot.questions.map(describeQuestion),
  }));

/**
 * Adds `followed` to a stocktake: the lots, as they stand at this moment, of the products that have moved since
 * their count. A closed stocktake has none, since its lines are final.
 */
export const followCounts = async (staff, { id, branchId, status }, onlyProductIds) => {
  const stocktake = { id, branchId, status };
  const histories =
    status === 'open'
      ? await readHistories(stocktake, branchOf(staff, branchId), onlyProductIds)
      : [];
  return { ...stocktake, followed: [...histories].flatMap(followProduct) };
};

export const questionsOf = ({ followed }) => followed.flatMap(lot => lot.questions);
