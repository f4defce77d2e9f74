import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { DAY_MS } from '@ambervial/domain/time';
import { sequelize } from '../../src/db/connection.js';
import { Order, Profile } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { downloadData } from '../../src/features/privacy/download/downloadData.js';
import { assertRefused, createClient } from '../support/client.js';
import { createLongtimeCustomer } from '../support/longtimeCustomer.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

// Worked out from rows that the download does hold.
const DERIVED_TABLES = ['measurement_days'];

const requestDeletion = person =>
  person.post('/me/deletion-request', { password: person.password });

const tablesThatReferenceProfiles = async () => {
  const rows = await queryRows(sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'profiles'::regclass`);
  return rows.map(({ name }) => name);
};

// The transaction tells the download's statements from those of jobs that run meanwhile.
const statementsOfDownload = person =>
  sequelize.transaction(async transaction => {
    const statements = [];
    sequelize.addHook('afterQuery', 'download', (options, query) => {
      if (options.transaction === transaction) {
        statements.push(query.sql.replaceAll('"', ''));
      }
    });
    await text((await downloadData(person)).content);
    sequelize.removeHook('afterQuery', 'download');
    return statements.join(' ');
  });

const books = () =>
  Promise.all(
    [
      sql`SELECT id, total, tax, cost FROM sales ORDER BY id`,
      sql`SELECT id, total FROM refunds ORDER BY id`,
      sql`SELECT * FROM daily_sales ORDER BY branch_id, date`,
      sql`SELECT * FROM stock_batches ORDER BY id`,
      sql`SELECT id, delta FROM stock_moves ORDER BY id`,
    ].map(queryRows),
  );

test('every table that references profiles is part of the download', async () => {
  const customer = await createLongtimeCustomer(await createPharmacy({ deliveryEnabled: true }));
  const selects = await statementsOfDownload(customer.profile);
  const missing = (await tablesThatReferenceProfiles()).filter(
    name => !new RegExp(`(FROM|JOIN) ${name}\\b`).test(selects),
  );
  assert.deepEqual(missing, DERIVED_TABLES);
});

test('the download holds a person’s rows from every feature, and no secrets, costs or other people', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const [customer, neighbour] = [
    await createLongtimeCustomer(pharmacy),
    await createLongtimeCustomer(pharmacy),
  ];
  const data = await customer.get('/me/data');

  assert.equal(data.profile[0].email, customer.profile.email);
  assert.deepEqual(
    Object.keys(data).filter(name => data[name].length === 0),
    ['memberships'],
  );
  assert.doesNotMatch(
    JSON.stringify(data),
    new RegExp(`Hash"|"cost|${neighbour.profileId}|${neighbour.profile.email}`),
  );
});

test('after a deletion no table holds the person, while revenue and stock are unchanged', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const [customer, neighbour] = [
    await createLongtimeCustomer(pharmacy),
    await createLongtimeCustomer(pharmacy),
  ];
  const { id, fullName, email, phone } = customer.profile;
  const traces = () => tablesThatHold([id, fullName, email, phone]);
  const whatMustStay = async () => [
    await books(),
    { ...(await neighbour.get('/me/data')), exportedAt: null },
  ];

  const [held, before] = [await traces(), await whatMustStay()];
  assert.deepEqual(
    (await tablesThatReferenceProfiles()).filter(name => !held.includes(name)),
    ['memberships'],
  );

  await requestDeletion(customer);
  await Promise.all([runJob('erase-accounts'), runJob('erase-accounts')]);
  await runJob('erase-accounts');

  assert.deepEqual(await traces(), []);
  assert.deepEqual(
    await queryRows(
      sql`SELECT id FROM orders WHERE profile_id IS NULL AND delivery_lat IS NOT NULL`,
    ),
    [],
  );
  assert.deepEqual(await whatMustStay(), before);
});

test('a request needs the password, signs out for good and cancels only undispatched orders', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const customer = await createPerson();
  const { profile, password } = customer;
  const lines = [units(await createStockedProduct(pharmacy))];
  const waiting = await readyOrder(customer, pharmacy, lines);
  const sent = await readyOrder(customer, pharmacy, lines, deliveryNear(pharmacy));
  await pharmacy.cashier.post(`/orders/${sent.id}/dispatch`);

  await assertRefused(customer.attempt.post('/me/deletion-request', { password: 'not it' }), 422);
  await requestDeletion(customer);
  await assertRefused(customer.attempt.get('/me'), 401);
  await assertRefused(
    createClient().attempt.post('/auth/sign-in', { email: profile.email, password }),
    422,
    'auth.beingDeleted',
  );
  assert.equal((await Order.findByPk(waiting.id)).status, 'cancelled');

  await runJob('erase-accounts');
  assert.equal((await Order.findByPk(sent.id)).deliveryNote, sent.deliveryNote);

  await profile.update({ deletionRequestedAt: Date.now() - 0.9 * DAY_MS });
  await runJob('erase-accounts');
  assert.equal(await Profile.findByPk(profile.id), null);
  const payments = [{ method: 'cash', amount: sent.total }];
  assert.equal(
    (await pharmacy.cashier.post(`/orders/${sent.id}/deliver`, { payments })).status,
    'completed',
  );
});

test('staff who rename and delete themselves keep their name on what they did', async () => {
  const pharmacy = await createPharmacy();
  const { admin, cashier } = pharmacy;
  const sale = await sell(cashier, [units(await createStockedProduct(pharmacy))]);
  const reactivate = () =>
    admin.attempt.patch(`/memberships/${cashier.membershipId}`, { active: true });

  await cashier.patch('/me', { fullName: 'Nobody' });
  await requestDeletion(cashier);
  await assertRefused(reactivate(), 409, 'admin.accountGone');
  await runJob('erase-accounts');
  await assertRefused(reactivate(), 409, 'admin.accountGone');

  assert.deepEqual(await tablesThatHold([cashier.profileId, cashier.profile.email]), []);
  assert.equal((await admin.get(`/sales/${sale.id}`)).cashierName, 'Sam the cashier');
});
