import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePharmacyQuery } from '../../../api/pharmacies';
import { Button, EmptyState, LoadedScreen, Screen } from '../../../components';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { selectCart } from '../../../redux/slices/shopSlice';
import CheckoutForm from './components/CheckoutForm';

const CheckoutScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { branchId, medicineId } = route.params;
  const query = usePharmacyQuery(branchId);
  const hasLines = useSelector(state => selectCart(state, branchId).lines.length > 0);

  const browse = () => {
    navigation.goBack();
    openSection('Pharmacy');
  };

  return hasLines ? (
    <LoadedScreen title={t('shop.checkout.title')} query={query}>
      {pharmacy => <CheckoutForm key={branchId} pharmacy={pharmacy} medicineId={medicineId} />}
    </LoadedScreen>
  ) : (
    <Screen title={t('shop.checkout.title')}>
      <EmptyState
        icon="cart"
        title={t('shop.cart.empty')}
        action={<Button label={t('shop.browse')} onPress={browse} />}
      />
    </Screen>
  );
};

export default CheckoutScreen;
