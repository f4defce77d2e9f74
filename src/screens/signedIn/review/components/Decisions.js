import { awaitsReview } from '@ambervial/domain/orders/offer';
import { canTake } from '@ambervial/domain/orders/orderSteps';
import { isRejected, supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Text } from '../../../../components';
import OrderLine from '../../../../components/orders/OrderLine';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import WaitingBadge from '../../../../components/orders/WaitingBadge';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrintLabelsButton from '../../labels/PrintLabelsButton';
import AlertList from '../../safety/components/AlertList';
import NotChecked from '../../safety/components/NotChecked';
import TakesNow from '../../safety/components/TakesNow';
import { useReviewLines } from '../useReviewLines';
import FileButton from './FileButton';
import LineDecision from './LineDecision';
import OrderPatient from './OrderPatient';
import ReuseWarning from './ReuseWarning';
import SharedDetails from './SharedDetails';

const Decisions = ({ order }) => {
  const { t } = useTranslation();
  const { can, profile } = useWorkspace();
  const isWaiting = canTake(order, 'review');
  const isPharmacist = can('write', 'review');
  const mayDecide = isPharmacist && order.profileId !== profile.id;
  const isDeciding = isWaiting && mayDecide;
  const { lines, checks } = useReviewLines(order, isDeciding);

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
      <OrderPatient
        order={order}
        mayChoose={isDeciding}
        action={<FileButton order={order} lines={lines} />}
      />
      <ReuseWarning prescriptions={order.prescriptions} />
      {order.snapshotSharedAt && <SharedDetails key={order.snapshotSharedAt} orderId={order.id} />}
      {lines.map(line => (
        <Card key={line.id}>
          <OrderLine line={line} currency={order.currency} />
          {isDeciding && !isRejected(line) && (
            <AlertList checks={checks} productId={supplyOf(line).productId} />
          )}
          {isDeciding && awaitsReview(line) && <LineDecision {...{ line, order, checks }} />}
        </Card>
      ))}
      {isDeciding && <NotChecked checks={checks} />}
      {isDeciding && order.patientId && <TakesNow checks={checks} />}
      {!isWaiting && <Banner message={t('review.finished')} />}
      <PrintLabelsButton order={order} />
    </>
  );
};

export default Decisions;
