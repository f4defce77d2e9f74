import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createBranch } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
import { openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the list of sales names their items, and adds up their refunds', async () => {
  const pharmacy = await openCounter();
  const zinc = await createStockedProduct(pharmacy, { name: 'Zinc "forte"' });
  const sale = await sell(pharmacy.cashier, [units(zinc), units(pharmacy.product, 3)]);
  const listed = async () => {
    const [{ itemNames, refunded }] = (await pharmacy.cashier.get('/sales')).items;
    return [...itemNames, refunded];
  };
  assert.deepEqual(await listed(), ['Zinc "forte" 500 mg', 'Paracetamol 500 mg', null]);

  await refund(pharmacy.pharmacist, sale, pharmacy.lines);
  await refund(pharmacy.pharmacist, sale, pharmacy.lines);
  assert.equal((await listed()).at(-1), '4.80');
});

test('the history merges branches newest first, filters, and never shows a cost', async () => {
  const pharmacy = await openCounter();
  const { admin, cashier, tenant, lines } = pharmacy;
  const branch = await createBranch(tenant);
  const zinc = await createStockedProduct({ tenant, branch }, { name: 'Zinc' });
  const first = await sell(cashier, lines);
  const second = await sell(admin, [units(zinc)], { branchId: branch.id });
  const third = await sell(cashier, lines, {
    payments: [
      { method: 'card', amount: 1 },
      { method: 'cash', amount: 2 },
    ],
  });
  const idsFor = async query => (await admin.get(`/sales?${query}`)).items.map(sale => sale.id);

  const page = await admin.get('/sales?limit=1');
  assert.deepEqual(
    [page.items[0].id, ...(await idsFor(`cursor=${page.nextCursor}`))],
    [third.id, second.id, first.id],
  );
  assert.deepEqual(await idsFor('method=card'), [third.id]);
  assert.deepEqual(await idsFor('receiptNo=2'), [third.id]);
  assert.deepEqual(await idsFor(`productId=${zinc.id}`), [second.id]);
  assert.deepEqual(await idsFor(`productId=${randomUUID()}`), []);
  assert.doesNotMatch(
    JSON.stringify([page, third, await admin.get(`/sales/${third.id}`)]),
    /cost/i,
  );
});

test('a receipt is a PDF, named in the reader’s language', async () => {
  const { cashier, lines } = await openCounter();
  const { id } = await sell(cashier, lines);
  await cashier.patch('/me', { language: 'fr' });
  const { headers, body } = await cashier.attempt.get(`/sales/${id}?format=pdf`);
  assert.match(headers.get('content-disposition'), /ticket-1\.pdf/);
  assert.equal(String(body.subarray(0, 5)), '%PDF-');
});

test('the list names each way that a sale was paid, once', async () => {
  const { cashier, lines } = await openCounter();
  const card = { method: 'card', amount: '1' };
  await sell(cashier, lines, { payments: [{ method: 'cash', amount: '5' }, card, card] });
  assert.deepEqual((await cashier.get('/sales')).items[0].methods, ['card', 'cash']);
});

test('a free sale is all returned only when its last unit is', async () => {
  const { admin, product, lines } = await openCounter();
  const sale = await sell(admin, [units(product, 2)], { discountPercent: 100, payments: [] });
  const returnOne = async () => {
    assert.deepEqual((await refund(admin, sale, lines)).payments, []);
    return (await admin.get('/sales')).items[0].allReturned;
  };
  assert.deepEqual([await returnOne(), await returnOne()], [false, true]);
});
