import { coverOfMedicines } from '@ambervial/domain/followUp/longTermMedicines';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn, inZone } from '@ambervial/domain/time';
import { wholeList } from '../../../db/wholeList.js';
import { openPatient } from '../../patients/records/openPatient.js';
import { queryPrescriptions } from './queries.js';

/** The `zone` and `today` of the branch whose day ends last, since a prescription holds until it has expired at them all. */
export const calendarOf = (branches, now) => {
  const [zone] = branches
    .map(branch => branch.timeZone)
    .sort((one, other) => inZone(now, one).offset - inZone(now, other).offset);
  return { now, zone, today: dateIn(now, zone) };
};

export const readSupplied = async (patientIds, { today }) =>
  (await queryPrescriptions(patientIds, today)).map(prescription => ({
    ...prescription,
    items: prescription.items.map(item => ({ ...item, name: productLabel(item.product) })),
  }));

export const readDaysCovered = async (staff, patientId) => {
  const patient = await openPatient(staff, patientId);
  const calendar = calendarOf(staff.branches, Date.now());
  return wholeList(coverOfMedicines(await readSupplied([patient.id], calendar), calendar));
};
