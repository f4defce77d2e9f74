import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Row } from '../../../../components';
import CartTotal from './CartTotal';

const SubmitBar = ({ pharmacy, cart, prescription, submission: { submit, isBusy, refusal } }) => {
  const { t } = useTranslation();
  const hasLostDelivery = cart.fulfilment === 'delivery' && !pharmacy.deliveryEnabled;

  return (
    <Column grow>
      {hasLostDelivery ? (
        <Banner
          tone="danger"
          message={t('shop.checkout.noDelivery')}
          action={
            <Button
              kind="secondary"
              label={t('shop.checkout.choosePickup')}
              onPress={() => cart.change({ fulfilment: 'pickup' })}
            />
          }
        />
      ) : (
        refusal && <Banner tone="danger" message={refusal.message} />
      )}
      <Row wrap>
        <CartTotal cart={cart} label={t(`shop.checkout.pay.${cart.fulfilment}`)} />
        <Button
          large
          icon="send"
          label={t('shop.checkout.submit')}
          busy={isBusy}
          disabled={prescription.isSending || hasLostDelivery}
          onPress={submit}
        />
      </Row>
    </Column>
  );
};

export default SubmitBar;
