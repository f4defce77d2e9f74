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

  return (
    <>
      <CartTotal cart={cart} />
      <Button
        large
        icon="cart"
        label={t('shop.checkout.title')}

        onPress={() => navigation.navigate('Checkout', { branchId: pharmacy.id })}
      />
    </>
  );
};

export default CartBar;
