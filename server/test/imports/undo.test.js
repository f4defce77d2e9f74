import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkStock } from '../stock/trading/checkStock.js';
import { ALL_TIME, byAccount, checkBooks, readJournal } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import {
  countsOf,
  csv,
  endOfImport,
  importFile,
  importForm,
  keptOf,
  listed,
  reorderLevelsOf,
  shelfOf,
  STOCK_HEADER,
  undoCountsOf,
  undoImport,
} from '../support/imports.js';
import { readyOrder } from '../support/orders.js';
import { createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { itemOf, prescribe } from '../support/prescriptions.js';
import { entriesOf } from '../support/register.js';
import { sell, units } from '../support/sales.js';
import { batchesOf, countOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const FILE = csv(
  STOCK_HEADER,
  'I,Iron,3,no,5,I1,05/2098,1',
  'Z,Zinc,2,no,10,L1,06/2098,1.5',
  'Z,Zinc,2,no,4,L2,07/2098,1.25',
);

const zincAt = cost => csv(STOCK_HEADER, `Z,Zinc,20,no,10,L1,06/2098,${cost}`);

const productsOf = async client => (await client.get('/products')).items;

test('an Undo takes out the stock and archives the products, and the books show no loss', async () => {
  const { admin, inventory, branch } = await createPharmacy();
  const run = await importFile(inventory, FILE);
  const [iron] = await productsOf(admin);
  const undone = await undoImport(inventory, run);

  assert.deepEqual([run.canUndo, undone.canUndo, undone.status], [true, false, 'undone']);
  assert.deepEqual(undoCountsOf(undone), { withdrawn: 2, lotsTakenOut: 3 });
  assert.deepEqual([await productsOf(admin), await shelfOf(admin)], [[], []]);
  assert.deepEqual(
    (await admin.get(`/stock-moves?productId=${iron.id}`)).items.map(
      ({ reason, kind, delta, note }) => [reason, kind, delta, note],
    ),
    [
      ['correction', 'undone', -5, 'products.csv'],
      ['receive', null, 5, null],
    ],
  );
  assert.deepEqual(byAccount(await readJournal(admin)), {});
  assert.equal(Number((await admin.get(`/reports/profit?${ALL_TIME}`)).totals.profit), 0);
  await checkBooks(admin, [branch.id]);
});

test('the same file books its stock again after an Undo, as often as it takes, and leaves no twins', async () => {
  const { admin } = await createPharmacy();
  let run = await importFile(admin, FILE);
  const first = await listed(admin, 'id', 'sku', 'onHand');

  for (let round = 0; round < 2; round += 1) {
    assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { withdrawn: 2, lotsTakenOut: 3 });
    run = await importFile(admin, FILE);
    assert.deepEqual(countsOf(run), { created: 2, lotsAdded: 3 });
    assert.deepEqual(await listed(admin, 'id', 'sku', 'onHand'), first);
  }
  assert.deepEqual((await admin.get('/products?archived=true')).items, []);
  assert.deepEqual(countsOf(await importFile(admin, FILE)), { unchanged: 2, lotsKept: 3 });
});

test('the right file may use the wrong one’s codes for other medicines, and correct its lots', async () => {
  const { admin } = await createPharmacy();
  await admin.post('/products', { name: 'Zinc', sku: 'Z', price: '2', rxRequired: false });
  await undoImport(admin, await importFile(admin, FILE));
  const right = csv(STOCK_HEADER, 'I,Ibuprofen,4,no,7,I1,05/2098,1', 'Z,Zinc,2,no,9,L1,08/2098,1');

  assert.deepEqual(countsOf(await importFile(admin, right)), {
    created: 1,
    unchanged: 1,
    lotsAdded: 2,
  });
  assert.deepEqual(await listed(admin, 'name', 'onHand'), ['Ibuprofen|7', 'Zinc|9']);
});

for (const undoesFirst of [true, false]) {
  test(`stock in the wrong branch ends up in the right one, with the Undo ${undoesFirst ? 'before' : 'after'} the second import`, async () => {
    const pharmacy = await createPharmacy();
    const [wrong, right] = [pharmacy.inventory, (await secondBranch(pharmacy)).inventory];
    await wrong.post('/products', { name: 'Zinc', sku: 'Z', price: '9', rxRequired: false });
    const file = csv(
      `${STOCK_HEADER},reorder level`,
      'I,Iron,3,no,5,I1,05/2098,1,30',
      'Z,Zinc,2,no,10,L1,06/2098,1,40',
    );
    const run = await importFile(wrong, file);
    const steps = [() => undoImport(wrong, run), () => importFile(right, file)];
    for (const step of undoesFirst ? steps : steps.reverse()) {
      await step();
    }

    assert.deepEqual(await listed(wrong, 'name', 'price', 'onHand'), [
      'Iron|3.00|0',
      'Zinc|2.00|0',
    ]);
    assert.deepEqual(await reorderLevelsOf(wrong), [5, 5]);
    assert.deepEqual(await listed(right, 'onHand'), ['5', '10']);
    assert.deepEqual(await reorderLevelsOf(right), [30, 40]);
  });
}

test('a lot that was sold from, reserved, counted or corrected stays whole, and is not booked twice', async () => {
  const pharmacy = await createPharmacy();
  const { admin, cashier, branch } = pharmacy;
  const names = ['Corrected', 'Counted', 'Reserved', 'Sold'];
  const file = csv(
    STOCK_HEADER,
    ...names.map(name => `${name},${name},2,no,10,A,06/2098,1`),
    'Sold,Sold,2,no,6,B,07/2098,1',
  );
  const run = await importFile(admin, file);
  const [corrected, counted, reserved, sold] = await productsOf(admin);
  await sell(cashier, [units(sold, 3)]);
  await readyOrder(await createPerson(), pharmacy, [units(reserved, 2)]);
  await admin.patch(`/stock-batches/${(await batchesOf(admin, corrected))[0].id}`, {
    costPrice: '1.5',
    reason: 'As on the invoice',
  });
  const stocktake = await admin.post('/stocktakes', { branchId: branch.id });
  const [countedBatch] = await batchesOf(admin, counted);
  await admin.post(`/stocktakes/${stocktake.id}/counts`, countOf(countedBatch, 10));

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { lotsTakenOut: 1, kept: 4 });
  assert.deepEqual(await listed(admin, 'onHand'), ['10', '10', '10', '7']);
  assert.match(
    (await keptOf(admin, run)).slice(-2).join('\n'),
    /^Sold: This product is in use.*\nSold: Lot A has been sold from/,
  );
  await checkStock(new Map());
  await checkBooks(admin, [branch.id]);

  await importFile(admin, file);
  assert.deepEqual(await listed(admin, 'onHand'), ['10', '10', '10', '13']);
});

