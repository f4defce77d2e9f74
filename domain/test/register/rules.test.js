import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { asCorrected } from '../../src/register/corrections.js';
import { planDifference, unitsIn } from '../../src/register/planMoves.js';
import { checkProperty } from '../support/checkProperty.js';

const packSize = 28;
const anyBatches = fc
  .array(fc.record({ qty: fc.nat(3), looseQty: fc.nat(60) }), { minLength: 1, maxLength: 4 })
  .map(quantities => quantities.map((quantity, id) => ({ ...quantity, id, packSize })));

const unitsInAll = batches => batches.reduce((sum, batch) => sum + unitsIn(batch), 0);

test('booking a difference leaves exactly what was counted, and no batch below nothing', () =>
  checkProperty(anyBatches, fc.nat(400), (batches, counted) => {
    const moves = planDifference(batches, counted - unitsInAll(batches));
    const after = batches.map(({ id, qty, looseQty }) => {
      const { delta = 0, looseDelta = 0 } = moves.find(move => move.batchId === id) ?? {};
      return { qty: qty + delta, looseQty: looseQty + looseDelta, packSize };
    });
    assert.equal(unitsInAll(after), counted);
    assert.ok(after.every(({ qty, looseQty }) => qty >= 0 && looseQty >= 0));
  }));

test('each correction changes only what it names', () => {
  const blank = { units: 0, address: null, prescriber: null, collectedBy: null, idChecked: null };
  const entry = {
    ...blank,
    kind: 'supplied',
    units: -14,
    prescriber: 'Dr Sesay',
    collectedBy: 'Ann',
    idChecked: true,
  };
  const corrections = [
    { ...blank, units: 2, collectedBy: 'Anne' },
    { ...blank, idChecked: false },
  ];
  assert.deepEqual(asCorrected(entry, corrections), {
    units: 12,
    address: null,
    prescriber: 'Dr Sesay',
    collectedBy: 'Anne',
    idChecked: false,
  });
});
