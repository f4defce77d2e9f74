import { createPatient } from '../../support/patients.js';
import { createStockedProduct } from '../../support/products.js';
import { sell, units } from '../../support/sales.js';
import { recall } from '../../support/stock.js';

const forAdmin = request => ({
  allow: ['admin'],
  tenantWide: true,
  prepare: async ({ pharmacy }) => request(await createPatient(pharmacy), pharmacy.admin),
});

const onRecall = request => ({
  allow: ['pharmacist', 'admin'],
  tenantWide: true,
  prepare: async ({ pharmacy }) => {
    const [patient, product] = [
      await createPatient(pharmacy),
      await createStockedProduct(pharmacy),
    ];
    await sell(pharmacy.cashier, [units(product)], { patientId: patient.id });
    const { id } = await recall(pharmacy.admin, { productId: product.id, batchNo: 'A1' });
    return request(`/recalls/${id}/patients`, patient);
  },
});

export default {
  'GET /patients/:id/data': forAdmin(({ id }) => ({ path: `/patients/${id}/data` })),
  'POST /patients/:id/erasure': forAdmin(({ id }, { password }) => ({
    path: `/patients/${id}/erasure`,
    body: { password },
  })),
  'GET /recalls/:id/patients': onRecall(path => ({ path })),
  'PATCH /recalls/:id/patients/:patientId': onRecall((path, { id }) => ({
    path: `${path}/${id}`,
    body: { reached: true },
  })),
};
