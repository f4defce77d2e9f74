import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, ListRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../inventory/signed';
import { useLotLabel } from '../../inventory/useLotLabel';

const SheetRow = ({ product, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const lotLabel = useLotLabel();

  const verdictOn = ({ countedQty, expectedQty }) =>
    countedQty === expectedQty
      ? { tone: 'good', label: t('inventory.stocktake.matches') }
      : {
          tone: countedQty < expectedQty ? 'danger' : 'info',
          label: signed(countedQty - expectedQty, format.number),
        };

  return (
    <ListRow
      title={[productLabel(product), packLabel(product)].filter(Boolean).join(' · ')}
      trailing={onPress && <Icon name="chevron-right" tone="muted" />}
      onPress={onPress}
    >
      {product.lots.map(lot => (
        <Row key={lotKey(lot)} wrap gap={1} justify="space-between">
          <Text variant="secondary">{lotLabel(lot)}</Text>
          {lot.countedQty !== null && (
            <Row>
              <Text variant="secondary" tone="plain">
                {t('inventory.stocktake.result', lot)}
              </Text>
              <Badge {...verdictOn(lot)} />
            </Row>
          )}
        </Row>
      ))}
    </ListRow>
  );
};

export default SheetRow;
