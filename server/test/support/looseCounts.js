import { quantityOf, sumQuantities } from '@ambervial/domain/stock/quantity';
import { createBatch, createProduct } from './products.js';
import { sell } from './sales.js';
import { batchesOf } from './stock.js';
import { lotNamed } from './stocktakes.js';

/** Opens a stocktake on a product that is sold loose from packs of 10. A quantity is `[packs, loose]`, as in `{A: [2, 5]}`. */
export const openLooseCount = async (pharmacy, books) => {
  const { inventory, pharmacist } = pharmacy;
  const product = await createProduct(pharmacy, { packSize: 10, sellLoose: true });
  const line = ([qty, looseQty]) => ({ productId: product.id, ...quantityOf({ qty, looseQty }) });
  const add = (lot, quantity) =>
    createBatch(pharmacy, product, { ...lotNamed(lot), ...line(quantity), costPrice: '4.70' });
  for (const [lot, quantity] of Object.entries(books)) {
    await add(lot, quantity);
  }
  const path = `/stocktakes/${(await inventory.post('/stocktakes')).id}`;
  const batchesIn = async lot =>
    (await batchesOf(inventory, product)).filter(batch => batch.batchNo === lot);

  return {
    product,
    path,
    line,
    add,
    count: counted =>
      inventory.post(`${path}/counts`, {
        productId: product.id,
        lots: Object.entries(counted).map(([lot, [countedQty, countedLooseQty]]) => ({
          ...lotNamed(lot),
          countedQty,
          countedLooseQty,
        })),
      }),
    sell: quantity => sell(pharmacist, [line(quantity)]),
    adjust: async (kind, quantity, lot = 'A') =>
      inventory.post(`/stock-batches/${(await batchesIn(lot))[0].id}/adjustments`, {
        kind,
        ...line(quantity),
      }),
    questions: async () =>
      (await inventory.get(`${path}/products?show=questions`)).items
        .flatMap(item => item.lots)
        .flatMap(lot => lot.questions),
    answer: ({ moveId }, [allowedQty, allowedLooseQty]) =>
      inventory.post(`${path}/answers`, { moveId, allowedQty, allowedLooseQty }),
    post: () => inventory.post(`${path}/post`),
    inBooks: async (lot = 'A') => Object.values(sumQuantities(await batchesIn(lot))),
  };
};
