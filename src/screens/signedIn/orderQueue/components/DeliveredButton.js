import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDeliverOrderMutation, usePickListQuery } from '../../../../api/orders';
import { Button, ConfirmDialog } from '../../../../components';
import { useNewId } from '../../../../hooks/useNewId';
import {
  deliveryPaymentsEntered,
  selectDeliveryPayments,
} from '../../../../redux/slices/tillSlice';
import PaidBadge from '../../pos/components/PaidBadge';
import PaymentDialog from '../../pos/components/PaymentDialog';

const DeliveredButton = ({ order }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const entered = useSelector(state => selectDeliveryPayments(state, order.id));
  const saleId = useNewId();
  const [deliver] = useDeliverOrderMutation();
  const [step, setStep] = useState();
  const despiteRecall = usePickListQuery(order.id).currentData?.items.some(lot => lot.recalled);
  const leave = left => () => setStep(current => (current === left ? undefined : current));

  const keep = payments => dispatch(deliveryPaymentsEntered({ orderId: order.id, payments }));
  const pay = async payments => {
    await deliver({ orderId: order.id, id: saleId, payments, despiteRecall }).unwrap();
    keep([]);
    setStep(undefined);
  };

  return (
    <>
      <PaidBadge payments={entered} />
      {despiteRecall ? (
        <Button
          grow
          kind="danger"
          label={t('orderQueue.alreadyDelivered.button')}
          onPress={() => setStep('warning')}
        />
      ) : (
        <Button
          grow
          icon="check"
          label={t('orderQueue.delivered')}
          onPress={() => setStep('payment')}
        />
      )}
      {step === 'warning' && (
        <ConfirmDialog
          title={t('orderQueue.alreadyDelivered.title')}
          message={t('orderQueue.alreadyDelivered.message')}
          confirmLabel={t('orderQueue.alreadyDelivered.confirm')}
          onConfirm={() => setStep('payment')}
          onClose={leave('warning')}
        />
      )}
      {step === 'payment' && (
        <PaymentDialog
          total={order.total}
          cashRounding={order.cashRounding}
          entered={entered}
          onEnter={keep}
          onPay={pay}
          onClose={leave('payment')}
        />
      )}
    </>
  );
};

export default DeliveredButton;
