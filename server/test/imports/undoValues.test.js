import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ProductImport } from '../../src/db/models/index.js';
import { checkBooks } from '../support/books.js';
import {
  countsOf,
  csv,
  importFile,
  keptOf,
  listed,
  refusalsOf,
  reorderLevelsOf,
  shelfOf,
  STOCK_HEADER,
  undoCountsOf,
  undoImport,
} from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { entriesOf } from '../support/register.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const addProduct = (client, details) =>
  client.post('/products', { name: 'Zinc', sku: 'Z', price: '2', rxRequired: false, ...details });

test('values, barcodes and reorder levels go back, apart from one that was changed since', async () => {
  const { admin } = await createPharmacy();
  const zinc = await addProduct(admin, { barcode: '111', shelf: 'A1' });
  const run = await importFile(
    admin,
    csv('sku,price,barcode,shelf,category,reorder level', 'Z,3,222,B2,Minerals,40'),
  );
  await admin.patch(`/products/${zinc.id}`, { shelf: 'C3' });

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { restored: 1, kept: 1 });
  assert.deepEqual(await listed(admin, 'price', 'barcode', 'otherBarcodes', 'shelf', 'category'), [
    '2.00|111||C3|',
  ]);
  assert.deepEqual(await reorderLevelsOf(admin), [5]);
  assert.deepEqual(await keptOf(admin, run), [
    'Zinc: Shelf: This has been changed since, and stays as it is.',
  ]);
});

test('barcodes that the file passed from product to product all go home', async () => {
  const { admin } = await createPharmacy();
  await addProduct(admin, { barcode: '111' });
  await addProduct(admin, { name: 'Iron', sku: 'I', barcode: '222' });
  const before = await listed(admin, 'name', 'barcode', 'otherBarcodes');
  const run = await importFile(
    admin,
    csv('sku,name,barcode,price,rx', 'Z,Zinc,333,2,no', 'I,Iron,111,2,no', 'B,Boron,222,2,no'),
  );
  assert.deepEqual(await listed(admin, 'name', 'barcode'), ['Boron|222', 'Iron|111', 'Zinc|333']);

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { withdrawn: 1, restored: 2 });
  assert.deepEqual(await listed(admin, 'name', 'barcode', 'otherBarcodes'), before);
});

test('a barcode stays with the product that has it now, if that one stays', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  await addProduct(admin, { barcode: '111' });
  const run = await importFile(
    admin,
    csv('sku,name,barcode,price,rx', 'Z,Zinc,333,2,no', 'B,Boron,111,2,no'),
  );
  await createBatch(pharmacy, (await admin.get('/products')).items[0]);
  await undoImport(admin, run);

  assert.deepEqual(await listed(admin, 'name', 'barcode'), ['Boron|111', 'Zinc|333']);
  assert.equal((await keptOf(admin, run))[0], 'Zinc: Barcode: 111 already belongs to Boron.');
});

for (const [role, setting, kept] of [
  ['inventory', '2.00|true|true', /Only a pharmacist or an admin may take a product off/],
  ['admin', '2.00|false|false', /^$/],
]) {
  test(`an Undo by the ${role} role lifts a prescription or a control only if that role may`, async () => {
    const pharmacy = await createPharmacy();
    const { admin, pharmacist } = pharmacy;
    const zinc = await addProduct(admin);
    await createBatch(pharmacy, zinc);
    const run = await importFile(admin, csv('sku,price,controlled drug', 'Z,3,yes'));
    await undoImport(pharmacy[role], run);

    assert.deepEqual(await listed(admin, 'price', 'rxRequired', 'controlled'), [setting]);
    assert.match(String(await keptOf(admin, run)), kept);
    const { kind } = (await entriesOf(pharmacist, zinc)).at(-1);
    assert.equal(kind, role === 'admin' ? 'closed' : 'opening');
  });
}

