import { Conflict } from '@ambervial/domain/errors';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import { changeOf } from '@ambervial/domain/stock/shelfMoves';
import { isPicked } from '@ambervial/domain/stock/weighMove';
import { Op } from 'sequelize';
import { StockMove, StocktakeCount } from '../../../db/models/index.js';

/**
 * The books name a sale's lot, but the pack in hand may have been of another. So a lot's first count does not add up
 * with another lot's count from before that sale: the pack would be in both, or in neither.
 */
export const checkCountedTogether = async (stocktake, { id: productId, packSize }, lots) => {
  const counts = await StocktakeCount.findAll({
    where: { stocktakeId: stocktake.id, productId },
    order: ['id'],
    raw: true,
  });
  const latest = new Map(counts.map(count => [lotKey(count), count]));
  const keys = lots.map(lotKey);
  const kept = [...latest.values()].filter(count => !keys.includes(lotKey(count)));
  if (kept.length === 0 || keys.every(key => latest.has(key))) {
    return;
  }

  const moves = await StockMove.findAll({
    where: { branchId: stocktake.branchId, productId, id: { [Op.gt]: counts[0].afterMoveId } },
    raw: true,
  });
  const picks = moves.filter(move =>
    isPicked({ reason: move.reason, delta: unitsOf(changeOf(move), packSize) }),
  );
  const outdated = kept.filter(count =>
    picks.some(move => Number(move.id) > Number(count.afterMoveId)),
  );
  if (outdated.length > 0) {
    throw new Conflict('inventory.countTogether', {
      count: outdated.length,
      lots: outdated.map(count => count.batchNo ?? '–').join(', '),
    });
  }
};
