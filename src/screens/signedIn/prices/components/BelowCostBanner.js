import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useBelowCostInfiniteQuery } from '../../../../api/prices';
import { Banner, Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Tells those who may set prices that something sells at a loss. */
const BelowCostBanner = ({ onPress }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { data, hasNextPage } = useBelowCostInfiniteQuery(undefined, {
    skip: !can('write', 'inventory'),
  });
  const products = itemsOf(data);

  return (
    products.length > 0 && (
      <Banner
        tone="caution"
        message={t(hasNextPage ? 'prices.manyBelowCost' : 'prices.someBelowCost', {
          count: products.length,
          name: productLabel(products[0]),
        })}
        action={<Button kind="link" label={t('prices.review')} onPress={onPress} />}
      />
    )
  );
};

export default BelowCostBanner;
