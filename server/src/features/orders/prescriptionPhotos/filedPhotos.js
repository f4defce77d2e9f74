import { found } from '@ambervial/domain/errors';
import { Prescription, PrescriptionPhoto } from '../../../db/models/index.js';
import { recordPrescriptionChange } from '../../patients/prescriptions/recordPrescriptionChange.js';
import { withPrescription } from '../../patients/prescriptions/withPrescription.js';
import { storePhoto } from './savePhoto.js';

const changePhotos = (staff, prescriptionId, action, change) =>
  withPrescription(staff, prescriptionId, async (prescription, patient) => {
    await recordPrescriptionChange(staff, action, patient, prescription);
    return change();
  });

export const addFiledPhoto = async (staff, prescriptionId, upload) => {
  found(await Prescription.ofTenant(staff).findByPk(prescriptionId));
  return storePhoto(upload, { prescriptionId }, work =>
    changePhotos(staff, prescriptionId, 'patient.photoAdded', work),
  );
};

export const removeFiledPhoto = (staff, prescriptionId, id) =>
  changePhotos(staff, prescriptionId, 'patient.photoRemoved', async () => {
    found(await PrescriptionPhoto.destroy({ where: { id, prescriptionId } }));
  });
