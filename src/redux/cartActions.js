import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { shopApi } from '../api/shop';
import { linesSet, selectCart } from './slices/shopSlice';

export const putInCart = (branchId, lines) => (dispatch, getState) => {
  const together = [...selectCart(getState(), branchId).lines, ...lines];
  const isOverfull = new Set(together.map(line => line.product.id)).size > LIMITS.cartLines;
  if (isOverfull && !lines.every(isNothing)) {
    throw new Refusal('shop.cart.full', { limit: LIMITS.cartLines });
  }
  dispatch(linesSet({ branchId, lines }));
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
