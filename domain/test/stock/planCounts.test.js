import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planCounts, valueOfPlan } from '../../src/stock/planCounts.js';
import { sumQuantities } from '../../src/stock/quantity.js';
import { checkProperty } from '../support/checkProperty.js';

const LOT = { batchNo: 'A1', expiry: '2028-06-30', packSize: 28, costPrice: '4.70' };

const count = fc.nat(60);
const change = fc.integer({ min: -90, max: 90 });

const batchesOfLot = fc
  .array(fc.tuple(count, count, count, count, fc.nat(9999)), { maxLength: 3 })
  .map(rows =>
    rows.map(([packs, loose, quarantinedQty, quarantinedLooseQty, value], id) => ({
      ...LOT,
      id,
      qty: packs + quarantinedQty,
      looseQty: loose + quarantinedLooseQty,
      quarantinedQty,
      quarantinedLooseQty,
      value,
    })),
  );

const plan = (batches, changeQty, changeLooseQty) =>
  planCounts([{ ...LOT, changeQty, changeLooseQty }], () => batches);

test('posting changes a lot by its difference, never below nothing or below what is in quarantine', () => {
  checkProperty(batchesOfLot, change, change, (batches, packs, loose) => {
    const { gains, losses } = plan(batches, packs, loose);
    const before = sumQuantities(batches);
    const moved = losses.map(move => ({ qty: move.delta, looseQty: move.looseDelta }));

    assert.deepEqual(sumQuantities([before, ...gains, ...moved]), {
      qty: Math.max(before.qty + packs, 0),
      looseQty: Math.max(before.looseQty + loose, 0),
    });
    for (const { batch, ...move } of losses) {
      const held = batch.quarantinedQty + move.quarantineDelta;
      const heldLoose = batch.quarantinedLooseQty + move.quarantineLooseDelta;
      assert.ok(held >= 0 && held <= batch.qty + move.delta);
      assert.ok(heldLoose >= 0 && heldLoose <= batch.looseQty + move.looseDelta);
    }
  });
});

test('packs that were only opened cost nothing, whatever each batch is worth', () => {
  checkProperty(batchesOfLot, count, (batches, most) => {
    const opened = Math.min(most, sumQuantities(batches).qty);
    assert.equal(valueOfPlan(plan(batches, -opened, opened * LOT.packSize)), '0.0000');
  });
});
