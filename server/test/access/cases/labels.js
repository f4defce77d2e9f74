import { dispense, drawOf, fileOneItem } from '../../support/prescriptions.js';
import { createStockedProduct } from '../../support/products.js';
import { sell, units } from '../../support/sales.js';
import { COUNTER_STAFF } from '../who.js';

const PHARMACIST = ['pharmacist'];
const READERS = ['pharmacist', 'admin'];

const onOwing = (allow, request, tenantWide = true) => ({
  allow,
  tenantWide,
  prepare: async ({ pharmacy }) => {
    const file = await fileOneItem(pharmacy);
    const order = await dispense(pharmacy.pharmacist, file.patient, [drawOf(file.item, 10)]);
    return request({ ...pharmacy, ...file, order });
  },
});

const atBranch = (allow, request) => onOwing(allow, request, false);

export default {
  'GET /orders/:id/labels': onOwing(READERS, ({ order }) => ({
    path: `/orders/${order.id}/labels`,
  })),
  'GET /patients/:id/owing-slips': atBranch(READERS, ({ patient, branch }) => ({
    path: `/patients/${patient.id}/owing-slips?branchId=${branch.id}`,
  })),
  'PATCH /branches/:id/label-size': {
    allow: READERS,
    prepare: ({ pharmacy }) => ({
      path: `/branches/${pharmacy.branch.id}/label-size`,
      body: { labelSize: '80x40' },
    }),
  },
  'GET /owings': atBranch(READERS, ({ branch }) => ({ path: `/owings?branchId=${branch.id}` })),
  'GET /owing-counts': atBranch(READERS, ({ branch }) => ({
    path: `/owing-counts?branchId=${branch.id}`,
  })),
  'POST /owings': onOwing(PHARMACIST, ({ patient, item }) => ({
    body: { patientId: patient.id, lines: [drawOf(item)] },
  })),
  'POST /owings/:id/close': onOwing(PHARMACIST, ({ item }) => ({
    path: `/owings/${item.id}/close`,
    body: {},
  })),
  'POST /owings/:id/reopen': onOwing(PHARMACIST, async ({ pharmacist, item }) => {
    await pharmacist.post(`/owings/${item.id}/close`, {});
    return { path: `/owings/${item.id}/reopen` };
  }),
  'GET /reference-uses': {
    allow: COUNTER_STAFF,
    tenantWide: true,
    prepare: async ({ pharmacy }) => {
      const product = await createStockedProduct(pharmacy, { rxRequired: true });
      const { at } = await sell(pharmacy.pharmacist, [units(product)], {
        prescriptionRef: product.id,
      });
      return { path: `/reference-uses?prescriptionRef=${product.id}`, hides: at };
    },
  },
};
