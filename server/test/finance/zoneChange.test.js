import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfText } from '../support/pdfText.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { openCounter, refund, sell } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { withServer } from '../support/withServer.js';

withServer();

// Their dates differ at every hour.
const [WEST, EAST] = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'];

const moveTo = ({ admin, branch }, timeZone) => admin.patch(`/branches/${branch.id}`, { timeZone });

test('a Nairobi sale at 01:30 on 11 March keeps that day and time everywhere after changes of zone', async () => {
  const shop = await createPharmacy({ branch: { timeZone: 'Africa/Nairobi' } });
  const product = await createProduct(shop);
  await createBatch(shop, product, { qty: 5, at: '2026-03-01T12:00:00Z' });
  const sale = await sellAt(shop, new Date('2026-03-10T22:30:00Z'), product, 1);
  const figuresOn = async date => {
    const read = path => shop.finance.get(`${path}?from=${date}&to=${date}`);
    const timesIn = async path => (await read(path)).items.map(({ time }) => time);
    const { totals } = await read('/reports/stock-valuation');
    return [await timesIn('/sales'), await timesIn('/reports/sales'), totals.qty];
  };

  for (const timeZone of ['Africa/Nairobi', 'UTC', 'America/Lima']) {
    await moveTo(shop, timeZone);
    assert.deepEqual(await figuresOn('2026-03-10'), [[], [], 5]);
    assert.deepEqual(await figuresOn('2026-03-11'), [['01:30'], ['01:30'], 4]);
    assert.match(
      await pdfText(await shop.finance.get(`/sales/${sale.id}?format=pdf`)),
      /11 Mar 2026, 01:30/,
    );
  }
});

test('a receipt and the report agree on a sale and its refund, made in different zones', async () => {
  const shop = await openCounter({}, { branch: { timeZone: WEST } });
  const { admin, lines } = shop;
  const sale = await sell(admin, lines);
  await moveTo(shop, EAST);
  const made = await refund(admin, sale, lines);

  assert.deepEqual(
    (await admin.get('/reports/sales')).items.map(({ date, time }) => [date, time]),
    [made, sale].map(({ businessDate, time }) => [businessDate, time]),
  );
  const close = await admin.post('/day-closes', { date: sale.businessDate, countedCash: '2.40' });
  assert.equal(close.diff, '0.00');
});

test('a change of zone that turns the date back hides no cash from the close', async () => {
  const shop = await openCounter({}, { branch: { timeZone: EAST } });
  await sell(shop.admin, shop.lines);
  await moveTo(shop, WEST);
  await sell(shop.admin, shop.lines);

  assert.equal((await shop.admin.get('/till')).expectedCash, '4.80');
  assert.equal((await shop.admin.post('/day-closes', { countedCash: '4.80' })).diff, '0.00');
});
