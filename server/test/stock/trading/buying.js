import { toMoney } from '@ambervial/domain/money';
import { packsOf } from '@ambervial/domain/procurement/priceDelivery';
import Big from 'big.js';
import { StockMove } from '../../../src/db/models/index.js';
import { less, NO_CHANGE, oneOf, someBatch, someCost, someLot, tryTo } from './steps.js';

const reason = 'A slip';

const invoiceLine = (product, qty, dice) => ({
  productId: product.id,
  qty,
  freeQty: oneOf([0, 1, 0, 2], dice),
  costPrice: someCost(dice),
  discountPercent: oneOf(['0', '0', '0', '0', '2.5', '10', '33.33'], dice),
  taxRate: oneOf(['0', '5.5', '20'], Math.floor(dice / 3)),
  ...someLot(product, dice),
});

const noteInvoice = (papers, { id, supplierId, net, total }) =>
  papers.set(id, { supplierId, bought: net, owed: total });

const noteReturn = (papers, { id, supplierId, total, lines: [{ value, deliveryId }] }) =>
  papers.set(id, { supplierId, deliveryId, returned: value, owed: Big(total).neg() });

const correctLater = ({ admin, product, suppliers, papers, count, dice, later }, delivery) =>
  later('delivery correction', async () => {
    const [before] = delivery.lines;
    const after = {
      ...invoiceLine(product, oneOf([count * 3, count * 3 - 1, count * 4], dice), dice + 1),
      id: before.id,
    };
    const corrected = await tryTo(admin, `/deliveries/${delivery.id}/corrections`, {
      reason,
      lines: dice % 11 === 0 ? [] : [after],
      supplierId: delivery.purchaseOrderId ? undefined : oneOf(suppliers, count).id,
    });
    if (!corrected) {
      return undefined;
    }
    noteInvoice(papers, corrected);
    for (const [id, { deliveryId }] of papers) {
      if (deliveryId === delivery.id) {
        noteReturn(papers, await admin.get(`/supplier-returns/${id}`));
      }
    }
    // What a count had already put right does not change the shelf again.
    const explained = await StockMove.sum('delta', {
      where: { refId: delivery.id, reason: 'adjust' },
    });
    return { qty: packsOf(corrected.lines[0] ?? {}) - packsOf(before) + explained };
  });

export default {
  invoice: async step => {
    const { shop, supplier, product, papers, count, dice } = step;
    const line = invoiceLine(product, count * 3, dice);
    const delivery = await shop.inventory.post('/deliveries', {
      supplierId: supplier.id,
      discount: toMoney(oneOf(['0', '0.05'], dice), step.currency),
      lines: [line],
    });
    noteInvoice(papers, delivery);
    correctLater(step, delivery);
    return { qty: packsOf(line) };
  },

  receipt: async step => {
    const {
      shop: { inventory },
      supplier,
      product,
      papers,
      count,
      dice,
      id,
    } = step;
    const line = invoiceLine(product, count * 3, dice);
    const order = await inventory.post('/purchase-orders', {
      supplierId: supplier.id,
      lines: [{ productId: product.id, qty: packsOf(line), unitCost: '1' }],
    });
    await inventory.post(`/purchase-orders/${order.id}/submit`);
    await inventory.post(`/purchase-orders/${order.id}/receipts`, { id, lines: [line] });
    const delivery = await inventory.get(`/deliveries/${id}`);
    noteInvoice(papers, delivery);
    correctLater(step, delivery);
    return { qty: packsOf(line) };
  },

  'opening stock': async ({
    admin,
    shop: { inventory },
    product,
    papers,
    count: qty,
    dice,
    later,
    number,
  }) => {
    // A cost of its own keeps it from joining another batch.
    const costPrice = Big(number).div(10000).plus(2);
    const { id } = await inventory.post('/stock-batches', {
      productId: product.id,
      qty,
      costPrice,
      ...someLot(product, dice),
    });
    papers.set(id, { bought: costPrice.times(qty) });

    later('batch correction', async () => {
      const rightCost = costPrice.plus(oneOf([1, -1], dice));
      await admin.patch(`/stock-batches/${id}`, {
        reason,
        costPrice: rightCost,
        ...someLot(product, dice + 1),
      });
      papers.set(id, { bought: rightCost.times(qty) });
      return NO_CHANGE;
    });
    return { qty };
  },

  return: async step => {
    const { shop, supplier, quantity, papers, dice, later } = step;
    const batch = await someBatch(step);
    const supplierId = batch?.supplierId ?? supplier.id;
    const lines = [{ ...quantity, batchId: batch?.id, fromQuarantine: dice % 3 > 0 }];
    const sent =
      batch && (await tryTo(shop.inventory, '/supplier-returns', { supplierId, lines, reason }));
    if (!sent) {
      return undefined;
    }
    noteReturn(papers, sent);
    if (dice % 2 === 0) {
      later(
        'return cancelled',
        async () =>
          (await tryTo(shop.inventory, `/supplier-returns/${sent.id}/cancel`, { reason })) &&
          papers.delete(sent.id) &&
          quantity,
      );
    }
    return less(quantity);
  },

  payment: async ({ admin, shop, supplier, papers, dice, coins, later, id }) => {
    const amount = coins(5 * dice + 3);
    await admin.post('/supplier-payments', {
      id,
      amount,
      supplierId: supplier.id,
      branchId: shop.branch.id,
      method: 'bank',
    });
    papers.set(id, { supplierId: supplier.id, owed: amount.neg() });
    if (dice % 2 === 0) {
      later('payment cancelled', async () => {
        await admin.post(`/supplier-payments/${id}/cancel`, { reason });
        papers.delete(id);
        return NO_CHANGE;
      });
    }
    return NO_CHANGE;
  },
};
