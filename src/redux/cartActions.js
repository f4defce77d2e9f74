import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { isNothing, quantityOf } from '@ambervial/domain/stock/quantity';
import { shopApi } from '../api/shop';
import { linesSet, selectCart, selectLine } from './slices/shopSlice';

export const putInCart = (branchId, lines) => (dispatch, getState) => {
  const together = [...selectCart(getState(), branchId).lines, ...lines];
  const isOverfull = new Set(together.map(line => line.product.id)).size > LIMITS.cartLines;
  if (isOverfull && !lines.every(isNothing)) {
    throw new Refusal('shop.cart.full', { limit: LIMITS.cartLines });
  }
  dispatch(linesSet({ branchId, lines }));
};

/** Adds one pack. It counts from the store, not from what is drawn, so that no quick tap is lost. */
export const addPack = (branchId, product) => (dispatch, getState) => {
  const { qty, looseQty } = quantityOf(selectLine(getState(), branchId, product.id) ?? {});
  dispatch(putInCart(branchId, [{ product, qty: Math.min(qty + 1, LIMITS.quantity), looseQty }]));
};

/** Puts lines of `{productId, qty, looseQty}` in the cart at today's prices, and gives those that the branch still sells. */
export const fillCart = (branchId, wanted) => async dispatch => {
  const ids = wanted.map(line => line.productId);
  const sold = await dispatch(
    shopApi.endpoints.shopProductsById.initiate(
      { branchId, ids },
      { subscribe: false, forceRefetch: true },
    ),
  ).unwrap();
  const lines = wanted
    .filter(line => sold[line.productId])
    .map(line => ({
      product: sold[line.productId],
      ...orderableQuantity(line, sold[line.productId]),
    }));

  dispatch(putInCart(branchId, lines));
  return lines;
};
