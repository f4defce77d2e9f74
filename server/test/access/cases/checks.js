import { randomUUID } from 'node:crypto';
import { createPatient } from '../../support/patients.js';
import { dispense, drawOf, fileOneItem } from '../../support/prescriptions.js';
import { createProduct } from '../../support/products.js';
import { COUNTER_STAFF } from '../who.js';

const READERS = ['pharmacist', 'admin'];

const pairWith = b => ({ id: randomUUID(), a: 'clopidogrel', b, severity: 'avoid' });

const addPair = async ({ pharmacist }) => {
  const [pair] = (await pharmacist.get('/own-pairs')).items;
  return pair ?? pharmacist.post('/own-pairs', pairWith('omeprazole'));
};

const onSubstances = (allow, body) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => ({
    path: `/products/${(await createProduct(pharmacy)).id}/substances`,
    body,
  }),
});

const onBag = (allow, pathOf, body) => ({
  allow,
  prepare: async ({ pharmacy }) => {
    const { patient, item } = await fileOneItem(pharmacy);
    return { path: pathOf(await dispense(pharmacy.pharmacist, patient, [drawOf(item)])), body };
  },
});

const onProducts = allow => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => ({
    body: {
      patientId: (await createPatient(pharmacy)).id,
      productIds: [(await createProduct(pharmacy)).id],
    },
  }),
});

export default {
  'GET /bag-checks': onBag(COUNTER_STAFF, ({ id }) => `/bag-checks?orderId=${id}`),
  'GET /orders/:id/new-alerts': onBag(['pharmacist'], ({ id }) => `/orders/${id}/new-alerts`),
  'POST /orders/:id/overrides': onBag(['pharmacist'], ({ id }) => `/orders/${id}/overrides`, {}),
  'POST /safety-checks': onProducts(['pharmacist']),
  'POST /cart-checks': onProducts(COUNTER_STAFF),
  'GET /substances': { allow: READERS },
  'GET /products/:id/substances': onSubstances(READERS),
  'PUT /products/:id/substances': onSubstances(['pharmacist'], { substances: ['paracetamol'] }),
  'DELETE /products/:id/substances': onSubstances(['pharmacist']),
  'GET /own-pairs': {
    allow: READERS,
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({ hides: (await addPair(pharmacy)).id }),
  },
  'POST /own-pairs': { allow: ['pharmacist'], prepare: () => ({ body: pairWith('esomeprazole') }) },
  'DELETE /own-pairs/:id': {
    allow: ['pharmacist'],
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({ path: `/own-pairs/${(await addPair(pharmacy)).id}` }),
  },
};
