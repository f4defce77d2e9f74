import { assertRefused } from './client.js';
import { createPatient } from './patients.js';
import { createPharmacy } from './people.js';
import { backdateSupply, dispense, drawOf, handOver, itemOf, prescribe } from './prescriptions.js';
import { createStockedProduct } from './products.js';

export const assertNeedsReason = attempt =>
  assertRefused(attempt, 409, 'checks.refusal.needsReason');

export const kindsOf = ({ alerts }) => alerts.map(({ kind, severity }) => `${kind} ${severity}`);

export const reasonsFor = ({ alerts }, reason = 'Prescriber confirmed') => ({
  overrides: alerts.map(({ key }) => ({ key, reason })),
});

/** What a pharmacist does for one patient. */
export const serving = (pharmacy, patient) => {
  const { pharmacist } = pharmacy;
  const file = async (product, details) =>
    (await prescribe(pharmacy, patient, [itemOf(product, details)])).items[0];

  return {
    ...pharmacy,
    patient,
    file,
    stock: (name, details) =>
      createStockedProduct(pharmacy, { name, packSize: 28, rxRequired: true, ...details }),
    check: (...products) =>
      pharmacist.post('/safety-checks', {
        patientId: patient.id,
        productIds: products.map(product => product.id),
      }),
    attempt: (item, extra) => dispense(pharmacist.attempt, patient, [drawOf(item)], extra),
    supplied: async (product, daysAgo, details) => {
      const item = await file(product, details);
      const order = await dispense(pharmacist, patient, [drawOf(item)]);
      const sale = await handOver(pharmacist, order);
      await backdateSupply(order, daysAgo);
      return { item, order, sale };
    },
  };
};

export const openChecks = async (allergies = []) => {
  const pharmacy = await createPharmacy();
  return serving(pharmacy, await createPatient(pharmacy, { allergies }));
};
