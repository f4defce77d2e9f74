import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countsOf,
  csv,
  importFile,
  listed,
  notesOf,
  refusalsOf,
  STOCK_HEADER,
} from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const scan = async (client, barcode) => (await client.get(`/products?barcode=${barcode}`)).items[0];

for (const [lot, expiry] of [
  ['', 'N/A'],
  ['n/a', 'n/a'],
  ['-', '-'],
  ['WS1', 'néant'],
  ['', ''],
]) {
  test(`walking sticks with the lot "${lot}" and the expiry "${expiry}" are booked once, and sold`, async () => {
    const { inventory, cashier } = await createPharmacy();
    const file = csv(STOCK_HEADER, `W,Walking stick,19,no,4,${lot},${expiry},11`);
    const run = await importFile(inventory, file);

    assert.deepEqual(countsOf(run), { created: 1, lotsAdded: 1 });
    assert.match(String(await notesOf(inventory, run)), /never expires/);
    const [stick] = (await cashier.get('/products')).items;
    await sell(cashier, [{ productId: stick.id, qty: 1 }]);

    assert.deepEqual(countsOf(await importFile(inventory, file)), { unchanged: 1, lotsKept: 1 });
    assert.deepEqual(await listed(inventory, 'tracking', 'sellable', 'nextExpiry'), ['count|3|']);
  });
}

test('a missing expiry does not make a medicine last for ever', async () => {
  const pharmacy = await createPharmacy();
  await createBatch(pharmacy, await createProduct(pharmacy, { sku: 'P' }));
  const run = await importFile(
    pharmacy.inventory,
    csv(
      STOCK_HEADER,
      'P,Paracetamol,2.40,no,4,,N/A,1',
      'A,Amoxicillin,8,yes,4,,,1',
      'Z,Zinc,2,no,4,L1,,1',
    ),
  );

  assert.deepEqual(countsOf(run), { refused: 3 });
  for (const refusal of await refusalsOf(pharmacy.inventory, run)) {
    assert.match(refusal, /^\d Expiry: /);
  }
});

test('a file without lots comes in by count, if that is chosen, and a later lot gets a note', async () => {
  const { inventory } = await createPharmacy();
  await importFile(
    inventory,
    csv('name,price,rx,qty,cost', 'Crutch,30,no,2,18', 'Codeine,9,yes,2,3'),
    {
      defaults: { tracking: 'count' },
    },
  );

  assert.deepEqual(await listed(inventory, 'tracking', 'sellable'), ['count|2']);

  const run = await importFile(inventory, csv(STOCK_HEADER, ',Crutch,30,no,2,L1,06/2098,18'));
  assert.deepEqual(countsOf(run), { unchanged: 1, lotsKept: 1 });
  assert.match(String(await notesOf(inventory, run)), /its lot and expiry are left out/);
});

for (const header of [
  'Name;Price;Rx;Pack size;Price per tablet;Qty;Loose tablets;Batch;Expiry;Cost;Tracking;Shelf location;Counter only',
  'Désignation;Prix;Ordonnance;Unités par boîte;Prix au détail;Qté;Qté détail;Lot;Péremption;Coût;Suivi;Emplacement;Comptoir uniquement',
]) {
  test(`loose stock, services and shelves come in under ${header.slice(0, 16)}…`, async () => {
    const { inventory } = await createPharmacy();
    const file = csv(
      header,
      'Aspirin;5.60;no;28;0.25;19;12;L1;06/2098;2.80;lot;B4;no',
      'Codeine;9.00;yes;30;-;0;7;L2;06/2098;3;;Safe;yes',
      'Pressure check;3.00;no;;;9999;;;;0;service;;',
    );
    const run = await importFile(inventory, file);

    assert.deepEqual(
      await listed(
        inventory,
        'onHand',
        'onHandLoose',
        'sellLoose',
        'loosePrice',
        'shelf',
        'counterOnly',
      ),
      ['19|12|true|0.25|B4|false', '0|7|true||Safe|true', '0|0|false|||false'],
    );
    assert.match(String(await notesOf(inventory, run)), /^A service has no stock/);
    const again = await importFile(inventory, file);
    assert.deepEqual([countsOf(again), again.noted], [{ unchanged: 3, lotsKept: 2 }, 1]);
  });
}

test('a pack size that an open box does not allow refuses its row alone', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, { sku: 'P', sellLoose: true });
  await createBatch(pharmacy, product, { looseQty: 3 });
  await createBatch(
    pharmacy,
    await createProduct(pharmacy, { sku: 'Z', name: 'Zinc', packSize: 1 }),
  );
  const run = await importFile(pharmacy.inventory, csv('sku,pack size', 'P,24', 'Z,28'));

  assert.deepEqual(countsOf(run), { updated: 1, refused: 1 });
  assert.deepEqual(await listed(pharmacy.inventory, 'packSize', 'onHand'), ['20|50', '28|50']);
});

test('when a second barcode arrives both scan, and either file then changes nothing', async () => {
  const { inventory } = await createPharmacy();
  const codes = ['5012345678900', '042100007770'];
  const files = codes.map(code => csv('sku,name,price,rx,barcode', `Z,Zinc,2,no,${code}`));
  for (const file of files) {
    await importFile(inventory, file);
  }

  for (const [place, code] of codes.entries()) {
    assert.equal((await scan(inventory, code)).sku, 'Z');
    assert.deepEqual(countsOf(await importFile(inventory, files[place])), { unchanged: 1 });
    const byCode = await importFile(inventory, csv('barcode,price', `${code},2`));
    assert.deepEqual(countsOf(byCode), { unchanged: 1 });
  }
  const taken = await importFile(
    inventory,
    csv('name,price,rx,barcode 2', `Iron,2,no,${codes[0]}`),
  );
  assert.match(String(await refusalsOf(inventory, taken)), /belongs to Zinc/);
});

test('a row for each barcode gives one product, and its stock once', async () => {
  const { inventory } = await createPharmacy();
  const row = 'Z,Zinc,2,no,10,L1,06/2098,1';
  await importFile(inventory, csv(`${STOCK_HEADER},barcode`, `${row},11`, `${row},22`));

  assert.deepEqual(await listed(inventory, 'barcode', 'otherBarcodes', 'onHand'), ['11|22|10']);
});

for (const language of ['en', 'fr']) {
  test(`an export in ${language} changes nothing here, and gives the same products elsewhere`, async () => {
    const [pharmacy, elsewhere] = await Promise.all([createPharmacy(), createPharmacy()]);
    for (const details of [
      { sellLoose: true, loosePrice: '0.15', barcode: '11', otherBarcodes: ['22', 'OWN 7'] },
      { name: 'Stick', tracking: 'count', shelf: 'Door', otherBarcodes: ['033'] },
      { name: 'Check', tracking: 'none' },
      { name: 'Codeine', counterOnly: true, loosePrice: '0.50' },
    ]) {
      await createProduct(pharmacy, details);
    }
    await pharmacy.inventory.patch('/me', { language });
    const reader = pharmacy.inventory.with({ headers: { 'Accept-Language': language } });
    const file = await reader.get('/products/export');
    const fields =
      'name sellLoose loosePrice tracking counterOnly shelf barcode otherBarcodes'.split(' ');

    assert.match(String(file), language === 'en' ? /By count only/ : /En quantité seule/);
    assert.deepEqual(countsOf(await importFile(pharmacy.inventory, file)), { unchanged: 4 });
    await importFile(elsewhere.inventory, file);
    assert.deepEqual(
      await listed(elsewhere.inventory, ...fields),
      await listed(pharmacy.inventory, ...fields),
    );
  });
}
