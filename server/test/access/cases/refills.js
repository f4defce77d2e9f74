import { addMedicine } from '../../support/medicines.js';
import { createProduct } from '../../support/products.js';
import { supplyProduct } from '../../support/refills.js';

const onSupply = request => ({
  allow: ['customer'],
  prepare: async ({ pharmacy, customer }) => {
    const product = await createProduct(pharmacy);
    await addMedicine(customer, { productId: product.id });
    return request(await supplyProduct(pharmacy, customer, product));
  },
});

export default {
  'GET /refills': onSupply(({ medicineId }) => ({ hides: medicineId })),
  'GET /supplies': onSupply(({ id }) => ({ hides: id })),
  'POST /supplies/:id/add': onSupply(({ id, medicineId, units }) => ({
    path: `/supplies/${id}/add`,
    body: { medicineId, units },
  })),
  'POST /supplies/:id/undo': onSupply(({ id }) => ({ path: `/supplies/${id}/undo` })),
  'POST /supplies/:id/dismiss': onSupply(({ id }) => ({ path: `/supplies/${id}/dismiss` })),
};
