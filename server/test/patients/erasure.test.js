import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ambervial/domain/time';
import { Tenant } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { accountOf, openAccount } from '../support/credit.js';
import { createLongtimePatient } from '../support/longtimePatient.js';
import { placeOrder } from '../support/orders.js';
import { linkByCode } from '../support/patientLinks.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
import { openCabinet } from '../support/register.js';
import { stockTablets } from '../support/repeats.js';
import { units } from '../support/sales.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const erase = (client, { id }, password) => client.post(`/patients/${id}/erasure`, { password });

const tablesThatReferencePatients = () =>
  queryRows(
    sql`SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'patients'::regclass`,
  );

test('a walk-in’s export is whole, and after erasure no table holds them while the sales stay', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  const details = { fullName: 'Ingrid Vasquez', phone: '+256 772 314159' };
  const patient = await createLongtimePatient(pharmacy, details);
  const product = await createStockedProduct(pharmacy, { name: 'Zinc', price: '1' });
  const account = accountOf({ ...pharmacy, product }, patient);
  await account.owe(5);
  await account.repay('5', { reference: details.phone, note: details.fullName });
  const totals = async () => (await admin.get('/sales')).items.map(({ total }) => total);
  const [held, before] = [await tablesThatHold([patient.id]), await totals()];
  assert.deepEqual(
    (await tablesThatReferencePatients()).filter(({ name }) => !held.includes(name)),
    // Only someone with an account can share.
    [{ name: 'consents' }],
  );

  const file = await admin.get(`/patients/${patient.id}/data`);
  assert.deepEqual([file.phone, file.allergies], [details.phone, ['Penicillin']]);
  assert.deepEqual(
    Object.keys(file).filter(name => file[name]?.length === 0),
    ['prescriptionPhotos', 'controlledRegister'],
  );

  await assertRefused(erase(admin.attempt, patient, 'not it'), 422);
  await erase(admin, patient, admin.password);
  assert.deepEqual(await tablesThatHold(['Vasquez', '772 314159', '772314159']), []);
  assert.deepEqual(await totals(), before);
  assert.equal((await admin.get(`/orders/${patient.waiting.id}`)).status, 'cancelled');
  await assertRefused(admin.attempt.get(`/patients/${patient.id}`), 404, 'patients.notFound');
});

test('a linked record is its owner’s to erase, also once the pharmacy has closed, and only the register keeps the name', async () => {
  const cabinet = await openCabinet();
  const { admin, pharmacist, patient } = cabinet;
  const person = await createPerson();
  await pharmacist.patch(`/patients/${patient.id}`, { fullName: 'Tobias Wrenfield' });
  await cabinet.supply(14);
  await linkByCode(cabinet, patient, person);
  await assertRefused(erase(admin.attempt, patient, admin.password), 409, 'patients.erasedByOwner');

  await admin.post('/tenant/closure', { password: admin.password });
  const [record] = (await person.get('/me/data')).patientRecords;
  assert.deepEqual([record.prescriptions.length, record.controlledRegister.length], [1, 1]);
  assert.equal((await person.get('/me/prescriptions')).items[0].branchId, null);

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  assert.deepEqual(await tablesThatHold(['Wrenfield']), ['register_entries']);
});

test('a closed pharmacy’s walk-ins are erased after 90 days, and no other record is', async () => {
  const [pharmacy, open, person] = [
    await createPharmacy(),
    await createPharmacy(),
    await createPerson(),
  ];
  const { admin, tenant } = pharmacy;
  await createLongtimePatient(pharmacy, { fullName: 'Odile Marchetti', phone: '+256 772 271828' });
  await createLinkedPatient(pharmacy, person);
  await createPatient(open);
  await admin.post('/tenant/closure', { password: admin.password });
  const holdersAfter = async days => {
    await Tenant.update(
      { closedAt: new Date(Date.now() - days * DAY_MS) },
      { where: { id: tenant.id } },
    );
    await runJob('erase-closed-records');
    return tablesThatHold(['Marchetti']);
  };

  assert.ok((await holdersAfter(89)).includes('patients'));
  assert.deepEqual(await holdersAfter(91), []);
  assert.equal((await person.get('/me/patient-links')).items.length, 1);
  assert.equal((await open.pharmacist.get('/patients')).items.length, 1);
});

test('an open debt keeps no name once its pharmacy has been closed for 90 days', async () => {
  const closing = await openAccount({ fullName: 'Ilse Vandermolen' });
  for (const shop of [closing, await openAccount({ fullName: 'Tom Brackenridge' })]) {
    await shop.owe(5);
    await shop.admin.post(`/patients/${shop.patient.id}/erasure`, {
      password: shop.admin.password,
    });
  }
  const closedAt = new Date(Date.now() - 91 * DAY_MS);
  await Tenant.update({ closedAt }, { where: { id: closing.tenant.id } });
  await runJob('erase-closed-records');

  assert.deepEqual(await tablesThatHold(['Vandermolen']), []);
  assert.deepEqual(await tablesThatHold(['Brackenridge']), ['erased_debtors']);
});

const ERASURES_OF_A_RECIPIENT = {
  'their record': async ({ pharmacy, order }) => {
    const child = await createPatient(pharmacy);
    await pharmacy.pharmacist.put(`/orders/${order.id}/patient`, { patientId: child.id });
    await erase(pharmacy.admin, child, pharmacy.admin.password);
  },
  'the account that sent it': async ({ mother }) => {
    await mother.post('/me/deletion-request', { password: mother.password });
    await runJob('erase-accounts');
  },
};

for (const [what, eraseIt] of Object.entries(ERASURES_OF_A_RECIPIENT)) {
  test(`the name of whom an order is for goes with ${what}`, async () => {
    const [pharmacy, mother] = [await createPharmacy(), await createPerson()];
    const order = await placeOrder(mother, pharmacy, [units(await stockTablets(pharmacy))], {
      recipient: 'other',
      recipientName: 'Mateo Quillfeather',
      recipientDob: '2019-05-30',
    });
    assert.deepEqual(await tablesThatHold(['Quillfeather']), ['orders']);

    await eraseIt({ pharmacy, mother, order });
    assert.deepEqual(await tablesThatHold(['Quillfeather', '2019-05-30']), []);
  });
}

test('a linked person’s download has the reasons for which alerts were overridden', async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const details = { fullName: 'Noor Haddad', phone: '+256 772 161803' };
  await linkByCode(pharmacy, await createLongtimePatient(pharmacy, details), person);

  const [{ kind, reason }] = (await person.get('/me/data')).patientRecords[0].overriddenAlerts;
  assert.deepEqual([kind, reason], ['allergy', 'Noor Haddad, +256 772 161803']);
});
