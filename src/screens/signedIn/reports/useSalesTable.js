import { shareOf } from '@ambervial/domain/finance/takings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** The props of ReportTable, and the makers of columns, that the sales reports share. */
export const useSalesTable = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasBranches = useWorkspace().branches.length > 1;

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

  return {
    table: {
      statsOf,
      keyOf: row => `${row.id} ${row.position}`,
      empty: (
        <EmptyState
          icon="receipt-text-outline"
          title={t('reports.noSales')}
          message={t('reports.tryOtherDates')}
        />
      ),
    },
    openReceipt: ({ saleId }) => saleId && navigation.navigate('Receipt', { saleId }),
    receipt: {
      title: t('reports.column.receiptNo'),
      weight: 2,
      render: ({ kind, receiptNo, productName }) =>
        `${t(`reports.kind.${kind}`)} ${receiptNo ?? `· ${productName}`}`,
      detail: entry =>
        [`${format.date(entry.date)}, ${entry.time}`, hasBranches && entry.branchName]
          .filter(Boolean)
          .join(' · '),
      tone: entry => (entry.kind === 'refund' ? 'danger' : 'plain'),
    },
    amounts: (...names) =>
      names.map(name => ({
        title: t(`reports.column.${name}`),
        isNumber: true,
        isMinor: names.length > 1 && name !== 'revenue',
        render: entry => format.money(entry[name]),
      })),
  };
};
