import { branchOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { geofenceProblem } from '@ambervial/domain/geofence';
import { askedFor } from '@ambervial/domain/sales/askedFor';
import { quantitiesByProduct } from '@ambervial/domain/stock/quantity';
import { createOnce } from '../../../db/createOnce.js';
import { lockPatient } from '../../patients/records/findPatient.js';
import { takeLockedStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { colleagueFor } from '../approvals/approvers.js';
import { checkPacks } from '../packChecks/checkPacks.js';
import { findSale } from '../receipts/findSale.js';
import { approveSale, auditApprovals } from './approveSale.js';
import { cartLines } from './cartLines.js';
import { checkSafety } from './checkSafety.js';
import { patientOfSale } from './patientOfSale.js';
import { priceAsSeen } from './priceAsSeen.js';
import { recordSale } from './recordSale.js';

const checkPosition = ({ tenant }, branch, position) => {
  const problem = tenant.locationSecurity && geofenceProblem(branch, position);
  if (problem) {
    throw new Refusal(problem.code, {}, { details: problem });
  }
};

const sell = async (staff, branch, request, { colleague, handOver }) => {
  const { id, orderId, scanned, collectedBy, idChecked } = request;

  const chosen = request.patientId && (await lockPatient(staff, request.patientId));
  const handedOver = await handOver?.(branch);
  const order = handedOver?.order;
  const patient = await patientOfSale(staff, { chosen, order });
  const wanted = quantitiesByProduct(handedOver?.lines ?? request.lines);
  const stock = await lockStock(branch, [...wanted.keys()], { orderId, onHand: true });
  const lines = handedOver?.lines ?? cartLines(wanted, stock, staff.tenant.currency);
  checkPosition(staff, branch, request.position);
  const priced = priceAsSeen(staff.tenant, { lines, order }, request);
  const approvals = approveSale(staff, colleague, priced, request);
  await checkSafety(staff, { branch, patient, order, lines }, request);

  // Checked under the products' lock, so that a recall made while we waited for it counts.
  if (scanned.length > 0) {
    await checkPacks(branch, scanned);
  }
  const allocations = await takeLockedStock(staff, stock, lines, {
    reason: 'sale',
    refId: id,
    scanned,
    held: handedOver?.held,
    handover: { order, collectedBy, idChecked },
  });

  const sale = await recordSale(staff, branch, {
    ...request,
    priced,
    allocations,
    customerId: order?.profileId,
    patient,
    colleague,
    verifiedLocation: staff.tenant.locationSecurity,
  });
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
