import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTransaction } from '../../src/db/connection.js';
import { Recall } from '../../src/db/models/index.js';
import { tellTheRest } from '../../src/features/care/recalls/tellCustomers.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { recall } from '../support/stock.js';
import { mailTo } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const recallWithCustomers = async count => {
  const pharmacy = await createPharmacy();
  const { id } = await recall(
    pharmacy.pharmacist,
    await createBatch(pharmacy, await createProduct(pharmacy)),
  );
  const people = await Promise.all(Array.from({ length: count }, () => createPerson()));
  const holders = people.map(({ profileId }) => ({ profileId, branchId: pharmacy.branch.id }));
  return {
    emails: people.map(({ profile }) => profile.email),
    tell: async () => tellTheRest(await Recall.findByPk(id), holders),
  };
};

test('a chain’s recall does not keep another pharmacy’s customer waiting, and mails each once', async () => {
  const [chain, kiosk] = [await recallWithCustomers(21), await recallWithCustomers(1)];

  await inTransaction(async () => {
    await chain.tell();
    await kiosk.tell();
  });
  await Promise.all([...chain.emails, ...kiosk.emails].map(mailTo));

  const inOrder = server.mailbox.messages.map(mail => mail.to).toReversed();
  assert.equal(inOrder.length, 22);
  assert.ok(inOrder.indexOf(kiosk.emails[0]) <= 10);
});