test('an Undo and a second import do not get round a prescription that was required since', async () => {
  const { inventory, pharmacist } = await createPharmacy();
  const file = csv('sku,name,price,rx', 'T,Tramadol,2,no');
  const run = await importFile(inventory, file);
  await pharmacist.patch(`/products/${await listed(inventory, 'id')}`, { rxRequired: true });
  await undoImport(inventory, run);

  assert.deepEqual(countsOf(await importFile(inventory, file)), { refused: 1 });
  assert.deepEqual(await listed(inventory, 'rxRequired'), ['true']);
});

test('stock keeping goes back once the imported stock is out, and stays while other stock needs it', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  const bags = await addProduct(admin, { name: 'Bags', sku: 'B' });
  await addProduct(admin);
  const run = await importFile(admin, csv('sku,qty,expiry,cost', 'B,5,N/A,1', 'Z,5,N/A,1'), {
    defaults: { batchNo: 'OPENING' },
  });
  await admin.post('/stock-batches', {
    branchId: pharmacy.branch.id,
    productId: bags.id,
    qty: 2,
    costPrice: '3',
  });
  await undoImport(admin, run);

  assert.deepEqual(await listed(admin, 'tracking', 'onHand'), ['count|2', 'lot|0']);
  assert.match(String(await keptOf(admin, run)), /^Bags: Stock keeping: .* still has Bags/);
});

test('a withdrawn product that was restored and archived by hand is refused like any other', async () => {
  const { admin } = await createPharmacy();
  const file = csv('name,price,rx', 'Zinc,2,no');
  const run = await importFile(admin, file);
  const [id] = await listed(admin, 'id');
  await undoImport(admin, run);
  for (const archived of [false, true]) {
    await admin.patch(`/products/${id}`, { archived });
  }

  assert.match(String(await refusalsOf(admin, await importFile(admin, file))), /is archived/);
});

test('an Undo that keeps failing stops, and the next one carries on', async () => {
  const { admin } = await createPharmacy();
  const run = await importFile(admin, csv('name,price,rx', 'Zinc,2,no'));
  await ProductImport.update({ status: 'undoing', attempts: 5 }, { where: { id: run.id } });
  await runJob('import-products', { importId: run.id });

  assert.match((await admin.get(`/product-imports/${run.id}`)).message, /Tap Undo again/);
  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { withdrawn: 1 });
});

const anyRow = fc.record({
  name: fc.constantFrom('Boron', 'Iron', 'Zinc'),
  price: fc.constantFrom('2', '3.5'),
  qty: fc.integer({ min: 1, max: 9 }),
  looseQty: fc.nat(5),
  lot: fc.constantFrom('A,06/2098', 'B,07/2098'),
  cost: fc.constantFrom('1', '0.3333'),
  level: fc.nat(9),
});

const fileOf = rows =>
  csv(
    `${STOCK_HEADER},pack size,loose units,reorder level`,
    ...rows.map(
      ({ name, price, qty, looseQty, lot, cost, level }) =>
        `${name},${name},${price},no,${qty},${lot},${cost},7,${looseQty},${level}`,
    ),
  );

test('undoing any imports, latest first, passes back through each state that they left', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.uniqueArray(anyRow, { minLength: 2, selector: row => row.name }), {
        minLength: 3,
        maxLength: 3,
      }),
      async files => {
        const { admin, branch } = await createPharmacy();
        const state = async () => [
          await listed(admin, 'sku', 'price', 'sellLoose', 'onHand', 'onHandLoose'),
          await reorderLevelsOf(admin),
          await shelfOf(admin),
          (await admin.get('/reports/stock-valuation')).totals.value,
        ];
        const steps = [];
        for (const rows of files) {
          steps.unshift({ before: await state(), run: await importFile(admin, fileOf(rows)) });
        }
        for (const { before, run } of steps.filter(step => step.run.canUndo)) {
          await undoImport(admin, run);
          assert.deepEqual([await state(), await keptOf(admin, run)], [before, []]);
        }
        await checkBooks(admin, [branch.id]);
      },
    ),
    { seed: 20270107, numRuns: 3, endOnFailure: true },
  ));
