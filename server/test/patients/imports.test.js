import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { Patient } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { csv } from '../support/imports.js';
import { importPatients, patientsForm } from '../support/patientImports.js';
import { createPatient } from '../support/patients.js';
import { createPharmacy } from '../support/people.js';
import { openCounter, sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const HEADER = 'Surname,First name,DOB,Mobile,Allergies';
const LIST = csv(
  HEADER,
  "O'CONNOR,Samuel,03/03/1949,207 555 0163,Codeine",
  'Adeyemi,Ruth,29/07/1954,,NKDA',
  'Siddiqui,Omar,,,',
  'Doyle,Margaret,31/02/1941,,',
);

const countsOf = run => [run.added, run.completed, run.duplicates, run.refused];

const recordsOf = ({ tenant }) =>
  Patient.findAll({ where: { tenantId: tenant.id }, order: ['words'], raw: true });

const detailsOf = async pharmacy =>
  (await recordsOf(pharmacy)).map(one => [one.fullName, one.dob, one.phone, one.allergies]);

test('a list adds newcomers and completes the others, as its preview said, and only once', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  await createPatient(pharmacy, { allergies: ['Penicillin'] });

  const preview = await pharmacist.post('/patient-imports/preview', patientsForm(LIST));
  assert.deepEqual(countsOf(preview), [2, 1, 0, 1]);
  assert.match(preview.refusals[0].message, /^Birth date “31\/02\/1941”/);

  const runs = await Promise.all([1, 2].map(() => importPatients(pharmacist, LIST)));
  assert.deepEqual(runs.map(countsOf).sort(), [[0, 0, 3, 1], countsOf(preview)]);
  assert.deepEqual(await detailsOf(pharmacy), [
    ['Omar Siddiqui', null, null, null],
    ['Ruth Adeyemi', '1954-07-29', null, []],
    ['Samuel O’Connor', '1949-03-03', '207 555 0163', ['Penicillin', 'Codeine']],
  ]);
  for (const q of ['0163', 'adey']) {
    assert.equal((await pharmacist.get(`/patients?q=${q}`)).items.length, 1);
  }
  assert.deepEqual(
    countsOf(await importPatients((await createPharmacy()).pharmacist, LIST)),
    [3, 0, 0, 1],
  );
});

test('a later import undoes no correction, and drops no allergy', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  await importPatients(pharmacist, LIST);
  const [omar, ruth, samuel] = await recordsOf(pharmacy);
  await pharmacist.patch(`/patients/${omar.id}`, { fullName: 'Omar Siddiqi' });
  await pharmacist.patch(`/patients/${ruth.id}`, { allergies: ['Latex'], phone: '207 555 0142' });
  await pharmacist.patch(`/patients/${samuel.id}`, { allergies: [] });
  const corrected = await detailsOf(pharmacy);

  await importPatients(pharmacist, LIST);
  await importPatients(pharmacist, csv(HEADER, 'Adeyemi,Ruth,29/07/1954,207 555 0100,None known'));
  assert.deepEqual(await detailsOf(pharmacy), corrected);
});

test('a father and son with one name and phone do not both complete one record', async () => {
  const pharmacy = await createPharmacy();
  await createPatient(pharmacy, { fullName: 'John Okello', dob: null, phone: '207 555 0113' });
  const rows = ['1950', '1980'].map(year => `Okello,John,01/01/${year},207 555 0113,`);

  assert.deepEqual(
    countsOf(await importPatients(pharmacy.pharmacist, csv(HEADER, ...rows))),
    [1, 1, 0, 0],
  );
});

test('dates that could be read either way wait for an answer', async () => {
  const pharmacy = await createPharmacy();
  const file = csv('Name,Born', 'Ruth Adeyemi,03/04/54');

  await assertRefused(
    importPatients(pharmacy.pharmacist.attempt, file),
    422,
    'patients.file.ask.dateOrder',
  );
  await importPatients(pharmacy.pharmacist, file, { answers: { dateOrder: 'monthFirst' } });
  assert.equal((await recordsOf(pharmacy))[0].dob, '1954-03-04');
});

test('a workbook’s own dates, numbers and line breaks are read', async () => {
  const pharmacy = await createPharmacy();
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Patients').addRows([
    ['Nom', 'Prénom', 'Né(e) le', 'Téléphone', 'Allergies'],
    ['Moreau', 'Hélène', new Date('1925-04-12'), 2075550177, 'Pénicilline\nLatex'],
  ]);

  await importPatients(pharmacy.pharmacist, await workbook.xlsx.writeBuffer(), {
    name: 'patients.xlsx',
  });
  assert.deepEqual(await detailsOf(pharmacy), [
    ['Hélène Moreau', '1925-04-12', '2075550177', ['Pénicilline', 'Latex']],
  ]);
});

test('imports are undone in turn, back to the records as they were', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  await createPatient(pharmacy, { allergies: ['Penicillin'] });
  const before = await detailsOf(pharmacy);
  const first = await importPatients(pharmacist, LIST);
  const second = await importPatients(pharmacist, csv(HEADER, 'Adeyemi,Ruth,29/07/1954,,Latex'));

  assert.deepEqual(await pharmacist.delete(`/patient-imports/${second.id}`), {
    undone: 1,
    kept: 0,
  });
  assert.deepEqual(await pharmacist.delete(`/patient-imports/${first.id}`), { undone: 3, kept: 0 });
  assert.deepEqual(await detailsOf(pharmacy), before);
});

test('undoing keeps each record that was sold to, edited or merged since', async () => {
  const counter = await openCounter();
  const { pharmacist, cashier, lines } = counter;
  const run = await importPatients(pharmacist, LIST);
  const [omar, ruth, samuel] = await recordsOf(counter);
  await sell(cashier, lines, { patientId: omar.id });
  await pharmacist.patch(`/patients/${ruth.id}`, { allergies: ['Latex'] });
  await pharmacist.post(`/patients/${(await createPatient(counter)).id}/merges`, {
    duplicateId: samuel.id,
  });
  const inUse = await detailsOf(counter);

  assert.deepEqual(await pharmacist.delete(`/patient-imports/${run.id}`), { undone: 0, kept: 3 });
  assert.deepEqual(await detailsOf(counter), inUse);
});
