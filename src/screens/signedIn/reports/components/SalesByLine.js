import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../../../hooks/useLayout';
import { useSalesTable } from '../useSalesTable';
import ReportTable from './ReportTable';

const SalesByLine = props => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { table, receipt, amounts, openReceipt } = useSalesTable();
  const product = {
    title: t('reports.column.product'),
    weight: 1.5,
    render: line => line.name,
  };
  const productOverReceipt = {
    ...product,
    weight: 2.8,
    detail: line => `${receipt.render(line)} · ${receipt.detail(line)}`,
    tone: receipt.tone,
  };
  const names = isWide ? [receipt, product] : [productOverReceipt];
  const units = {
    title: t('reports.column.qty'),
    isNumber: true,
    isMinor: true,
    render: ({ qty, looseQty }) =>
      describeQuantity({ qty: Math.abs(qty), looseQty: Math.abs(looseQty) }, t),
  };

  return (
    <ReportTable
      {...props}
      {...table}
      report="sales-by-line"
      columns={[...names, units, ...amounts('revenue', 'margin')]}
      onPress={openReceipt}
    />
  );
};

export default SalesByLine;
