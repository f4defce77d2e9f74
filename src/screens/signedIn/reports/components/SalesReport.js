import { shareOf } from '@ambervial/domain/finance/takings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ReportTable from './ReportTable';

const SalesReport = props => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const statsOf = totals => {
    const marginShare = shareOf(totals.margin, totals.revenue);
    return [
      { label: t('reports.column.revenue'), value: format.money(totals.revenue) },
      { label: t('reports.column.tax'), value: format.money(totals.tax) },
      {
        label:
          marginShare === null
            ? t('reports.column.margin')
            : t('reports.marginOf', { share: format.percent(marginShare) }),
        value: format.money(totals.margin),
      },
      { label: t('reports.tab.sales'), value: format.number(totals.saleCount) },
    ];
  };
  const receipt = {
    title: t('reports.column.receiptNo'),
    weight: 2,
    render: ({ kind, receiptNo, productName }) =>
      `${t(`reports.kind.${kind}`)} ${receiptNo ?? `· ${productName}`}`,
    detail: entry => `${format.date(entry.date)}, ${entry.time} · ${entry.branchName}`,
    tone: entry => (entry.kind === 'refund' ? 'danger' : 'plain'),
  };
  const amountColumn = name => ({
    title: t(`reports.column.${name}`),
    isNumber: true,
    isMinor: name !== 'revenue',
    render: entry => format.money(entry[name]),
  });

  return (
    <ReportTable
      {...props}
      report="sales"
      statsOf={statsOf}
      columns={[receipt, ...['total', 'tax', 'revenue', 'margin'].map(amountColumn)]}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('reports.noSales')}
          message={t('reports.tryOtherDates')}
        />
      }
      onPress={({ saleId }) => saleId && navigation.navigate('Receipt', { saleId })}
    />
  );
};

export default SalesReport;
