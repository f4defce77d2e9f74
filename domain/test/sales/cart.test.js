import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linesWith, linesWithQuantity } from '../../src/sales/cart.js';

const zinc = { id: 'zinc', name: 'Zinc', price: '1.80', taxRate: '0', sellable: 2 };

test('a second scan adds to the line, keeps its lot once, and stops at what can be sold', () => {
  const lines = linesWith({ lines: linesWith({ lines: [] }, zinc, { batchNo: 'K17' }) }, zinc, {
    batchNo: 'k17',
  });
  assert.deepEqual(
    lines.map(({ qty, scanned }) => [qty, scanned]),
    [[2, [{ batchNo: 'K17', qty: 2 }]]],
  );
  assert.throws(() => linesWith({ lines }, zinc), { code: 'stock.short' });
});

test('a quantity above stock is lowered, and the line says so until it next changes', () => {
  const lines = linesWithQuantity({ lines: linesWith({ lines: [] }, zinc) }, 'zinc', { qty: 60 });

  assert.deepEqual([lines[0].qty, lines[0].lowered], [2, { asked: 60, to: 2 }]);
  assert.equal(linesWithQuantity({ lines }, 'zinc', { qty: 2 })[0].lowered, undefined);
  assert.deepEqual(linesWithQuantity({ lines }, 'zinc', { qty: 0 }), []);
});

test('typing 12 over 10 passes through 1, and keeps the ten scans', () => {
  const scanned = [{ batchNo: 'K17', qty: 10 }];
  const lines = linesWithQuantity(
    { lines: [{ productId: 'zinc', sellable: 50, qty: 10, scanned }] },
    'zinc',
    { qty: 1 },
  );

  assert.deepEqual(linesWithQuantity({ lines }, 'zinc', { qty: 12 })[0].scanned, scanned);
});

test('nothing is added to a sale that awaits its answer', () => {
  assert.throws(() => linesWith({ lines: [], sentPayments: [] }, zinc), {
    code: 'sales.cartFixed',
  });
});

test('a scan notes its lot on an order, and never adds to it', () => {
  const cart = { order: { number: 4 }, lines: [{ productId: 'zinc', qty: 5 }] };
  assert.deepEqual(linesWith(cart, zinc, { batchNo: 'K17' }), [
    { productId: 'zinc', qty: 5, scanned: [{ batchNo: 'K17', qty: 1 }] },
  ]);
  assert.throws(() => linesWith(cart, { ...zinc, id: 'iron' }), { code: 'sales.notOnOrder' });
});
