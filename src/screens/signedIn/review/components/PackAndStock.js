import { packLabel } from '@ambervial/domain/products/packLabel';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components';

/** It holds its line while the product loads, so that the buttons under it do not move. */
const PackAndStock = ({ product }) => {
  const { t } = useTranslation();
  const isOut = product?.sellable === 0;

  return (
    <Text variant="secondary" tone={isOut ? 'danger' : 'muted'}>
      {product
        ? [
            packLabel(product),
            t(isOut ? 'products.outOfStock' : 'products.inStock', { units: product.sellable }),
          ]
            .filter(Boolean)
            .join(' · ')
        : t('common.loading')}
    </Text>
  );
};

export default PackAndStock;
