import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { assertRefused } from '../support/client.js';
import { barcodesOn, printOut } from '../support/loopbackPrinter.js';
import { pdfText } from '../support/pdfText.js';
import { createStockedProduct } from '../support/products.js';
import { openCounter } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const pathFor = products => `/shelf-labels?productIds=${products.map(({ id }) => id)}`;

test('shelf labels come in the order of the shelves, and each scans as its product', async t => {
  const pharmacy = await openCounter();
  const scannable = ['4006381333931', '036000291452', '96385074', '4006381333932', '^XZ\\12'];
  const products = [];
  for (const [index, barcode] of [...scannable, null, 'é1', 'X'.repeat(48)].entries()) {
    products.unshift(
      await createStockedProduct(pharmacy, {
        name: `Item ${9 - index}`,
        barcode,
        shelf: `A${index}`,
      }),
    );
  }

  for (const printer of ['zpl-203', 'zpl-300']) {
    const { pages } = await printOut(
      t,
      await pharmacy.inventory.get(`${pathFor(products)}&printer=${printer}`),
    );
    const read = await Promise.all(pages.map(barcodesOn));
    assert.deepEqual(
      read.map(codes => codes.map(toGtin)),
      [...scannable.map(code => [toGtin(code)]), [], [], []],
    );
  }
});

test('a shelf label has today’s prices, and says when tax comes on top', async () => {
  const { admin, product } = await openCounter({
    packSize: 20,
    sellLoose: true,
    loosePrice: '0.30',
    taxRate: '5',
  });
  const label = async () => pdfText(await admin.get(pathFor([product])));
  assert.doesNotMatch(await label(), /Plus tax/);

  await admin.patch(`/products/${product.id}`, { price: '4.99' });
  await admin.patch('/tenant', { pricesIncludeTax: false });
  assert.match(await label(), /Paracetamol 500 mg.*\$4\.99.*\$0\.30 each · Plus tax/s);
});

test('an unknown product, or more than a hundred, is refused', async () => {
  const { admin, product } = await openCounter();
  const { product: foreign } = await openCounter();
  const tooMany = Array.from({ length: 101 }, () => ({ id: randomUUID() }));

  await assertRefused(admin.attempt.get(pathFor([product, foreign])), 404);
  await assertRefused(admin.attempt.get(pathFor(tooMany)), 422);
});

test('the repriced products are those whose price changed in the period, page by page', async () => {
  const pharmacy = await openCounter();
  const { inventory, product } = pharmacy;
  for (const name of ['Zinc', 'Arnica']) {
    const { id } = await createStockedProduct(pharmacy, { name });
    await inventory.patch(`/products/${id}`, { price: '9.10' });
  }
  await inventory.patch(`/products/${product.id}`, { shelf: 'B2' });
  const list = query => inventory.get(`/repriced-products?from=2020-01-01&${query}`);

  const first = await list('limit=1');
  const rest = await list(`cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ name }) => name),
    ['Arnica', 'Zinc'],
  );
  assert.deepEqual((await list('to=2020-12-31')).items, []);
});
