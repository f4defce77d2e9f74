import { paymentsOf } from '@ambervial/domain/sales/cart';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBill } from '../useBill';
import { useCartAccount } from '../useCartAccount';
import { useCartChecks } from '../useCartChecks';
import { methodOfCart } from '../useMethodOptions';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';
import CartAlerts from './CartAlerts';
import CollectorDialog from './CollectorDialog';
import PaymentDialog from './PaymentDialog';
import SignOffDialog from './SignOffDialog';

/** Who collects a controlled drug, any sign-off that the open cart lacks, then its payment. */
const Checkout = ({ signOffOf, send, onScan, onClose }) => {
  const till = useTill();
  const { cart, totals } = useOpenCart();
  const { bill, insurerPayment, isLoading } = useBill();
  const account = useCartAccount();
  const { isDue, matters, forColleague, overLimit, give, ...check } = signOffOf(cart);
  // The answer from while the cart was filled opens the payment at once. The sale waits for a newer one.
  const { isClear, needsPharmacist, isFetching, checkAgain } = useCartChecks(cart, {
    skip: !check.hasOwnCheck,
  });
  const onOpen = useEffectEvent(checkAgain);
  useEffect(() => {
    onOpen();
  }, []);
  // Asked at every Charge, so that a wrong name can be changed by going back.
  const [isCollectorNoted, setCollectorNoted] = useState(false);

  const pay = async payments => {
    if (check.wasClear && isFetching && !(await checkAgain())) {
      return;
    }
    // The insurer's share stays with the cart, so that a sale without an answer is sent again as it was.
    till.change(cart, { insurerPayment });
    await send(payments);
  };

  if (isLoading) {
    return null;
  }
  const hasNewAlert =
    (check.wasClear && !isClear) || (needsPharmacist && !matters.includes('alert'));
  if (check.isCheckDue || hasNewAlert) {
    return <CartAlerts cart={cart} onChecked={check.noteChecked} onClose={onClose} />;
  }
  if (cart.order?.asksCollector && !isCollectorNoted) {
    return (
      <CollectorDialog
        patientName={cart.order.patientName}
        collector={cart.collector}
        onNoted={collector => {
          till.change(cart, { collector });
          setCollectorNoted(true);
        }}
        onClose={onClose}
      />
    );
  }
  return isDue ? (
    <SignOffDialog
      {...{ totals, matters, forColleague, overLimit }}
      prescriptionRef={cart.prescriptionRef}
      onSigned={give}
      // Credit that is declined leads back to the payments, to be paid another way.
      onClose={overLimit ? () => till.change(cart, { overLimit: undefined }) : onClose}
    />
  ) : (
    <PaymentDialog
      {...{ account, onScan, onClose }}
      total={bill.total}
      cashRounding={bill.cashRounding}
      method={methodOfCart(cart, account)}
      entered={paymentsOf(cart)}
      onEnter={payments => till.change(cart, { payments })}
      onPay={pay}
    />
  );
};

export default Checkout;
