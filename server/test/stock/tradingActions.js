import assert from 'node:assert/strict';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { refundOf, saleOf, units } from '../support/sales.js';
import { batchesOf, countOf } from '../support/stock.js';

/** Gives the reply, or undefined where a rule refused the call. Any other answer fails the test. */
const tryTo = async (client, path, body) => {
  const reply = await client.attempt.post(path, body);
  assert.ok([200, 201, 409, 422].includes(reply.status), `${path} answered ${reply.status}`);
  assert.notEqual(reply.body.code, 'errors.invalid', reply.body.message);
  return reply.status < 300 ? reply.body : undefined;
};

const someBatch = async ({ shop, product, dice }) => {
  const batches = await batchesOf(shop.inventory, product);
  const batch = batches[dice % batches.length];
  const sameLot = batches.filter(other => other.batchNo === batch.batchNo);
  return batch && { ...batch, lotQty: sameLot.reduce((sum, { qty }) => sum + qty, 0) };
};

const unitsByLot = rows =>
  rows.reduce((sums, { batchNo, qty }) => ({ ...sums, [batchNo]: (sums[batchNo] ?? 0) + qty }), {});

const listedLots = async (packer, id) =>
  unitsByLot((await packer.get(`/orders/${id}/pick-list`)).items);

/** Packs an order's pick list. The function that it gives repacks if the order says so, and gives what the bag holds. */
const packBag = async (packer, id) => {
  const packed = await listedLots(packer, id);
  return async () => {
    if (!(await packer.get(`/orders/${id}`)).needsRepack) {
      return packed;
    }
    await packer.post(`/orders/${id}/repack`);
    return listedLots(packer, id);
  };
};

// Each action gives the units that it should add to the pharmacy's stock, or nothing if it was refused.
// What it passes to `later` runs as a step of its own, with other steps in between.
export const ACTIONS = {
  receipt: async ({ shop: { inventory, branch }, supplier, product, qty, dice }) => {
    const line = units(product, qty * 3);
    const { id } = await inventory.post('/purchase-orders', {
      supplierId: supplier.id,
      branchId: branch.id,
      lines: [{ ...line, unitCost: `1.${dice % 2}` }],
    });
    await inventory.post(`/purchase-orders/${id}/submit`);
    await inventory.post(`/purchase-orders/${id}/receipts`, {
      lines: [
        { ...line, batchNo: `L${dice % 3}`, expiry: addDays(todayAt(branch), 100 + (dice % 3)) },
      ],
    });
    return line.qty;
  },

  sale: async ({ shop: { pharmacist }, product, qty, dice, later }) => {
    const sale = await tryTo(pharmacist, '/sales', saleOf([units(product, qty)]));
    const back = 1 + (dice % 4);
    if (sale) {
      later(
        'refund',
        async () =>
          (await tryTo(
            pharmacist,
            `/sales/${sale.id}/refunds`,
            refundOf([units(product, back)]),
          )) && back,
      );
    }
    return sale && -qty;
  },

  scannedSale: async step => {
    const { shop, product, qty } = step;
    const line = units(product, qty);
    const scanned = [{ ...line, batchNo: (await someBatch(step))?.batchNo }];
    return (await tryTo(shop.pharmacist, '/sales', saleOf([line], { scanned }))) && -qty;
  },

  pickup: async ({ shop, customer, product, qty, later }) => {
    const { id } = await readyOrder(customer, shop, [units(product, qty)]);
    const checkBag = await packBag(shop.pharmacist, id);
    later('handover', async () => {
      const bag = await checkBag();
      const sale = await tryTo(shop.pharmacist, '/sales', saleOf(undefined, { orderId: id }));
      if (sale) {
        assert.deepEqual(unitsByLot(sale.allocations), bag);
      }
      assert.notEqual((await customer.get(`/orders/${id}`)).status, 'ready');
      await tryTo(customer, `/orders/${id}/cancel`);
      return sale && -qty;
    });
    return 0;
  },

  delivery: async ({ shop, customer, product, qty, later }) => {
    const { id } = await readyOrder(customer, shop, [units(product, qty)], deliveryNear(shop));
    const bag = await listedLots(shop.pharmacist, id);
    const dispatched = await tryTo(shop.pharmacist, `/orders/${id}/dispatch`);
    assert.deepEqual(await listedLots(shop.pharmacist, id), bag);
    await tryTo(customer, `/orders/${id}/cancel`);
    later(
      'failed delivery',
      async () =>
        (await tryTo(shop.pharmacist, `/orders/${id}/fail-delivery`, { reason: 'Nobody home' })) &&
        dispatched &&
        qty,
    );
    return dispatched && -qty;
  },

  transfer: async ({ shop, otherShop, product, qty, dice, later }) => {
    const transfer = await tryTo(shop.inventory, '/transfers', {
      toBranchId: otherShop.branch.id,
      lines: [units(product, qty)],
    });
    const [side, step] = dice % 3 ? [otherShop, 'receive'] : [shop, 'cancel'];
    if (transfer) {
      later(
        `transfer ${step}`,
        async () => (await side.inventory.post(`/transfers/${transfer.id}/${step}`)) && qty,
      );
    }
    return transfer && -qty;
  },

  count: async step => {
    const { inventory } = step.shop;
    const batch = await someBatch(step);
    if (!batch) {
      return undefined;
    }
    const { id } = await inventory.post('/stocktakes');
    await inventory.post(`/stocktakes/${id}/counts`, countOf(batch, step.qty));
    await inventory.post(`/stocktakes/${id}/post`);
    return step.qty - batch.lotQty;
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
        async () => (await pharmacist.post(`/recalls/${recall.id}/lift`, { reason })) && 0,
      );
    }
    return recall && 0;
  },

  damage: async step => {
    const { shop, qty, dice } = step;
    const batch = await someBatch(step);
    return (
      batch &&
      (await tryTo(shop.inventory, `/stock-batches/${batch.id}/adjustments`, {
        kind: 'damaged',
        qty,
        fromQuarantine: dice % 2 === 0,
      })) &&
      -qty
    );
  },
};
