import { roundLastPayment } from '@ambervial/domain/balances/roundLastPayment';
import Big from 'big.js';
import { createOnce } from '../../../db/createOnce.js';
import { PartyPayment } from '../../../db/models/index.js';
import { postPayback } from '../../balances/entries/postPayback.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';
import { lockDebtor } from '../../patients/accounts/findDebtor.js';
import { moveMoney } from '../cashDrawer/moveMoney.js';
import { oppositeOf } from '../partyPayments/partyPayments.js';
import { auditDebt } from '../patientDebts/auditDebt.js';
import { findRepayment } from '../patientDebts/repayments.js';

/** An account is in credit when its patient paid for an insurer's rest that a refund or a new answer has since lowered. */
export const payCreditBack = (staff, { expectedBalance, ...details }) => {
  const find = () => findRepayment(staff, details.id);

  const create = async () => {
    const { id: partyId } = await lockDebtor(staff, details.patientId);
    const { currency } = staff.tenant;
    const credit = Big(await wholeBalanceOf({ partyId }, currency)).neg();
    const rounded = { ...details, ...roundLastPayment(details, credit, staff.tenant) };
    const payback = { ...rounded, ...(await moveMoney(staff, rounded)), party: 'patient', partyId };

    await PartyPayment.create({ ...payback, ...oppositeOf(payback, currency) });
    await postPayback(staff, payback, expectedBalance);
    await auditDebt(staff, 'patient.paidBack', { ...payback, patientId: partyId });
    return find();
  };
  return createOnce({ id: details.id, sameAs: [staff.tenantId, 'payback', details], find, create });
};
