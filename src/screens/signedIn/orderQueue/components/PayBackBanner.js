import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOrderQuery } from '../../../../api/orders';
import { Banner, Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { deliveryPaymentsEntered } from '../../../../redux/slices/tillSlice';

/** Asks for the `payments` entered on this tablet to go back, once their delivery has failed. */
const PayBackBanner = ({ orderId, payments }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const order = useOrderQuery(orderId).currentData;
  const amount = format.money(handedOverIn(payments));

  return (
    order?.status === 'cancelled' && (
      <Banner
        tone="caution"
        title={t('pos.payment.payBack', { amount })}
        message={t('orderQueue.failDelivery.paid', { number: order.number })}
        action={
          <Button
            kind="secondary"
            label={t('pos.payment.paidBack', { amount })}
            onPress={() => dispatch(deliveryPaymentsEntered({ orderId, payments: [] }))}
          />
        }
      />
    )
  );
};

export default PayBackBanner;
