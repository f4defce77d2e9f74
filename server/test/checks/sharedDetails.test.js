import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Look } from '../../src/db/models/index.js';
import { assertNeedsReason, kindsOf, serving } from '../support/checks.js';
import { addMedicine } from '../support/medicines.js';
import { placeOrder, shareSnapshot } from '../support/orders.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const openWithOrder = async egfr => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const counter = serving(pharmacy, await createLinkedPatient(pharmacy, person));
  await person.profile.update({ allergies: 'I am allergic to sulfa' });
  await person.post('/measurements', { type: 'egfr', value1: egfr, takenAt: new Date() });
  for (const name of ['Coumadin', 'Herbal sleep drops']) {
    await addMedicine(person, { name, strength: null });
  }
  await counter.stock('Coumadin', { genericName: 'Warfarin sodium' });
  const plasters = await counter.stock('Plasters', { rxRequired: false });
  return { ...counter, person, order: await placeOrder(person, pharmacy, [units(plasters)]) };
};

test('a person’s allergies, medicines and eGFR count while they share them, and the look is shown to them', async () => {
  const { person, order, stock, check, file, attempt } = await openWithOrder(59);
  const products = [
    await stock('Sulfacetamide'),
    await stock('Fluconazole'),
    await stock('Metformin'),
  ];
  assert.deepEqual(kindsOf(await check(...products)), []);

  await shareSnapshot(person, order);
  const checks = await check(...products);
  for (const kind of ['allergy avoid', 'interaction avoid', 'kidney caution']) {
    assert.ok(kindsOf(checks).includes(kind), kind);
  }
  assert.deepEqual(checks.unchecked, [
    { kind: 'medicine', name: 'Herbal sleep drops', apartFrom: [] },
  ]);
  assert.equal(await Look.count({ where: { orderId: order.id } }), 1);
  await assertNeedsReason(attempt(await file(products[1])));

  await person.delete(`/orders/${order.id}/snapshot`);
  const { alerts, takesNow } = await check(...products);
  assert.deepEqual([alerts, takesNow], [[], []]);
});

test('an eGFR of 60 raises no kidney caution', async () => {
  const { person, order, stock, check } = await openWithOrder(60);
  await shareSnapshot(person, order);

  assert.deepEqual(kindsOf(await check(await stock('Metformin'))), []);
});

test('shared details count for no other patient, and reach no other branch', async () => {
  const counter = await openWithOrder(40);
  const { tenant, pharmacist, patient, person, order } = counter;
  await shareSnapshot(person, order);
  const productIds = [(await counter.stock('Metformin')).id];
  const kindsFor = async (client, request) =>
    kindsOf(await client.post('/safety-checks', { ...request, productIds }));
  const child = await createPatient(counter, { fullName: 'Mateo' });
  const branch = await createBranch(tenant, { name: 'Riverside' });
  const elsewhere = await createStaff({ tenant, branch }, 'pharmacist');

  assert.deepEqual(await kindsFor(pharmacist, { orderId: order.id }), ['kidney caution']);
  assert.deepEqual(await kindsFor(pharmacist, { orderId: order.id, patientId: child.id }), []);
  assert.deepEqual(await kindsFor(elsewhere, { patientId: patient.id }), []);
});
