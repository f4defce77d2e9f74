import { priceSale } from '@ambervial/domain/sales/priceSale';
import { settle } from '@ambervial/domain/sales/settle';
import { dateIn, inZone } from '@ambervial/domain/time';
import { prepared, queryRow, sql, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { insertAudit } from '../../identity/audit/audit.js';
import { addTakings, costOf, lockTill } from './till.js';

const LINE_TYPES = {
  position: 'int',
  productId: 'uuid',
  name: 'text',
  qty: 'int',
  unitPrice: 'numeric',
  taxRate: 'numeric',
  discount: 'numeric',
  tax: 'numeric',
  total: 'numeric',
  cost: 'numeric',
  lots: 'json',
};
const ALLOCATION_TYPES = { batchId: 'uuid', productId: 'uuid', qty: 'int', costPrice: 'numeric' };
const PAYMENT_TYPES = { position: 'int', method: 'text', amount: 'numeric', paymentRef: 'text' };

const numbered = rows => rows.map((row, position) => ({ ...row, position }));

const lotsOf = (productId, packs = []) =>
  packs.filter(pack => pack.productId === productId && pack.batchNo).map(pack => pack.batchNo);

const lineRows = (items, allocations) =>
  numbered(items).map(item => ({
    ...item,
    cost: costOf(allocations, item.productId),
    lots: JSON.stringify(item.scannedLots),
  }));

const auditApprovals = (staff, { id, branchId, discount }, approvals) =>
  insertAudit(
    staff,
    approvals.map(approval => ({
      ...approval,
      id,
      branchId,
      details: { discountAmount: discount, cashier: staff.name },
    })),
    sql`(SELECT jsonb_build_object('receiptNo', receipt_no) FROM till)`,
  );

// One statement, because every other sale at the branch waits from here until the commit.
const insertSale = (staff, sale, { allocations, writes, approvals = [] }) =>
  queryRow(
    prepared(sql`
    WITH ${when(writes, sql`${writes},`)}
    till AS (${lockTill({ id: sale.branchId }, sale.businessDate, 1)}),
    entry AS (
      INSERT INTO sales (id, branch_id, receipt_no, cashier_id, customer_id, order_id, subtotal, discount, tax, total,
        cost, change, method, payment_ref, verified_location, prescription_ref, business_date, till_date, at, item_names)
      SELECT ${sale.id}, ${sale.branchId}, receipt_no, ${sale.cashierId}, ${sale.customerId}, ${sale.orderId},
        ${sale.subtotal}, ${sale.discount}, ${sale.tax}, ${sale.total}, ${costOf(allocations)}, ${sale.change},
        ${sale.method}, ${sale.paymentRef}, ${sale.verifiedLocation}, ${sale.prescriptionRef},
        ${sale.businessDate}, till_date, ${sale.at}, ${JSON.stringify(sale.items.map(item => item.name))}
      FROM till RETURNING id, branch_id, business_date, till_date
    ),
    lines AS (
      INSERT INTO sale_lines (sale_id, position, product_id, name, qty, unit_price, tax_rate, discount, tax, total, cost, scanned_lots)
      SELECT id, position, product_id, name, qty, unit_price, tax_rate, discount, tax, total, cost,
        ARRAY(SELECT json_array_elements_text(lots))
      FROM entry, ${rowsAsTable('line', lineRows(sale.items, allocations), LINE_TYPES)}
      RETURNING product_id, qty, discount, total, tax, cost
    ),
    allocated AS (
      INSERT INTO sale_allocations (sale_id, batch_id, product_id, qty, cost_price)
      SELECT id, taken.* FROM entry, ${rowsAsTable('taken', allocations, ALLOCATION_TYPES)}
    ),
    paid AS (
      INSERT INTO payments (sale_id, position, method, amount, payment_ref)
      SELECT id, payment.* FROM entry, ${rowsAsTable('payment', numbered(sale.payments), PAYMENT_TYPES)}
      RETURNING method, amount AS taken, 0 AS refunded
    ),
    ${when(approvals.length > 0, sql`audited AS (${auditApprovals(staff, sale, approvals)}),`)}
    ${addTakings}
    SELECT receipt_no FROM till`),
  );

/**
 * Writes a sale of `lines`, or of what is `priced` already, in the caller's transaction, and gives it as `findSale` would.
 * Its `allocations` have left the shelf, or leave by the ledger's `writes`. Each of its `approvals`, `{action, actorId}`,
 * is audited. It locks the till, so call it last.
 */
export const recordSale = async (staff, branch, details) => {
  const { currency } = staff.tenant;
  const { lines, ...totals } = details.priced ?? priceSale(details, currency);
  const { payments, change } = settle(totals.total, details.payments, currency);
  const at = new Date(details.at ?? Date.now());

  const sale = {
    id: details.id,
    branchId: branch.id,
    cashierId: staff.id,
    cashierName: staff.name,
    customerId: details.customerId ?? null,
    orderId: details.orderId ?? null,
    ...totals,
    change,
    method: payments[0].method,
    paymentRef: payments[0].paymentRef,
    verifiedLocation: details.verifiedLocation,
    prescriptionRef: details.prescriptionRef ?? null,
    businessDate: dateIn(at, branch.timeZone),
    time: inZone(at, branch.timeZone).toFormat('HH:mm'),
    at,
    items: lines.map(({ productId, name, qty, unitPrice, taxRate, discount, tax, total }) => ({
      productId,
      name,
      qty,
      unitPrice,
      taxRate,
      discount,
      tax,
      total,
      scannedLots: lotsOf(productId, details.scanned),
    })),
    allocations: details.allocations
      .map(({ productId, batchId, batchNo, expiry, qty }) => ({
        productId,
        batchId,
        batchNo,
        expiry,
        qty,
      }))
      .sort((one, other) => one.productId.localeCompare(other.productId)),
    payments,
    refunds: [],
  };
  return { ...sale, ...(await insertSale(staff, sale, details)) };
};
