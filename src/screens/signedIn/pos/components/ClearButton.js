import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
import { paymentsOf } from '@ambervial/domain/sales/cart';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { toast } from '../../../../utils/toast';
import { useCartFact } from '../useOpenCart';
import { useTill } from '../useTill';

/** Drops the open cart, once any money that was entered for it has been paid back. */
const ClearButton = ({ disabled }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const till = useTill();
  const paid = useCartFact(cart => cart && handedOverIn(paymentsOf(cart)).toFixed());
  const button = { kind: 'link', label: t('pos.cart.clear'), disabled };

  const clear = () => {
    const cart = till.openCart();
    till.close(cart);
    toast(t('pos.cart.cleared'), {
      action: { label: t('common.undo'), onPress: () => till.open({ ...cart, payments: [] }) },
    });
  };

  return Number(paid) > 0 ? (
    <ConfirmButton
      {...button}
      title={t('pos.cart.clearPaid')}
      message={t('pos.cart.clearPaidHint', { amount: format.money(paid) })}
      confirmLabel={t('pos.payment.paidBack', { amount: format.money(paid) })}
      onConfirm={clear}
    />
  ) : (
    <Button {...button} onPress={clear} />
  );
};

export default ClearButton;
