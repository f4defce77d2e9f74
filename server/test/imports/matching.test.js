import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countsOf, csv, importFile, listed, refusalsOf } from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const DETAILS = 'name,price,rx,qty,lot,expiry,cost';
const ZINC = 'Zinc,2,no,10,Z1,06/2098,1';
const TRAMADOL = 'Tramadol,9,yes,20,T1,06/2098,4';
const LOZENGES = 'Lozenges,1,no,5,K1,03/2097,0.5';

const importInTurn = async (files, options) => {
  const { admin } = await createPharmacy();
  let run;
  for (const lines of files) {
    run = await importFile(admin, csv(...lines), options);
  }
  return { admin, run };
};

for (const [field, code] of [
  ['sku', 'Z-1'],
  ['barcode', '4006381333931'],
]) {
  test(`a ${field} that is filled in later goes to the product, and doubles nothing`, async () => {
    const { admin, run } = await importInTurn([
      [DETAILS, ZINC],
      [`${field},${DETAILS}`, `${code},${ZINC}`],
    ]);

    assert.deepEqual(countsOf(run), { updated: 1, lotsKept: 1 });
    assert.deepEqual(await listed(admin, field, 'onHand'), [`${code}|10`]);
  });
}

test('SKUs that tell two namesakes apart add only the one that was refused, in any order', async () => {
  const large = 'Zinc,7,no,3,Z2,01/2099,4';
  const { admin } = await importInTurn([
    [`pack size,${DETAILS}`, `20,${ZINC}`, `100,${large}`],
    [`sku,pack size,${DETAILS}`, `B,100,${large}`, `A,20,${ZINC}`],
  ]);

  assert.deepEqual((await listed(admin, 'sku', 'price', 'onHand')).sort(), [
    'A|2.00|10',
    'B|7.00|3',
  ]);
});

test('a SKU that two medicines shared is put right by correcting the first row', async () => {
  const { admin } = await importInTurn([
    [`sku,${DETAILS}`, `101,${TRAMADOL}`, `101,${LOZENGES}`],
    [`sku,${DETAILS}`, `100,${TRAMADOL}`, `101,${LOZENGES}`],
  ]);

  assert.deepEqual(await listed(admin, 'sku', 'name', 'rxRequired', 'onHand'), [
    '101|Lozenges|false|5',
    '100|Tramadol|true|20',
  ]);
});

test('a row under the SKU of another medicine is refused, and that medicine stays as it is', async () => {
  const { admin, run } = await importInTurn([
    [`sku,${DETAILS}`, `101,${TRAMADOL}`],
    [`sku,${DETAILS}`, `101,${LOZENGES}`],
  ]);

  assert.deepEqual(await listed(admin, 'name', 'rxRequired', 'onHand'), ['Tramadol|true|20']);
  assert.match((await refusalsOf(admin, run))[0], /^2 SKU: 101 belongs to Tramadol/);
});

test('a corrected SKU does not double stock that has a made-up lot', async () => {
  const { admin } = await importInTurn(
    [101, 100].map(sku => ['sku,name,price,rx,qty', `${sku},Zinc,2,no,10`]),
    { defaults: { batchNo: 'OPENING', expiry: '01/2098', costPrice: '1' } },
  );

  assert.deepEqual(await listed(admin, 'name', 'onHand'), ['Zinc|10']);
});

test('a strength that is filled in later doubles nothing', async () => {
  const { admin } = await importInTurn([
    [DETAILS, ZINC],
    [`strength,${DETAILS}`, `20 mg,${ZINC}`],
  ]);

  assert.deepEqual(await listed(admin, 'strength', 'onHand'), ['20 mg|10']);
});

test('a corrected name doubles nothing: a long one is mended, and a short one is asked about', async () => {
  const { admin, run } = await importInTurn([
    [DETAILS, TRAMADOL.replace('Tramadol', 'Tramadl'), ZINC.replace('Zinc', 'Zink')],
    [DETAILS, TRAMADOL, ZINC],
  ]);

  assert.deepEqual(await listed(admin, 'name', 'onHand'), ['Tramadol|20', 'Zink|10']);
  assert.match((await refusalsOf(admin, run))[0], /^3 This may be Zink/);
});
