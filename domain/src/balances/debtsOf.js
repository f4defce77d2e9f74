import { sumOf } from '../money.js';

export const isOnAccount = payment => payment.method === 'account';

export const onAccountIn = payments =>
  sumOf(payments.filter(isOnAccount).map(({ amount }) => amount));

/** The money that has changed hands, and so must go back if the sale is dropped. */
export const handedOverIn = payments =>
  sumOf(payments.filter(payment => !isOnAccount(payment)).map(({ amount }) => amount));

/** What a sale's payments leave owed, as one `{party, partyId, amount}` for its patient and for each insurer. */
export const debtsOf = (payments, patientId) => {
  const debtorOf = payment => (isOnAccount(payment) ? patientId : payment.insurerId);

  return [...new Set(payments.map(debtorOf))].filter(Boolean).map(partyId => {
    const theirs = payments.filter(payment => debtorOf(payment) === partyId);
    return {
      party: theirs.some(isOnAccount) ? 'patient' : 'insurer',
      partyId,
      amount: sumOf(theirs.map(payment => payment.amount)),
    };
  });
};
