import { isNothing } from '@ambervial/domain/stock/quantity';
import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import { shopApi } from '../../api/shop';

const EMPTY_CART = { lines: [], fulfilment: 'pickup', point: null, note: '', draftId: null };

const cartAt = (shop, branchId) => shop.carts[branchId] ?? EMPTY_CART;

const changeCart = (shop, branchId, changes) => {
  shop.carts[branchId] = { ...cartAt(shop, branchId), ...changes };
};

const isHomeChosen = action =>
  isFulfilled(action) && Boolean(action.meta.arg.originalArgs?.homeBranchId);

/** The pharmacy being browsed, if not the person's own, and a cart for each. A line is `{product, qty, looseQty}`. */
const shopSlice = createSlice({
  name: 'shop',
  initialState: { branchId: null, carts: {} },
  reducers: {
    pharmacyChosen: (shop, { payload: branchId }) => {
      shop.branchId = branchId;
    },
    /** Adds lines, or replaces them where they stand. A quantity of zero removes one. */
    linesSet: (shop, { payload: { branchId, lines } }) => {
      const byProduct = new Map(
        [...cartAt(shop, branchId).lines, ...lines].map(line => [line.product.id, line]),
      );
      const kept = [...byProduct.values()].filter(line => !isNothing(line));
      changeCart(shop, branchId, kept.length > 0 ? { lines: kept } : EMPTY_CART);
      shop.branchId = branchId;
    },
    checkoutChanged: (shop, { payload: { branchId, ...changes } }) =>
      changeCart(shop, branchId, changes),
    /** What was added since the order was sent stays. */
    cartOrdered: (shop, { payload: order }) => {
      const isOrdered = ({ product }) => order.lines.some(line => line.productId === product.id);
      const lines = cartAt(shop, order.branchId).lines.filter(line => !isOrdered(line));
      shop.carts[order.branchId] = { ...EMPTY_CART, lines };
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        shopApi.endpoints.shopProductsById.matchFulfilled,
        (shop, { payload: sold, meta }) => {
          const { branchId, ids } = meta.arg.originalArgs;
          for (const line of cartAt(shop, branchId).lines.filter(({ product }) =>
            ids.includes(product.id),
          )) {
            line.product = sold[line.product.id] ?? { ...line.product, availability: 'unsold' };
          }
        },
      )
      .addMatcher(isHomeChosen, shop => {
        shop.branchId = null;
      }),
  selectors: {
    selectCart: cartAt,
    selectLine: (shop, branchId, productId) =>
      cartAt(shop, branchId).lines.find(line => line.product.id === productId),
  },
});

export const { pharmacyChosen, linesSet, checkoutChanged, cartOrdered } = shopSlice.actions;
export const { selectCart, selectLine } = shopSlice.selectors;

export default shopSlice;
