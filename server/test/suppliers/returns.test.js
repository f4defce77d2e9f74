import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { createBatch } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { batchesOf, recall, secondBranch } from '../support/stock.js';
import { dealingsWith, openAccount } from '../support/suppliers.js';
import { withServer } from '../support/withServer.js';

withServer();

/** 10 boxes of 20 at 10.00, on invoice A. */
const openWithInvoice = async line => {
  const account = await openAccount({ sellLoose: true });
  const { lines } = await account.buy({ invoiceNo: 'A', dueDate: account.day(30), line });
  const readBatch = async () =>
    (await batchesOf(account.inventory, account.product)).find(({ id }) => id === lines[0].batchId);
  return { ...account, batchId: lines[0].batchId, readBatch };
};

const cancel = (client, { id }) =>
  client.post(`/supplier-returns/${id}/cancel`, { reason: 'Never left' });

test('a return credits its own invoice with the cost and the tax that were charged, loose tablets too', async () => {
  const { buy, sendBack, toPay, batchId, readBatch, inventory, day } = await openWithInvoice({
    taxRate: '20',
  });
  await buy({ invoiceNo: 'Sooner', dueDate: day(0) });
  const sent = await sendBack([{ batchId, qty: 2, looseQty: 5 }]);
  const { qty, looseQty } = await readBatch();

  assert.deepEqual([sent.net, sent.tax, sent.total], ['22.50', '4.50', '27.00']);
  assert.deepEqual([qty, looseQty], [7, 15]);
  assert.deepEqual(await toPay(), ['Sooner 100.00', 'A 93.00']);
  assert.match(
    await pdfText(await inventory.get(`/supplier-returns/${sent.id}?format=pdf`)),
    /Return 1 to Northline.*Lot D1.*invoice A.*2 boxes \+ 5.*Credit\s\$27\.00/s,
  );
});

test('quarantined stock goes back first, and recalled and expired stock can go back', async () => {
  const account = await openWithInvoice();
  const { sendBack, owed, batchId, readBatch, pharmacist, product } = account;
  await pharmacist.post(`/stock-batches/${batchId}/quarantines`, { qty: 3, note: 'Wet' });
  await sendBack([{ batchId, qty: 2 }]);
  const { quarantinedQty, usableQty } = await readBatch();
  assert.deepEqual([quarantinedQty, usableQty], [1, 7]);

  await recall(pharmacist, await readBatch());
  const expired = await createBatch(account, product, { expiresInDays: -3, qty: 4 });
  await sendBack([
    { batchId, qty: 8 },
    { batchId: expired.id, qty: 4 },
  ]);
  assert.equal(await owed(), '-4.00');
});

test('a supplier may agree to less credit than the goods cost, or none, but not to more', async () => {
  const { sendBack, owed, batchId, readBatch, inventory } = await openWithInvoice({
    taxRate: '20',
  });
  const lines = [{ batchId, qty: 2 }];
  const half = await sendBack(lines, { credit: '12' });
  await sendBack(lines, { credit: 0 });
  await assertRefused(
    sendBack(lines, { credit: '24.01' }, inventory.attempt),
    422,
    'suppliers.creditTooHigh',
  );

  assert.deepEqual([half.net, half.tax], ['10.00', '2.00']);
  assert.deepEqual([await owed(), (await readBatch()).qty], ['108.00', 6]);
});

test('a return sent twice is booked once, and no more can go back than is there', async () => {
  const { sendBack, owed, batchId, inventory } = await openWithInvoice();
  const lines = [{ batchId, qty: 6 }];
  const id = randomUUID();
  const [first, repeat] = await Promise.all([sendBack(lines, { id }), sendBack(lines, { id })]);
  assert.deepEqual(repeat, first);

  const { fields } = await assertRefused(
    sendBack(lines, {}, inventory.attempt),
    422,
    'stock.tooMany',
  );
  assert.deepEqual(Object.keys(fields), ['lines.0.qty']);
  await assertRefused(sendBack(Array(2).fill({ batchId, qty: 3 }), {}, inventory.attempt), 422);
  assert.equal(await owed(), '40.00');
});

test('a cancelled return gives back the batch and the debt as they were, with its boxes sealed', async () => {
  const { sendBack, toPay, batchId, readBatch, inventory } = await openWithInvoice();
  await inventory.post(`/stock-batches/${batchId}/quarantines`, { qty: 1, note: 'Wet' });
  const before = await readBatch();
  const sent = await sendBack([{ batchId, qty: 2, looseQty: 5 }]);

  await cancel(inventory, sent);
  await assertRefused(cancel(inventory.attempt, sent), 409, 'balances.alreadyCancelled');
  assert.deepEqual([await readBatch(), await toPay()], [before, ['A 100.00']]);
});

test('a box that a cancelled return opened stays open once tablets were sold from it', async () => {
  const { sendBack, batchId, readBatch, inventory, cashier, product } = await openWithInvoice();
  const sent = await sendBack([{ batchId, looseQty: 5 }]);
  await sell(cashier, [{ productId: product.id, looseQty: 3 }]);
  await cancel(inventory, sent);

  const { qty, looseQty } = await readBatch();
  assert.deepEqual([qty, looseQty], [9, 17]);
});

test('goods that go back from another branch are credited to the branch that was charged', async () => {
  const account = await openWithInvoice({ taxRate: '20' });
  const { inventory, supplier, product, toPay } = account;
  const hillside = await secondBranch(account);
  const { id } = await inventory.post('/transfers', {
    toBranchId: hillside.branch.id,
    lines: [units(product, 4)],
  });
  await hillside.inventory.post(`/transfers/${id}/receive`);
  const [batch] = await batchesOf(hillside.inventory, product);
  const there = dealingsWith(supplier, product, hillside);

  const sent = await there.sendBack([{ batchId: batch.id, qty: 4 }]);
  assert.deepEqual([await toPay(), await there.owed()], [['A 72.00'], '0.00']);
  await cancel(hillside.inventory, sent);
  assert.deepEqual(await toPay(), ['A 120.00']);
});
