import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeWorkbook from 'write-excel-file/node';
import { assertRefused, fileForm } from '../support/client.js';
import { expectDelivery, invoiceFile } from '../support/deliveries.js';
import { createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('every row of a supplier’s file is matched by barcode, code or name, shown unmatched, or named as left out', async () => {
  const pharmacy = await createPharmacy();
  await createProduct(pharmacy, { otherBarcodes: ['9506000111117'] });
  await createProduct(pharmacy, { name: 'Zinc', sku: 'Z-1' });
  await createProduct(pharmacy, { name: 'Bisoprolol', strength: '2.5 mg' });
  await createProduct(pharmacy, { name: 'Walking stick', strength: null, tracking: 'count' });
  await createProduct(await createPharmacy(), { name: 'Iron' });

  const { rows, leftOut } = await pharmacy.procurement.post(
    '/delivery-files/rows',
    invoiceFile([
      'Facture 2027-14',
      'EAN;Code;Désignation;Qté;UG;PU HT;Remise;Lot;Péremption',
      '9506000111117;;PARA 500;10;1;5,50;5%;P1;06/2040',
      ';z-1;Zinc sulf.;2;;1,20;;Z1;soon',
      ';;BISOPROLOL 2.5MG TABLETS;3;;2,00;;B1;06/2040',
      ';;Walking stick;4;;6,00;;N/A;N/A',
      ';Z-1;Bisoprolol 25 mg;3;;2,00;;B2;06/2040',
      ';;Iron 500 mg;1;;2,00;;I1;06/2040',
      ';;Zinc 500 mg;0;;1,20;;;',
      'Total HT;;;;;92,65;;;',
    ]),
  );

  assert.deepEqual(
    rows.map(({ line, product, problems }) => [line, product?.name, problems[0]?.field]),
    [
      [3, 'Paracetamol', undefined],
      [4, 'Zinc', 'expiry'],
      [5, 'Bisoprolol', undefined],
      [6, 'Walking stick', undefined],
      [7, undefined, undefined],
      [8, undefined, undefined],
    ],
  );
  const [{ qty, freeQty, costPrice, discountPercent, expiry }] = rows;
  assert.deepEqual(
    [qty, freeQty, costPrice, discountPercent, expiry],
    [10, 1, '5.5', '5', '2040-06-30'],
  );
  assert.deepEqual(
    leftOut.map(({ line, problem }) => [line, problem.code]),
    [
      [9, 'deliveries.nothingCame'],
      [10, 'imports.totalRow'],
    ],
  );
});

test('a discount that is really an amount is noticed, and a file needs its quantities', async () => {
  const { procurement: officer } = await createPharmacy();
  const file = ['Item,Cases,Price,Discount,Amount', 'Zinc,10,5.00,5.00,45.00'];
  const columns = JSON.stringify({ qty: 'Cases' });

  await assertRefused(
    officer.attempt.post('/delivery-files/rows', invoiceFile(file)),
    422,
    'deliveries.needsQtyColumn',
  );
  const { rows } = await officer.post('/delivery-files/rows', invoiceFile(file, { columns }));
  assert.match(rows[0].problems[0].message, /amount is 45, .* make 47\.5/);
});

test('a workbook’s numeric barcode, date, percent and hidden decimals are read', async () => {
  const { officer, product } = await expectDelivery({ barcode: '9506000111117' });
  const workbook = await writeWorkbook([
    ['Northline, invoice 77'],
    ['EAN', 'Qty', 'Unit price', 'Discount', 'Batch', 'Expiry'],
    [
      9506000111117,
      10,
      { value: 1.2345, format: '0.00' },
      { value: 0.05, format: '0%' },
      { value: 4512, format: '000000' },
      { value: new Date('2040-06-05'), format: 'dd/mm/yyyy' },
    ],
  ]).toBuffer();
  const { rows } = await officer.post(
    '/delivery-files/rows',
    fileForm('file', 'invoice.xlsx', workbook),
  );

  assert.deepEqual(
    rows.map(row => [
      row.productId,
      row.qty,
      row.costPrice,
      row.discountPercent,
      row.batchNo,
      row.expiry,
    ]),
    [[product.id, 10, '1.2345', '5', '004512', '2040-06-05']],
  );
});

test('the product chosen for a row is remembered for that supplier, until the choice is corrected', async () => {
  const { pharmacy, officer, product, supplierId, book, correct } = await expectDelivery();
  const read = async from => {
    const file = invoiceFile(['Code,Item,Qty', 'X9,PCM tabs,2'], { supplierId: from });
    return (await officer.post('/delivery-files/rows', file)).rows[0];
  };
  const { productId, wording } = await read(supplierId);
  assert.equal(productId, null);

  const delivery = await book([{ qty: 2, costPrice: '1', supplierWording: wording }]);
  await correct(delivery, [{ qty: 3 }]);
  assert.equal((await read(supplierId)).productId, product.id);
  assert.equal((await read((await createSupplier(pharmacy, 'Southgate')).id)).productId, null);

  const zinc = await createProduct(pharmacy, { name: 'Zinc' });
  await correct(delivery, [{ productId: zinc.id, qty: 3, costPrice: '1' }]);
  assert.equal((await read(supplierId)).productId, null);
});
