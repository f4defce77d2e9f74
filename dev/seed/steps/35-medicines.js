import { randomUUID } from 'node:crypto';
import { dosesBetween, isoOf } from '@ambervial/domain/medicines/schedule';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { addDays, dateIn, DAY_MS, inZone, MINUTE_MS, startOfDate } from '@ambervial/domain/time';
import { queryRows, sql } from '../../../server/src/db/query.js';
import { rowsAsTable } from '../../../server/src/db/rowsAsTable.js';
import { createMedicine } from '../../../server/src/features/medicines/saveMedicine.js';
import { createRandom } from '../random.js';

const DAYS_OF_HISTORY = 75;
const HEADACHE_DAYS_AGO = [3, 4, 17, 31, 52];

const random = createRandom(35);

const regimen = overdueTime => [
  { name: 'Amlodipine', times: [overdueTime], stockCount: 19 },
  { name: 'Atorvastatin', times: ['22:00'], stockCount: 23 },
  { name: 'Bisoprolol', times: ['08:00'], unitsPerDose: 0.5, stockCount: 16.5 },
  {
    name: 'Metformin',
    times: ['08:00', '19:00'],
    dose: 'with food',
    stockCount: 10,
    productId: null,
  },
  {
    name: 'Alendronic acid',
    schedule: 'weekdays',
    weekdays: [7],
    times: ['07:00'],
    dose: 'before breakfast',
    stockCount: 3,
  },
  { name: 'Paracetamol', schedule: 'as_needed', unitsPerDose: 2, dose: 'for pain', stockCount: 14 },
];

const outcomeOf = (scheduledAt, now) => {
  const luck = scheduledAt > isoOf(now, -DAY_MS) ? 1 : random.next();
  return luck > 0.07 ? 'taken' : random.pick(['missed', 'missed', 'skipped']);
};

const historyOf = (medicine, now) => {
  const planned = medicine.schedule !== 'as_needed';
  const afternoon = inZone(now, medicine.timeZone).set({ hour: 15 }).startOf('minute');
  const times = planned
    ? dosesBetween(medicine, medicine.createdAt, now)
    : HEADACHE_DAYS_AGO.map(days => isoOf(afternoon.minus({ days })));

  return times.map(scheduledAt => ({
    medicineId: medicine.id,
    scheduledAt,
    planned,
    status: planned ? outcomeOf(scheduledAt, now) : 'taken',
  }));
};

export default async ({ patient, productNamed }) => {
  const now = Date.now();
  const addedAt = startOfDate(
    addDays(dateIn(now, patient.timeZone), -DAYS_OF_HISTORY),
    patient.timeZone,
  );
  // Whenever the demo is first opened, one dose waits to be taken.
  const overdue = inZone(now - 5 * MINUTE_MS, patient.timeZone).startOf('hour');

  const medicines = [];
  for (const details of regimen(overdue.toFormat('HH:mm'))) {
    const { id: productId, strength } = productNamed(details.name);
    medicines.push(
      await createMedicine(
        patient,
        newMedicineSchema.parse({ id: randomUUID(), productId, strength, ...details }),
        addedAt,
      ),
    );
  }

  const logs = medicines.flatMap((medicine, index) =>
    historyOf(medicine, index === 0 ? overdue.toMillis() : now),
  );
  await queryRows(sql`
    INSERT INTO dose_logs (profile_id, medicine_id, scheduled_at, logged_at, planned, status, units, deducted)
    SELECT m.profile_id, m.id, l.scheduled_at, l.scheduled_at, l.planned, l.status, m.units_per_dose,
      CASE l.status WHEN 'taken' THEN m.units_per_dose ELSE 0 END
    FROM ${rowsAsTable('l', logs, { medicineId: 'uuid', scheduledAt: 'timestamptz', planned: 'boolean', status: 'text' })}
    JOIN medicines m ON m.id = l.medicine_id`);
  return { medicines };
};
