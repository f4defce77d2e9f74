import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { refreshShop } from '../../../api/shop';
import { useAction } from '../../../hooks/useAction';

/** Submits the checkout. Its `refusal` lasts until the person changes something that it may have been about. */
export const useSubmission = (cart, draft, prescription) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [refusal, setRefusal] = useState();
  const entered = JSON.stringify([
    cart.lines.map(line => Boolean(line.looseQty)),
    cart.fulfilment,
    cart.point,
    cart.note,
    cart.recipient,
    cart.recipientName,
    cart.recipientDob,
    prescription.pages.length,
  ]);

  const showFailure = async ({ message, fields, unconfirmed }) => {
    setRefusal({ message, fields, entered });
    dispatch(refreshShop());
    // An order that turns out to have been sent opens by itself.
    if (unconfirmed && (await unconfirmed.known).outcome !== 'saved') {
      setRefusal({ message: t('shop.checkout.notSent'), entered });
    }
  };
  const [submit, isBusy] = useAction(async () => {
    setRefusal(undefined);
    const failure = await prescription.retry();
    return failure ? Promise.reject(failure) : draft.submit();
  }, showFailure);

  return { submit, isBusy, refusal: refusal?.entered === entered ? refusal : undefined };
};
