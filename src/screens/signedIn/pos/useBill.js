import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { useSplit } from '../cover/useSplit';
import { useOpenCart } from './useOpenCart';

/** `useSplit` for the open cart, with the `bill` that is left to the customer and any `insurerPayment` for the rest. */
export const useBill = () => {
  const { cart, totals } = useOpenCart();
  const insurance = useSplit(patientIdOf(cart), {
    lines: totals.lines,
    uncovered: cart.skipsCover ? cart.lines.map(line => line.productId) : cart.uncovered,
  });
  const { cover, split } = insurance;

  return split?.insurer > 0
    ? {
        ...insurance,
        bill: { ...totals, total: split.patient },
        insurerPayment: { method: 'insurance', insurerId: cover.insurerId, amount: split.insurer },
      }
    : { ...insurance, bill: totals };
};
