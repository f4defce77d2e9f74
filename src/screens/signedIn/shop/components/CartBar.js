import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useCart } from '../useCart';
import CartTotal from './CartTotal';

/** The cart's total and the way on, for a footer. */
const CartBar = ({ pharmacy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cart = useCart(pharmacy);
  const isEmpty = cart.lines.length === 0;

  return (
    <>
      <CartTotal cart={cart} label={isEmpty ? t('shop.cart.empty') : undefined} />
      <Button
        large
        icon="cart"
        label={t('shop.checkout.title')}
        disabled={isEmpty}
        onPress={() => navigation.navigate('Checkout', { branchId: pharmacy.id })}
      />
    </>
  );
};

export default CartBar;
