import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../../../components';
import LotResult from './LotResult';

const SheetRow = ({ product, onPress }) => {
  const { t } = useTranslation();
  const { shelf, packSize } = product;

  return (
    <ListRow
      title={[productLabel(product), packLabel(product)].filter(Boolean).join(' · ')}
      subtitle={shelf && t('orderQueue.shelf', { shelf })}
      trailing={onPress && <Icon name="chevron-right" tone="muted" />}
      onPress={onPress}
    >
      {product.lots.map(lot => (
        <LotResult key={lotKey(lot)} lot={lot} packSize={packSize} />
      ))}
    </ListRow>
  );
};

export default SheetRow;
