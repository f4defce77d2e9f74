import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  cancellationSchema,
  decisionSchema,
  deliverySchema,
  draftChangesSchema,
  lineReviewSchema,
  newOrderSchema,
  orderQuerySchema,
  reasonSchema,
  rejectionSchema,
  repackSchema,
  seenVersionSchema,
} from '@ambervial/domain/schemas/orders';
import { canRead, canWrite, customerOr, signedIn } from '../../../http/access.js';
import { acceptOffer } from './acceptOffer.js';
import { confirmOrder, rejectOrder } from './answerOrder.js';
import { cancelOrder } from './cancelOrder.js';
import { deliverOrder, dispatchOrder, failDelivery } from './deliverOrder.js';
import { countOpenOrders, listBranchOrders, listOwnOrders } from './listOrders.js';
import { markOrderSeen } from './markOrderSeen.js';
import { readPickList } from './pickList.js';
import { readOrder } from './readOrder.js';
import { repackOrder } from './repackOrder.js';
import { reviewLine } from './reviewLine.js';
import { changeDraft, createDraft, deleteDraft } from './saveDraft.js';
import { submitOrder } from './submitOrder.js';

/** A handler that acts on the order in the path and answers with it as it then stands. */
const onOrder =
  act =>
  async ({ person, staff, params, body }) => {
    await act({ person, staff }, params.id, body);
    return readOrder({ person, staff }, params.id);
  };

export default [
  {
    call: 'GET /orders',
    summary: 'A customer’s own orders, or those sent to the staff’s branches',
    access: customerOr(canRead('orders')),
    query: orderQuerySchema,
    handle: ({ person, staff, query }) =>
      staff ? listBranchOrders(staff, query) : listOwnOrders(person, query),
  },
  {
    call: 'GET /orders/counts',
    summary: 'How many orders are open, by status',
    access: canRead('orders'),
    query: branchChoice,
    handle: ({ staff, query }) => countOpenOrders(staff, query),
  },
  {
    call: 'GET /orders/:id',
    summary: 'One order, with its lines and timeline',
    access: customerOr(canRead('orders')),
    handle: ({ person, staff, params }) => readOrder({ person, staff }, params.id),
  },
  {
    call: 'GET /orders/:id/pick-list',
    summary: 'The batches that a ready order holds, or those that left with a delivery',
    access: canRead('orders'),
    handle: ({ staff, params }) => readPickList(staff, params.id),
  },
  {
    call: 'POST /orders',
    summary: 'Starts a draft order',
    access: signedIn,
    creates: true,
    body: newOrderSchema,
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
    handle: onOrder(changeDraft),
  },
  {
    call: 'DELETE /orders/:id',
    summary: 'Deletes a draft and its prescription images',
    access: signedIn,
    handle: ({ person, params }) => deleteDraft(person, params.id),
  },
  {
    call: 'POST /orders/:id/submit',
    summary: 'Sends a draft to the pharmacy and freezes its prices',
    access: signedIn,
    handle: onOrder(submitOrder),
  },
  {
    call: 'POST /order-lines/:id/review',
    summary: 'Approves or rejects a prescription line, or offers a substitute',
    access: canWrite('review'),
    body: lineReviewSchema,
    handle: async ({ staff, params, body }) =>
      readOrder({ staff }, await reviewLine(staff, params.id, body)),
  },
  {
    call: 'POST /orders/:id/confirm',
    summary: 'Reserves stock for a submitted order',
    access: canWrite('orders'),
    body: decisionSchema,
    handle: onOrder(confirmOrder),
  },
  {
    call: 'POST /orders/:id/reject',
    summary: 'Turns a submitted order down',
    access: canWrite('orders'),
    body: rejectionSchema,
    handle: onOrder(rejectOrder),
  },
  {
    call: 'POST /orders/:id/accept',
    summary: 'Accepts a shortfall or substitute, at the version that the customer saw',
    access: signedIn,
    body: seenVersionSchema,
    handle: onOrder(acceptOffer),
  },
  {
    call: 'POST /orders/:id/cancel',
    summary: 'Cancels an order that has not been dispatched',
    access: customerOr(canWrite('orders')),
    body: cancellationSchema,
    handle: onOrder(cancelOrder),
  },
  {
    call: 'POST /orders/:id/seen',
    summary: 'Records that the customer has seen an order’s bad news, at this version',
    access: signedIn,
    body: seenVersionSchema,
    handle: ({ person, params, body }) => markOrderSeen(person, params.id, body),
  },
  {
    call: 'POST /orders/:id/repack',
    summary: 'Confirms that a ready order’s bag holds the lots now on its pick list',
    access: canWrite('orders'),
    body: repackSchema,
    handle: onOrder(repackOrder),
  },
  {
    call: 'POST /orders/:id/dispatch',
    summary: 'Sends a ready delivery out, which takes its stock',
    access: canWrite('orders'),
    body: decisionSchema,
    handle: onOrder(dispatchOrder),
  },
  {
    call: 'POST /orders/:id/deliver',
    summary: 'Completes a delivery, and makes its sale under the given id',
    access: canWrite('orders'),
    creates: true,
    body: deliverySchema,
    handle: onOrder(deliverOrder),
  },
  {
    call: 'POST /orders/:id/fail-delivery',
    summary: 'Cancels a delivery that came back, and returns its stock',
    access: canWrite('orders'),
    body: reasonSchema,
    handle: onOrder(failDelivery),
  },
];
