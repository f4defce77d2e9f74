import { Conflict } from '@ambervial/domain/errors';
import { UniqueConstraintError } from 'sequelize';
import { createOnce } from '../../../db/createOnce.js';
import { insertTogether } from '../../../db/insertTogether.js';
import { Prescription, PrescriptionItem } from '../../../db/models/index.js';
import { lockPatient } from '../records/findPatient.js';
import { completePaper } from './completePaper.js';
import { readPrescription } from './readPrescriptions.js';
import { recordPrescriptionChange } from './recordPrescriptionChange.js';

// The ids, which the client chose, are the tables' only unique keys.
const insertWithOwnIds = (...pairs) =>
  insertTogether(...pairs).catch(error => {
    throw error instanceof UniqueConstraintError ? new Conflict('errors.idReused') : error;
  });

const itemRowsOf = (prescriptionId, items) => items.map(item => ({ ...item, prescriptionId }));

export const addItems = (prescriptionId, items) =>
  insertWithOwnIds([PrescriptionItem, itemRowsOf(prescriptionId, items)]);

/** Puts a paper on a locked patient's file, and gives it with its items' ids. */
export const filePrescription = async (staff, patient, request) => {
  const { id } = request;
  const { items, ...paper } = await completePaper(staff, request);
  const filed = {
    ...paper,
    id,
    tenantId: staff.tenantId,
    patientId: patient.id,
    filerId: staff.id,
    createdAt: new Date(),
  };
  await insertWithOwnIds([Prescription, [filed]], [PrescriptionItem, itemRowsOf(id, items)]);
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
