import { randomUUID } from 'node:crypto';
import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { queryRows, sql } from '../../server/src/db/query.js';
import { takeStep } from '../../server/src/features/orders/core/takeStep.js';
import { patientOfSale } from '../../server/src/features/sales/till/patientOfSale.js';
import { recordSale } from '../../server/src/features/sales/till/recordSale.js';
import { takeStock } from '../../server/src/features/stock/ledger/ledger.js';

export const MINUTES_A_STEP = 35;

// Past supplies are already counted in the medicines at home, so these sales leave that stock alone.
export const sell = async ({ order, cashier, at }, step, id, allocations) => {
  await takeStep(order, step, { staff: cashier });
  await recordSale(cashier, order.branch, {
    id,
    at,
    allocations,
    orderId: order.id,
    customerId: order.profileId,
    patient: await patientOfSale(cashier, { order }),
    lines: suppliedLines(order),
    payments: [{ method: 'card', amount: order.total }],
    verifiedLocation: step === 'handOver',
  });
};

export const collect = async scene => {
  const { order, cashier, at } = scene;
  const cause = { reason: 'sale', refId: randomUUID(), orderId: order.id, at };
  await sell(
    scene,
    'handOver',
    cause.refId,
    await takeStock(cashier, order.branch, suppliedLines(order), cause),
  );
};

export const backdate = (id, sentAt) => {
  const afterSteps = steps =>
    sql`${sentAt}::timestamptz + (${steps}) * make_interval(mins => ${MINUTES_A_STEP})`;
  const atVersion = afterSteps(
    sql`version - (SELECT min(version) FROM order_events WHERE order_id = ${id})`,
  );
  return queryRows(sql`
    WITH events AS (UPDATE order_events SET at = ${atVersion} WHERE order_id = ${id}),
      moves AS (UPDATE stock_moves SET at = ${afterSteps(sql`2 + (delta > 0)::int`)} WHERE ref_id = ${id}),
      audits AS (UPDATE audit_logs SET at = ${afterSteps(1)} + (at - now()) WHERE entity_id = ${id}),
      shared AS (UPDATE consents SET shared_at = ${sentAt} WHERE order_id = ${id}),
      seen AS (UPDATE looks SET at = ${afterSteps(0.9)} WHERE order_id = ${id})
    UPDATE orders SET created_at = ${sentAt}, submitted_at = ${sentAt}, status_at = ${atVersion}
    WHERE id = ${id} AND status <> 'draft'`);
};
