import { randomUUID } from 'node:crypto';
import { Patient } from '../../../server/src/db/models/index.js';
import { patientRow } from '../../../server/src/features/patients/records/savePatient.js';
import { makeSale } from '../../../server/src/features/sales/till/makeSale.js';

// Name, birth date, sex, the end of the phone number, address, allergies, and the rest.
const RECORDS = [
  ['Hélène Moreau', '1961-04-12', 'female', '77', '8 Chandler’s Wharf', ['Penicillin']],
  [
    'Samuel O’Connor',
    '1949-02-17',
    'male',
    '63',
    '31 Spring Street',
    ['Penicillins'],
    { notes: 'Hard of hearing. His daughter Claire often collects for him.' },
  ],
  ['Joseph Mwangi', '1958-11-02', 'male', '48', '102 Brackett Street', []],
  ['Ruth Adeyemi', '1954-07-29', 'female', '42', '17 Pine Street', ['Sulfonamides', 'Latex']],
  [
    'Margaret Doyle',
    '1941-12-05',
    'female',
    '19',
    '4 Harbour View',
    ['Codeine'],
    { notes: 'Needs caps that are easy to open.' },
  ],
  ['Maggie Doyle', '1941-12-05', null, '86', null, ['Aspirin']],
  [
    'Jean-Baptiste N’Diaye',
    '1972-09-14',
    'male',
    '55',
    '66 Cumberland Avenue',
    [],
    { language: 'fr' },
  ],
  ['Lucía De la Cruz', '1988-01-23', 'female', '34', '250 Congress Street', []],
  ['Mateo De la Cruz', '2019-05-30', 'male', '34', '250 Congress Street', ['Strawberries']],
  ['Walter Kowalski', '1946-10-18', 'male', '71', '9 Mill Quay', ['Ibuprofen']],
  ['Nguyễn Thị Lan', '1967-03-08', 'female', '27', '73 Oxford Street', null],
  ['Omar Siddiqui', null, null, '95', null, null],
];

const USE_THE_APP = ['Hélène Moreau', 'Samuel O’Connor'];

/** A dozen records, of which the two Doyles are one person, and a few sales in their names. */
export default async ({ harbour, staff: { cashier }, patient, customers, productNamed }) => {
  const accounts = [patient, ...customers].filter(({ fullName }) => USE_THE_APP.includes(fullName));
  const records = await Patient.bulkCreate(
    RECORDS.map(([fullName, dob, sex, phoneEnd, address, allergies, rest]) =>
      patientRow(harbour.tenant, {
        ...{ fullName, dob, sex, address, allergies, ...rest },
        phone: `+1 207 555 01${phoneEnd}`,
        profileId: accounts.find(account => account.fullName === fullName)?.id,
      }),
    ),
  );
  const recordNamed = name => records.find(({ fullName }) => fullName === name);

  for (const [name, ...products] of [
    ['Samuel O’Connor', 'Paracetamol', 'Blood pressure check'],
    ['Maggie Doyle', 'Paracetamol'],
  ]) {
    await makeSale(cashier, {
      id: randomUUID(),
      patientId: recordNamed(name).id,
      lines: products.map(product => ({ productId: productNamed(product).id, qty: 1 })),
      scanned: [],
      payments: [{ method: 'cash', amount: '50' }],
      position: cashier.branches[0],
    });
  }
  return { recordNamed };
};
