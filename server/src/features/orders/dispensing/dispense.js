import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { drawOnItems } from '../../patients/prescriptions/drawOnItems.js';
import { filePrescription } from '../../patients/prescriptions/filePrescription.js';
import { promiseSupplies } from '../../patients/prescriptions/promiseSupplies.js';
import { lockPatient } from '../../patients/records/findPatient.js';
import { enforceChecks } from '../../patients/safety/enforceChecks.js';
import { readLockedOrder, readOrder } from '../tracking/readOrder.js';
import { fillDraws } from './fillDraws.js';
import { placeDispensing } from './placeDispensing.js';

const withProduct = draw => ({
  ...draw,
  productId: draw.substituteProductId ?? draw.item.productId,
});

const supply = async (staff, branch, request) => {
  const { id, prescription, scanned } = request;
  const patient = await lockPatient(staff, request.patientId);
  if (prescription) {
    await filePrescription(staff, patient, prescription);
  }
  const draws = (await drawOnItems(patient, branch, request.lines)).map(withProduct);
  await enforceChecks(staff, {
    patient,
    order: { id, branchId: branch.id, isNew: true },
    lines: draws,
    overrides: request.overrides,
  });

  const filled = await fillDraws({ branch, currency: staff.tenant.currency }, draws, scanned);
  const lines = filled.filter(line => line.unitsNow > 0);
  if (lines.length === 0) {
    throw new Conflict('prescriptions.refusal.noneInStock', { name: filled[0].name });
  }
  await placeDispensing(staff, { id, branch, patient, lines });
  await promiseSupplies(
    branch,
    filled.filter(line => line.unitsNow === 0).map(line => line.prescriptionItemId),
  );
  return readLockedOrder(id, staff);
};

/** Makes a ready order from a patient's prescriptions. What the shelf lacks is owed. */
export const dispense = (staff, request) => {
  const branch = branchOf(staff, request.branchId);
  const asked = request.lines.map(({ seen, ...line }) => line);
  return createOnce({
    id: request.id,
    sameAs: [branch.id, request.patientId, request.prescription, asked],
    find: () => readOrder({ staff }, request.id),
    create: () => supply(staff, branch, request),
  });
};
