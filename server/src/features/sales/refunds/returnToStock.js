import { planReturns } from '@ambervial/domain/sales/planReturns';
import { SaleAllocation } from '../../../db/models/index.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';

const intoQuarantine = ({ allocation, qty, looseQty, value }) => ({
  batchId: allocation.batchId,
  delta: qty,
  looseDelta: looseQty,
  quarantineDelta: qty,
  quarantineLooseDelta: looseQty,
  value,
});

const asReturned = ({ allocation, qty, looseQty }) => ({
  ...allocation,
  returnedQty: allocation.returnedQty + qty,
  returnedLooseQty: allocation.returnedLooseQty + looseQty,
});

/** Puts a refund's units back, quarantined, in the batches that they left. Gives what each batch took. */
export const returnToStock = async (staff, branch, sale, { id, lines, at }) => {
  const returns = planReturns(sale, lines);

  await lockStock(
    branch,
    lines.map(line => line.productId),
  );
  await moveStock(staff, returns.map(intoQuarantine), { reason: 'return', refId: id, at });
  await SaleAllocation.bulkCreate(returns.map(asReturned), {
    updateOnDuplicate: ['returnedQty', 'returnedLooseQty'],
  });
  return returns;
};
