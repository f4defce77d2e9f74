import { packLabel } from '@ambervial/domain/products/packLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** So much of one lot, and where to find it. The children are its badges. */
const PickRow = ({ pick, icon, tone, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, shelf, batchNo, expiry, looseQty } = pick;
  const quantity = describeQuantity(pick, t);
  const whereabouts = [
    shelf && t('orderQueue.shelf', { shelf }),
    batchNo && t('orderQueue.lot', { batchNo, expiry: format.date(expiry) }),
  ].filter(Boolean);

  return (
    <Row accessible>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column grow gap={0.5}>
        <Text bold>{[name, packLabel(pick)].filter(Boolean).join(' · ')}</Text>
        {whereabouts.length > 0 && <Text variant="secondary">{whereabouts.join(' · ')}</Text>}
        {children}
      </Column>
      {looseQty > 0 ? (
        <Text variant="heading" align="right">
          {quantity}
        </Text>
      ) : (
        <Text variant="title">{`× ${quantity}`}</Text>
      )}
    </Row>
  );
};

export default PickRow;
