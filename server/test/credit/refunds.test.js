import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openAccount, SPLIT } from '../support/credit.js';
import { refund, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

test('60.00, with 20.00 in cash and 40.00 on account, is refunded as 20.00 in cash and no debt', async () => {
  const { owe, takeBack, balance } = await openAccount();
  const sale = await owe(...SPLIT);
  assert.equal(await balance(), '40.00');
  assert.deepEqual(await takeBack(sale, 60), { account: '40.00', cash: '20.00' });
  assert.equal(await balance(), '0.00');
});

test('a part refund lowers the debt before it pays anything out, whatever is asked for', async () => {
  const { pharmacist, product, owe, takeBack } = await openAccount();
  const sale = await owe(...SPLIT);
  const inCash = refund(pharmacist.attempt, sale, [units(product, 30)], { method: 'cash' });
  await assertRefused(inCash, 422, 'refunds.lowersDebt');
  assert.deepEqual(await takeBack(sale, 30, { inCash: true }), { account: '30.00' });
  assert.deepEqual(await takeBack(sale, 15), { account: '10.00', cash: '5.00' });
});

test('what has been repaid comes back in cash, unless something else is owed', async () => {
  const { cashier, owe, repay, takeBack, balance } = await openAccount();
  const sale = await owe(...SPLIT);
  await repay('40');
  await owe(15);
  assert.equal((await cashier.get(`/sales/${sale.id}`)).debt, '15.00');
  assert.deepEqual(await takeBack(sale, 60), { cash: '45.00', account: '15.00' });
  assert.equal(await balance(), '0.00');
});

test('what was written off is neither paid out nor turned into credit', async () => {
  const { finance, owe, writeOff, takeBack, balance } = await openAccount();
  const sale = await owe(...SPLIT);
  const path = `/patient-write-offs/${(await writeOff('40')).id}`;
  assert.deepEqual(await takeBack(sale, 30), { account: '30.00' });
  assert.deepEqual([await balance(), (await finance.get(path)).standing], ['0.00', '10.00']);

  await finance.post(`${path}/cancel`, { reason: 'He came back' });
  assert.equal(await balance(), '10.00');
});

test('a refund and a repayment at once leave the drawer and the debt at nothing', async () => {
  const { cashier, finance, owe, repay, takeBack, balance } = await openAccount();
  for (let round = 0; round < 3; round++) {
    const sale = await owe(40);
    await Promise.all([takeBack(sale, 40), repay('40', {}, cashier.attempt)]);
    assert.deepEqual(
      [await balance(), (await finance.get('/till')).expectedCash],
      ['0.00', '0.00'],
    );
  }
});
