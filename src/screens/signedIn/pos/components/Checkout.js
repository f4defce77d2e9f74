import { paymentsOf } from '@ambervial/domain/sales/cart';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';
import PaymentDialog from './PaymentDialog';
import SignOffDialog from './SignOffDialog';

/** Any sign-off that the open cart lacks, then its payment. */
const Checkout = ({ signOffOf, send, onScan, onClose }) => {
  const till = useTill();
  const { cart, totals } = useOpenCart();
  const { isDue, matters, forColleague, give } = signOffOf(cart);

  return isDue ? (
    <SignOffDialog
      {...{ totals, matters, forColleague, onClose }}
      prescriptionRef={cart.prescriptionRef}
      onSigned={give}
    />
  ) : (
    <PaymentDialog
      {...{ onScan, onClose }}
      total={totals.total}
      method={cart.method}
      entered={paymentsOf(cart)}
      onEnter={payments => till.change(cart, { payments })}
      onPay={send}
    />
  );
};

export default Checkout;
