import { undoLots } from '@ambervial/domain/imports/undoLots';
import { moveStock } from '../../ledger/ledger.js';
import { lockStock } from '../../ledger/lockStock.js';
import { readMovedBatches } from './queries.js';

const isAtBranch = ({ lots, changes }) =>
  lots.length > 0 || changes.some(({ field }) => ['costPrice', 'reorderLevel'].includes(field));

/**
 * Takes out the lots that the `rows` booked and puts their costs back, as corrections, which are no loss.
 * Gives a Map from product id to what `undoLots` made of it.
 */
export const undoStock = async (run, rows) => {
  const stockRows = rows.filter(isAtBranch);
  const productIds = stockRows.map(row => row.productId);
  if (productIds.length === 0) {
    return new Map();
  }
  const stock = await lockStock(run.branch, productIds);
  const histories = new Map(
    (await readMovedBatches(run, productIds)).map(({ qtyMoved, looseQtyMoved, ...history }) => [
      history.id,
      { ...history, moved: { qty: qtyMoved, looseQty: looseQtyMoved } },
    ]),
  );
  const movedBatchesOf = productId =>
    stock
      .get(productId)
      .batches.filter(({ id }) => histories.has(id))
      .map(batch => ({ ...batch, ...histories.get(batch.id) }));
  const outcomes = new Map(
    stockRows.map(row => [row.productId, undoLots(movedBatchesOf(row.productId), row)]),
  );

  await moveStock(
    run.staff,
    [...outcomes.values()].flatMap(outcome => outcome.moves),
    { reason: 'correction', kind: 'undone', refId: run.id, note: run.fileName },
  );
  return outcomes;
};
