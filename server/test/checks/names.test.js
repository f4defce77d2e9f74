import assert from 'node:assert/strict';
import { test } from 'node:test';
import { substancesInNames } from '@ambervial/domain/safety/productSubstances';
import { buildReference, namesOf } from '@ambervial/domain/safety/reference';
import { runChecks } from '@ambervial/domain/safety/runChecks';
import { SHIPPED_FOLDER } from '../../src/features/catalogue/drugReference/currentReference.js';
import { readCheckedTables } from '../../src/features/catalogue/drugReference/readTables.js';

// The rules on the shipped tables, with no database.
const tables = await readCheckedTables(SHIPPED_FOLDER);
const reference = buildReference({ ...tables, title: 'Shipped 2027' });

const check = (names, allergies = [], catalogue = []) =>
  runChecks({
    ...{ reference, allergies, catalogue, ownPairs: [], supplies: [] },
    products: names.map(name => ({ id: name, name })),
    lines: names.map(productId => ({ productId })),
    shared: { allergies: [], medicines: [] },
    pharmacyName: 'Harbour',
    today: '2027-01-10',
  });

const needsReason = ({ alerts }) => alerts.some(alert => alert.needsReason);

const WHOLE = false;
const PARTIAL = true;

for (const [name, substances, isPartial, genericName] of [
  ['Losartan potassium', ['losartan'], WHOLE],
  ['Atorvastatine calcique', ['atorvastatin'], WHOLE],
  ['Diclofenac sodium', ['diclofenac'], WHOLE],
  ['Sildenafil citrate', ['sildenafil'], WHOLE],
  ['Potassium chloride', ['potassium'], WHOLE],
  ['Calcium and vitamin D3', ['calcium', 'colecalciferol'], WHOLE],
  ['Ferrous sulphate', ['iron'], WHOLE],
  ['CÉFALEXINE500mg, gélule', ['cefalexin'], WHOLE],
  ['Esomeprazole magnesium', ['esomeprazole'], WHOLE],
  ['Amoxicillin/potassium clavulanate', ['amoxicillin', 'clavulanic acid'], WHOLE],
  ['AMOXICILLINE ACIDE CLAVULANIQUE TEVA', ['amoxicillin', 'clavulanic acid'], WHOLE],
  ['Cozaar', ['losartan'], WHOLE, 'Losartan (as potassium)'],
  ['Synjardy', ['metformin'], PARTIAL, 'Metformin, empagliflozin'],
  ['Dafalgan codéine', ['codeine'], PARTIAL],
  ['Levodopa benserazide 50 mg/12,5 mg', ['levodopa'], PARTIAL],
  ['Vitamine B6', [], PARTIAL],
  ['Day or night balm', [], PARTIAL],
]) {
  test(`"${name}" holds ${substances.join(' and ') || 'nothing known'}`, () => {
    const found = substancesInNames(reference, { name, genericName });
    assert.deepEqual([namesOf(found.substances), found.isPartial], [substances, isPartial]);
  });
}

for (const [allergy, product, notChecked = []] of [
  ['penicillin, codeine', 'Co-codamol'],
  ['allergic to sulfa', 'Cotrimoxazole'],
  ['Sulphur drugs', 'Sulfamethoxazole and trimethoprim'],
  ['Allergie à la pénicilline et aux AINS', 'Naproxen'],
  ['β-lactams', 'Cefalexin'],
  ['Aspirin (wheezing, swollen lips)', 'Ibuprofen'],
  ['peanuts and amoxycillin (hives, 1998)', 'Flucloxacillin', ['peanuts']],
  ['Empagliflozine', 'Empagliflozin', ['Empagliflozine', 'Empagliflozin']],
]) {
  test(`the allergy "${allergy}" stops ${product}`, () => {
    const checks = check([product], [allergy]);
    assert.ok(needsReason(checks));
    assert.deepEqual(namesOf(checks.unchecked), notChecked);
  });
}

test('an allergy that is not understood is listed, whole or in part', () => {
  const allergies = ['penicilin', 'codeine, antibiotics', 'بنسلين', '?', 'NKDA', 'none known'];
  assert.deepEqual(namesOf(check(['Amoxicillin'], allergies).unchecked), [
    'penicilin',
    'antibiotics',
    'بنسلين',
    '?',
  ]);
});

test('an allergy to a brand stops a pack of it that has no generic name', () => {
  const catalogue = [{ name: 'Augmentin Duo', genericName: 'Co-amoxiclav' }];
  assert.ok(needsReason(check(['Augmentin syrup'], ['Augmentin Duo'], catalogue)));
});

test('every pair to avoid is caught between products named after its substances', () => {
  const missed = tables.interactions.filter(
    ({ a, b, severity }) => severity === 'avoid' && !needsReason(check([a, b])),
  );
  assert.deepEqual(missed, []);
});

test('every name of a class, as an allergy, stops every name of its substances', () => {
  const allNames = ({ name, otherNames }) => [name, ...otherNames];
  for (const group of tables.classes) {
    const members = tables.substances.filter(({ classes }) => classes.includes(group.name));
    for (const allergy of allNames(group)) {
      const missed = members
        .flatMap(allNames)
        .filter(name => !needsReason(check([name], [allergy])));
      assert.deepEqual(missed, [], allergy);
    }
  }
});

test('a substance that the sources list under two names has the pairs of both', () => {
  const partnersOf = name =>
    tables.interactions
      .filter(({ a, b, severity }) => severity === 'avoid' && [a, b].includes(name))
      .map(({ a, b }) => (a === name ? b : a));
  for (const [sold, listed] of [
    ['Ergotamine tartrate', 'ergotamine'],
    ['St John’s Wort', "hypericum perforatum (st. john's wort)"],
  ]) {
    assert.deepEqual(
      partnersOf(listed).filter(other => !needsReason(check([sold, other]))),
      [],
    );
  }
});
