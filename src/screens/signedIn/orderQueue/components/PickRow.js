import { packLabel } from '@ambervial/domain/products/packLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** So much of one lot, and where to find it. The children are its badges. */
const PickRow = ({ pick, icon, tone, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, shelf, batchNo, expiry, qty, looseQty } = pick;
  const loose = describeQuantity({ looseQty }, t);

  return (
    <Row accessible>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column grow gap={0.5}>
        <Text bold>{[name, packLabel(pick)].filter(Boolean).join(' · ')}</Text>
        {shelf && (
          <Text variant="secondary" tone="plain">
            {t('orderQueue.shelf', { shelf })}
          </Text>
        )}
        {batchNo && (
          <Text variant="secondary">
            {t('orderQueue.lot', { batchNo, expiry: format.date(expiry) })}
          </Text>
        )}
        {children}
      </Column>
      <Column gap={0} align="flex-end">
        {qty > 0 && <Text variant="title">{`× ${format.number(qty)}`}</Text>}
        {looseQty > 0 && <Text bold>{qty > 0 ? `+ ${loose}` : loose}</Text>}
      </Column>
    </Row>
  );
};

export default PickRow;
