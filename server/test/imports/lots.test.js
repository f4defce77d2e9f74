import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRow, sql } from '../../src/db/query.js';
import {
  countsOf,
  csv,
  importFile,
  listed,
  notesOf,
  shelfOf,
  STOCK_HEADER,
} from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { sell } from '../support/sales.js';
import { countOf } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const zincAt = (cost, qty = 10) => csv(STOCK_HEADER, `Z,Zinc,20,no,${qty},L1,06/2098,${cost}`);

test('lots with different printed prices all come in, and sell at the lowest', async () => {
  const { admin } = await createPharmacy();
  const run = await importFile(
    admin,
    csv(
      STOCK_HEADER,
      'Z,Zinc,4.00,no,0,SOLD-OUT,01/2098,1',
      'Z,Zinc,5.50,no,10,L1,06/2098,1',
      'Z,Zinc,5.00,no,5,L2,07/2098,1',
      'Z,Zinc,0,no,1,FREE,08/2098,0',
    ),
  );

  assert.deepEqual(countsOf(run), { created: 1, lotsAdded: 3 });
  assert.deepEqual(await listed(admin, 'price', 'onHand'), ['5.00|16']);
  assert.match(String(await notesOf(admin, run)), /different prices.*lowest/);
});

test('a lot from two invoices is added up, and a row that is only repeated is not', async () => {
  const { admin } = await createPharmacy();
  const file = csv(
    `${STOCK_HEADER},invoice`,
    'Z,Zinc,2,no,10,L1,06/2098,1,A',
    'Z,Zinc,2,no,10,l1,06/2098,1,B',
    'Z,Zinc,2,no,4,L1,06/2098,1.2,C',
    'Z,Zinc,2,no,4,L1,06/2098,1.2,C',
  );

  assert.equal((await importFile(admin, file)).refused, 1);
  assert.deepEqual(await shelfOf(admin), ['20 at 1', '4 at 1.2']);
  await importFile(admin, file);
  assert.deepEqual(await shelfOf(admin), ['20 at 1', '4 at 1.2']);
});

test('a corrected cost revalues what is left of an imported lot, once', async () => {
  const { admin, cashier, branch } = await createPharmacy();
  await importFile(admin, zincAt(41));
  await sell(cashier, [{ productId: (await listed(admin, 'id'))[0], qty: 3 }]);

  assert.deepEqual(countsOf(await importFile(admin, zincAt(4.1))), { updated: 1, lotsKept: 1 });
  assert.deepEqual(countsOf(await importFile(admin, zincAt(4.1))), { unchanged: 1, lotsKept: 1 });
  assert.deepEqual(await shelfOf(admin), ['7 at 4.1']);
  assert.deepEqual(
    await queryRow(
      sql`SELECT sum(value)::float FROM daily_stock_changes WHERE branch_id = ${branch.id}`,
    ),
    { sum: 28.7 },
  );
});

test('a cost given for empty cells revalues nothing', async () => {
  const { admin } = await createPharmacy();
  await importFile(admin, zincAt(4));
  await importFile(admin, zincAt(''), { defaults: { costPrice: '0' } });

  assert.deepEqual(await shelfOf(admin), ['10 at 4']);
});

test('a quantity or a cost that the import leaves as it is gets a note', async () => {
  const { admin } = await createPharmacy();
  const { id } = await admin.post('/products', {
    sku: 'Z',
    name: 'Zinc',
    price: '20',
    rxRequired: false,
  });
  await admin.post('/stock-batches', {
    productId: id,
    batchNo: 'L1',
    expiry: '06/2098',
    qty: 10,
    costPrice: '4',
  });
  const run = await importFile(admin, zincAt(5, 12));

  assert.equal(run.noted, 1);
  assert.match(String(await notesOf(admin, run)), /L1 keeps its quantity of 10.*L1 keeps its cost/);
  assert.deepEqual(await shelfOf(admin), ['10 at 4']);
});

test('a review tells of lots that are recalled or expired on arrival', async () => {
  const { admin } = await createPharmacy();
  const { id } = await admin.post('/products', { name: 'Zinc', price: '20', rxRequired: false });
  await admin.post('/recalls', { productId: id, batchNo: 'l1', reason: 'Wrong label' });
  const run = await importFile(admin, csv(zincAt(1), 'Z,Zinc,20,no,3,OLD,01/2020,1'), {
    review: true,
  });

  assert.match(String(await notesOf(admin, run)), /L1 is recalled.*OLD has expired/);
});

for (const counted of [3, 20]) {
  test(`a count of ${counted} stands when the lot's cost is corrected before it is posted`, async () => {
    const { admin } = await createPharmacy();
    await importFile(admin, zincAt(41));
    const path = `/stocktakes/${(await admin.post('/stocktakes')).id}`;
    await admin.post(
      `${path}/counts`,
      countOf((await admin.get('/stock-batches')).items[0], counted),
    );
    await importFile(admin, zincAt(4.1));
    await admin.post(`${path}/post`);

    assert.deepEqual(await listed(admin, 'onHand'), [String(counted)]);
  });
}
