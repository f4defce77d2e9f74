import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { invoiceFile } from '../support/deliveries.js';
import { createPharmacy } from '../support/people.js';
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
