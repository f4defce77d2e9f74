import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { importFile, importForm, listed, refusalsOf } from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const ROW = { name: 'Zinc', price: 2, rx: false, qty: 4, lot: 'L1', expiry: '06/2098', cost: 1 };
const name = 'stock.xlsx';

const shown = (value, format) => ({ value, format });

const workbookWith = cells => {
  const row = { ...ROW, ...cells };
  return writeWorkbook([Object.keys(row), Object.values(row)]).toBuffer();
};

const rewritten = (workbook, rewrite) =>
  zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(workbook)).map(([path, bytes]) => [
        path,
        strToU8(rewrite(strFromU8(bytes), path)),
      ]),
    ),
  );

/** The one product that a workbook brings, with its batch, or else its `refusal`. */
const imported = async workbook => {
  const { admin } = await createPharmacy();
  const run = await importFile(admin, await workbook, { name });
  const [product, batch] = await Promise.all(
    ['/products', '/stock-batches'].map(async path => (await admin.get(path)).items[0]),
  );
  return { ...batch, ...product, refusal: run.message ?? (await refusalsOf(admin, run))[0] };
};

test('percents, leading zeros, rounded prices and months are read as the workbook shows them', async () => {
  const { strength, batchNo, sku, price, expiry } = await imported(
    workbookWith({
      strength: shown(0.01, '0%'),
      lot: shown(4512, '000000'),
      sku: shown(7, '"P-"000'),
      price: shown(3.1995, '#,##0.00 "€"'),
      expiry: shown(new Date('2098-01-01'), 'mmm-yy'),
    }),
  );

  assert.deepEqual(
    [strength, batchNo, sku, price, expiry],
    ['1%', '004512', 'P-007', '3.20', '2098-01-31'],
  );
});

test('a format costs a barcode, a tax rate, a cost and an expiry nothing of what they hold', async () => {
  const { barcode, sku, taxRate, costPrice, expiry } = await imported(
    workbookWith({
      barcode: shown(3400949497294, '0.00E+00'),
      sku: shown(12345, '#,##0.00'),
      vat: shown(0.055, '0%'),
      cost: shown(0.0047, '0.00'),
      expiry: shown(new Date('2098-01-15'), 'mmm-yy'),
    }),
  );

  assert.deepEqual(
    [barcode, sku, taxRate, costPrice, expiry],
    ['3400949497294', '12345', '5.5', '0.0047', '2098-01-15'],
  );
});

test('letters and signs that a format adds leave the number as it is', async () => {
  const { strength, taxRate, price } = await imported(
    workbookWith({
      strength: shown(500, '0\\ \\m\\g'),
      vat: shown(5, '0\\%'),
      price: shown(120, '\\K\\s\\h\\ 0.00'),
    }),
  );

  assert.deepEqual([strength, taxRate, price], ['500 mg', '5', '120.00']);
});

for (const [what, cells, reason] of [
  ['a date shown without its year', { expiry: shown(new Date('2098-01-27'), 'd-mmm') }, /no year/],
  ['a strength that is shown rounded', { strength: shown(0.005, '0%') }, /holds 0\.5%/],
  ['a quantity that is shown rounded', { qty: shown(2.5, '0') }, /holds 2\.5/],
  ['a price that is shown as 0', { price: shown(0.4, '0') }, /holds 0\.4/],
  ['a price that became a date', { price: shown(new Date('2098-05-12'), 'dd.mm') }, /into a date/],
]) {
  test(`${what} is refused with the cause`, async () => {
    assert.match(String((await imported(workbookWith(cells))).refusal), reason);
  });
}

const withCell = async (address, cell) =>
  rewritten(await workbookWith(), xml =>
    xml.replace(new RegExp(`<c r="${address}".*?</c>`), `<c r="${address}"${cell}</c>`),
  );

test('a formula gives its result, also when that is 0, and one that failed is refused', async () => {
  assert.equal(Number((await imported(withCell('G2', '><f>B2*0</f><v>0</v>'))).costPrice), 0);
  assert.match(
    (await imported(withCell('D2', ' t="e"><f>1/0</f><v>#DIV/0!</v>'))).refusal,
    /Quantity.*formula/,
  );
});

test('a workbook whose tags have a prefix, as .NET programs write them, is read', async () => {
  const workbook = rewritten(await workbookWith(), (xml, path) =>
    /^xl\/[^_]*\.xml$/.test(path)
      ? xml.replace(/<(\/?)(\w+[ />])/g, '<$1x:$2').replace('xmlns=', 'xmlns:x=')
      : xml,
  );

  assert.equal((await imported(workbook)).onHand, 4);
});

test('a workbook that a download left with a line break at its end is read', async () => {
  const { admin } = await createPharmacy();
  const workbook = Buffer.concat([await workbookWith(), Buffer.from('\n')]);

  assert.equal(
    (await admin.post('/product-imports/preview', importForm(workbook, { name }))).rowCount,
    1,
  );
});

test('an import names the sheets that it did not read', async () => {
  const { admin } = await createPharmacy();
  const sheetOf = (sheet, product) => ({
    sheet,
    data: [
      ['name', 'price', 'rx'],
      [product, 2, 'no'],
    ],
  });
  const workbook = await writeWorkbook([
    sheetOf('Tablets', 'Zinc'),
    sheetOf('Syrups', 'Iron'),
  ]).toBuffer();

  assert.deepEqual((await importFile(admin, workbook, { name })).skippedSheets, ['Syrups']);
  assert.deepEqual(await listed(admin, 'name'), ['Zinc']);
});
