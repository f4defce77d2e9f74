import { paymentsOf } from '@ambervial/domain/sales/cart';
import { createSlice, original } from '@reduxjs/toolkit';

const isOpenAt = branchId => cart => cart.branchId === branchId && !cart.isHeld;
const hasPayments = cart => paymentsOf(cart).length > 0;

/**
 * The counter's carts: at most one open at a branch, and any number held. A cart's `id` becomes its sale's,
 * `payments` are those entered so far, and `sentPayments` marks one that went to the server and has had no answer.
 * `deliveryPayments` are those entered for deliveries, by order id, until the server has them.
 * `removedPayments` are those taken off meanwhile, which tells them from a colleague's that this tablet never saw.
 */
const tillSlice = createSlice({
  name: 'till',
  initialState: { carts: [], deliveryPayments: {}, removedPayments: {} },
  reducers: {
    cartOpened: (state, { payload: cart }) => {
      const others = state.carts.filter(({ id }) => id !== cart.id);
      for (const open of others.filter(isOpenAt(cart.branchId))) {
        open.isHeld = true;
      }
      state.carts = [...others, { ...cart, isHeld: false }];
    },
    cartChanged: (state, { payload: changes }) => {
      state.carts = state.carts
        .map(cart => (cart.id === changes.id ? { ...cart, ...changes } : cart))
        .filter(cart => cart.lines.length > 0 || hasPayments(cart));
    },
    cartClosed: (state, { payload: id }) => {
      state.carts = state.carts.filter(cart => cart.id !== id);
    },
    deliveryPaymentsEntered: (state, { payload: { orderId, payments, removed } }) => {
      state.deliveryPayments[orderId] = payments;
      state.removedPayments[orderId] = [...(state.removedPayments[orderId] ?? []), ...removed];
    },
    deliveryPaymentsSent: (state, { payload: { orderId, payments } }) => {
      if (original(state).deliveryPayments[orderId] === payments) {
        delete state.deliveryPayments[orderId];
        delete state.removedPayments[orderId];
      }
    },
  },
  selectors: {
    selectCarts: state => state.carts,
    selectOpenCart: (state, branchId) => state.carts.find(isOpenAt(branchId)),
    selectDeliveryPayments: (state, orderId) => state.deliveryPayments[orderId],
    selectUnsentDeliveryPayments: state => state.deliveryPayments,
    selectRemovedPayments: state => state.removedPayments,
    countUnfinishedSales: state => state.carts.length + Object.keys(state.deliveryPayments).length,
    countSalesWithMoney: state =>
      state.carts.filter(hasPayments).length + Object.keys(state.deliveryPayments).length,
  },
});

export const {
  cartOpened,
  cartChanged,
  cartClosed,
  deliveryPaymentsEntered,
  deliveryPaymentsSent,
} = tillSlice.actions;
export const {
  selectCarts,
  selectOpenCart,
  selectDeliveryPayments,
  selectUnsentDeliveryPayments,
  selectRemovedPayments,
  countUnfinishedSales,
  countSalesWithMoney,
} = tillSlice.selectors;
export default tillSlice;
