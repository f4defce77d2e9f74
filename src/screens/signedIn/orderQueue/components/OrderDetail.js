import { blockingLine } from '@ambervial/domain/orders/offer';
import { isDispensing } from '@ambervial/domain/orders/orderSteps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Column, Row, Section, Text } from '../../../../components';
import { describeKind } from '../../../../components/orders/describeKind';
import MessageButton from '../../../../components/orders/MessageButton';
import OrderLines from '../../../../components/orders/OrderLines';
import OrderStatusBadge from '../../../../components/orders/OrderStatusBadge';
import OrderTimeline from '../../../../components/orders/OrderTimeline';
import { useFormat } from '../../../../hooks/useFormat';
import PrintLabelsButton from '../../labels/PrintLabelsButton';
import SharedDetails from '../../review/components/SharedDetails';
import NewAlerts from '../../safety/components/NewAlerts';
import DeliveryPlace from './DeliveryPlace';
import PickList from './PickList';
import RecordButton from './RecordButton';
import Unpacking from './Unpacking';

const OrderDetail = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, status, lapsesAt, saleId, needsRepack, patientName } = order;
  const blocking = blockingLine(order);
  const isOnItsWay = status === 'out_for_delivery';
  const place = order.deliveryLat !== null && <DeliveryPlace order={order} />;

  return (
    <>
      <Row wrap justify="space-between">
        <Column gap={1} grow>
          <Text variant="title">{order.customerName ?? t('orderQueue.unnamed')}</Text>
          {patientName && patientName !== order.customerName ? (
            <Text bold>{t('patients.sale.for', { name: patientName })}</Text>
          ) : null}
          <Row wrap gap={2}>
            {needsRepack ? (
              <Badge tone="danger" label={t('orderQueue.repack.label')} />
            ) : (
              <OrderStatusBadge order={order} />
            )}
            <Text selectable variant="secondary">
              {[describeKind(order, t), order.customerPhone].filter(Boolean).join(' · ')}
            </Text>
          </Row>
        </Column>
        <RecordButton order={order} />
        <MessageButton order={order} />
      </Row>
      <NewAlerts order={order} />
      {blocking && (
        <Banner tone="danger" message={t('orders.refusal.unreviewed', { name: blocking.name })} />
      )}
      {needsRepack && !blocking && <Banner tone="danger" message={t('orderQueue.repack.why')} />}
      {needsRepack && isDispensing(order) && (
        <Banner message={t('prescriptions.refusal.pharmacistRepacks')} />
      )}
      {order.needsUnpack && <Unpacking order={order} />}
      {status === 'in_review' && <Banner message={t('orderQueue.awaitsReview')} />}
      {lapsesAt && !blocking && !needsRepack && (
        <Banner
          icon="clock-outline"
          message={t(status === 'ready' ? 'orderQueue.heldUntil' : 'orderQueue.awaitsCustomer', {
            when: format.dateTime(lapsesAt),
          })}
        />
      )}
      {['ready', 'partially_available'].includes(status) && (
        <PickList
          orderId={id}
          title={t(
            isDispensing(order) && !needsRepack ? 'orderQueue.inBag' : 'orderQueue.pickList',
          )}
        />
      )}
      {isOnItsWay && <PickList orderId={id} title={t('orderQueue.withCourier')} />}
      {isOnItsWay && place}
      <Section title={t('orderQueue.items')}>
        <OrderLines order={order} />
      </Section>
      <PrintLabelsButton order={order} />
      {order.snapshotSharedAt && <SharedDetails key={order.snapshotSharedAt} orderId={id} />}
      {order.prescriptions.length > 0 && status !== 'in_review' && (
        <Button
          kind="secondary"
          icon="file-document"
          label={t('orderQueue.prescription')}
          onPress={() => navigation.navigate('OrderReview', { id })}
        />
      )}
      {saleId && (
        <Button
          kind="secondary"
          icon="receipt-text-outline"
          label={t('orderQueue.receipt')}
          onPress={() => navigation.navigate('Receipt', { saleId })}
        />
      )}
      {!isOnItsWay && place}
      <Section title={t('orderQueue.history')}>
        <OrderTimeline order={order} />
      </Section>
    </>
  );
};

export default OrderDetail;
