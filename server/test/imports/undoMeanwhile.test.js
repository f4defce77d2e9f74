import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkBooks } from '../support/books.js';
import {
  countsOf,
  csv,
  importFile,
  keptOf,
  listed,
  reorderLevelsOf,
  shelfOf,
  STOCK_HEADER,
  undoCountsOf,
  undoImport,
} from '../support/imports.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { photograph } from '../support/productPhotos.js';
import { entriesOf } from '../support/register.js';
import { units } from '../support/sales.js';
import { batchesOf, countOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const zincAt = cost => csv(STOCK_HEADER, `Z,Zinc,20,no,10,L1,06/2098,${cost}`);

const productsOf = async client => (await client.get('/products')).items;

test('a new product that was edited or photographed since stays, with that work', async () => {
  const { admin } = await createPharmacy();
  const run = await importFile(
    admin,
    csv('name,price,rx', 'Idle,1,no', 'Photographed,1,no', 'Repriced,1,no', 'Scanned,1,no'),
  );
  const [, photographed, repriced, scanned] = await productsOf(admin);
  await photograph(admin, photographed);
  await admin.patch(`/products/${repriced.id}`, { price: '2' });
  await admin.patch(`/products/${scanned.id}`, { barcode: '111' });

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { withdrawn: 1, kept: 3 });
  assert.deepEqual(await listed(admin, 'name', 'price', 'barcode'), [
    'Photographed|1.00|',
    'Repriced|2.00|',
    'Scanned|1.00|111',
  ]);
});

test('an Undo and a second import do not get round a control that was set since', async () => {
  const { inventory, pharmacist } = await createPharmacy();
  const file = csv(STOCK_HEADER, 'M,Morphine,14,yes,2,M1,06/2098,5');
  const run = await importFile(inventory, file);
  await pharmacist.patch(`/products/${await listed(inventory, 'id')}`, { controlled: true });
  await undoImport(inventory, run);
  await importFile(inventory, file);

  assert.deepEqual(await listed(inventory, 'controlled', 'onHand'), ['true|2']);
});

for (const [countedUnits, balance] of [
  [56, 56],
  [0, 0],
]) {
  test(`after a balance check that found ${countedUnits} of 56 imported units, an Undo leaves ${balance}`, async () => {
    const { admin, inventory, pharmacist } = await createPharmacy();
    const run = await importFile(
      admin,
      csv(`${STOCK_HEADER},pack size,controlled drug`, 'M,Morphine,14,yes,2,M1,06/2098,5,28,yes'),
    );
    const [morphine] = await productsOf(admin);
    await pharmacist.post('/controlled-register/checks', { productId: morphine.id, countedUnits });
    await undoImport(inventory, run);

    assert.equal((await entriesOf(pharmacist, morphine)).at(-1).balance, balance);
  });
}

test('a new product stays if an open stocktake found it under another lot', async () => {
  const { admin, branch } = await createPharmacy();
  const run = await importFile(admin, zincAt(4));
  const [batch] = await batchesOf(admin, (await productsOf(admin))[0]);
  const { id } = await admin.post('/stocktakes', { branchId: branch.id });
  await admin.post(`/stocktakes/${id}/counts`, countOf({ ...batch, batchNo: 'L7' }, 6));
  await undoImport(admin, run);
  await admin.post(`/stocktakes/${id}/post`);

  assert.deepEqual(await listed(admin, 'sku', 'onHand'), ['Z|6']);
  await checkBooks(admin, [branch.id]);
});

test('a lot that a stocktake missed and an Undo then took out is not taken out twice', async () => {
  const { admin, branch } = await createPharmacy();
  await importFile(admin, zincAt(4));
  const [batch] = await batchesOf(admin, (await productsOf(admin))[0]);
  const run = await importFile(admin, csv(zincAt(4), 'Z,Zinc,20,no,3,L2,07/2098,4'));
  const { id } = await admin.post('/stocktakes', { branchId: branch.id });
  await admin.post(`/stocktakes/${id}/counts`, countOf(batch, 10));
  await undoImport(admin, run);
  await admin.post(`/stocktakes/${id}/post`);

  assert.deepEqual(await shelfOf(admin), ['10 at 4']);
  assert.deepEqual(await listed(admin, 'onHand'), ['10']);
  await checkBooks(admin, [branch.id]);
});

test('units whose cost an import corrected are never taken out, even once their former batch has another lot', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  await importFile(admin, zincAt(4));
  const [zinc] = await productsOf(admin);
  const [former] = await batchesOf(admin, zinc);
  await readyOrder(await createPerson(), pharmacy, [units(zinc, 2)]);
  const run = await importFile(admin, zincAt(5));
  await admin.patch(`/stock-batches/${former.id}`, { batchNo: 'L7', reason: 'As on the box' });
  await undoImport(admin, run);

  assert.deepEqual(await shelfOf(admin), ['2 at 4', '8 at 5']);
  assert.match(String(await keptOf(admin, run)), /L1 has been corrected since/);
});

test('a value goes back if another branch’s later import left its cell empty', async () => {
  const pharmacy = await createPharmacy();
  const [own, other] = [pharmacy.inventory, (await secondBranch(pharmacy)).inventory];
  await importFile(own, csv('sku,name,price,rx', 'Z,Zinc,2,no'));
  const run = await importFile(own, csv('sku,price', 'Z,200'));
  await importFile(other, csv('sku,price,shelf', 'Z,,A1'));
  await undoImport(own, run);

  assert.deepEqual(await listed(own, 'price', 'shelf'), ['2.00|A1']);
});

test('a reorder level goes back at a branch that is newer than its product', async () => {
  const pharmacy = await createPharmacy();
  await importFile(pharmacy.admin, csv('sku,name,price,rx', 'Z,Zinc,2,no'));
  const { inventory } = await secondBranch(pharmacy);
  const run = await importFile(inventory, csv('sku,reorder level', 'Z,40'));
  assert.deepEqual(countsOf(run), { updated: 1 });
  await undoImport(inventory, run);

  assert.deepEqual(await reorderLevelsOf(inventory), [5]);
});
