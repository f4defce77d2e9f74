import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shareBatches } from '../../src/orders/heldLots.js';
import { chooseBatches, freeQtyOf } from '../../src/stock/chooseBatches.js';
import { sumQty } from '../../src/stock/picking.js';
import { whyUnsellable } from '../../src/stock/whyUnsellable.js';
import { checkProperty } from '../support/checkProperty.js';

const batchNo = fc.constantFrom('A', 'a', 'B', 'C');
const quantity = fc.integer({ min: 1, max: 9 });
const shelf = fc
  .array(fc.record({ batchNo, usableQty: fc.nat(6), heldQty: fc.nat(3) }), { maxLength: 5 })
  .map(batches => batches.map((batch, id) => ({ ...batch, id })));
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

test('whatever is scanned or held, a line takes its quantity as far as units are free, and only those', () => {
  const scans = fc.array(fc.record({ batchNo, qty: quantity }, { requiredKeys: [] }));
  const lots = fc.array(fc.record({ batchId: fc.nat(4), qty: quantity }));

  checkProperty(shelf, quantity, scans, lots, (batches, qty, scanned, held) => {
    const picks = chooseBatches(batches, { qty, scanned, held });
    assert.equal(sumQty(picks), Math.min(qty, sum(batches.map(freeQtyOf))));
    assert.ok(picks.every(pick => pick.qty > 0 && pick.qty <= freeQtyOf(pick.batch)));
  });
});

test('when a batch is lost, no unit goes to two orders and each keeps its other packs', () => {
  checkProperty(shelf, fc.array(quantity), fc.nat(4), (batches, quantities, lostId) => {
    const before = shareBatches(
      batches,
      quantities.map(qty => ({ qty, lots: [] })),
    );
    const claims = before
      .map(share => [...share].map(([batchId, qty]) => ({ batchId, qty })))
      .map(lots => ({ qty: sumQty(lots), lots }));
    const left = batches.map(batch => (batch.id === lostId ? { ...batch, usableQty: 0 } : batch));
    const after = shareBatches(left, claims);

    for (const { id, usableQty } of left) {
      const [had, has] = [before, after].map(shares => shares.map(share => share.get(id) ?? 0));
      assert.ok(sum(has) <= usableQty);
      assert.ok(id === lostId || has.every((qty, order) => qty >= had[order]));
    }
  });
});

test('stock that cannot be sold is explained by its gravest reason', () => {
  const open = { qty: 4, usableQty: 4, quarantinedQty: 0, heldQty: 0, recalled: false };
  const batches = [
    { qty: 0, usableQty: 0, recalled: true },
    { heldQty: 1 },
    { usableQty: 3, quarantinedQty: 1 },
    { usableQty: 0 },
    { usableQty: 0, recalled: true },
  ].map(state => ({ ...open, ...state }));

  assert.deepEqual(
    batches.map((_, last) => whyUnsellable(batches.slice(0, last + 1))),
    [undefined, 'reserved', 'quarantined', 'expired', 'recalled'],
  );
});
