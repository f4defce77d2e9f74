import { Conflict } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { Prescription, PrescriptionItem } from '../../../db/models/index.js';
import { lockPatient } from '../records/findPatient.js';
import { completePaper } from './completePaper.js';
import { readPrescription } from './readPrescriptions.js';
import { recordPrescriptionChange } from './recordPrescriptionChange.js';

export const addItems = async (prescriptionId, items) => {
  if (await PrescriptionItem.count({ where: { id: items.map(item => item.id) } })) {
    throw new Conflict('errors.idReused');
  }
  await PrescriptionItem.bulkCreate(
    items.map(item => ({ ...item, prescriptionId })),
    { returning: false },
  );
};

/** Puts a paper on a locked patient's file, and gives it with its items' ids. */
export const filePrescription = async (staff, patient, request) => {
  const { id } = request;
  const { items, ...paper } = await completePaper(staff, request);
  if (await Prescription.count({ where: { id } })) {
    throw new Conflict('errors.idReused');
  }
  await Prescription.create(
    { ...paper, id, tenantId: staff.tenantId, patientId: patient.id, filerId: staff.id },
    { returning: false },
  );
  await addItems(id, items);
  await recordPrescriptionChange(staff, 'patient.prescriptionFiled', patient, paper);
  return { ...paper, id, items };
};

export const createPrescription = (staff, patientId, request) =>
  createOnce({
    id: request.id,
    sameAs: [staff.tenantId, patientId, request],
    find: () => readPrescription(staff, request.id),
    create: async () => {
      await filePrescription(staff, await lockPatient(staff, patientId), request);
      return readPrescription(staff, request.id);
    },
  });
