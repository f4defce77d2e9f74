import { planQuarantine, planRelease } from '@ambervial/domain/stock/adjustments';
import { quarantinedOf, unquarantinedOf } from '@ambervial/domain/stock/batchParts';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { atMost, isNothing } from '@ambervial/domain/stock/quantity';
import { StockBatch } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockEverywhere } from '../../stock/ledger/lockStock.js';
import { publishStock } from '../../stock/ledger/publishStock.js';
import { quarantinedBy } from './queries.js';

/** Locks a recall's product at every branch, and then makes the moves that `planMoves` gives. */
const moveAtEveryBranch = async (staff, recall, planMoves) => {
  const productIds = [recall.productId];
  const branches = await lockEverywhere(staff, productIds);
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
      .filter(batch => isSameLot(batch, recall) && !isNothing(unquarantinedOf(batch)))
      .map(batch => planQuarantine(batch, unquarantinedOf(batch))),
  );

export const releaseLot = (staff, recall) =>
  moveAtEveryBranch(staff, recall, async () =>
    (await quarantinedBy(recall)).flatMap(({ heldByRecall, ...batch }) => {
      const quantity = atMost(heldByRecall, quarantinedOf(batch), batch.packSize);
      return isNothing(quantity) ? [] : planRelease(batch, quantity);
    }),
  );
