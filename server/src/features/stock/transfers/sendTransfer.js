import { branchOf } from '@ambervial/domain/branchReach';
import { found, Refusal } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { Branch, Transfer } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { takeStock } from '../ledger/ledger.js';
import { findTransfer } from './readTransfers.js';
import { recordTransferStep } from './recordTransferStep.js';

/** Takes sellable units from the batches that expire first. They belong to neither branch until they arrive. */
export const sendTransfer = async (staff, { id, fromBranchId, toBranchId, note, lines }) => {
  const { tenantId } = staff;
  const from = branchOf(staff, fromBranchId);
  const to = found(await Branch.findOne({ where: { id: toBranchId, tenantId } }));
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
      await queryRows(sql`
        INSERT INTO transfer_lines (transfer_id, batch_id, qty)
        SELECT ${id}, * FROM ${rowsAsTable('taken', taken, { batchId: 'uuid', qty: 'int' })}`);
      return recordTransferStep(staff, from, id);
    },
  });
};
