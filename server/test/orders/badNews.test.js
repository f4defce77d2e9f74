import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ambervial/domain/time';
import { Order } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { deliveryNear, placeOrder, readyOrder } from '../support/orders.js';
import { units } from '../support/sales.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

const server = withServer();

const reason = { reason: 'We cannot get these items' };

const needingAttention = async ({ customer }) =>
  (await customer.get('/orders?needsAttention=true')).items.map(order => order.id);

const rejectRxLine = async (shop, otherLines, details) => {
  const { lines } = await placeOrder(shop.customer, shop, [units(shop.rx), ...otherLines], details);
  return shop.pharmacist.post(`/order-lines/${lines[0].id}/review`, {
    reviewStatus: 'rejected',
    reviewNote: 'The prescription has expired',
  });
};

const BAD_NEWS = {
  'whose only line is rejected': shop => rejectRxLine(shop, []),
  'that is ready without its prescription medicine': shop =>
    rejectRxLine(shop, [units(shop.plain)]),
  'that the counter rejects': async shop => {
    const { id } = await placeOrder(shop.customer, shop, [units(shop.plain)]);
    return shop.cashier.post(`/orders/${id}/reject`, reason);
  },
  'that the pharmacy cancels': async shop => {
    const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)]);
    return shop.cashier.post(`/orders/${id}/cancel`, reason);
  },
  'whose delivery fails': async shop => {
    const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)], deliveryNear(shop));
    await shop.cashier.post(`/orders/${id}/dispatch`);
    return shop.cashier.post(`/orders/${id}/fail-delivery`, reason);
  },
  'that is not collected in time': async shop => {
    const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)]);
    await Order.update({ statusAt: Date.now() - 8 * DAY_MS }, { where: { id } });
    await runJob('cancel-stale-orders');
    return shop.customer.get(`/orders/${id}`);
  },
};

for (const [news, bringAbout] of Object.entries(BAD_NEWS)) {
  test(`an order ${news} needs attention until its customer has seen that version`, async () => {
    const shop = await openShop();
    const { id, version } = await bringAbout(shop);
    assert.equal((await shop.customer.get(`/orders/${id}`)).unseenBadNews, true);

    await shop.customer.post(`/orders/${id}/seen`, { version: version - 1 });
    assert.deepEqual(await needingAttention(shop), [id]);
    await shop.customer.post(`/orders/${id}/seen`, { version });
    assert.deepEqual(await needingAttention(shop), []);
  });
}

test('good news and the customer’s own answers need no attention', async () => {
  const shop = await openShop();
  const { customer, plain } = shop;
  await readyOrder(customer, shop, [units(plain)]);
  const cancelled = await rejectRxLine(shop, [units(plain)]);
  await customer.post(`/orders/${cancelled.id}/cancel`);
  const offer = await rejectRxLine(shop, [units(plain, 99)]);
  assert.deepEqual(await needingAttention(shop), [offer.id]);

  await customer.post(`/orders/${offer.id}/accept`, { version: offer.version });
  assert.deepEqual(await needingAttention(shop), []);
});

test('a rejected medicine is not forgotten when the rest is dispatched, nor told a second time', async () => {
  const shop = await openShop();
  const unseen = await rejectRxLine(shop, [units(shop.plain)], deliveryNear(shop));
  const seen = await rejectRxLine(shop, [units(shop.plain)], deliveryNear(shop));
  await shop.customer.post(`/orders/${seen.id}/seen`, { version: seen.version });

  await Promise.all([unseen, seen].map(({ id }) => shop.cashier.post(`/orders/${id}/dispatch`)));
  assert.deepEqual(await needingAttention(shop), [unseen.id]);
});

test('mail never says that an order is simply ready or on its way when a medicine was rejected', async () => {
  const shop = await openShop();
  const orders = [];
  for (const details of [{}, deliveryNear(shop), deliveryNear(shop)]) {
    orders.push(await rejectRxLine(shop, [units(shop.plain)], details));
  }
  await shop.cashier.post(`/orders/${orders[2].id}/dispatch`);

  const due = await queryRows(
    sql`SELECT name, data FROM pgboss.job WHERE data->>'orderId' = ANY(${orders.map(({ id }) => id)})`,
  );
  await Promise.all(due.map(({ name, data }) => runJob(name, data)));

  const mails = server.mailbox.messages.filter(mail => mail.to === shop.customer.profile.email);
  assert.deepEqual(mails.map(mail => mail.subject).sort(), [
    'Only part of order 1 is ready',
    'Only part of order 2 is ready',
    'Only part of order 3 is on its way',
  ]);
  assert.doesNotMatch(mails.map(mail => mail.text).join(), /Amlodipine|expired/);
});
