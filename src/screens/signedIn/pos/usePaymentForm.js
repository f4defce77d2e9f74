import { toMoney } from '@ambervial/domain/money';
import { dueBy, payableWith } from '@ambervial/domain/sales/cashRounding';
import {
  isCash,
  isPaidUp,
  overpaidBy,
  owedAfter,
  withoutOverpayment,
} from '@ambervial/domain/sales/settle';
import { noPaymentSchema, paymentFormSchema } from '@ambervial/domain/schemas/till';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

const paymentFrom = ({ paymentRef, ...payment }) =>
  isCash(payment) ? payment : { ...payment, paymentRef };

/** The method that is offered for the next payment. A split is usually between cash and something else. */
export const methodAfter = (payments, first = 'cash') => {
  const otherMethod = payments.some(isCash) ? 'card' : 'cash';
  return payments.length > 0 ? otherMethod : first;
};

/**
 * The form for the next payment towards `total`, after those already `entered`. `onEnter` gets each change to them,
 * to keep, with those that it `removed`. `onPay` gets them once they cover the total.
 */
export const usePaymentForm = ({ total, cashRounding, method, entered, onEnter, onPay }) => {
  const { currency } = useWorkspace().tenant;
  // The last payment joins these only after `onPay`, so that nothing moves while a sale is sent.
  const [taken, setTaken] = useState(entered);
  const bill = { total, cashRounding };
  const isPaidBy = payments => isPaidUp(payableWith(bill, payments), payments);
  const owedBy = (next, payments = taken) =>
    toMoney(isPaidBy(payments) ? 0 : dueBy(next, bill, payments), currency);
  const isPaid = isPaidBy(taken);
  const overpaid = overpaidBy(total, taken);
  const schema = isPaid
    ? noPaymentSchema
    : paymentFormSchema(owedBy('card'), currency, { cashRounding, owedInCash: owedBy('cash') });

  const offerAfter = payments => {
    const next = methodAfter(payments, method);
    return { method: next, amount: owedBy(next, payments), paymentRef: '' };
  };
  const show = payments => {
    setTaken(payments);
    form.reset(offerAfter(payments));
  };
  const keep = payments =>
    onEnter(
      payments,
      taken.filter(payment => !payments.includes(payment)),
    );
  const continueWith = payments => {
    keep(payments);
    show(payments);
  };
  const payWith = async payments => {
    keep(payments);
    try {
      await onPay(payments);
    } finally {
      show(payments);
    }
  };

  const form = useSchemaForm({
    schema,
    defaultValues: offerAfter(taken),
    onSubmit: values => {
      if (overpaid.gt(0)) {
        return continueWith(withoutOverpayment(total, taken, currency));
      }
      const payments = isPaid ? taken : [...taken, paymentFrom(values)];
      return isPaidBy(payments) ? payWith(payments) : continueWith(payments);
    },
  });

  const chosen = form.watch('method');
  const owed = owedBy(chosen);

  // A scan changes the total under the dialog, and only cash is rounded. An amount that was typed stays.
  const offerNewTotal = useEffectEvent(() => {
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: owed });
    }
  });
  useEffect(() => offerNewTotal(), [owed]);

  const typed = (!isPaid && schema.safeParse(form.watch()).data) || {
    method: chosen,
    amount: owed,
  };
  const planned = isPaid ? taken : [...taken, typed];
  const exact = owedAfter(total, taken);
  return {
    form,
    taken,
    owed,
    isPaid,
    overpaid,
    roundedFrom: isPaid || exact.lte(0) || exact.eq(owed) ? undefined : exact,
    rest: owedAfter(payableWith(bill, planned), planned).plus(overpaid),
    remove: index => continueWith(taken.toSpliced(index, 1)),
  };
};
