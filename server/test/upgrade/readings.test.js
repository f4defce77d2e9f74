import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MeasurementDay } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { valuesOf } from '../support/health.js';
import { personNamed, withRelease } from './support/withRelease.js';

const NAME = 'Anna Dvořák';
const anna = sql`(SELECT id FROM profiles WHERE full_name = ${NAME})`;

withRelease('0.2.0', async () => {
  await queryRows(sql`
    INSERT INTO measurements (profile_id, type, value1, value2, unit, taken_at, external_id, synced_as) VALUES
      (${anna}, 'bp', 201, 125, 'mmHg', now(), NULL, NULL),
      (${anna}, 'steps', 2000, NULL, 'steps', '2025-06-10T07:00Z', 'steps:2025-06-10',
        'steps,2025-06-10T07:00:00.000Z,3000,,steps')`);
  await queryRows(sql`
    INSERT INTO measurements (profile_id, type, value1, value2, unit, taken_at)
    SELECT id, 'bp', 131, 81, 'mmHg', '2020-06-10 07:00'::timestamp AT TIME ZONE time_zone FROM profiles WHERE id = ${anna}`);
  await queryRows(
    sql`INSERT INTO measurement_days VALUES (${anna}, '2020-06-10', 'bp', 1, 131, 81, 131, 131)`,
  );
  await queryRows(sql`INSERT INTO discarded_records VALUES (${anna}, 'steps:2025-06-09')`);
});

test('a reading that was urgent before the upgrade still is', async () => {
  const { urgentReading } = await (await personNamed(NAME)).get('/me/health-summary');
  assert.equal(urgentReading.value1, 201);
});

test('totals that were corrected or deleted before the upgrade stay so after a sync', async () => {
  const person = await personNamed(NAME);
  const items = ['2025-06-09', '2025-06-10'].map(date => ({
    type: 'steps',
    externalId: `steps:${date}`,
    value1: 3000,
    takenAt: `${date}T10:00:00.000Z`,
  }));

  const { added, updated } = await person.post('/measurements/bulk', { items });
  assert.deepEqual([added, updated], [0, 0]);
  assert.deepEqual(await valuesOf(person, 'steps', '&to=2025-06-30'), [2000]);
});

test('pressures from before the upgrade count toward the morning average', async () => {
  const { groups } = await MeasurementDay.findOne({ where: { date: '2020-06-10' } });
  assert.deepEqual(groups, { morning: { count: 1, sum1: 131, sum2: 81 } });
});
