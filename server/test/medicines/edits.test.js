import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agendaOf } from '@ambervial/domain/medicines/doses';
import { dosesBetween, firstDoseFrom } from '@ambervial/domain/medicines/schedule';
import { inZone } from '@ambervial/domain/time';
import { markAllMissed } from '../../src/features/health/medicines/markMissed.js';
import { at, patientOn } from '../support/medicines.js';
import { withServer } from '../support/withServer.js';

withServer();

const weekdayIn = days => inZone(at(days, '08:00'), 'UTC').weekday;

test('moving the evening dose on a medicine’s first day leaves one evening dose', async () => {
  const { editAt } = await patientOn({ times: ['08:00', '20:00'], addedAt: at(1, '09:43') });
  for (const evening of ['21:00', '20:00']) {
    const moved = await editAt(at(1, '09:45'), { times: ['08:00', evening] });
    assert.deepEqual(dosesBetween(moved, at(1, '00:00'), at(2, '00:00')), [at(1, evening)]);
  }
});

test('the morning dose of a medicine added at noon is on offer, and is never due or missed', async () => {
  const { person, id, statuses } = await patientOn({ addedAt: at(1, '12:00') });
  const { earlier, unlogged } = agendaOf(
    [await person.get(`/medicines/${id}`)],
    at(1, '12:05'),
    'UTC',
  );
  await markAllMissed(at(1, '23:00'));

  assert.deepEqual(
    earlier.map(dose => dose.scheduledAt),
    [at(1, '08:00')],
  );
  assert.deepEqual([unlogged, await statuses()], [[], []]);
});

test('that morning dose counts as planned once it is logged, and undoing it leaves nothing', async () => {
  const { log, undo, stock, statuses } = await patientOn({
    schedule: 'interval',
    everyDays: 7,
    addedAt: at(-1, '12:00'),
  });
  assert.equal((await log(at(-1, '08:00'))).planned, true);

  await undo(at(-1, '08:00'));
  assert.deepEqual([await stock(), await statuses()], [20, []]);
});

test('a dose that was overdue at a stop is overdue again at a resume, and is then missed', async () => {
  const { editAt, statuses } = await patientOn({ addedAt: at(1, '07:00') });
  await editAt(at(1, '08:30'), { active: false });
  const resumed = await editAt(at(1, '08:31'), { active: true });
  assert.equal(agendaOf([resumed], at(1, '08:32'), 'UTC').unlogged[0]?.status, 'overdue');

  await markAllMissed(at(1, '10:00'));
  assert.deepEqual(await statuses(), ['missed']);
});

test('a weekly medicine taken three days ago and moved to tomorrow waits a week, unless asked not to', async () => {
  const { log, edit } = await patientOn({
    schedule: 'weekdays',
    weekdays: [weekdayIn(-3)],
    addedAt: at(-4, '07:00'),
  });
  const nextAfter = async changes => firstDoseFrom(await edit(changes), Date.now());
  await log(at(-3, '08:00'));

  assert.equal(await nextAfter({ weekdays: [weekdayIn(1)] }), at(8, '08:00'));
  assert.equal(await nextAfter({ allowShortGap: true }), at(1, '08:00'));
  assert.equal(await nextAfter({ times: ['09:00'] }), at(1, '09:00'));
});
