import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';
import { queryRow, queryRows, raw, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import {
  countsOf,
  endOfImport,
  importFile,
  importForm,
  listed,
  refusalsOf,
  STOCK_HEADER,
} from '../support/imports.js';
import { createBranch, createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { sell } from '../support/sales.js';
import { swollenWorkbook } from '../support/swollenWorkbook.js';
import { eventually, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the row Zinc;12,75 costs 12.75 and the barcode 00123 keeps its zeros, in a French Windows file', async () => {
  const { admin } = await createPharmacy();
  const lines = [
    'Tarif, janvier, 2027',
    '',
    'DÉSIGNATION;Prix;Code-barres;Ordonnance',
    'Zinc;12,75;00123;non',
    ';;;',
    'Crème à l’œillet;1 234,50 €;;oui',
    'Fer;3;3,40094E+12;non',
    'Iode;;;non',
  ];
  const run = await importFile(admin, iconv.encode(lines.join('\r\n'), 'windows-1252'));

  assert.deepEqual(countsOf(run), { created: 2, refused: 2 });
  assert.deepEqual(await listed(admin, 'name', 'price', 'barcode', 'rxRequired'), [
    'Crème à l’œillet|1234.50||true',
    'Zinc|12.75|00123|false',
  ]);
  assert.match(
    (await refusalsOf(admin, run)).join('\n'),
    /^7 Barcode “3,40094E\+12”: A spreadsheet rounded.*\n8 Price: This is missing/,
  );
  const inFrench = admin.with({ headers: { 'Accept-Language': 'fr' } });
  assert.match(
    String(await inFrench.get(`/product-imports/${run.id}/refusals?format=csv`)),
    /8;Iode;Prix\s: Cette valeur manque/,
  );
});

for (const [language, currency, price] of [
  ['en', 'KWD', '1.250'],
  ['fr', 'EUR', '1234.50'],
]) {
  test(`an export in ${language} and ${currency} keeps =1+1 as text, and importing it changes nothing`, async () => {
    const { admin } = await createPharmacy({ currency });
    for (const details of [
      { name: '=1+1', sku: '-7' },
      { name: 'Gel  "doux"; 5,5', barcode: '00123', taxRate: '8.875' },
      { name: 'Zinc', strength: '10 mg', rxRequired: true },
      { name: 'Zinc', packSize: 1000 },
    ]) {
      await admin.post('/products', { price, rxRequired: false, ...details });
    }
    const before = await admin.get('/products');
    const file = await admin
      .with({ headers: { 'Accept-Language': language } })
      .get('/products/export');

    assert.match(String(file), /\n"'=1\+1"/);
    assert.deepEqual(countsOf(await importFile(admin, file)), { unchanged: 4 });
    assert.deepEqual(await admin.get('/products'), before);
  });
}

test('a workbook brings products, opening stock and reorder levels from the sheet that holds them', async () => {
  const { inventory } = await createPharmacy();
  const expiry = { value: new Date('2098-03-04'), format: 'dd/mm/yyyy' };
  const workbook = await writeWorkbook([
    { sheet: 'Notes', data: [['Counted by', 'Ana']] },
    {
      sheet: 'Stock',
      data: [
        [...STOCK_HEADER.split(','), 'VAT', 'Min stock'],
        [
          17,
          'Zinc',
          1.1 * 3,
          false,
          40,
          'L1',
          expiry,
          4.7 / 1000,
          { value: 0.055, format: '0.0%' },
          12,
        ],
      ],
    },
  ]).toBuffer();
  const { id } = await importFile(inventory, workbook, { name: 'Stock.XLSX' });

  assert.deepEqual(await listed(inventory, 'sku', 'price', 'taxRate', 'sellable', 'nextExpiry'), [
    '17|3.30|5.5|40|2098-03-04',
  ]);
  assert.deepEqual(
    await queryRows(sql`
      SELECT delta, cost_price, reorder_level FROM stock_moves
      JOIN stock_batches USING (product_id) JOIN stock_levels USING (product_id) WHERE ref_id = ${id}`),
    [{ delta: 40, costPrice: '0.0047', reorderLevel: 12 }],
  );
});

test('a corrected file imported after a sale doubles neither products nor stock', async () => {
  const { admin, cashier } = await createPharmacy();
  const fileWith = (zincExpiry, ironExpiry) =>
    [
      STOCK_HEADER,
      'Z,Zinc,2,no,10,L1,06/2098,1',
      `Z,Zinc,2,no,5,L2,${zincExpiry},1`,
      `I,Iron,2,no,7,L1,${ironExpiry},1`,
    ].join('\n');
  assert.deepEqual(countsOf(await importFile(admin, fileWith('soon', '01/2098'))), {
    created: 2,
    refused: 1,
    lotsAdded: 2,
  });
  await sell(cashier, [{ productId: (await listed(admin, 'id'))[1], qty: 10 }]);

  const again = await importFile(admin, fileWith('07/2098', '02/2098'));
  assert.deepEqual(countsOf(again), { unchanged: 1, refused: 1, lotsAdded: 1, lotsKept: 1 });
  assert.match(
    (await refusalsOf(admin, again))[0],
    /^4 This may be the stock that you already have as lot L1/,
  );
  assert.deepEqual(await listed(admin, 'name', 'onHand'), ['Iron|7', 'Zinc|5']);
});

test('stock that came in under a made-up lot is not booked again under its real one', async () => {
  const { admin } = await createPharmacy();
  await importFile(admin, `${STOCK_HEADER}\nZ,Zinc,2,no,10,,,1`, {
    defaults: { batchNo: 'OPENING', expiry: '01/2098' },
  });
  const again = await importFile(admin, `${STOCK_HEADER}\nZ,Zinc,2,no,10,L1,06/2098,1`);

  assert.deepEqual(countsOf(again), { refused: 1 });
  assert.deepEqual(await listed(admin, 'onHand'), ['10']);
});

test('a file without a prescription column needs a choice, which leaves known medicines as they are', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createProduct(pharmacy, {
    name: 'Amoxicillin',
    strength: null,
    rxRequired: true,
  });
  const file = 'What,How much\nAmoxicillin,3\nZinc,2';
  const columns = { name: 'What', price: 'How much' };

  const { status, code } = await importFile(pharmacy.admin, file, { columns });
  assert.deepEqual([status, code], ['failed', 'imports.needs.rxRequired']);
  await importFile(pharmacy.admin, file, { columns, defaults: { rxRequired: false } });
  assert.deepEqual(await listed(pharmacy.admin, 'name', 'price', 'rxRequired', 'packSize'), [
    'Amoxicillin|3.00|true|20',
    'Zinc|2.00|false|1',
  ]);
  assert.deepEqual(
    await queryRows(sql`SELECT action, details FROM audit_logs WHERE entity_id = ${id}`),
    [
      {
        action: 'product.repriced',
        details: { name: 'Amoxicillin', oldPrice: '2.40', newPrice: '3.00' },
      },
    ],
  );
});

