import { publish } from '../../../realtime/publish.js';

/** Tells the customer's tablets that an order has changed, and the branch's once it has been sent. */
export const publishOrder = ({ id, status, profileId, branchId, submittedAt }) =>
  publish(
    { type: 'order.updated', orderId: id, status },
    {
      profileIds: profileId ? [profileId] : [],
      ...(submittedAt && { branchId, modules: ['orders'] }),
    },
  );
