import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNeedsReason, kindsOf, openChecks, reasonsFor, serving } from '../support/checks.js';
import { createBranch, createStaff } from '../support/people.js';
import { backdateSupply, dispense, drawOf, handOver } from '../support/prescriptions.js';
import { createBatch } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('"Penicilline" stops co-amoxiclav until there is a reason, and makes cefalexin a caution', async () => {
  const { stock, check, file, attempt } = await openChecks(['Penicilline']);
  const coAmoxiclav = await stock('Co-amoxiclav');
  const cefalexin = await stock('Cefalexin');

  assert.deepEqual(kindsOf(await check(cefalexin)), ['allergy caution']);
  assert.equal((await attempt(await file(cefalexin))).status, 201);

  const checks = await check(coAmoxiclav);
  const item = await file(coAmoxiclav);
  assert.deepEqual(kindsOf(checks), ['allergy avoid']);
  assert.deepEqual(checks.alerts[0].sources, ['Ambervial 2027']);
  assert.doesNotMatch(JSON.stringify(await assertNeedsReason(attempt(item))), /safe/i);
  assert.equal((await attempt(item, reasonsFor(checks))).status, 201);
});

test('an unknown allergy and a product with no known substance are not checked', async () => {
  const { stock, check } = await openChecks(['strawberries']);
  const drops = await stock('Herbal sleep drops', { strength: null });
  const { alerts, unchecked } = await check(drops);

  assert.deepEqual(alerts, []);
  assert.deepEqual(unchecked, [
    { kind: 'allergy', name: 'strawberries', apartFrom: [] },
    { kind: 'product', name: 'Herbal sleep drops', productId: drops.id, apartFrom: [] },
  ]);
});

test('allergies that nobody asked about differ from none known', async () => {
  assert.equal((await (await openChecks(null)).check()).allergiesAsked, false);
  assert.equal((await (await openChecks([])).check()).allergiesAsked, true);
});

test('an allergy to a brand counts for its substances, even once the brand is archived', async () => {
  const { stock, check } = await openChecks(['Augmentin (rash)']);
  const brand = await stock('AUGMENTIN Duo', { genericName: 'Amoxicillin + clavulanic acid' });
  await brand.update({ archived: true });
  const checks = await check(await stock('Flucloxacillin'));

  assert.deepEqual([kindsOf(checks), checks.unchecked], [['allergy avoid'], []]);
});

test('warfarin from another branch last week stops fluconazole today', async () => {
  const { tenant, patient, stock, check, file, attempt } = await openChecks();
  const branch = await createBranch(tenant, { name: 'Riverside' });
  const pharmacist = await createStaff({ tenant, branch }, 'pharmacist');
  const riverside = serving({ tenant, branch, pharmacist }, patient);
  await riverside.supplied(await riverside.stock('Warfarin', { strength: '5 mg' }), 7, {
    repeats: 4,
  });
  const fluconazole = await stock('Fluconazole');

  const checks = await check(fluconazole);
  assert.deepEqual(kindsOf(checks), ['interaction avoid']);
  assert.deepEqual(checks.alerts[0].sources, ['ANSM 2019', 'VA 2014']);
  assert.deepEqual(
    checks.takesNow.map(({ name, repeatsLeft }) => [name, repeatsLeft]),
    [['Warfarin 5 mg', 4]],
  );
  const item = await file(fluconazole);
  await assertNeedsReason(attempt(item));
  assert.equal((await attempt(item, reasonsFor(checks))).status, 201);
});

test('two items raise one alert, whose key does not depend on their order', async () => {
  const { stock, check } = await openChecks();
  const pair = [await stock('Methotrexate'), await stock('Co-trimoxazole')];
  const keysOf = ({ alerts }) => alerts.map(alert => alert.key).sort();
  const checks = await check(...pair);

  assert.equal(checks.alerts.filter(alert => alert.substance === 'trimethoprim').length, 1);
  assert.deepEqual(checks.alerts[0].productIds.sort(), pair.map(({ id }) => id).sort());
  assert.deepEqual(keysOf(await check(...pair.reverse())), keysOf(checks));
});

