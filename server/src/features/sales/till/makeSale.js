import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, Refusal } from '@ambervial/domain/errors';
import { geofenceProblem } from '@ambervial/domain/geofence';
import { exactMoney } from '@ambervial/domain/money';
import { mattersToApprove } from '@ambervial/domain/sales/approvals';
import { askedFor } from '@ambervial/domain/sales/askedFor';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { isSamePricing, pricingOf } from '@ambervial/domain/sales/pricingOf';
import { quantitiesByProduct } from '@ambervial/domain/stock/quantity';
import Big from 'big.js';
import { createOnce } from '../../../db/createOnce.js';
import { auditAll } from '../../identity/audit/audit.js';
import { lockPatient } from '../../patients/records/findPatient.js';
import { takeLockedStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { approverOf, colleagueFor } from '../approvals/approvers.js';
import { approveCredit } from '../debts/approveCredit.js';
import { checkPacks } from '../packChecks/checkPacks.js';
import { findSale } from '../receipts/findSale.js';
import { cartLines } from './cartLines.js';
import { checkSafety } from './checkSafety.js';
import { patientOfSale } from './patientOfSale.js';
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

/** An order is priced as it was when sent, and a cart as the pharmacy prices now. */
const pricingFor = ({ tenant }, order, expected) => {
  const pricing = pricingOf(order ?? tenant);
  if (expected && !isSamePricing(pricing, expected)) {
    throw new Conflict('pricing.changedAtTill', {}, { details: { pricing } });
  }
  return pricing;
};

const checkTotals = ({ lines, subtotal, total }, { discount, expectedTotal }, currency) => {
  if (expectedTotal && !Big(expectedTotal).eq(total)) {
    throw new Conflict('sales.priceChanged', {}, { details: { lines } });
  }
  if (discount && Big(exactMoney(discount, currency, 'discount')).gt(subtotal)) {
    throw new Refusal('sales.discountTooLarge', {}, { field: 'discount' });
  }
};

const auditApprovals = (staff, { id, branchId, receiptNo, discount }, approvals) =>
  auditAll(
    staff,
    approvals.map(approval => ({
      ...approval,
      id,
      branchId,
      details: { discountAmount: discount, cashier: staff.name, receiptNo },
    })),
  );

const sell = async (staff, branch, request, { colleague, handOver }) => {
  const { id, orderId, scanned, discountPercent, prescriptionRef, collectedBy, idChecked } =
    request;
  const { currency, discountLimitPercent, locationSecurity } = staff.tenant;

  const chosen = request.patientId && (await lockPatient(staff, request.patientId));
  const handedOver = await handOver?.(branch);
  const patient = await patientOfSale(staff, { chosen, order: handedOver?.order });
  const wanted = quantitiesByProduct(handedOver?.lines ?? request.lines);
  const stock = await lockStock(branch, [...wanted.keys()], { orderId, onHand: true });
  const lines = handedOver?.lines ?? cartLines(wanted, stock, currency);
  checkPosition(staff, branch, request.position);
  const pricing = pricingFor(staff, handedOver?.order, request.expectedPricing);
  const priced = priceSale({ ...request, ...pricing, lines }, currency);
  checkTotals(priced, request, currency);

  const matters = mattersToApprove({ ...priced, discountPercent }, discountLimitPercent);
  const approvals = matters.map(matter => ({
    action: AUDITED_AS[matter],
    actorId: approverOf(matter, staff, colleague).id,
  }));
  if (matters.includes('prescription') && !prescriptionRef) {
    throw new Refusal('sales.needsReference', {}, { field: 'prescriptionRef' });
  }
  await checkSafety(staff, { branch, patient, order: handedOver?.order, lines }, request);

  // Checked under the products' lock, so that a recall made while we waited for it counts.
  if (scanned.length > 0) {
    await checkPacks(branch, scanned);
  }
  const allocations = await takeLockedStock(staff, stock, lines, {
    reason: 'sale',
    refId: id,
    scanned,
    held: handedOver?.held,
    handover: { order: handedOver?.order, collectedBy, idChecked },
  });

  const sale = await recordSale(staff, branch, {
    ...request,
    priced,
    allocations,
    customerId: handedOver?.order.profileId,
    patientId: patient?.id,
    patientName: patient?.fullName,
    verifiedLocation: locationSecurity,
  });
  await approveCredit(staff, sale, { patient, colleague, withinLimit: request.withinLimit });
  await auditApprovals(staff, sale, approvals);
  return sale;
};

/**
 * Sells a cart, or the ready order that `handOver(branch)` completes and gives as `{order, lines, held}`.
 * A repeat gives the first sale, wherever the tablet is by then.
 */
export const makeSale = async (staff, request, handOver) => {
  const { id, lines, orderId, discount, discountPercent, payments } = request;
  const branch = branchOf(staff, request.branchId);
  const asked = lines?.map(askedFor);
  const sameAs = [branch.id, asked, orderId, discount ?? '0', discountPercent ?? '0', payments];
  const colleague = await colleagueFor(staff, branch, request);

  return createOnce({
    id,
    sameAs: sameAs.concat(request.patientId ?? []),
    find: () => findSale(staff, id),
    create: () => sell(staff, branch, request, { colleague, handOver }),
  });
};
