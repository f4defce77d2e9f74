import { useTranslation } from 'react-i18next';
import { useRemoveExpenseMutation } from '../../../../api/finance';
import { Column, ConfirmButton, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const ExpenseRow = ({ expense }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [remove] = useRemoveExpenseMutation();
  const amount = format.money(expense.amount);

  return (
    <ListRow
      title={[t(`finance.category.${expense.category}`), expense.note].filter(Boolean).join(' · ')}
      subtitle={[
        format.date(expense.businessDate),
        t(`terms.method.${expense.method}`),
        ...(expense.method === 'cash' && !expense.tillDate ? [t('finance.inNoClose')] : []),
        expense.staffName,
      ].join(' · ')}
      trailing={
        <Column gap={0} align="flex-end">
          <Text variant="heading">{amount}</Text>
          {!expense.closed && (
            <ConfirmButton
              kind="link"
              label={t('common.remove')}
              title={t('finance.removeExpense')}
              message={t('finance.removeExpenseHint', { amount })}
              onConfirm={() => remove(expense.id)}
            />
          )}
        </Column>
      }
    />
  );
};

export default ExpenseRow;
