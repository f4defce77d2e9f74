import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { openCounter } from '../support/sales.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const CARD = { method: 'card', amount: '25.00', paymentRef: 'OK71' };
const ON_ACCOUNT = { method: 'account', amount: '15.00' };

const sendOut = async () => {
  const shop = await openCounter({ price: '40.00' }, { deliveryEnabled: true });
  const customer = await createPerson();
  const { id, number } = await readyOrder(customer, shop, shop.lines, deliveryNear(shop));
  const path = `/orders/${id}`;
  await shop.cashier.post(`${path}/dispatch`);
  return {
    ...{ ...shop, customer, id, number, path },
    enter: (...payments) => shop.cashier.attempt.put(`${path}/door-payments`, { payments }),
    fail: () => shop.admin.post(`${path}/fail-delivery`, { reason: 'Refused' }),
    payBack: amount => shop.cashier.attempt.post(`${path}/pay-back`, { amount }),
    toPayBack: async () => (await shop.pharmacist.get('/orders/counts')).toPayBack,
  };
};

test('a colleague sees what was paid for a delivery, until its sale has it', async () => {
  const { admin, path, enter } = await sendOut();
  await enter(CARD);
  assert.deepEqual((await admin.get(path)).doorPayments, [CARD]);

  const payments = [CARD, { method: 'cash', amount: '15' }];
  assert.deepEqual((await admin.post(`${path}/deliver`, { payments })).doorPayments, []);
  assert.equal((await enter(CARD, { method: 'cash', amount: '20' })).status, 204);
  assert.deepEqual((await admin.get(path)).doorPayments, []);
});

test('a tablet that was offline learns that the delivery was completed without its payment', async () => {
  const { admin, path, enter } = await sendOut();
  await admin.post(`${path}/deliver`, { payments: [{ method: 'cash', amount: '40' }] });

  await assertRefused(enter(CARD), 409, 'orders.refusal.deliveredWithout');
});

test('a tablet that has not seen a colleague’s payment neither overwrites nor overlooks it', async () => {
  const { admin, path, enter } = await sendOut();
  const cash = { method: 'cash', amount: '40.00' };
  const kept = async () => (await admin.get(path)).doorPayments;
  const deliver = body => admin.attempt.post(`${path}/deliver`, { payments: [cash], ...body });
  await enter(CARD);
  await enter(cash);
  await enter(cash);
  assert.deepEqual(await kept(), [CARD, cash]);
  await assertRefused(deliver(), 409, 'orders.refusal.paidElsewhere');

  await admin.put(`${path}/door-payments`, { payments: [], removedPayments: [cash] });
  assert.deepEqual(await kept(), [CARD]);
  assert.equal((await deliver({ removedPayments: [CARD] })).body.status, 'completed');
});

test('money for a failed delivery is owed back once, however often it is sent', async () => {
  const { admin, cashier, id, number, path, enter, fail, toPayBack } = await sendOut();
  await enter(CARD, ON_ACCOUNT);
  await fail();
  assert.deepEqual(await toPayBack(), [{ id, number, amount: '25.00', payments: [CARD] }]);
  assert.equal((await cashier.get('/overview')).tasks[0].kind, 'paybacks');

  await Promise.all(
    [admin, cashier].map(client => client.post(`${path}/pay-back`, { amount: '25' })),
  );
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

test('a tablet that was offline adds only what has not gone back', async () => {
  const { enter, fail, payBack, toPayBack } = await sendOut();
  const cash = { method: 'cash', amount: '5.00' };
  await enter(CARD, cash);
  await fail();
  await payBack('30');

  await enter(CARD, cash, cash);
  const [{ amount, payments }] = await toPayBack();
  assert.deepEqual([amount, payments], ['5.00', [cash]]);
  await payBack('5');
  await enter(CARD, cash, cash);
  assert.deepEqual(await toPayBack(), []);
});

test('paying back is refused if more has been entered than the counter saw', async () => {
  const { enter, fail, payBack, toPayBack } = await sendOut();
  await enter(CARD);
  await fail();
  await enter(CARD, { method: 'cash', amount: '15' });

  await assertRefused(payBack('25'), 409, 'orders.refusal.changed');
  assert.equal((await toPayBack())[0].amount, '40.00');
});

test('a failed delivery’s payments are in the download, and lose their references with the account', async () => {
  const { customer, enter, fail, payBack, toPayBack } = await sendOut();
  const [first, second] = ['0772-555-141', '0772-555-142'].map(paymentRef => ({
    ...CARD,
    paymentRef,
  }));
  await enter(first);
  await fail();
  await payBack('25');
  await enter(first, second);
  const [{ paidBack, payments }] = (await customer.get('/me/data')).doorPayments;
  assert.deepEqual([paidBack, payments], [[first], [second]]);

  await customer.post('/me/deletion-request', { password: customer.password });
  await runJob('erase-accounts');
  assert.deepEqual(await tablesThatHold(['0772-555-14']), []);
  assert.equal((await toPayBack())[0].amount, '25.00');
});