test('a product without stock stays once it is sold, prescribed or ordered from a supplier', async () => {
  const pharmacy = await createPharmacy();
  const { admin, cashier, branch } = pharmacy;
  const run = await importFile(
    admin,
    csv(
      'name,price,rx,stock keeping',
      'Bought,1,no,lot',
      'Idle,1,no,lot',
      'Prescribed,1,yes,lot',
      'Sold,1,no,service',
    ),
  );
  const [bought, , prescribed, sold] = await productsOf(admin);
  await sell(cashier, [units(sold)]);
  await prescribe(pharmacy, await createPatient(pharmacy), [itemOf(prescribed)]);
  await admin.post('/purchase-orders', {
    branchId: branch.id,
    supplierId: (await admin.post('/suppliers', { name: 'Northline' })).id,
    lines: [{ productId: bought.id, qty: 2, unitCost: '0.5' }],
  });

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { withdrawn: 1, kept: 3 });
  assert.deepEqual(await listed(admin, 'name'), ['Bought', 'Prescribed', 'Sold']);
});

test('a controlled drug’s register shows who took the stock out, and comes back to nothing', async () => {
  const { admin, inventory, pharmacist } = await createPharmacy();
  const file = csv(
    `${STOCK_HEADER},pack size,controlled drug`,
    'M,Morphine,14,yes,2,M1,06/2098,5,28,yes',
  );
  const run = await importFile(admin, file);
  const [morphine] = await productsOf(admin);
  await undoImport(inventory, run);
  await importFile(admin, file);

  const entries = await entriesOf(pharmacist, morphine);
  assert.deepEqual(
    entries.map(({ kind, units: moved, balance }) => `${kind} ${moved} ${balance}`),
    ['received 56 56', 'correction -56 0', 'received 56 56'],
  );
  assert.equal(entries[1].staffName, inventory.profile.fullName);
});

