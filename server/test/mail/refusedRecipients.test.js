import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { openCounter, sell } from '../support/sales.js';
import { repeat, visitorAs } from '../support/signingIn.js';
import { listenAs } from '../support/sockets.js';
import { eventually, mailTo, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const testServer = withServer();

const refusedEmail = (reply = '550 5.1.1 No such user') => {
  const email = `relay.sender.${randomUUID()}@example.test`;
  testServer.mailbox.refusals.set(email, reply.replace('<>', `<${email}>`));
  return email;
};

test('whoever asks for a code at a refused address is told to check it, each time', async () => {
  const email = refusedEmail();
  const { askForCode } = visitorAs(email);

  const refusals = await repeat(6, () => assertRefused(askForCode(), 422, 'auth.emailRefused'));
  assert.match(refusals[5].fields.email, /Check its spelling/);
  testServer.mailbox.refusals.delete(email);
  assert.equal((await askForCode()).status, 200);
});

for (const [reply, status] of [
  ['550 Mailbox unavailable', 422],
  ['550 5.1.1 <>: Recipient address rejected: User unknown in relay recipient table', 422],
  ['553 5.1.3 Not a valid address', 422],
  ['450 4.2.0 Greylisted', 503],
  ['552 5.2.2 Mailbox full', 503],
  ['550 5.7.1 Client host blocked', 503],
  ['550 Relay not permitted', 503],
  ['550 5.1.0 Sender address rejected', 503],
  ['550 5.4.5 Daily sending quota exceeded', 503],
]) {
  test(`“${reply}” is ${status === 422 ? 'final' : 'worth trying again'}`, async () => {
    await assertRefused(visitorAs(refusedEmail(reply)).askForCode(), status);
  });
}

test('an invite to a refused address is not tried again, and the admin sees it', async () => {
  const { admin } = await createPharmacy();
  const email = refusedEmail();
  const isShownRefused = async () => (await admin.get('/invites')).items[0].mailRefused;
  const { next } = await listenAs(admin);
  const { id } = await admin.post('/invites', { email, role: 'cashier' });

  await runJob('mail-invite', { inviteId: id, language: 'en' });
  await repeat(2, () => next('staff.updated'));
  assert.equal(await isShownRefused(), true);

  testServer.mailbox.refusals.delete(email);
  await admin.post('/invites', { email, role: 'cashier' });
  await mailTo(email);
  assert.equal(await isShownRefused(), false);
});

test('news of an order is dropped for a refused address, and kept for one that is put off', async () => {
  const counter = await openCounter();
  const mailNewsTo = async email => {
    const { id, version } = await readyOrder(await createPerson({ email }), counter, counter.lines);
    await runJob('mail-order-news', { orderId: id, version });
  };

  await assert.doesNotReject(mailNewsTo(refusedEmail()));
  await assert.rejects(mailNewsTo(refusedEmail('450 Later')), { code: 'errors.mailDown' });
});

test('a recall mails the others, shows staff whose address was refused, and leaves it at that', async () => {
  const counter = await openCounter();
  const email = refusedEmail();
  for (const details of [{ fullName: 'Ada', email }, { fullName: 'Ben' }]) {
    const order = await readyOrder(await createPerson(details), counter, counter.lines);
    await sell(counter.cashier, undefined, { orderId: order.id });
  }
  const lot = { productId: counter.product.id, batchNo: 'A1' };
  const { id } = await counter.admin.post('/recalls', { ...lot, reason: 'Wrong label' });

  const customers = await eventually(async () => {
    const { items } = await counter.admin.get(`/recalls/${id}/customers`);
    return items.every(({ mailedAt, mailRefused }) => mailedAt || mailRefused) && items;
  });
  assert.deepEqual(
    customers.map(({ name, mailedAt, mailRefused }) => [name, Boolean(mailedAt), mailRefused]),
    [
      ['Ada', false, true],
      ['Ben', true, false],
    ],
  );
  testServer.mailbox.refusals.set(email, '450 Asked a second time');
  await assert.doesNotReject(runJob('mail-recall', { recallId: id }));
});
