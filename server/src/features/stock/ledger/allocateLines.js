import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { isService } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { freeOf } from '@ambervial/domain/stock/batchParts';
import { chooseBatches, findSetAsidePack } from '@ambervial/domain/stock/chooseBatches';
import { covers, quantitiesByProduct, sellableOf } from '@ambervial/domain/stock/quantity';
import { whyUnsellable } from '@ambervial/domain/stock/whyUnsellable';

const checkHeldLots = (stock, held) => {
  const batches = [...stock.values()].flatMap(shelf => shelf.batches);
  const isThere = lot =>
    batches.some(batch => batch.id === lot.batchId && covers(freeOf(batch), lot, batch.packSize));
  if (!held.every(isThere)) {
    throw new Conflict('orders.refusal.repackFirst');
  }
};

const checkSupply = (shelf, line) => {
  const { product, batches, sellable, sellableLoose } = shelf;
  const name = productLabel(product);
  if (!covers(sellableOf(shelf), line, (batches[0] ?? product).packSize)) {
    throw new Refusal(
      'stock.short',
      {
        name,
        sellable,
        sellableLoose,
        context: sellableLoose > 0 ? 'loose' : whyUnsellable(batches),
      },
      { details: { productId: product.id, sellable, ...(sellableLoose > 0 && { sellableLoose }) } },
    );
  }
  const pack = findSetAsidePack(batches, line);
  if (pack) {
    throw new Refusal(
      pack.code,
      { name, batchNo: pack.batchNo },
      { details: { productId: product.id } },
    );
  }
};

/** The batches that supply `{productId, qty, looseQty}` lines from locked `stock`. A service needs none. */
export const allocateLines = (stock, lines, { scanned = [], held = [] }) => {
  checkHeldLots(stock, held);
  return [...quantitiesByProduct(lines)].flatMap(([productId, quantity]) => {
    const shelf = stock.get(productId);
    if (isService(found(shelf.product))) {
      return [];
    }
    const line = {
      ...quantity,
      held,
      scanned: scanned.filter(pack => pack.productId === productId),
    };
    checkSupply(shelf, line);
    return chooseBatches(shelf.batches, line);
  });
};
