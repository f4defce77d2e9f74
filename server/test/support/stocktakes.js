import assert from 'node:assert/strict';
import { deliveryOf, submitPurchaseOrder } from './procurement.js';
import { createBatch, createProduct } from './products.js';
import { sell, units } from './sales.js';
import { batchesOf } from './stock.js';

const EXPIRIES = { OLD: '2020-01-31', A: '2097-01-31', B: '2098-01-31', C: '2099-01-31' };

export const lotNamed = batchNo => ({ batchNo, expiry: EXPIRIES[batchNo] });

/** Opens a stocktake on a new product, of whose lots the books have `{A: 5, B: 10}`. Gives what can be done meanwhile. */
export const openCount = async (pharmacy, books) => {
  const { inventory, pharmacist } = pharmacy;
  const product = await createProduct(pharmacy);
  for (const [batchNo, qty] of Object.entries(books)) {
    await createBatch(pharmacy, product, { ...lotNamed(batchNo), qty });
  }
  const path = `/stocktakes/${(await inventory.post('/stocktakes')).id}`;
  const batchPath = async batchNo =>
    `/stock-batches/${(await batchesOf(inventory, product)).find(batch => batch.batchNo === batchNo).id}`;
  const lotsOn = async show =>
    (await inventory.get(`${path}/products?show=${show}`)).items.flatMap(item => item.lots);

  /** The lots that have units in the books. */
  const readBooks = async () =>
    (await batchesOf(inventory, product))
      .filter(batch => batch.qty > 0)
      .reduce((lots, { batchNo, qty }) => ({ ...lots, [batchNo]: (lots[batchNo] ?? 0) + qty }), {});

  /** A lot has a batch for each delivery, so a loss may come off several. */
  const adjust = async (kind, total, lot = 'A') => {
    let left = total;
    for (const batch of await batchesOf(inventory, product)) {
      const qty = kind === 'found' ? left : Math.min(left, batch.qty);
      if (batch.batchNo === lot && qty > 0) {
        await inventory.post(`/stock-batches/${batch.id}/adjustments`, { kind, qty });
        left -= qty;
      }
    }
    assert.equal(left, 0);
  };

  return {
    product,
    path,
    lotsOn,
    readBooks,
    count: counted =>
      inventory.post(`${path}/counts`, {
        productId: product.id,
        lots: Object.entries(counted).map(([lot, countedQty]) => ({
          ...lotNamed(lot),
          countedQty,
        })),
      }),
    sell: qty => sell(pharmacist, [units(product, qty)]),
    adjust,
    quarantine: async (qty, lot = 'A') =>
      inventory.post(`${await batchPath(lot)}/quarantines`, { qty, note: 'Crushed' }),
    addStock: (qty, lot = 'A') =>
      inventory.post('/stock-batches', {
        ...units(product, qty),
        ...lotNamed(lot),
        costPrice: '1',
      }),
    deliver: async (qty, lot = 'A', unitCost = '1') => {
      const { id } = await submitPurchaseOrder(pharmacy, [{ ...units(product, qty), unitCost }]);
      await inventory.post(
        `/purchase-orders/${id}/receipts`,
        deliveryOf([{ ...units(product, qty), ...lotNamed(lot) }]),
      );
    },
    send: (qty, to, from = pharmacy) =>
      from.inventory.post('/transfers', { toBranchId: to.branch.id, lines: [units(product, qty)] }),
    questions: async () => (await lotsOn('questions')).flatMap(lot => lot.questions),
    answer: ({ moveId }, allowedQty, client = inventory) =>
      client.post(`${path}/answers`, { moveId, allowedQty }),
    post: async () => {
      await inventory.post(`${path}/post`);
      return readBooks();
    },
  };
};
