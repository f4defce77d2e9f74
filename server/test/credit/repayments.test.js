import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { checkBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { onAccount, openAccount } from '../support/credit.js';
import { createBranch, createStaff } from '../support/people.js';
import { approvalBy } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('25.00 repaid in cash raises the expected cash by 25.00, and not the revenue', async () => {
  const { finance, owe, repay, balance } = await openAccount();
  const books = async () => [
    (await finance.get('/till')).expectedCash,
    (await finance.get('/takings')).totals.revenue,
  ];
  await owe(40);
  assert.deepEqual(await books(), ['0.00', '40.00']);

  const payment = await repay('25');
  assert.deepEqual([payment.balanceAfter, await balance()], ['15.00', '15.00']);
  assert.deepEqual(await books(), ['25.00', '40.00']);
  assert.equal((await finance.post('/day-closes', { countedCash: '25' })).diff, '0.00');
});

test('a payment is taken once when sent twice or from two tablets, and never exceeds the debt', async () => {
  const { cashier, owe, repay, balance } = await openAccount();
  await owe(40);
  const id = randomUUID();
  await Promise.all([repay('10', { id }), repay('10', { id })]);

  const fromTablet = () => repay('10', { expectedBalance: '30.00' }, cashier.attempt);
  const replies = await Promise.all([fromTablet(), fromTablet()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  await assertRefused(repay('20.01', {}, cashier.attempt), 422, 'balances.moreThanOwed');
  assert.equal(await balance(), '20.00');
});

test('a cashier cancels a slip with approval, which puts the debt and the drawer back', async () => {
  const { cashier, admin, finance, owe, repay, balance } = await openAccount();
  await owe(60);
  const path = `/patient-payments/${(await repay('52')).id}/cancel`;
  const reason = 'It was 25';
  await assertRefused(
    cashier.attempt.post(path, { reason }),
    422,
    'sales.needsApproval.cancellation',
  );

  await cashier.post(path, { reason, approval: approvalBy(admin) });
  await assertRefused(finance.attempt.post(path, { reason }), 409, 'balances.alreadyCancelled');
  assert.deepEqual([await balance(), (await finance.get('/till')).expectedCash], ['60.00', '0.00']);
});

test('a debt is repaid at any branch, but written off only where it is owed', async () => {
  const { tenant, finance, patient, owe, repay, writeOff } = await openAccount();
  const colleague = await createStaff({ tenant, branch: await createBranch(tenant) }, 'finance');
  await owe(40);
  await repay('25', {}, colleague);
  await assertRefused(writeOff('15', {}, colleague.attempt), 422, 'balances.moreThanOwed');

  const seenBy = async client => {
    const account = await client.get(`/patient-accounts/${patient.id}`);
    return [account.balance, account.balanceInReach, (await client.get('/till')).expectedCash];
  };
  assert.deepEqual(await seenBy(finance), ['15.00', '15.00', '0.00']);
  assert.deepEqual(await seenBy(colleague), ['15.00', '0.00', '25.00']);
});

test('a write-off needs a reason, moves no cash, and can be cancelled once', async () => {
  const { finance, owe, writeOff, balance } = await openAccount();
  await owe(40);
  await assertRefused(writeOff('30', { reason: ' ' }, finance.attempt), 422);
  const { id } = await writeOff('30');
  await writeOff('30', { id });
  assert.deepEqual([await balance(), (await finance.get('/till')).expectedCash], ['10.00', '0.00']);

  const cancel = client =>
    client.post(`/patient-write-offs/${id}/cancel`, { reason: 'He came back' });
  assert.equal((await cancel(finance)).standing, '0.00');
  await assertRefused(cancel(finance.attempt), 409, 'balances.alreadyCancelled');
  assert.equal(await balance(), '40.00');
});

test('cash that pays off a debt is rounded to the smallest coin, and leaves nothing owed', async () => {
  const { admin, branch, owe, repay, balance } = await openAccount({}, { cashRounding: '0.05' });
  const payOff = async (debt, amount, method = 'cash') => {
    await owe(10, {
      payments: [onAccount(debt), { method: 'card', amount: (10 - debt).toFixed(2) }],
    });
    return repay(amount, { method });
  };
  const payments = [
    await payOff(7.42, '7.42'),
    await payOff(7.43, '7.45'),
    await payOff(0.02, '0.02'),
    await payOff(7.42, '7.42', 'card'),
  ];
  assert.deepEqual(
    payments.map(paid => [paid.amount, paid.rounding, paid.balanceAfter].map(Number)),
    [
      [7.4, -0.02, 0],
      [7.45, 0.02, 0],
      [0, -0.02, 0],
      [7.42, 0, 0],
    ],
  );
  assert.equal((await admin.get('/till')).expectedCash, '14.85');

  const inBooks = async () => {
    const accounts = await checkBooks(admin, [branch.id]);
    return ['cash', 'rounding', 'between_branches'].map(account => accounts[account] ?? 0);
  };
  assert.deepEqual(await inBooks(), [14.85, 0.02, 0]);
  await admin.post(`/patient-payments/${payments[0].id}/cancel`, { reason: 'Wrong patient' });
  assert.deepEqual([await balance(), await inBooks()], ['7.42', [7.45, 0, 0]]);
});
