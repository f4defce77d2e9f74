import { LIMITS } from '@ambervial/domain/limits';
import { newPrescriptionSchema } from '@ambervial/domain/schemas/orders';
import { canRead, canWrite, customerOr, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { addFiledPhoto, removeFiledPhoto } from './filedPhotos.js';
import { readPhotoImage } from './readPhotos.js';
import { photoReply } from './replies.js';
import { addPhoto, removePhoto } from './savePhoto.js';

const TAKES_A_PHOTO = {
  creates: true,
  upload: { field: 'image', megabytes: LIMITS.prescriptionMegabytes },
  body: newPrescriptionSchema,
  reply: photoReply,
};

export default [
  {
    call: 'POST /orders/:id/prescriptions',
    summary: 'Adds a page of a prescription to a draft',
    access: signedIn,
    ...TAKES_A_PHOTO,
    handle: ({ person, params, body, file }) => addPhoto(person, params.id, { id: body.id, file }),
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
  {
    call: 'POST /filed-prescriptions/:id/photos',
    summary: 'Adds a page to a prescription on file',
    access: canWrite('patients'),
    ...TAKES_A_PHOTO,
    handle: ({ staff, params, body, file }) =>
      addFiledPhoto(staff, params.id, { id: body.id, file }),
  },
  {
    call: 'DELETE /filed-prescriptions/:id/photos/:photoId',
    summary: 'Removes a page from a prescription on file',
    access: canWrite('patients'),
    reply: noContent,
    handle: ({ staff, params }) => removeFiledPhoto(staff, params.id, params.photoId),
  },
];
