import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { geofenceProblem } from '@ambervial/domain/geofence';
import { exactMoney, toMoney } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { mattersToApprove } from '@ambervial/domain/sales/approvals';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import Big from 'big.js';
import { createOnce } from '../../db/createOnce.js';
import { prepared, queryRows, sql } from '../../db/query.js';
import { branchOf } from '../../http/identify.js';
import { audit } from '../audit/audit.js';
import { handOverOrder } from '../orders/handOverOrder.js';
import { takeStock } from '../stock/ledger.js';
import { approverOf, colleagueFor } from './approvers.js';
import { checkPacks } from './checkPacks.js';
import { findSale } from './readSales.js';
import { recordSale } from './recordSale.js';

const AUDITED_AS = {
  prescription: 'sale.prescriptionApproved',
  discount: 'sale.discountApproved',
};

const checkPosition = ({ tenant }, branch, position) => {
  const problem = tenant.locationSecurity && geofenceProblem(branch, position);
  if (problem) {
    throw new Refusal(problem.code, {}, { details: problem });
  }
};

const readCart = async ({ tenant }, wanted) => {
  // IS TRUE keeps the plan on the ids, whatever the size of the tenant that it was first made for.
  const products = await queryRows(
    prepared(sql`
    SELECT id, name, strength, price, tax_rate, rx_required, archived FROM products
    WHERE id = ANY(${wanted.map(line => line.productId)}) AND (tenant_id = ${tenant.id}) IS TRUE`),
  );

  const lines = [...unitsByProduct(wanted)].map(([productId, qty]) => {
    const product = found(products.find(({ id }) => id === productId));
    const name = productLabel(product);
    if (product.archived) {
      throw new Refusal('sales.archived', { name });
    }
    return {
      productId,
      name,
      qty,
      unitPrice: toMoney(product.price, tenant.currency),
      taxRate: product.taxRate,
      rxRequired: product.rxRequired,
    };
  });

  return { lines };
};

const checkTotals = ({ lines, subtotal, total }, { discount, expectedTotal }, currency) => {
  if (expectedTotal && !Big(expectedTotal).eq(total)) {
    throw new Conflict('sales.priceChanged', {}, { details: { lines } });
  }
  if (discount && Big(exactMoney(discount, currency, 'discount')).gt(subtotal)) {
    throw new Refusal('sales.discountTooLarge', {}, { field: 'discount' });
  }
};

const sell = async (staff, branch, request, colleague) => {
  const { id, orderId, scanned, discountPercent, prescriptionRef } = request;
  const { currency, discountLimitPercent, locationSecurity } = staff.tenant;

  const { order, lines } = orderId
    ? await handOverOrder(staff, branch, orderId)
    : await readCart(staff, request.lines);
  checkPosition(staff, branch, request.position);
  const priced = priceSale({ ...request, lines }, currency);
  checkTotals(priced, request, currency);

  const matters = mattersToApprove({ ...priced, discountPercent }, discountLimitPercent);
  const approvals = matters.map(matter => [matter, approverOf(matter, staff, colleague)]);
  if (matters.includes('prescription') && !prescriptionRef) {
    throw new Refusal('sales.needsReference', {}, { field: 'prescriptionRef' });
  }

  const allocations = await takeStock(staff, branch, lines, { reason: 'sale', refId: id, orderId });
  // Checked under the batches' lock, so that a recall made while we waited for it counts.
  if (scanned.length > 0) {
    await checkPacks(branch, scanned);
  }

  const sale = await recordSale(staff, branch, {
    ...request,
    lines,
    allocations,
    customerId: order?.profileId,
    verifiedLocation: locationSecurity,
  });
  for (const [matter, approver] of approvals) {
    await audit(approver, AUDITED_AS[matter], sale, {
      receiptNo: sale.receiptNo,
      discountAmount: sale.discount,
      cashier: staff.name,
    });
  }
  return sale;
};

/** Sells a cart, or hands over a ready order. A repeat gives the first sale, wherever the tablet now is. */
export const makeSale = async (staff, request) => {
  const { id, lines, orderId, discount, discountPercent, payments } = request;
  const branch = branchOf(staff, request.branchId);
  const colleague = await colleagueFor(branch, request);

  return createOnce({
    id,
    sameAs: [branch.id, lines, orderId, discount ?? '0', discountPercent ?? '0', payments],
    find: () => findSale(staff, id),
    create: () => sell(staff, branch, request, colleague),
  });
};
