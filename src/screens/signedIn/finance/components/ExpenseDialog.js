import { EXPENSE_CATEGORIES } from '@ambervial/domain/finance/till';
import { expenseSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useAddExpenseMutation } from '../../../../api/finance';
import { ChoiceInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import PayOutFields from '../../balances/components/PayOutFields';

const ExpenseDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const categories = useOptions('finance.category', EXPENSE_CATEGORIES);
  const today = useToday();
  const [add] = useAddExpenseMutation();
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema: expenseSchema,
    defaultValues: {
      branchId: useWorkspace().branch.id,
      amount: '',
      category: null,
      method: 'cash',
      fromDrawer: true,
      date: today,
      note: '',
    },
    onSubmit: async expense => {
      await add(expense).unwrap();
      openDrawer(expense);
      toast(t('finance.expenseAdded'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('finance.addExpense')} onClose={onClose}>
      <Field autoFocus as={MoneyInput} name="amount" label={t('finance.field.amount')} />
      <Field
        as={ChoiceInput}
        name="category"
        label={t('finance.field.category')}
        options={categories}
        hint={form.watch('category') === 'stock' && t('finance.stockHint')}
      />
      <PayOutFields />
      <Field submits name="note" label={t('finance.field.note')} />
    </FormDialog>
  );
};

export default ExpenseDialog;
