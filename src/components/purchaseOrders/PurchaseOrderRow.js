import { hasCost } from '@ambervial/domain/procurement/purchaseOrders';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from '../display/Text';
import Column from '../layout/Column';
import ListRow from '../lists/ListRow';
import PurchaseStatusBadge from './PurchaseStatusBadge';

const PurchaseOrderRow = ({ order, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      {...row}
      title={order.supplierName}
      subtitle={t('procurement.summary', {
        number: order.number,
        count: order.lines.length,
        date: format.date(order.createdAt),
      })}
      trailing={
        <Column gap={1} align="flex-end">
          {order.lines.every(hasCost) && <Text bold>{format.money(order.total)}</Text>}
          <PurchaseStatusBadge order={order} />
        </Column>
      }
    />
  );
};

export default PurchaseOrderRow;
