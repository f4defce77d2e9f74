import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components';

/** It holds its line while the product loads, so that the buttons under it do not move. */
const StockNote = ({ product }) => {
  const { t } = useTranslation();
  const isOut = product?.sellable === 0;

  return (
    <Text variant="secondary" tone={isOut ? 'danger' : 'muted'}>
      {product
        ? t(isOut ? 'products.outOfStock' : 'products.inStock', { units: product.sellable })
        : t('common.loading')}
    </Text>
  );
};

export default StockNote;
