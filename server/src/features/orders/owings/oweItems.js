import { branchOf } from '@ambervial/domain/branchReach';
import { createOnce } from '../../../db/createOnce.js';
import { drawOnItems } from '../../patients/prescriptions/drawOnItems.js';
import { filePrescription } from '../../patients/prescriptions/filePrescription.js';
import { promiseSupplies } from '../../patients/prescriptions/promiseSupplies.js';
import { recordPrescriptionChange } from '../../patients/prescriptions/recordPrescriptionChange.js';
import { lockPatient } from '../../patients/records/findPatient.js';

/** Has a branch owe the next supply of items, when it has nothing to dispense now. */
export const oweItems = (staff, { id, branchId, patientId, prescription, lines }) => {
  const branch = branchOf(staff, branchId);
  // It keeps its place in the queue.
  const isOwedHere = item => item.owedUnits > 0 && item.owingBranchId === branch.id;

  const create = async () => {
    const patient = await lockPatient(staff, patientId);
    if (prescription) {
      await filePrescription(staff, patient, prescription);
    }
    const items = (await drawOnItems(patient, branch, lines)).map(draw => draw.item);
    await promiseSupplies(
      branch,
      items.filter(item => !isOwedHere(item)).map(item => item.id),
    );
    await recordPrescriptionChange(staff, 'patient.owingRecorded', patient, items[0]);
    return { id };
  };
  return createOnce({
    id,
    sameAs: [branch.id, patientId, prescription, lines],
    find: () => ({ id }),
    create,
  });
};
