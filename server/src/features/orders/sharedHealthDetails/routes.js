import { snapshotConsentSchema } from '@ambervial/domain/schemas/orders';
import { canWrite, customerOr, signedIn } from '../../../http/access.js';
import { readSnapshot } from './readSnapshot.js';
import { previewSnapshot, shareSnapshot, withdrawSnapshot } from './shareSnapshot.js';

export default [
  {
    call: 'GET /me/snapshot',
    summary: 'The health details that the caller would share with a pharmacist',
    access: signedIn,
    handle: ({ person }) => previewSnapshot(person),
  },
  {
    call: 'PUT /orders/:id/snapshot',
    summary: 'Shares the previewed details for this order, until it closes',
    access: signedIn,
    body: snapshotConsentSchema,
    handle: ({ person, params, body }) => shareSnapshot(person, params.id, body),
  },
  {
    call: 'GET /orders/:id/snapshot',
    summary: 'The shared details, for the customer and the branch’s pharmacists',
    access: customerOr(canWrite('review')),
    handle: ({ person, staff, params }) => readSnapshot({ person, staff }, params.id),
  },
  {
    call: 'DELETE /orders/:id/snapshot',
    summary: 'Withdraws the shared details',
    access: signedIn,
    handle: ({ person, params }) => withdrawSnapshot(person, params.id),
  },
];
