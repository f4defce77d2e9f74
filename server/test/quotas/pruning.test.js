import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { DAY_MS } from '@ambervial/domain/time';
import { inTransaction } from '../../src/db/connection.js';
import * as models from '../../src/db/models/index.js';
import { prune } from '../../src/jobs/prune.js';
import { draftOrder, prescriptionForm } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { openCounter } from '../support/sales.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const { Attempt, Invite, LinkCode, Notice, Order, PrescriptionPhoto } = models;
const { ProductImport, Recall, Repricing, Session, SignInCode } = models;

withServer();

const daysAgo = days => Date.now() - days * DAY_MS;

/** Stores rows that differ from `common()` as given, and checks which of them the job leaves. */
const assertPrunes = async (job, model, common, { goes, stays }) => {
  const rows = await model.bulkCreate([...goes, ...stays].map(row => ({ ...common(), ...row })));
  await runJob(job);
  const left = await Promise.all(rows.map(row => model.count({ where: row.where() })));
  assert.deepEqual(left, [...goes.map(() => 0), ...stays.map(() => 1)], model.name);
};

test('pruning goes on until every batch is done', async () => {
  await Attempt.bulkCreate([1, 2, 3, 4, 5, 6].map(points => ({ key: `batch:${points}`, points })));
  await prune(Attempt, { points: [1, 2, 3, 4, 5] }, { batchSize: 2 });
  assert.deepEqual(
    (await Attempt.findAll()).map(({ key }) => key),
    ['batch:6'],
  );
});

test('an old draft goes with its photos, unless it is being changed at that moment', async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];
  const left = await draftOrder(customer, counter, counter.lines);
  const resumed = await draftOrder(customer, counter, counter.lines);
  await customer.post(`/orders/${left.id}/prescriptions`, await prescriptionForm());
  await Order.update({ statusAt: daysAgo(31) }, { where: { id: [left.id, resumed.id] } });

  const draft = new EventEmitter();
  const pruned = once(draft, 'changed').then(() => runJob('forget-unsent-orders'));
  await inTransaction(async () => {
    await Order.update({ statusAt: new Date() }, { where: { id: resumed.id } });
    draft.emit('changed');
    await pruned;
  });

  assert.deepEqual(
    (await customer.get('/orders')).items.map(({ id }) => id),
    [resumed.id],
  );
  assert.equal(await PrescriptionPhoto.count(), 0);
});

test('sessions, codes and counts of tries go once they have expired', async () => {
  const [{ profileId }, other] = [await createPerson(), await createPerson()];
  const job = 'forget-expired-sign-ins';
  const byExpiry = field => ({
    goes: [{ [field]: daysAgo(1) }],
    stays: [{ [field]: daysAgo(-1) }],
  });
  const code = () => ({
    emailHash: randomBytes(32),
    codeHash: randomBytes(32),
    triesLeft: 5,
    otherTriesLeft: 5,
  });

  await assertPrunes(
    job,
    Session,
    () => ({ profileId, tokenHash: randomBytes(32) }),
    byExpiry('expiresAt'),
  );
  await assertPrunes(job, SignInCode, code, byExpiry('expiresAt'));
  await assertPrunes(job, Attempt, () => ({ key: randomUUID() }), byExpiry('expire'));
  await assertPrunes('forget-expired-link-codes', LinkCode, code, {
    goes: [{ profileId, expiresAt: daysAgo(1) }],
    stays: [{ profileId: other.profileId, expiresAt: daysAgo(-1) }],
  });
});

test('lapsed invites, old imports and previews of prices go, and applied prices stay', async () => {
  const { tenant, admin } = await openCounter();
  const [tenantId, { membershipId }] = [tenant.id, admin];
  const invite = () => ({
    tenantId,
    inviterId: membershipId,
    role: 'cashier',
    email: `${randomUUID()}@example.test`,
  });
  const upload = () => ({ tenantId, membershipId, fileName: 'a.csv', choices: {}, status: 'done' });
  const counts = { lineCount: 0, belowCost: 0, withoutCost: 0 };
  const repricing = () => ({ tenantId, membershipId, method: 'raise', percent: 5, ...counts });

  await assertPrunes('forget-lapsed-invites', Invite, invite, {
    goes: [{ expiresAt: daysAgo(31) }],
    stays: [{ expiresAt: daysAgo(29) }],
  });
  await assertPrunes('forget-old-imports', ProductImport, upload, {
    goes: [{ at: daysAgo(91) }, { at: daysAgo(2), status: 'planned' }],
    stays: [{ at: daysAgo(89) }, { at: daysAgo(0.5), status: 'planned' }],
  });
  await assertPrunes('forget-old-price-previews', Repricing, repricing, {
    goes: [{ at: daysAgo(2) }],
    stays: [{ at: daysAgo(0.5) }, { at: daysAgo(400), status: 'applied' }],
  });
});

test('spent notices about stock go, while open ones and those of a recall stay', async () => {
  const [{ branch, product, pharmacist }, { profileId }] = [
    await openCounter(),
    await createPerson(),
  ];
  const productId = product.id;
  await pharmacist.post('/recalls', { productId, batchNo: 'R1', reason: 'Mislabelled' });
  const { id: recallId } = await Recall.findOne({ where: { productId } });
  const notice = () => ({
    profileId,
    productId,
    branchId: branch.id,
    kind: 'back_in_stock',
    at: daysAgo(400),
  });

  await assertPrunes('forget-spent-notices', Notice, notice, {
    goes: [{ dismissedAt: daysAgo(91) }, { kind: 'owing_in_stock', outdated: true }],
    stays: [
      { readAt: daysAgo(399) },
      { dismissedAt: daysAgo(89) },
      { outdated: true, at: daysAgo(89) },
      { kind: 'recall', recallId, dismissedAt: daysAgo(399) },
    ],
  });
});
