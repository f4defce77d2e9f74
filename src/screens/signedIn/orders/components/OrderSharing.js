import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Divider, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import SnapshotSharing from './SnapshotSharing';

/** Whether health details are shared with an order, and who looked. The names stay after sharing has ended. */
const OrderSharing = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const canShare = canTake(order, 'share');
  const wasSeen = order.snapshotViews.length > 0;

  return (
    (canShare || wasSeen) && (
      <>
        <Divider />
        <Column gap={2}>
          {canShare && <SnapshotSharing order={order} />}
          {order.snapshotSharedAt && !wasSeen && (
            <Text tone="muted">{t('orders.snapshot.nobodyLooked')}</Text>
          )}
          {wasSeen && <Text bold>{t('orders.snapshot.whoLooked')}</Text>}
          {order.snapshotViews.map(({ name, at }) => (
            <DetailRow key={name + at} label={name} value={format.recent(at)} />
          ))}
        </Column>
      </>
    )
  );
};

export default OrderSharing;
