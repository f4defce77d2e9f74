import { Refusal } from '@ambervial/domain/errors';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker, ToolButton } from '../../../components';
import { useOnline } from '../../../hooks/useOnline';
import BranchCheckBadge from './components/BranchCheckBadge';
import BranchCheckBanner from './components/BranchCheckBanner';
import CartLines from './components/CartLines';
import CartSummary from './components/CartSummary';
import ChargeButton from './components/ChargeButton';
import Checkout from './components/Checkout';
import DiscountDialog from './components/DiscountDialog';
import HeldSalesButton from './components/HeldSalesButton';
import OrderLoader from './components/OrderLoader';
import ProductFinder from './components/ProductFinder';
import TillFrame from './components/TillFrame';
import TillReady from './components/TillReady';
import { useBranchCheck } from './useBranchCheck';
import { useCartFact } from './useOpenCart';
import { useSaleSender } from './useSaleSender';

const PosScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const cartId = useCartFact(cart => cart?.id);
  const sentPayments = useCartFact(cart => cart?.sentPayments);
  const hasCart = Boolean(cartId);
  const branchCheck = useBranchCheck(cartId);
  const [method, setMethod] = useState('cash');
  const [dialog, setDialog] = useState();
  const [lastSale, setLastSale] = useState();
  const lastQtyRef = useRef();
  const closeDialog = () => setDialog(undefined);

  const [send, isSending] = useSaleSender({
    position: branchCheck.position,
    onSold: sale => {
      setLastSale(sale);
      setMethod('cash');
      closeDialog();
    },
  });
  const isUnanswered = Boolean(sentPayments) && !(isSending && dialog);
  if (hasCart && lastSale && cartId !== lastSale.id) {
    setLastSale(undefined);
  }

  // A keyboard-style scanner types wherever the focus is.
  const searchRef = useRef();
  const awaitScan = useCallback(() => {
    if (!dialog && navigation.isFocused()) {
      searchRef.current?.focus();
    }
  }, [dialog, navigation]);
  useFocusEffect(awaitScan);
  useEffect(awaitScan, [awaitScan, cartId]);

  const canCharge = isUnanswered || (hasCart && !branchCheck.isBlocked);
  const charge = () => {
    if (!isOnline) {
      throw new Refusal('common.offline');
    }
    return isUnanswered ? send(sentPayments) : setDialog('checkout');
  };
  const orderId = route.params?.orderId;

  return (
    <TillFrame
      title={t('pos.title')}
      badge={
        <>
          <BranchPicker />
          <BranchCheckBadge {...branchCheck} />
        </>
      }
      action={
        <>
          <HeldSalesButton />
          <ToolButton
            icon="receipt-long"
            label={t('pos.history.open')}
            onPress={() => navigation.navigate('SalesHistory')}
          />
        </>
      }
      lastSaleId={lastSale?.id}
      notice={<BranchCheckBanner {...branchCheck} />}
      finder={
        <ProductFinder
          searchRef={searchRef}
          onLeave={() => lastQtyRef.current?.focus()}
          lastSaleId={lastSale?.id}
          onFinish={() => canCharge && charge()}
        />
      }
      lines={hasCart ? <CartLines lastQtyRef={lastQtyRef} /> : <TillReady lastSale={lastSale} />}
      summary={
        hasCart && (
          <CartSummary
            {...{ method, isUnanswered }}
            onMethod={setMethod}
            onDiscount={() => setDialog('discount')}
          />
        )
      }
      chargeButton={
        hasCart && (
          <ChargeButton isUnanswered={isUnanswered} disabled={!canCharge} onPress={charge} />
        )
      }
    >
      {hasCart && dialog === 'discount' && <DiscountDialog onClose={closeDialog} />}
      {hasCart && dialog === 'checkout' && <Checkout {...{ method, send }} onClose={closeDialog} />}
      {orderId && (
        <OrderLoader
          orderId={orderId}
          onDone={() => navigation.setParams({ orderId: undefined })}
        />
      )}
    </TillFrame>
  );
};

export default PosScreen;
