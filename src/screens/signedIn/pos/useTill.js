import { isSupplied, suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { linesWith, linesWithQuantity } from '@ambervial/domain/sales/cart';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { linesWithUnchecked } from '@ambervial/domain/sales/uncheckedScans';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useWorkspace } from '../../../hooks/useWorkspace';
import {
  cartChanged,
  cartClosed,
  cartOpened,
  selectCarts,
  selectOpenCart,
} from '../../../redux/slices/tillSlice';
import { branchChosen } from '../../../redux/slices/workspaceSlice';
import { newId } from '../../../utils/newId';

const newCart = branchId => ({ id: newId(), branchId, startedAt: Date.now(), lines: [] });

const collectorQuestionOf = ({ lines, patientName }) =>
  lines.some(line => line.controlled && isSupplied(line)) && { asksCollector: true, patientName };

const addingTo = (branchId, pricing, linesOf) => (dispatch, getState) => {
  const cart = selectOpenCart(getState(), branchId) ?? { ...newCart(branchId), ...pricing };
  dispatch(cartOpened({ ...cart, lines: linesOf(cart) }));
};

// These read the store when they run, since the next scan may come before the last one has been drawn.
const actionsOn = ({ dispatch, getState }, branchId, pricing) => ({
  openCart: () => selectOpenCart(getState(), branchId),
  open: cart => dispatch(cartOpened(cart)),
  change: ({ id }, changes) => dispatch(cartChanged({ id, ...changes })),
  close: ({ id }) => dispatch(cartClosed(id)),
  add: (product, pack) =>
    dispatch(addingTo(branchId, pricing, cart => linesWith(cart, product, pack))),
  addUnchecked: (product, scan, today) =>
    dispatch(addingTo(branchId, pricing, cart => linesWithUnchecked(cart, product, scan, today))),
  setQuantity: (productId, quantity) => {
    const cart = selectOpenCart(getState(), branchId);
    dispatch(cartChanged({ id: cart.id, lines: linesWithQuantity(cart, productId, quantity) }));
  },
  setScanned: (productId, scanned) => {
    const { id, lines } = selectOpenCart(getState(), branchId);
    const changed = lines.map(line => (line.productId === productId ? { ...line, scanned } : line));
    dispatch(cartChanged({ id, lines: changed }));
  },
  setMethod: method =>
    dispatch(cartChanged({ id: selectOpenCart(getState(), branchId).id, method })),
  // A cart is stored on the tablet, so it keeps no more of a record than the name.
  setPatient: ({ id, fullName }) =>
    dispatch(
      cartChanged({ id: selectOpenCart(getState(), branchId).id, patient: { id, fullName } }),
    ),
  openOrder: order => {
    const { id, number, patientId } = order;
    const cart =
      selectCarts(getState()).find(other => other.order?.id === id) ?? newCart(order.branchId);
    dispatch(branchChosen(order.branchId));
    dispatch(
      cartOpened({
        ...cart,
        order: { id, number, patientId, ...collectorQuestionOf(order) },
        lines: suppliedLines(order),
        ...pricingOf(order),
      }),
    );
  },
});

/** What can be done at the branch's till. */
export const useTill = () => {
  const store = useStore();
  const { branch, tenant } = useWorkspace();
  const { pricesIncludeTax, cashRounding } = tenant;
  return useMemo(
    () => actionsOn(store, branch.id, { pricesIncludeTax, cashRounding }),
    [store, branch.id, pricesIncludeTax, cashRounding],
  );
};
