import { Refusal } from '@ambervial/domain/errors';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../../components';
import { fillCart } from '../../../../redux/cartActions';
import { toast } from '../../../../utils/toast';

const OrderAgainButton = ({ order: { branchId, lines } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const orderAgain = async () => {
    const added = await dispatch(fillCart(branchId, lines));
    if (added.length === 0) {
      throw new Refusal('orders.noneSold');
    }
    if (added.length < lines.length) {
      toast(t('orders.someUnsold', { count: lines.length - added.length }), { isError: true });
    }
    navigation.navigate('Checkout', { branchId });
  };

  return <Button icon="replay" label={t('orders.again')} onPress={orderAgain} />;
};

export default OrderAgainButton;
