import { useEffect, useEffectEvent } from 'react';
import { toastError } from '../../../../utils/toast';
import { useOpenOrder } from '../useOpenOrder';

/** Opens the order that another screen has sent to the till. */
const OrderLoader = ({ orderId, onDone }) => {
  const openOrder = useOpenOrder();

  const load = useEffectEvent(() => openOrder({ orderId }).catch(toastError).then(onDone));
  useEffect(() => {
    load();
  }, [orderId]);

  return null;
};

export default OrderLoader;
