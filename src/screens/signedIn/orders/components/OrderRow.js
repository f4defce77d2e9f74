import { useTranslation } from 'react-i18next';
import { Badge, Column, ListRow, Text } from '../../../../components';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import { useFormat } from '../../../../hooks/useFormat';
import { namesOf } from '../namesOf';

const OrderRow = ({ order, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      title={t('orders.number', { number: order.number })}
      trailing={
        <Column gap={1} align="flex-end">
          <Text bold>{format.money(order.total, order.currency)}</Text>
          <OrderStatusBadge order={order} />
        </Column>
      }
      {...row}
    >
      <Text numberOfLines={2}>{namesOf(order.lines)}</Text>
      <Text variant="secondary">
        {[
          format.recent(order.submittedAt),
          order.branch.tenantName,
          t(`orders.fulfilment.${order.fulfilment}`),
        ].join(' · ')}
      </Text>
      {order.unread > 0 && (
        <Badge tone="highlight" label={t('orders.newMessages', { count: order.unread })} />
      )}
    </ListRow>
  );
};

export default OrderRow;
