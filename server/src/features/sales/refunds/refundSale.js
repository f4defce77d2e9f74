import { branchOf } from '@ambervial/domain/branchReach';
import { priceRefund } from '@ambervial/domain/sales/priceRefund';
import { shareRefund } from '@ambervial/domain/sales/shareRefund';
import { allocate } from '@ambervial/domain/stock/allocate';
import { dateIn } from '@ambervial/domain/time';
import { createOnce } from '../../../db/createOnce.js';
import { RefundPayment } from '../../../db/models/index.js';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { audit } from '../../identity/audit/audit.js';
import { moveStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { approverOf, colleagueFor } from '../approvals/approvers.js';
import { findSale } from '../till/readSales.js';
import { addTakings, costOf, lockTill } from '../till/till.js';

const LINE_TYPES = {
  productId: 'uuid',
  qty: 'int',
  tax: 'numeric',
  total: 'numeric',
  cost: 'numeric',
};
const PAYMENT_TYPES = { method: 'text', amount: 'numeric' };

/** Puts the units back, quarantined, in the batches that they left. Says which took what. */
const takeBack = async (staff, branch, { id, saleId, lines, at }) => {
  const stillOut = await queryRows(sql`
    SELECT a.batch_id, a.product_id, a.cost_price, a.qty - a.returned_qty AS usable_qty
    FROM sale_allocations a JOIN stock_batches b ON b.id = a.batch_id
    WHERE a.sale_id = ${saleId} ORDER BY b.expiry, b.id`);
  const returns = lines
    .flatMap(({ productId, qty }) =>
      allocate(
        stillOut.filter(batch => batch.productId === productId),
        qty,
      ),
    )
    .map(({ batch, qty }) => ({ ...batch, qty }));

  await lockStock(
    branch,
    lines.map(line => line.productId),
  );
  await moveStock(
    staff,
    returns.map(({ batchId, qty }) => ({ batchId, delta: qty, quarantineDelta: qty })),
    { reason: 'return', refId: id, at },
  );
  return returns;
};

const insertRefund = async (staff, branch, refund, returns) => {
  const businessDate = dateIn(refund.at, branch.timeZone);
  const lines = refund.lines.map(line => ({
    ...line,
    cost: costOf(returns, line.productId),
  }));

  await queryRow(sql`
    WITH till AS (${lockTill(branch, businessDate)}),
    entry AS (
      INSERT INTO refunds (id, sale_id, branch_id, cashier_id, method, reason, tax, total, cost, business_date, till_date, at)
      SELECT ${refund.id}, ${refund.saleId}, ${branch.id}, ${staff.id}, ${refund.method}, ${refund.reason},
        ${refund.tax}, ${refund.total}, ${costOf(returns)}, ${businessDate}, till_date, ${refund.at}
      FROM till RETURNING id, branch_id, business_date, till_date
    ),
    lines AS (
      INSERT INTO refund_lines (refund_id, product_id, qty, tax, total, cost)
      SELECT id, line.* FROM entry, ${rowsAsTable('line', lines, LINE_TYPES)}
      RETURNING product_id, -qty AS qty, 0 AS discount, -total AS total, -tax AS tax, -cost AS cost
    ),
    paid AS (SELECT method, 0 AS taken, amount AS refunded FROM ${rowsAsTable('payment', refund.payments, PAYMENT_TYPES)}),
    noted AS (UPDATE sales SET refunded = coalesce(refunded, 0) + ${refund.total} WHERE id = ${refund.saleId}),
    ${addTakings}
    UPDATE sale_allocations a SET returned_qty = a.returned_qty + back.qty
    FROM ${rowsAsTable('back', returns, { batchId: 'uuid', qty: 'int' })}
    WHERE a.sale_id = ${refund.saleId} AND a.batch_id = back.batch_id`);
  await RefundPayment.bulkCreate(
    refund.payments.map((payment, position) => ({ ...payment, refundId: refund.id, position })),
  );
};

export const refundSale = async (
  staff,
  saleId,
  { id, lines, method, inCash, reason, approval, at = new Date() },
) => {
  const branch = branchOf(staff, (await findSale(staff, saleId)).branchId);
  const colleague = await colleagueFor(staff, branch, { id, approval });
  const find = async () => (await findSale(staff, saleId)).refunds.find(refund => refund.id === id);

  const create = async () => {
    const approver = approverOf('refund', staff, colleague);
    await queryRow(sql`SELECT FROM sales WHERE id = ${saleId} FOR NO KEY UPDATE`);
    // Read again under the lock, to see a refund that was being made meanwhile.
    const sale = await findSale(staff, saleId);
    const { currency } = staff.tenant;
    const priced = priceRefund(sale, lines, currency);
    const { payments, cashInstead } = shareRefund(sale, { ...priced, method, inCash }, currency);
    const refund = {
      id,
      saleId,
      reason,
      at,
      ...priced,
      payments,
      method: (payments[0] ?? sale).method,
    };

    await insertRefund(staff, branch, refund, await takeBack(staff, branch, refund));
    const details = { receiptNo: sale.receiptNo, cashier: staff.name };
    await audit(approver, 'sale.refunded', sale, { ...details, refundAmount: refund.total });
    if (Number(cashInstead) > 0) {
      await audit(approver, 'sale.refundedInCash', sale, { ...details, cashAmount: cashInstead });
    }
    return find();
  };
  return createOnce({ id, sameAs: [saleId, lines, method ?? inCash], find, create });
};
