import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { useSplit } from '../cover/useSplit';
import { useOpenCart } from './useOpenCart';

/** `useSplit` for the open cart, with the `bill` that is left to the customer. */
export const useBill = () => {
  const { cart, totals } = useOpenCart();
  const insurance = useSplit(patientIdOf(cart), {
    lines: totals.lines,
    uncovered: cart.skipsCover ? cart.lines.map(line => line.productId) : cart.uncovered,
  });

  return { ...insurance, bill: { ...totals, total: insurance.split?.patient ?? totals.total } };
};
