import { roundLastPayment } from '@ambervial/domain/balances/roundLastPayment';
import { branchOf } from '@ambervial/domain/branchReach';
import { toMoney } from '@ambervial/domain/money';
import { DataTypes, Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { createOnce } from '../../../db/createOnce.js';
import { BalanceEntry } from '../../../db/models/index.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';
import { findDebtor, lockDebtor } from '../../patients/accounts/findDebtor.js';
import { approverOf, verifyApproval } from '../../sales/approvals/approvers.js';
import { cancelPayment, findPayment, recordPayment } from '../partyPayments/partyPayments.js';
import { auditDebt } from './auditDebt.js';

const balanceAfter = async ({ id: documentId, partyId }) => {
  const exactly = { dataType: DataTypes.TEXT };
  const lastId = await BalanceEntry.max('id', {
    where: { documentId, isCorrection: false },
    ...exactly,
  });
  return BalanceEntry.sum('amount', { where: { partyId, id: { [Op.lte]: lastId } }, ...exactly });
};

export const findRepayment = async (staff, id) => {
  const payment = await findPayment(staff, 'patient', id);
  return {
    ...payment,
    patientId: payment.partyId,
    patientName: (await findDebtor(staff, payment.partyId)).fullName,
    balanceAfter: toMoney(await balanceAfter(payment), staff.tenant.currency),
  };
};

export const takeRepayment = (staff, { expectedBalance, ...details }) => {
  const find = () => findRepayment(staff, details.id);
  const create = async () => {
    const { id: partyId } = await lockDebtor(staff, details.patientId);
    const settling = { expectedBalance, withinBalance: true };
    const owed = await wholeBalanceOf({ partyId }, staff.tenant.currency);
    const rounded = roundLastPayment(details, owed, staff.tenant);
    await recordPayment(staff, { ...details, ...rounded, party: 'patient', partyId }, settling);
    const repayment = await find();
    await auditDebt(staff, 'patient.repaid', repayment);
    return repayment;
  };
  return createOnce({ id: details.id, sameAs: [staff.tenantId, details], find, create });
};

/** It lowers the expected cash as a refund does, so a cashier needs the same approval. */
export const cancelRepayment = async (staff, id, { approval, ...cancellation }) => {
  const { partyId, branchId } = await findPayment(staff, 'patient', id);
  const colleague = approval && (await verifyApproval(staff, branchOf(staff, branchId), approval));
  const approver = approverOf('cancellation', staff, colleague);

  return inTransaction(async () => {
    await lockDebtor(staff, partyId);
    // Read under the lock, since a merge may have moved it meanwhile.
    await cancelPayment(staff, await findPayment(staff, 'patient', id), cancellation);
    const repayment = await findRepayment(staff, id);
    await auditDebt(approver, 'patient.repaymentCancelled', repayment, { cashier: staff.name });
    return repayment;
  });
};
