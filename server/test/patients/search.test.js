import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPatient } from '../support/patients.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const [SAMUEL, SEAN, HELENE, LUCIA, MARIA, ALAN] = [
  ['Samuel O’Connor', '1949-03-04', '06 12 34 56 78'],
  ['Sean OConnor', '1949-04-03', '+44 7400 123456'],
  ['Marie-Hélène Sørensen', '1961-12-25', '+33 7 98 76 54 32'],
  ['Lucía De la Cruz'],
  ['Maria Martin'],
  ['Alan Smith, room 114'],
].map(([fullName, dob = null, phone]) => ({ fullName, dob, phone }));

const openPharmacy = async () => {
  const pharmacy = await createPharmacy({ country: 'FR' });
  for (const details of [SAMUEL, SEAN, HELENE, LUCIA, MARIA, ALAN]) {
    await createPatient(pharmacy, details);
  }
  const list = (path, query) => pharmacy.pharmacist.get(`${path}?${new URLSearchParams(query)}`);
  return { ...pharmacy, list };
};

const namesOf = patients => patients.map(patient => patient.fullName).sort();

test('a patient is found by name, phone or birth date as people type them', async () => {
  const { list } = await openPharmacy();

  for (const [searches, ...expected] of [
    [['sam', 'connor SAM', "O'Connor, Samuel", 'sam oconn'], SAMUEL],
    [["o'connor", 'o connor', 'oconnor'], SAMUEL, SEAN],
    [['helene', 'sorensen marie helene', 'mariehel', 'Marie-Hélène'], HELENE],
    [['delacruz', 'cruz lucia', 'de la cruz'], LUCIA],
    [['al smith', 'room 114'], ALAN],
    [['mar'], HELENE, MARIA],
    [['0612345678', '+33612345678', '0033 6 12 34 56 78', '+33 (0)6 12 34 56 78'], SAMUEL],
    [
      ['06.12.3', '+33 6 12', '56 78', '33612345678', 'sam 0612', '\u202a06 12 34 56 78\u202c'],
      SAMUEL,
    ],
    [
      ['07 98 76 54 32', '25/12/1961', '12/25/61', '1961-12-25', '25121961', '25 déc. 1961'],
      HELENE,
    ],
    [['+447400123456', '07400 123456', 'April 3rd, 1949', 'sean 4/3/49'], SEAN],
    [['4/3/1949'], SAMUEL, SEAN],
    [['amuel', 'sam smith', '%', '_', "'", '\\', '$2', '000', '31/02/1949']],
  ]) {
    for (const q of searches) {
      assert.deepEqual(namesOf((await list('/patients', { q })).items), namesOf(expected), q);
    }
  }
});

test('pages hold each patient once, and follow a change of name or phone', async () => {
  const { list, pharmacist } = await openPharmacy();
  const walk = async (q, cursor = '') => {
    const { items, nextCursor } = await list('/patients', { q, cursor, limit: 1 });
    return nextCursor ? [...items, ...(await walk(q, nextCursor))] : items;
  };
  assert.equal((await walk('')).length, 6);
  assert.deepEqual(namesOf(await walk('s')), namesOf([SAMUEL, SEAN, HELENE, ALAN]));
  assert.deepEqual(namesOf(await walk('040349')), namesOf([SAMUEL, SEAN]));

  const [{ id }] = await walk('samuel');
  await pharmacist.patch(`/patients/${id}`, { fullName: 'Samuel Byrne', phone: '0699887766' });
  const counts = await Promise.all(
    ['connor', '0612', 'byrne', '0699'].map(async q => (await walk(q)).length),
  );
  assert.deepEqual(counts, [0, 0, 1, 1]);
});

test('likely twins share a name, a birth date or a phone, and relatives are none', async () => {
  const { list } = await openPharmacy();

  for (const [details, ...expected] of [
    [{ fullName: 'OCONNOR Samuel' }, SAMUEL],
    [{ fullName: 'Sammy O’Connor', dob: SAMUEL.dob }, SAMUEL],
    [{ fullName: 'Mr O’Connor', phone: '+33612345678' }, SAMUEL],
    [{ fullName: 'Lucia Delacruz', dob: '1988-01-23' }, LUCIA],
    [{ fullName: 'Samuel O’Connor', dob: '1980-01-01' }],
    [{ fullName: 'Claire O’Connor', dob: '1975-06-01', phone: SAMUEL.phone }],
    [{ fullName: 'Maria' }],
  ]) {
    const { items } = await list('/patient-twins', details);
    assert.deepEqual(namesOf(items), namesOf(expected), details.fullName);
  }
});
