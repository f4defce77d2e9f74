import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { kindsOf, openChecks } from '../support/checks.js';
import { assertRefused } from '../support/client.js';
import { csv, importFile } from '../support/imports.js';
import { withServer } from '../support/withServer.js';

withServer();

const openProduct = async name => {
  const counter = await openChecks();
  const product = await counter.stock(name);
  const path = `/products/${product.id}`;
  return {
    ...counter,
    product,
    path: `${path}/substances`,
    rename: changes => counter.admin.patch(path, changes),
    read: async () => (await counter.pharmacist.get(path)).substances,
  };
};

test('a product’s substances follow its names', async () => {
  const { rename, read } = await openProduct('Losartan potassium');
  assert.deepEqual(await read(), ['losartan']);
  await rename({ name: 'Tahor' });
  assert.deepEqual(await read(), []);
  await rename({ genericName: 'Atorvastatine calcique' });
  assert.deepEqual(await read(), ['atorvastatin']);
});

test('substances follow an import, and a correction outlasts it', async () => {
  const { admin, pharmacist, check } = await openChecks(['Penicillin']);
  const load = generic =>
    importFile(admin, csv('sku,name,generic name,price,rx', `A1,Augmentin,${generic},5,yes`));
  await load('');
  const [product] = (await admin.get('/products')).items;
  assert.deepEqual(kindsOf(await check(product)), []);
  await pharmacist.put(`/products/${product.id}/substances`, { substances: ['paracetamol'] });

  await load('Amoxicilline');
  assert.deepEqual(kindsOf(await check(product)), ['allergy avoid']);
  assert.deepEqual((await pharmacist.get(`/products/${product.id}`)).substances, [
    'paracetamol',
    'amoxicillin',
  ]);
});

test('a correction is checked, outlasts a renaming, gains what a new name adds, and can be undone', async () => {
  const { pharmacist, product, path, rename, read, stock, check } = await openProduct('Coveram');
  await pharmacist.put(path, { substances: ['Perindopril'] });
  const checks = await check(product, await stock('Ramipril'));
  assert.ok(kindsOf(checks).includes('duplicate caution'));
  assert.deepEqual(checks.unchecked, []);

  await rename({ name: 'Coveram Servier', genericName: 'Amlodipine' });
  assert.deepEqual(await read(), ['perindopril', 'amlodipine']);
  await pharmacist.delete(path);
  assert.deepEqual(await read(), ['amlodipine']);
});

test('a corrected product that is renamed to an unknown brand is no longer wholly checked', async () => {
  const { pharmacist, product, path, rename, check } = await openProduct('Coversyl');
  await pharmacist.put(path, { substances: ['perindopril'] });
  await rename({ name: 'COVERSYL tablets' });
  assert.deepEqual((await check(product)).unchecked, []);

  await rename({ name: 'Eliquis' });
  assert.deepEqual((await check(product)).unchecked[0].apartFrom, ['perindopril']);
});

test('a correction names known substances, and cannot drop one that a colleague has just added', async () => {
  const { pharmacist, path, read } = await openProduct('Coveram');
  const attempt = body => pharmacist.attempt.put(path, body);
  await pharmacist.put(path, { substances: ['perindopril'] });

  await assertRefused(attempt({ substances: ['perindoprill'] }), 422);
  await assertRefused(attempt({ substances: ['amlodipine'], seenSubstances: [] }), 409);
  assert.deepEqual(await read(), ['perindopril']);
});

test('a pharmacy’s own pair raises an alert there alone, until it is removed', async () => {
  const [ours, theirs] = [await openChecks(), await openChecks()];
  const checkPair = async ({ stock, check }) =>
    check(await stock('Clopidogrel'), await stock('Omeprazole'));
  const pair = { id: randomUUID(), a: 'omeprazole', b: 'clopidogrel', severity: 'avoid' };
  const { createdAt } = await ours.pharmacist.post('/own-pairs', pair);
  await ours.pharmacist.post('/own-pairs', pair);
  const reversed = { ...pair, id: randomUUID(), a: pair.b, b: pair.a };
  await assertRefused(ours.pharmacist.attempt.post('/own-pairs', reversed), 409);

  const checks = await checkPair(ours);
  assert.deepEqual(kindsOf(checks), ['interaction avoid']);
  assert.deepEqual(checks.alerts[0].sources, [`${ours.tenant.name} ${createdAt.slice(0, 4)}`]);
  assert.deepEqual(kindsOf(await checkPair(theirs)), []);
  await ours.pharmacist.delete(`/own-pairs/${pair.id}`);
  assert.deepEqual(kindsOf(await checkPair(ours)), []);
});

test('a pharmacy’s own pair cannot lower the reference’s grade', async () => {
  const { pharmacist, stock, check } = await openChecks();
  await pharmacist.post('/own-pairs', {
    id: randomUUID(),
    a: 'warfarin',
    b: 'fluconazole',
    severity: 'note',
  });

  const checks = await check(await stock('Warfarin'), await stock('Fluconazole'));
  assert.deepEqual(kindsOf(checks), ['interaction avoid']);
});
