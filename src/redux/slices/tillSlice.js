import { createSlice } from '@reduxjs/toolkit';

const isOpenAt = branchId => cart => cart.branchId === branchId && !cart.isHeld;

/**
 * The counter's carts: at most one open at a branch, and any number held. A cart's `id` becomes its sale's,
 * and `sentPayments` marks one that went to the server and has had no answer.
 */
const tillSlice = createSlice({
  name: 'till',
  initialState: { carts: [] },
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
        .filter(cart => cart.lines.length > 0);
    },
  },
  selectors: {
    selectCarts: state => state.carts,
    selectOpenCart: (state, branchId) => state.carts.find(isOpenAt(branchId)),
  },
});

export const { cartOpened, cartChanged } = tillSlice.actions;
export const { selectCarts, selectOpenCart } = tillSlice.selectors;
export default tillSlice;
