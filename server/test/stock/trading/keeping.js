import { difference, sumQuantities } from '@ambervial/domain/stock/quantity';
import { batchesOf } from '../../support/stock.js';
import { less, NO_CHANGE, oneOf, someBatch, tryTo } from './steps.js';

const writeOffOpenBoxes = async (admin, product) => {
  const batches = await batchesOf(admin, product);
  for (const { id, looseQty: all, quarantinedLooseQty: held } of batches) {
    const heaps = [{ looseQty: held, fromQuarantine: true }, { looseQty: all - held }];
    for (const heap of heaps.filter(({ looseQty }) => looseQty > 0)) {
      await admin.post(`/stock-batches/${id}/adjustments`, { ...heap, kind: 'damaged' });
    }
  }
  return less({ looseQty: sumQuantities(batches).looseQty });
};

export default {
  transfer: async ({ shop, otherShop, line, dice, later }) => {
    const transfer = await tryTo(shop.inventory, '/transfers', {
      toBranchId: otherShop.branch.id,
      lines: [line],
    });
    if (!transfer) {
      return undefined;
    }
    const [first] = transfer.lines;
    const lost = { lines: [{ batchId: first.batchId, receivedQty: 0, receivedLooseQty: 0 }] };
    const [name, side, step, body] = oneOf(
      [
        ['transfer received', otherShop, 'receive'],
        ['transfer cancelled', shop, 'cancel'],
        ['transfer short', otherShop, 'receive', lost],
      ],
      dice,
    );
    later(name, async () => {
      await side.inventory.post(`/transfers/${transfer.id}/${step}`, body);
      return body ? difference(line, first) : line;
    });
    return less(line);
  },

  count: async step => {
    const {
      shop: { inventory },
      product,
      quantity,
    } = step;
    const batch = await someBatch(step);
    if (!batch) {
      return undefined;
    }
    const { batchNo, expiry } = batch;
    const lot = (await batchesOf(inventory, product)).filter(other => other.batchNo === batchNo);
    const { id } = await inventory.post('/stocktakes');
    await inventory.post(`/stocktakes/${id}/counts`, {
      productId: product.id,
      lots: [{ batchNo, expiry, countedQty: quantity.qty, countedLooseQty: quantity.looseQty }],
    });
    await inventory.post(`/stocktakes/${id}/post`);
    return difference(quantity, sumQuantities(lot));
  },

  recall: async ({ shop: { pharmacist }, product, dice, later }) => {
    const reason = 'A slip';
    const recall = await tryTo(pharmacist, '/recalls', {
      productId: product.id,
      batchNo: `L${dice % 3}`,
      reason,
    });
    if (recall) {
      later(
        'lift',
        async () => (await pharmacist.post(`/recalls/${recall.id}/lift`, { reason })) && NO_CHANGE,
      );
    }
    return recall && NO_CHANGE;
  },

  damage: async step => {
    const { shop, quantity, dice } = step;
    const batch = await someBatch(step);
    const adjustment = { ...quantity, kind: 'damaged', fromQuarantine: dice % 2 === 0 };
    return (
      batch &&
      (await tryTo(shop.inventory, `/stock-batches/${batch.id}/adjustments`, adjustment)) &&
      less(quantity)
    );
  },

  'pack size correction': async ({ admin, product, dice, first }) => {
    await first('open boxes written off', () => writeOffOpenBoxes(admin, product));
    const packSize = oneOf(
      [7, 20, 28, 30].filter(size => size !== product.packSize),
      dice,
    );
    const { qty } = sumQuantities(await batchesOf(admin, product));
    if (!(await tryTo(admin, `/products/${product.id}`, { packSize }, 'patch'))) {
      return undefined;
    }
    const looseQty = qty * (packSize - product.packSize);
    await product.reload();
    return { looseQty };
  },
};
