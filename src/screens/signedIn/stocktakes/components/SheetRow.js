import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, ListRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../../../utils/signed';
import { useLotLabel } from '../../batches/useLotLabel';

const LotResult = ({ lot }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const lotLabel = useLotLabel();
  const { countedQty, expectedQty, changeQty } = lot;
  const isCounted = countedQty !== null;
  const shifted = changeQty - (isCounted ? countedQty - expectedQty : 0);
  const verdict =
    changeQty === 0
      ? { tone: 'good', label: t('inventory.stocktake.matches') }
      : { tone: changeQty < 0 ? 'danger' : 'info', label: signed(changeQty, format.number) };

  return (
    <>
      <Row wrap gap={1} justify="space-between">
        <Text variant="secondary">{lotLabel(lot)}</Text>
        {(isCounted || changeQty !== 0) && (
          <Row>
            <Text variant="secondary" tone="plain">
              {t(isCounted ? 'inventory.stocktake.result' : 'inventory.stocktake.notCounted', lot)}
            </Text>
            <Badge {...verdict} />
          </Row>
        )}
      </Row>
      {shifted !== 0 && (
        <Text variant="secondary" tone="info">
          {t(shifted > 0 ? 'inventory.stocktake.borrowed' : 'inventory.stocktake.lent', {
            count: Math.abs(shifted),
          })}
        </Text>
      )}
    </>
  );
};

const SheetRow = ({ product, onPress }) => (
  <ListRow
    title={[productLabel(product), packLabel(product)].filter(Boolean).join(' · ')}
    trailing={onPress && <Icon name="chevron-right" tone="muted" />}
    onPress={onPress}
  >
    {product.lots.map(lot => (
      <LotResult key={lotKey(lot)} lot={lot} />
    ))}
  </ListRow>
);

export default SheetRow;
