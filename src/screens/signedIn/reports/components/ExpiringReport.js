import { daysBetween } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useStockColumns } from '../useStockColumns';
import ReportTable from './ReportTable';

const ExpiringReport = props => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { branches } = useWorkspace();
  const { product, units, value } = useStockColumns();

  const expiry = {
    title: t('reports.column.expiry'),
    weight: 1.4,
    render: batch => format.date(batch.expiry),
    detail: batch =>
      t(batch.expiry < today ? 'reports.expired' : 'inventory.daysLeft', {
        count: daysBetween(today, batch.expiry),
      }),
    tone: batch => (batch.expiry < today ? 'danger' : 'plain'),
  };

  return (
    <ReportTable
      {...props}
      report="expiring-batches"
      statsOf={totals => [
        { label: t('reports.atRisk'), value: value.render(totals), tone: 'danger' },
        { label: t('reports.batches'), value: format.number(totals.batchCount) },
        { label: units.title, value: units.render(totals) },
      ]}
      columns={[
        product,
        {
          title: t('reports.column.batchNo'),
          weight: 1.4,
          isMinor: true,
          render: batch => batch.batchNo,
          detail: batch => branches.length > 1 && batch.branchName,
        },
        expiry,
        units,
        { ...value, isMinor: true },
      ]}
      empty={
        <EmptyState
          icon="calendar-check"
          tone="good"
          title={t('reports.nothingExpires')}
          message={t('reports.tryOtherDates')}
        />
      }
    />
  );
};

export default ExpiringReport;
