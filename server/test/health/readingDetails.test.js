import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addToDays } from '@ambervial/domain/health/trends';
import { createRandom } from '../../../dev/seed/random.js';
import { Measurement } from '../../src/db/models/index.js';
import { readDays } from '../../src/features/health/readings/dayTotals.js';
import { assertRefused } from '../support/client.js';
import { addPressure } from '../support/health.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const withReadings = async items => {
  const person = await createPerson({ timeZone: 'Europe/Paris' });
  await person.post('/measurements/bulk', { items });
  return person;
};

const MARCH = [
  {
    type: 'bp',
    value1: 140,
    value2: 90,
    pulse: 60,
    note: 'Slept badly',
    takenAt: '2026-03-02T06:00:00Z',
  },
  { type: 'bp', value1: 130, value2: 80, pulse: 70, takenAt: '2026-03-03T10:59:00Z' },
  { type: 'bp', value1: 120, value2: 70, takenAt: '2026-03-03T16:00:00Z' },
  { type: 'glucose', value1: 8.2, meal: 'after', takenAt: '2026-03-03T12:00:00Z' },
];

test('the summary and the download have pulses, notes, meals and the times of day', async () => {
  const person = await withReadings(MARCH);
  const text = await pdfText(
    await person.get('/me/health-summary?format=pdf&from=2026-03-01&to=2026-03-31'),
  );
  for (const words of [
    'Morning 2 135/85',
    'Evening 1 120/70',
    'Pulse 2 65',
    'After a meal 1 8.2',
    'Slept badly',
  ]) {
    assert.ok(text.includes(words), words);
  }

  const { measurements } = await person.get('/me/data');
  assert.deepEqual(
    [measurements[0].pulse, measurements[0].note, measurements[3].meal],
    [60, 'Slept badly', 'after'],
  );
});

test('a long chart has a point a month, and averages readings and not days', async () => {
  const person = await withReadings([...MARCH, { ...MARCH[2], takenAt: '2021-06-15T12:00:00Z' }]);
  const pointsOf = async filter => {
    const { period, trend } = await person.get(`/measurements/long-trend?type=bp${filter}`);
    return [period.from, ...trend.points.map(({ date, value1 }) => `${date} ${value1}`)];
  };
  assert.deepEqual(await pointsOf(''), ['2021-06-15', '2021-06-01 120', '2026-03-01 130']);
  assert.deepEqual(await pointsOf('&from=2022-01-01'), ['2022-01-01', '2026-03-01 130']);
  assert.equal((await person.get('/measurements/long-trend?type=weight')).trend, null);
});

test('a note or pulse can be added and cleared, which brings no old banner back', async () => {
  const person = await createPerson();
  const { id, takenAt } = await addPressure(person, 200, 125, 3);
  await Measurement.update({ recordedAt: takenAt }, { where: { id } });
  const path = `/measurements/${id}`;

  await person.patch(path, { note: 'After a run', pulse: 120 });
  await assertRefused(person.attempt.patch(path, { pulse: 700 }), 422);
  const { note, pulse } = await person.patch(path, { note: '' });
  assert.deepEqual([note, pulse], [null, 120]);
  assert.deepEqual((await person.get('/me/health-summary')).urgentReadings, []);
});

test('server and tablet sort pressures into the same mornings and evenings when the clocks change', async () => {
  const { between, pick } = createRandom(18);
  const items = Array.from({ length: 150 }, (_, index) => ({
    type: 'bp',
    unit: 'mmHg',
    externalId: String(index),
    value1: between(110, 160),
    value2: between(60, 100),
    pulse: pick([null, 61, 74]),
    takenAt: new Date(
      Date.parse(pick(['2026-03-28', '2026-10-24'])) + between(0, 144) * 1800000,
    ).toISOString(),
  }));
  const person = await withReadings(items);
  const { bp } = await readDays(person.profileId, { from: '2026-01-01', to: '2026-12-31' });

  assert.deepEqual(
    bp.map(day => day.groups),
    addToDays([], items, 'Europe/Paris').map(day => day.groups),
  );
});
