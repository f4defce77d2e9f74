import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { extractText } from 'unpdf';
import { addMedicine, INSULIN, TAPER, today } from '../support/medicines.js';
import { createPerson } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const SIX = [
  { ...TAPER, startDate: addDays(today, -6) },
  INSULIN,
  { name: 'Salbutamol', unit: 'puff', schedule: 'as_needed', unitsPerDose: 2, maxPerDay: 8 },
  { name: 'Latanoprost', unit: 'drop', times: ['21:00'], dose: 'left eye', stockCount: null },
  { name: 'Methotrexate', schedule: 'weekdays', weekdays: [1], unitsPerDose: 6 },
  { name: 'Estradiol', schedule: 'cycle', daysOn: 21, daysOff: 7 },
];

const pagesFor = async (medicines, profile) => {
  const person = await createPerson(profile);
  for (const details of medicines) {
    await addMedicine(person, { strength: null, ...details });
  }
  const { text } = await extractText(new Uint8Array(await person.get('/me/medicine-chart')));
  return text.map(page => page.replace(/\s+/g, ' '));
};

test('the printed list has today’s amounts by time, with the days of what is not daily', async () => {
  const [page] = await pagesFor([...SIX, { name: 'Warfarin', active: false }], {
    allergies: 'Penicillin',
  });

  assert.match(page, /Penicillin/);
  assert.match(page, /Insulin 18 units 08:00 10 units 18:00/);
  assert.match(
    page,
    /Prednisolone 3 tablets 08:00 From [^:]+: 2 tablets From [^:]+: 1 tablet Until/,
  );
  assert.match(page, /Methotrexate 6 tablets Mon at 08:00/);
  assert.match(page, /Estradiol 1 tablet 21 days on, 7 off at 08:00/);
  assert.match(page, /Salbutamol 2 puffs As needed · At most 8 puffs in 24 hours/);
  assert.doesNotMatch(page, /Warfarin/);
});

test('up to 20 medicines fit on one page', async () => {
  for (const count of [0, 8, 13, 20]) {
    const medicines = Array.from({ length: count }, (_, index) => SIX[index % SIX.length]);
    assert.equal((await pagesFor(medicines)).length, 1);
  }
});
