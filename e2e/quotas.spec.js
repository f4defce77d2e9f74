import { LIMITS } from '@ambervial/domain/limits';
import { Order } from '../server/src/db/models/index.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { openTab, press } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, submitOrder } from './support/shopping.js';

test('at the limit of open orders the checkout says what to do, and keeps the cart', async ({
  openTablet,
}) => {
  const [pharmacy, elsewhere] = [await createPharmacy(), await createPharmacy()];
  const product = await createStockedProduct(pharmacy);
  const customer = await createPerson({ homeBranchId: pharmacy.branch.id });
  const [oldest] = await Order.bulkCreate(
    Array.from({ length: LIMITS.openOrders }, (_, index) => ({
      tenantId: elsewhere.tenant.id,
      branchId: elsewhere.branch.id,
      profileId: customer.profileId,
      number: index + 1,
      status: 'submitted',
      submittedAt: new Date(),
      fulfilment: 'pickup',
      total: 0,
    })),
  );
  const page = await openTablet(customer);
  await openTab(page, 'Pharmacy');
  await addToCart(page, product.name);
  await press(page, 'Checkout');
  await press(page, 'Submit order');

  await expect(page.getByRole('alert')).toContainText(
    'You have 100 open orders, which is the limit. Collect or cancel one',
  );
  await customer.post(`/orders/${oldest.id}/cancel`, {});
  expect(await submitOrder(page)).toBe('Order 1');
});
