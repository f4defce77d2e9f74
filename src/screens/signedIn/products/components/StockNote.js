import { useTranslation } from 'react-i18next';
import { Badge, Text } from '../../../../components';

const FEW_LEFT = 5;

const StockNote = ({ units }) => {
  const { t } = useTranslation();

  if (units === 0) {
    return <Badge tone="danger" label={t('products.outOfStock')} />;
  }
  return units <= FEW_LEFT ? (
    <Badge tone="caution" label={t('products.left', { units })} />
  ) : (
    <Text variant="secondary">{t('products.inStock', { units })}</Text>
  );
};

export default StockNote;
