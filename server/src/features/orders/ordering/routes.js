import { draftChangesSchema, newOrderSchema } from '@ambervial/domain/schemas/orders';
import { requiredVersionSchema } from '@ambervial/domain/schemas/versions';
import { signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { readOrder } from '../tracking/readOrder.js';
import { customerOrderReply } from '../tracking/replies.js';
import { acceptOffer } from './acceptOffer.js';
import { changeDraft, createDraft, deleteDraft } from './saveDraft.js';
import { submitOrder } from './submitOrder.js';

export default [
  {
    call: 'POST /orders',
    summary: 'Starts a draft order',
    access: signedIn,
    creates: true,
    body: newOrderSchema,
    reply: customerOrderReply,
    handle: async ({ person, body }) => {
      await createDraft(person, body);
      return readOrder({ person }, body.id);
    },
  },
  {
    call: 'PATCH /orders/:id',
    summary: 'Changes a draft',
    access: signedIn,
    body: draftChangesSchema,
    reply: customerOrderReply,
    handle: actOnOrder(changeDraft),
  },
  {
    call: 'DELETE /orders/:id',
    summary: 'Deletes a draft and its prescription images',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => deleteDraft(person, params.id),
  },
  {
    call: 'POST /orders/:id/submit',
    summary: 'Sends a draft to the pharmacy and freezes its prices',
    access: signedIn,
    reply: customerOrderReply,
    handle: actOnOrder(submitOrder),
  },
  {
    call: 'POST /orders/:id/accept',
    summary: 'Accepts a shortfall or substitute, at the version that the customer saw',
    access: signedIn,
    body: requiredVersionSchema,
    reply: customerOrderReply,
    handle: actOnOrder(acceptOffer),
  },
];
