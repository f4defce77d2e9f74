import { createOnce } from '../../../db/createOnce.js';
import { PartyPayment } from '../../../db/models/index.js';
import { postPayback } from '../../balances/entries/postPayback.js';
import { lockDebtor } from '../../patients/accounts/findDebtor.js';
import { moveMoney } from '../cashDrawer/moveMoney.js';
import { auditDebt } from '../patientDebts/auditDebt.js';
import { findRepayment } from '../patientDebts/repayments.js';

/** An account is in credit when its patient paid for an insurer's rest that a refund or a new answer has since lowered. */
export const payCreditBack = (staff, { expectedBalance, ...details }) => {
  const find = () => findRepayment(staff, details.id);

  const create = async () => {
    const { id: partyId } = await lockDebtor(staff, details.patientId);
    const { amount, ...inTill } = await moveMoney(staff, details);
    const payment = { ...details, ...inTill, party: 'patient', partyId };
    await PartyPayment.create({ ...payment, amount: `-${amount}` });
    await postPayback(staff, { ...payment, amount }, expectedBalance);
    await auditDebt(staff, 'patient.paidBack', { ...payment, patientId: partyId, amount });
    return find();
  };
  return createOnce({ id: details.id, sameAs: [staff.tenantId, 'payback', details], find, create });
};
