import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { removalOf } from '../../src/stock/adjustments.js';
import { onHandChangeOf } from '../../src/stock/moveChanges.js';
import { covers, sumQuantities, unitsOf } from '../../src/stock/quantity.js';
import { checkProperty } from '../support/checkProperty.js';

const quantity = fc.record({ qty: fc.nat(4), looseQty: fc.nat(40) });

test('a removal takes what was asked, reads back as that, and leaves no part of the batch negative', () => {
  checkProperty(
    quantity,
    quantity,
    quantity,
    fc.integer({ min: 1, max: 30 }),
    fc.boolean(),
    (outside, inside, wanted, packSize, fromQuarantine) => {
      const batch = {
        ...sumQuantities([outside, inside]),
        quarantinedQty: inside.qty,
        quarantinedLooseQty: inside.looseQty,
        packSize,
      };
      fc.pre(covers(batch, wanted, packSize));
      const move = removalOf(batch, wanted, fromQuarantine);

      const change = onHandChangeOf({ ...move, packSize });
      assert.equal(unitsOf(sumQuantities([wanted, change]), packSize), 0);
      assert.ok(change.qty <= 0 && change.looseQty <= 0);
      const parts = [
        inside.qty + move.quarantineDelta,
        inside.looseQty + move.quarantineLooseDelta,
        outside.qty + move.delta - move.quarantineDelta,
        outside.looseQty + move.looseDelta - move.quarantineLooseDelta,
      ];
      assert.ok(Math.min(...parts) >= 0);
    },
  );
});
