import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countsOf,
  csv,
  importFile,
  importForm,
  listed,
  refusalsOf,
  rowsOf,
} from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const HEADLESS = csv('Z,2.00,Zinc,', 'I,3.00,Iron,no', 'A,8.40,Amoxicillin,Rx');
const defaults = { rxRequired: false };

test('a file without a header gives every row, with its columns named by number', async () => {
  const { admin } = await createPharmacy();
  const columns = { name: '3', price: '2', rxRequired: '4' };
  await importFile(admin, HEADLESS, { hasHeader: false, columns, defaults });

  assert.deepEqual(await listed(admin, 'name', 'rxRequired'), [
    'Amoxicillin|true',
    'Iron|false',
    'Zinc|false',
  ]);
});

test('a row of products is not taken for a header', async () => {
  const { admin } = await createPharmacy();
  const { hasHeader, headers, rowCount } = await admin.post(
    '/product-imports/preview',
    importForm(HEADLESS),
  );
  const run = await importFile(admin, HEADLESS, {
    columns: { name: 'Iron', price: '3.00' },
    defaults,
  });

  assert.deepEqual([hasHeader, headers, rowCount], [false, ['1', '2', '3', '4'], 3]);
  assert.deepEqual([run.code, run.created], ['imports.noHeader', 0]);
});

test('each line above the header is listed: a title as skipped, and a product as refused', async () => {
  const { admin } = await createPharmacy();
  const run = await importFile(
    admin,
    csv('Price list', '', 'Iron,3,no', 'Name,Price,Rx', 'Zinc,2,no'),
  );

  assert.deepEqual(
    [countsOf(run), run.skipped, run.headerLine],
    [{ created: 1, refused: 1 }, 1, 4],
  );
  assert.match((await refusalsOf(admin, run))[0], /^3 .*above the header/);
  assert.deepEqual(
    (await rowsOf(admin, run, 'skipped')).map(row => [row.line, row.name]),
    [[1, 'Price list']],
  );
});

test('a file with no prices says so', async () => {
  const { admin } = await createPharmacy();
  const file = csv('Zulassung,Bezeichnung', '450,Zink', '451,Eisen');

  for (const columns of [{}, { name: 'Bezeichnung' }]) {
    assert.match(String((await importFile(admin, file, { columns })).message), /price/);
  }
});

test('two columns that could be the price are asked about', async () => {
  const { admin } = await createPharmacy();
  const file = csv('Name,MRP,Price,Rx', 'Zinc,5,3,no');

  const { columns, priceColumns } = await admin.post('/product-imports/preview', importForm(file));
  assert.deepEqual([columns.price, priceColumns], [undefined, ['MRP', 'Price']]);
  assert.match((await importFile(admin, file)).message, /“MRP”.*“Price”/);

  await importFile(admin, file, { columns: { price: 'MRP' } });
  assert.deepEqual(await listed(admin, 'price'), ['5.00']);
});

test('a strength gets its unit from a column of units, and not from one of packs', async () => {
  const { admin } = await createPharmacy();
  const header = 'Name,Strength,Unit,Price';
  await importFile(admin, csv(header, 'A,500,mg,1', 'B,1,%,1', 'C,5 mg,mg,1', 'D,,ml,1'), {
    defaults,
  });
  await importFile(admin, csv(header, 'E,500,Box,1'), { defaults });

  assert.deepEqual(await listed(admin, 'strength'), ['500 mg', '1%', '5 mg', '', '500']);
});
