import { useDeferredValue } from 'react';
import { useApproversQuery } from '../../../../api/sales';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useCartChecks } from '../useCartChecks';
import { useCartFact } from '../useOpenCart';

const Requests = ({ cart, signOffOf }) => {
  const { branch } = useWorkspace();
  const { hasOwnCheck, forColleague } = signOffOf(cart);
  useCartChecks(cart, { skip: !hasOwnCheck });
  useApproversQuery(branch.id, { skip: forColleague.length === 0 });
  return null;
};

const mayNeedMore = ({ patient, discount, discountPercent, lines }) =>
  patient || discount || discountPercent || lines.some(line => line.rxRequired);

/** Asks for what Charge will need while the cart is still being filled, so that it waits for nothing. */
const CheckoutPrefetch = ({ signOffOf }) => {
  const cart = useDeferredValue(useCartFact(open => (open && mayNeedMore(open) ? open : null)));
  return cart && <Requests {...{ cart, signOffOf }} />;
};

export default CheckoutPrefetch;
