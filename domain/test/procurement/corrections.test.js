import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pairLines } from '../../src/procurement/pairLines.js';
import { receiveOnOrder } from '../../src/procurement/receiveOnOrder.js';

const zinc = (batchNo, qty, id) => ({ id, productId: 'zinc', batchNo, expiry: '2040-06-30', qty });
const BOOKED = [zinc('A', 5, 1), zinc('B', 7, 2)];
const idsFor = (...lines) => pairLines(BOOKED, lines).map(line => line?.id);

test('lines without ids are paired by lot in any order, then by quantity, and never across products', () => {
  assert.deepEqual(idsFor(zinc('b', 5), zinc('A', 7)), [2, 1]);
  assert.deepEqual(idsFor(zinc('C', 5), zinc('A', 1)), [2, 1]);
  assert.deepEqual(idsFor(zinc('C', 7), zinc('D', 5)), [2, 1]);
  assert.deepEqual(idsFor({ ...zinc('A', 5, 1), productId: 'iron' }), [undefined]);
});

test('an id outweighs the lot, so that two lots can be swapped', () => {
  assert.deepEqual(idsFor(zinc('B', 5, 1), zinc('A', 7, 2)), [1, 2]);
});

test('an order that was closed short reopens only if less came than was thought', () => {
  const order = {
    status: 'received',
    deliveries: [],
    lines: [{ productId: 'zinc', qty: 20, received: 5, unitCost: '1' }],
  };
  const statusAfter = qty =>
    receiveOnOrder(order, { before: [zinc('A', 5)], after: [zinc('B', qty)] }).status;

  assert.deepEqual([4, 5, 6].map(statusAfter), ['partially_received', 'received', 'received']);
});
