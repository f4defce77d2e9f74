import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Patient, Prescription, Product } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { draftOrder } from '../support/orders.js';
import { createLinkedPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { backdateSupply, handOver } from '../support/prescriptions.js';
import {
  collect,
  openRepeats,
  orderRepeat,
  ownItem,
  repeatLine,
  review,
  stockTablets,
  submit,
} from '../support/repeats.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const substitute = (product, substituteQty) => ({
  reviewStatus: 'substitute_offered',
  substituteProductId: product.id,
  substituteQty,
});

test('a repeat needs no photo, is reviewed, and stops when the prescription is used up', async () => {
  const scene = await openRepeats({ repeats: 1 });
  const { customer, pharmacist, cashier } = scene;

  for (const unitsLeft of [28, 0]) {
    const order = await orderRepeat(scene);
    assert.equal(order.status, 'in_review');
    assert.equal((await ownItem(customer)).orderedUnits, 28);
    const ready = await review(pharmacist, order);
    assert.deepEqual([ready.status, ready.patientId], ['ready', scene.patient.id]);
    await handOver(cashier, order);
    await backdateSupply(order, 28);
    assert.equal((await ownItem(customer)).unitsLeft, unitsLeft);
  }
  const third = await draftOrder(customer, scene, [repeatLine(scene.item)]);
  await assertRefused(submit(customer.attempt, third), 409, 'prescriptions.refusal.used_up');
});

test('another prescription line still needs its photo, and cannot borrow an item', async () => {
  const scene = await openRepeats();
  const { customer, item } = scene;
  const other = await stockTablets(scene, { name: 'Tramadol' });

  const mixed = await draftOrder(customer, scene, [repeatLine(item), units(other)]);
  await assertRefused(submit(customer.attempt, mixed), 422, 'orders.refusal.prescriptionNeeded');
  const borrowed = await draftOrder(customer, scene, [{ ...repeatLine(item), ...units(other) }]);
  await assertRefused(
    submit(customer.attempt, borrowed),
    422,
    'prescriptions.refusal.otherMedicine',
  );
});

test('two generics on one order cannot each take all that is left', async () => {
  const scene = await openRepeats();
  const generic = await stockTablets(scene, { name: 'Istin', genericName: 'Amlodipine' });
  const line = repeatLine(scene.item);
  await assertRefused(
    draftOrder(scene.customer.attempt, scene, [line, { ...line, ...units(generic) }]),
    422,
  );
});

test('of two orders for the last repeat at once, one is sent; cancelling it frees the repeat', async () => {
  const scene = await openRepeats();
  const { customer, item } = scene;
  const drafts = await Promise.all(
    [1, 2].map(() => draftOrder(customer, scene, [repeatLine(item)])),
  );
  const replies = await Promise.all(drafts.map(draft => submit(customer.attempt, draft)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);

  const sent = replies.findIndex(reply => reply.status === 200);
  await customer.post(`/orders/${drafts[sent].id}/cancel`);
  assert.equal((await submit(customer, drafts[1 - sent])).status, 'in_review');
});

const MEANWHILE = {
  'prescriptions.refusal.used_up': scene => collect(scene, scene.patient, scene.item),
  'prescriptions.refusal.expired': ({ prescription: { id } }) =>
    Prescription.update({ issuedOn: '2020-01-01', validUntil: '2020-07-01' }, { where: { id } }),
  'prescriptions.refusal.cancelled': ({ pharmacist, prescription }) =>
    pharmacist.post(`/filed-prescriptions/${prescription.id}/cancel`, { reason: 'Stopped' }),
  'repeats.refusal.unlinked': ({ patient: { id } }) =>
    Patient.update({ profileId: null }, { where: { id } }),
};

for (const [code, happen] of Object.entries(MEANWHILE)) {
  test(`a repeat that is ${code.split('.').at(-1)} while it waits can only be rejected`, async () => {
    const scene = await openRepeats();
    const order = await orderRepeat(scene);
    await happen(scene);

    await assertRefused(review(scene.pharmacist.attempt, order), 409, code);
    const rejection = { reviewStatus: 'rejected', reviewNote: 'See your doctor' };
    assert.equal((await review(scene.pharmacist, order, rejection)).status, 'rejected');
  });
}

test('neither the customer nor the pharmacist can raise the quantity past the prescription', async () => {
  const scene = await openRepeats();
  const { customer, pharmacist, product, item } = scene;
  const double = await draftOrder(customer, scene, [repeatLine(item), units(product)]);
  await assertRefused(submit(customer.attempt, double), 409, 'prescriptions.refusal.tooMany');

  const order = await orderRepeat(scene);
  await assertRefused(
    review(pharmacist.attempt, order, substitute(product, 2)),
    409,
    'prescriptions.refusal.tooMany',
  );
});

test('a substitute must be the same medicine, and counts in its own packs', async () => {
  const scene = await openRepeats({ repeats: 1 });
  const { pharmacist } = scene;
  const stronger = await stockTablets(scene, { strength: '10 mg' });
  const generic = await stockTablets(scene, {
    name: 'Istin',
    genericName: 'Amlodipine',
    packSize: 14,
  });
  const order = await orderRepeat(scene);

  await assertRefused(
    review(pharmacist.attempt, order, substitute(stronger, 1)),
    422,
    'prescriptions.refusal.otherStrength',
  );
  await review(pharmacist, order, substitute(generic, 2));
  assert.equal((await ownItem(scene.customer)).unitsLeft, 28);
});

test('nobody orders on another person’s item, or on their own for someone else', async () => {
  const scene = await openRepeats();
  const lines = [repeatLine(scene.item)];
  const stranger = await createPerson();
  await createLinkedPatient(scene, stranger);
  await assertRefused(draftOrder(stranger.attempt, scene, lines), 404);
  const own = await draftOrder(stranger, scene, [units(scene.product)]);
  await assertRefused(stranger.attempt.patch(`/orders/${own.id}`, { lines }), 404);
  await assertRefused(
    draftOrder(scene.customer.attempt, scene, [repeatLine({ ...scene.item, id: randomUUID() })]),
    404,
  );

  const forChild = await draftOrder(scene.customer, scene, lines, { recipient: 'other' });
  await assertRefused(
    submit(scene.customer.attempt, forChild),
    422,
    'repeats.refusal.notForOthers',
  );
});

test('a counter-only item is listed, and cannot be ordered', async () => {
  const scene = await openRepeats();
  await Product.update({ counterOnly: true }, { where: { id: scene.product.id } });

  assert.equal((await ownItem(scene.customer)).inShop, false);
  await assertRefused(
    draftOrder(scene.customer.attempt, scene, [repeatLine(scene.item)]),
    422,
    'orders.refusal.counterOnly',
  );
});

test('Refill gives the prescribed quantity, even from a pack that is not sold loose', async () => {
  const scene = await openRepeats({ units: 30 });
  const { customer, product, item } = scene;
  await addMedicine(customer, { productId: product.id });

  const [{ qty, looseQty, branchId, prescriptionItemId }] = (await customer.get('/refills')).items;
  assert.deepEqual([qty, looseQty, branchId, prescriptionItemId], [1, 2, scene.branch.id, item.id]);
  const order = await orderRepeat(scene, { qty, looseQty });
  assert.equal((await review(scene.pharmacist, order)).status, 'ready');
  assert.equal((await ownItem(customer)).status, 'used_up');
});
