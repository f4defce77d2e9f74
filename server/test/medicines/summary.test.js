import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { addMedicine, at, INSULIN, patientOn, TAPER, today } from '../support/medicines.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const summaryOf = async person =>
  (await pdfText(await person.get('/me/health-summary?format=pdf'))).replace(/\s+/g, ' ');

/** Four courses of five days, from 4 tablets down to 1. The first began two days ago. */
const patientOnTaper = async () => {
  const person = await createPerson();
  for (const step of [3, 1, 0, 2]) {
    await addMedicine(person, {
      name: 'Prednisolone',
      unitsPerDose: 4 - step,
      startDate: addDays(today, 5 * step - 2),
      endDate: addDays(today, 5 * step + 2),
    });
  }
  return person;
};

test('the clinician’s PDF counts past doses under the strength that was taken', async () => {
  const { person, log, edit } = await patientOn({ name: 'Warfarin', schedule: 'as_needed' });
  await log(at(-3, '08:00'));
  await log(at(-2, '08:00'));
  await edit({ strength: '1 mg', unitsPerDose: 3 });
  await log(at(-1, '08:00'));

  const text = await summaryOf(person);
  assert.match(text, /Warfarin 1 mg 3 tablets · As needed 1 0 0/);
  assert.match(text, /Stopped or changed .* Warfarin 5 mg 1 tablet [^·]+ – [^·]+ 2 0 0/);
});

test('of four dated courses, the PDF puts one under today and the rest under later, in order', async () => {
  const [taken, later = ''] = (await summaryOf(await patientOnTaper())).split('Starts later');

  assert.deepEqual(taken.match(/\d tablets?/g), ['4 tablets']);
  assert.match(taken, /Every day at 08:00 Until \d+ \w+ \d{4}/);
  assert.deepEqual(later.match(/\d tablets?/g), ['3 tablets', '2 tablets', '1 tablet']);
});

test('the details shared with a pharmacist give each course its dates', async () => {
  const { content } = await (await patientOnTaper()).get('/me/snapshot');
  assert.deepEqual(
    content.medicines.map(({ startDate, endDate }) => [startDate, endDate]),
    [-2, 3, 8, 13].map(day => [addDays(today, day), addDays(today, day + 4)]),
  );
});

test('a taper and twice-daily insulin are one row each, whatever amounts were taken', async () => {
  const { person, log } = await patientOn({ ...INSULIN, addedAt: at(-1, '07:00'), endDate: today });
  await log(at(-1, '08:00'), 'taken', { units: 14 });
  await log(at(-1, '18:00'));
  await addMedicine(person, { ...TAPER, startDate: addDays(today, -6) });

  const text = await summaryOf(person);
  assert.match(
    text,
    /18 units at 08:00, 10 units at 18:00 · Every day .* 1 dose taken in another amount 2 0/,
  );
  assert.match(text, /4 tablets for 5 days, then 3 tablets for 5 days, .* Now 3 tablets, since/);
  assert.doesNotMatch(text, /Stopped or changed/);

  const { medicines } = (await person.get('/me/snapshot')).content;
  assert.deepEqual(
    [medicines[0].unitsByTime, medicines[1].steps],
    [INSULIN.unitsByTime, TAPER.steps],
  );
});