test('a 7-day course of clarithromycin meets simvastatin while it runs, and not three months on', async () => {
  const { stock, check, supplied } = await openChecks();
  const { order } = await supplied(await stock('Clarithromycin'), 5, { daysSupply: 7 });
  const simvastatin = await stock('Simvastatin');
  assert.deepEqual(kindsOf(await check(simvastatin)), ['interaction avoid']);

  await backdateSupply(order, 90);
  const { alerts, takesNow } = await check(simvastatin);
  assert.deepEqual([alerts, takesNow], [[], []]);
});

test('what was bought over the counter counts until it is brought back', async () => {
  const { cashier, admin, patient, stock, check } = await openChecks();
  const lines = [units(await stock('Ibuprofen', { rxRequired: false }))];
  const sale = await sell(cashier, lines, { patientId: patient.id });
  const [warfarin, naproxen] = [await stock('Warfarin'), await stock('Naproxen')];

  assert.deepEqual(kindsOf(await check(warfarin)), ['interaction avoid']);
  assert.ok(kindsOf(await check(naproxen)).includes('duplicate caution'));
  await refund(admin, sale, lines);
  assert.deepEqual(kindsOf(await check(warfarin)), []);
});

test('a substance inside a combination is a duplicate, which needs no reason', async () => {
  const { stock, check, supplied, file, attempt } = await openChecks();
  await supplied(await stock('Paracetamol'), 1);
  const coCodamol = await stock('Co-codamol');

  assert.deepEqual(kindsOf(await check(coCodamol)), ['duplicate caution']);
  assert.equal((await attempt(await file(coCodamol))).status, 201);
});

test('amlodipine with metformin raises nothing, and is not called safe', async () => {
  const { stock, check } = await openChecks();
  const checks = await check(await stock('Amlodipine'), await stock('Metformin'));

  assert.deepEqual([checks.alerts, checks.unchecked], [[], []]);
  assert.doesNotMatch(JSON.stringify(checks), /safe/i);
});

test('a 28-day supply needs a reason again after 10 or 20 days, and none after 21', async () => {
  const { stock, check, supplied, attempt } = await openChecks();
  const amlodipine = await stock('Amlodipine');
  const { item, order } = await supplied(amlodipine, 10, { repeats: 5 });
  assert.deepEqual(kindsOf(await check(amlodipine)), ['early avoid']);
  await assertNeedsReason(attempt(item));
  await backdateSupply(order, 20);
  await assertNeedsReason(attempt(item));

  await backdateSupply(order, 21);
  assert.deepEqual(kindsOf(await check(amlodipine)), []);
  assert.equal((await attempt(item)).status, 201);
});

test('another brand on another paper is early too, and another strength is a duplicate', async () => {
  const { stock, check, supplied, file, attempt } = await openChecks();
  await supplied(await stock('Amlodipine', { strength: '5 mg' }), 3);
  const brand = await stock('Istin', { genericName: 'Amlodipine besilate', strength: '5mg' });

  await assertNeedsReason(attempt(await file(brand)));
  const stronger = await stock('Amlodipine', { strength: '10 mg' });
  assert.deepEqual(kindsOf(await check(stronger)), ['duplicate caution']);
});

test('what is owed is no early repeat, and the two parts count as one supply', async () => {
  const counter = await openChecks();
  const { pharmacist, patient, stock, check, supplied } = counter;
  const metformin = await stock('Metformin', { packSize: 8, qty: 5 });
  const { item, order } = await supplied(metformin, 1, { units: 56, repeats: 1 });
  await createBatch(counter, metformin, { batchNo: 'B2' });
  assert.deepEqual(kindsOf(await check(metformin)), []);
  const rest = await dispense(pharmacist, patient, [drawOf(item, 16)]);
  await handOver(pharmacist, rest);

  await backdateSupply(order, 20);
  await backdateSupply(rest, 19);
  assert.deepEqual(kindsOf(await check(metformin)), ['early avoid']);
  await backdateSupply(order, 21);
  assert.deepEqual(kindsOf(await check(metformin)), []);
});
