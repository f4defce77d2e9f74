import { found } from '@ambervial/domain/errors';
import { checkDraw, nextUnitsOf } from '@ambervial/domain/prescriptions/draws';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readItems } from './readPrescriptions.js';

/**
 * Gives each `{prescriptionItemId, units}` line its `item`, and refuses any that the patient's prescriptions do not allow.
 * `patient` comes from `lockPatient`, so nobody else draws until the order's lines are committed.
 */
export const drawOnItems = async (patient, branch, lines) => {
  const items = await readItems(
    lines.map(line => line.prescriptionItemId),
    todayAt(branch),
  );
  return lines.map(line => {
    const item = found(
      items.find(({ id, patientId }) => id === line.prescriptionItemId && patientId === patient.id),
    );
    const units = line.units ?? nextUnitsOf(item);
    checkDraw(item, units);
    return { ...line, units, item };
  });
};
