import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { createStaff } from '../support/people.js';
import { createSupplier, deliveryOf } from '../support/procurement.js';
import { units } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { dealingsWith, openAccount } from '../support/suppliers.js';
import { withServer } from '../support/withServer.js';

withServer();

const correct = (client, { id, lines: [line] }, changes, details) =>
  client.post(`/deliveries/${id}/corrections`, {
    lines: [{ ...line, ...changes }],
    reason: 'Mistyped',
    ...details,
  });

test('10 at 55.00 and 1 free leave 550.00 owed; 2 back and 300.00 paid leave 150.00', async () => {
  const { buy, sendBack, pay, owed, toPay } = await openAccount();
  const { lines } = await buy({ invoiceNo: 'A', line: { costPrice: '55', freeQty: 1 } });
  assert.equal(await owed(), '550.00');

  assert.equal((await sendBack([{ batchId: lines[0].batchId, qty: 2 }])).total, '100.00');
  await pay('300');
  assert.deepEqual([await owed(), await toPay()], ['150.00', ['A 150.00']]);
});

test('a supplier shows what was invoiced, not what was ordered', async () => {
  const { inventory, supplier, product, owed } = await openAccount();
  const line = units(product, 10);
  const { id } = await inventory.post('/purchase-orders', {
    supplierId: supplier.id,
    lines: [{ ...line, unitCost: '70' }],
  });
  await inventory.post(`/purchase-orders/${id}/submit`);
  await inventory.post(
    `/purchase-orders/${id}/receipts`,
    deliveryOf([{ ...line, costPrice: '125' }]),
  );

  const { items } = await inventory.get(`/suppliers/${supplier.id}/products`);
  assert.equal(await owed(), '1250.00');
  assert.deepEqual(
    items.map(item => [item.id, Number(item.lastCost)]),
    [[product.id, 125]],
  );
});

test('a payment settles the invoices that it names, then those due first, and later invoices take none of it', async () => {
  const { buy, pay, toPay, day } = await openAccount();
  const last = await buy({ invoiceNo: 'C', dueDate: day(60) });
  await buy({ invoiceNo: 'B', dueDate: day(30) });
  await buy({ invoiceNo: 'A', dueDate: day(7) });

  await pay('130', { deliveryIds: [last.id] });
  assert.deepEqual(await toPay(), ['A 70.00', 'B 100.00']);
  await buy({ invoiceNo: 'Now', dueDate: day(0) });
  assert.deepEqual(await toPay(), ['Now 100.00', 'A 70.00', 'B 100.00']);
});

test('an invoice ages from the day after it falls due', async () => {
  const { buy, finance, day } = await openAccount();
  for (const days of [0, -1, -30, -31, -91]) {
    await buy({ invoiceDate: day(-100), dueDate: day(days) });
  }
  assert.deepEqual((await finance.get('/supplier-invoices')).totals, {
    balance: '500.00',
    overdue: '400.00',
    ageing: {
      notDue: '100.00',
      upTo30: '200.00',
      upTo60: '100.00',
      upTo90: '0.00',
      over90: '100.00',
      credit: '0.00',
    },
  });
});

test('a paid invoice that is corrected downwards leaves a credit, which the next one uses', async () => {
  const { buy, pay, owed, toPay, inventory } = await openAccount();
  const delivery = await buy({ invoiceNo: 'A' });
  await pay('100');
  await correct(inventory, delivery, { qty: 6 });
  assert.deepEqual([await owed(), await toPay()], ['-40.00', []]);

  await buy({ invoiceNo: 'B' });
  assert.deepEqual(await toPay(), ['B 60.00']);
});

test('an invoice moves to the right supplier and back, and its payment stays where it was made', async () => {
  const account = await openAccount();
  const { buy, pay, owed, toPay, inventory, supplier } = account;
  const other = await createSupplier(account, 'Southline');
  const theirs = dealingsWith(other, account.product, account);
  const delivery = await buy({ invoiceNo: 'A' });
  await pay('30');

  await correct(inventory, delivery, {}, { supplierId: other.id });
  assert.deepEqual([await owed(), await theirs.toPay()], ['-30.00', ['A 100.00']]);
  await correct(inventory, delivery, {}, { supplierId: supplier.id });
  assert.deepEqual([await toPay(), await theirs.owed()], [['A 70.00'], '0.00']);
});

test('a statement has the same running balance page by page, as CSV and as PDF', async () => {
  const { buy, pay, sendBack, finance, supplier, day } = await openAccount();
  await buy({ invoiceNo: 'Old', invoiceDate: day(-40) });
  await pay('30', { reference: '=1+1' });
  const { lines } = await buy({ invoiceNo: 'Late', invoiceDate: day(-5) });
  await sendBack([{ batchId: lines[0].batchId, qty: 1 }]);
  const path = `/suppliers/${supplier.id}/statement?from=${day(-10)}`;

  const first = await finance.get(`${path}&limit=2`);
  const second = await finance.get(`${path}&limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(first.totals, { openingBalance: '100.00', closingBalance: '160.00' });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ kind, amount, balance }) => [kind, amount, balance]),
    [
      ['credit_note', '-10.00', '160.00'],
      ['payment', '-30.00', '170.00'],
      ['invoice', '100.00', '200.00'],
    ],
  );
  assert.match(
    String(await finance.get(`${path}&format=csv`)),
    /Invoice,Late,,,100\.00,200\.00.*Payment,"'=1\+1",Bank transfer,,-30\.00,170\.00.*Crushed,-10\.00,160\.00/s,
  );
  assert.match(
    await pdfText(await finance.get(`${path}&format=pdf`)),
    /Opening balance\s\$100\.00.*Invoice Late.*\$200\.00.*\$170\.00.*Closing balance\s\$160\.00/s,
  );
  await assertRefused(finance.attempt.get(`${path}&to=${day(-11)}`), 422, 'reports.backwards');
});

test('staff of one branch see and pay only its invoices, and the owner’s payment reaches both', async () => {
  const account = await openAccount();
  const { buy, pay, owed, toPay, admin, branch, supplier, product, day } = account;
  const hillside = await secondBranch(account);
  const there = dealingsWith(supplier, product, {
    ...hillside,
    finance: await createStaff(hillside, 'finance'),
  });
  await buy({ invoiceNo: 'Here', dueDate: day(1) });
  await there.buy({ invoiceNo: 'There', dueDate: day(2) });

  await there.pay('10');
  assert.deepEqual([await toPay(), await there.toPay()], [['Here 100.00'], ['There 90.00']]);
  const payment = await pay('150', { branchId: branch.id }, admin);
  assert.deepEqual(
    [await owed(), await there.owed(), await owed(admin)],
    ['0.00', '40.00', '40.00'],
  );

  await account.finance.post(`/supplier-payments/${payment.id}/cancel`, { reason: 'Bounced' });
  assert.deepEqual(await toPay(admin), ['Here 100.00', 'There 90.00']);
});

test('an archived supplier leaves the list, keeps its invoices and can be paid', async () => {
  const { buy, pay, toPay, inventory, supplier } = await openAccount();
  await buy({ invoiceNo: 'A' });
  await inventory.patch(`/suppliers/${supplier.id}`, { archived: true });
  await pay('40');
  const balancesIn = async path => (await inventory.get(path)).items.map(item => item.balance);

  assert.deepEqual(await balancesIn('/suppliers?q=north'), []);
  assert.deepEqual(await balancesIn('/suppliers?archived=true'), ['60.00']);
  assert.deepEqual(await toPay(), ['A 60.00']);
});