test('a corrected cost goes back for what is left of the lot', async () => {
  const { admin, cashier, branch } = await createPharmacy();
  await importFile(admin, zincAt(4));
  const run = await importFile(admin, zincAt(40));
  await sell(cashier, [units((await productsOf(admin))[0], 3)]);

  assert.deepEqual(undoCountsOf(await undoImport(admin, run)), { restored: 1, kept: 1 });
  assert.deepEqual(await shelfOf(admin), ['7 at 4']);
  assert.match(String(await keptOf(admin, run)), /gone or set aside keep the imported cost/);
  await checkBooks(admin, [branch.id]);
});

test('an import waits for the Undo of a later one that shares its products, and of no other', async () => {
  const { admin } = await createPharmacy();
  const wrong = await importFile(admin, FILE);
  const right = await importFile(admin, zincAt(5));
  await importFile(admin, csv(STOCK_HEADER, 'C,Calcium,4,no,7,C1,06/2098,2'));

  const undoing = admin.attempt.post(`/product-imports/${wrong.id}/undo`);
  const { message } = await assertRefused(undoing, 409, 'imports.undoLaterFirst');
  assert.ok(message.includes(right.fileName));

  await admin.post(`/product-imports/${right.id}/undo`);
  await undoImport(admin, wrong);
  assert.deepEqual(await listed(admin, 'name', 'onHand'), ['Calcium|7']);
});

test('two tablets that undo at once take the stock out once, and a late repeat spares the next import', async () => {
  const { admin, inventory } = await createPharmacy();
  const run = await importFile(admin, FILE);
  const undone = await Promise.all([admin, inventory].map(client => undoImport(client, run)));
  await importFile(admin, FILE);

  assert.deepEqual(
    [...undone, await undoImport(admin, run)].map(undoCountsOf),
    Array(3).fill({ withdrawn: 2, lotsTakenOut: 3 }),
  );
  assert.deepEqual(await listed(admin, 'onHand'), ['5', '14']);
  const { items } = await admin.get('/audit-logs');
  assert.equal(items.filter(({ action }) => action === 'productImport.undone').length, 1);
});

test('an import that is sent straight after an Undo waits for it', async () => {
  const { admin } = await createPharmacy();
  const rows = Array.from({ length: 600 }, (_, n) => `S${n},Item ${n},2,no,3,L${n},06/2098,1`);
  const file = csv(STOCK_HEADER, ...rows);
  await admin.post(`/product-imports/${(await importFile(admin, file)).id}/undo`);

  assert.deepEqual(countsOf(await importFile(admin, file)), { created: 600, lotsAdded: 600 });
});

test('a review, and an import that changed nothing, have nothing to undo', async () => {
  const { admin } = await createPharmacy();
  const { id } = await admin.post('/product-imports', importForm(FILE, { review: true }));
  const review = await endOfImport(admin, id);
  const first = await importFile(admin, FILE, { name: 'first.csv' });
  const repeat = await importFile(admin, FILE, { name: 'repeat.csv' });

  for (const run of [review, repeat]) {
    const { status } = await admin.attempt.post(`/product-imports/${run.id}/undo`);
    assert.deepEqual([run.canUndo, status], [false, 409]);
  }
  assert.deepEqual(undoCountsOf(await undoImport(admin, first)), { withdrawn: 2, lotsTakenOut: 3 });
});
