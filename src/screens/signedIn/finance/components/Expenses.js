import { useTranslation } from 'react-i18next';
import { useExpensesInfiniteQuery } from '../../../../api/finance';
import {
  Column,
  EmptyState,
  FilterBar,
  PagedList,
  PeriodFilter,
  ShareButton,
  Stat,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePeriod } from '../../../../hooks/usePeriod';
import ExpenseRow from './ExpenseRow';

const Expenses = ({ branchId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, periodFilter] = usePeriod('thirtyDays');
  const params = { branchId, ...period };
  const expenses = useExpensesInfiniteQuery(params);

  return (
    <>
      <FilterBar
        action={
          <ShareButton
            format="csv"
            url="/expenses"
            params={params}
            fileName={t('finance.expensesFile', period)}
          />
        }
      >
        <PeriodFilter {...periodFilter} />
      </FilterBar>
      <PagedList
        query={expenses}
        ListHeaderComponent={
          <Column padding={4}>
            <Stat
              label={t('finance.spent')}
              value={format.money(expenses.data?.pages[0].totals.amount ?? 0)}
            />
          </Column>
        }
        empty={
          <EmptyState
            icon="receipt-text"
            title={t('finance.noExpenses')}
            message={t('finance.noExpensesHint')}
          />
        }
        renderItem={expense => <ExpenseRow expense={expense} />}
      />
    </>
  );
};

export default Expenses;
