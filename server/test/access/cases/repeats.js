import { placeOrder } from '../../support/orders.js';
import { createLinkedPatient, createPatient } from '../../support/patients.js';
import { paperOf, itemOf, prescribe } from '../../support/prescriptions.js';
import { createStockedProduct } from '../../support/products.js';
import { collect, labelled, offersOf } from '../../support/repeats.js';

const withRepeat = request => ({
  allow: ['customer'],
  prepare: async ({ pharmacy, customer }) => {
    const product = await createStockedProduct(pharmacy, { rxRequired: true, packSize: 28 });
    const patient = await createLinkedPatient(pharmacy, customer);
    const prescription = await prescribe(pharmacy, patient, [labelled(product)]);
    await collect(pharmacy, patient, prescription.items[0]);
    return request({ prescription, offer: (await offersOf(customer)).at(-1) });
  },
});

const inReview = request => ({
  allow: ['pharmacist'],
  prepare: async ({ pharmacy, customer }) => {
    const product = await createStockedProduct(pharmacy, { rxRequired: true });
    const lines = [{ productId: product.id, qty: 1 }];
    const order = await placeOrder(customer, pharmacy, lines, { recipient: 'self' });
    return request({ pharmacy, product, order });
  },
});

const answering = verb =>
  withRepeat(({ offer }) => ({ path: `/medicine-offers/${offer.id}/${verb}` }));

export default {
  'GET /me/prescriptions': withRepeat(({ prescription }) => ({ hides: prescription.id })),
  'GET /medicine-offers': withRepeat(({ offer }) => ({ hides: offer.id })),
  'POST /medicine-offers/:id/accept': answering('accept'),
  'POST /medicine-offers/:id/dismiss': answering('dismiss'),
  'PUT /orders/:id/patient': inReview(async ({ pharmacy, order }) => ({
    path: `/orders/${order.id}/patient`,
    body: { patientId: (await createPatient(pharmacy)).id },
  })),
  'POST /orders/:id/filed-prescriptions': inReview(({ pharmacy, product, order }) => ({
    path: `/orders/${order.id}/filed-prescriptions`,
    body: paperOf(pharmacy, [itemOf(product)]),
  })),
};
