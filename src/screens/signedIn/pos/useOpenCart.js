import { discountOf } from '@ambervial/domain/sales/discountOf';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { selectOpenCart } from '../../../redux/slices/tillSlice';

// Every part of the till asks for the same cart's totals.
export const totalsOf = weakMapMemoize((cart = { lines: [] }, currency) =>
  priceSale({ lines: cart.lines, ...pricingOf(cart), ...discountOf(cart, currency) }, currency),
);

/** One fact about the branch's open cart, for a view that need not be drawn again at every scan. */
export const useCartFact = factOf => {
  const { branch } = useWorkspace();
  return useSelector(state => factOf(selectOpenCart(state, branch.id)));
};

/** The branch's open `cart`, which is undefined between sales, and its `totals`. */
export const useOpenCart = () => {
  const { tenant } = useWorkspace();
  const cart = useCartFact(open => open);
  return { cart, totals: totalsOf(cart, tenant.currency) };
};
