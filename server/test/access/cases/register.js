import { createBatch, createProduct } from '../../support/products.js';
import { entriesOf, MORPHINE } from '../../support/register.js';

const READERS = ['pharmacist', 'admin'];

const onRegister = (allow, request) => ({
  allow,
  prepare: async ({ pharmacy }) => {
    const product = await createProduct(pharmacy, MORPHINE);
    const batch = await createBatch(pharmacy, product);
    const [entry] = await entriesOf(pharmacy.pharmacist, product);
    return request({ productId: product.id, branchId: batch.branchId, batch, entry });
  },
});

export default {
  'GET /controlled-register': onRegister(READERS, ({ productId, branchId }) => ({
    path: `/controlled-register?productId=${productId}&branchId=${branchId}`,
  })),
  'GET /controlled-register/products': onRegister(READERS, ({ branchId }) => ({
    path: `/controlled-register/products?branchId=${branchId}`,
  })),
  'GET /controlled-register/witnesses': onRegister(['pharmacist'], ({ branchId }) => ({
    path: `/controlled-register/witnesses?branchId=${branchId}`,
  })),
  'POST /controlled-register/checks': onRegister(['pharmacist'], ({ productId, branchId }) => ({
    body: { productId, branchId, countedUnits: 1400 },
  })),
  'POST /controlled-register/destructions': onRegister(['pharmacist'], ({ batch }) => ({
    body: { batchId: batch.id, units: 2, reason: 'Crushed', witnessName: 'Inspector Reyes' },
  })),
  'POST /controlled-register/:id/corrections': onRegister(['pharmacist'], ({ entry }) => ({
    path: `/controlled-register/${entry.id}/corrections`,
    body: { reason: 'Supplier left out', party: 'Northline' },
  })),
};
