import { toMoney } from '@ambervial/domain/money';
import { owedAfter } from '@ambervial/domain/sales/settle';
import { paymentFormSchema } from '@ambervial/domain/schemas/till';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  Field,
  FormDialog,
  IconButton,
  MoneyInput,
  Panes,
  Row,
  Stat,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { settled } from '../../../../utils/settled';
import { useMethodOptions } from '../useMethodOptions';
import CashShortcuts from './CashShortcuts';

/** Takes payments until `total` is covered: an amount that falls short starts a split. It closes once `onPay` has worked. */
const PaymentDialog = ({ total, method = 'cash', onPay, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const methods = useMethodOptions();
  const quietFocus = useQuietFocus();
  const { currency } = useWorkspace().tenant;
  const [taken, setTaken] = useState([]);
  const restAfter = payments => toMoney(owedAfter(total, payments), currency);
  const owed = restAfter(taken);
  const schema = paymentFormSchema(owed, currency);

  const continueWith = payments => {
    const next = payments.some(payment => payment.method === 'cash') ? 'card' : 'cash';
    setTaken(payments);
    form.reset(
      { method: next, amount: restAfter(payments), paymentRef: '' },
      { keepDefaultValues: true },
    );
  };
  const form = useSchemaForm({
    schema,
    defaultValues: { method, amount: owed, paymentRef: '' },
    onSubmit: async ({ paymentRef, ...payment }) => {
      const payments = [...taken, payment.method === 'cash' ? payment : { ...payment, paymentRef }];
      if (owedAfter(total, payments).gt(0)) {
        continueWith(payments);
      } else {
        await settled(onPay(payments));
        onClose();
      }
    },
  });
  const payCash = amount => {
    form.setValue('amount', amount);
    form.submit();
  };

  const isCash = form.watch('method') === 'cash';
  const entered = schema.safeParse(form.watch()).data;
  const rest = owedAfter(owed, [entered ?? { amount: owed }]);

  return (
    <FormDialog
      form={form}
      title={t('pos.payment.title')}
      submitLabel={t(rest.gt(0) ? 'pos.payment.addPart' : 'pos.payment.complete')}
      onClose={onClose}
    >
      <Row wrap>
        <Stat label={t('pos.payment.due')} value={format.money(owed)} />
        <Stat
          label={t(rest.gt(0) ? 'pos.payment.left' : 'pos.payment.change')}
          value={format.money(rest.abs())}
          tone={rest.gt(0) ? 'caution' : 'good'}
        />
      </Row>
      {taken.map((payment, index) => (
        <Row key={index}>
          <Text grow>
            {[t(`terms.method.${payment.method}`), payment.paymentRef].filter(Boolean).join(' · ')}
          </Text>
          <Text bold>{format.money(payment.amount)}</Text>
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={t('pos.payment.remove', { amount: format.money(payment.amount) })}
            onPress={() => continueWith(taken.toSpliced(index, 1))}
          />
        </Row>
      ))}
      <Field as={Chips} name="method" label={t('pos.payment.method')} options={methods} />
      <Panes compact>
        <Field
          // Mounting anew selects what is left to pay, so that typing replaces it.
          key={taken.length}
          {...quietFocus}
          submits
          as={MoneyInput}
          submitBehavior="submit"
          name="amount"
          label={t(isCash ? 'pos.payment.received' : 'pos.payment.amount')}
          hint={t('pos.payment.splitHint')}
        />
        {!isCash && (
          <Field
            submits
            name="paymentRef"
            kind="code"
            label={t('pos.payment.reference')}
            hint={t(`pos.payment.referenceHint.${form.watch('method')}`)}
          />
        )}
      </Panes>
      {isCash && <CashShortcuts owed={owed} onPay={payCash} />}
    </FormDialog>
  );
};

export default PaymentDialog;
