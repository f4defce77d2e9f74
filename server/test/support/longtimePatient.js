import { reasonsFor, serving } from './checks.js';
import { takeReading } from './consents.js';
import { recordOutcome } from './followUps.js';
import { openInsurance } from './insurers.js';
import { say } from './messaging.js';
import { importPatients } from './patientImports.js';
import { linkByCode } from './patientLinks.js';
import { createPatient } from './patients.js';
import { createPerson } from './people.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from './prescriptions.js';
import { createStockedProduct } from './products.js';
import { refund, sell, units } from './sales.js';
import { recall } from './stock.js';

/** A walk-in with rows in every part of the dispensary, who is named wherever someone can type. */
export const createLongtimePatient = async (pharmacy, { fullName, phone }) => {
  const { pharmacist } = pharmacy;
  const mention = `${fullName}, ${phone}`;
  const stock = name => createStockedProduct(pharmacy, { name, packSize: 28, rxRequired: true });

  await importPatients(
    pharmacist,
    `Name,Phone,Allergies\n${fullName},${phone},Penicillin\n${fullName},${fullName},`,
  );
  const [imported] = (await pharmacist.get(`/patients?q=${encodeURIComponent(phone)}`)).items;
  const patient = await createPatient(pharmacy, {
    fullName,
    notes: mention,
    address: '31 Spring Street',
    creditLimit: '50',
  });
  await pharmacist.post(`/patients/${patient.id}/merges`, { duplicateId: imported.id });
  await takeReading(pharmacist, patient);

  await linkByCode(pharmacy, patient, await createPerson());
  await say(pharmacist, await pharmacist.post('/threads', { patientId: patient.id }), mention);
  await pharmacist.delete(`/patients/${patient.id}/link`);

  const [amoxicillin, other] = [await stock('Amoxicillin'), await stock('Metformin')];
  const { items } = await prescribe(
    pharmacy,
    patient,
    [amoxicillin, other].map(product => itemOf(product, { directions: mention })),
  );
  const reasons = async () =>
    reasonsFor(await serving(pharmacy, patient).check(amoxicillin), mention);
  await handOver(
    pharmacist,
    await dispense(pharmacist, patient, [drawOf(items[0])], await reasons()),
  );
  const waiting = await dispense(pharmacist, patient, [drawOf(items[1])]);

  const lines = [units(amoxicillin)];
  const sale = await sell(pharmacist, lines, {
    patientId: patient.id,
    prescriptionRef: mention,
    payments: [{ method: 'account', amount: amoxicillin.price }],
    ...(await reasons()),
  });
  await refund(pharmacist, sale, lines, { reason: mention });
  const { id } = await recall(pharmacist, { productId: amoxicillin.id, batchNo: 'A1' });
  await pharmacist.patch(`/recalls/${id}/patients/${patient.id}`, { reached: true });

  const { cover, sellInsured, claim, answer } = await openInsurance(pharmacy);
  await cover({ memberNo: mention, percent: '80' }, patient);
  const { id: saleId } = await sellInsured({ patientId: patient.id });
  await answer(await claim(), [
    { saleId, outcome: 'rejected', rest: 'write_off', reason: mention },
  ]);
  await recordOutcome(pharmacist, patient.id, { note: mention });
  return { ...patient, waiting };
};
