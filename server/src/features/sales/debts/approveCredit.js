import { onAccountIn } from '@ambervial/domain/balances/debtsOf';
import { Refusal } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';
import { audit } from '../../identity/audit/audit.js';
import { approverOf } from '../approvals/approvers.js';

/**
 * Holds a sale that has just been recorded to its patient's limit. Recording it locked their balance, so of two tills
 * the second counts the first. With `withinLimit`, nobody has agreed to pass it, whatever their role.
 */
export const approveCredit = async (staff, sale, payments, { patient, colleague, withinLimit }) => {
  const owed = onAccountIn(payments);
  if (owed.eq(0)) {
    return;
  }
  const { creditLimit } = patient;
  if (creditLimit === null) {
    throw new Refusal('credit.noLimit');
  }
  const { currency } = staff.tenant;
  const balance = await wholeBalanceOf({ partyId: patient.id }, currency);
  if (Big(balance).lte(creditLimit)) {
    return;
  }

  const overLimit = { amount: toMoney(owed, currency), balance, creditLimit };
  if (withinLimit) {
    throw new Refusal('sales.needsApproval.credit', {}, { details: { overLimit } });
  }
  await audit(approverOf('credit', staff, colleague, { overLimit }), 'sale.creditApproved', sale, {
    receiptNo: sale.receiptNo,
    cashier: staff.name,
    debtAmount: balance,
    limitAmount: creditLimit,
  });
};
