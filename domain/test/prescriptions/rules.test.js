import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mismatchOf } from '../../src/prescriptions/generics.js';
import { daysForUnits, unitsForDays } from '../../src/prescriptions/quantities.js';
import { findSamePaper } from '../../src/prescriptions/samePaper.js';
import { supplyFromShelf } from '../../src/prescriptions/supplyFromShelf.js';
import { USUAL_TIMES } from '../../src/regimens/usualTimes.js';
import { regimenSchema } from '../../src/schemas/regimens.js';
import { covers } from '../../src/stock/quantity.js';

const SEEDED = { seed: 20270110 };
const TABLETS = { name: 'Metformin', strength: '500 mg', form: 'Tablets', packSize: 56 };

const from = (min, max) => fc.integer({ min, max });

test('the tablets for so many days last that many days', () => {
  const times = fc.constantFrom(...Object.values(USUAL_TIMES));
  fc.assert(
    fc.property(fc.record({ times, unitsPerDose: from(1, 3) }), from(1, 120), (dosing, days) => {
      const regimen = regimenSchema().parse(dosing);
      assert.equal(daysForUnits(regimen, TABLETS, unitsForDays(regimen, TABLETS, days)), days);
    }),
    SEEDED,
  );
});

test('puffs say nothing of how many inhalers are needed', () => {
  const regimen = regimenSchema().parse({ unit: 'puff', times: USUAL_TIMES.twice });
  assert.equal(unitsForDays(regimen, { form: 'Inhaler', packSize: 1 }, 28), null);
});

test('a shelf gives all the units asked for, or all that it has', () => {
  const shelves = fc.record({ sellable: from(0, 4), sellableLoose: from(0, 70) });
  fc.assert(
    fc.property(shelves, from(1, 300), ({ sellable, sellableLoose }, units) => {
      const given = supplyFromShelf({ product: TABLETS, sellable, sellableLoose }, units);
      assert.equal(given.unitsNow, Math.min(units, sellable * 56 + sellableLoose));
      assert.ok(covers({ qty: sellable, looseQty: sellableLoose }, given, 56));
    }),
    SEEDED,
  );
});

test('a generic has the same ingredient, strength and release, however they are spelt', () => {
  for (const [difference, mismatch] of [
    [{ name: 'Glucophage', genericName: 'METFORMIN', strength: '500mg', form: 'Comprimés' }],
    [{ name: 'Metformin 500 mg', strength: null, form: 'Film-coated tablets' }],
    [{ strength: '850 mg' }, 'otherStrength'],
    [{ name: 'Janumet', genericName: 'Sitagliptin and metformin' }, 'otherMedicine'],
    [{ name: 'Metformin prolonged-release', genericName: 'Metformin' }, 'otherForm'],
    [{ name: 'Glucophage SR', genericName: 'Metformin' }, 'otherForm'],
    [{ form: 'Comprimé à libération prolongée' }, 'otherForm'],
    [{ form: 'Sublingual tablets' }, 'otherForm'],
  ]) {
    assert.equal(mismatchOf(TABLETS, { ...TABLETS, ...difference }), mismatch);
  }
});

test('the same paper has the same day, prescriber and a medicine in common', () => {
  const paper = { issuedOn: '2027-01-06', prescriber: 'Dr Hélène Roux', items: [{ productId: 1 }] };
  const isSame = changes => Boolean(findSamePaper(paper, [{ ...paper, id: 2, ...changes }]));

  assert.equal(isSame({ prescriber: 'docteur ROUX' }), true);
  assert.equal(isSame({ prescriber: 'Dr Sesay' }), false);
  assert.equal(isSame({ issuedOn: '2027-01-07' }), false);
  assert.equal(isSame({ items: [{ productId: 1, cancelled: true }] }), false);
});
