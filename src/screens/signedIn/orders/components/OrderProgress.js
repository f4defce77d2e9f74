import { useTranslation } from 'react-i18next';
import { Column, PlaceMap, Section, Text } from '../../../../components';
import OrderTimeline from '../../../../components/orders/OrderTimeline';

/** How far an order has come, who fills it and where it goes. */
const OrderProgress = ({ order }) => {
  const { t } = useTranslation();
  const { branch, deliveryLat: lat, deliveryLng: lng, deliveryNote } = order;

  return (
    <Column gap={6}>
      <Section title={t('orders.progress')}>
        <OrderTimeline order={order} />
      </Section>
      <Section gap={1} title={t('shop.pharmacy.name', { replace: branch })}>
        <Text selectable tone="muted">
          {[branch.address, branch.hours, branch.phone].filter(Boolean).join('\n')}
        </Text>
      </Section>
      {lat !== null && (
        <Section gap={2} title={t('orders.deliverTo')}>
          {deliveryNote ? <Text>{deliveryNote}</Text> : null}
          <PlaceMap point={{ lat, lng }} area={{ ...branch, radiusM: branch.deliveryRadiusM }} />
        </Section>
      )}
    </Column>
  );
};

export default OrderProgress;
