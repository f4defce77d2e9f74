import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePharmacyQuery } from '../../../api/pharmacies';
import { Button, EmptyState, QueryView, Screen } from '../../../components';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { selectCart } from '../../../redux/slices/shopSlice';
import CheckoutForm from './components/CheckoutForm';

const CheckoutScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { branchId, medicineId } = route.params;
  const pharmacy = usePharmacyQuery(branchId);
  const hasLines = useSelector(state => selectCart(state, branchId).lines.length > 0);

  const browse = () => {
    navigation.goBack();
    openSection('Pharmacy');
  };

  return hasLines && pharmacy.currentData ? (
    <CheckoutForm key={branchId} pharmacy={pharmacy.currentData} medicineId={medicineId} />
  ) : (
    <Screen title={t('shop.checkout.title')}>
      <QueryView quiet query={pharmacy}>
        {() => (
          <EmptyState
            icon="shopping-cart"
            title={t('shop.cart.empty')}
            action={<Button label={t('shop.browse')} onPress={browse} />}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default CheckoutScreen;
