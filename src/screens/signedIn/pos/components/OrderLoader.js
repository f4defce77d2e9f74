import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../../api/orders';
import { toast } from '../../../../utils/toast';
import { useTill } from '../useTill';

/** Brings a ready order to the till. A sale that was under way is held. */
const OrderLoader = ({ orderId, onDone }) => {
  const { t } = useTranslation();
  const till = useTill();
  const { currentData: order, error, isFetching } = useOrderQuery(orderId);

  const finish = useEffectEvent(() => {
    if (order?.needsRepack) {
      toast(t('orders.refusal.repackFirst'), { isError: true });
    } else if (order && canTake(order, 'handOver')) {
      till.openOrder(order);
    } else {
      toast(error?.message ?? t('pos.orderNotReady'), { isError: true });
    }
    onDone();
  });
  useEffect(() => {
    if (!isFetching) {
      finish();
    }
  }, [isFetching]);

  return null;
};

export default OrderLoader;
