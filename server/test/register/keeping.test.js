import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { csv, importFile } from '../support/imports.js';
import { pdfText } from '../support/pdfText.js';
import { createPharmacy, createStaff } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { entriesOf, openCabinet } from '../support/register.js';
import { approvalBy, units } from '../support/sales.js';
import { batchesOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const differenceAt = async ({ pharmacist }) =>
  (await pharmacist.get('/controlled-register/products')).items[0].difference;

test('controlled implies prescription only and counter only, and few may lift it', async () => {
  const { inventory, pharmacist } = await createPharmacy();
  const hasRegister = async () => (await pharmacist.get('/me')).memberships[0].hasRegister;
  assert.equal(await hasRegister(), false);

  const details = { name: 'Oxycodone', price: '9', rxRequired: false, controlled: true };
  const { id, rxRequired, counterOnly } = await inventory.post('/products', details);
  assert.deepEqual([rxRequired, counterOnly, await hasRegister()], [true, true, true]);

  const change = (client, changes) => client.attempt.patch(`/products/${id}`, changes);
  await assertRefused(change(inventory, { controlled: false }), 403, 'products.mayNotLiftControl');
  await assertRefused(change(inventory, { counterOnly: false }), 422, 'products.staysControlled');
  await assertRefused(change(inventory, { tracking: 'none' }), 422, 'products.controlledService');
  await assertRefused(change(pharmacist, { rxRequired: false }), 422, 'products.staysControlled');
  await pharmacist.patch(`/products/${id}`, { controlled: false });
  assert.equal(await hasRegister(), false);
});

test('a register closes with its history, and opens again on what is then in stock', async () => {
  const { pharmacist, admin, product, buy, count, lines } = await openCabinet();
  const change = changes => admin.patch(`/products/${product.id}`, changes);
  await change({ controlled: false });
  await buy({ line: { qty: 1 } });
  await assertRefused(count(84, {}, pharmacist.attempt), 409, 'register.refusal.notControlled');
  assert.equal((await pharmacist.get('/controlled-register/products')).items[0].controlled, false);

  await change({ controlled: true });
  await change({ packSize: 30 });
  assert.deepEqual(await lines(), [
    'received 56 56',
    'closed 0 56',
    'opening 28 84',
    'pack_size 6 90',
  ]);
});

test('an import makes products controlled and enters their stock, and the export says so', async () => {
  const { inventory, pharmacist } = await createPharmacy();
  const header = 'sku,name,price,rx,pack size,qty,lot,expiry,cost,controlled drug';
  await importFile(inventory, csv(header, 'M1,Morphine,14,yes,28,2,A,2099-01-31,5,no'));
  await importFile(
    inventory,
    csv(
      header,
      'M1,Morphine,14,yes,28,2,A,2099-01-31,5,yes',
      'M1,Morphine,14,yes,28,1,B,2099-01-31,5,yes',
      'O1,Oxycodone,9,no,10,3,C,2099-01-31,5,yes',
    ),
  );

  const { items } = await pharmacist.get('/controlled-register/products');
  assert.deepEqual(
    items.map(({ balance }) => balance),
    [84, 30],
  );
  assert.deepEqual(
    (await entriesOf(pharmacist, items[0])).map(({ kind }) => kind),
    ['opening', 'received'],
  );
  assert.match(
    String(await inventory.get('/products/export')),
    /Counter only,Controlled drug[^]*Yes,Yes/,
  );
});

test('a write-off without a witness is an entry that says so', async () => {
  const { inventory, pharmacist, product, batchId, lines } = await openCabinet();
  for (const kind of ['damaged', 'expired']) {
    await inventory.post(`/stock-batches/${batchId}/adjustments`, { kind, qty: 1 });
  }

  assert.deepEqual((await lines()).slice(1), ['damaged -28 28', 'expired -28 0']);
  assert.match(
    String(await pharmacist.get(`/controlled-register?productId=${product.id}&format=csv`)),
    /Damaged, not witnessed[^]*Expired, not witnessed/,
  );
});

test('a destruction needs a real witness, and is no part of writing off all expired stock', async () => {
  const cabinet = await openCabinet();
  const { inventory, pharmacist, cashier, product, destroy, entries } = cabinet;
  await createBatch(cabinet, product, { qty: 1, expiresInDays: -1 });
  await createBatch(cabinet, await createProduct(cabinet), { qty: 5, expiresInDays: -1 });
  assert.equal((await inventory.post('/expired-batches/write-off')).qty, 5);

  const sameAsAdmin = await createStaff(cabinet, 'admin', pharmacist);
  for (const [witness, code] of [
    [{}, undefined],
    [{ approval: approvalBy(sameAsAdmin) }, 'sales.notAnApprover'],
    [{ approval: { ...approvalBy(cashier), pin: '0000' } }, 'sales.wrongPin'],
    [{ witnessName: 'sam the pharmacist' }, 'register.refusal.ownWitness'],
  ]) {
    await assertRefused(destroy(2, witness, pharmacist.attempt), 422, code);
  }
  assert.equal((await entries()).at(-1).balance, 84);
});

test('a destruction is entered once, and what a correction brings back is quarantined', async () => {
  const { pharmacist, product, destroy, correct, lines } = await openCabinet();
  const witness = { id: randomUUID(), witnessName: 'Inspector Reyes' };
  await assertRefused(destroy(57, witness, pharmacist.attempt), 422, 'stock.tooMany');
  await destroy(20, witness);
  await correct(await destroy(20, witness), { units: 2 });

  assert.deepEqual((await lines()).slice(1), ['destroyed -20 36', 'correction 18 54']);
  assert.equal((await batchesOf(pharmacist, product))[0].quarantinedLooseQty, 18);
});

test('a count’s difference stands until a correction explains it or it is booked', async () => {
  const cabinet = await openCabinet();
  const { pharmacist, product, supply, count, correct, lines } = cabinet;
  const { entry } = await supply(14);
  await assertRefused(count(56, { expectedBalance: 56 }, pharmacist.attempt), 409);
  await count(44);
  assert.equal(await differenceAt(cabinet), 2);
  await correct(entry, { units: 12 });
  assert.equal(await differenceAt(cabinet), 0);

  const { id: batchId } = await createBatch(cabinet, product, { qty: 1 });
  await count(40);
  assert.equal(await differenceAt(cabinet), -32);
  const booked = await count(40, { putRight: { batchId, reason: 'Reported as lost' } });
  assert.deepEqual([booked.lots, await differenceAt(cabinet)], [['A1', 'D1'], 0]);
  assert.deepEqual((await lines()).slice(-2), ['checked 0 72', 'missing -32 40']);
});

test('transfers, returns and a delivery’s corrections name the other side', async () => {
  const cabinet = await openCabinet();
  const { inventory, product, delivery, batchId, sendBack, entries } = cabinet;
  const hillside = await secondBranch(cabinet);
  const southline = await createSupplier(cabinet, 'Southline');
  await inventory.post(`/deliveries/${delivery.id}/corrections`, {
    supplierId: southline.id,
    lines: delivery.lines,
    reason: 'Wrong supplier',
  });
  const { id } = await inventory.post('/transfers', {
    toBranchId: hillside.branch.id,
    lines: [units(product)],
  });
  await hillside.inventory.post(`/transfers/${id}/receive`);
  await sendBack([{ batchId, qty: 1 }]);

  const all = [...(await entries()), ...(await entriesOf(hillside.pharmacist, product))];
  assert.deepEqual(
    all.map(({ kind, party }) => `${kind} ${party}`),
    [
      'received Northline Wholesale',
      'correction Southline',
      'transfer_out Hillside',
      'sent_back Northline Wholesale',
      'transfer_in High Street',
    ],
  );
});

test('the PDF and the CSV hold every particular, and typed text stays text', async () => {
  const { pharmacist, product, supply, destroy, day } = await openCabinet();
  await supply(14);
  await destroy(2, { witnessName: '=Reyes' });
  const file = query => pharmacist.get(`/controlled-register?productId=${product.id}&${query}`);
  const table = String(await file('format=csv'));

  for (const words of [table, await pdfText(await file('format=pdf'))]) {
    for (const part of [
      '4 Dock Road',
      '31 Spring Street',
      'Dr Amara Sesay',
      'Claire O’Connor',
      'Reyes',
    ]) {
      assert.ok(words.includes(part), part);
    }
  }
  assert.match(table, /Supplied,-14,42[^]*'=Reyes/);
  assert.match(await pdfText(await file(`format=pdf&from=${day(1)}`)), /No entries/);
});
