import { insurerPaymentSchema } from '@ambervial/domain/schemas/insurers';
import { useTranslation } from 'react-i18next';
import { useTakeInsurerPaymentMutation } from '../../../../api/insurers';
import { Field, FormDialog, MoneyInput } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import BranchField from '../../balances/components/BranchField';
import PayOutFields from '../../balances/components/PayOutFields';
import { useSeenBalance } from '../../balances/useSeenBalance';

/** Records money from an insurer, which starts as all that it has agreed to and not paid. */
const ReceiveDialog = ({ insurer, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [take] = useTakeInsurerPaymentMutation();
  const [seenBalance, send] = useSeenBalance(insurer.balance, take);
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema: insurerPaymentSchema,
    defaultValues: {
      insurerId: insurer.id,
      branchId: useWorkspace().branch.id,
      amount: insurer.toReceive > 0 ? insurer.toReceive : '',
      method: 'bank',
      fromDrawer: true,
      date: useToday(),
      reference: '',
    },
    onSubmit: async payment => {
      await send(payment);
      openDrawer(payment);
      toast(t('insurers.payment.done'));
      onClose();
    },
  });
  const owed = Math.max(seenBalance, 0);
  const hint = form.watch('amount') > owed ? 'insurers.payment.beyond' : 'insurers.payment.owes';

  return (
    <FormDialog
      form={form}
      title={t('insurers.payment.title', { name: insurer.name })}
      submitLabel={t('insurers.payment.record')}
      onClose={onClose}
    >
      <Field
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={t(hint, { amount: format.money(owed) })}
      />
      <BranchField label={t('insurers.payment.branch')} />
      <PayOutFields drawerLabel={t('insurers.payment.toDrawer')} />
      <Field submits name="reference" kind="code" label={t('balances.column.reference')} />
    </FormDialog>
  );
};

export default ReceiveDialog;
