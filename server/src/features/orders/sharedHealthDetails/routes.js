import { snapshotConsentSchema } from '@ambervial/domain/schemas/orders';
import { canWrite, customerOr, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { readHealthDetails } from './readHealthDetails.js';
import { previewReply, sharedDetailsReply } from './replies.js';
import {
  previewHealthDetails,
  shareHealthDetails,
  withdrawHealthDetails,
} from './shareHealthDetails.js';

export default [
  {
    call: 'GET /me/snapshot',
    summary: 'The health details that the caller would share with a pharmacist',
    access: signedIn,
    reply: previewReply,
    handle: ({ person }) => previewHealthDetails(person),
  },
  {
    call: 'PUT /orders/:id/snapshot',
    summary: 'Shares the previewed details for this order, until it closes',
    access: signedIn,
    body: snapshotConsentSchema,
    reply: noContent,
    handle: ({ person, params, body }) => shareHealthDetails(person, params.id, body),
  },
  {
    call: 'GET /orders/:id/snapshot',
    summary: 'The shared details, for the customer and the branch’s pharmacists',
    access: customerOr(canWrite('review')),
    reply: sharedDetailsReply,
    handle: ({ person, staff, params }) => readHealthDetails({ person, staff }, params.id),
  },
  {
    call: 'DELETE /orders/:id/snapshot',
    summary: 'Withdraws the shared details',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => withdrawHealthDetails(person, params.id),
  },
];
