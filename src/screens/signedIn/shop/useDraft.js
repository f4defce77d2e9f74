import { Refusal } from '@ambervial/domain/errors';
import { recipientOf } from '@ambervial/domain/orders/recipient';
import { isSamePricing } from '@ambervial/domain/sales/pricingOf';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'react-redux';
import {
  useChangeDraftOrderMutation,
  useCreateOrderMutation,
  useOrderQuery,
  useSubmitOrderMutation,
} from '../../../api/orders';
import { cartOrdered, selectCart } from '../../../redux/slices/shopSlice';
import { newId } from '../../../utils/newId';

/**
 * The cart's draft order on the server, which holds its prescription and what the person shares.
 * The cart on the device leads: `save` brings the draft up to date with it, and gives it.
 */
export const useDraft = (branchId, cart) => {
  const navigation = useNavigation();
  const store = useStore();
  const [create] = useCreateOrderMutation();
  const [change] = useChangeDraftOrderMutation();
  const [send] = useSubmitOrderMutation();
  const { currentData, error } = useOrderQuery(cart.draftId ?? skipToken);
  const order = error?.status === 404 ? undefined : currentData;
  const lastCall = useRef();

  const write = async handover => {
    const { draftId, lines } = selectCart(store.getState(), branchId);
    const details = {
      ...handover,
      lines: lines.map(line => ({
        productId: line.product.id,
        ...quantityOf(line),
        prescriptionItemId: cart.repeatFor(line)?.id,
      })),
    };
    const start = () => {
      const id = newId();
      cart.change({ draftId: id });
      return create({ id, branchId, ...details }).unwrap();
    };
    const startIfGone = failure => (failure.status === 404 ? start() : Promise.reject(failure));

    return draftId
      ? change({ id: draftId, ...details })
          .unwrap()
          .catch(startIfGone)
      : start();
  };
  // Otherwise two saves could each start a draft, or one could change it just before it is sent.
  const inTurn = call => {
    lastCall.current = Promise.allSettled([lastCall.current]).then(call);
    return lastCall.current;
  };
  // The person's position waits until they submit.
  const save = () => inTurn(() => write({ fulfilment: 'pickup' }));

  const finish = placed => {
    if (navigation.isFocused()) {
      navigation.replace('Order', { id: placed.id });
    }
    store.dispatch(cartOrdered(placed));
  };
  const submit = async () => {
    const { fulfilment, point, note } = cart;
    const address = fulfilment === 'delivery' && {
      deliveryLat: point?.lat,
      deliveryLng: point?.lng,
      deliveryNote: note,
    };
    const details = { fulfilment, ...address, ...recipientOf(cart) };
    const draft = await write(details).catch(failure => {
      // Whether or not the draft was saved, the order has not gone.
      throw failure.unconfirmed ? new Refusal('shop.checkout.notSent') : failure;
    });
    if (draft.total !== cart.totals.total || !isSamePricing(draft, cart.totals)) {
      throw new Refusal('shop.checkout.repriced');
    }
    finish(await send(draft.id).unwrap());
  };

  // If this first save fails, the next thing that the person does saves again and says why.
  const onOpened = useEffectEvent(() => Promise.allSettled([save()]));
  const onFoundPlaced = useEffectEvent(finish);
  useEffect(() => {
    onOpened();
  }, []);
  useEffect(() => {
    if (order && order.status !== 'draft') {
      onFoundPlaced(order);
    }
  }, [order]);

  return { order, save, submit: () => inTurn(submit) };
};
