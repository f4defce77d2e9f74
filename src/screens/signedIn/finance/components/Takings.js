import { describeRounding } from '@ambervial/domain/sales/describeTotals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTakingsQuery } from '../../../../api/finance';
import {
  Card,
  DetailRow,
  Divider,
  FilterBar,
  Panes,
  PeriodFilter,
  QueryView,
  Section,
  Text,
  ToolButton,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { usePeriod } from '../../../../hooks/usePeriod';
import MethodTotals from './MethodTotals';

const Takings = ({ branchId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [period, periodFilter] = usePeriod('thisMonth');
  const takings = useFreshOnFocus(useTakingsQuery({ branchId, ...period }));

  return (
    <>
      <FilterBar
        action={
          <ToolButton
            icon="receipt-text-outline"
            label={t('finance.seeSales')}
            onPress={() => navigation.navigate('SalesHistory', { branchId, period })}
          />
        }
      >
        <PeriodFilter {...periodFilter} />
      </FilterBar>
      <QueryView query={takings}>
        {({ totals, methods }) => (
          <Panes>
            <Section title={t('reports.column.revenue')}>
              <Card>
                <Text variant="figure">{format.money(totals.revenue)}</Text>
                <Text variant="secondary">{t('analytics.revenue.definition')}</Text>
                <DetailRow label={t('reports.column.tax')} value={format.money(totals.tax)} />
                <DetailRow
                  bold
                  label={t('reports.column.total')}
                  value={format.money(totals.total)}
                />
                {describeRounding(totals.rounding, { t, format }).map(row => (
                  <DetailRow key={row.label} {...row} />
                ))}
                <Divider />
                <DetailRow label={t('reports.tab.sales')} value={format.number(totals.saleCount)} />
                <DetailRow label={t('finance.discounts')} value={format.money(totals.discount)} />
                <DetailRow
                  label={t('finance.field.refunded')}
                  value={format.money(totals.refunded)}
                />
                <DetailRow label={t('reports.column.margin')} value={format.money(totals.margin)} />
              </Card>
            </Section>
            <MethodTotals title={t('finance.byMethod')} methods={methods} />
          </Panes>
        )}
      </QueryView>
    </>
  );
};

export default Takings;
