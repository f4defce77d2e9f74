import { debtsOf } from '../balances/debtsOf.js';
import { sumOf } from '../money.js';

/** Each insurer's `{insurerId, name, amount}` of a sale, less its refunds. One that has nothing left is left out. */
export const movableShares = ({ payments, refunds }) => {
  const paidBack = refunds.flatMap(refund => refund.payments);
  const refundedTo = insurerId =>
    sumOf(
      paidBack
        .filter(({ paymentIndex }) => payments[paymentIndex]?.insurerId === insurerId)
        .map(({ amount }) => amount),
    );

  return debtsOf(payments)
    .map(({ partyId: insurerId, amount }) => ({
      insurerId,
      name: payments.find(payment => payment.insurerId === insurerId).insurerName,
      amount: amount.minus(refundedTo(insurerId)),
    }))
    .filter(({ amount }) => amount.gt(0));
};
