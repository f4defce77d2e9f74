import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useProductQuery } from '../../../api/products';
import { prefetchShop, refreshShop } from '../../../api/shop';
import { Button, Screen } from '../../../components';
import { useFreshOnFocus } from '../../../hooks/useFreshOnFocus';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenOrders } from '../../../hooks/useOpenOrders';
import { addPack } from '../../../redux/cartActions';
import { pharmacyChosen } from '../../../redux/slices/shopSlice';
import AskButton from '../messaging/components/AskButton';
import AtPharmacy from './components/AtPharmacy';
import CartBar from './components/CartBar';
import CartPane from './components/CartPane';
import Catalogue from './components/Catalogue';
import OwnMedicines from './components/OwnMedicines';
import PharmacyButton from './components/PharmacyButton';
import ProductDialog from './components/ProductDialog';
import { useShopPharmacy } from './useShopPharmacy';

const PharmacyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isWide } = useLayout();
  const { pharmacy, branchId: shopId } = useShopPharmacy();
  const { orders } = useOpenOrders();
  const { branchId, productId } = route.params ?? {};
  const linked = useProductQuery(
    productId && pharmacy && !branchId ? { id: productId, branchId: pharmacy.id } : skipToken,
  );
  const [tapped, setTapped] = useState();
  const product = tapped ?? linked.currentData;
  // It is there from the start, so that Checkout never comes up under a tapping finger.
  const hasCartBar = pharmacy && !isWide;

  useFreshOnFocus({ refetch: useCallback(() => dispatch(refreshShop()), [dispatch]) });
  useEffect(() => {
    if (shopId) {
      dispatch(prefetchShop(shopId));
    }
  }, [dispatch, shopId]);
  useEffect(() => {
    if (branchId) {
      dispatch(pharmacyChosen(branchId));
      navigation.setParams({ branchId: undefined });
    }
  }, [branchId, dispatch, navigation]);

  const add = useCallback(chosen => dispatch(addPack(shopId, chosen)), [dispatch, shopId]);
  const closeProduct = () => {
    setTapped(undefined);
    navigation.setParams({ productId: undefined });
  };

  return (
    <Screen
      fixed
      title={t('common.section.Pharmacy')}
      badge={<PharmacyButton />}
      action={
        <>
          <AskButton />
          <Button
            kind="secondary"
            icon="receipt-text-outline"
            label={
              orders.length > 0 ? t('shop.openOrders', { open: orders.length }) : t('orders.title')
            }
            onPress={() => navigation.navigate('Orders')}
          />
        </>
      }
      aside={pharmacy && isWide && <CartPane pharmacy={pharmacy} />}
      footer={hasCartBar && <CartBar pharmacy={pharmacy} />}
    >
      <AtPharmacy>
        {() => (
          <Catalogue key={pharmacy.id} pharmacy={pharmacy} onOpen={setTapped} onAdd={add}>
            <OwnMedicines pharmacy={pharmacy} />
          </Catalogue>
        )}
      </AtPharmacy>
      {product && pharmacy && (
        <ProductDialog product={product} pharmacy={pharmacy} onClose={closeProduct} />
      )}
    </Screen>
  );
};

export default PharmacyScreen;
