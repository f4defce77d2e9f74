import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPressure, createPatient } from '../support/health.js';
import { pdfText } from '../support/pdfText.js';
import { daysAgo, MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const summaryOf = async patient =>
  (await pdfText(await patient.get('/me/health-summary?format=pdf'))).replace(/\s+/g, ' ');

const add = (patient, type, value1, days = 0) =>
  patient.post('/measurements', { type, value1, takenAt: daysAgo(days) });

test('an average that is just at target shows its decimal, and not the target itself', async () => {
  const patient = await createPatient(['bp']);
  await Promise.all([addPressure(patient, 129, 79), addPressure(patient, 130, 80)]);
  assert.match(await summaryOf(patient), /129\.5\/79\.5 mmHg, 7-day average At target/);

  await addPressure(patient, 130, 95);
  assert.match(await summaryOf(patient), /130\/85 mmHg, 7-day average Above target/);
});

test('a flagged fall of just over 5 a year is not shown as 5', async () => {
  const patient = await createPatient(['kidney']);
  await Promise.all([0, 1, 2].map(age => add(patient, 'egfr', 70 + 5.04 * age, age * 365.25)));
  assert.match(await summaryOf(patient), /Down 5\.04 a year Discuss with clinician/);
});

test('minutes just short of the target are not shown as the target', async () => {
  const patient = await createPatient(['workout'], { timeZone: MIDDAY_ZONE });
  await add(patient, 'active_minutes', 149.6);
  assert.match(await summaryOf(patient), /149\.6 of 150 active minutes/);
});

test('three workouts on two days are three readings, averaged by day', async () => {
  const patient = await createPatient([], { timeZone: MIDDAY_ZONE });
  await Promise.all([1, 1, 2].map(days => add(patient, 'active_minutes', 20, days)));
  assert.match(await summaryOf(patient), /Active minutes min 40 \d+ \w+ \d{4} 3 30 20 – 40/);
});
