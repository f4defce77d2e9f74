import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useProductQuery } from '../../../api/products';
import { useRefillsQuery } from '../../../api/refills';
import { QueryView, Screen, Skeleton } from '../../../components';
import { linesSet, pharmacyChosen } from '../../../redux/slices/shopSlice';
import { useMedicines } from '../medicines/useMedicines';
import AtPharmacy from './components/AtPharmacy';
import MedicineMatcher from './components/MedicineMatcher';
import PharmacyButton from './components/PharmacyButton';

/**
 * Goes straight to the checkout with a medicine's product, or asks for that first. `rematch` asks again, and
 * `replaces` is the product in a cart that gives way to the answer.
 */
const RefillScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { medicineId, rematch, replaces } = route.params;
  const medicine = useMedicines().medicines.find(({ id }) => id === medicineId);
  const refills = useRefillsQuery();
  const refill = !rematch && refills.currentData?.find(known => known.medicineId === medicineId);
  const product = useProductQuery(
    refill ? { id: refill.productId, branchId: refill.branchId } : skipToken,
  );

  useEffect(() => {
    if (refill && product.currentData && navigation.isFocused()) {
      const { branchId, qty, looseQty } = refill;
      dispatch(linesSet({ branchId, lines: [{ product: product.currentData, qty, looseQty }] }));
      navigation.popTo('Checkout', { branchId, medicineId });
    }
  }, [refill, product.currentData, medicineId, dispatch, navigation]);

  const finishMatching = (branchId, matched) => {
    if (replaces && replaces.product.id !== matched.id) {
      dispatch(
        linesSet({ branchId: replaces.branchId, lines: [{ product: replaces.product, qty: 0 }] }),
      );
      dispatch(pharmacyChosen(branchId));
    }
    navigation.popTo('Checkout', { branchId, medicineId });
  };
  const renderMatcher = pharmacy =>
    medicine && (
      <MedicineMatcher
        medicine={medicine}
        pharmacy={pharmacy}
        onAdded={matched => finishMatching(pharmacy.id, matched)}
      />
    );

  return (
    <Screen fixed title={t('shop.refill.title')} badge={!refill && <PharmacyButton />}>
      <QueryView quiet query={refill ? product : refills}>
        {() => (refill ? <Skeleton /> : <AtPharmacy>{renderMatcher}</AtPharmacy>)}
      </QueryView>
    </Screen>
  );
};

export default RefillScreen;
