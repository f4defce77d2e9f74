import Big from 'big.js';
import { isOnAccount } from '../balances/debtsOf.js';
import { Refusal } from '../errors.js';
import { insuredPartOf, isSplitByLine } from '../insurance/insuredLines.js';
import { leastOf, placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from './partOf.js';
import { isCash } from './settle.js';

const paidBy = method => payment => payment.method === method;
export const isInsurer = paidBy('insurance');
const isCustomer = payment => !isInsurer(payment);
const isHandedOver = payment => isCustomer(payment) && !isOnAccount(payment);
export const isCardOrWallet = payment => isHandedOver(payment) && !isCash(payment);

const sum = (rows, field = 'amount') => sumOf(rows.map(row => row[field]));

/** Gives each payment an `amount`: its part of `total`, in proportion to what it has `left`. */
const spread = (total, payments, currency) =>
  payments.map((payment, index) => ({
    ...payment,
    amount: partOf(
      total,
      {
        before: sum(payments.slice(0, index), 'left'),
        size: payment.left,
        whole: sum(payments, 'left'),
      },
      placesOf(currency),
    ),
  }));

/**
 * A sale's payments, each with its `paymentIndex`, what it `paid` and what it has `left` to get back. Together they
 * have what is left of the sale. So what went back another way, such as cash for a card, lowers the others: first
 * the customer's, then the insurer's.
 */
export const refundableOf = ({ total, payments, refunds }, currency) => {
  const paidBack = refunds.flatMap(refund => refund.payments);
  const unpaid = payments.map(({ amount: paid, ...payment }, paymentIndex) => {
    const left = Big(paid).minus(sum(paidBack.filter(back => back.paymentIndex === paymentIndex)));
    return { ...payment, paymentIndex, paid, left: left.gt(0) ? left : 0 };
  });
  const insurers = unpaid.filter(isInsurer);
  const saleLeft = Big(total).minus(sum(paidBack));
  const insurersLeft = saleLeft.lt(sum(insurers, 'left')) ? saleLeft : sum(insurers, 'left');

  return [
    ...spread(insurersLeft, insurers, currency),
    ...spread(saleLeft.minus(insurersLeft), unpaid.filter(isCustomer), currency),
  ].map(({ amount, ...payment }) => ({ ...payment, left: amount }));
};

/** Insurance gets what it paid for the lines, as far as an earlier refund by one method has left room for that. */
const spreadAsSplit = (sale, { total, lines }, currency) => {
  const payments = refundableOf(sale, currency);
  const [insurers, customers] = [payments.filter(isInsurer), payments.filter(isCustomer)];
  const insured = leastOf(insuredPartOf(sale, lines, currency), sum(insurers, 'left'));
  const toCustomer = leastOf(Big(total).minus(insured), sum(customers, 'left'));
  return [
    ...spread(Big(total).minus(toCustomer), insurers, currency),
    ...spread(toCustomer, customers, currency),
  ];
};

const cashShare = (shares, amount, currency) => ({
  ...(shares.find(isCash) ?? { method: 'cash', paymentIndex: null, left: 0 }),
  amount: toMoney(amount, currency),
});

/** Takes the customer's share off their `debt` first. What they put on account and have since repaid goes back in cash. */
const debtFirst = (shares, debt, currency) => {
  const [onAccount, handedOver] = [isOnAccount, isHandedOver].map(test => shares.filter(test));
  const theirs = sum(shares.filter(isCustomer));
  const offDebt = leastOf(theirs, sum(onAccount, 'left'), debt);
  const paidOut = theirs.minus(offDebt);
  const toCards = spread(leastOf(paidOut, sum(handedOver, 'left')), handedOver, currency).filter(
    isCardOrWallet,
  );

  return [
    ...shares.filter(isInsurer),
    ...spread(offDebt, onAccount, currency).map(share => ({ ...share, left: share.amount })),
    ...toCards,
    cashShare(shares, paidOut.minus(sum(toCards)), currency),
  ];
};

const customerInCash = (shares, currency) => [
  ...shares.filter(share => !isHandedOver(share)),
  cashShare(shares, sum(shares.filter(isHandedOver)), currency),
];

/** Refuses to send the whole of a refund by a method that may not have it. */
const checkMethod = (method, shares, currency) => {
  const left = toMoney(sum(shares.filter(paidBy(method)), 'left'), currency);
  const share = toMoney(sum(shares.filter(isInsurer)), currency);
  const offDebt = toMoney(sum(shares.filter(isOnAccount)), currency);
  if (isHandedOver({ method }) && Big(offDebt).gt(0)) {
    throw new Refusal('refunds.lowersDebt', { share: offDebt, currency }, { field: 'method' });
  }
  if (method !== 'cash' && sum(shares).gt(left)) {
    throw new Refusal('refunds.moreThanPaid', { left, currency }, { field: 'method' });
  }
  if (method !== 'insurance' && Big(share).gt(0)) {
    throw new Refusal('refunds.insurersShare', { share, currency }, { field: 'method' });
  }
};

const asPayments = shares =>
  shares
    .filter(({ amount }) => Big(amount).gt(0))
    .map(({ method, amount, paymentIndex }) => ({ method, amount, paymentIndex }))
    .sort((one, other) => Big(other.amount).cmp(one.amount));

/**
 * Shares a refund's `total` over the sale's payments, as `payments`, largest first. With a `method` it all goes that way,
 * and with `inCash` the customer's share is all cash. `cashInstead` is the cash that replaces cards' and wallets' shares.
 * A sale on account comes with the `debt` that is still unpaid.
 */
export const shareRefund = (sale, { total, lines, method, inCash }, currency) => {
  const asPaid = isSplitByLine(sale)
    ? spreadAsSplit(sale, { total, lines }, currency)
    : spread(total, refundableOf(sale, currency), currency);
  const shares = sale.payments.some(isOnAccount) ? debtFirst(asPaid, sale.debt, currency) : asPaid;
  if (method) {
    checkMethod(method, shares, currency);
  }
  if (method ? method === 'cash' : inCash) {
    return {
      payments: asPayments(customerInCash(shares, currency)),
      cashInstead: toMoney(sum(shares.filter(isCardOrWallet)), currency),
    };
  }
  return {
    payments: asPayments(method ? spread(total, shares.filter(paidBy(method)), currency) : shares),
    cashInstead: toMoney(0, currency),
  };
};
