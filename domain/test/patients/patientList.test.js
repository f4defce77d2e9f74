import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAllergies } from '../../src/patientImports/readCells.js';
import { readPatientList } from '../../src/patientImports/readPatientList.js';

const asStored = details => ({ ...details, phoneDigits: details.phone?.replace(/\D/g, '') });

const read = (...lines) =>
  readPatientList(
    lines.map(line => line.split('\t')),
    {},
    { today: '2027-01-08', asStored },
  );

const all = (field, list) => list.people.map(({ details }) => details[field]);

test('"none known" differs from a blank, and never hides an allergy beside it', () => {
  for (const [cell, allergies] of [
    ['N.K.D.A.', []],
    ['None known', []],
    ['Pas d’allergie connue', []],
    ['n/a', null],
    ['?', null],
    ['NKDA; latex', ['latex']],
    ['Yes, codeine', ['codeine']],
    ['Penicillin (rash, 1998), sulfa', ['Penicillin (rash, 1998)', 'sulfa']],
  ]) {
    assert.deepEqual(readAllergies(cell), allergies, cell);
  }
  assert.throws(() => readAllergies('Yes'), { code: 'patients.file.whichAllergy' });
});

test('every column of allergies is read, and none among foods is not "none known"', () => {
  const list = read(
    'Name\tFood allergies\tAllergy 1\tAllergy 2',
    'Ruth A\tNuts\tCodeine\tLatex',
    'Omar S\tNone\t\t',
  );
  assert.deepEqual(all('allergies', list), [['Codeine', 'Latex', 'Nuts'], null]);
  assert.deepEqual(list.unread, []);
});

test('a name is put together from whichever columns hold it', () => {
  for (const [header, row] of [
    ['Last name\tFirst name', 'Na\tMin'],
    ['Nom\tPrénom', 'Na\tMin'],
    ['Name\tSurname', 'Min\tNa'],
    ['Patient name\tFirst name', 'Min Na\tMin'],
    ['Full name\tFirst name\tLast name', 'Min Na\tMin\tNa'],
  ]) {
    assert.deepEqual(all('fullName', read(header, row)), ['Min Na'], header);
  }
});

test('one date can show the order of all, but a file that shows both is asked about', () => {
  const withDates = (...dates) => read('Name\tDOB', ...dates.map((date, n) => `P${n}\t${date}`));

  assert.deepEqual(all('dob', withDates('3/4/49', '12/25/1961 0:00', '3-Apr-49', '1949-04-03')), [
    '1949-03-04',
    '1961-12-25',
    '1949-04-03',
    '1949-04-03',
  ]);
  assert.equal(withDates('3/4/49', '12/25/1961', '25/12/1961').questions[0].line, 2);
});

test('rows of one person become one entry, while namesakes stay apart', () => {
  const list = read(
    'Name\tDOB\tPhone\tAllergies',
    'John Okello\t1950-01-01\t0772 100200\tCodeine',
    'OKELLO, John\t1950-01-01\t\tLatex',
    'John Okello\t1980-01-01\t0772 100200\t',
    'John Okello\t\t0701 300400 / 0701 300500\t',
    'Total\t\t\t',
  );
  assert.deepEqual(all('allergies', list), [['Codeine', 'Latex'], null, null]);
  assert.deepEqual(all('notes', list), [null, null, '0701 300500']);
  assert.deepEqual(
    list.refusals.map(({ line }) => line),
    [6],
  );
});
