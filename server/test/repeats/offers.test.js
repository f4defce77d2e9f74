import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { Branch, Patient } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { createPerson } from '../support/people.js';
import { dispense, drawOf, handOver } from '../support/prescriptions.js';
import {
  collect,
  medicinesOf,
  offersOf,
  openRepeats,
  orderRepeat,
  review,
} from '../support/repeats.js';
import { refund, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const accept = (client, { id, fingerprint }, more) =>
  client.post(`/medicine-offers/${id}/accept`, { fingerprint, ...more });

const collectOffer = async (scene, count) => {
  await collect(scene, scene.patient, scene.item, count);
  return (await offersOf(scene.customer))[0];
};

test('a counter dispensing is offered once it is collected, and two taps add it once', async () => {
  const { customer, pharmacist, patient, item, product } = await openRepeats({
    regimen: { times: ['08:00', '20:00'] },
  });
  const order = await dispense(pharmacist, patient, [drawOf(item)]);
  assert.deepEqual(await offersOf(customer), []);
  await handOver(pharmacist, order);
  const [offer] = await offersOf(customer);
  assert.deepEqual([offer.kind, await medicinesOf(customer)], ['new', []]);

  await Promise.all([accept(customer, offer), accept(customer, offer)]);
  assert.deepEqual(
    (await medicinesOf(customer)).map(one => [one.productId, one.times, one.stockCount, one.dose]),
    [[product.id, ['08:00', '20:00'], 28, 'with food']],
  );
  assert.deepEqual([await offersOf(customer), (await customer.get('/supplies')).items], [[], []]);
});

for (const kind of ['new', 'change']) {
  test(`a label accepted as “${kind}” is named on the medicine until its dose is edited`, async () => {
    const scene = await openRepeats({ regimen: { times: ['08:00'], unitsPerDose: 2 } });
    const { customer, tenant } = scene;
    if (kind === 'change') {
      await addMedicine(customer, { productId: scene.product.id });
    }
    await accept(customer, await collectOffer(scene));
    const [{ id, labelConfirmedAt }] = await medicinesOf(customer);
    const labelAfter = async changes =>
      (await customer.patch(`/medicines/${id}`, changes)).labelPharmacy;

    assert.ok(labelConfirmedAt);
    assert.equal(await labelAfter({ times: ['09:30'], color: 'red', stockCount: 3 }), tenant.name);
    assert.equal(await labelAfter({ unitsPerDose: 3 }), null);
  });
}

test('a repeat adds stock only on a tap, and leaves the person’s own times alone', async () => {
  const scene = await openRepeats();
  const { customer, pharmacist } = scene;
  await addMedicine(customer, { productId: scene.product.id, times: ['09:30'], stockCount: 4 });
  await handOver(pharmacist, await review(pharmacist, await orderRepeat(scene)));
  const [offer] = await offersOf(customer);
  assert.deepEqual([offer.kind, (await medicinesOf(customer))[0].stockCount], ['stock', 4]);

  await accept(customer, offer);
  const [{ stockCount, times }] = await medicinesOf(customer);
  assert.deepEqual([stockCount, times], [32, ['09:30']]);
});

test('a changed dose of a medicine that they typed in is offered as a change', async () => {
  const scene = await openRepeats({ regimen: { times: ['08:00'], unitsPerDose: 2 } });
  await addMedicine(scene.customer, { name: 'amlodipine 5mg', strength: null, stockCount: 4 });
  const offer = await collectOffer(scene);
  assert.equal(offer.kind, 'change');

  await accept(scene.customer, offer);
  assert.deepEqual(
    (await medicinesOf(scene.customer)).map(one => [
      one.unitsPerDose,
      one.stockCount,
      one.productId,
    ]),
    [[2, 32, scene.product.id]],
  );
});

for (const keepBoth of [false, true]) {
  test(`another strength ${keepBoth ? 'can be kept beside' : 'replaces'} the one listed`, async () => {
    const scene = await openRepeats({}, { strength: '10 mg' });
    await addMedicine(scene.customer);
    await accept(scene.customer, await collectOffer(scene), { keepBoth });

    const taken = (await medicinesOf(scene.customer)).filter(medicine => medicine.active);
    assert.deepEqual(
      taken.map(one => one.strength).sort(),
      keepBoth ? ['10 mg', '5 mg'] : ['10 mg'],
    );
  });
}

test('the rest of a course adds its stock, and does not start it again', async () => {
  const scene = await openRepeats({ isCourse: true });
  await accept(scene.customer, await collectOffer(scene, 20));
  const rest = await collectOffer(scene);
  await accept(scene.customer, rest);

  const [{ stockCount, startDate, endDate }] = await medicinesOf(scene.customer);
  assert.deepEqual([rest.kind, stockCount, endDate], ['stock', 28, addDays(startDate, 27)]);
});

test('a label in words alone sets no schedule, and leaves a top-up to fill in', async () => {
  const scene = await openRepeats({ regimen: null });
  const offer = await collectOffer(scene);
  const { id } = await accept(scene.customer, offer);

  assert.deepEqual([offer.kind, await medicinesOf(scene.customer)], ['ask', []]);
  assert.equal((await scene.customer.get('/supplies')).items[0].id, id);
});

test('a refund shrinks the offer, and then withdraws it', async () => {
  const scene = await openRepeats({ units: 56 });
  const { customer, admin, product } = scene;
  const sale = await collect(scene, scene.patient, scene.item);
  const [offer] = await offersOf(customer);

  await refund(admin, sale, [units(product)]);
  await assertRefused(accept(customer.attempt, offer), 409, 'repeats.refusal.offerChanged');
  assert.equal((await offersOf(customer))[0].units, 28);
  await refund(admin, sale, [units(product)]);
  await assertRefused(accept(customer.attempt, offer), 404);
});

test('an offer follows its record’s link, whatever another account answered', async () => {
  const scene = await openRepeats();
  const linkTo = profileId => Patient.update({ profileId }, { where: { id: scene.patient.id } });
  const offer = await collectOffer(scene);
  await linkTo(null);
  await assertRefused(accept(scene.customer.attempt, offer), 404);

  const wrong = await createPerson();
  await linkTo(wrong.profile.id);
  await wrong.post(`/medicine-offers/${offer.id}/dismiss`);
  assert.deepEqual([await offersOf(wrong), await medicinesOf(wrong)], [[], []]);

  await linkTo(scene.customer.profile.id);
  await accept(scene.customer, offer);
  assert.equal((await medicinesOf(scene.customer)).length, 1);
});

test('a pharmacy that takes no orders still offers what it dispenses', async () => {
  const scene = await openRepeats();
  await Branch.update({ participating: false }, { where: { id: scene.branch.id } });
  await accept(scene.customer, await collectOffer(scene));

  assert.equal((await medicinesOf(scene.customer))[0].stockCount, 28);
  assert.equal((await scene.customer.get('/me/prescriptions')).items[0].branchId, null);
});
