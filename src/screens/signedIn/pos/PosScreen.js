import { Refusal } from '@ambervial/domain/errors';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker, Button, ToolButton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useOnline } from '../../../hooks/useOnline';
import BranchCheckBadge from './components/BranchCheckBadge';
import BranchCheckBanner from './components/BranchCheckBanner';
import CartLines from './components/CartLines';
import CartSummary from './components/CartSummary';
import Checkout from './components/Checkout';
import DiscountDialog from './components/DiscountDialog';
import HeldSalesButton from './components/HeldSalesButton';
import OrderLoader from './components/OrderLoader';
import ProductFinder from './components/ProductFinder';
import TillFrame from './components/TillFrame';
import TillReady from './components/TillReady';
import { useBranchCheck } from './useBranchCheck';
import { useSaleSender } from './useSaleSender';
import { useTill } from './useTill';

const PosScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const { cart, totals } = useTill();
  const branchCheck = useBranchCheck(cart?.id);
  const [method, setMethod] = useState('cash');
  const [dialog, setDialog] = useState();
  const [lastSale, setLastSale] = useState();
  const cartRef = useRef();
  const closeDialog = () => setDialog(undefined);

  const [send, isSending] = useSaleSender({
    position: branchCheck.position,
    onSold: sale => {
      setLastSale(sale);
      setMethod('cash');
      closeDialog();
    },
  });
  const isUnanswered = Boolean(cart?.sentPayments) && !(isSending && dialog);
  if (cart && lastSale && cart.id !== lastSale.id) {
    setLastSale(undefined);
  }

  // A keyboard-style scanner types wherever the focus is.
  const searchRef = useRef();
  const awaitsScan = useIsFocused() && !dialog;
  useEffect(() => {
    if (awaitsScan) {
      searchRef.current?.focus();
    }
  }, [awaitsScan, cart?.id]);

  const canCharge = isUnanswered || (Boolean(cart) && !branchCheck.isBlocked);
  const charge = () => {
    if (!isOnline) {
      throw new Refusal('common.offline');
    }
    return isUnanswered ? send(cart.sentPayments) : setDialog('checkout');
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
      lineCount={totals.lines.length}
      lastSaleId={lastSale?.id}
      notice={<BranchCheckBanner {...branchCheck} />}
      finder={
        <ProductFinder
          searchRef={searchRef}
          onLeave={() => cartRef.current?.focus()}
          lastSaleId={lastSale?.id}
          onFinish={() => canCharge && charge()}
        />
      }
      lines={cart ? <CartLines listRef={cartRef} /> : <TillReady lastSale={lastSale} />}
      summary={
        cart && (
          <CartSummary
            {...{ method, isUnanswered }}
            onMethod={setMethod}
            onDiscount={() => setDialog('discount')}
          />
        )
      }
      chargeButton={
        cart && (
          <Button
            large
            grow
            label={
              isUnanswered
                ? t('common.retry')
                : t('pos.charge', { total: format.money(totals.total) })
            }
            disabled={!canCharge}
            onPress={charge}
          />
        )
      }
    >
      {cart && dialog === 'discount' && <DiscountDialog onClose={closeDialog} />}
      {cart && dialog === 'checkout' && (
        <Checkout key={totals.subtotal} {...{ method, send }} onClose={closeDialog} />
      )}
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
