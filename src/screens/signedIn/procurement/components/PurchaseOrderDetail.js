import {
  costOfLines,
  costToCome,
  hasCost,
  outstandingOf,
} from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDeliveryQuery } from '../../../../api/deliveries';
import { Column, DetailRow, Divider, Row, Text } from '../../../../components';
import PurchaseStatusBadge from '../../../../components/purchaseOrders/PurchaseStatusBadge';
import { useFormat } from '../../../../hooks/useFormat';
import DeliveryPrices from '../../deliveries/components/DeliveryPrices';
import OrderDeliveries from './OrderDeliveries';

const PurchaseOrderDetail = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasArrivals = order.deliveries.length > 0;
  const { currentData: latest } = useDeliveryQuery(order.deliveries.at(-1)?.id, {
    skip: !hasArrivals,
  });
  const toCome = costToCome(order);

  return (
    <>
      <Row wrap justify="space-between">
        <Text bold>{order.supplierName}</Text>
        <PurchaseStatusBadge order={order} />
      </Row>
      {order.submittedAt && (
        <DetailRow
          label={t('procurement.status.submitted')}
          value={format.recent(order.submittedAt)}
        />
      )}
      {order.note && <DetailRow label={t('procurement.note')} value={order.note} />}
      {latest && <DeliveryPrices key={latest.id} delivery={latest} />}
      <Divider />
      {order.lines.map(line => (
        <Row key={line.productId} align="flex-start">
          <Column grow gap={0.5}>
            <Text bold>{productLabel(line)}</Text>
            <Text variant="secondary">
              {format.number(line.qty)} ×{' '}
              {hasCost(line) ? format.unitCost(line.unitCost) : t('procurement.costOnDelivery')}
            </Text>
          </Column>
          <Column gap={0.5} align="flex-end">
            {line.received > 0 ? (
              <Text>{t('procurement.amountCharged', { amount: format.money(line.charged) })}</Text>
            ) : (
              hasCost(line) && <Text>{format.unitCost(costOfLines([line]))}</Text>
            )}
            {hasArrivals && (
              <Text variant="secondary" tone={outstandingOf(line) > 0 ? 'caution' : 'good'}>
                {t('procurement.receivedOf', line)}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      <Divider />
      {hasArrivals && <OrderDeliveries deliveries={order.deliveries} />}
      {hasArrivals && toCome.gt(0) && (
        <DetailRow label={t('procurement.stillToCome')} value={format.money(toCome)} />
      )}
      <DetailRow
        bold
        label={t(order.lines.every(hasCost) ? 'procurement.total' : 'procurement.knownTotal')}
        value={format.money(order.total)}
      />
      {order.total !== order.orderedTotal && (
        <DetailRow label={t('procurement.asOrdered')} value={format.money(order.orderedTotal)} />
      )}
    </>
  );
};

export default PurchaseOrderDetail;
