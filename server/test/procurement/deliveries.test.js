import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceOffer } from '@ambervial/domain/prices/priceOffer';
import { assertRefused } from '../support/client.js';
import { expectDelivery } from '../support/deliveries.js';
import { pdfText } from '../support/pdfText.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const ONE_PACK = [{ qty: 1, costPrice: '1' }];

test('10 at 55.00 and 1 free are 11 at 50.00, and 550.00 is owed however often it is sent', async () => {
  const { officer, supplierId, bodyOf, batches } = await expectDelivery();
  const body = bodyOf([{ qty: 10, freeQty: 1, costPrice: '55.00' }]);
  const [first, second] = await Promise.all([1, 2].map(() => officer.post('/deliveries', body)));

  assert.deepEqual(first, second);
  assert.equal(first.total, '550.00');
  assert.deepEqual(await batches(), ['11 of D1 at 50']);
  assert.equal((await officer.get(`/suppliers/${supplierId}`)).balance, '550.00');
});

test('10 ordered at 70 and invoiced at 125 show as 1,250, and call for a new price', async () => {
  const { officer, product, supplierId, book, readOrder } = await expectDelivery({
    price: '120.00',
    ordered: { qty: 10, unitCost: '70' },
  });
  const {
    lines: [line],
  } = await book([{ qty: 10, costPrice: '125' }], { invoiceNo: 'N-88' });
  const order = await readOrder();

  assert.deepEqual(
    [order.status, order.total, order.orderedTotal, order.lines[0].charged],
    ['received', '1250.00', '700.00', '1250.00'],
  );
  assert.equal((await officer.get('/purchase-orders')).items[0].total, '1250.00');
  assert.match(
    await pdfText(await officer.get(`/purchase-orders/${order.id}?format=pdf`)),
    /Invoice N-88.*\$1,250\.00/,
  );
  assert.equal((await officer.get(`/suppliers/${supplierId}`)).balance, '1250.00');
  const costs = { oldCost: line.formerCost, newCost: line.unitCost };
  assert.equal(priceOffer(product.get(), costs, 'USD').price, '215.00');
});

test('discounts lower the cost, and tax is added at each rate', async () => {
  const { book, batches } = await expectDelivery();
  const { net, taxes, total } = await book(
    [
      { qty: 10, costPrice: '10', discountPercent: '10', taxRate: '20' },
      { qty: 10, costPrice: '1', batchNo: 'D2', taxRate: '5.5' },
    ],
    { discount: '10' },
  );

  assert.deepEqual([net, total], ['90.00', '106.70']);
  assert.deepEqual(taxes, [
    { taxRate: '5.5', net: '9.00', tax: '0.50' },
    { taxRate: '20', net: '81.00', tax: '16.20' },
  ]);
  assert.deepEqual(await batches(), ['10 of D1 at 8.1', '10 of D2 at 0.9']);
});

test('an invoice is due when its supplier’s terms say, unless it has a date of its own', async () => {
  const { officer, supplierId, book } = await expectDelivery();
  await officer.patch(`/suppliers/${supplierId}`, { daysToPay: 30 });
  const invoiceDate = '2027-01-05';

  assert.equal((await book(ONE_PACK, { invoiceDate })).dueDate, '2027-02-04');
  assert.equal(
    (await book(ONE_PACK, { invoiceDate, dueDate: '2027-01-20' })).dueDate,
    '2027-01-20',
  );
});

test('a supplier’s invoice number is booked once, however it is written, also by two at once', async () => {
  const { pharmacy, officer, bodyOf, book, batches } = await expectDelivery();
  const attempt = invoiceNo => officer.attempt.post('/deliveries', bodyOf(ONE_PACK, { invoiceNo }));
  const replies = await Promise.all(['INV-1/23', 'inv 1 / 23'].map(attempt));

  assert.deepEqual(replies.map(({ body }) => body.code).sort(), [
    'deliveries.invoiceTwice',
    undefined,
  ]);
  assert.deepEqual(await batches(), ['1 of D1 at 1']);
  await book(ONE_PACK, { invoiceNo: 'INV-12/3' });
  const other = await createSupplier(pharmacy, 'Southgate');
  await book(ONE_PACK, { invoiceNo: 'INV-1/23', supplierId: other.id });

  const numbersFor = async q =>
    (await officer.get(`/deliveries?q=${q}`)).items.map(({ number }) => number);
  assert.deepEqual([await numbersFor('inv1/2'), await numbersFor('south')], [[3, 1], [3]]);
});

test('more than was ordered, and something else, are booked against the order', async () => {
  const { pharmacy, book, readOrder } = await expectDelivery({ ordered: { qty: 10 } });
  const other = await createProduct(pharmacy, { name: 'Zinc' });
  await book([{ qty: 12 }, { productId: other.id, qty: 2, costPrice: '3' }]);
  const { status, total, lines } = await readOrder();

  assert.deepEqual([status, total, lines[0].received], ['received', '18.00', 12]);
});

test('goods that are only counted need no lot, others do, and a service is not delivered', async () => {
  const { pharmacy, officer, bodyOf, book, batches } = await expectDelivery({ tracking: 'count' });
  const noLot = { qty: 4, costPrice: '6', batchNo: undefined, expiry: undefined };
  await book([noLot]);

  for (const [tracking, code] of Object.entries({
    lot: 'stock.lotNeeded',
    none: 'stock.notKept',
  })) {
    const { id: productId } = await createProduct(pharmacy, { tracking });
    await assertRefused(
      officer.attempt.post('/deliveries', bodyOf([{ ...noLot, productId }])),
      422,
      code,
    );
  }
  assert.deepEqual(await batches(), ['4 of null at 6']);
});
