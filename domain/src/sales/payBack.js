import Big from 'big.js';
import { toMoney } from '../money.js';
import { roundCash, roundedTotalOf } from './cashRounding.js';
import { isCash, paidIn } from './settle.js';
import { refundableOf, shareRefund } from './shareRefund.js';

const cashIn = payments => paidIn(payments.filter(isCash));
const cashPaidBack = ({ refunds }) => cashIn(refunds.flatMap(refund => refund.payments));

/** A sale as it would stand had no cash been rounded, so that cards and insurers get their exact shares. */
const unrounded = sale => {
  const paymentIndex = sale.payments.findIndex(isCash);
  const undoRounding = refund => ({
    method: 'cash',
    paymentIndex,
    amount: Big(refund.rounding).neg(),
  });
  return {
    ...sale,
    payments: sale.payments.map(payment =>
      isCash(payment) ? { ...payment, amount: Big(payment.amount).minus(sale.rounding) } : payment,
    ),
    refunds: sale.refunds.map(refund => ({
      ...refund,
      payments: [...refund.payments, undoRounding(refund)],
    })),
  };
};

/** Cash beyond what was paid in cash is rounded down, or the sale could pay back more than it took. */
const roundCashBack = (owed, { payments, rounding, cashRounding }) => {
  const asPaid = owed.plus(rounding);
  return asPaid.gt(cashIn(payments))
    ? roundCash(asPaid, cashRounding, Big.roundDown)
    : roundCash(owed, cashRounding);
};

/** `refundableOf`, in the amounts that changed hands. */
export const leftToPayBack = (sale, currency) =>
  refundableOf({ ...sale, total: roundedTotalOf(sale) }, currency);

/**
 * `shareRefund`, with the cash in whole coins and the `rounding` that this adds. It rounds all the cash that the sale
 * has paid back so far, rather than each refund's, so that the parts add up to what was paid.
 */
export const payBack = (sale, refund, currency) => {
  const exactSale = unrounded(sale);
  const shared = shareRefund(exactSale, refund, currency);
  const exactCash = cashIn(shared.payments);
  const cash = roundCashBack(cashPaidBack(exactSale).plus(exactCash), sale).minus(
    cashPaidBack(sale),
  );
  return {
    ...shared,
    payments: shared.payments
      .map(payment => (isCash(payment) ? { ...payment, amount: toMoney(cash, currency) } : payment))
      .filter(({ amount }) => Big(amount).gt(0)),
    rounding: toMoney(cash.minus(exactCash), currency),
  };
};
