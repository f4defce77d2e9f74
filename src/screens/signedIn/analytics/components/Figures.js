import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarList, Column, Panes, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import FigureCard from './FigureCard';
import FillRateCard from './FillRateCard';
import RevenueCard from './RevenueCard';

const Figures = ({ figures, from, to, branchId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { branches } = useWorkspace();
  const { current, previous, topProducts, stockOuts, fillRate } = figures;
  const period = { from, to };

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
            onOpen={() => navigation.navigate('OrderFills', { ...period, branchId })}
          />
          <FigureCard name="stockOuts">
            <BarList bars={stockOuts.map(branchBar)} />
          </FigureCard>
        </Column>
      </Panes>
    </>
  );
};

export default memo(Figures);
