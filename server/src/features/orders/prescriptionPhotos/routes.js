import { LIMITS } from '@ambervial/domain/limits';
import { newPrescriptionSchema } from '@ambervial/domain/schemas/orders';
import { canRead, customerOr, signedIn } from '../../../http/access.js';
import { readPrescriptionImage } from './readPrescriptions.js';
import { addPrescription, removePrescription } from './savePrescription.js';

export default [
  {
    call: 'POST /orders/:id/prescriptions',
    summary: 'Adds a page of a prescription to a draft',
    access: signedIn,
    creates: true,
    upload: { field: 'image', megabytes: LIMITS.prescriptionMegabytes },
    body: newPrescriptionSchema,
    handle: ({ person, params, body, file }) =>
      addPrescription(person, params.id, { id: body.id, bytes: file.buffer }),
  },
  {
    call: 'GET /prescriptions/:id',
    summary: 'A page as a JPEG. Each view by staff is audited',
    access: customerOr(canRead('review')),
    handle: ({ person, staff, params }) => readPrescriptionImage({ person, staff }, params.id),
  },
  {
    call: 'DELETE /prescriptions/:id',
    summary: 'Removes a page from a draft',
    access: signedIn,
    handle: ({ person, params }) => removePrescription(person, params.id),
  },
];
