import { EXPENSE_METHODS } from '@ambervial/domain/finance/till';
import { repaymentSchema } from '@ambervial/domain/schemas/credit';
import { useTranslation } from 'react-i18next';
import { useTakeRepaymentMutation } from '../../../../api/credit';
import { repaymentReceipt } from '../../../../api/receipts';
import { ChoiceInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { usePrinter } from '../../../../hooks/usePrinter';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useSeenBalance } from '../../balances/useSeenBalance';
import { holderOf } from '../holderOf';
import CoinNote from './CoinNote';

const NewRepaymentDialog = ({ account, onPaid, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, branches } = useWorkspace();
  const methods = useOptions('terms.method', EXPENSE_METHODS);
  const [takeRepayment] = useTakeRepaymentMutation();
  const [owed, send] = useSeenBalance(account.balance, takeRepayment);
  const { followPayment } = usePrinter('receipt');
  const form = useSchemaForm({
    schema: repaymentSchema,
    defaultValues: {
      patientId: account.id,
      branchId: branch.id,
      amount: owed,
      method: 'cash',
      reference: '',
    },
    onSubmit: async ({ reference, ...payment }) => {
      const paid = await send({ ...payment, ...(payment.method !== 'cash' && { reference }) });
      followPayment({ id: paid.id, payments: [paid] }, repaymentReceipt(paid, t));
      onPaid(paid);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('credit.repay.title', { name: holderOf(account, t) })}
      submitLabel={t('credit.repay.confirm')}
      onClose={onClose}
    >
      <Field
        autoFocus
        submits
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={t('credit.repay.amountHint', { amount: format.money(owed) })}
      />
      <Field
        as={ChoiceInput}
        name="method"
        label={t('pos.payment.method')}
        hint={branches.length > 1 && t('credit.repay.tillHint', { branch: branch.name })}
        options={methods}
      />
      <CoinNote owed={owed} method={form.watch('method')} />
      {form.watch('method') !== 'cash' && (
        <Field submits name="reference" kind="code" label={t('pos.payment.reference')} />
      )}
    </FormDialog>
  );
};

export default NewRepaymentDialog;
