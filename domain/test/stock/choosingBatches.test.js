import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shareBatches } from '../../src/orders/heldLots.js';
import { freeOf, usableOf } from '../../src/stock/batchParts.js';
import { chooseBatches } from '../../src/stock/chooseBatches.js';
import { covers, isNothing, sumQuantities } from '../../src/stock/quantity.js';
import { whyUnsellable } from '../../src/stock/whyUnsellable.js';
import { checkProperty } from '../support/checkProperty.js';

const batchNo = fc.constantFrom('A', 'a', 'B', 'C');
const packSize = 4;
const quantity = fc.record({ qty: fc.nat(9), looseQty: fc.nat(9) });
const figures = fc.record({
  batchNo,
  usableQty: fc.nat(6),
  usableLooseQty: fc.nat(5),
  heldQty: fc.nat(3),
  heldLooseQty: fc.nat(5),
});
const shelf = fc
  .array(figures, { maxLength: 5 })
  .map(batches => batches.map((batch, id) => ({ ...batch, id, packSize })));

test('whatever is scanned or held, a line takes its quantity if that is free, and only free units', () => {
  const scans = fc.array(
    fc.record({ batchNo, qty: fc.nat(9), looseQty: fc.nat(9) }, { requiredKeys: [] }),
  );
  const lots = fc.array(fc.record({ batchId: fc.nat(4), qty: fc.nat(9), looseQty: fc.nat(9) }));

  checkProperty(shelf, quantity, scans, lots, (batches, wanted, scanned, held) => {
    const picks = chooseBatches(batches, { ...wanted, scanned, held });
    const free = sumQuantities(batches.map(freeOf));
    const taken = sumQuantities(picks);
    assert.equal(taken.qty, Math.min(wanted.qty, free.qty));
    assert.equal(
      taken.looseQty,
      Math.min(wanted.looseQty, (free.qty - taken.qty) * packSize + free.looseQty),
    );
    assert.ok(picks.every(pick => !isNothing(pick) && covers(freeOf(pick.batch), pick, packSize)));
  });
});

test('when a batch is lost, no unit goes to two orders and each keeps its other packs', () => {
  checkProperty(shelf, fc.array(quantity), fc.nat(4), (batches, quantities, lostId) => {
    const before = shareBatches(
      batches,
      quantities.map(wanted => ({ ...wanted, lots: [] })),
    );
    const claims = before
      .map(share => [...share].map(([batchId, held]) => ({ batchId, ...held })))
      .map(lots => ({ ...sumQuantities(lots), lots }));
    const left = batches.map(batch =>
      batch.id === lostId ? { ...batch, usableQty: 0, usableLooseQty: 0 } : batch,
    );
    const after = shareBatches(left, claims);

    for (const batch of left) {
      const [had, has] = [before, after].map(shares =>
        shares.map(share => share.get(batch.id) ?? { qty: 0 }),
      );
      assert.ok(covers(usableOf(batch), sumQuantities(has), packSize));
      assert.ok(batch.id === lostId || has.every(({ qty }, order) => qty >= had[order].qty));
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
