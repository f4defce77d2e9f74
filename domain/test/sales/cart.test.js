import assert from 'node:assert/strict';
import { test } from 'node:test';
import { batchesToHandOver, linesWith, linesWithQty } from '../../src/sales/cart.js';

const zinc = { id: 'zinc', name: 'Zinc', price: '1.80', taxRate: '0', sellable: 2 };

test('a second scan adds to the line, keeps its lot once, and stops at what can be sold', () => {
  const lines = linesWith({ lines: linesWith({ lines: [] }, zinc, { batchNo: 'K17' }) }, zinc, {
    batchNo: 'k17',
  });
  assert.deepEqual(
    lines.map(({ qty, scanned }) => [qty, scanned]),
    [[2, [{ batchNo: 'K17' }]]],
  );
  assert.throws(() => linesWith({ lines }, zinc), { code: 'stock.short' });
});

test('a quantity above stock is lowered, and the line says so until it next changes', () => {
  const lines = linesWithQty({ lines: linesWith({ lines: [] }, zinc) }, 'zinc', 60);

  assert.deepEqual([lines[0].qty, lines[0].askedQty], [2, 60]);
  assert.equal(linesWithQty({ lines }, 'zinc', 2)[0].askedQty, undefined);
  assert.deepEqual(linesWithQty({ lines }, 'zinc', 0), []);
});

test('nothing is added to a sale that awaits its answer', () => {
  assert.throws(() => linesWith({ lines: [], sentPayments: [] }, zinc), {
    code: 'sales.cartFixed',
  });
});

test('a scan notes its lot on an order, and never adds to it', () => {
  const cart = { order: { number: 4 }, lines: [{ productId: 'zinc', qty: 5 }] };
  assert.deepEqual(linesWith(cart, zinc, { batchNo: 'K17' }), [
    { productId: 'zinc', qty: 5, scanned: [{ batchNo: 'K17' }] },
  ]);
  assert.throws(() => linesWith(cart, { ...zinc, id: 'iron' }), { code: 'sales.notOnOrder' });
});

test('a line names the batches to hand over, and a scanned lot that is not one of them', () => {
  const batches = ['A', 'B', 'C'].map(batchNo => ({ batchNo, usableQty: 2 }));
  const { picks, otherLots } = batchesToHandOver(
    { qty: 3, scanned: [{ batchNo: 'b' }, { batchNo: 'C' }] },
    batches,
  );
  assert.deepEqual(
    picks.map(({ batchNo, qty }) => [batchNo, qty]),
    [
      ['A', 2],
      ['B', 1],
    ],
  );
  assert.deepEqual(otherLots, ['C']);
});
