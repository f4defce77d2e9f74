import { awaitsReview } from '@ambervial/domain/orders/offer';
import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Text } from '../../../../components';
import OrderLine from '../../../../components/orders/OrderLine';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import WaitingBadge from '../../../../components/orders/WaitingBadge';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import LineDecision from './LineDecision';
import ReuseWarning from './ReuseWarning';
import SharedDetails from './SharedDetails';

const Decisions = ({ order }) => {
  const { t } = useTranslation();
  const { can, profile } = useWorkspace();
  const isWaiting = canTake(order, 'review');
  const isPharmacist = can('write', 'review');
  const mayDecide = isPharmacist && order.profileId !== profile.id;

  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('orderQueue.number', { number: order.number })}
        </Text>
        {isWaiting ? (
          <WaitingBadge since={order.submittedAt} />
        ) : (
          <OrderStatusBadge order={order} />
        )}
      </Row>
      {isWaiting && !mayDecide && (
        <Banner message={t(isPharmacist ? 'orders.refusal.ownOrder' : 'review.readOnly')} />
      )}
      <ReuseWarning prescriptions={order.prescriptions} />
      {order.snapshotSharedAt && <SharedDetails key={order.snapshotSharedAt} orderId={order.id} />}
      {order.lines.map(line => (
        <Card key={line.id}>
          <OrderLine line={line} currency={order.currency} />
          {isWaiting && mayDecide && awaitsReview(line) && (
            <LineDecision line={line} order={order} />
          )}
        </Card>
      ))}
      {!isWaiting && <Banner message={t('review.finished')} />}
    </>
  );
};

export default Decisions;
