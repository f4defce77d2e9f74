import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openCounter, refund, sell } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const usesOf = async (client, prescriptionRef) =>
  (await client.get(`/reference-uses?${new URLSearchParams({ prescriptionRef })}`)).items;

test('a reference used before is found from any branch, whatever its case and spacing, and still sells', async () => {
  const shop = await openCounter({ rxRequired: true });
  const { pharmacist: elsewhere } = await secondBranch(shop);
  const first = await sell(shop.pharmacist, shop.lines, { prescriptionRef: 'RX-204 $a' });
  const use = {
    receiptNo: first.receiptNo,
    at: first.at,
    allReturned: false,
    branchName: shop.branch.name,
  };

  for (const typed of ['RX-204 $a', 'rx 204$A', 'Rx\u00a02 0 4 $a']) {
    assert.deepEqual(await usesOf(elsewhere, typed), [use]);
  }
  assert.deepEqual(await usesOf(elsewhere, 'RX-20%'), []);

  await refund(shop.pharmacist, first, shop.lines);
  const second = await sell(shop.pharmacist, shop.lines, { prescriptionRef: 'rx204$a' });
  assert.deepEqual(
    (await usesOf(shop.cashier, 'RX204$A')).map(({ receiptNo, allReturned }) => [
      receiptNo,
      allReturned,
    ]),
    [
      [second.receiptNo, false],
      [first.receiptNo, true],
    ],
  );
});
