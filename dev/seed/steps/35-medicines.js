import { randomUUID } from 'node:crypto';
import { applyLog } from '@ambervial/domain/medicines/doseLogs';
import { dosesBetween, isoOf } from '@ambervial/domain/medicines/schedule';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { addDays, dateIn, DAY_MS, inZone, MINUTE_MS, startOfDate } from '@ambervial/domain/time';
import { DoseLog } from '../../../server/src/db/models/index.js';
import { createMedicine } from '../../../server/src/features/health/medicines/saveMedicine.js';
import { createRandom } from '../random.js';

const DAYS_OF_HISTORY = 75;
const HEADACHE_DAYS_AGO = [3, 4, 17, 31, 52];

const random = createRandom(35);

const medicinesFor = (overdueTime, today) => [
  { name: 'Amlodipine', times: [overdueTime], stockCount: 19 },
  { name: 'Atorvastatin', times: ['22:00'], stockCount: 23, color: 'yellow' },
  { name: 'Bisoprolol', times: ['08:00'], unitsPerDose: 0.5, stockCount: 16.5, color: 'red' },
  {
    name: 'Metformin',
    times: ['08:00', '19:00'],
    dose: 'with food',
    stockCount: 10,
    productId: null,
    color: 'green',
  },
  {
    name: 'Alendronic acid',
    schedule: 'weekdays',
    weekdays: [7],
    times: ['07:00'],
    dose: 'before breakfast',
    stockCount: 3,
    color: 'grey',
  },
  {
    name: 'Paracetamol',
    schedule: 'as_needed',
    unitsPerDose: 2,
    dose: 'for pain',
    maxPerDay: 8,
    stockCount: 14,
    refillAtDoses: 5,
  },
  {
    name: 'Prednisolone',
    times: ['08:00'],
    startDate: addDays(today, -6),
    steps: [4, 3, 2, 1].map(unitsPerDose => ({ days: 5, unitsPerDose })),
    stockCount: 30,
  },
  {
    name: 'Insulin glargine',
    unit: 'unit',
    unitsByTime: { '08:00': 18, '19:00': 10 },
    stockCount: 600,
  },
  {
    name: 'Latanoprost',
    unit: 'drop',
    times: ['22:00'],
    dose: 'left eye',
    stockCount: null,
    discardOn: addDays(today, 21),
  },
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

  return times.map(scheduledAt => {
    const status = planned ? outcomeOf(scheduledAt, now) : 'taken';
    const sent = {
      id: randomUUID(),
      medicineId: medicine.id,
      scheduledAt,
      loggedAt: scheduledAt,
      status,
    };
    return { ...applyLog(medicine, undefined, sent).log, profileId: medicine.profileId };
  });
};

export default async ({ harbour, patient, productNamed }) => {
  const now = Date.now();
  const addedAt = startOfDate(
    addDays(dateIn(now, patient.timeZone), -DAYS_OF_HISTORY),
    patient.timeZone,
  );
  // Whenever the demo is first opened, one dose waits to be taken.
  const overdue = inZone(now - 5 * MINUTE_MS, patient.timeZone).startOf('hour');

  const label = {
    labelPharmacy: harbour.tenant.name,
    labelConfirmedAt: new Date(now - 6 * DAY_MS),
  };
  const medicines = [];
  for (const details of medicinesFor(overdue.toFormat('HH:mm'), dateIn(now, patient.timeZone))) {
    const { id: productId, strength } = productNamed(details.name);
    medicines.push(
      await createMedicine(
        patient,
        {
          ...newMedicineSchema.parse({ id: randomUUID(), productId, strength, ...details }),
          ...(details.steps && label),
        },
        addedAt,
      ),
    );
  }

  const logs = medicines.flatMap((medicine, index) =>
    historyOf(medicine, index === 0 ? overdue.toMillis() : now),
  );
  await DoseLog.bulkCreate(logs);
  return { medicines };
};
