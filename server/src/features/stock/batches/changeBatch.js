import { branchOf } from '@ambervial/domain/branchReach';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { planAdjustment, planQuarantine, planRelease } from '@ambervial/domain/stock/adjustments';
import { createOnce } from '../../../db/createOnce.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { audit } from '../../identity/audit/audit.js';
import { moveStock } from '../ledger/ledger.js';
import { lockStock } from '../ledger/lockStock.js';
import { findBatch } from './readBatches.js';

const AUDITED_AS = {
  missing: 'stockBatch.missing',
  found: 'stockBatch.found',
  damaged: 'stockBatch.damaged',
  expired: 'stockBatch.expired',
  sent_back: 'stockBatch.sentBack',
};

const changeBatch = async (staff, batchId, change, { plan, reason, action }) => {
  const { id, kind, qty, note } = change;
  const batch = await findBatch(staff, batchId);
  const { productId, batchNo } = batch;
  const branch = branchOf(staff, batch.branchId);

  return createOnce({
    id,
    sameAs: [batchId, action, change],
    find: () => findBatch(staff, batchId),
    create: async () => {
      const { batches } = (await lockStock(branch, [productId])).get(productId);
      const move = plan(
        batches.find(locked => locked.id === batchId),
        change,
      );

      await moveStock(staff, [move], { reason, kind, note, refId: id });
      await audit(staff, action, batch, {
        name: productLabel(await findOwnProduct(staff, productId)),
        batchNo,
        qty,
      });
      return findBatch(staff, batchId);
    },
  });
};

export const adjustBatch = (staff, batchId, change) =>
  changeBatch(staff, batchId, change, {
    plan: planAdjustment,
    reason: change.kind === 'expired' ? 'expire' : 'adjust',
    action: AUDITED_AS[change.kind],
  });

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
