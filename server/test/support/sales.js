import { randomUUID } from 'node:crypto';

/** The body of a sale of `{productId, qty}` lines, paid with more than enough cash unless `extra` says otherwise. */
export const saleOf = (lines, extra) => ({
  id: randomUUID(),
  lines,
  payments: [{ method: 'cash', amount: '1000000' }],
  ...extra,
});

/** A client that reaches several branches names one in `extra`. */
export const sell = (client, lines, extra) => client.post('/sales', saleOf(lines, extra));

export const refundOf = (lines, extra) => ({
  id: randomUUID(),
  lines,
  method: 'cash',
  reason: 'Bought by mistake',
  ...extra,
});

export const refund = (client, sale, lines, extra) =>
  client.post(`/sales/${sale.id}/refunds`, refundOf(lines, extra));

export const units = (product, qty = 1) => ({ productId: product.id, qty });

export const approvalBy = ({ membershipId, pin }) => ({ membershipId, pin });
