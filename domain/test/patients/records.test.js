import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '../../src/format.js';
import { areLikelyTwins } from '../../src/patients/areLikelyTwins.js';
import { mergeRecords } from '../../src/patients/mergeRecords.js';
import { readPatientSearch } from '../../src/patients/readPatientSearch.js';

test('a twin is likely despite a nickname or a mistyped date, and a relative is not', () => {
  const record = (name, dob, phoneDigits) => ({ words: ` ${name} `, dob, phoneDigits });
  const margaret = record('margaret doyle', '1941-12-05', '5550119');

  for (const [isTwin, ...other] of [
    [true, 'doyle margaret anne'],
    [true, 'peggy doyle', '1941-12-05'],
    [true, 'margaret doyle', '1941-05-12', '5550119'],
    [true, 'peggy doyle', null, '5550119'],
    [false, 'margaret doyle', '1975-02-01'],
    [false, 'frank doyle', '1939-06-30', '5550119'],
    [false, 'ruth adeyemi', '1941-12-05'],
    [false, 'margaret'],
  ]) {
    assert.equal(areLikelyTwins(margaret, record(...other)), isTwin, other.join());
    assert.equal(areLikelyTwins(record(...other), margaret), isTwin, other.join());
  }
});

test('a merge fills gaps, and notes only what truly differs', () => {
  const words = { t: (code, { details }) => details, format: createFormat({ language: 'en' }) };
  const kept = {
    fullName: 'Hélène Moreau',
    dob: '1961-04-12',
    phone: '+33 6 12 34 56 78',
    phoneDigits: '612345678',
    allergies: [],
  };
  const duplicate = {
    ...kept,
    fullName: 'HELENE MOREAU',
    dob: '1961-12-04',
    phone: '06 12 34 56 78',
    sex: 'female',
    allergies: ['Latex'],
    notes: 'Large print',
  };

  const { dob, sex, allergies, notes } = mergeRecords(kept, duplicate, words);
  assert.deepEqual(
    [dob, sex, allergies, notes],
    [kept.dob, 'female', ['Latex'], 'Large print\n4 Dec 1961'],
  );
});

test('a search is a name, with perhaps a date or a number at either end', () => {
  for (const [q, ...expected] of [
    ['o connor', 'o connor', [], undefined],
    ['sam 17/2/49', 'sam', ['1949-02-17'], undefined],
    ['17 feb 1949 sam', 'sam', ['1949-02-17'], undefined],
    ['+1 (207) 555-0163', '', [], '+1 (207) 555-0163'],
    ['\u202a207\u2011555\u202c ruth', 'ruth', [], '207-555'],
    ['170249', '', ['1949-02-17'], '170249'],
  ]) {
    const { name, dates, phone } = readPatientSearch(q, '2027-01-08');
    assert.deepEqual([name, dates, phone], expected, q);
  }
});
