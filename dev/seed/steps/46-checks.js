import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import { Medicine } from '../../../server/src/db/models/index.js';
import { addOwnPair } from '../../../server/src/features/catalogue/substances/ownPairs.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';

/** A pair that the reference lacks, and a remedy on Samuel's own list that no check can recognise. */
export default async ({ harbour, staff: { pharmacist }, recordNamed }) => {
  const [branch] = harbour.branches;
  await addOwnPair(pharmacist, {
    id: randomUUID(),
    a: 'clopidogrel',
    b: 'omeprazole',
    severity: 'avoid',
    note: 'Ask the prescriber about pantoprazole',
  });
  await Medicine.create({
    profileId: recordNamed('Samuel O’Connor').profileId,
    name: 'Herbal sleep drops',
    unit: 'drop',
    unitsPerDose: 10,
    stockCount: null,
    schedule: 'as_needed',
    times: [],
    weekdays: [],
    startDate: addDays(todayAt(branch), -40),
    timeZone: branch.timeZone,
    scheduleFrom: new Date(),
  });
};
