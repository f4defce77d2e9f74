import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Badge from '../display/Badge';
import Text from '../display/Text';
import Column from '../layout/Column';
import ListRow from '../lists/ListRow';
import { describeKind } from './describeKind';

/** An order in a staff list. `badge` stands under its total. */
const QueueRow = ({ order, badge, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      title={order.customerName ?? t('orderQueue.unnamed')}
      subtitle={`${t('orderQueue.number', { number: order.number })} · ${describeKind(order, t)} · ${format.recent(order.submittedAt)}`}
      trailing={
        <Column gap={1} align="flex-end">
          <Text bold>{format.money(order.total)}</Text>
          {badge}
        </Column>
      }
      {...row}
    >
      <Text variant="secondary" tone="plain" numberOfLines={1}>
        {order.lines.map(line => line.name).join(', ')}
      </Text>
      {order.unread > 0 && (
        <Badge below tone="inverse" label={t('orders.newMessages', { count: order.unread })} />
      )}
    </ListRow>
  );
};

export default QueueRow;
