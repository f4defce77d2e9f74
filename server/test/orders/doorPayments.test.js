import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { openCounter } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const CARD = { method: 'card', amount: '25.00', paymentRef: 'OK71' };
const ON_ACCOUNT = { method: 'account', amount: '15.00' };

const sendOut = async () => {
  const shop = await openCounter({ price: '40.00' }, { deliveryEnabled: true });
  const { id, number } = await readyOrder(
    await createPerson(),
    shop,
    shop.lines,
    deliveryNear(shop),
  );
  const path = `/orders/${id}`;
  await shop.cashier.post(`${path}/dispatch`);
  return {
    ...{ ...shop, id, number, path },
    enter: (...payments) => shop.cashier.attempt.put(`${path}/door-payments`, { payments }),
    fail: () => shop.admin.post(`${path}/fail-delivery`, { reason: 'Refused' }),
    toPayBack: async () => (await shop.pharmacist.get('/orders/counts')).toPayBack,
  };
};

test('a colleague sees what was paid for a delivery, until its sale has it', async () => {
  const { admin, path, enter } = await sendOut();
  await enter(CARD);
  assert.deepEqual((await admin.get(path)).doorPayments, [CARD]);

  const payments = [CARD, { method: 'cash', amount: '15' }];
  assert.deepEqual((await admin.post(`${path}/deliver`, { payments })).doorPayments, []);
  assert.equal((await enter(CARD)).status, 409);
});

test('money for a failed delivery is owed back once, however often it is sent', async () => {
  const { admin, cashier, id, number, path, enter, fail, toPayBack } = await sendOut();
  await enter(CARD, ON_ACCOUNT);
  await fail();
  assert.deepEqual(await toPayBack(), [{ id, number, amount: '25.00', payments: [CARD] }]);
  assert.equal((await cashier.get('/overview')).tasks[0].kind, 'paybacks');

  await Promise.all([admin, cashier].map(client => client.post(`${path}/pay-back`)));
  await enter(CARD, ON_ACCOUNT);
  assert.deepEqual(await toPayBack(), []);
  const { items } = await admin.get('/audit-logs?topic=orders');
  assert.equal(items.filter(({ action }) => action === 'order.paidBack').length, 1);
});

test('a payment that arrives after the failure is owed back, but a part on account is not', async () => {
  const { enter, fail, toPayBack } = await sendOut();
  await fail();
  await enter(ON_ACCOUNT);
  assert.deepEqual(await toPayBack(), []);
  await enter(CARD);
  assert.equal((await toPayBack()).length, 1);
});
