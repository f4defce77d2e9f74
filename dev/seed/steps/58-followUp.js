import { randomUUID } from 'node:crypto';
import { MEASUREMENTS } from '@ambervial/domain/health/measurementTypes';
import { PROGRAMS } from '@ambervial/domain/programs/programs';
import { DAY_MS, HOUR_MS, inZone } from '@ambervial/domain/time';
import {
  Consent,
  Enrollment,
  Measurement,
  Patient,
  Profile,
  ProgramMonth,
} from '../../../server/src/db/models/index.js';
import { recordOutcome } from '../../../server/src/features/care/followUp/outcomes.js';
import { changeReadings } from '../../../server/src/features/health/readings/dayTotals.js';
import { patientRow } from '../../../server/src/features/patients/records/savePatient.js';
import { filePapers, item } from '../pastPrescriptions.js';

const ago = days => new Date(Date.now() - days * DAY_MS - 3 * HOUR_MS);
const reading = type => (days, value1, value2) => ({
  ...{ type, value1, value2 },
  unit: MEASUREMENTS[type].unit,
  takenAt: ago(days),
});
const [bp, egfr, acr] = ['bp', 'egfr', 'acr'].map(reading);

// Name, birth date, sex, and for those who share a program, its name and their readings.
const PEOPLE = [
  ['Gloria Tembo', '1957-08-21', 'female', 'bp', bp(4, 152, 94), bp(2, 164, 98), bp(0, 186, 104)],
  ['Victor Hale', '1951-01-30', 'male', 'bp', bp(5, 148, 91), bp(3, 155, 93), bp(1, 151, 95)],
  ['Beatriz Fonseca', '1963-06-09', 'female', 'bp', bp(3, 141, 86), bp(1, 139, 88)],
  [
    'Idris Bello',
    '1955-03-17',
    'male',
    'kidney',
    egfr(380, 64),
    egfr(190, 58),
    egfr(6, 51),
    acr(6, 48),
  ],
  ['Yvonne Petit', '1948-10-02', 'female', 'bp', bp(24, 128, 78), bp(19, 131, 79)],
  ['Edwin Zhao', '1960-12-11', 'male', 'bp', bp(2, 124, 76), bp(0, 121, 75)],
  ['Fiona Keane', '1969-04-25', 'female', 'bp', bp(1, 118, 74)],
  ['Tariq Aziz', '1966-09-05', 'male', 'bp', bp(1, 127, 78)],
  ['Irene Vogel', '1953-02-14', 'female', 'bp', bp(0, 125, 72)],
  ['Colin Frey', '1971-07-19', 'male', 'bp', bp(2, 122, 77)],
  ['Bernard Achterberg', '1944-05-28', 'male'],
  ['Esther Quaye', '1950-11-16', 'female'],
];

const paper = (patient, name, repeats, collectedAgo) => ({
  patient,
  prescriber: 'Dr Henry Lindqvist',
  writtenAgo: collectedAgo[0],
  collectedAgo,
  items: [item(name, 28, 'morning', { repeats })],
});

const PAPERS = [
  paper('Victor Hale', 'Losartan', 5, [45]),
  paper('Bernard Achterberg', 'Losartan', 5, [36]),
  paper('Esther Quaye', 'Losartan', 1, [51, 19]),
];

// Enrolled, sharing, at target and overdue, from last month back.
const PAST_MONTHS = [
  [10, 9, 5, 1],
  [8, 6, 3, 2],
  [5, 3, 1, 0],
];

const joinAndShare = async (branch, patient, program, readings) => {
  const { fullName, dob, sex } = patient;
  const person = await Profile.create({
    ...{ fullName, dob, sex },
    email: `${fullName.toLowerCase().replace(' ', '.')}@ambervial.test`,
    timeZone: branch.timeZone,
    homeBranchId: branch.id,
  });
  const profileId = person.id;
  const { targets } = PROGRAMS[program];
  const enrollment = await Enrollment.create({ profileId, program, targets, startedAt: ago(60) });

  await patient.update({ profileId });
  await Consent.create({
    profileId,
    branchId: branch.id,
    subject: 'readings',
    enrollmentId: enrollment.id,
    patientId: patient.id,
    sharedAt: enrollment.startedAt,
  });
  await changeReadings(person, async touch =>
    (await Measurement.bulkCreate(readings.map(one => ({ ...one, profileId })))).forEach(touch),
  );
};

/** A dozen patients: one for each reason for a call, one who was called, and five who are at target. */
export default async world => {
  const { harbour, staff } = world;
  const [branch] = harbour.branches;
  const records = await Patient.bulkCreate(
    PEOPLE.map(([fullName, dob, sex], index) =>
      patientRow(harbour.tenant, {
        fullName,
        dob,
        sex,
        allergies: [],
        phone: `+1 603 555 01${10 + index}`,
      }),
    ),
  );
  const recordNamed = name => records.find(({ fullName }) => fullName === name);

  for (const [name, , , program, ...readings] of PEOPLE) {
    if (program) {
      await joinAndShare(branch, recordNamed(name), program, readings);
    }
  }
  await filePapers({ ...world, recordNamed }, PAPERS);
  await recordOutcome(staff.pharmacist, recordNamed('Beatriz Fonseca').id, {
    id: randomUUID(),
    outcome: 'referred',
    hiddenDays: 30,
    note: 'Sees Dr Raman next week.',
  });

  const thisMonth = inZone(Date.now(), branch.timeZone).startOf('month');
  await ProgramMonth.bulkCreate(
    PAST_MONTHS.map(([enrolled, sharing, atTarget, overdue], index) => ({
      ...{ enrolled, sharing, atTarget, overdue },
      branchId: branch.id,
      program: 'bp',
      month: thisMonth.minus({ months: index + 1 }).toISODate(),
    })),
  );
};
