import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useRefillsQuery } from '../../../api/refills';
import { fillCart } from '../../../redux/cartActions';

/** Gives a function that puts a medicine's refill in the cart, or asks which of the pharmacy's products it is. */
export const useMedicineAdder = pharmacy => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { data, refetch } = useRefillsQuery();

  return async medicine => {
    const refills = data ?? (await refetch().unwrap());
    const refill = refills.find(({ medicineId }) => medicineId === medicine.id);
    const added = refill ? await dispatch(fillCart(pharmacy.id, [refill])) : [];
    if (added.length === 0) {
      navigation.navigate('Refill', { medicineId: medicine.id, rematch: true });
    }
  };
};
