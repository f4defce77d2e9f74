import { EXPENSE_CATEGORIES, EXPENSE_METHODS } from '@ambervial/domain/finance/till';
import { expenseSchema } from '@ambervial/domain/schemas/finance';
import { useTranslation } from 'react-i18next';
import { useAddExpenseMutation } from '../../../../api/finance';
import { ChoiceInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useNewId } from '../../../../hooks/useNewId';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';

const ExpenseDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const [add] = useAddExpenseMutation();
  const form = useSchemaForm({
    schema: expenseSchema,
    defaultValues: {
      id: useNewId(),
      branchId: useWorkspace().branch.id,
      amount: '',
      category: null,
      method: 'cash',
      note: '',
    },
    onSubmit: async expense => {
      await add(expense).unwrap();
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
        options={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`finance.category.${value}`),
        }))}
      />
      <Field
        as={ChoiceInput}
        name="method"
        label={t('reports.column.methods')}
        hint={t('finance.methodHint')}
        options={EXPENSE_METHODS.map(value => ({ value, label: t(`terms.method.${value}`) }))}
      />
      <Field submits name="note" label={t('finance.field.note')} />
    </FormDialog>
  );
};

export default ExpenseDialog;
