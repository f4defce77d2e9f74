import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useProductQuery } from '../../../api/products';
import { useRefillsQuery } from '../../../api/refills';
import { QueryView, Screen, Skeleton } from '../../../components';
import { linesSet } from '../../../redux/slices/shopSlice';
import { useMedicines } from '../medicines/useMedicines';
import AtPharmacy from './components/AtPharmacy';
import MedicineMatcher from './components/MedicineMatcher';

/** Goes straight to the checkout with a medicine's product, or asks for that first. `rematch` asks again. */
const RefillScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { medicineId, rematch } = route.params;
  const medicine = useMedicines().medicines.find(({ id }) => id === medicineId);
  const refills = useRefillsQuery();
  const refill = !rematch && refills.currentData?.find(known => known.medicineId === medicineId);
  const product = useProductQuery(
    refill ? { id: refill.productId, branchId: refill.branchId } : skipToken,
  );

  useEffect(() => {
    if (refill && product.currentData && navigation.isFocused()) {
      const { branchId, qty } = refill;
      dispatch(linesSet({ branchId, lines: [{ product: product.currentData, qty }] }));
      navigation.popTo('Checkout', { branchId, medicineId });
    }
  }, [refill, product.currentData, medicineId, dispatch, navigation]);

  const renderMatcher = pharmacy =>
    medicine && (
      <MedicineMatcher
        medicine={medicine}
        pharmacy={pharmacy}
        onAdded={() => navigation.popTo('Checkout', { branchId: pharmacy.id, medicineId })}
      />
    );

  return (
    <Screen fixed title={t('shop.refill.title')}>
      <QueryView quiet query={refill ? product : refills}>
        {() => (refill ? <Skeleton /> : <AtPharmacy>{renderMatcher}</AtPharmacy>)}
      </QueryView>
    </Screen>
  );
};

export default RefillScreen;
