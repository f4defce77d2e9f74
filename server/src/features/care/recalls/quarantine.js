import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { Branch, StockBatch } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { publishStock } from '../../stock/ledger/publishStock.js';
import { quarantinedBy } from './queries.js';

/** Locks a recall's product at every branch, and then makes the moves that `planMoves` gives. */
const moveAtEveryBranch = async (staff, recall, planMoves) => {
  const branches = await Branch.ofTenant(staff).findAll({ order: ['id'] });
  const productIds = [recall.productId];
  for (const branch of branches) {
    await lockStock(branch, productIds);
  }
  await moveStock(staff, await planMoves(), { reason: 'quarantine', refId: recall.id });
  // A recall changes what may be sold even at a branch where nothing moves.
  for (const branch of branches) {
    await announce('stockChanged', { branch, productIds });
    await publishStock(branch.id, 'recall');
  }
};

export const quarantineLot = (staff, recall) =>
  moveAtEveryBranch(staff, recall, async () =>
    (await StockBatch.findAll({ where: { productId: recall.productId } }))
      .filter(batch => isSameLot(batch, recall))
      .map(batch => ({ batchId: batch.id, quarantineDelta: batch.qty - batch.quarantinedQty }))
      .filter(move => move.quarantineDelta > 0),
  );

export const releaseLot = (staff, recall) =>
  moveAtEveryBranch(staff, recall, async () =>
    (await quarantinedBy(recall))
      .filter(({ qty }) => qty > 0)
      .map(({ batchId, qty }) => ({ batchId, quarantineDelta: -qty })),
  );
