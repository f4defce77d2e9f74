import { missingLotsOf } from '@ambervial/domain/stock/planArrival';
import { totalAtCost } from '@ambervial/domain/stock/totalAtCost';
import { audit } from '../../identity/audit/audit.js';
import { publishStock } from '../ledger/publishStock.js';
import { findTransfer } from './readTransfers.js';

const AUDITED_AS = {
  sent: 'transfer.sent',
  received: 'transfer.received',
  cancelled: 'transfer.cancelled',
};

/** Audits the status that staff at `branch` gave a transfer, tells both branches, and gives the transfer. */
export const recordTransferStep = async (staff, branch, id) => {
  const transfer = await findTransfer(staff, id);
  const { status, number, fromName, toName, missingQty, missingLooseQty } = transfer;
  const missingAmount = totalAtCost(missingLotsOf(transfer.lines), staff.tenant.currency);

  await audit(
    staff,
    missingQty + missingLooseQty > 0 ? 'transfer.receivedShort' : AUDITED_AS[status],
    { id, branchId: branch.id },
    {
      number,
      fromName,
      toName,
      missingQty,
      missingAmount,
      ...(missingLooseQty > 0 && { missingLooseQty, context: 'loose' }),
    },
  );
  await publishStock(transfer.fromBranchId, 'transfer');
  await publishStock(transfer.toBranchId, 'transfer');
  return transfer;
};
