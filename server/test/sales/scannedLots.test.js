import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { attemptSale, openCounter, sell, units } from '../support/sales.js';
import { batchesOf, lotsIn, recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const BARCODE = '9506000111117';

/** A counter with 5 of lot A1, and 12 of the `later` lot L0. */
const stockTwoLots = async () => {
  const counter = await openCounter({ qty: 5, barcode: BARCODE });
  const { product } = counter;
  return {
    ...counter,
    later: await createBatch(counter, product, { batchNo: 'L0', qty: 12, expiresInDays: 700 }),
    scans: (...packs) => ({ scanned: packs.map(pack => ({ ...pack, productId: product.id })) }),
  };
};

for (const [behaviour, qty, packs, expected] of [
  ['a scanned lot without a count supplies its whole line', 10, [{ batchNo: 'l0' }], ['10 of L0']],
  [
    'a scanned lot with a count leaves the rest to the earliest',
    3,
    [{ batchNo: 'L0', qty: 1 }],
    ['2 of A1', '1 of L0'],
  ],
  [
    'packs that are listed one by one are each booked',
    3,
    [{ batchNo: 'L0' }, { batchNo: 'A1' }, { batchNo: 'L0' }],
    ['1 of A1', '2 of L0'],
  ],
  ['more scans than units book only the units', 2, [{ batchNo: 'L0', qty: 5 }], ['2 of L0']],
  [
    'what the books lack of a scanned lot comes from the earliest',
    13,
    [{ batchNo: 'L0', qty: 13 }],
    ['1 of A1', '12 of L0'],
  ],
]) {
  test(behaviour, async () => {
    const { cashier, product, scans } = await stockTwoLots();
    const sale = await sell(cashier, [units(product, qty)], scans(...packs));
    assert.deepEqual(lotsIn(sale.allocations), expected);
    assert.deepEqual((await cashier.get(`/sales/${sale.id}`)).allocations, sale.allocations);
  });
}

test('a lot scanned in place of an order’s own is traced, and only its recall reaches the customer', async () => {
  const counter = await stockTwoLots();
  const { pharmacist, product, scans } = counter;
  const customer = await createPerson();
  const order = await readyOrder(customer, counter, [units(product, 2)]);
  await sell(pharmacist, undefined, { orderId: order.id, ...scans({ batchNo: 'L0' }) });

  const { branches } = await pharmacist.get(`/lot-traces?productId=${product.id}&batchNo=L0`);
  const told = async batchNo =>
    (await recall(pharmacist, { productId: product.id, batchNo })).notified;
  assert.deepEqual([branches[0].sold, await told('A1'), await told('L0')], [2, 0, 1]);
});

test('scanning one of an order’s own lots changes nothing', async () => {
  const counter = await stockTwoLots();
  const order = await readyOrder(await createPerson(), counter, [units(counter.product, 7)]);
  const sale = await sell(counter.cashier, undefined, {
    orderId: order.id,
    ...counter.scans({ batchNo: 'L0' }),
  });
  assert.deepEqual(lotsIn(sale.allocations), ['5 of A1', '2 of L0']);
});

test('a scanned pack that can only come from an order’s bag or from quarantine is refused', async () => {
  const counter = await stockTwoLots();
  const { cashier, pharmacist, product, later, lines, scans } = counter;
  await readyOrder(await createPerson(), counter, [units(product, 5)]);
  await createBatch(counter, product, { batchNo: 'Z9', expiresInDays: 800 });
  await pharmacist.post(`/stock-batches/${later.id}/quarantines`, { qty: 12, note: 'Damp' });

  for (const [batchNo, code] of [
    ['A1', 'sales.packHeld'],
    ['L0', 'sales.packQuarantined'],
  ]) {
    await assertRefused(attemptSale(cashier, lines, scans({ batchNo })), 422, code);
  }
  await assertRefused(
    cashier.attempt.get(`/pack-checks?barcode=${BARCODE}&batchNo=L0`),
    422,
    'sales.packQuarantined',
  );
  assert.deepEqual(
    (await batchesOf(cashier, product)).map(({ batchNo, heldQty }) => [batchNo, heldQty]),
    [
      ['A1', 5],
      ['Z9', 0],
    ],
  );
});

test('an unknown lot that runs into its serial number is not given as the pack’s lot', async () => {
  const { cashier } = await stockTwoLots();
  const batchNo = 'N521SN993';
  const scan = new URLSearchParams({
    barcode: BARCODE,
    batchNo,
    code: `010${BARCODE}10${batchNo}`,
  });
  assert.deepEqual(await cashier.get(`/pack-checks?${scan}`), {});
});
