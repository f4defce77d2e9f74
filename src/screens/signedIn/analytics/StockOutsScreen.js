import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity, isNothing, onHandOf } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useStockOutsInfiniteQuery } from '../../../api/reports';
import { Badge, EmptyState, ListRow, PagedList, Screen } from '../../../components';

const StockOutsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { branchId, branchName } = route.params;

  return (
    <Screen fixed narrow title={t('analytics.stockOuts.title')} subtitle={branchName}>
      <PagedList
        query={useStockOutsInfiniteQuery({ branchId })}
        empty={
          <EmptyState
            icon="checkbox-marked-circle-outline"
            tone="good"
            title={t('analytics.stockOuts.none')}
          />
        }
        renderItem={product => (
          <ListRow title={productLabel(product)} subtitle={packLabel(product)}>
            {!isNothing(onHandOf(product)) && (
              <Badge
                tone="caution"
                label={t('analytics.stockOuts.unsellable', {
                  quantity: describeQuantity(onHandOf(product), t),
                })}
              />
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
};

export default StockOutsScreen;
