import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LinkCode } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { placeOrder } from '../support/orders.js';
import { enterCode, linkByCode, linkCodeOf } from '../support/patientLinks.js';
import { createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { dispense, drawOf, handOver, openDispensary } from '../support/prescriptions.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const idsAt = async (client, path) => (await client.get(path)).items.map(({ id }) => id);

const assertWrong = attempt => assertRefused(attempt, 422, 'patients.wrongLinkCode');

test('a code links one record, however it is spaced and however often it is sent', async () => {
  const pharmacy = await createPharmacy();
  const { attempt } = pharmacy.pharmacist;
  const person = await createPerson({ language: 'fr' });
  const records = [await createPatient(pharmacy), await createPatient(pharmacy)];
  const code = (await linkCodeOf(person)).replace(/\d{3}/g, '$& ');

  const replies = await Promise.all(records.map(record => enterCode(attempt, record, code)));
  const [linked] = records.filter((_, index) => replies[index].status < 300);
  assert.deepEqual(await idsAt(person, '/me/patient-links'), [linked.id]);

  const again = await enterCode(pharmacy.pharmacist, linked, code);
  assert.deepEqual([again.profileId, again.language, again.version], [person.profile.id, 'fr', 2]);
  assert.equal(again.account.name, person.profile.fullName);
  assert.deepEqual(
    again.account,
    (await pharmacy.pharmacist.get(`/patients/${linked.id}`)).account,
  );

  await pharmacy.pharmacist.delete(`/patients/${linked.id}/link`);
  await assertWrong(enterCode(attempt, linked, code));
});

test('a code ends with its time or with the next one, and guesses run out', async () => {
  const pharmacy = await createPharmacy();
  const [person, patient] = [await createPerson(), await createPatient(pharmacy)];
  const enter = code => enterCode(pharmacy.pharmacist.attempt, patient, code);
  const [first, second] = [await linkCodeOf(person), await linkCodeOf(person)];

  await assertWrong(enter(first));
  await LinkCode.update({ expiresAt: new Date() }, { where: { profileId: person.profile.id } });
  await assertWrong(enter(second));

  await Promise.all(Array.from({ length: 8 }, () => assertWrong(enter('000000000'))));
  await assertRefused(enter(await linkCodeOf(person)), 429, 'patients.tooManyLinkCodes');
});

test('a link that is refused keeps its code, and says what to do', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  const person = await createPerson({ fullName: 'Sam OConnor', dob: '1949-03-03' });
  const father = await createPatient(pharmacy);
  const son = await createPatient(pharmacy, { dob: '1980-01-01' });
  const code = await linkCodeOf(person);

  const careful = { onlyIfAlike: true };
  await assertRefused(
    enterCode(pharmacist.attempt, son, code, careful),
    409,
    'patients.accountDiffers',
  );
  await enterCode(pharmacist, father, code, careful);

  await assertRefused(
    enterCode(pharmacist.attempt, son, await linkCodeOf(person)),
    409,
    'patients.accountHasRecord',
  );
  await assertRefused(
    enterCode(pharmacist.attempt, father, await linkCodeOf(await createPerson())),
    409,
    'patients.linkedToAnother',
  );
});

for (const [who, unlink] of Object.entries({
  'the pharmacist': ({ pharmacist, patient }) => pharmacist.delete(`/patients/${patient.id}/link`),
  'the person': ({ patient }, person) => person.delete(`/me/patient-links/${patient.id}`),
})) {
  test(`once ${who} ends a link, the account holds nothing of the record`, async () => {
    const dispensary = await openDispensary();
    const { pharmacist, patient, product, item } = dispensary;
    const person = await createPerson();
    const order = await dispense(pharmacist, patient, [drawOf(item)]);
    await linkByCode(dispensary, patient, person);
    await handOver(pharmacist, order);
    const thread = await person.post('/threads', { orderId: order.id });
    await pharmacist.post(`/threads/${thread.id}/messages`, { body: 'Take Amlodipine with water' });
    await recall(pharmacist, { productId: product.id, batchNo: 'A1' });
    assert.deepEqual(await idsAt(person, '/orders'), [order.id]);

    await unlink(dispensary, person);
    await assertRefused(person.attempt.get(`/orders/${order.id}`), 404);
    assert.doesNotMatch(
      JSON.stringify(await person.get('/me/data')),
      new RegExp(`Amlodipine|Connor|${order.id}|${product.id}`),
    );
    assert.equal((await idsAt(pharmacist, `/patients/${patient.id}/history`)).length, 1);
  });
}

test('a merge shows the account what was dispensed on the other record', async () => {
  const dispensary = await openDispensary();
  const { pharmacist, patient, item } = dispensary;
  const [person, own] = [await createPerson(), await createPatient(dispensary)];
  const order = await dispense(pharmacist, patient, [drawOf(item)]);
  await linkByCode(dispensary, own, person);

  await pharmacist.post(`/patients/${patient.id}/merges`, { duplicateId: own.id });
  assert.deepEqual(await idsAt(person, '/orders'), [order.id]);
});

test('unlinking a wrong account cancels what it ordered on the patient’s prescription', async () => {
  const dispensary = await openDispensary();
  const { pharmacist, patient, product, item } = dispensary;
  const stranger = await createPerson();
  await linkByCode(dispensary, patient, stranger);
  const { id } = await placeOrder(stranger, dispensary, [
    { productId: product.id, qty: 1, prescriptionItemId: item.id },
  ]);

  await pharmacist.delete(`/patients/${patient.id}/link`);
  const order = await stranger.get(`/orders/${id}`);
  assert.equal(order.status, 'cancelled');
  assert.doesNotMatch(JSON.stringify(order), /Connor|Sesay|in the morning/);
});

test('a record names its account and says if that looks like someone else’s, but not to a cashier', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist, admin, cashier } = pharmacy;
  const patient = await createPatient(pharmacy);
  const accountFor = async client => (await client.get(`/patients/${patient.id}`)).account;
  assert.equal(await accountFor(pharmacist), null);

  await linkByCode(pharmacy, patient, await createPerson({ fullName: 'Ruth Adeyemi' }));
  assert.deepEqual(await accountFor(admin), { name: 'Ruth Adeyemi', differs: true });
  assert.equal(await accountFor(cashier), undefined);

  await pharmacist.patch(`/patients/${patient.id}`, { fullName: 'Adeyemi, Ruth', dob: null });
  assert.equal((await accountFor(pharmacist)).differs, false);
});
