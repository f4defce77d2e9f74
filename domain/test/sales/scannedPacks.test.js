import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lotsToHandOver } from '../../src/sales/lotsToHandOver.js';
import { packsOf, withPack } from '../../src/sales/scannedPacks.js';

const shelf = (heldOfA = 0) =>
  ['A', 'B', 'C'].map(id => ({
    id,
    batchNo: id,
    packSize: 28,
    usableQty: 2,
    heldQty: id === 'A' ? heldOfA : 0,
  }));
const scanning = (qty, ...lots) =>
  lots.reduce((line, batchNo) => withPack(line, { batchNo }), { qty });
const lotsIn = rows => rows.map(({ qty, batchNo }) => `${qty} of ${batchNo}`);

test('scans are counted by lot, and a lower quantity drops the earliest of them', () => {
  const line = scanning(3, 'B', 'b', 'C');
  assert.deepEqual(lotsIn(line.scanned), ['1 of C', '2 of B']);
  assert.deepEqual(lotsIn(packsOf({ ...line, qty: 1 })), ['1 of C']);
});

test('a later lot is booked as scanned, and the earliest is asked for in its place', () => {
  const { picks, dueLots, otherLots, ifSwapped } = lotsToHandOver(scanning(2, 'a', 'C'), shelf());
  assert.deepEqual(
    [lotsIn(picks), dueLots, lotsIn(otherLots)],
    [['1 of A', '1 of C'], ['A'], ['1 of C']],
  );

  const swapped = lotsToHandOver({ qty: 2, scanned: ifSwapped }, shelf());
  assert.deepEqual([lotsIn(swapped.picks), swapped.otherLots], [['2 of A'], []]);
});

test('a lot in an order’s bag is asked for with that order alone', () => {
  const held = [{ batchId: 'A', qty: 2 }];
  assert.deepEqual(lotsIn(lotsToHandOver({ qty: 1 }, shelf(2)).picks), ['1 of B']);
  assert.equal(lotsToHandOver(scanning(1, 'A'), shelf(2)).refusal.code, 'sales.packHeld');

  const { picks, refusal } = lotsToHandOver(scanning(2, 'A'), shelf(2), held);
  assert.deepEqual([lotsIn(picks), refusal], [['2 of A'], undefined]);
});
