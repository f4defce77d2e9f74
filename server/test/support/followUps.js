import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { createPerson } from './people.js';
import { backdateSupply, dispense, drawOf, handOver, itemOf, prescribe } from './prescriptions.js';

/** A person who shares a program's readings with the pharmacy's branch. Their `enrollment` comes with them. */
export const createSharer = async ({ branch }, program = 'bp', details) => {
  const person = await createPerson({ homeBranchId: branch.id, ...details });
  const enrollment = await person.post('/enrollments', { program });
  await person.patch(`/enrollments/${enrollment.id}`, { sharedWithPharmacy: true });
  return person.with({ enrollment });
};

/** Files the dispensary's product for its patient, who collected 28 days of it so many days ago. */
export const collectedAgo = async (shop, days, itemDetails) => {
  const { patient, product, pharmacist } = shop;
  const issuedOn = addDays(todayAt(shop.branch), -days);
  const items = [itemOf(product, { repeats: 5, ...itemDetails })];
  const [item] = (await prescribe(shop, patient, items, { issuedOn })).items;
  const order = await dispense(pharmacist, patient, [drawOf(item)]);
  await handOver(pharmacist, order);
  await backdateSupply(order, days);
  return item;
};

export const recordOutcome = (client, patientId, details) =>
  client.post(`/patients/${patientId}/follow-up-outcomes`, { outcome: 'reached', ...details });
