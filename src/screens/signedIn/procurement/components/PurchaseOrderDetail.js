import { costOfLines, hasCost, outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Divider, Row, Text } from '../../../../components';
import PurchaseStatusBadge from '../../../../components/purchaseOrders/PurchaseStatusBadge';
import { useFormat } from '../../../../hooks/useFormat';

const PurchaseOrderDetail = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasArrivals = order.lines.some(line => line.received > 0);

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
            {hasCost(line) && <Text>{format.unitCost(costOfLines([line]))}</Text>}
            {hasArrivals && (
              <Text variant="secondary" tone={outstandingOf(line) > 0 ? 'caution' : 'good'}>
                {t('procurement.receivedOf', line)}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      <Divider />
      <DetailRow
        bold
        label={t(order.lines.every(hasCost) ? 'procurement.total' : 'procurement.knownTotal')}
        value={format.money(order.total)}
      />
    </>
  );
};

export default PurchaseOrderDetail;
