import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '../../../../components';

const FEW_LEFT = 5;

const StockNote = ({ units, looseUnits }) => {
  const { t } = useTranslation();
  const describe = key =>
    looseUnits ? describeQuantity({ qty: units, looseQty: looseUnits }, t) : t(key, { units });

  if (units === 0 && !looseUnits) {
    return <Badge tone="danger" label={t('products.outOfStock')} />;
  }
  return units <= FEW_LEFT ? (
    <Badge tone="caution" label={describe('products.left')} />
  ) : (
    <Text variant="secondary">{describe('products.inStock')}</Text>
  );
};

export default StockNote;
