import { branchOf } from '@ambervial/domain/branchReach';
import { productLabel } from '@ambervial/domain/products/productLabel';
import {
  planAdjustment,
  planQuarantine,
  planRelease,
  refuseLoose,
} from '@ambervial/domain/stock/adjustments';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { createOnce } from '../../../db/createOnce.js';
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
  const { id, kind, note } = change;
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

      await moveStock(staff, [plan(locked, change)], { reason, kind, note, refId: id });
      await audit(staff, action, batch, {
        name: productLabel(product),
        batchNo,
        ...quantityOf(change),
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
