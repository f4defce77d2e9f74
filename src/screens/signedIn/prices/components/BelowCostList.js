import { priceOffer } from '@ambervial/domain/prices/priceOffer';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useBelowCostInfiniteQuery } from '../../../../api/prices';
import { Banner, Button, Card, QueryView, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PriceRow from './PriceRow';

const BelowCostList = () => {
  const { t } = useTranslation();
  const { currency, pricesIncludeTax } = useWorkspace().tenant;
  const query = useBelowCostInfiniteQuery();

  const rowOf = product => {
    const costs = { oldCost: product.oldCost, newCost: product.costPrice };
    const offer = priceOffer({ ...product, pricesIncludeTax }, costs, currency);
    return <PriceRow key={product.id} {...costs} product={product} offer={offer} />;
  };

  return (
    <Section title={t('prices.sellingBelowCost')}>
      <QueryView query={query}>
        {data =>
          itemsOf(data).length > 0 ? (
            <Card divided>{itemsOf(data).map(rowOf)}</Card>
          ) : (
            <Banner tone="good" message={t('prices.noneBelowCost')} />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button kind="link" label={t('common.loadMore')} onPress={query.fetchNextPage} />
      )}
    </Section>
  );
};

export default BelowCostList;
