import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import {
  countsOf,
  csv,
  endOfImport,
  importFile,
  listed,
  refusalsOf,
  rowsOf,
  STOCK_HEADER,
} from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const FILE = csv(
  STOCK_HEADER,
  'Z,Zinc,3,no,,,,',
  'I,Iron,2,no,7,L1,06/2098,1',
  'B,Boron,ask,no,,,,',
);

const confirm = async (client, { id }) => {
  await client.post(`/product-imports/${id}/confirm`);
  return endOfImport(client, id);
};

const withPlan = async () => {
  const { admin } = await createPharmacy();
  const zinc = await admin.post('/products', {
    sku: 'Z',
    name: 'Zinc',
    price: '2',
    rxRequired: false,
  });
  return { admin, zinc, plan: await importFile(admin, FILE, { review: true }) };
};

test('a review shows what will be added, changed and refused, and saves nothing', async () => {
  const { admin, plan } = await withPlan();

  assert.deepEqual(await listed(admin, 'name', 'price'), ['Zinc|2.00']);
  assert.deepEqual(
    [plan.status, countsOf(plan)],
    ['planned', { created: 1, updated: 1, refused: 1, lotsAdded: 1 }],
  );
  const [[added], [changed]] = await Promise.all(
    ['added', 'changed'].map(kind => rowsOf(admin, plan, kind)),
  );
  assert.deepEqual(
    [added.line, added.name, added.price, added.lots[0].qty],
    [3, 'Iron', '2.00', 7],
  );
  assert.deepEqual(changed.changes, [{ field: 'price', from: '2.00', to: '3.00' }]);
  assert.match((await refusalsOf(admin, plan))[0], /^4 Price “ask”/);
});

test('a review that is confirmed twice at once, and again later, is saved once', async () => {
  const { admin, plan } = await withPlan();
  await Promise.all([confirm(admin, plan), confirm(admin, plan)]);
  const run = await confirm(admin, plan);

  assert.deepEqual([run.status, countsOf(run)], ['done', countsOf(plan)]);
  assert.deepEqual(await listed(admin, 'name', 'price', 'onHand'), ['Iron|2.00|7', 'Zinc|3.00|0']);
});

test('a row whose product changed after the review is refused, and does nothing unseen', async () => {
  const { admin, zinc, plan } = await withPlan();
  await admin.patch(`/products/${zinc.id}`, { rxRequired: true });
  const run = await confirm(admin, plan);

  assert.deepEqual(await listed(admin, 'name', 'rxRequired'), ['Iron|false', 'Zinc|true']);
  assert.match((await refusalsOf(admin, run))[0], /^2 .*changed after the review/);
  assert.deepEqual(await rowsOf(admin, run, 'changed'), []);
});

test('a second review of a file replaces the first', async () => {
  const { admin, plan } = await withPlan();
  await importFile(admin, FILE, { review: true });

  await assertRefused(admin.attempt.post(`/product-imports/${plan.id}/confirm`), 404);
});

test('the review of a long file agrees with its import where rows far apart meet', async () => {
  const { admin } = await createPharmacy();
  const header = 'sku,barcode,name,price,rx';
  await importFile(admin, csv(header, 'Z,11,Zinc,2,no'));
  const file = csv(
    header,
    'Z,,Zinc,3,no',
    'I,22,Iron,2,no',
    ...Array.from({ length: 600 }, (_, row) => `S${row},,Item ${row},1,no`),
    ',11,,4,no',
    'B,22,Boron,2,no',
  );
  const plan = await importFile(admin, file, { review: true });

  assert.deepEqual(countsOf(plan), { created: 601, updated: 1, refused: 2 });
  assert.deepEqual(countsOf(await confirm(admin, plan)), countsOf(plan));
});
