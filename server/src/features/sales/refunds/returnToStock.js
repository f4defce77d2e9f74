import { allocate } from '@ambervial/domain/stock/allocate';
import { SaleAllocation } from '../../../db/models/index.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';

const stillOut = ({ allocations }, productId) =>
  allocations
    .filter(allocation => allocation.productId === productId)
    .map(allocation => ({ ...allocation, usableQty: allocation.qty - allocation.returnedQty }));

/** Puts a refund's units back, quarantined, in the batches that they left. Gives the units that each batch took. */
export const returnToStock = async (staff, branch, sale, { id, lines, at }) => {
  const returns = lines.flatMap(({ productId, qty }) => allocate(stillOut(sale, productId), qty));

  await lockStock(
    branch,
    lines.map(line => line.productId),
  );
  await moveStock(
    staff,
    returns.map(({ batch, qty }) => ({ batchId: batch.batchId, delta: qty, quarantineDelta: qty })),
    { reason: 'return', refId: id, at },
  );
  await SaleAllocation.bulkCreate(
    returns.map(({ batch, qty }) => ({ ...batch, returnedQty: batch.returnedQty + qty })),
    { updateOnDuplicate: ['returnedQty'] },
  );
  return returns.map(({ batch, qty }) => ({ ...batch, qty }));
};
