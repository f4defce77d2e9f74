import { useTranslation } from 'react-i18next';
import { useSalesTable } from '../useSalesTable';
import ReportTable from './ReportTable';

const SalesByCashier = props => {
  const { t } = useTranslation();
  const { table, amounts } = useSalesTable();
  const cashier = {
    title: t('reports.column.cashierName'),
    weight: 1.4,
    render: sums => sums.cashierName,
    detail: sums => t('reports.saleCount', { count: sums.saleCount }),
  };

  return (
    <ReportTable
      {...props}
      {...table}
      report="sales-by-cashier"
      columns={[cashier, ...amounts('discount', 'refunded', 'revenue')]}
    />
  );
};

export default SalesByCashier;
