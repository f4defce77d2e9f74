import { randomUUID } from 'node:crypto';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { createMedicine } from '../../src/features/medicines/saveMedicine.js';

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
