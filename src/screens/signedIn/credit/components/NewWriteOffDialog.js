import { debtWriteOffSchema } from '@ambervial/domain/schemas/credit';
import { useTranslation } from 'react-i18next';
import { useWriteDebtOffMutation } from '../../../../api/credit';
import { Field, FormDialog, MoneyInput, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import { useSeenBalance } from '../../balances/useSeenBalance';
import { holderOf } from '../holderOf';

const NewWriteOffDialog = ({ account, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [writeOff] = useWriteDebtOffMutation();
  const [owed, send] = useSeenBalance(account.balanceInReach, writeOff);
  const form = useSchemaForm({
    schema: debtWriteOffSchema,
    defaultValues: { patientId: account.id, amount: owed, reason: '' },
    onSubmit: async values => {
      const { amount } = await send(values);
      toast(t('credit.writeOff.done', { amount: format.money(amount) }));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('credit.writeOff.title', { name: holderOf(account, t) })}
      submitKind="danger"
      submitLabel={t('credit.writeOff.confirm')}
      onClose={onClose}
    >
      <Text>{t('credit.writeOff.message')}</Text>
      <Field
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={t('credit.writeOff.amountHint', { amount: format.money(owed) })}
      />
      <Field
        autoFocus
        submits
        name="reason"
        label={t('balances.reason')}
        hint={t('credit.writeOff.reasonHint')}
      />
    </FormDialog>
  );
};

export default NewWriteOffDialog;
