import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import { useStockColumns } from '../useStockColumns';
import ReportTable from './ReportTable';

const ValuationReport = props => {
  const { t } = useTranslation();
  const { product, units, value } = useStockColumns();
  const inTransit = {
    title: t('reports.inTransit'),
    render: totals => value.render({ value: totals.inTransit }),
  };

  return (
    <ReportTable
      {...props}
      report="stock-valuation"
      statsOf={totals =>
        [value, units, ...(Number(totals.inTransit) > 0 ? [inTransit] : [])].map(column => ({
          label: column.title,
          value: column.render(totals),
        }))
      }
      columns={[product, units, value]}
      empty={
        <EmptyState
          icon="archive"
          title={t('reports.noStock')}
          message={t('reports.tryOtherDates')}
        />
      }
    />
  );
};

export default ValuationReport;
