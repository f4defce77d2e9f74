import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../../components';
import OrderLines from '../../../../components/orders/OrderLines';
import RecipientLine from '../../../../components/orders/RecipientLine';
import UnreadBanner from '../../../../components/orders/UnreadBanner';
import { useMarkSeen } from '../useMarkSeen';
import NextStep from './NextStep';
import OrderSupplies from './OrderSupplies';
import PrescriptionDialog from './PrescriptionDialog';

/** What an order holds: its lines, its prescription and what it brought home. */
const OrderContents = ({ order }) => {
  const { t } = useTranslation();
  const [isViewing, setViewing] = useState(false);
  useMarkSeen(order);

  return (
    <Column gap={4}>
      {order.unread > 0 && canTake(order, 'accept') && <UnreadBanner order={order} />}
      <NextStep order={order} />
      <RecipientLine order={order} />
      <OrderLines order={order} />
      {order.prescriptions.length > 0 && (
        <Row>
          <Button
            kind="link"
            icon="file-document"
            label={t('orders.viewPrescription', { count: order.prescriptions.length })}
            onPress={() => setViewing(true)}
          />
          {isViewing && (
            <PrescriptionDialog
              prescriptions={order.prescriptions}
              onClose={() => setViewing(false)}
            />
          )}
        </Row>
      )}
      {order.status === 'completed' && <OrderSupplies orderId={order.id} />}
    </Column>
  );
};

export default OrderContents;
