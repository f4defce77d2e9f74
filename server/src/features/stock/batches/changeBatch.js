import { branchOf } from '@ambervial/domain/branchReach';
import { productLabel } from '@ambervial/domain/products/productLabel';
import {
  planAdjustment,
  planMistyped,
  planQuarantine,
  planRelease,
  refuseLoose,
} from '@ambervial/domain/stock/adjustments';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { createOnce } from '../../../db/createOnce.js';
import { StockBatch } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { moveStock } from '../ledger/ledger.js';
import { lockStock } from '../ledger/lockStock.js';
import { readSameGoods } from '../ledger/queries.js';
import { findBatch } from './readBatches.js';

const AUDITED_AS = {
  missing: 'stockBatch.missing',
  found: 'stockBatch.found',
  damaged: 'stockBatch.damaged',
  expired: 'stockBatch.expired',
  sent_back: 'stockBatch.sentBack',
};

// A slip in the books is no loss, so it undoes its booking as a delivery's corrected quantity does.
const MISTYPED = {
  plan: async (batch, change) => {
    const { originId } = await StockBatch.findByPk(batch.id);
    const [firstBooked] = await readSameGoods(originId);
    return planMistyped(batch, change, firstBooked);
  },
  reason: 'correction',
  kind: 'quantity',
  action: 'stockBatch.mistyped',
};

const changeBatch = async (staff, batchId, change, { plan, reason, kind, action }) => {
  const { id, note } = change;
  const batch = await findBatch(staff, batchId);
  const { productId, batchNo } = batch;
  const branch = branchOf(staff, batch.branchId);

  return createOnce({
    id,
    sameAs: [batchId, action, change],
    find: () => findBatch(staff, batchId),
    create: async () => {
      const { product, batches } = (await lockStock(branch, [productId])).get(productId);
      const locked = batches.find(candidate => candidate.id === batchId);
      refuseLoose(product, change, locked);

      await moveStock(staff, [await plan(locked, change)], { reason, kind, note, refId: id });
      await audit(staff, action, batch, {
        name: productLabel(product),
        batchNo,
        ...quantityOf(change),
      });
      return findBatch(staff, batchId);
    },
  });
};

const adjustmentOf = kind => ({
  plan: planAdjustment,
  reason: kind === 'expired' ? 'expire' : 'adjust',
  kind,
  action: AUDITED_AS[kind],
});

export const adjustBatch = (staff, batchId, change) =>
  changeBatch(
    staff,
    batchId,
    change,
    change.kind === 'mistyped' ? MISTYPED : adjustmentOf(change.kind),
  );

export const quarantineBatch = (staff, batchId, change) =>
  changeBatch(staff, batchId, change, {
    plan: planQuarantine,
    reason: 'quarantine',
    action: 'stockBatch.quarantined',
  });

export const releaseBatch = (staff, batchId, change) =>
  changeBatch(staff, batchId, change, {
    plan: planRelease,
    reason: 'quarantine',
    action: 'stockBatch.released',
  });
