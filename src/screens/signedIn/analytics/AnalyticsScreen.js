import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalyticsQuery } from '../../../api/reports';
import {
  BarList,
  BranchFilter,
  Column,
  FilterBar,
  Panes,
  PeriodFilter,
  QueryView,
  Screen,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../hooks/useFreshOnFocus';
import { usePeriod } from '../../../hooks/usePeriod';
import { useWorkspace } from '../../../hooks/useWorkspace';
import FigureCard from './components/FigureCard';
import FillRateCard from './components/FillRateCard';
import RevenueCard from './components/RevenueCard';

const AnalyticsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches } = useWorkspace();
  const [period, periodFilter] = usePeriod('thirtyDays');
  const [branchId, setBranchId] = useState();
  const params = { ...period, branchId };
  const analytics = useFreshOnFocus(useAnalyticsQuery(params));

  const productBar = product => ({
    key: product.id,
    label: productLabel(product),
    size: Number(product.revenue),
    figure: format.money(product.revenue),
    note: t('analytics.topProducts.sold', { quantity: describeQuantity(product, t) }),
    onPress: () =>
      navigation.navigate('SalesHistory', {
        branchId,
        period,
        product,
        allBranches: !branchId && branches.length > 1,
      }),
  });
  const branchBar = ({ count, ...branch }) => ({
    key: branch.branchId,
    label: branch.branchName,
    size: count,
    figure: t('analytics.stockOuts.products', { count }),
    onPress: () => navigation.navigate('StockOuts', branch),
  });

  return (
    <Screen title={t('common.section.Analytics')}>
      <FilterBar>
        <PeriodFilter {...periodFilter} />
        <BranchFilter value={branchId} onChange={setBranchId} />
      </FilterBar>
      <QueryView query={analytics}>
        {({ current, previous, topProducts, stockOuts, fillRate }) => (
          <>
            <RevenueCard
              current={current}
              previous={previous}
              onOpen={() => navigation.navigate('SalesRows', { branchId, period })}
            />
            <Panes gap={4}>
              <FigureCard name="topProducts">
                {topProducts.length > 0 ? (
                  <BarList bars={topProducts.map(productBar)} />
                ) : (
                  <Text>{t('reports.noSales')}</Text>
                )}
              </FigureCard>
              <Column gap={4}>
                <FillRateCard
                  fillRate={fillRate}
                  onOpen={() => navigation.navigate('OrderFills', params)}
                />
                <FigureCard name="stockOuts">
                  <BarList bars={stockOuts.map(branchBar)} />
                </FigureCard>
              </Column>
            </Panes>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default AnalyticsScreen;
