import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linesWith, linesWithQuantity } from '../../src/sales/cart.js';
import { lotsToHandOver } from '../../src/sales/lotsToHandOver.js';
import { packsOf } from '../../src/sales/scannedPacks.js';

const zinc = {
  id: 'zinc',
  name: 'Zinc',
  packSize: 28,
  sellLoose: true,
  sellable: 2,
  sellableLoose: 3,
};
const shelf = [
  { id: 'A', batchNo: 'A', usableQty: 0, usableLooseQty: 3 },
  { id: 'B', batchNo: 'B', usableQty: 2 },
].map(batch => ({ ...batch, packSize: 28, heldQty: 0 }));

const added = (product, pack) => linesWith({ lines: [] }, product, pack);
const changed = (lines, quantity) => linesWithQuantity({ lines }, 'zinc', quantity);
const countsOf = ({ qty, looseQty }) => [qty, looseQty];
const lotsOf = rows => rows.map(row => [row.batchNo, ...countsOf(row)]);

test('loose units stop at what the line’s sealed boxes leave', () => {
  const [line] = changed(added(zinc), { looseQty: 40 });
  assert.deepEqual([countsOf(line), line.lowered], [[1, 31], { asked: 40, to: 31 }]);
  assert.throws(() => linesWith({ lines: [line] }, zinc), { code: 'stock.short' });
});

test('a product with only an open box starts loose, and a service is never short', () => {
  assert.deepEqual(countsOf(added({ ...zinc, sellable: 0 })[0]), [0, 1]);
  const service = { id: 'zinc', name: 'Check', tracking: 'none', sellable: 0 };
  assert.deepEqual(countsOf(changed(added(service), { qty: 9 })[0]), [9, 0]);
});

test('the box is scanned before or after its tablets are counted, and is not sold whole', () => {
  const pack = { batchNo: 'B' };
  const before = changed(added(zinc, pack), { qty: 0, looseQty: 10 });
  const after = linesWith({ lines: changed(added(zinc), { qty: 0, looseQty: 10 }) }, zinc, pack);

  for (const lines of [before, after]) {
    assert.deepEqual(lotsOf(packsOf(lines[0])), [['B', undefined, 10]]);
    assert.deepEqual(countsOf(lines[0]), [0, 10]);
    assert.deepEqual(countsOf(linesWith({ lines }, zinc, pack)[0]), [1, 10]);
  }
});

test('the open box is asked for in place of a sealed one, also when it will not be enough', () => {
  const lotsFor = batchNo =>
    lotsToHandOver(changed(added(zinc, { batchNo }), { qty: 0, looseQty: 5 })[0], shelf);

  const sealed = lotsFor('B');
  assert.deepEqual(
    [lotsOf(sealed.picks), sealed.dueLots, sealed.ifSwapped],
    [[['B', 0, 5]], ['A'], []],
  );

  const open = lotsFor('A');
  assert.deepEqual(open.otherLots, []);
  assert.deepEqual(
    open.picks.map(pick => [pick.looseQty, pick.fromOpenBox]),
    [
      [3, 3],
      [2, 0],
    ],
  );
});
