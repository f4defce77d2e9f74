import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useSalesTable } from '../useSalesTable';
import ReportTable from './ReportTable';

const SalesByLine = props => {
  const { t } = useTranslation();
  const { table, receipt, amounts, openReceipt } = useSalesTable();
  const product = {
    title: t('reports.column.product'),
    weight: 2,
    render: line => line.name,
    detail: ({ qty, looseQty }) =>
      describeQuantity({ qty: Math.abs(qty), looseQty: Math.abs(looseQty) }, t),
  };

  return (
    <ReportTable
      {...props}
      {...table}
      report="sales-by-line"
      columns={[product, { ...receipt, isMinor: true }, ...amounts('revenue', 'margin')]}
      onPress={openReceipt}
    />
  );
};

export default SalesByLine;
