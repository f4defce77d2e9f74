import { useTranslation } from 'react-i18next';
import { useSalesTable } from '../useSalesTable';
import ReportTable from './ReportTable';

const SalesByPayment = props => {
  const { t } = useTranslation();
  const { table, receipt, amounts, openReceipt } = useSalesTable();
  const [amount] = amounts('amount');
  const method = {
    title: t('reports.column.methods'),
    render: payment => t(`terms.method.${payment.method}`),
    detail: payment => payment.reference,
  };

  return (
    <ReportTable
      {...props}
      {...table}
      report="sales-by-payment"
      statsOf={({ methods }) =>
        methods.map(sum => ({ label: method.render(sum), value: amount.render(sum) }))
      }
      columns={[method, { ...receipt, isMinor: true }, amount]}
      onPress={openReceipt}
    />
  );
};

export default SalesByPayment;
