import { toMoney } from '@ambervial/domain/money';
import {
  isPaidUp,
  overpaidBy,
  owedAfter,
  withoutOverpayment,
} from '@ambervial/domain/sales/settle';
import { noPaymentSchema, paymentFormSchema } from '@ambervial/domain/schemas/till';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

const isCash = payment => payment.method === 'cash';
const paymentFrom = ({ paymentRef, ...payment }) =>
  isCash(payment) ? payment : { ...payment, paymentRef };

/**
 * The form for the next payment towards `total`, after those already `entered`. `onEnter` gets each change to them,
 * to keep, and `onPay` gets them once they cover the total.
 */
export const usePaymentForm = ({ total, method = 'cash', entered, onEnter, onPay }) => {
  const { currency } = useWorkspace().tenant;
  // The last payment joins these only after `onPay`, so that nothing moves while a sale is sent.
  const [taken, setTaken] = useState(entered);
  const isPaid = isPaidUp(total, taken);
  const overpaid = overpaidBy(total, taken);
  const owed = toMoney(isPaid ? 0 : owedAfter(total, taken), currency);
  const schema = isPaid ? noPaymentSchema : paymentFormSchema(owed, currency);

  const offerAfter = payments => {
    const otherMethod = payments.some(isCash) ? 'card' : 'cash';
    return {
      method: payments.length > 0 ? otherMethod : method,
      amount: toMoney(owedAfter(total, payments), currency),
      paymentRef: '',
    };
  };
  const show = payments => {
    setTaken(payments);
    form.reset(offerAfter(payments));
  };
  const continueWith = payments => {
    onEnter(payments);
    show(payments);
  };
  const payWith = async payments => {
    onEnter(payments);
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
      return isPaidUp(total, payments) ? payWith(payments) : continueWith(payments);
    },
  });

  // A scan changes the total under the dialog. An amount that was typed stays.
  const offerNewTotal = useEffectEvent(() => {
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: owed });
    }
  });
  useEffect(() => offerNewTotal(), [total]);

  const typed = (!isPaid && schema.safeParse(form.watch()).data) || { amount: owed };
  return {
    form,
    taken,
    owed,
    isPaid,
    overpaid,
    rest: owedAfter(total, [...taken, typed]).plus(overpaid),
    remove: index => continueWith(taken.toSpliced(index, 1)),
  };
};
