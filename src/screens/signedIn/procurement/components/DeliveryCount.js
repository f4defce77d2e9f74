import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { isLotEntered } from '@ambervial/domain/schemas/procurement';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components';

const DeliveryCount = ({ control, order }) => {
  const { t } = useTranslation();
  const entered = useWatch({ control, name: 'lines' }).filter(isLotEntered);

  return (
    <Text bold>
      {t('procurement.entered', {
        entered: new Set(entered.map(lot => lot.productId)).size,
        count: order.lines.filter(outstandingOf).length,
      })}
    </Text>
  );
};

export default DeliveryCount;
