import { deliveryNear, readyOrder } from '../../../server/test/support/orders.js';
import { createPerson } from '../../../server/test/support/people.js';
import { openCounter } from '../../../server/test/support/sales.js';
import { section, see } from '../steps.js';

const cashierWithMoneyToPayBack = async () => {
  const shop = await openCounter({}, { deliveryEnabled: true });
  const { cashier } = shop;
  const { id } = await readyOrder(await createPerson(), shop, shop.lines, deliveryNear(shop));
  await cashier.post(`/orders/${id}/dispatch`);
  await cashier.put(`/orders/${id}/door-payments`, { payments: [{ method: 'card', amount: '2' }] });
  await cashier.post(`/orders/${id}/fail-delivery`, { reason: 'Refused at the door' });
  return cashier;
};

export default [
  {
    name: 'A paid delivery that failed',
    login: cashierWithMoneyToPayBack,
    once: true,
    onOverview: true,
    stops: {
      'Overview: money to pay back': [section('Overview'), see('overview.hint.paybacks')],
      'OrderQueue: money to pay back': [section('OrderQueue'), see('pos.payment.payBack')],
    },
  },
];
