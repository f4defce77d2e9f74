import { randomUUID } from 'node:crypto';
import { inZone } from '@ambervial/domain/time';
import { Consent, Enrollment, Look } from '../../../server/src/db/models/index.js';
import { updateEnrollment } from '../../../server/src/features/health/programs/saveEnrollment.js';
import { recordLooks } from '../../../server/src/features/patients/consents/looks.js';
import { addCounterReading } from '../../../server/src/features/patients/counterReadings/saveCounterReading.js';

// Patient, days ago, and the reading.
const AT_THE_COUNTER = [
  ['Hélène Moreau', 22, { type: 'bp', value1: 138, value2: 86, pulse: 72 }],
  ['Ruth Adeyemi', 150, { type: 'bp', value1: 154, value2: 94 }],
  ['Ruth Adeyemi', 88, { type: 'bp', value1: 158, value2: 95 }],
  ['Ruth Adeyemi', 26, { type: 'bp', value1: 162, value2: 98, pulse: 78 }],
  ['Ruth Adeyemi', 26, { type: 'weight', value1: 71.4 }],
  ['Ruth Adeyemi', 5, { type: 'bp', value1: 141, value2: 87, pulse: 74 }],
];

/** Hélène shares her blood pressures, which the pharmacist has looked at. Ruth has hers taken at the counter. */
export default async ({ harbour, patient, staff: { pharmacist }, recordNamed }) => {
  const [{ id: branchId, timeZone }] = harbour.branches;
  const morningOf = days =>
    inZone(Date.now(), timeZone).minus({ days }).set({ hour: 10 }).toJSDate();

  const { id } = await Enrollment.ofPerson(patient).findOne({ where: { program: 'bp' } });
  await updateEnrollment(patient, id, { sharedWithPharmacy: true, homeBranchId: branchId });
  const where = { enrollmentId: id };
  await Consent.update({ sharedAt: morningOf(40) }, { where });
  await recordLooks(pharmacist, [(await Consent.findOne({ where })).id], 'record');
  await Look.update({ at: morningOf(1) }, { where });

  for (const [name, daysAgo, reading] of AT_THE_COUNTER) {
    const details = { ...reading, id: randomUUID(), branchId, takenAt: morningOf(daysAgo) };
    await addCounterReading(pharmacist, recordNamed(name).id, details);
  }
};
