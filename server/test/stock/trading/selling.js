import assert from 'node:assert/strict';
import { sumQuantities } from '@ambervial/domain/stock/quantity';
import { StockBatch } from '../../../src/db/models/index.js';
import { deliveryNear, readyOrder } from '../../support/orders.js';
import { refundOf, saleOf } from '../../support/sales.js';
import { less, NO_CHANGE, someBatch, tryTo } from './steps.js';

/** Adds up picks under the lots that their batches have now, after any correction. */
const byLot = async picks => {
  const sums = {};
  for (const pick of picks) {
    const { batchNo } = await StockBatch.findByPk(pick.batchId);
    sums[batchNo] = sumQuantities([sums[batchNo] ?? {}, pick]);
  }
  return sums;
};

const listedPicks = async (packer, id) => (await packer.get(`/orders/${id}/pick-list`)).items;

/** Packs an order's pick list. The function that it gives repacks if the order says so, and gives what the bag holds. */
const packBag = async (packer, id) => {
  const packed = await listedPicks(packer, id);
  return async () => {
    if (!(await packer.get(`/orders/${id}`)).needsRepack) {
      return packed;
    }
    await packer.post(`/orders/${id}/repack`);
    return listedPicks(packer, id);
  };
};

export default {
  sale: async ({ shop: { pharmacist }, line, dice, later }) => {
    const sale = await tryTo(pharmacist, '/sales', saleOf([line]));
    const back = {
      ...line,
      qty: Math.min(line.qty, 1 + (dice % 4)),
      looseQty: Math.min(line.looseQty, 1 + (dice % 7)),
    };
    if (sale) {
      later(
        back.looseQty > 0 ? 'loose refund' : 'refund',
        async () =>
          (await tryTo(pharmacist, `/sales/${sale.id}/refunds`, refundOf([back]))) && back,
      );
    }
    return sale && less(line);
  },

  'scanned sale': async step => {
    const { shop, line } = step;
    const batchNo = (await someBatch(step))?.batchNo;
    const scanned = batchNo ? [{ productId: line.productId, batchNo }] : [];
    return (await tryTo(shop.pharmacist, '/sales', saleOf([line], { scanned }))) && less(line);
  },

  pickup: async ({ shop, customer, line, later }) => {
    const { id } = await readyOrder(customer, shop, [line]);
    const checkBag = await packBag(shop.pharmacist, id);
    later('handover', async () => {
      const bag = await checkBag();
      const sale = await tryTo(shop.pharmacist, '/sales', saleOf(undefined, { orderId: id }));
      if (sale) {
        assert.deepEqual(await byLot(sale.allocations), await byLot(bag));
      }
      assert.notEqual((await customer.get(`/orders/${id}`)).status, 'ready');
      await tryTo(customer, `/orders/${id}/cancel`);
      return sale && less(line);
    });
    return NO_CHANGE;
  },

  dispatch: async ({ shop, customer, line, dice, later }) => {
    const { id } = await readyOrder(customer, shop, [line], deliveryNear(shop));
    const bag = await listedPicks(shop.pharmacist, id);
    const dispatched = await tryTo(shop.pharmacist, `/orders/${id}/dispatch`);
    assert.deepEqual(await byLot(await listedPicks(shop.pharmacist, id)), await byLot(bag));
    await tryTo(customer, `/orders/${id}/cancel`);
    if (dispatched && dice % 2 === 0) {
      const door = saleOf(undefined, { despiteRecall: true });
      later(
        'delivered',
        async () => (await shop.pharmacist.post(`/orders/${id}/deliver`, door)) && NO_CHANGE,
      );
      return less(line);
    }
    later(
      'failed delivery',
      async () =>
        (await tryTo(shop.pharmacist, `/orders/${id}/fail-delivery`, { reason: 'Nobody home' })) &&
        dispatched &&
        line,
    );
    return dispatched && less(line);
  },
};
