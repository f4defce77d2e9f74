import { Conflict } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { createOnce } from '../../../db/createOnce.js';
import { queryRow, sql } from '../../../db/query.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { audit } from '../../identity/audit/audit.js';
import { reworkOrders } from '../../orders/customerOrders/reworkOrders.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { allBranchesOf, lockEverywhere } from './lockEverywhere.js';
import { findRecall } from './readRecalls.js';
import { tellCustomers } from './tellCustomers.js';
import { batchesOfLot, holdersOfLot } from './traceLot.js';

const quarantineEverywhere = async (staff, branches, recall) => {
  await lockEverywhere(branches, recall.productId);
  const moves = (await batchesOfLot(recall))
    .map(batch => ({ batchId: batch.id, quarantineDelta: batch.qty - batch.quarantinedQty }))
    .filter(move => move.quarantineDelta > 0);
  await moveStock(staff, moves, { reason: 'quarantine', refId: recall.id });
};

/** Recalls a lot at every branch, whichever ones the caller reaches. */
export const recallLot = async (staff, recall) => {
  const { id, productId, batchNo, reason } = recall;
  const product = await findOwnProduct(staff, productId);
  const branches = await allBranchesOf(staff);

  const saved = await createOnce({
    id,
    sameAs: [staff.tenantId, recall],
    find: () => findRecall(staff, id),
    create: async () => {
      const isNew = await queryRow(sql`
        INSERT INTO recalls (id, tenant_id, product_id, batch_no, reason, membership_id)
        VALUES (${id}, ${staff.tenantId}, ${productId}, ${batchNo}, ${reason}, ${staff.id}) ON CONFLICT DO NOTHING RETURNING id`);
      if (!isNew) {
        throw new Conflict('recalls.alreadyRecalled', { batchNo }, { field: 'batchNo' });
      }
      // The locks come first, so that a sale under way is among those traced.
      await quarantineEverywhere(staff, branches, recall);
      await tellCustomers(recall, 'recall', holdersOfLot(recall));
      await audit(staff, 'recall.started', recall, { name: productLabel(product), batchNo });
      return findRecall(staff, id);
    },
  });
  for (const branch of branches) {
    await reworkOrders(branch, [productId]);
  }
  return saved;
};
