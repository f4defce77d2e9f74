import { randomUUID } from 'node:crypto';
import { checkVersion } from '@ambervial/domain/checkVersion';
import { Conflict } from '@ambervial/domain/errors';
import { planCorrection } from '@ambervial/domain/prescriptions/planCorrection';
import { createOnce } from '../../../db/createOnce.js';
import { OrderLine, PrescriptionItem } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { completePaper } from './completePaper.js';
import { addItems } from './filePrescription.js';
import { readPrescription, todayFor, withItems } from './readPrescriptions.js';
import { recordPrescriptionChange } from './recordPrescriptionChange.js';
import { withPrescription } from './withPrescription.js';

const idsOf = items => items.map(item => item.id);

/** Makes a prescription's next version. `change` takes its items, and gives the changes to the paper. */
const revise = (staff, id, { version, reason, action }, change) =>
  withPrescription(staff, id, async (prescription, patient) => {
    checkVersion(prescription, version, 'prescriptions.refusal.changed');
    const [{ items, status }] = await withItems([prescription], todayFor(staff));
    if (status === 'cancelled') {
      throw new Conflict('prescriptions.refusal.cancelled', { name: items[0].name });
    }
    await prescription.update({
      ...(await change(items)),
      changeReason: reason,
      version: prescription.version + 1,
    });
    await recordPrescriptionChange(staff, action, patient, prescription);
    return readPrescription(staff, id);
  });

const cancelItems = items =>
  PrescriptionItem.update({ cancelled: true }, { where: { id: idsOf(items) } });

const saveItem = async item => {
  await PrescriptionItem.update(item, { where: { id: item.id } });
  // Saving its lines again has the database note any that is now a part supply.
  const ofItem = { prescriptionItemId: item.id };
  await OrderLine.update(ofItem, { where: ofItem });
};

/** What was handed over stays in the patient's history. */
export const cancelPrescription = (staff, id, request) =>
  revise(staff, id, { ...request, action: 'patient.prescriptionCancelled' }, async items => {
    await announce('itemsWithdrawn', { staff, itemIds: idsOf(items) });
    await cancelItems(items);
  });

/** Takes the prescription as it should have been entered. */
export const correctPrescription = (staff, id, request) =>
  createOnce({
    id: request.id,
    sameAs: [staff.tenantId, id, request],
    find: () => readPrescription(staff, id),
    create: () =>
      revise(staff, id, { ...request, action: 'patient.prescriptionCorrected' }, async before => {
        const corrected = await completePaper(staff, request);
        const { kept, added, dropped, withdrawn } = planCorrection(
          before,
          corrected,
          todayFor(staff),
        );
        await announce('itemsWithdrawn', { staff, itemIds: idsOf(withdrawn) });
        await cancelItems(dropped);
        for (const item of kept) {
          await saveItem(item);
        }
        await addItems(
          id,
          added.map(item => ({ ...item, id: randomUUID() })),
        );
        const { items, ...paper } = corrected;
        return paper;
      }),
  });
