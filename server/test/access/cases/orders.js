import {
  deliveryNear,
  draftOrder,
  placeOrder,
  prescriptionForm,
  readyOrder,
  shareSnapshot,
} from '../../support/orders.js';
import { createStockedProduct } from '../../support/products.js';
import { recall } from '../../support/stock.js';
import { COUNTER_STAFF } from '../who.js';

const CUSTOMER = ['customer'];
const BOTH_SIDES = [...CUSTOMER, ...COUNTER_STAFF];
const reason = { reason: 'Nobody was home' };
const paid = { payments: [{ method: 'cash', amount: '5' }] };

const oneLine = async (pharmacy, product) => [
  { productId: (await createStockedProduct(pharmacy, product)).id, qty: 1 },
];

const on =
  (make, request, product) =>
  async ({ pharmacy, customer }) =>
    request(await make(customer, pharmacy, await oneLine(pharmacy, product)), customer);

const at =
  (suffix, body) =>
  ({ id }) => ({ path: `/orders/${id}${suffix}`, body });

const readyDelivery = async (customer, pharmacy, lines) => {
  await pharmacy.tenant.update({ deliveryEnabled: true });
  return readyOrder(customer, pharmacy, lines, deliveryNear(pharmacy));
};

const cancelledWithRecall = async (customer, pharmacy, lines) => {
  const { id } = await readyOrder(customer, pharmacy, lines);
  await recall(pharmacy.pharmacist, { productId: lines[0].productId, batchNo: 'A1' });
  return customer.post(`/orders/${id}/cancel`, {});
};

const dispatched = async (customer, pharmacy, lines) => {
  const { id } = await readyDelivery(customer, pharmacy, lines);
  return pharmacy.admin.post(`/orders/${id}/dispatch`);
};

const failedAfterPaying = async (customer, pharmacy, lines) => {
  const { id } = await dispatched(customer, pharmacy, lines);
  await pharmacy.admin.put(`/orders/${id}/door-payments`, paid);
  return pharmacy.admin.post(`/orders/${id}/fail-delivery`, reason);
};

const shared = async (customer, pharmacy, lines) => {
  const order = await placeOrder(customer, pharmacy, lines);
  await shareSnapshot(customer, order);
  return order;
};

export default {
  'GET /orders': { allow: BOTH_SIDES, prepare: on(placeOrder, ({ id }) => ({ hides: id })) },
  'GET /orders/counts': {
    allow: COUNTER_STAFF,
    prepare: ({ pharmacy }) => ({ path: `/orders/counts?branchId=${pharmacy.branch.id}` }),
  },
  'GET /orders/:id': { allow: BOTH_SIDES, prepare: on(placeOrder, at('')) },
  'GET /orders/:id/pick-list': { allow: COUNTER_STAFF, prepare: on(readyOrder, at('/pick-list')) },
  'POST /orders': {
    allow: CUSTOMER,
    openToCustomers: true,
    prepare: async ({ pharmacy }) => ({
      body: { branchId: pharmacy.branch.id, fulfilment: 'pickup', lines: await oneLine(pharmacy) },
    }),
  },
  'PATCH /orders/:id': {
    allow: CUSTOMER,
    prepare: on(draftOrder, at('', { fulfilment: 'pickup' })),
  },
  'DELETE /orders/:id': { allow: CUSTOMER, prepare: on(draftOrder, at('')) },
  'POST /orders/:id/submit': { allow: CUSTOMER, prepare: on(draftOrder, at('/submit')) },
  'POST /order-lines/:id/review': {
    allow: ['pharmacist'],
    prepare: on(
      placeOrder,
      ({ lines }) => ({
        path: `/order-lines/${lines[0].id}/review`,
        body: { reviewStatus: 'approved' },
      }),
      { rxRequired: true },
    ),
  },
  'POST /orders/:id/confirm': { allow: COUNTER_STAFF, prepare: on(placeOrder, at('/confirm')) },
  'POST /orders/:id/reject': {
    allow: COUNTER_STAFF,
    prepare: on(placeOrder, at('/reject', reason)),
  },
  'POST /orders/:id/accept': {
    allow: CUSTOMER,
    prepare: on(
      (customer, pharmacy, [line]) => readyOrder(customer, pharmacy, [{ ...line, qty: 2 }]),
      order => at('/accept', { version: order.version })(order),
      { qty: 1 },
    ),
  },
  'POST /orders/:id/cancel': { allow: BOTH_SIDES, prepare: on(placeOrder, at('/cancel')) },
  'POST /orders/:id/seen': {
    allow: CUSTOMER,
    prepare: on(placeOrder, at('/seen', { version: 2 })),
  },
  'POST /orders/:id/repack': { allow: COUNTER_STAFF, prepare: on(readyDelivery, at('/repack')) },
  'POST /orders/:id/unpack': {
    allow: COUNTER_STAFF,
    prepare: on(cancelledWithRecall, at('/unpack')),
  },
  'POST /orders/:id/dispatch': {
    allow: COUNTER_STAFF,
    prepare: on(readyDelivery, at('/dispatch')),
  },
  'PUT /orders/:id/door-payments': {
    allow: COUNTER_STAFF,
    prepare: on(dispatched, at('/door-payments', paid)),
  },
  'POST /orders/:id/pay-back': {
    allow: COUNTER_STAFF,
    prepare: on(failedAfterPaying, at('/pay-back', { amount: '5' })),
  },
  'POST /orders/:id/deliver': {
    allow: COUNTER_STAFF,
    prepare: on(dispatched, at('/deliver', paid)),
  },
  'POST /orders/:id/fail-delivery': {
    allow: COUNTER_STAFF,
    prepare: on(dispatched, at('/fail-delivery', reason)),
  },

  'POST /orders/:id/prescriptions': {
    allow: CUSTOMER,
    prepare: on(draftOrder, async order => at('/prescriptions', await prescriptionForm())(order)),
  },
  'GET /prescriptions/:id': {
    allow: ['customer', 'pharmacist', 'admin'],
    prepare: on(placeOrder, order => ({ path: order.prescriptionPath }), { rxRequired: true }),
  },
  'DELETE /prescriptions/:id': {
    allow: CUSTOMER,
    prepare: on(draftOrder, async ({ id }, customer) => {
      const { path } = await customer.post(`/orders/${id}/prescriptions`, await prescriptionForm());
      return { path };
    }),
  },

  'GET /me/snapshot': {
    allow: CUSTOMER,
    prepare: async ({ customer }) => {
      await customer.patch('/me', { allergies: 'Penicillin' });
      return { hides: 'Penicillin' };
    },
  },
  'PUT /orders/:id/snapshot': {
    allow: CUSTOMER,
    prepare: on(placeOrder, async (order, customer) =>
      at('/snapshot', await customer.get('/me/snapshot'))(order),
    ),
  },
  'GET /orders/:id/snapshot': {
    allow: ['customer', 'pharmacist'],
    prepare: on(shared, at('/snapshot')),
  },
  'DELETE /orders/:id/snapshot': { allow: CUSTOMER, prepare: on(shared, at('/snapshot')) },
};
