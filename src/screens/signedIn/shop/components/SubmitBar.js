import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { refreshShop } from '../../../../api/shop';
import { Banner, Button, Column, Row } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import CartTotal from './CartTotal';

const SubmitBar = ({ cart, draft, prescription }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [refusal, setRefusal] = useState();
  // A refusal shows until the person changes something that it may have been about.
  const entered = JSON.stringify([
    cart.lines.length,
    cart.fulfilment,
    cart.point,
    prescription.pages.length,
  ]);

  const [submit, isBusy] = useAction(
    async () => {
      setRefusal(undefined);
      const failure = await prescription.retry();
      return failure ? Promise.reject(failure) : draft.submit();
    },
    ({ message }) => {
      setRefusal({ message, entered });
      dispatch(refreshShop());
    },
  );

  return (
    <Column grow>
      {refusal?.entered === entered && <Banner tone="danger" message={refusal.message} />}
      <Row wrap>
        <CartTotal cart={cart} label={t(`shop.checkout.pay.${cart.fulfilment}`)} />
        <Button
          large
          icon="send"
          label={t('shop.checkout.submit')}
          busy={isBusy}
          disabled={prescription.isSending}
          onPress={submit}
        />
      </Row>
    </Column>
  );
};

export default SubmitBar;
