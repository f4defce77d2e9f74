import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
import { isOpen } from '@ambervial/domain/orders/orderSteps';
import { paymentsOf } from '@ambervial/domain/sales/cart';
import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const NO_PAYMENTS = [];

const isOpenAt = branchId => cart => cart.branchId === branchId && !cart.isHeld;
const hasPayments = cart => paymentsOf(cart).length > 0;

const isClosedOrderRead = action =>
  isFulfilled(action) && action.meta.arg.endpointName === 'order' && !isOpen(action.payload);

/**
 * The counter's carts: at most one open at a branch, and any number held. A cart's `id` becomes its sale's,
 * `payments` are those entered so far, and `sentPayments` marks one that went to the server and has had no answer.
 * `deliveryPayments` are those entered for deliveries, by order id. A cancelled one's stay until they are paid back.
 */
const tillSlice = createSlice({
  name: 'till',
  initialState: { carts: [], deliveryPayments: {} },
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
    deliveryPaymentsEntered: (state, { payload: { orderId, payments } }) => {
      if (payments.length > 0) {
        state.deliveryPayments[orderId] = payments;
      } else {
        delete state.deliveryPayments[orderId];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isClosedOrderRead, (state, { payload: order }) => {
      const paid = handedOverIn(state.deliveryPayments[order.id] ?? NO_PAYMENTS);
      if (order.status === 'completed' || paid.eq(0)) {
        delete state.deliveryPayments[order.id];
      }
    }),
  selectors: {
    selectCarts: state => state.carts,
    selectOpenCart: (state, branchId) => state.carts.find(isOpenAt(branchId)),
    selectDeliveryPayments: (state, orderId) => state.deliveryPayments[orderId] ?? NO_PAYMENTS,
    selectPaidDeliveries: state => state.deliveryPayments,
    countUnfinishedSales: state => state.carts.length + Object.keys(state.deliveryPayments).length,
    countSalesWithMoney: state =>
      state.carts.filter(hasPayments).length + Object.keys(state.deliveryPayments).length,
  },
});

export const { cartOpened, cartChanged, cartClosed, deliveryPaymentsEntered } = tillSlice.actions;
export const {
  selectCarts,
  selectOpenCart,
  selectDeliveryPayments,
  selectPaidDeliveries,
  countUnfinishedSales,
  countSalesWithMoney,
} = tillSlice.selectors;
export default tillSlice;
