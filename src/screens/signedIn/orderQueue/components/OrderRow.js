import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import QueueRow from '../../../../components/orders/QueueRow';
import WaitingBadge from '../../../../components/orders/WaitingBadge';

const Standing = ({ order }) => {
  const { t } = useTranslation();

  if (order.needsRepack) {
    return <Badge tone="danger" label={t('orderQueue.repack.label')} />;
  }
  return order.status === 'submitted' ? (
    <WaitingBadge since={order.submittedAt} />
  ) : (
    <OrderStatusBadge order={order} />
  );
};

const OrderRow = ({ order, selected, onOpen }) => (
  <QueueRow
    {...{ order, selected }}
    badge={<Standing order={order} />}
    onPress={() => onOpen(order)}
  />
);

export default memo(OrderRow);
