import { api } from '../../src/api/api';
import '../../src/api/me';
import { fillCart, putInCart } from '../../src/redux/cartActions';
import { cartOrdered, checkoutChanged, selectCart } from '../../src/redux/slices/shopSlice';
import { openStore } from '../../src/redux/store';
import { answerRequests, createClientContext } from '../support/clientContext';

const line = (id, qty = 1) => ({ product: { id, price: '1.00' }, qty });

const shopWith = async lines => {
  const { store } = await openStore({
    ...createClientContext(),
    account: null,
    isCurrent: () => false,
  });
  store.dispatch(putInCart('harbour', lines));
  store.dispatch(checkoutChanged({ branchId: 'harbour', draftId: 'draft' }));
  return { ...store, cart: (branchId = 'harbour') => selectCart(store.getState(), branchId) };
};

// The query cache sets timers that would outlive a test.
jest.useFakeTimers();

test('each pharmacy has its own cart, and a changed line keeps its place', async () => {
  const { dispatch, cart } = await shopWith([line('a'), line('b')]);
  dispatch(putInCart('cedar', [line('c')]));
  dispatch(putInCart('harbour', [line('a', 3)]));

  expect(cart().lines).toEqual([line('a', 3), line('b')]);
  expect(cart('cedar').lines).toEqual([line('c')]);
});

test('an emptied cart lets go of its draft, so no old photo or consent reaches the next order', async () => {
  const { dispatch, cart } = await shopWith([line('a')]);
  dispatch(putInCart('harbour', [line('a', 0)]));
  expect(cart()).toMatchObject({ lines: [], draftId: null });
});

test('what was added after an order was sent stays in the cart', async () => {
  const { dispatch, cart } = await shopWith([line('a'), line('b')]);
  dispatch(cartOrdered({ branchId: 'harbour', lines: [{ productId: 'a' }] }));
  expect(cart()).toMatchObject({ lines: [line('b')], draftId: null });
});

test('the cart takes today’s prices and marks what is no longer sold', async () => {
  const { dispatch, cart } = await shopWith([line('a'), line('b')]);
  answerRequests(() => [200, { items: [{ id: 'a', price: '1.50' }] }]);
  await dispatch(
    fillCart(
      'harbour',
      ['a', 'b', 'c'].map(productId => ({ productId, qty: 1 })),
    ),
  );

  expect(cart().lines.map(({ product }) => product)).toMatchObject([
    { price: '1.50' },
    { availability: 'unsold' },
  ]);
});

test('loose units are ordered again as they were, or as the packs that hold them', async () => {
  const { dispatch, cart } = await shopWith([line('saved without looseQty', 2)]);
  const items = [true, false].map(sellLoose => ({ id: `${sellLoose}`, packSize: 28, sellLoose }));
  answerRequests(() => [200, { items }]);
  await dispatch(
    fillCart(
      'harbour',
      items.map(({ id }) => ({ productId: id, qty: 0, looseQty: 30 })),
    ),
  );

  expect(cart().lines).toMatchObject([
    { qty: 2 },
    { qty: 0, looseQty: 30 },
    { qty: 2, looseQty: 0 },
  ]);
});

test('a 201st product is refused, while the 200 can still change', async () => {
  const { dispatch, cart } = await shopWith(Array.from({ length: 200 }, (_, id) => line(id)));
  expect(() => dispatch(putInCart('harbour', [line('extra')]))).toThrow('shop.cart.full');
  dispatch(putInCart('harbour', [line(7, 0)]));
  expect(cart().lines).toHaveLength(199);
});

test('the shop follows a change of the person’s own pharmacy', async () => {
  const { dispatch, getState } = await shopWith([line('a')]);
  answerRequests(() => [200]);
  expect(getState().shop.branchId).toBe('harbour');
  await dispatch(api.endpoints.updateProfile.initiate({ homeBranchId: 'cedar' }));
  expect(getState().shop.branchId).toBeNull();
});
