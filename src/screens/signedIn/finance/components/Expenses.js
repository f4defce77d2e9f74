import { useTranslation } from 'react-i18next';
import { useExpensesInfiniteQuery } from '../../../../api/finance';
import { Column, EmptyState, PagedList, Row, ShareButton, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import PeriodFilter from '../../reports/components/PeriodFilter';
import { usePeriod } from '../../reports/usePeriod';
import ExpenseRow from './ExpenseRow';

const Expenses = ({ branchId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, periodFilter] = usePeriod('thirtyDays');
  const expenses = useExpensesInfiniteQuery({ branchId, ...period });
  const file = {
    url: '/expenses',
    params: { branchId, ...period, format: 'csv' },
    name: t('finance.expensesFile', period),
  };

  return (
    <>
      <Row wrap>
        <PeriodFilter {...periodFilter} />
        <ShareButton icon="file-download" label={t('common.exportCsv')} file={file} />
      </Row>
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
            icon="receipt"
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
