import Big from 'big.js';
import { postCredit } from './postCredit.js';
import { reachFor } from './reachFor.js';

/** Puts a row of `party_payments` on its party's statement. `settling` is the last argument of `postCredit`. */
export const postPayment = async (staff, payment, settling) => {
  const { id: documentId, party, partyId, branchId, reference, note } = payment;
  const amount = Big(payment.amount).minus(payment.rounding);
  await postCredit(
    await reachFor(staff, party),
    {
      party,
      partyId,
      branchId,
      documentId,
      amount,
      reference,
      note,
      kind: 'payment',
      date: payment.businessDate,
    },
    settling,
  );
};
