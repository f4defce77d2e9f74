import { found } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { Prescription, PrescriptionPhoto } from '../../../db/models/index.js';
import { checkQuota, countAudited } from '../../identity/quotas/checkQuota.js';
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
    changePhotos(staff, prescriptionId, 'patient.photoAdded', async () => {
      const photo = await work();
      await checkQuota(staff.profileId, {
        message: 'quotas.filedPhotos',
        limit: LIMITS.filedPhotosPerDay,
        count: () => countAudited(staff.profileId, 'patient.photoAdded', 1),
        field: 'image',
      });
      return photo;
    }),
  );
};

export const removeFiledPhoto = (staff, prescriptionId, id) =>
  changePhotos(staff, prescriptionId, 'patient.photoRemoved', async () => {
    found(await PrescriptionPhoto.destroy({ where: { id, prescriptionId } }));
  });
