import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useMedicines } from '../../medicines/useMedicines';

/** Asks again which product a medicine is. The checkout stays as it is until there is an answer. */
const RematchButton = ({ medicineId, pharmacy, cart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicine = useMedicines().medicines.find(({ id }) => id === medicineId);
  const line = cart.lines.find(({ product }) => product.id === medicine?.productId);

  const rematch = () =>
    navigation.navigate('Refill', {
      medicineId,
      rematch: true,
      replaces: { branchId: pharmacy.id, product: line.product },
    });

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
