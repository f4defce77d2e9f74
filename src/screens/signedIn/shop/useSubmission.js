import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshShop } from '../../../api/shop';
import { useAction } from '../../../hooks/useAction';

/** Submits the checkout. Its `refusal` lasts until the person changes something that it may have been about. */
export const useSubmission = (cart, draft, prescription) => {
  const dispatch = useDispatch();
  const [refusal, setRefusal] = useState();
  const entered = JSON.stringify([
    cart.lines.length,
    cart.fulfilment,
    cart.point,
    cart.note,
    prescription.pages.length,
  ]);

  const [submit, isBusy] = useAction(
    async () => {
      setRefusal(undefined);
      const failure = await prescription.retry();
      return failure ? Promise.reject(failure) : draft.submit();
    },
    ({ message, fields }) => {
      setRefusal({ message, fields, entered });
      dispatch(refreshShop());
    },
  );

  return { submit, isBusy, refusal: refusal?.entered === entered ? refusal : undefined };
};
