import { sumOf, toMoney } from '../money.js';
import { costOfLines, costToCome } from './purchaseOrders.js';

/**
 * Gives an order its `orderedTotal`, and its `total`: what its deliveries charged, and the rest at the costs ordered.
 * Each line gains what was `charged` for its product, before tax.
 */
export const priceOrder = (order, currency) => {
  const money = amounts => toMoney(sumOf(amounts), currency);
  const charges = new Map(order.lines.map(line => [line.productId, []]));
  for (const line of order.deliveries.flatMap(delivery => delivery.lines ?? [])) {
    charges.get(line.productId)?.push(line.value);
  }

  return {
    ...order,
    lines: order.lines.map(line => ({ ...line, charged: money(charges.get(line.productId)) })),
    deliveries: order.deliveries.map(delivery => ({ ...delivery, total: money([delivery.total]) })),
    orderedTotal: money([costOfLines(order.lines)]),
    total: money([...order.deliveries.map(delivery => delivery.total), costToCome(order)]),
  };
};
