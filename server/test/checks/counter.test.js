import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AuditLog } from '../../src/db/models/index.js';
import { assertNeedsReason, kindsOf, openChecks, reasonsFor } from '../support/checks.js';
import { assertRefused } from '../support/client.js';
import { deliveryNear, draftOrder, readyOrder, shareSnapshot } from '../support/orders.js';
import { createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { dispense, drawOf, handOver } from '../support/prescriptions.js';
import { openRepeats, repeatLine, review, submit } from '../support/repeats.js';
import { approvalBy, attemptSale, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const assertOnlyAsked = async attempt => {
  const body = await assertRefused(attempt, 409, 'checks.refusal.askPharmacist');
  assert.doesNotMatch(JSON.stringify(body), /allerg|alert|cillin|amlodipine/i);
};

const bagOf = async (counter, name) => {
  const { pharmacist, patient, stock, file, check } = counter;
  const product = await stock(name);
  return dispense(
    pharmacist,
    patient,
    [drawOf(await file(product))],
    reasonsFor(await check(product)),
  );
};

const NEW_ALLERGIES = {
  recorded: ({ pharmacist, patient }) =>
    pharmacist.patch(`/patients/${patient.id}`, { allergies: ['Penicillin'] }),
  'merged in': async counter => {
    const { id: duplicateId } = await createPatient(counter, { allergies: ['Penicillin'] });
    await counter.pharmacist.post(`/patients/${counter.patient.id}/merges`, { duplicateId });
  },
};

for (const [how, addAllergy] of Object.entries(NEW_ALLERGIES)) {
  test(`an allergy ${how} while a bag waits stops it, until a pharmacist gives a reason`, async () => {
    const counter = await openChecks();
    const { pharmacist, cashier, admin } = counter;
    const order = await bagOf(counter, 'Amoxicillin');
    await addAllergy(counter);
    const { items: alerts } = await pharmacist.get(`/orders/${order.id}/new-alerts`);
    assert.deepEqual(kindsOf({ alerts }), ['allergy avoid']);
    const reasons = reasonsFor({ alerts });

    await assertOnlyAsked(cashier.attempt.get(`/bag-checks?number=${order.number}`));
    await assertOnlyAsked(handOver(cashier.attempt, order, reasons));
    await assertOnlyAsked(handOver(admin.attempt, order));
    await assertNeedsReason(handOver(pharmacist.attempt, order));

    const answer = () => pharmacist.post(`/orders/${order.id}/overrides`, reasons);
    await Promise.all([answer(), answer()]);
    assert.equal((await cashier.get(`/bag-checks?number=${order.number}`)).id, order.id);
    await handOver(cashier, order);
    const { items } = await admin.get('/audit-logs?topic=patients');
    assert.deepEqual(
      items.flatMap(({ details }) => details.reason ?? []),
      ['Prescriber confirmed'],
    );
  });
}

test('a bag needs no second reason for what was answered on a later one', async () => {
  const counter = await openChecks();
  const first = await bagOf(counter, 'Warfarin');
  const later = [await bagOf(counter, 'Fluconazole'), await bagOf(counter, 'Warfarin')];

  for (const order of [first, ...later]) {
    assert.equal((await handOver(counter.cashier, order)).orderId, order.id);
  }
});

test('an allergy shared from the app after review keeps a delivery from going out', async () => {
  const shop = await openRepeats();
  const { customer, pharmacist, cashier } = shop;
  await shop.tenant.update({ deliveryEnabled: true });
  const draft = await draftOrder(customer, shop, [repeatLine(shop.item)], deliveryNear(shop));
  const order = await review(pharmacist, await submit(customer, draft));
  await customer.profile.update({ allergies: 'Amlodipine' });
  await shareSnapshot(customer, order);
  const dispatch = client => client.attempt.post(`/orders/${order.id}/dispatch`);

  await assertOnlyAsked(dispatch(cashier));
  await assertRefused(dispatch(pharmacist), 409, 'checks.refusal.newAlert');
});

test('a sign-off for a patient with a record meets the checks', async () => {
  const { pharmacist, cashier, patient, stock, check } = await openChecks(['Penicillin']);
  const [amoxicillin, metformin] = [await stock('Amoxicillin'), await stock('Metformin')];
  const signOff = (client, product, extra) =>
    sell(client, [units(product)], { patientId: patient.id, prescriptionRef: 'P-1', ...extra });
  const approval = approvalBy(pharmacist);
  const reasons = reasonsFor(await check(amoxicillin), 'Tolerated since');

  const cart = { patientId: patient.id, productIds: [amoxicillin.id] };
  await assertOnlyAsked(cashier.attempt.post('/approval-checks', { approval, cart }));
  await signOff(cashier, metformin, { approval });
  await assertRefused(
    signOff(cashier.attempt, amoxicillin),
    422,
    'sales.needsApproval.prescription',
  );
  await assertOnlyAsked(signOff(cashier.attempt, amoxicillin, { approval, ...reasons }));
  await assertNeedsReason(signOff(pharmacist.attempt, amoxicillin));
  await signOff(pharmacist, amoxicillin, reasons);

  assert.equal((await check(amoxicillin)).alerts[0].lastReason, 'Tolerated since');
  await assertNeedsReason(signOff(pharmacist.attempt, amoxicillin));
});

test('an over-the-counter sale warns of an allergy or interaction, is never refused, and keeps a reason', async () => {
  const counter = await openChecks();
  const { pharmacist, cashier, patient, stock, check } = counter;
  const aspirin = await stock('Aspirin', { rxRequired: false });
  const patientId = patient.id;
  const verdict = () => cashier.post('/cart-checks', { patientId, productIds: [aspirin.id] });

  await sell(cashier, [units(aspirin)], { patientId });
  assert.deepEqual(await verdict(), { askPharmacist: false, needsReason: false });
  await counter.supplied(await stock('Warfarin'), 3);
  assert.deepEqual(await verdict(), { askPharmacist: true, needsReason: false });
  await pharmacist.patch(`/patients/${patientId}`, { allergies: ['Aspirin'] });
  assert.deepEqual(await verdict(), { askPharmacist: true, needsReason: true });
  const where = { action: 'patient.opened', actorId: cashier.membershipId };
  assert.equal(await AuditLog.count({ where }), 1);

  await sell(cashier, [units(aspirin)], { patientId });
  const reasons = reasonsFor(await check(aspirin), 'Tolerated since');
  await sell(pharmacist, [units(aspirin)], { patientId, ...reasons });
  assert.equal((await check(aspirin)).alerts[0].lastReason, 'Tolerated since');
});

test('only a pharmacist can approve a sale despite an alert, and the log names them once', async () => {
  const { pharmacist, cashier, admin, patient, stock } = await openChecks(['Aspirin']);
  const lines = [units(await stock('Aspirin', { rxRequired: false }))];
  const sale = { id: randomUUID(), patientId: patient.id, despiteAlert: true };

  for (const approval of [undefined, approvalBy(admin)]) {
    const attempt = attemptSale(cashier, lines, { ...sale, approval });
    await assertRefused(attempt, 422, 'sales.needsApproval.alert');
  }
  const approved = { ...sale, approval: approvalBy(pharmacist) };
  await Promise.all([1, 2].map(() => sell(cashier, lines, approved)));
  const logged = await AuditLog.findAll({ where: { action: 'sale.alertApproved' } });
  assert.deepEqual(
    logged.map(entry => entry.actorId),
    [pharmacist.membershipId],
  );
});

test('an order with no record meets the checks of the patient who is chosen at the till', async () => {
  const counter = await openChecks(['Penicillin']);
  const { pharmacist, cashier, patient, stock } = counter;
  const product = await stock('Amoxicillin');
  const order = await readyOrder(await createPerson(), counter, [units(product)]);
  const chosen = { patientId: patient.id };

  await assertOnlyAsked(handOver(cashier.attempt, order, chosen));
  await assertNeedsReason(handOver(pharmacist.attempt, order, chosen));
  const checks = await pharmacist.post('/safety-checks', {
    ...chosen,
    orderId: order.id,
    productIds: [product.id],
  });
  await handOver(pharmacist, order, { ...chosen, ...reasonsFor(checks) });
});
