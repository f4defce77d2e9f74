import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeliverOrderMutation } from '../../../../api/orders';
import { Button } from '../../../../components';
import { useNewId } from '../../../../hooks/useNewId';
import PaymentDialog from '../../pos/components/PaymentDialog';

const DeliveredButton = ({ order }) => {
  const { t } = useTranslation();
  const saleId = useNewId();
  const [deliver] = useDeliverOrderMutation();
  const [isPaying, setPaying] = useState(false);

  return (
    <>
      <Button grow icon="check" label={t('orderQueue.delivered')} onPress={() => setPaying(true)} />
      {isPaying && (
        <PaymentDialog
          total={order.total}
          onPay={payments => deliver({ orderId: order.id, id: saleId, payments }).unwrap()}
          onClose={() => setPaying(false)}
        />
      )}
    </>
  );
};

export default DeliveredButton;
