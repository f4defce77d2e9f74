import { EXPENSE_METHODS } from '@ambervial/domain/finance/till';
import { toMoney } from '@ambervial/domain/money';
import { repaymentSchema } from '@ambervial/domain/schemas/credit';
import { useTranslation } from 'react-i18next';
import { usePayCreditBackMutation } from '../../../../api/credit';
import { ChoiceInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useFormat } from '../../../../hooks/useFormat';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useSeenBalance } from '../../balances/useSeenBalance';
import { holderOf } from '../holderOf';
import CoinNote from './CoinNote';

const PaybackDialog = ({ account, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, branches, tenant } = useWorkspace();
  const [payBack] = usePayCreditBackMutation();
  const [balance, send] = useSeenBalance(account.balance, payBack);
  const credit = toMoney(Math.max(-balance, 0), tenant.currency);
  const methods = useOptions('terms.method', EXPENSE_METHODS);
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema: repaymentSchema,
    defaultValues: { patientId: account.id, branchId: branch.id, amount: credit, method: 'cash' },
    onSubmit: async payback => {
      await send(payback);
      openDrawer(payback);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('credit.payback.title', { name: holderOf(account, t) })}
      submitLabel={t('credit.payback.confirm')}
      onClose={onClose}
    >
      <Field
        submits
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={t('credit.writeOff.amountHint', { amount: format.money(credit) })}
      />
      <Field
        as={ChoiceInput}
        name="method"
        label={t('finance.field.method')}
        hint={branches.length > 1 && t('credit.repay.tillHint', { branch: branch.name })}
        options={methods}
      />
      <CoinNote owed={credit} method={form.watch('method')} />
    </FormDialog>
  );
};

export default PaybackDialog;
