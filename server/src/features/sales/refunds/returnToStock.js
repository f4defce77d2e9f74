import { planReturns } from '@ambervial/domain/sales/planReturns';
import { SaleAllocation } from '../../../db/models/index.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';

const ontoShelf = ({ allocation, qty, looseQty, value }) => ({
  batchId: allocation.batchId,
  delta: qty,
  looseDelta: looseQty,
  value,
});

const intoQuarantine = back => ({
  ...ontoShelf(back),
  quarantineDelta: back.qty,
  quarantineLooseDelta: back.looseQty,
});

const asReturned = ({ allocation, qty, looseQty }) => ({
  ...allocation,
  returnedQty: allocation.returnedQty + qty,
  returnedLooseQty: allocation.returnedLooseQty + looseQty,
});

/** Puts a refund's units back in their batches, quarantined unless they never left. Gives what each batch took. */
export const returnToStock = async (staff, branch, sale, { id, lines, at }, correction) => {
  const returns = planReturns(sale, lines);

  await lockStock(
    branch,
    lines.map(line => line.productId),
  );
  await moveStock(staff, returns.map(correction ? ontoShelf : intoQuarantine), {
    reason: 'return',
    refId: id,
    at,
    saleId: sale.id,
    entry: correction,
  });
  await SaleAllocation.bulkCreate(returns.map(asReturned), {
    updateOnDuplicate: ['returnedQty', 'returnedLooseQty'],
  });
  return returns;
};
