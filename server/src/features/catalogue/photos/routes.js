import { LIMITS } from '@ambervial/domain/limits';
import { anyone, canRead, canWrite } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { savedProduct } from '../products/replies.js';
import { readOwnPhoto, readShopPhoto } from './readPhoto.js';
import { removePhoto, setPhoto } from './savePhoto.js';

export default [
  {
    call: 'PUT /products/:id/photo',
    summary: 'Gives a product a photo, in place of any that it had',
    access: canWrite('inventory'),
    upload: { field: 'image', megabytes: LIMITS.prescriptionMegabytes },
    reply: savedProduct,
    handle: ({ staff, params, file }) => setPhoto(staff, params.id, file),
  },
  {
    call: 'DELETE /products/:id/photo',
    summary: 'Removes a product’s photo, if it has one',
    access: canWrite('inventory'),
    reply: noContent,
    handle: ({ staff, params }) => removePhoto(staff, params.id),
  },
  {
    call: 'GET /products/:id/photo',
    summary: 'The photo of any of the pharmacy’s products, as a JPEG',
    access: canRead('inventory'),
    reply: noContent,
    file: 'image/jpeg',
    handle: ({ staff, params }) => readOwnPhoto(staff, params.id),
  },
  {
    call: 'GET /shop-photos/:id',
    summary: 'The JPEG with a photoId, while its product is in a listed pharmacy’s shop',
    // Without a token, the tablet's own image loader can fetch it and keep it on disk.
    access: anyone,
    reply: noContent,
    file: 'image/jpeg',
    handle: ({ params }) => readShopPhoto(params.id),
  },
];
