import { createPerson, createPharmacy } from './people.js';
import { daysAgo } from './time.js';

export const addPressure = (client, value1, value2, days = 0) =>
  client.post('/measurements', { type: 'bp', value1, value2, takenAt: daysAgo(days) });

/** The first values of a type's readings, newest first. */
export const valuesOf = async (client, type, filter = '') =>
  (await client.get(`/measurements?type=${type}&limit=200${filter}`)).items.map(
    reading => reading.value1,
  );

/** A person who has joined `programs` at a pharmacy of their own, whose `tenant` comes with them. */
export const createPatient = async (programs, details) => {
  const { tenant, branch } = await createPharmacy();
  const person = await createPerson({ homeBranchId: branch.id, ...details });
  await Promise.all(programs.map(program => person.post('/enrollments', { program })));
  return person.with({ tenant });
};
