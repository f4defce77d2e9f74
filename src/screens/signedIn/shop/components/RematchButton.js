import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useMedicines } from '../../medicines/useMedicines';

/** Takes a refill's product out of the cart, and asks again which product the medicine is. */
const RematchButton = ({ medicineId, cart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicine = useMedicines().medicines.find(({ id }) => id === medicineId);
  const line = cart.lines.find(({ product }) => product.id === medicine?.productId);

  const rematch = () => {
    navigation.replace('Refill', { medicineId, rematch: true });
    cart.put(line.product, 0);
  };

  return (
    line && (
      <Button
        kind="link"
        label={t('shop.refill.rematch', { name: medicine.name })}
        onPress={rematch}
      />
    )
  );
};

export default RematchButton;
