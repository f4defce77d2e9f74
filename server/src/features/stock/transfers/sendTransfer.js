import { branchOf } from '@ambervial/domain/branchReach';
import { found, Refusal } from '@ambervial/domain/errors';
import { isService } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { quantitiesByProduct } from '@ambervial/domain/stock/quantity';
import { createOnce } from '../../../db/createOnce.js';
import { Branch, Transfer, TransferLine } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { takeLockedStock } from '../ledger/ledger.js';
import { lockStock } from '../ledger/lockStock.js';
import { findTransfer } from './readTransfers.js';
import { recordTransferStep } from './recordTransferStep.js';

/** What is already loose may always be sent, but only a product that is sold loose has a pack opened for it. */
const checkSendable = (stock, lines) => {
  for (const [productId, { looseQty }] of quantitiesByProduct(lines)) {
    const { product, sellableLoose } = stock.get(productId);
    const name = productLabel(found(product));
    if (isService(product)) {
      throw new Refusal('stock.notKept', { name });
    }
    if (!product.sellLoose && looseQty > sellableLoose) {
      throw new Refusal('orders.refusal.wholePacksOnly', { name });
    }
  }
};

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
      const stock = await lockStock(
        from,
        lines.map(line => line.productId),
        { onHand: true },
      );
      checkSendable(stock, lines);
      const taken = await takeLockedStock(staff, stock, lines, {
        reason: 'transfer',
        refId: id,
        otherBranchId: to.id,
      });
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
      await TransferLine.bulkCreate(taken.map(lot => ({ ...lot, transferId: id })));
      return recordTransferStep(staff, from, id);
    },
  });
};
