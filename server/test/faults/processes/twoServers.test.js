import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import { queryRow, sql } from '../../../src/db/query.js';
import { assertRefused, createClient } from '../../support/client.js';
import { draftOrder, placeOrder } from '../../support/orders.js';
import { createPerson } from '../../support/people.js';
import { statusesOf, storeOrders } from '../../support/quotas.js';
import { openCounter, saleOf } from '../../support/sales.js';
import { listenAs } from '../../support/sockets.js';
import { eventually } from '../../support/waiting.js';
import { withServer } from '../../support/withServer.js';
import { startProcess } from './startProcess.js';

const testServer = withServer();

test('two servers on one database', async context => {
  const { reach: onSecond } = await startProcess(context);
  const onEither = (client, turn) => (turn % 2 ? onSecond(client) : client);

  await context.test('a change on one reaches a socket on the other', async () => {
    const [counter, customer] = [await openCounter(), await createPerson()];
    const { next } = await listenAs(onSecond(customer));
    const { id } = await placeOrder(customer, counter, counter.lines);
    await counter.cashier.post(`/orders/${id}/confirm`);

    const event = await eventually(async () =>
      [await next('order.updated')].find(({ status }) => status === 'ready'),
    );
    assert.equal(event.orderId, id);
  });

  await context.test(
    'access taken away on one is gone on the other, for calls and for events',
    async () => {
      const [counter, customer] = [await openCounter(), await createPerson()];
      const [cashier, pharmacist] = [counter.cashier, counter.pharmacist].map(onSecond);
      await Promise.all([cashier.get('/orders'), pharmacist.get('/orders')]);
      const { drain } = await listenAs(cashier);

      await counter.admin.patch(`/memberships/${cashier.membershipId}`, { active: false });
      await counter.pharmacist.post('/auth/sign-out');
      await placeOrder(customer, counter, counter.lines);

      await assertRefused(cashier.attempt.get('/orders'), 403);
      await assertRefused(pharmacist.attempt.get('/orders'), 401);
      assert.deepEqual(
        (await drain()).filter(({ type }) => type !== 'me.updated'),
        [],
      );
    },
  );

  await context.test('wrong passwords and codes sent are counted across both', async () => {
    const {
      profile: { email },
      password,
    } = await createPerson();
    const post = (turn, ...request) => onEither(createClient(), turn).attempt.post(...request);

    for (let turn = 0; turn < LIMITS.wrongSecrets; turn += 1) {
      await assertRefused(
        post(turn, '/auth/sign-in', { email, password: 'not the password' }),
        422,
      );
    }
    for (let turn = 0; turn < LIMITS.codesPerHour; turn += 1) {
      assert.equal((await post(turn, '/auth/codes', { email })).status, 200);
    }
    for (const turn of [0, 1]) {
      await assertRefused(post(turn, '/auth/sign-in', { email, password }), 429);
      await assertRefused(post(turn, '/auth/codes', { email }), 429);
    }
  });

  await context.test('a sale sent to both at once is made once', async () => {
    const { cashier, lines } = await openCounter();
    const sale = saleOf(lines);
    await Promise.all([0, 1, 2, 3].map(turn => onEither(cashier, turn).post('/sales', sale)));

    assert.equal((await cashier.get('/sales')).items.length, 1);
  });

  await context.test('each job runs once', async () => {
    const { admin } = await openCounter();
    const emails = Array.from({ length: 8 }, (_, turn) => `invited-${turn}@example.test`);
    for (const [turn, email] of emails.entries()) {
      await onEither(admin, turn).post('/invites', { email, role: 'cashier' });
    }
    await eventually(
      async () =>
        !(await queryRow(
          sql`SELECT id FROM pgboss.job WHERE name = 'mail-invite' AND state <> 'completed'`,
        )),
    );

    const recipients = testServer.mailbox.messages.map(({ to }) => to);
    assert.deepEqual(recipients.filter(to => emails.includes(to)).sort(), emails);
  });
});

test('of orders sent at once to two pharmacies and two servers, only those within the limit open', async context => {
  const counters = [await openCounter(), await openCounter()];
  const customer = await createPerson({ language: 'fr', homeBranchId: counters[0].branch.id });
  const clients = [customer, (await startProcess(context)).reach(customer)];
  await storeOrders(customer, counters[0], LIMITS.openOrders - 1, index => ({
    status: 'submitted',
    submittedAt: new Date(),
    number: 1000 + index,
  }));
  const drafts = await Promise.all(
    [...counters, ...counters].map(counter => draftOrder(customer, counter, counter.lines)),
  );
  const submit = ({ id }, index = 0) => clients[index % 2].attempt.post(`/orders/${id}/submit`);

  const replies = await Promise.all(drafts.map(submit));
  assert.deepEqual(statusesOf(replies), [200, 422, 422, 422]);
  const sent = replies.find(({ status }) => status === 200).body;
  const waiting = drafts.find(({ id }) => id !== sent.id);
  const refusal = await assertRefused(submit(waiting), 422, 'quotas.openOrders');
  assert.match(refusal.message, /100 commandes en cours/);
  assert.equal((await assertRefused(submit(sent), 409)).orderStatus, 'submitted');

  await customer.post(`/orders/${sent.id}/cancel`, {});
  assert.equal((await submit(waiting)).status, 200);
});
