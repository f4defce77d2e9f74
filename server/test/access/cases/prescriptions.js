import { prescriptionForm } from '../../support/orders.js';
import { drawOf, fileOneItem, itemOf, paperOf } from '../../support/prescriptions.js';

const PHARMACIST = ['pharmacist'];
const READERS = ['pharmacist', 'admin'];

const onFile = (allow, request) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request({ ...pharmacy, ...(await fileOneItem(pharmacy)) }),
});

const pathOf = ({ prescription }, end) => `/filed-prescriptions/${prescription.id}/${end}`;

export default {
  'GET /patients/:id/prescriptions': onFile(READERS, ({ patient }) => ({
    path: `/patients/${patient.id}/prescriptions`,
  })),
  'POST /patients/:id/prescriptions': onFile(PHARMACIST, file => ({
    path: `/patients/${file.patient.id}/prescriptions`,
    body: paperOf(file, [itemOf(file.product)]),
  })),
  'POST /filed-prescriptions/:id/corrections': onFile(PHARMACIST, file => ({
    path: pathOf(file, 'corrections'),
    body: paperOf(file, [itemOf(file.product)], { reason: 'Misread' }),
  })),
  'POST /filed-prescriptions/:id/cancel': onFile(PHARMACIST, file => ({
    path: pathOf(file, 'cancel'),
    body: { reason: 'Stopped by the prescriber' },
  })),
  'POST /filed-prescriptions/:id/photos': onFile(PHARMACIST, async file => ({
    path: pathOf(file, 'photos'),
    body: await prescriptionForm(),
  })),
  'DELETE /filed-prescriptions/:id/photos/:photoId': onFile(PHARMACIST, async file => {
    const { id } = await file.pharmacist.post(pathOf(file, 'photos'), await prescriptionForm());
    return { path: pathOf(file, `photos/${id}`) };
  }),
  'GET /prescribers': onFile(READERS, ({ prescription }) => ({ hides: prescription.prescriber })),
  'POST /dispensings': onFile(PHARMACIST, ({ patient, item }) => ({
    body: { patientId: patient.id, lines: [drawOf(item)] },
  })),
  'GET /dispensing-shelves': onFile(PHARMACIST, ({ product }) => ({
    path: `/dispensing-shelves?productIds=${product.id}`,
    hides: product.id,
  })),
};
