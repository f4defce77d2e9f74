import { Refusal } from '@ambervial/domain/errors';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { saleReceipt } from '../../../api/receipts';
import { BranchPicker, ToolButton } from '../../../components';
import { useOnline } from '../../../hooks/useOnline';
import { usePrinter } from '../../../hooks/usePrinter';
import { useStrayScans } from '../../../hooks/useStrayScans';
import { useWorkspace } from '../../../hooks/useWorkspace';
import PatientPicker from '../patients/components/PatientPicker';
import ShiftBar from '../shifts/components/ShiftBar';
import StartShiftDialog from '../shifts/components/StartShiftDialog';
import AccountsButton from './components/AccountsButton';
import BranchCheckBadge from './components/BranchCheckBadge';
import BranchCheckBanner from './components/BranchCheckBanner';
import CartLines from './components/CartLines';
import CartSummary from './components/CartSummary';
import ChargeButton from './components/ChargeButton';
import Checkout from './components/Checkout';
import CheckoutPrefetch from './components/CheckoutPrefetch';
import CoveredLinesDialog from './components/CoveredLinesDialog';
import DiscountDialog from './components/DiscountDialog';
import HeldSalesButton from './components/HeldSalesButton';
import LooseDialog from './components/LooseDialog';
import NextFrame from './components/NextFrame';
import NotAddedBanner from './components/NotAddedBanner';
import OrderLoader from './components/OrderLoader';
import ProductFinder from './components/ProductFinder';
import StalePricesBanner from './components/StalePricesBanner';
import TillFrame from './components/TillFrame';
import TillReady from './components/TillReady';
import { useBranchCheck } from './useBranchCheck';
import { useCatalogue } from './useCatalogue';
import { useCartFact } from './useOpenCart';
import { useProductAdder } from './useProductAdder';
import { useSaleSender } from './useSaleSender';
import { useSignOff } from './useSignOff';
import { useTill } from './useTill';

const PosScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { tenant } = useWorkspace();
  const till = useTill();
  const cartId = useCartFact(cart => cart?.id);
  const hasLines = useCartFact(cart => cart?.lines.length > 0);
  const sentPayments = useCartFact(cart => cart?.sentPayments);
  const hasCart = Boolean(cartId);
  const branchCheck = useBranchCheck(cartId);
  const signOffOf = useSignOff();
  const [lastSale, setLastSale] = useState();
  if (hasCart && lastSale && cartId !== lastSale.id) {
    setLastSale(undefined);
  }

  // A dialog closes with its cart, which may be held while a fix is awaited.
  const [dialog, setDialog] = useState();
  const openDialog = name => setDialog({ name, cartId });
  const sellLoose = useLatestCallback(line => setDialog({ name: 'loose', cartId, line }));
  const closeDialog = () => setDialog(undefined);
  if (dialog && dialog.cartId !== cartId) {
    closeDialog();
  }

  const searchRef = useRef();
  const lastQtyRef = useRef();
  const focusSearch = useLatestCallback(() => {
    if (!dialog && navigation.isFocused()) {
      searchRef.current?.focus();
    }
  });
  useFocusEffect(focusSearch);
  useEffect(focusSearch, [focusSearch, dialog, cartId]);

  const catalogue = useCatalogue();
  const adder = useProductAdder(catalogue, { isCartHidden: Boolean(dialog) });
  const scan = useLatestCallback(code => {
    adder.addByCode(code);
    focusSearch();
  });
  useStrayScans(scan);
  const dismissRefusals = () => {
    adder.dismissRefusals();
    focusSearch();
  };
  const refusal = adder.refusals.length > 0 && (
    <NotAddedBanner refusals={adder.refusals} onDismiss={dismissRefusals} />
  );

  const { followPayment } = usePrinter('receipt');
  const [send, isSending] = useSaleSender({
    position: branchCheck.position,
    signOffOf,
    onSold: sale => {
      setLastSale(sale);
      followPayment(sale, saleReceipt(sale, t));
      adder.dismissRefusals();
    },
    onSignOffDue: () => openDialog('checkout'),
    onBackToCart: closeDialog,
  });
  const isUnanswered = Boolean(sentPayments) && !(isSending && dialog);
  const canCharge = isUnanswered || (hasLines && !branchCheck.isBlocked);
  const charge = async () => {
    if (!isOnline) {
      throw new Refusal('common.offline');
    }
    if (isUnanswered) {
      await send(sentPayments);
    } else if ((await branchCheck.maySell()) && (await adder.checkAll())) {
      // A dialog that was opened during the wait keeps what was typed in it.
      setDialog(open => open ?? { name: 'checkout', cartId });
    } else {
      focusSearch();
    }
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
          <AccountsButton />
          <ToolButton
            icon="receipt-text-outline"
            label={t('pos.history.open')}
            onPress={() => navigation.navigate('SalesHistory')}
          />
        </>
      }
      lastSaleId={lastSale?.id}
      notice={
        <>
          <BranchCheckBanner {...branchCheck} />
          <StalePricesBanner catalogue={catalogue} />
        </>
      }
      refusal={refusal}
      finder={
        <ProductFinder
          {...{ searchRef, adder, catalogue }}
          notice={refusal}
          onLeave={() => lastQtyRef.current?.focus()}
          onFinish={() => canCharge && charge()}
        />
      }
      lines={
        hasCart ? (
          <CartLines
            key={cartId}
            lastQtyRef={lastQtyRef}
            onScan={scan}
            onQtyEntered={focusSearch}
            onSellLoose={sellLoose}
          />
        ) : (
          <TillReady lastSale={lastSale} />
        )
      }
      summary={
        hasCart && (
          <NextFrame>
            <CartSummary
              isUnanswered={isUnanswered}
              onDiscount={() => openDialog('discount')}
              onChangeCover={() => openDialog('cover')}
              onChoosePatient={() => openDialog('patient')}
            />
          </NextFrame>
        )
      }
      betweenSales={
        !hasCart && tenant.shiftsEnabled && <ShiftBar onStart={() => openDialog('shift')} />
      }
      chargeButton={
        hasCart && (
          <NextFrame>
            <ChargeButton isUnanswered={isUnanswered} disabled={!canCharge} onPress={charge} />
          </NextFrame>
        )
      }
    >
      {hasCart && <CheckoutPrefetch signOffOf={signOffOf} />}
      {dialog?.name === 'shift' && <StartShiftDialog onScan={scan} onClose={closeDialog} />}
      {dialog?.name === 'discount' && <DiscountDialog onScan={scan} onClose={closeDialog} />}
      {dialog?.name === 'patient' && (
        <PatientPicker onPick={till.setPatient} onClose={closeDialog} />
      )}
      {dialog?.name === 'cover' && <CoveredLinesDialog onClose={closeDialog} />}
      {dialog?.name === 'loose' && (
        <LooseDialog line={dialog.line} onScan={scan} onClose={closeDialog} />
      )}
      {dialog?.name === 'checkout' && (
        <Checkout {...{ signOffOf, send }} onScan={scan} onClose={closeDialog} />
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
