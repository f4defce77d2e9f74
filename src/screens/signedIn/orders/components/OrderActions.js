import { canGoOn } from '@ambervial/domain/orders/offer';
import { canTake, isOpen } from '@ambervial/domain/orders/orderSteps';
import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAcceptOfferMutation, useCancelOrderMutation } from '../../../../api/orders';
import { Button, ConfirmButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import OrderAgainButton from './OrderAgainButton';

const OrderActions = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [accept] = useAcceptOfferMutation();
  const [cancel] = useCancelOrderMutation();
  const { id, number, version, unread } = order;

  return (
    <>
      <Button
        kind="secondary"
        icon="message-text"
        label={t(unread > 0 ? 'orders.unreadMessages' : 'orders.messages', { unread })}
        onPress={() => navigation.navigate('Thread', { orderId: id })}
      />
      {canTake(order, 'cancel') && (
        <ConfirmButton
          label={t('orders.cancel.button')}
          title={t('orders.cancel.title', { number })}
          message={t('orders.cancel.message')}
          cancelLabel={t('orders.cancel.keep')}
          onConfirm={() => cancel({ id })}
        />
      )}
      {canGoOn(order, 'accept') && suppliedLines(order).length > 0 && (
        <Button
          icon="check"
          label={t('orders.accept', { total: format.money(order.total, order.currency) })}
          onPress={() => accept({ id, version })}
        />
      )}
      {!isOpen(order) && <OrderAgainButton order={order} />}
    </>
  );
};

export default OrderActions;
