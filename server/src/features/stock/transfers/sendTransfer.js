import { branchOf } from '@ambervial/domain/branchReach';
import { found, Refusal } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { Branch, Transfer, TransferLine } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { takeStock } from '../ledger/ledger.js';
import { findTransfer } from './readTransfers.js';
import { recordTransferStep } from './recordTransferStep.js';

/** Takes sellable units from the batches that expire first. They belong to neither branch until they arrive. */
export const sendTransfer = async (staff, { id, fromBranchId, toBranchId, note, lines }) => {
  const { tenantId } = staff;
  const from = branchOf(staff, fromBranchId);
  const to = found(await Branch.ofTenant(staff).findByPk(toBranchId));
  if (to.id === from.id) {
    throw new Refusal('stock.sameBranch', {}, { field: 'toBranchId' });
  }

  return createOnce({
    id,
    sameAs: [from.id, to.id, lines],
    find: () => findTransfer(staff, id),
    create: async () => {
      const taken = await takeStock(staff, from, lines, { reason: 'transfer', refId: id });
      const number = await nextNumber(tenantId, 'transfer');

      await Transfer.create({
        id,
        tenantId,
        number,
        fromBranchId: from.id,
        toBranchId,
        note,
        sentBy: staff.id,
      });
      await TransferLine.bulkCreate(
        taken.map(({ batchId, qty }) => ({ transferId: id, batchId, qty })),
      );
      return recordTransferStep(staff, from, id);
    },
  });
};