test('stock is not booked until an admin of several branches names one', async () => {
  const { admin, tenant } = await createPharmacy();
  await createBranch(tenant);
  const run = await importFile(admin, `${STOCK_HEADER}\nZ,Zinc,2,no,10,L1,06/2098,1`);
  assert.deepEqual([run.code, run.created], ['imports.needs.branch', 0]);
});

test('an import that broke off, and was sent and retried twice, saves each row once', async () => {
  const { admin, tenant } = await createPharmacy();
  const rows = Array.from(
    { length: 600 },
    (_, row) => `S${row},Item ${row},1,no,2,LOT${row},06/2098,1`,
  );
  const form = importForm([STOCK_HEADER, ...rows].join('\n'), { id: randomUUID() });
  const alterBatches = change => queryRow(raw(`ALTER TABLE stock_batches ${change}`));

  await alterBatches("ADD CONSTRAINT breaks_off CHECK (batch_no <> 'LOT550')");
  const [{ id }] = await Promise.all(
    [form, form].map(body => admin.post('/product-imports', body)),
  );
  await eventually(async () => (await admin.get(`/product-imports/${id}`)).created === 500);
  await assert.rejects(runJob('import-products', { importId: id }), /breaks_off/);
  await alterBatches('DROP CONSTRAINT breaks_off');
  await Promise.all([id, id].map(importId => runJob('import-products', { importId })));

  assert.deepEqual(countsOf(await endOfImport(admin, id)), { created: 600, lotsAdded: 600 });
  assert.deepEqual(
    await queryRow(sql`SELECT sum(qty)::int FROM stock_batches WHERE tenant_id = ${tenant.id}`),
    { sum: 1200 },
  );
});

test('a file that cannot be taken is refused with the cause, and the server carries on', async () => {
  const { admin } = await createPharmacy();
  const preview = (name, content) =>
    admin.attempt.post('/product-imports/preview', importForm(content, { name }));

  await assertRefused(preview('huge.xlsx', swollenWorkbook(600)), 422, 'imports.tooHeavy');
  await assertRefused(preview('text.xlsx', 'name,price'), 422, 'imports.unreadable');
  await assertRefused(preview('long.csv', Buffer.alloc(21 * 1024 * 1024)), 413);
  assert.match(
    (await preview('quote.csv', 'name,price\nZinc,1\n"Iron,2\nIodine,3')).body.message,
    /quotation mark on line 3/,
  );
  await assertRefused(
    admin.attempt.post('/product-imports', importForm('name,price', { columns: '{' })),
    422,
  );
});
