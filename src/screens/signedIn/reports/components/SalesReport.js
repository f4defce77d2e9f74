import { useSalesTable } from '../useSalesTable';
import ReportTable from './ReportTable';

const SalesReport = props => {
  const { table, receipt, amounts, openReceipt } = useSalesTable();

  return (
    <ReportTable
      {...props}
      {...table}
      report="sales"
      columns={[receipt, ...amounts('total', 'tax', 'revenue', 'margin')]}
      onPress={openReceipt}
    />
  );
};

export default SalesReport;
