import { mattersToApprove, mayApprove } from '@ambervial/domain/sales/approvals';
import { useState } from 'react';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useOpenCart } from '../useOpenCart';
import PaymentDialog from './PaymentDialog';
import SignOffDialog from './SignOffDialog';

const Steps = ({ cart, totals, method, send, onClose }) => {
  const { tenant, membership } = useWorkspace();
  const [signOff, setSignOff] = useState();

  const matters = mattersToApprove(
    { ...totals, discountPercent: cart.discountPercent },
    tenant.discountLimitPercent,
  );
  const forColleague = matters.filter(matter => !mayApprove(membership.role, matter));
  const needsSignOff = matters.includes('prescription') || forColleague.length > 0;

  return needsSignOff && !signOff ? (
    <SignOffDialog {...{ totals, matters, forColleague, onClose }} onSigned={setSignOff} />
  ) : (
    <PaymentDialog
      total={totals.total}
      method={method}
      onPay={payments => send(payments, signOff)}
      onClose={onClose}
    />
  );
};

/** Any sign-off, then the payment. The sign-off lives only here, so it cannot carry over to a changed cart. */
const Checkout = props => {
  const { cart, totals } = useOpenCart();
  return <Steps key={totals.subtotal} {...{ cart, totals }} {...props} />;
};

export default Checkout;
