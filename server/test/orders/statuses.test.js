import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  deliveryNear,
  draftOrder,
  placeOrder,
  prescriptionForm,
  readyOrder,
} from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { saleOf, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const reason = { reason: 'Nobody was home' };
const paid = { payments: [{ method: 'cash', amount: '100' }] };

// Written out apart from the domain's table: each action that is allowed, and the status that it leaves.
const CANCELLABLE = { cancel: 'cancelled', cancelByStaff: 'cancelled' };
const ALLOWED = {
  draft: {
    edit: 'draft',
    upload: 'draft',
    share: 'draft',
    delete: 'gone',
    submit: 'submitted',
    cancel: 'cancelled',
  },
  submitted: { ...CANCELLABLE, share: 'submitted', confirm: 'ready', reject: 'rejected' },
  in_review: { ...CANCELLABLE, share: 'in_review', review: 'ready' },
  partially_available: { ...CANCELLABLE, share: 'partially_available', accept: 'ready' },
  'ready for pickup': { ...CANCELLABLE, share: 'ready', repack: 'ready', handOver: 'completed' },
  'ready for delivery': {
    ...CANCELLABLE,
    share: 'ready',
    repack: 'ready',
    dispatch: 'out_for_delivery',
  },
  out_for_delivery: { share: 'out_for_delivery', deliver: 'completed', failDelivery: 'cancelled' },
  completed: {},
  rejected: {},
  cancelled: { unpack: 'cancelled' },
};

const post =
  (step, body) =>
  (client, { id }) =>
    client.post(`/orders/${id}/${step}`, body);

const CUSTOMER_ACTIONS = {
  edit: (client, { id }) => client.patch(`/orders/${id}`, { fulfilment: 'pickup' }),
  delete: (client, { id }) => client.delete(`/orders/${id}`),
  upload: async (client, order) => post('prescriptions', await prescriptionForm())(client, order),
  share: async (client, { id }) =>
    client.put(`/orders/${id}/snapshot`, (await client.get('/me/snapshot')).body),
  submit: post('submit'),
  accept: (client, order) => post('accept', { version: order.version })(client, order),
  cancel: post('cancel'),
};

const STAFF_ACTIONS = {
  review: (client, { lines }) =>
    client.post(`/order-lines/${lines[0].id}/review`, { reviewStatus: 'approved' }),
  confirm: post('confirm'),
  reject: post('reject', reason),
  cancelByStaff: post('cancel'),
  handOver: (client, { id }) => client.post('/sales', saleOf(undefined, { orderId: id })),
  repack: post('repack'),
  unpack: post('unpack'),
  dispatch: post('dispatch'),
  deliver: post('deliver', paid),
  failDelivery: post('fail-delivery', reason),
};

const orderMakers = async (customer, pharmacy) => {
  const plain = units(await createStockedProduct(pharmacy));
  const rx = units(await createStockedProduct(pharmacy, { rxRequired: true }));
  const missing = units(await createProduct(pharmacy));
  const after = (make, action) => async () =>
    STAFF_ACTIONS[action](pharmacy.pharmacist, await make());

  const submitted = () => placeOrder(customer, pharmacy, [plain]);
  const readyDelivery = () => readyOrder(customer, pharmacy, [plain], deliveryNear(pharmacy));
  return {
    draft: () => draftOrder(customer, pharmacy, [plain]),
    submitted,
    in_review: () => placeOrder(customer, pharmacy, [rx]),
    partially_available: () => readyOrder(customer, pharmacy, [plain, missing]),
    'ready for pickup': () => readyOrder(customer, pharmacy, [plain]),
    'ready for delivery': readyDelivery,
    out_for_delivery: after(readyDelivery, 'dispatch'),
    completed: after(after(readyDelivery, 'dispatch'), 'deliver'),
    rejected: after(submitted, 'reject'),
    cancelled: after(submitted, 'cancelByStaff'),
  };
};

for (const [state, allowed] of Object.entries(ALLOWED)) {
  test(`an order that is ${state} allows ${Object.keys(allowed).join(', ') || 'nothing'}, and refuses the rest`, async () => {
    const [customer, pharmacy] = await Promise.all([
      createPerson(),
      createPharmacy({ deliveryEnabled: true }),
    ]);
    const makeOrder = (await orderMakers(customer, pharmacy))[state];
    const untouched = await makeOrder();
    assert.ok(state.startsWith(untouched.status));

    for (const [action, act] of Object.entries({ ...CUSTOMER_ACTIONS, ...STAFF_ACTIONS })) {
      const byStaff = action in STAFF_ACTIONS;
      const order = allowed[action] ? await makeOrder() : untouched;
      const { status } = await act((byStaff ? pharmacy.pharmacist : customer).attempt, order);
      const { body: now } = await customer.attempt.get(`/orders/${order.id}`);

      // Staff cannot know that a draft exists.
      const refusal = byStaff && state === 'draft' ? 404 : 409;
      assert.deepEqual(
        [action, status < 300 ? 'allowed' : status, now.status ?? 'gone'],
        allowed[action]
          ? [action, 'allowed', allowed[action]]
          : [action, refusal, untouched.status],
      );
    }
  });
}
