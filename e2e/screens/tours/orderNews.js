import { openShop } from '../../../server/test/orders/openShop.js';
import { placeOrder } from '../../../server/test/support/orders.js';
import { createProduct, createStockedProduct } from '../../../server/test/support/products.js';
import { supplyProduct } from '../../../server/test/support/refills.js';
import { units } from '../../../server/test/support/sales.js';
import { back, see } from '../steps.js';

const customerWithBadNews = async () => {
  const shop = await openShop();
  const { cashier, customer, pharmacist, plain, rx } = shop;
  const review = (line, decision) => pharmacist.post(`/order-lines/${line.id}/review`, decision);

  for (const step of ['reject', 'cancel']) {
    const { id } = await placeOrder(customer, shop, [units(plain)]);
    await cashier.post(`/orders/${id}/${step}`, { reason: 'We cannot get these items' });
  }
  const inPart = await placeOrder(customer, shop, [units(rx), units(plain)]);
  await review(inPart.lines[0], { reviewStatus: 'rejected', reviewNote: 'It has expired' });

  const metformin = await createStockedProduct(shop, { name: 'Metformin', rxRequired: true });
  const offer = await placeOrder(customer, shop, [units(metformin, 28)]);
  await review(offer.lines[0], {
    reviewStatus: 'substitute_offered',
    substituteProductId: metformin.id,
    substituteQty: 2,
  });
  const thread = await pharmacist.post('/threads', { orderId: offer.id });
  await pharmacist.post(`/threads/${thread.id}/messages`, { body: 'Did you mean 28 tablets?' });

  const box = await createProduct(shop, { name: 'Ramipril', packSize: 1, rxRequired: true });
  await supplyProduct(shop, customer, box);
  return customer;
};

const openCard =
  key =>
  ({ page, pattern }) =>
    page
      .getByRole('group', { name: pattern(key) })
      .getByRole('button')
      .last()
      .click();

export default [
  {
    name: 'News of orders',
    login: customerWithBadNews,
    once: true,
    largeText: true,
    stops: {
      'Today: bad news': [see('orders.card.rejected'), see('orders.card.cancelled')],
      'Order: ready in part': [openCard('orders.card.rejectedInPart'), see('orders.reasonBelow')],
      'Today: ready in part': [back, see('orders.card.pickupInPart')],
      'Order: an offer with a message': [openCard('orders.card.offer'), see('messaging.read')],
      'Supply: no pack size': [back, openCard('orders.supply.new.title')],
    },
  },
];
