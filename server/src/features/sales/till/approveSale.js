import { Refusal } from '@ambervial/domain/errors';
import { mattersToApprove } from '@ambervial/domain/sales/approvals';
import { auditAll } from '../../identity/audit/audit.js';
import { approverOf } from '../approvals/approvers.js';

const AUDITED_AS = {
  prescription: 'sale.prescriptionApproved',
  alert: 'sale.alertApproved',
  discount: 'sale.discountApproved',
};

/** Gives who answers for each matter of a priced sale, for `auditApprovals`, or refuses the sale. */
export const approveSale = (staff, colleague, priced, request) => {
  const { discountPercent, despiteAlert, prescriptionRef } = request;
  const matters = mattersToApprove(
    { ...priced, discountPercent, despiteAlert },
    staff.tenant.discountLimitPercent,
  );
  const approvals = matters.map(matter => ({
    action: AUDITED_AS[matter],
    actorId: approverOf(matter, staff, colleague).id,
  }));
  if (matters.includes('prescription') && !prescriptionRef) {
    throw new Refusal('sales.needsReference', {}, { field: 'prescriptionRef' });
  }
  return approvals;
};

export const auditApprovals = (staff, { id, branchId, receiptNo, discount }, approvals) =>
  auditAll(
    staff,
    approvals.map(approval => ({
      ...approval,
      id,
      branchId,
      details: { discountAmount: discount, cashier: staff.name, receiptNo },
    })),
  );
