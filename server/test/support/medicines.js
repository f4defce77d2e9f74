import { randomUUID } from 'node:crypto';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { addDays, dateIn } from '@ambervial/domain/time';
import {
  createMedicine,
  updateMedicine,
} from '../../src/features/health/medicines/saveMedicine.js';
import { createPerson } from './people.js';

export const INSULIN = {
  name: 'Insulin',
  unit: 'unit',
  times: ['08:00', '18:00'],
  unitsByTime: { '08:00': 18, '18:00': 10 },
};

export const TAPER = {
  name: 'Prednisolone',
  steps: [4, 3, 2, 1].map(unitsPerDose => ({ days: 5, unitsPerDose })),
};

/** Gives a person a medicine. With `addedAt` in the past, the doses since then have fallen due. */
export const addMedicine = ({ profile }, { addedAt, ...details } = {}) =>
  createMedicine(
    profile,
    newMedicineSchema.parse({
      id: randomUUID(),
      name: 'Amlodipine',
      strength: '5 mg',
      times: ['08:00'],
      stockCount: 20,
      ...details,
    }),
    addedAt && new Date(addedAt),
  );

// Tests that hand in the time use days to come, where the server's own job cannot get ahead of them.
export const today = dateIn(Date.now(), 'UTC');
export const at = (days, time) => `${addDays(today, days)}T${time}:00.000Z`;

/** A person with one medicine, and the calls that tests make about it. */
export const patientOn = async details => {
  const person = await createPerson();
  const { id } = await addMedicine(person, details);
  return {
    person,
    id,
    log: (scheduledAt, status = 'taken', more = {}) =>
      person.post('/dose-logs', { medicineId: id, scheduledAt, status, ...more }),
    undo: (scheduledAt, more) =>
      person.delete(`/dose-logs?${new URLSearchParams({ medicineId: id, scheduledAt, ...more })}`),
    edit: changes => person.patch(`/medicines/${id}`, changes),
    editAt: (now, changes) => updateMedicine(person.profile, id, changes, now),
    stock: async () => (await person.get(`/medicines/${id}`)).stockCount,
    statuses: async () =>
      (await person.get(`/dose-logs?medicineId=${id}`)).items.map(log => log.status).reverse(),
  };
};
