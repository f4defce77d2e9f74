import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isWorthRetrying } from '../api/offlineQueue';
import { useEnterDoorPaymentsMutation } from '../api/orders';
import {
  deliveryPaymentsSent,
  selectRemovedPayments,
  selectUnsentDeliveryPayments,
} from '../redux/slices/tillSlice';
import { toastError } from '../utils/toast';
import { useOnline } from './useOnline';

const RETRY_MS = 5000;
const DELIVERED_WITHOUT = 409;

/** Sends the payments entered for deliveries to the server, where every colleague sees them. */
export const useDeliveryPaymentSender = membershipId => {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const unsent = useSelector(selectUnsentDeliveryPayments);
  const removed = useSelector(selectRemovedPayments);
  const [enter] = useEnterDoorPaymentsMutation();
  // One at a time, or an earlier list could overwrite a later one.
  const [sending] = useState(() => new Mutex());

  useEffect(() => {
    let isWanted = Boolean(membershipId) && isOnline;
    const send = (orderId, payments) =>
      sending.runExclusive(async () => {
        if (!isWanted) {
          return;
        }
        const { error } = await enter({ orderId, payments, removedPayments: removed[orderId] });
        if (error?.status === DELIVERED_WITHOUT) {
          toastError(error);
        }
        if (!error || error.status === DELIVERED_WITHOUT) {
          dispatch(deliveryPaymentsSent({ orderId, payments }));
        } else if (isWorthRetrying(error)) {
          setTimeout(() => send(orderId, payments), RETRY_MS);
        }
      });

    Object.entries(unsent).forEach(([orderId, payments]) => send(orderId, payments));
    return () => {
      isWanted = false;
    };
  }, [dispatch, enter, isOnline, membershipId, removed, sending, unsent]);
};
