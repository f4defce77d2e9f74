import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Patient } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { draftOrder, placeOrder, prescriptionForm, shareSnapshot } from '../support/orders.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { handOver, paperOf } from '../support/prescriptions.js';
import {
  labelled,
  medicinesOf,
  offersOf,
  ownItem,
  review,
  stockTablets,
  submit,
} from '../support/repeats.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const FOR_ME = { recipient: 'self' };
const CHILD = { fullName: 'Mateo Cruz', dob: '2019-05-30' };
const FOR_CHILD = { recipient: 'other', recipientName: CHILD.fullName, recipientDob: CHILD.dob };

const openShop = async (productDetails, personDetails) => {
  const pharmacy = await createPharmacy();
  const customer = await createPerson(personDetails);
  const product = await stockTablets(pharmacy, productDetails);
  const lines = [units(product)];
  return {
    ...pharmacy,
    customer,
    product,
    lines,
    place: details => placeOrder(customer, pharmacy, lines, details),
  };
};

const choose = (client, order, { id }) =>
  client.put(`/orders/${order.id}/patient`, { patientId: id });

const file = (client, order, paper) =>
  client.post(`/orders/${order.id}/filed-prescriptions`, paper);

test('only an order sent “for me” links a record: one of its own, never a namesake’s', async () => {
  const shop = await openShop();
  const { profile } = shop.customer;
  const linked = () => Patient.findAll({ where: { profileId: profile.id } });
  const namesake = await createPatient(shop, { fullName: profile.fullName });
  await shop.place();
  await shop.place(FOR_CHILD);
  const unphotographed = await draftOrder(shop.customer, shop, shop.lines, FOR_ME);
  await assertRefused(submit(shop.customer.attempt, unphotographed), 422);
  assert.deepEqual(await linked(), []);

  const orders = await Promise.all([shop.place(FOR_ME), shop.place(FOR_ME)]);
  const [record, ...others] = await linked();
  assert.deepEqual(others, []);
  assert.notEqual(record.id, namesake.id);
  for (const { id } of orders) {
    assert.equal((await shop.pharmacist.get(`/orders/${id}`)).patientId, record.id);
  }
});

test('an order for someone else needs their name and a birth date that has come', async () => {
  const shop = await openShop({ rxRequired: false });
  for (const [slip, code] of [
    [{ recipientName: '' }, 'repeats.refusal.recipientName'],
    [{ recipientDob: null }, 'repeats.refusal.recipientDob'],
    [{ recipientDob: '2099-01-01' }, 'patients.bornLater'],
  ]) {
    const draft = await draftOrder(shop.customer, shop, shop.lines, { ...FOR_CHILD, ...slip });
    await assertRefused(submit(shop.customer.attempt, draft), 422, code);
  }
});

test('a mother’s order for her child uses the child’s record, allergies and history, and tops up nothing of hers', async () => {
  const shop = await openShop(
    { name: 'Amoxicillin', strength: '250 mg' },
    { allergies: 'Amoxicillin' },
  );
  const { customer: mother, pharmacist, product } = shop;
  const hers = await createLinkedPatient(shop, mother);
  const child = await createPatient(shop, { ...CHILD, allergies: [] });
  await addMedicine(mother, { productId: product.id, stockCount: 3 });
  const draft = await draftOrder(mother, shop, shop.lines, FOR_CHILD);
  await mother.post(`/orders/${draft.id}/prescriptions`, await prescriptionForm());
  await shareSnapshot(mother, draft);
  const order = await submit(mother, draft);
  assert.equal(order.snapshotSharedAt, null);
  await assert.rejects(shareSnapshot(mother, order));

  await assertRefused(review(pharmacist.attempt, order), 422, 'repeats.refusal.recordNeeded');
  await assertRefused(
    choose(pharmacist.attempt, order, hers),
    422,
    'repeats.refusal.customersOwnRecord',
  );
  await choose(pharmacist, order, child);
  await review(pharmacist, order);
  await handOver(shop.cashier, order);

  const visitsOf = async ({ id }) => (await pharmacist.get(`/patients/${id}/history`)).items.length;
  assert.deepEqual([await visitsOf(child), await visitsOf(hers)], [1, 0]);
  assert.equal((await pharmacist.get(`/patients/${child.id}`)).usesApp, false);
  assert.equal((await medicinesOf(mother))[0].stockCount, 3);
  assert.deepEqual([(await mother.get('/supplies')).items, await offersOf(mother)], [[], []]);
});

test('a wrong record is put right until a line is approved', async () => {
  const shop = await openShop();
  const { customer, pharmacist, product } = shop;
  const lines = [units(product), units(await stockTablets(shop, { name: 'Metformin' }))];
  const order = await placeOrder(customer, shop, lines, FOR_ME);
  const child = await createPatient(shop, CHILD);
  await file(pharmacist, order, paperOf(shop, [labelled(product)]));

  assert.equal((await choose(pharmacist, order, child)).lines[0].prescriptionItemId, null);
  await review(pharmacist, order);
  await choose(pharmacist, order, child);
  await assertRefused(
    choose(pharmacist.attempt, order, await createPatient(shop)),
    409,
    'repeats.refusal.recordSettled',
  );
});

test('review files the paper and its photo once, and the approved line draws on it', async () => {
  const shop = await openShop();
  const { customer, pharmacist } = shop;
  const order = await shop.place(FOR_ME);
  const paper = paperOf(shop, [labelled(shop.product, { repeats: 2 })]);
  const [{ patientId }] = await Promise.all([1, 2].map(() => file(pharmacist, order, paper)));
  await review(pharmacist, order);

  const { items } = await pharmacist.get(`/patients/${patientId}/prescriptions`);
  assert.deepEqual(
    items.map(filed => [filed.id, filed.photos.length]),
    [[paper.id, 1]],
  );
  const { unitsLeft, repeatsLeft } = await ownItem(customer);
  assert.deepEqual([unitsLeft, repeatsLeft], [56, 2]);
});

test('a paper is not filed without a record, or without a medicine of the order', async () => {
  const shop = await openShop();
  const paper = paperOf(shop, [labelled(await stockTablets(shop, { name: 'Metformin' }))]);
  const { attempt } = shop.pharmacist;

  await assertRefused(
    file(attempt, await shop.place(), paper),
    422,
    'repeats.refusal.recordNeeded',
  );
  await assertRefused(
    file(attempt, await shop.place(FOR_ME), paper),
    422,
    'repeats.refusal.nothingOrdered',
  );
  assert.deepEqual((await shop.customer.get('/me/prescriptions')).items, []);
});

test('a pharmacist supplies a photographed order from its own patient’s file, and no other', async () => {
  const shop = await openShop();
  const { pharmacist } = shop;
  const child = await createPatient(shop, CHILD);
  const {
    items: [{ id: prescriptionItemId }],
  } = await pharmacist.post(
    `/patients/${child.id}/prescriptions`,
    paperOf(shop, [labelled(shop.product)]),
  );
  await assertRefused(
    review(pharmacist.attempt, await shop.place(FOR_ME), { prescriptionItemId }),
    404,
  );

  const order = await shop.place(FOR_CHILD);
  await choose(pharmacist, order, child);
  await review(pharmacist, order, { prescriptionItemId });
  assert.equal(
    (await pharmacist.get(`/patients/${child.id}/prescriptions`)).items[0].status,
    'used_up',
  );
});
