import { randomUUID } from 'node:crypto';
import { queryRows, sql } from '../../src/db/query.js';
import { createPharmacy } from './people.js';
import { createStockedProduct } from './products.js';

const METRES_PER_DEGREE = 111320;

/** The body of a sale of `{productId, qty}` lines, paid with more than enough cash unless `extra` says otherwise. */
export const saleOf = (lines, extra) => ({
  id: randomUUID(),
  lines,
  payments: [{ method: 'cash', amount: '1000000' }],
  ...extra,
});

/** A client that reaches several branches names one in `extra`. */
export const sell = (client, lines, extra) => client.post('/sales', saleOf(lines, extra));

export const attemptSale = (client, ...sale) => sell(client.attempt, ...sale);

export const refundOf = (lines, extra) => ({
  id: randomUUID(),
  lines,
  reason: 'Bought by mistake',
  ...extra,
});

export const refund = (client, sale, lines, extra) =>
  client.post(`/sales/${sale.id}/refunds`, refundOf(lines, extra));

export const units = (product, qty = 1) => ({ productId: product.id, qty });

export const loose = (product, looseQty) => ({ productId: product.id, looseQty });

export const approvalBy = ({ membershipId, pin }) => ({ membershipId, pin });

/** A pharmacy with one `product` in stock, and the `lines` that sell one of it. */
export const openCounter = async (productDetails, settings) => {
  const pharmacy = await createPharmacy(settings);
  const product = await createStockedProduct(pharmacy, productDetails);
  return { ...pharmacy, product, lines: [units(product)] };
};

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

/** A sale's audit rows, each as `[action, actorId]`. */
export const auditTrailOf = async sale =>
  (
    await queryRows(
      sql`SELECT action, actor_id FROM audit_logs WHERE entity_id = ${sale.id} ORDER BY at`,
    )
  ).map(Object.values);
