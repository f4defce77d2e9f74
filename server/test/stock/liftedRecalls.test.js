import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { levelOf, recall, secondBranch } from '../support/stock.js';
import { eventually, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const REASON = 'We typed the wrong lot number';

const lift = (client, { id }) => client.post(`/recalls/${id}/lift`, { reason: REASON });
const openKindsOf = async person =>
  (await person.get('/notices?open=true')).items.map(notice => notice.kind);
const mailsTo = ({ profile }) => server.mailbox.messages.filter(mail => mail.to === profile.email);
const allMailed = ({ profileId }) =>
  eventually(async () => {
    const notices = await queryRows(sql`SELECT * FROM notices WHERE profile_id = ${profileId}`);
    return notices.every(notice => notice.mailedAt);
  });

/** A pharmacy that sold 3 of a lot's 50 to an app `customer`. */
const supplyCustomer = async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const lot = await createBatch(pharmacy, product);
  const customer = await createPerson();
  const order = await readyOrder(customer, pharmacy, [units(product, 3)]);
  const sale = await sell(pharmacy.cashier, undefined, { orderId: order.id });
  return { ...pharmacy, product, lot, customer, sale };
};

test('lifting a recall frees what it held at every branch, and nothing that is in quarantine for another reason', async () => {
  const shop = await supplyCustomer();
  const { pharmacist, inventory, product, lot, sale } = shop;
  const other = await secondBranch(shop);
  await createBatch(other, product, { qty: 5 });
  await pharmacist.post(`/stock-batches/${lot.id}/quarantines`, { qty: 4, note: 'Damp' });
  const recalled = await recall(pharmacist, lot);
  await refund(pharmacist, sale, [units(product)]);
  await inventory.post(`/stock-batches/${lot.id}/adjustments`, { kind: 'sent_back', qty: 10 });
  await createBatch(other, product, { qty: 2 });

  await lift(pharmacist, recalled);

  const { onHand, sellable } = await levelOf(inventory, product);
  assert.deepEqual([onHand, sellable], [38, 33]);
  assert.equal((await levelOf(other.inventory, product)).sellable, 7);
});

test('those who were told hear that it is lifted, and why, and those who wait hear that it is back', async () => {
  const { pharmacist, branch, customer, lot } = await supplyCustomer();
  const recalled = await recall(pharmacist, lot);
  const waiting = await createPerson();
  await waiting.post('/stock-alerts', { branchId: branch.id, productId: lot.productId });
  await allMailed(customer);

  const { liftReason, notified } = await lift(pharmacist, recalled);
  await allMailed(customer);

  assert.deepEqual([liftReason, notified], [REASON, 1]);
  assert.deepEqual(await openKindsOf(customer), ['recall_lifted']);
  assert.deepEqual(await openKindsOf(waiting), ['back_in_stock']);
  assert.equal(mailsTo(customer).length, 2);
  assert.match(mailsTo(customer)[0].text, /lifted.*lot A1.*wrong lot number/s);
  assert.equal((await pharmacist.get(`/recalls/${recalled.id}/customers`)).items.length, 1);
});

test('a recall’s mail that is still waiting is not sent once the recall is lifted', async () => {
  const { pharmacist, customer, lot } = await supplyCustomer();
  const recalled = await recall(pharmacist, lot);
  await allMailed(customer);
  await lift(pharmacist, recalled);
  await allMailed(customer);

  await queryRows(
    sql`UPDATE notices SET mailed_at = NULL WHERE recall_id = ${recalled.id} AND kind = 'recall'`,
  );
  await runJob('mail-recall', { recallId: recalled.id });
  assert.equal(mailsTo(customer).length, 2);
});

test('a lift needs a reason, and of two at once only one counts', async () => {
  const { pharmacist, admin, customer, lot } = await supplyCustomer();
  const recalled = await recall(pharmacist, lot);
  await assertRefused(
    pharmacist.attempt.post(`/recalls/${recalled.id}/lift`, { reason: ' ' }),
    422,
  );

  const replies = await Promise.all([pharmacist, admin].map(by => lift(by.attempt, recalled)));

  const { items } = await admin.get('/audit-logs?topic=stock');
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  assert.equal(items.filter(({ action }) => action === 'recall.lifted').length, 1);
  assert.deepEqual(await openKindsOf(customer), ['recall_lifted']);
});

test('a lot can be recalled again, which also reaches those who got it in between', async () => {
  const shop = await supplyCustomer();
  const { pharmacist, product, customer, lot } = shop;
  const first = await recall(pharmacist, lot);
  await lift(pharmacist, first);
  const later = await createPerson();
  await sell(pharmacist, undefined, {
    orderId: (await readyOrder(later, shop, [units(product)])).id,
    scanned: [{ productId: product.id, batchNo: 'A1' }],
  });

  await recall(pharmacist, { productId: product.id, batchNo: 'a1' });

  assert.deepEqual(
    [await openKindsOf(customer), await openKindsOf(later)],
    [['recall'], ['recall']],
  );
  await assertRefused(lift(pharmacist.attempt, first), 409, 'recalls.alreadyLifted');
  assert.equal((await levelOf(pharmacist, product)).sellable, 0);
});
