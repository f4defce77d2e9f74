import { mayRepack } from '@ambervial/domain/orders/mayRepack';
import { blockingLine, canGoOn } from '@ambervial/domain/orders/offer';
import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useCancelOrderMutation,
  useConfirmOrderMutation,
  useDispatchOrderMutation,
  useFailDeliveryMutation,
  useRejectOrderMutation,
} from '../../../../api/orders';
import { Button, ConfirmButton } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import CloseOrderButton from './CloseOrderButton';
import DeliveredButton from './DeliveredButton';
import RepackButton from './RepackButton';

/** One way to end the order early, and its next step. */
const OrderActions = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { can, membership } = useWorkspace();
  const [confirm] = useConfirmOrderMutation();
  const [dispatch] = useDispatchOrderMutation();
  const [reject] = useRejectOrderMutation();
  const [cancelByPharmacy] = useCancelOrderMutation();
  const [failDelivery] = useFailDeliveryMutation();
  const { id, number, version, needsRepack } = order;
  const [closingStep, close] = Object.entries({ reject, cancelByPharmacy, failDelivery }).find(
    ([step]) => canTake(order, step),
  );

  const confirmOrder = async () => {
    const { status } = await confirm({ id, version }).unwrap();
    if (status === 'partially_available') {
      toast(t('orderQueue.confirmedShort'));
    }
  };

  return (
    <>
      <CloseOrderButton key={closingStep} step={closingStep} order={order} onSubmit={close} />
      {canTake(order, 'review') && can('read', 'review') && (
        <Button
          grow
          icon="clipboard-check"
          label={t('orderQueue.openReview')}
          onPress={() => navigation.navigate('OrderReview', { id })}
        />
      )}
      {canGoOn(order, 'confirm') && (
        <Button grow icon="check" label={t('orderQueue.confirm')} onPress={confirmOrder} />
      )}
      {needsRepack && !blockingLine(order) && mayRepack(membership.role, order) && (
        <RepackButton order={order} />
      )}
      {!needsRepack && canGoOn(order, 'handOver') && (
        <Button
          grow
          icon="cash-register"
          label={t('orderQueue.handOver')}
          onPress={() => openSection('Pos', { orderId: id })}
        />
      )}
      {!needsRepack && canGoOn(order, 'dispatch') && (
        <ConfirmButton
          grow
          kind="primary"
          icon="truck"
          label={t('orderQueue.dispatch')}
          title={t('orderQueue.dispatchTitle', { number })}
          message={t('orderQueue.dispatchMessage')}
          onConfirm={() => dispatch({ id, version })}
        />
      )}
      {canTake(order, 'deliver') && <DeliveredButton order={order} />}
    </>
  );
};

export default OrderActions;
