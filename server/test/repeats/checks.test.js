import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { placeOrder } from '../support/orders.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { collect, openRepeats, orderRepeat, review, stockTablets } from '../support/repeats.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

/** Shows that a decision needs a reason for one kind of alert, and gives the order once it has that. */
const override = async (pharmacist, order, kind, decision) => {
  const { alerts } = await assertRefused(
    review(pharmacist.attempt, order, decision),
    409,
    'checks.refusal.needsReason',
  );
  assert.deepEqual(
    alerts.map(alert => alert.kind),
    [kind],
  );
  const overrides = [{ key: alerts[0].key, reason: 'Prescriber confirmed' }];
  return review(pharmacist, order, { ...decision, overrides });
};

const orderOf = async (name, details) => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  const product = await stockTablets(pharmacy, { name });
  return {
    ...pharmacy,
    customer,
    place: () => placeOrder(customer, pharmacy, [units(product)], details),
  };
};

test('a child’s allergy stops the mother’s order until the pharmacist gives a reason', async () => {
  const shop = await orderOf('Amoxicillin', {
    recipient: 'other',
    recipientName: 'Mateo',
    recipientDob: '2019-05-30',
  });
  const child = await createPatient(shop, { allergies: ['Penicillin'] });
  const order = await shop.place();
  await shop.pharmacist.put(`/orders/${order.id}/patient`, { patientId: child.id });

  assert.equal((await override(shop.pharmacist, order, 'allergy')).status, 'ready');
});

test('a substitute is checked in place of what was ordered', async () => {
  const shop = await orderOf('Doxycycline', { recipient: 'self' });
  await createLinkedPatient(shop, shop.customer, { allergies: ['Penicillin'] });
  const { id } = await stockTablets(shop, { name: 'Amoxicillin' });
  const offer = { reviewStatus: 'substitute_offered', substituteProductId: id, substituteQty: 1 };

  const offered = await override(shop.pharmacist, await shop.place(), 'allergy', offer);
  assert.equal(offered.status, 'partially_available');
});

test('a repeat that is ordered early needs a reason', async () => {
  const scene = await openRepeats({ repeats: 1 });
  await collect(scene, scene.patient, scene.item);

  assert.equal(
    (await override(scene.pharmacist, await orderRepeat(scene), 'early')).status,
    'ready',
  );
});
