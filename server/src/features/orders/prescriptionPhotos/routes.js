import { LIMITS } from '@ambervial/domain/limits';
import { newPrescriptionSchema } from '@ambervial/domain/schemas/orders';
import { canRead, customerOr, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { readPhotoImage } from './readPhotos.js';
import { photoReply } from './replies.js';
import { addPhoto, removePhoto } from './savePhoto.js';

export default [
  {
    call: 'POST /orders/:id/prescriptions',
    summary: 'Adds a page of a prescription to a draft',
    access: signedIn,
    creates: true,
    upload: { field: 'image', megabytes: LIMITS.prescriptionMegabytes },
    body: newPrescriptionSchema,
    reply: photoReply,
    handle: ({ person, params, body, file }) =>
      addPhoto(person, params.id, { id: body.id, bytes: file.buffer }),
  },
  {
    call: 'GET /prescriptions/:id',
    summary: 'A page as a JPEG. Each view by staff is audited',
    access: customerOr(canRead('review')),
    reply: noContent,
    file: 'image/jpeg',
    handle: ({ person, staff, params }) => readPhotoImage({ person, staff }, params.id),
  },
  {
    call: 'DELETE /prescriptions/:id',
    summary: 'Removes a page from a draft',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => removePhoto(person, params.id),
  },
];
