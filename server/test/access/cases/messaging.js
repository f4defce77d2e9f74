import { openOrderThread, openPatientThread, say } from '../../support/messaging.js';
import { ALL_STAFF } from '../who.js';

const allow = ['customer', ...ALL_STAFF];

/** On an order's thread for those who may write to customers, and on a team thread for the rest. */
const onThread = request => ({
  allow,
  prepare: async ({ pharmacy, customer, caller }) => {
    const thread = await ([customer, pharmacy.pharmacist, pharmacy.admin].includes(caller)
      ? openOrderThread(customer, pharmacy)
      : caller.post('/threads', { members: [pharmacy.pharmacist.profileId] }));
    await say(caller, thread, 'Hello');
    return request(thread);
  },
});

export default {
  'GET /threads': onThread(({ id }) => ({ hides: id })),
  'GET /threads/unread': { allow },
  'GET /threads/:id': onThread(({ id }) => ({ path: `/threads/${id}` })),
  'POST /threads': {
    ...onThread(({ orderId, members }) => ({ body: orderId ? { orderId } : { members } })),
    tenantWide: true,
  },
  'GET /threads/:id/messages': onThread(({ id }) => ({ path: `/threads/${id}/messages` })),
  'POST /threads/:id/messages': onThread(({ id }) => ({
    path: `/threads/${id}/messages`,
    body: { body: 'Thanks' },
  })),
  'POST /threads/:id/read': onThread(({ id }) => ({
    path: `/threads/${id}/read`,
    body: { number: 1 },
  })),
  'GET /me/pharmacy-contacts': {
    allow: ['customer'],
    prepare: async ({ pharmacy, customer }) => ({
      hides: (await openPatientThread(customer, pharmacy)).patientId,
    }),
  },
  'GET /colleagues': {
    allow: ALL_STAFF,
    tenantWide: true,
    prepare: ({ pharmacy: { admin, cashier }, caller }) => ({
      hides: (caller === admin ? cashier : admin).profileId,
    }),
  },
};
