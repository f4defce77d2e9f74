import Big from 'big.js';
import { Refusal } from '../errors.js';
import { exactMoney, placesOf, sumOf, toMoney } from '../money.js';

const NOTE_STEPS = [0.1, 0.5, 1, 2, 5, 10];

export const isCash = payment => payment.method === 'cash';

export const paidIn = payments => sumOf(payments.map(payment => payment.amount));

/** What is still owed after the payments. Below zero, it is the change. */
export const owedAfter = (total, payments) => Big(total).minus(paidIn(payments));

/** Whether nothing is left to enter. Even a free sale takes one payment, of nothing. */
export const isPaidUp = (total, payments) =>
  payments.length > 0 && owedAfter(total, payments).lte(0);

/** How far the payments that give no change exceed a total, as they may once it has fallen. */
export const overpaidBy = (total, payments) => {
  const excess = paidIn(payments.filter(payment => !isCash(payment))).minus(total);
  return excess.gt(0) ? excess : Big(0);
};

/** The payments once that excess has been paid back, from the last of them. */
export const withoutOverpayment = (total, payments, currency) => {
  let owed = Big(total);
  return payments.flatMap(payment => {
    if (isCash(payment)) {
      return payment;
    }
    const kept = owed.lt(payment.amount) ? owed : Big(payment.amount);
    owed = owed.minus(kept);
    return kept.gt(0) ? { ...payment, amount: toMoney(kept, currency) } : [];
  });
};

/** Checks what was handed over. Gives the change, and the payments net of it, largest first. */
export const settle = (total, tendered, currency) => {
  const given = tendered.map(({ method, amount, paymentRef = null, insurerId }, index) => ({
    method,
    amount: exactMoney(amount, currency, `payments.${index}.amount`),
    paymentRef,
    ...(insurerId && { insurerId }),
  }));
  const owed = owedAfter(total, given);
  const references = given.filter(payment => !isCash(payment));
  const cashKept = owedAfter(total, references);
  if (owed.gt(0)) {
    throw new Refusal('sales.underpaid', { amount: toMoney(owed, currency), currency });
  }
  if (cashKept.lt(0)) {
    throw new Refusal('sales.overpaid');
  }

  const cash = {
    method: 'cash',
    paymentRef: null,
    ...given.find(isCash),
    amount: toMoney(cashKept, currency),
  };
  const payments = [...references, cash]
    .filter(payment => Big(payment.amount).gt(0))
    .sort((one, other) => Big(other.amount).cmp(one.amount));
  return {
    payments: payments.length > 0 ? payments : [cash],
    change: toMoney(owed.abs(), currency),
  };
};

/** A sale's payments as the customer made them, with the change back in the cash. */
export const tenderedFor = ({ payments, change }) => {
  const cash = paidIn(payments.filter(isCash)).plus(change);
  const references = payments.filter(payment => !isCash(payment));
  return cash.gt(0) ? [...references, { method: 'cash', amount: cash.toFixed() }] : references;
};

/** Round sums above what is owed that a customer is likely to hand over: 15, 20 and 50 for 14.63. */
export const likelyNotes = (owed, currency) => {
  const magnitude = Big(10).pow(Math.max(Big(owed).e, 1));
  const sums = NOTE_STEPS.map(step => magnitude.times(step))
    .map(note => Big(owed).div(note).round(0, Big.roundUp).times(note))
    .filter(sum => sum.gt(owed))
    .sort((one, other) => one.cmp(other));
  return [...new Set(sums.map(sum => sum.toFixed(placesOf(currency))))].slice(0, 4);
};
