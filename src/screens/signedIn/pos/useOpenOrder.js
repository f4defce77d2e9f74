import { useDispatch } from 'react-redux';
import { checkBag } from '../../../api/safety';
import { useTill } from './useTill';

/** Gives the function that brings the order with an `{orderId}` or a `{number}` to the till. A sale under way is held. */
export const useOpenOrder = () => {
  const dispatch = useDispatch();
  const till = useTill();
  return async which => till.openOrder(await dispatch(checkBag(which)));
};
